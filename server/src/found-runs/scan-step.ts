import {
  findRuns,
  LONGEST_RUN_MS,
  measureRun,
  RUN_MARGIN_MS,
  type TimeSpan,
} from '@midmar/core';
import {Between, type EntityManager} from 'typeorm';
import {readFixes} from '../fix-log/fix-log.ts';
import type {FixSourceEntity} from '../fix-log/fix-source.entity.ts';
import {LoggedRunEntity} from './logged-run.entity.ts';

/** Short enough that a step does not hold up requests. */
const STEP_MS = 60 * 60_000;

const runsEndingWithin = async (
  manager: EntityManager,
  {ownerId, deviceId}: FixSourceEntity,
  ends: TimeSpan,
) => {
  const lookingBack = async (reachMs: number) => {
    const log = await readFixes(manager, ownerId, [deviceId], {
      from: ends.from - reachMs - RUN_MARGIN_MS,
      to: ends.to + RUN_MARGIN_MS,
    });
    const fixes = log.get(deviceId) ?? [];
    const runs = findRuns(fixes).filter(
      ({endedAt}) => endedAt >= ends.from && endedAt <= ends.to,
    );
    return {fixes, runs};
  };
  const near = await lookingBack(0);
  const {fixes, runs} = near.runs.some(({brokeAt}) => brokeAt < ends.from)
    ? await lookingBack(LONGEST_RUN_MS)
    : near;
  return runs.map(run => ({
    ...run,
    hasGap: measureRun(fixes, {...run, startedAt: run.brokeAt}).marks.includes(
      'gap',
    ),
  }));
};

/** Finds anew the runs that a locked source's unscanned fixes from `start` on bear on, an hour's worth at most. */
export const scanStep = async (
  manager: EntityManager,
  source: FixSourceEntity,
  start: number,
): Promise<void> => {
  const sourceId = source.id;
  const ends = {from: start - RUN_MARGIN_MS, to: start + STEP_MS};
  const runs = await runsEndingWithin(manager, source, ends);
  await manager.delete(LoggedRunEntity, {
    sourceId,
    endedAt: Between(new Date(ends.from), new Date(ends.to)),
  });
  await manager.insert(
    LoggedRunEntity,
    runs.map(run => ({
      ...run,
      sourceId,
      brokeAt: new Date(run.brokeAt),
      endedAt: new Date(run.endedAt),
    })),
  );
  await manager.query(
    `UPDATE fix_sources SET "unscannedFrom" = (SELECT min(t) FROM fixes WHERE "sourceId" = $1 AND t > $2) WHERE id = $1`,
    [sourceId, new Date(ends.to)],
  );
};
