import {SPLIT_M, type RoundStat, type RunSummary} from '@midmar/core';
import {least} from 'd3-array';

/** A 500 m split, or the shorter one that ends a run. */
export interface Stretch {
  fromM: number;
  lengthM: number;
  timeS: number;
  /** A gap in the recording touches it. */
  estimated: boolean;
}

/** By which time the run was a new best, if it was one. */
export const bestByOf = ({newBest}: RoundStat) =>
  newBest.length > 1 ? 'both' : newBest[0];

export const hasData = (run: RunSummary): boolean =>
  !run.marks.includes('no_data');

/** Taken between the times as they are shown, in tenths, so that the figures on screen add up. */
export const secondsBehind = (timeS: number, leadS: number): number =>
  (Math.round(timeS * 10) - Math.round(leadS * 10)) / 10;

export const stretchesOf = (run: RunSummary): Stretch[] => {
  const {splits, gapSplits, lastStretch} = run;
  const stretches = splits.map((timeS, index) => ({
    fromM: index * SPLIT_M,
    lengthM: SPLIT_M,
    timeS,
    estimated: gapSplits.includes(index),
  }));
  if (lastStretch) {
    stretches.push({
      fromM: splits.length * SPLIT_M,
      lengthM: Math.min(Math.round(lastStretch.distanceM), SPLIT_M - 1),
      timeS: lastStretch.timeS,
      estimated: gapSplits.includes(splits.length),
    });
  }
  return stretches;
};

/** The fastest full split that was really measured, if there is another to beat. */
export const bestSplitOf = (stretches: Stretch[]): Stretch | undefined => {
  const measured = stretches.filter(
    ({lengthM, estimated}) => lengthM === SPLIT_M && !estimated,
  );
  return measured.length > 1
    ? least(measured, split => split.timeS)
    : undefined;
};
