import type {Round} from '@midmar/core';
import {expect, type Page} from '@playwright/test';
import {fixAt, type Owner} from './owner.ts';
import type {Phone} from './phone.ts';
import type {Server} from './server.ts';

const REPORT_EVERY_S = 2;

/** A started round of newly fitted camels, whose story a test tells in seconds from Start. */
export const startLiveRound = async (
  server: Server,
  owner: Owner,
  names: string[],
  distanceM = 1000,
) => {
  const fitted = [];
  for (const name of names) {
    fitted.push(await owner.addFittedCamel(name));
  }
  const camels = fitted.map(({camel}) => camel);
  const draft = await owner.addRound(camels, {distanceM});
  const round = await owner.api.rounds.start(draft.id);
  const at = (elapsedS: number) =>
    Date.parse(round.startedAt as string) + elapsedS * 1000;

  return {
    round,
    at,
    skipTo: (elapsedS: number) => server.skip(at(elapsedS) - server.now()),
    runners: fitted.map(runner => ({
      ...runner,
      /** Reports part of a steady run that began at Start. */
      gallop: (fromS: number, toS: number, speedMs = 10) =>
        runner.report(
          Array.from(
            {length: (toS - fromS) / REPORT_EVERY_S + 1},
            (_, step) => {
              const elapsedS = fromS + step * REPORT_EVERY_S;
              return fixAt(elapsedS * speedMs, at(elapsedS));
            },
          ),
        ),
    })),
  };
};

export const leaderboardRows = (page: Page) =>
  page
    .getByRole('list', {name: /^(Leaderboard|الترتيب)$/})
    .getByRole('listitem');

export const rowOf = (page: Page, name: string) =>
  leaderboardRows(page).filter({has: page.getByText(name, {exact: true})});

/** Opens Live Race on a signed-in phone. */
export const watchRound = async (phone: Phone, {id, raceId}: Round) => {
  await phone.tapNotification({screen: 'liveRace', raceId, roundId: id});
  await expect(leaderboardRows(phone.page).first()).toBeVisible();
};
