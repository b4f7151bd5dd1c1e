import type {Fix} from '@midmar/core';
import {chanceOf, simulateRun} from '../simulator/index.ts';
import {DAY_MS, dayOf, MINUTE_MS} from './days.ts';
import {drawPortrait} from './portrait.ts';
import {unless} from './refusals.ts';
import {RESTING, RUNNERS} from './roster.ts';
import {type DemoRound, type Meeting, SEASON} from './season.ts';
import type {Stable, WornUnit} from './stable.ts';

const FOUNDED_DAYS_AGO = 28;
const BETWEEN_ROUNDS_MS = 30 * MINUTE_MS;
const STANDING_REPORT_MS = 10_000;

const addCamels = (stable: Stable, thisYear: number) =>
  Promise.all(
    [...RUNNERS, ...RESTING].map(
      async ({name, sex, age, breed, coat}, index) => {
        const {id} = await stable.api.camels.create({
          id: stable.idOf(name),
          name,
          sex,
          breed,
          birthYear: thisYear - age,
          registrationNo: `DXB-${4100 + index * 37}`,
          microchipNo: String(784_000_100_200_300 + index * 1013),
          ownerLabel: 'Al Lisaili Stable',
        });
        if (coat) {
          await stable.api.camels.setPhoto(id, await drawPortrait(coat, index));
        }
      },
    ),
  );

const fitDevices = async (stable: Stable) => {
  for (const {serial, runner} of stable.worn) {
    const {id} = await stable.api.devices.create({serial});
    await stable.api.devices.update(id, {camelId: stable.idOf(runner.name)});
  }
};

/** A camel's fixes in the form that it had then, breaking just after `startedAt`. */
export const fixesOfRun = (
  {runner, lane}: WornUnit,
  {distanceM, effort = 1, pullsUp, hasGap}: Omit<DemoRound, 'name' | 'fields'>,
  startedAt: number,
  daysAgo: number,
) => {
  const seed = `${runner.name}/${daysAgo}`;
  const chance = chanceOf(seed, 'form');
  const paceKmh =
    runner.paceKmh - (runner.gainKmh * daysAgo) / 7 + chance.normal(0.1);
  const {fixes} = simulateRun({
    seed,
    lane,
    brokeAt: startedAt + Math.round(chance.between(400, 1600)),
    distanceM: runner.name === pullsUp ? (distanceM * 2) / 3 : distanceM,
    // Twice as far is about 3% slower.
    paceMs: effort * (paceKmh / 3.6) * (distanceM / 5000) ** -0.045,
  });
  const inGap = (t: number) => Math.floor((t - startedAt) / MINUTE_MS) === 3;
  return runner.name === hasGap ? fixes.filter(({t}) => !inGap(t)) : fixes;
};

/** A camel that has pulled up still reports, or its result would be marked for a gap. */
const standingUntil = (until: number, fixes: Fix[]): Fix[] => {
  const last = fixes.at(-1) as Fix;
  const length = Math.floor((until - last.t) / STANDING_REPORT_MS);
  return fixes.concat(
    Array.from({length}, (_, index) => ({
      ...last,
      t: last.t + (index + 1) * STANDING_REPORT_MS,
      speedMs: 0,
    })),
  );
};

const playMeeting = async (stable: Stable, meeting: Meeting, dawn: number) => {
  const {api, clock} = stable;
  const {daysAgo, rounds, notes, ...details} = meeting;
  clock.set(dawn - daysAgo * DAY_MS);
  const race = await api.races.create({
    ...details,
    id: stable.idOf('meeting', SEASON.indexOf(meeting)),
    date: dayOf(clock.now()),
  });
  for (const plan of rounds) {
    const {id} = await stable.addRound(race.id, plan);
    const round = await api.rounds.start(id);
    const startedAt = Date.parse(round.startedAt as string);
    const runs = stable.wornIn(plan.fields).map(unit => ({
      unit,
      fixes: fixesOfRun(unit, plan, startedAt, daysAgo),
    }));
    clock.set(Math.max(...runs.map(({fixes}) => fixes.at(-1)?.t ?? startedAt)));
    await Promise.all(
      runs.map(({unit, fixes}) =>
        stable.report(unit, standingUntil(clock.now(), fixes)),
      ),
    );
    if (plan.pullsUp) {
      await api.rounds.end(id);
    }
    clock.set(startedAt + BETWEEN_ROUNDS_MS);
  }
  for (const [camel, rating, text] of notes) {
    await api.notes.create({
      camelId: stable.idOf(camel),
      raceId: race.id,
      rating,
      text,
    });
  }
};

/** Founds the stable and plays the weeks up to `dawn`. It leaves the clock in the past. */
export const playHistory = async (stable: Stable, dawn: number) => {
  stable.clock.set(dawn - FOUNDED_DAYS_AGO * DAY_MS);
  await addCamels(stable, new Date(dawn).getFullYear());
  await fitDevices(stable);
  for (const meeting of SEASON) {
    await playMeeting(stable, meeting, dawn);
  }
};

/** The last meeting's finish is the last step, and no user can undo it. */
export const hasWholeHistory = async (stable: Stable) => {
  const id = stable.idOf('meeting', SEASON.length - 1);
  const race = await unless('not_found', stable.api.races.get(id));
  return race !== null && race.finishedRoundCount > 0;
};
