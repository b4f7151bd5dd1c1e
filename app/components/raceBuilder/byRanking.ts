import type {Camel, RankedCamel} from '@midmar/core';
import {sort} from 'd3-array';

/** Each ranked camel's place and best time, by its id. */
export const ranksOf = (ranking: RankedCamel[] = []) =>
  new Map(
    ranking.map(({camelId, best}, index) => [
      camelId,
      {place: index + 1, timeS: best.timeS},
    ]),
  );

/** Fastest first. Of those with no time, the ones that have a device lead. */
export const byRanking = (camels: Camel[], ranks: ReturnType<typeof ranksOf>) =>
  sort(
    camels,
    camel => ranks.get(camel.id)?.place ?? Infinity,
    camel => camel.deviceId === null,
  );
