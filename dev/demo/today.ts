import {shifted, START_LINE} from '../simulator/index.ts';
import {dayOf} from './days.ts';
import {fixesOfRun} from './history.ts';
import {unless} from './refusals.ts';
import {TODAYS_RACE, TODAYS_ROUNDS} from './season.ts';
import type {Stable} from './stable.ts';

const CAMP = shifted(START_LINE, 620, 260);
/** With the strides that it takes to pull up, it is saved as 2,000 m, like the dawn gallops. */
const FORGOTTEN_RUN = {distanceM: 1900};

const switchOffAtCamp = async (stable: Stable, t: number) => {
  stable.clock.set(t);
  for (const unit of stable.worn.filter(({offline}) => offline)) {
    await stable.report(unit, [{...CAMP, t, speedMs: 0}]);
  }
};

/** A race from an earlier day that was never started is moved to today, not made again. */
const planRace = async (stable: Stable, date: string) => {
  const {races} = stable.api;
  const waiting = (await races.list()).find(
    race =>
      race.name === TODAYS_RACE.name &&
      (race.date === date ||
        (race.status === 'draft' && race.finishedRoundCount === 0)),
  );
  const race = await (waiting
    ? races.update(waiting.id, {date})
    : races.create({...TODAYS_RACE, id: stable.idOf(date), date}));
  for (const plan of TODAYS_ROUNDS) {
    await unless('not_found', stable.addRound(race.id, plan));
  }
};

/** Adds the morning's forgotten run and today's race. What the user has deleted stays deleted. */
export const prepareToday = async (
  stable: Stable,
  dawn: number,
  now: number,
) => {
  await switchOffAtCamp(stable, dawn);
  stable.clock.set(now);
  for (const unit of stable.wornIn(['laqaya'])) {
    await stable.report(unit, fixesOfRun(unit, FORGOTTEN_RUN, dawn, 0));
  }
  await unless('not_found', planRace(stable, dayOf(now)));
};
