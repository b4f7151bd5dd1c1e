import {uniq} from 'es-toolkit';
import type {EntityManager} from 'typeorm';
import {epochMsOf} from '../fix-log/epoch-sql.ts';
import type {Wakeup} from '../platform/wakeups.ts';

/** A round as the transaction that holds its lock sees it. Times are epoch milliseconds. */
export interface StartedRound {
  id: string;
  ownerId: string;
  raceId: string;
  name: string;
  distanceM: number;
  startedAt: number;
  endedAt: number | null;
  deadlineAt: number;
  lastSeq: number;
  version: number;
}

export const STARTED_ROUND_COLUMNS = `
  id, "ownerId", "raceId", name, "distanceM", "lastSeq", version,
  ${epochMsOf('"startedAt"')} AS "startedAt",
  ${epochMsOf('"endedAt"')} AS "endedAt",
  ${epochMsOf('"deadlineAt"')} AS "deadlineAt"`;

/** Undefined if the round is no longer live, which makes every ending safe to repeat. */
export const lockLiveRound = async (
  manager: EntityManager,
  id: string,
  {skipLocked = false} = {},
): Promise<StartedRound | undefined> => {
  const [round] = await manager.query<StartedRound[]>(
    `SELECT ${STARTED_ROUND_COLUMNS} FROM rounds WHERE id = $1 AND status = 'live'
     FOR NO KEY UPDATE ${skipLocked ? 'SKIP LOCKED' : ''}`,
    [id],
  );
  return round;
};

export const roundsOf = (runners: {round: StartedRound}[]): StartedRound[] =>
  uniq(runners.map(({round}) => round));

export const nudgeOf = (
  subject: 'feed' | 'round',
  {id, ownerId}: StartedRound,
): Wakeup => ({to: ownerId, nudge: {subject, id}});
