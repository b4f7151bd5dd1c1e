import {
  finishedAtOf,
  fixWindowOf,
  measureRun,
  remeasureRun,
  trailLengthOf,
} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import {mapFixes} from '../fix-log/map-fixes.ts';
import {wake} from '../platform/wakeups.ts';
import type {Announcement} from '../push/announcer.ts';
import {storeResults} from '../results/store-results.ts';
import {RoundEntity} from '../rounds/round.entity.ts';
import {awaitsNothing, entriesOf, loadLog, type Entry} from './entries.ts';
import {saveRuns} from './save-runs.ts';
import {nudgeOf, type StartedRound} from './started-round.ts';

const finishTimeOf = ({state}: Entry) => finishedAtOf(state) ?? Infinity;
const judgedUntilOf = ({state}: Entry) => state.measure.judgedUntil ?? 0;

/** Takes back whatever a device whose clock runs ahead was counted past `endedAt`. */
export const stopClock = async (
  manager: EntityManager,
  round: StartedRound,
  entries: Entry[],
  endedAt: number,
): Promise<void> => {
  round.endedAt = endedAt;
  const overran = (entry: Entry) =>
    finishTimeOf(entry) > endedAt && judgedUntilOf(entry) > endedAt;
  const fixesOf = await loadLog(manager, round, entries.filter(overran));
  await saveRuns(
    manager,
    entries.map(entry => {
      const {state} = entry;
      const update = overran(entry)
        ? remeasureRun(state, [], round, fixesOf(entry))
        : {state, points: [], trailLength: trailLengthOf(state.measure)};
      return {round, entry, update};
    }),
  );
};

/**
 * A finisher is measured with the clock still running: it may have crossed the
 * line in a gap, which only a fix from well after the end shows.
 */
const measureEntries = (
  manager: EntityManager,
  round: StartedRound,
  entries: Entry[],
  endedAt: number,
) => {
  const {from, to} = fixWindowOf(round);
  const span = {from, to: Math.max(to, ...entries.map(judgedUntilOf))};
  return mapFixes(manager, round.ownerId, entries, span, (fixes, entry) => ({
    camelId: entry.camelId,
    ...measureRun(fixes, {
      ...round,
      endedAt: finishTimeOf(entry) <= endedAt ? null : endedAt,
    }),
  }));
};

/**
 * The one way in which a locked round finishes. It ends at the last finish, or else
 * `now`, and never after its stopped clock or its deadline. Gives what to announce.
 */
export const finishRound = async (
  manager: EntityManager,
  round: StartedRound,
  now: number,
): Promise<Announcement> => {
  const entries = await entriesOf(manager, round);
  const lastFinish = Math.max(...entries.map(finishTimeOf));
  const endedAt = Math.min(
    lastFinish === Infinity ? now : lastFinish,
    round.endedAt ?? round.deadlineAt,
  );
  if (endedAt !== round.endedAt) {
    await stopClock(manager, round, entries, endedAt);
  }
  await storeResults(
    manager,
    round,
    await measureEntries(manager, round, entries, endedAt),
  );
  await manager.update(RoundEntity, round.id, {
    status: 'finished',
    endedAt: new Date(endedAt),
    deadlineAt: null,
  });
  await wake(manager, [nudgeOf('round', round)]);
  return {kind: 'roundEnded', round};
};

/** Finishes a locked round that has no camel left to wait for. */
export const finishIfDone = async (
  manager: EntityManager,
  round: StartedRound,
  now: number,
): Promise<Announcement[]> => {
  const entries = await entriesOf(manager, round);
  return entries.every(({state}) => awaitsNothing(state, round))
    ? [await finishRound(manager, round, now)]
    : [];
};
