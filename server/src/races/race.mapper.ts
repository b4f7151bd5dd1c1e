import {raceProgressOf, type Race} from '@midmar/core';
import type {RoundEntity} from '../rounds/round.entity.ts';
import type {RaceEntity} from './race.entity.ts';

export const toRace = (
  race: RaceEntity,
  rounds: Pick<RoundEntity, 'status'>[],
): Race => ({
  id: race.id,
  ownerId: race.ownerId,
  name: race.name,
  date: race.date,
  track: race.track,
  kind: race.kind,
  ...raceProgressOf(rounds.map(round => round.status)),
  createdAt: race.createdAt.toISOString(),
});
