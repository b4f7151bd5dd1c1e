import {finishedAtOf, fixWindowOf, type Fix, type RunState} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import {readFixes} from '../fix-log/fix-log.ts';
import {RoundEntryEntity} from './round-entry.entity.ts';
import type {StartedRound} from './started-round.ts';

export type Pair = Pick<RoundEntryEntity, 'camelId' | 'deviceId'>;
export type Entry = Pair & Pick<RoundEntryEntity, 'lane' | 'state'>;

export const entriesOf = (
  manager: EntityManager,
  round: StartedRound,
): Promise<Entry[]> =>
  manager.find(RoundEntryEntity, {
    where: {roundId: round.id},
    order: {lane: 'ASC'},
  });

/** Reads the log once for these pairs, and gives the function that finds each one's fixes. */
export const loadLog = async (
  manager: EntityManager,
  round: StartedRound,
  pairs: Pair[],
): Promise<(pair: Pair) => Fix[]> => {
  const deviceIds = pairs.map(({deviceId}) => deviceId);
  const span = fixWindowOf(round);
  const log = await readFixes(manager, round.ownerId, deviceIds, span);
  return ({deviceId}) => log.get(deviceId) ?? [];
};

/** The camel has finished, or its tracker has reported past the stopped clock. */
export const awaitsNothing = (state: RunState, round: StartedRound): boolean =>
  finishedAtOf(state) !== null ||
  (state.lastHeardAt ?? -Infinity) >= (round.endedAt ?? Infinity);
