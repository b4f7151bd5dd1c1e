import {resolve} from 'node:path';
import type {Language} from '@midmar/core';
import type {Page} from '@playwright/test';
import {expect, type Phone, type Server, test} from '../support';
import {leaderboardRows} from '../support/live.ts';
import {button} from '../support/stable.ts';
import {saveRow} from './row.ts';

/** A little over a demo tracker's report interval. */
const REPORT_MS = 2200;

const shotOf = async (page: Page) => {
  await page.waitForTimeout(REPORT_MS);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  return page.screenshot();
};

/** In skips too short to leave a gap in the trails. */
const runToMidRace = async (server: Server, page: Page) => {
  await expect(leaderboardRows(page).first()).toBeVisible();
  for (let step = 0; step < 30; step++) {
    await server.skip(7000);
    await page.waitForTimeout(REPORT_MS);
  }
  await page.waitForTimeout(REPORT_MS);
};

const picture = (
  language: Language,
  tour: (phone: Phone, server: Server) => AsyncIterable<Buffer>,
) =>
  test.describe(() => {
    test.use({language});

    test(`${language}.png`, async ({server, phone, browser}) => {
      const demo = await server.seedDemo();
      await demo.api.me.update({language});
      await phone.set({notifications: 'blocked'});
      await phone.signIn(demo);
      const shots = [];
      for await (const shot of tour(phone, server)) {
        shots.push(shot);
      }
      const path = `../../docs/screenshots/${language}.png`;
      await saveRow(browser, shots, resolve(import.meta.dirname, path));
    });
  });

picture('en', async function* ({page, openTab}, server) {
  yield shotOf(page);

  await openTab('Races');
  await button(page, /^Marmoom Cup/).click();
  yield shotOf(page);

  await button(page, /^Laqaya females/).click();
  await button(page, 'Start round').click();
  await runToMidRace(server, page);
  yield shotOf(page);

  await page.reload();
  await openTab('Races');
  await button(page, /^Desert Trophy/).click();
  await button(page, /^Laqaya females/).click();
  yield shotOf(page);
});

picture('ar', async function* ({page}, server) {
  await button(page, /^أصايل/).click();
  yield shotOf(page);

  await button(page, /سريع/).click();
  await page.getByRole('radio', {name: /^5\s/}).click();
  await page.getByLabel('اسم الشوط').fill('لقايا بكار');
  await button(page, /^ابدأ/).click();
  await runToMidRace(server, page);
  yield shotOf(page);

  await leaderboardRows(page).filter({hasText: 'أصايل'}).click();
  await button(page, 'وضع القيادة').click();
  yield shotOf(page);

  await page.reload();
  await button(page, /^أصايل/).click();
  await page.getByRole('radio').nth(1).click();
  await button(page, /Desert Trophy/).click();
  await button(page, /^مقارنة/).click();
  yield shotOf(page);
});
