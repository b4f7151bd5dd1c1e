import {expect, expectAccessible, test} from '../support';

test('4. Rename and reassign', async ({owner, phone, page}) => {
  const sabha = await owner.addFittedCamel('Sabha');
  const wadha = await owner.addCamel('Wadha');
  const button = (name: string | RegExp) => page.getByRole('button', {name});

  await phone.signIn();
  await phone.openTab('Devices');
  await button('On Sabha').click();
  await button('Rename').click();
  await page.getByLabel('Device name').fill('Blue collar');
  await button('Save').click();
  await expect(page.getByRole('heading', {name: 'Blue collar'})).toBeVisible();

  await button('Change').click();
  await expect(button(/Wadha.*No device/)).toBeVisible();
  await expectAccessible(page);
  await button('Wadha').click();
  await expect(button('Change')).toBeVisible();
  await button('Back').click();
  await phone.openTab('Camels');

  await expect(button(/^Sabha/)).toContainText('No device');
  await expect(button(/^Wadha/)).toContainText('Blue collar');
  await expect
    .poll(() => owner.api.devices.list())
    .toMatchObject([
      {id: sabha.device.id, displayName: 'Blue collar', camelId: wadha.id},
    ]);
});
