import type {Camel, RacedDistance, RankedCamel} from '@midmar/core';
import {greatest, index} from 'd3-array';

export interface Placing extends RankedCamel {
  camel: Camel;
  place: number;
  /** Behind the fastest of the camels shown. */
  gapS: number;
}

/** The chosen distance, or else the one that was run most often. */
export const shownDistance = <Distance extends RacedDistance>(
  distances: Distance[],
  chosenM: number | undefined,
) =>
  distances.find(({distanceM}) => distanceM === chosenM) ??
  greatest(distances, ({runCount}) => runCount);

/** Places the given camels by times in tenths, as they are shown, so that equal times share a place. */
export const placingsOf = (
  ranking: RankedCamel[],
  camels: Camel[],
): Placing[] => {
  const camelsById = index(camels, ({id}) => id);
  const entries = ranking.flatMap(entry => {
    const camel = camelsById.get(entry.camelId);
    return camel ? {...entry, camel} : [];
  });
  const tenths = entries.map(({best}) => Math.round(best.timeS * 10));
  const [fastest = 0] = tenths;
  return entries.map((entry, at) => {
    const own = tenths[at] ?? fastest;
    return {
      ...entry,
      place: tenths.indexOf(own) + 1,
      gapS: (own - fastest) / 10,
    };
  });
};
