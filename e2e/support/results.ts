import {readFile} from 'node:fs/promises';
import type {Fix, NewRound, Round} from '@midmar/core';
import {expect, type Page} from '@playwright/test';
import {fixAt, type Owner} from './owner.ts';
import type {Phone} from './phone.ts';
import type {Server} from './server.ts';

type FittedCamel = Awaited<ReturnType<Owner['addFittedCamel']>>;

/** Times are seconds from Start. */
interface Gallop {
  speedMs: number | ((distanceM: number) => number);
  breakS?: number;
  isHeard?: (elapsedS: number) => boolean;
}

const LINE_UP_S = 20;
const ROUND_S = 200;
const STEPS_PER_S = 100;
const ACCELERATION_MS2 = 2;

/** A camel stands, breaks and gallops, with an exact fix each second. */
const fixesOf = (
  startedAt: number,
  {speedMs: pace, breakS = 0, isHeard = () => true}: Gallop,
) => {
  const fixes: Fix[] = [];
  let [distanceM, speedMs] = [0, 0];
  for (let elapsedS = -LINE_UP_S; elapsedS < ROUND_S; elapsedS++) {
    if (isHeard(elapsedS)) {
      fixes.push(fixAt(distanceM, startedAt + elapsedS * 1000));
    }
    for (let step = 0; elapsedS >= breakS && step < STEPS_PER_S; step++) {
      speedMs = Math.min(
        speedMs + ACCELERATION_MS2 / STEPS_PER_S,
        typeof pace === 'number' ? pace : pace(distanceM),
      );
      distanceM += speedMs / STEPS_PER_S;
    }
  }
  return fixes;
};

/** Runs a round to its end. A camel with no gallop stays silent. */
export const playRound = async (
  server: Server,
  owner: Owner,
  runners: [FittedCamel, Gallop?][],
  plan?: Partial<NewRound>,
) => {
  const camels = runners.map(([{camel}]) => camel);
  const {id} = await owner.addRound(camels, plan);
  // Keeps the fixes of one round out of the next.
  await server.skip(10 * 60_000);
  const {startedAt} = await owner.api.rounds.start(id);
  await server.skip(ROUND_S * 1000);
  for (const [{report}, gallop] of runners) {
    if (gallop) {
      await report(fixesOf(Date.parse(startedAt as string), gallop));
    }
  }
  const round = await owner.api.rounds.get(id);
  return round.status === 'live' ? owner.api.rounds.end(id) : round;
};

/** Opens Race Results on a signed-in phone. */
export const openResults = async (phone: Phone, {id, raceId}: Round) => {
  await phone.tapNotification({screen: 'raceResults', raceId, roundId: id});
  await expect(
    phone.page.getByRole('button', {name: /^(Share results|مشاركة النتائج)$/}),
  ).toBeVisible();
};

/** A figure together with its name. */
export const figureOf = (page: Page, name: string) =>
  page.getByRole('group').filter({hasText: name});

export const rowsOf = (page: Page, list: string) =>
  page.getByRole('list', {name: list}).getByRole('listitem');

export const notificationTitles = async (phone: Phone) =>
  (await phone.records()).notifications.map(({title}) => title);

export const sharedFile = async (page: Page, buttonName: string) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', {name: buttonName}).click(),
  ]);
  return readFile(await download.path());
};
