import {expect, expectAccessible, fixAt, test} from './support';

test('the list follows a device, which cannot leave a live round', async ({
  server,
  owner,
  phone,
  page,
}) => {
  const sabha = await owner.addFittedCamel('Sabha');
  const round = await owner.addRound([sabha.camel]);
  const button = (name: string | RegExp) => page.getByRole('button', {name});
  const sheet = page.getByRole('dialog');

  await phone.signIn();
  await phone.openTab('Devices');
  await expect(button('On Sabha')).toContainText('not seen yet');
  await sabha.report([fixAt(0, server.now())], 86);
  await expect(button('On Sabha')).toContainText(/86%seen \d+\ss ago/);
  await server.skip(4 * 60_000);
  await expect(button('On Sabha')).toContainText(/seen 4\smin ago/);
  await expectAccessible(page);

  await button('On Sabha').click();
  await owner.api.rounds.start(round.id);
  await button('Remove device').click();
  await button(/^Remove$/).click();
  await expect(sheet).toContainText('The device is in a live round.');

  await owner.api.rounds.end(round.id, {wait: false});
  await button(/^Remove$/).click();
  await expect(page.getByText('No devices yet')).toBeVisible();
  expect(await owner.api.devices.list()).toEqual([]);
});

test('a device is added from a camel’s page, and comes off from either page', async ({
  server,
  owner,
  phone,
  page,
}) => {
  const sabha = await owner.addCamel('Sabha');
  const {serial} = await server.provision();
  const button = (name: string | RegExp) =>
    page.getByRole('button', {name}).last();
  const expectWornBy = (camelId: string | null) =>
    expect.poll(() => owner.api.devices.list()).toMatchObject([{camelId}]);

  await phone.signIn();
  await button('Sabha').click();
  await button('Fit a device').click();
  await button('Add device').click();
  await page.getByLabel('Serial number').fill(serial);
  await button(/^Add$/).click();
  await expectWornBy(sabha.id);

  await button('Change device').click();
  await button('Take the device off').click();
  await expectWornBy(null);

  await button('Fit a device').click();
  await button('Not fitted').click();
  await expectWornBy(sabha.id);
  await button('Tracker 1').click();
  await button(/^Change$/).click();
  await button('Take the device off').click();
  await expect(button('Fit to a camel')).toBeVisible();
  await expectWornBy(null);
});

test('a phone reports to the address that the app shows, until its secret is renewed', async ({
  owner,
  phone,
  page,
}) => {
  const button = (name: string) =>
    page.getByRole('button', {name, exact: true});
  const shown = async (app: string, setting: string) => {
    await page.getByRole('radio', {name: app}).click();
    const row = page
      .getByRole('listitem')
      .filter({has: page.getByText(setting, {exact: true})});
    return (await row.textContent()).slice(setting.length);
  };
  const expectTaken = async (address: string, lat: number) => {
    expect((await fetch(address)).status).toBe(200);
    expect(await owner.api.devices.list()).toMatchObject([
      {type: 'phone', lastLat: lat, lastLng: 55.4},
    ]);
  };
  const filled = (address: string, values: object) =>
    address.replace(/\{\d+\}|%[A-Z]+/g, slot => values[slot]);

  await phone.signIn();
  await phone.openTab('Devices');
  await button('Add device').click();
  await button('Use a phone').click();

  const traccar = `${await shown('Traccar Client', 'Server URL')}?id=${await shown('Traccar Client', 'Device identifier')}&lat=24.91&lon=55.4`;
  await expectAccessible(page);
  await expectTaken(traccar, 24.91);
  await expect(page.getByText('The phone is reporting')).toBeVisible();
  await expectTaken(
    filled(await shown('OsmAnd', 'Web address'), {
      '{0}': 24.9101,
      '{1}': 55.4,
      '{2}': Date.now(),
      '{11}': 80,
    }),
    24.9101,
  );

  await button('Done').click();
  await button('New secret').click();
  await button('Make a new secret').click();
  await expectTaken(
    filled(await shown('GPSLogger', 'URL'), {
      '%LAT': 24.9102,
      '%LON': 55.4,
      '%TIME': new Date().toISOString(),
      '%BATT': 79,
    }),
    24.9102,
  );
  expect((await fetch(traccar)).status).toBe(401);
});
