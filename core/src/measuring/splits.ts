import type {RunSummary} from '../contract/results.ts';
import {pairsOf, secondsBetween} from './fix.ts';
import {isTouchedBy, type TimeSpan} from './round.ts';
import {LINE_TOLERANCE_M, passedAt, type TrailPoint} from './trail.ts';

export const SPLIT_M = 500;
const SHORTEST_STRETCH_M = 0.5;

export const splitsOf = (
  trail: readonly TrailPoint[],
  startedAt: number,
  gaps: readonly TimeSpan[],
): Pick<RunSummary, 'splits' | 'gapSplits' | 'lastStretch'> => {
  const end = trail.at(-1) ?? {t: startedAt, distanceM: 0};
  const count = Math.floor((end.distanceM + LINE_TOLERANCE_M) / SPLIT_M);
  const crossings = Array.from({length: count}, (_, index) =>
    passedAt(trail, (index + 1) * SPLIT_M),
  );
  const spans = pairsOf([startedAt, ...crossings]);
  const rest = {
    distanceM: end.distanceM - count * SPLIT_M,
    timeS: secondsBetween(crossings.at(-1) ?? startedAt, end.t),
  };
  const lastStretch = rest.distanceM >= SHORTEST_STRETCH_M ? rest : null;
  const ends = lastStretch ? [...crossings, end.t] : crossings;
  return {
    splits: spans.map(([from, to]) => secondsBetween(from, to)),
    gapSplits: pairsOf([startedAt, ...ends]).flatMap(([from, to], index) =>
      isTouchedBy(gaps, from, to) ? [index] : [],
    ),
    lastStretch,
  };
};
