import sharp from 'sharp';
import {expect, expectAccessible, snap, test} from '../support';
import {
  button,
  field,
  pickFile,
  shown,
  sidewaysPhoto,
} from '../support/stable.ts';

test('1. Empty start', async ({owner, phone, page}) => {
  await phone.signIn();
  await expect(shown(page, 'No camels yet')).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'camels-empty');

  await button(page, 'Add camel').click();
  await field(page, 'Name').fill('Sabha');
  expect((await phone.records()).prompts).not.toContain('camera');
  await pickFile(button(page, 'Take photo'), await sidewaysPhoto());
  await expect(button(page, 'Remove photo')).toBeVisible();
  expect((await phone.records()).prompts).toContain('camera');
  await button(page, 'Save').click();

  await expect(
    button(page, /^Sabha/).getByRole('img', {name: 'Sabha'}),
  ).toBeVisible();
  await expect
    .poll(() => owner.api.camels.list())
    .toMatchObject([{name: 'Sabha', photoUrl: expect.any(String)}]);

  const [sabha] = await owner.api.camels.list();
  const stored = sharp(await owner.api.camels.photo(sabha.id));
  const {width, height, exif} = await stored.metadata();
  expect({width, height, exif}).toEqual({
    width: 1024,
    height: 1024,
    exif: undefined,
  });
  const pixels = await stored.raw().toBuffer();
  const isRedAt = (x, y) => pixels[(y * width + x) * 3] > 128;
  expect([isRedAt(10, 10), isRedAt(1010, 10), isRedAt(10, 1010)]).toEqual([
    false,
    false,
    true,
  ]);
});
