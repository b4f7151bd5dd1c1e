import {
  findRuns,
  LONGEST_RUN_MS,
  RUN_MARGIN_MS,
  type TimeSpan,
} from '@midmar/core';
import {Any, Between, type EntityManager} from 'typeorm';
import type {FixSourceEntity} from '../fix-log/fix-source.entity.ts';
import {mapFixes} from '../fix-log/map-fixes.ts';
import {LoggedRunEntity} from './logged-run.entity.ts';

export type UnscannedSource = FixSourceEntity & {unscannedFrom: Date};

/** Short enough that a step does not hold up requests. */
const STEP_MS = 60 * 60_000;

const runsEndingWithin = async (
  manager: EntityManager,
  ownerId: string,
  sources: FixSourceEntity[],
  ends: TimeSpan,
) => {
  const lookingBack = async (reachMs: number) => {
    const span = {
      from: ends.from - reachMs - RUN_MARGIN_MS,
      to: ends.to + RUN_MARGIN_MS,
    };
    const runs = await mapFixes(
      manager,
      ownerId,
      sources,
      span,
      (fixes, {id}) => findRuns(fixes).map(run => ({...run, sourceId: id})),
    );
    return runs
      .flat()
      .filter(({endedAt}) => endedAt >= ends.from && endedAt <= ends.to);
  };
  const near = await lookingBack(0);
  return near.some(({brokeAt}) => brokeAt < ends.from)
    ? lookingBack(LONGEST_RUN_MS)
    : near;
};

/**
 * Finds anew the runs that the oldest hour of unscanned fixes bears on.
 * The sources are locked, are one owner's, and come oldest first.
 */
export const scanStep = async (
  manager: EntityManager,
  locked: UnscannedSource[],
): Promise<void> => {
  const [oldest] = locked;
  if (!oldest) {
    return;
  }
  const start = oldest.unscannedFrom.getTime();
  const ends = {from: start - RUN_MARGIN_MS, to: start + STEP_MS};
  const sources = locked.filter(
    each => each.unscannedFrom.getTime() <= ends.to,
  );
  const sourceIds = sources.map(({id}) => id);
  const runs = await runsEndingWithin(manager, oldest.ownerId, sources, ends);
  await manager.delete(LoggedRunEntity, {
    sourceId: Any(sourceIds),
    endedAt: Between(new Date(ends.from), new Date(ends.to)),
  });
  await manager.insert(
    LoggedRunEntity,
    runs.map(run => ({
      ...run,
      brokeAt: new Date(run.brokeAt),
      endedAt: new Date(run.endedAt),
    })),
  );
  await manager.query(
    `UPDATE fix_sources source SET "unscannedFrom" = (SELECT min(t) FROM fixes WHERE "sourceId" = source.id AND t > $2)
     WHERE id = ANY($1)`,
    [sourceIds, new Date(ends.to)],
  );
};
