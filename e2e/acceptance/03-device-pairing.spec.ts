import {signUpAt} from '@midmar/server/testing/client';
import {expect, expectAccessible, test} from '../support';

test('3. Device pairing', async ({server, phone, page}) => {
  const {serial} = await server.provision('trackerBPlus');
  const taken = await server.provision();
  const neighbour = await signUpAt(server.url, server.headers);
  await neighbour.api.devices.create({serial: taken.serial});
  const add = page.getByRole('button', {name: 'Add', exact: true});
  const enter = async (typed: string) => {
    await page.getByLabel('Serial number').fill(typed);
    await add.click();
  };

  await phone.signIn();
  await phone.openTab('Devices');
  await expect(page.getByText('No devices yet')).toBeVisible();
  await page.getByRole('button', {name: 'Add device'}).click();

  await enter('NO-SUCH-UNIT');
  await expect(page.getByRole('alert')).toHaveText('Device not found');
  await enter(taken.serial);
  await expect(page.getByRole('alert')).toHaveText(
    'Device registered to another account',
  );
  await expectAccessible(page);

  await enter(` ${serial.slice(0, 4)} - ${serial.slice(4)}`.toLowerCase());
  await expect(page.getByText('Tracker B+ · not seen yet')).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(
    page.getByRole('button', {name: /Tracker B\+ · Not fitted/}),
  ).toHaveCount(1);
});
