import type {Round} from '@midmar/core';
import type {RoundEntity} from './round.entity.ts';

export const toRound = (round: RoundEntity): Round => ({
  id: round.id,
  raceId: round.raceId,
  order: round.order,
  name: round.name,
  distanceM: round.distanceM,
  camelIds: round.camelIds,
  status: round.status,
  startedAt: round.startedAt?.toISOString() ?? null,
  endedAt: round.endedAt?.toISOString() ?? null,
  createdAt: round.createdAt.toISOString(),
});
