import {
  MAX_CAMELS_PER_ROUND,
  type Camel,
  type Race,
  type Round,
} from '@midmar/core';
import {greatest} from 'd3-array';
import type {Table} from '../../models/records';

const FIRST_DISTANCE_M = 2000;

interface Stable {
  camels: Camel[];
  races: Table<Race>;
  rounds: Table<Round>;
}

/** A found run is saved after it ended, with a distance that nobody chose. */
const wasPlanned = ({startedAt, endedAt, createdAt}: Round) =>
  startedAt !== null && (endedAt === null || endedAt >= createdAt);

/**
 * The camels and distance of the last training round, or of the last that a camel ran.
 * With none, that camel alone, or else all that wear a device.
 */
export const asLastTime = (
  {camels, races, rounds}: Stable,
  camelId?: string,
): Pick<Round, 'camelIds' | 'distanceM'> => {
  const trainings = Object.values(rounds).filter(
    round => races[round.raceId]?.kind === 'training' && wasPlanned(round),
  );
  const latestOf = (some: Round[]) => greatest(some, round => round.startedAt);
  const latest = latestOf(trainings);
  const last = camelId
    ? latestOf(trainings.filter(round => round.camelIds.includes(camelId)))
    : latest;

  const able = camels
    .filter(({id, deviceId}) => deviceId !== null || id === camelId)
    .map(({id}) => id);
  const again = last?.camelIds.filter(id => able.includes(id)) ?? [];
  const fresh = camelId ? [camelId] : able.slice(0, MAX_CAMELS_PER_ROUND);
  return {
    camelIds: again.length > 0 ? again : fresh,
    distanceM: (last ?? latest)?.distanceM ?? FIRST_DISTANCE_M,
  };
};
