import {advanceRun, remeasureRun, type Fix} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import {together} from '../database/together.ts';
import {wake} from '../platform/wakeups.ts';
import type {Announcement} from '../push/announcer.ts';
import {awaitsNothing, loadLog, type Entry} from './entries.ts';
import {finishIfDone} from './finish-round.ts';
import {saveRuns, type RunChange} from './save-runs.ts';
import {nudgeOf, roundsOf, type StartedRound} from './started-round.ts';

/** A camel in a locked live round. Those of one round share one `round` object. */
export interface Runner {
  round: StartedRound;
  entry: Entry;
}

type HeardRunner = Runner & {fixes: Fix[]};

const remeasure = async (manager: EntityManager, late: HeardRunner[]) => {
  const changes: RunChange[] = [];
  for (const round of roundsOf(late)) {
    const runners = late.filter(runner => runner.round === round);
    const entries = runners.map(({entry}) => entry);
    const fixesOf = await loadLog(manager, round, entries);
    for (const {entry, fixes} of runners) {
      const update = remeasureRun(entry.state, fixes, round, fixesOf(entry));
      changes.push({round, entry, update});
    }
  }
  return changes;
};

const endsItsWait = ({round, entry, update}: RunChange) =>
  awaitsNothing(update.state, round) && !awaitsNothing(entry.state, round);

/** Else a device whose clock runs ahead would seem to be heard after it fell silent. */
const capLastHeard = ({update: {state}}: RunChange, now: number) => {
  state.lastHeardAt &&= Math.min(state.lastHeardAt, now);
};

/** Moves each camel on by its device's newly logged fixes. Gives what to announce. */
export const advanceRounds = async (
  manager: EntityManager,
  runners: Runner[],
  fixesByDevice: Map<string, Fix[]>,
  now: number,
): Promise<Announcement[]> => {
  const changes: RunChange[] = [];
  const late: HeardRunner[] = [];
  for (const {round, entry} of runners) {
    const fixes = fixesByDevice.get(entry.deviceId);
    if (fixes) {
      const update = advanceRun(entry.state, fixes, round);
      if (update === 'late') {
        late.push({round, entry, fixes});
      } else {
        changes.push({round, entry, update});
      }
    }
  }
  changes.push(...(await remeasure(manager, late)));
  changes.forEach(change => capLastHeard(change, now));
  const nudges = roundsOf(changes).map(round => nudgeOf('feed', round));
  await together(saveRuns(manager, changes), wake(manager, nudges));
  const events: Announcement[] = [];
  for (const round of roundsOf(changes.filter(endsItsWait))) {
    events.push(...(await finishIfDone(manager, round, now)));
  }
  return events;
};
