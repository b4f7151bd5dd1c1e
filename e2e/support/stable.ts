import type {Locator, Page} from '@playwright/test';
import sharp from 'sharp';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', {name, exact: true});

export const choice = (page: Page, name: string) =>
  page.getByRole('radio', {name, exact: true});

export const field = (page: Page, name: string) =>
  page.getByRole('textbox', {name, exact: true});

/** On the screen in view, and not on those under it. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, {exact: true}).filter({visible: true});

export const noteCards = (page: Page) => button(page, /^\d stars?/);

/** As a phone stores it: on its side and with its position. Upright, it is blue over red. */
export const sidewaysPhoto = () =>
  sharp({create: {width: 800, height: 1200, channels: 3, background: 'blue'}})
    .extend({right: 800, background: 'red'})
    .withMetadata({orientation: 6})
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '24/1 59/1 0/1'}})
    .jpeg()
    .toBuffer();

export const pickFile = async (source: Locator, buffer: Buffer) => {
  const chooser = source.page().waitForEvent('filechooser');
  await source.click();
  await (
    await chooser
  ).setFiles({name: 'camel.jpg', mimeType: 'image/jpeg', buffer});
};
