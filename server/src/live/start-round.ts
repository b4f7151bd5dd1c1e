import {Refusal, ROUND_TIME_LIMIT_MS, startRun} from '@midmar/core';
import {Any, type EntityManager} from 'typeorm';
import {lockDevices} from '../devices/lock-devices.ts';
import {wake} from '../platform/wakeups.ts';
import type {Announcement} from '../push/announcer.ts';
import {RoundEntity} from '../rounds/round.entity.ts';
import {loadLog, type Pair} from './entries.ts';
import {finishIfDone, finishRound} from './finish-round.ts';
import {saveRuns} from './save-runs.ts';
import {nudgeOf, type StartedRound} from './started-round.ts';

/** The start gate. With the devices locked, a fix is either in the log by now or will find the round live. */
const lockPairs = async (
  manager: EntityManager,
  {ownerId, camelIds}: RoundEntity,
): Promise<Pair[]> => {
  if (camelIds.length === 0) {
    throw new Refusal('round_has_no_camels');
  }
  const devices = await lockDevices(manager, {ownerId, camelId: Any(camelIds)});
  const pairs = devices.map(({id, camelId}) => ({
    deviceId: id,
    camelId: camelId as string,
  }));
  if (pairs.length < camelIds.length) {
    throw new Refusal('camels_without_device', {
      camels: await manager.query(
        `SELECT id, name FROM camels WHERE id = ANY($1) AND id <> ALL($2)
         ORDER BY array_position($1, id)`,
        [camelIds, pairs.map(({camelId}) => camelId)],
      ),
    });
  }
  return pairs;
};

/** Fixes the pairs, and measures what the log already holds of each. */
const enter = async (
  manager: EntityManager,
  draft: RoundEntity,
  pairs: Pair[],
  times: Pick<StartedRound, 'startedAt' | 'endedAt' | 'deadlineAt'>,
): Promise<StartedRound> => {
  const {id, ownerId, raceId, name, distanceM, camelIds} = draft;
  const plan = {id, ownerId, raceId, name, distanceM};
  const round = {...plan, ...times, lastSeq: 0, version: 0};
  const fixesOf = await loadLog(manager, round, pairs);
  const {state} = startRun([], round);
  const entries = pairs
    .map(pair => ({...pair, lane: camelIds.indexOf(pair.camelId), state}))
    .sort((a, b) => a.lane - b.lane);
  await saveRuns(
    manager,
    entries.map(entry => ({
      round,
      entry,
      update: startRun(fixesOf(entry), round),
    })),
  );
  return round;
};

/** Needs the owner's lock, and their overdue round settled. Gives what to announce. */
export const startRound = async (
  manager: EntityManager,
  draft: RoundEntity,
  now: number,
): Promise<Announcement[]> => {
  const pairs = await lockPairs(manager, draft);
  // The `rounds_one_live` index holds the rule. This only finds the round to name.
  const live = await manager.findOneBy(RoundEntity, {
    ownerId: draft.ownerId,
    status: 'live',
  });
  if (live) {
    throw new Refusal('another_round_live', {roundId: live.id});
  }
  const deadlineAt = now + ROUND_TIME_LIMIT_MS;
  await manager.update(RoundEntity, draft.id, {
    status: 'live',
    startedAt: new Date(now),
    deadlineAt: new Date(deadlineAt),
  });
  const round = await enter(manager, draft, pairs, {
    startedAt: now,
    endedAt: null,
    deadlineAt,
  });
  await wake(manager, [nudgeOf('round', round)]);
  return [
    {kind: 'roundStarted', round},
    ...(await finishIfDone(manager, round, now)),
  ];
};

/**
 * Makes a draft a finished round, measured from the fix log, with a pair for each
 * of its camels. It is never live, so another round may be. Needs the owner's lock.
 */
export const storePastRound = async (
  manager: EntityManager,
  draft: RoundEntity,
  pairs: Pair[],
  {startedAt, endedAt}: {startedAt: number; endedAt: number},
): Promise<void> => {
  await manager.update(RoundEntity, draft.id, {startedAt: new Date(startedAt)});
  const times = {startedAt, endedAt, deadlineAt: endedAt};
  await finishRound(
    manager,
    await enter(manager, draft, pairs, times),
    endedAt,
  );
};
