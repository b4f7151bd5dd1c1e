import {expect, expectAccessible, snap, test} from '../support';
import {button, field, shown} from '../support/stable.ts';

test('2. Name validation', async ({owner, phone, page}) => {
  await phone.signIn();
  await button(page, 'Add camel').click();
  await field(page, 'Breed or colour').fill('Omani');

  for (const name of ['', '   ']) {
    await field(page, 'Name').fill(name);
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Name is required');
  }
  await expect(field(page, 'Breed or colour')).toHaveValue('Omani');
  await expectAccessible(page);
  await snap(page, 'camel-form');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'No camels yet')).toBeVisible();
  expect(await owner.api.camels.list()).toEqual([]);
});
