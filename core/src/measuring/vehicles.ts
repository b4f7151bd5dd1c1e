import {type Fix, inTimeOrder, pairsOf, speedBetween} from './fix.ts';
import type {Gallop} from './gallops.ts';
import {ROAD_SPEED_MS} from './plausibility.ts';
import {isWithin} from './round.ts';

const ROAD_SPELL_MS = 30_000;
/** No camel is loaded or unloaded this fast, so a gallop so near a drive is the lorry's. */
const LOADING_MS = 3 * 60_000;

/** The moments at which the tracker had been at road speed for a spell. */
const roadTimesOf = (fixes: readonly Fix[]) => {
  const times: number[] = [];
  let spell: Fix[] = [];
  for (const [from, to] of pairsOf(fixes)) {
    spell = speedBetween(from, to) > ROAD_SPEED_MS ? [...spell, from] : [];
    const [start] = spell;
    // One wild fix makes two fast steps, however long they take.
    if (start && spell.length > 2 && to.t - start.t >= ROAD_SPELL_MS) {
      if (speedBetween(start, to) > ROAD_SPEED_MS) {
        times.push(start.t, to.t);
      }
      spell.shift();
    }
  }
  return times;
};

/** Leaves out the gallops that were part of a ride on the road. */
export const onFootOf = (
  gallops: readonly Gallop[],
  fixes: readonly Fix[],
): Gallop[] => {
  const roadTimes = roadTimesOf(inTimeOrder(fixes));
  return gallops.filter(({brokeAt, endedAt}) => {
    const around = {from: brokeAt - LOADING_MS, to: endedAt + LOADING_MS};
    return !roadTimes.some(t => isWithin(around, t));
  });
};
