import type {Camel, RankedCamel} from '@midmar/core';
import {index, sort} from 'd3-array';
import {placingsOf} from '../ranking/placings';

/** Fastest first, placed as on Ranking. Of those with no time, the ones that have a device lead. */
export const byRanking = (camels: Camel[], ranking: RankedCamel[] = []) => {
  const placings = index(placingsOf(ranking, camels), each => each.camelId);
  const ordered = sort(
    camels,
    camel => placings.get(camel.id)?.best.timeS ?? Infinity,
    camel => camel.deviceId === null,
  );
  return {ordered, placings};
};
