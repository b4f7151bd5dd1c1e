import type {Browser} from '@playwright/test';
import sharp from 'sharp';

const STYLE = `
  main {display: inline-flex; gap: 28px; padding: 28px; background: #DFE6E9}
  img {width: 390px; border: 6px solid #0A1B3F; border-radius: 30px}`;

/** Frames each screenshot as a phone, and saves them side by side as one small PNG. */
export const saveRow = async (
  browser: Browser,
  shots: Buffer[],
  path: string,
) => {
  const page = await browser.newPage({viewport: {width: 1800, height: 1000}});
  const phones = shots.map(
    shot => `<img src="data:image/png;base64,${shot.toString('base64')}">`,
  );
  await page.setContent(
    `<style>${STYLE}</style><main>${phones.join('')}</main>`,
  );
  await sharp(await page.locator('main').screenshot())
    .png({palette: true})
    .toFile(path);
  await page.close();
};
