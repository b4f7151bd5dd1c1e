import {byPlace, type RunSummary} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import type {StartedRound} from '../live/started-round.ts';
import {ResultEntity} from './result.entity.ts';

type CamelRun = RunSummary & {camelId: string};

const asStanding = (run: CamelRun) => ({...run, elapsedS: run.totalTimeS});

/** `runs` come in lane order, which settles a tie. */
export const storeResults = async (
  manager: EntityManager,
  round: StartedRound,
  runs: CamelRun[],
): Promise<void> => {
  await manager.insert(
    ResultEntity,
    runs
      .toSorted((a, b) => byPlace(asStanding(a), asStanding(b)))
      .map((run, index) => ({
        ...run,
        roundId: round.id,
        ownerId: round.ownerId,
        startedAt: new Date(round.startedAt),
        roundDistanceM: round.distanceM,
        rank: index + 1,
        timed: run.finished && run.marks.length === 0,
      })),
  );
};
