import {expect, expectAccessible, test} from './support';

const openDevice = async ({owner, phone}, type) => {
  const {page} = phone;
  const fitted = await owner.addFittedCamel('Sabha', type);
  await phone.signIn();
  await phone.openTab('Devices');
  await page.getByRole('button', {name: 'On Sabha'}).click();
  return {
    ...fitted,
    button: name => page.getByRole('button', {name, exact: true}),
    status: page.getByRole('status').last(),
    history: page
      .getByRole('list', {name: 'Recent commands'})
      .getByRole('listitem'),
  };
};

test('a tracker’s commands time out, and are acknowledged when sent again', async ({
  server,
  owner,
  phone,
  page,
}) => {
  const {button, status, history, simulate} = await openDevice(
    {owner, phone},
    'trackerB',
  );

  await page.getByRole('radio', {name: /^5\ss$/}).click();
  await expect(history).toHaveText([/Apply settings.*Pending/]);
  await button('Stop reporting').click();
  await expect(status).toHaveText('Pending');
  await server.skip(15_000);
  await expect(status).toContainText('Failed · not delivered');
  await expect(page.getByText(/Device still has: 2\ss/)).toBeVisible();
  await expectAccessible(page);

  const tracker = simulate();
  await button('Send again').click();
  await expect(page.getByText('Device still has')).toBeHidden();
  expect(tracker.firmware).toMatchObject({
    settings: {reportIntervalS: 5},
    reporting: true,
  });
  await button('Retry').click();
  await expect(status).toHaveText('Acknowledged');
  expect(tracker.firmware.reporting).toBe(false);

  tracker.loseCoverage();
  await button('Start reporting').click();
  await expect(status).toHaveText('Pending');
  await server.skip(15_000);
  await expect(status).toContainText('Failed');
  tracker.regainCoverage();
  await button('Retry').click();
  await expect(status).toHaveText('Acknowledged');
  await expect(button('Stop reporting')).toBeEnabled();
  expect(tracker.firmware.reporting).toBe(true);

  await phone.goOffline();
  await expect(button('Stop reporting')).toBeDisabled();
  await expect(page.getByText('Commands need a connection.')).toBeVisible();
});

test('a trigger strikes once, waits out the whip interval, and says how it failed', async ({
  server,
  owner,
  phone,
  page,
}) => {
  const {button, status, history, simulate, link} = await openDevice(
    {owner, phone},
    'robot',
  );
  const triggers = history.filter({hasText: 'Trigger'});
  await button(/^Whip interval/).click();
  await page.getByLabel('Time in seconds').fill('61');
  await button('Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter 60 or less');
  await page.getByLabel('Time in seconds').fill('٥٩');
  await button('Save').click();
  await expect(page.getByText(/^59\ss$/)).toBeVisible();
  const robot = simulate();
  const strikes = [];
  robot.on('obeyed', ({kind, payload}) => {
    if (kind === 'trigger') {
      strikes.push(payload.whipLevel);
    }
  });

  await button('Raise: Whip interval').click();
  await button('Lower: Speaker volume').click();
  await page.getByRole('switch', {name: 'Voice playback'}).click();
  await page.getByRole('radio', {name: '2'}).click();
  await expect
    .poll(() => robot.firmware.settings)
    .toEqual({whipLevel: 2, whipIntervalS: 60, volume: 4, voiceOn: true});

  await button('Trigger').dblclick();
  await expect(status).toHaveText('Acknowledged');
  await expect(page.getByText(/Next trigger in \d+\ss/)).toBeVisible();
  await expect(button('Trigger')).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(triggers).toHaveText([/intensity 2.*Acknowledged/]);
  await expectAccessible(page);

  robot.loseCoverage();
  await server.skip(60_000);
  await button('Trigger').click();
  await expect(status).toHaveText('Failed · not delivered');
  await expect(button('Retry')).toBeDisabled();

  await server.skip(60_000);
  await expect(button('Retry')).toBeEnabled();
  const collected = link.awaitCommands();
  await button('Retry').click();
  expect((await collected).commands).toMatchObject([{kind: 'trigger'}]);
  await expect(status).toHaveText('Pending');
  await server.skip(65_000);
  await expect(status).toHaveText('Failed · may have fired');

  robot.regainCoverage();
  await button('Retry').click();
  await expect(status).toHaveText('Acknowledged');
  await expect(triggers).toHaveCount(4);
  expect(strikes).toEqual([2, 2]);

  await server.skip(60_000);
  await page.route('**/commands', async route => {
    await route.fetch();
    await route.abort();
  });
  await button('Trigger').click();
  await expect(page.getByRole('alert')).toContainText('may have fired');
  await expect(triggers).toHaveCount(5);
  await expect.poll(() => strikes).toEqual([2, 2, 2]);

  await server.skip(60_000);
  await expect(button('Trigger')).toBeEnabled();
  await phone.goOffline();
  await expect(button('Trigger')).toBeDisabled();
});
