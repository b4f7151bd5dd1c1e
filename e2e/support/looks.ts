import {resolve} from 'node:path';
import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

/** Sheets and labels move by script, which Playwright cannot fast-forward. */
const SETTLE_MS = 700;

/** Fails on whatever axe rates serious or critical. */
export const expectAccessible = (page: Page) =>
  // Polled, since text that is fading in lacks contrast.
  expect
    .poll(async () => {
      const {violations} = await new AxeBuilder({page})
        .setLegacyMode()
        .analyze();
      return violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .flatMap(({id, nodes}) =>
          nodes.map(({html, failureSummary}) => ({id, html, failureSummary})),
        );
    })
    .toEqual([]);

/** Saves `<name>.png` if SCREENSHOTS_DIR is set. */
export const snap = async (page: Page, name: string) => {
  const {SCREENSHOTS_DIR, INIT_CWD = ''} = process.env;
  if (SCREENSHOTS_DIR) {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({
      path: resolve(INIT_CWD, SCREENSHOTS_DIR, `${name}.png`),
    });
  }
};
