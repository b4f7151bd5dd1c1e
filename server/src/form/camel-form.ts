import type {CamelForm, DistanceForm, TimeBasis} from '@midmar/core';
import {groupBy, maxBy, minBy} from 'es-toolkit';
import type {ResultEntity} from '../results/result.entity.ts';

const TREND_RUNS = 20;

export const TIME_COLUMNS = {
  running: 'runningTimeS',
  elapsed: 'totalTimeS',
} as const satisfies Record<TimeBasis, keyof ResultEntity>;

export const FORM_COLUMNS = {
  roundId: true,
  startedAt: true,
  roundDistanceM: true,
  timed: true,
  marks: true,
  totalTimeS: true,
  runningTimeS: true,
  topSpeedMs: true,
  lastKmSpeedMs: true,
} as const;

type Run = Pick<ResultEntity, keyof typeof FORM_COLUMNS>;

const timesOf = (timed: Run[], basis: TimeBasis) => {
  const times = timed.flatMap(run => {
    const timeS = run[TIME_COLUMNS[basis]];
    return timeS === null
      ? []
      : {roundId: run.roundId, startedAt: run.startedAt.toISOString(), timeS};
  });
  return {
    best: minBy(times, ({timeS}) => timeS) ?? null,
    trend: times.slice(-TREND_RUNS),
  };
};

const distanceFormOf = (runs: Run[]): DistanceForm => {
  const latest = runs.at(-1) as Run;
  const timed = runs.filter(run => run.timed);
  return {
    distanceM: latest.roundDistanceM,
    runCount: runs.length,
    lastRunAt: latest.startedAt.toISOString(),
    lastKmSpeedMs: timed.at(-1)?.lastKmSpeedMs ?? null,
    running: timesOf(timed, 'running'),
    elapsed: timesOf(timed, 'elapsed'),
  };
};

/** A marked run's may be false, and a run too short for one has 0. */
const topSpeedOf = (runs: Run[]) =>
  maxBy(
    runs.filter(({marks}) => marks.length === 0),
    run => run.topSpeedMs,
  )?.topSpeedMs || null;

/** `runs` come oldest first. */
export const camelFormOf = (camelId: string, runs: Run[]): CamelForm => ({
  camelId,
  topSpeedMs: topSpeedOf(runs),
  lastRunAt: runs.at(-1)?.startedAt.toISOString() ?? null,
  distances: Object.values(groupBy(runs, run => run.roundDistanceM)).map(
    distanceFormOf,
  ),
});
