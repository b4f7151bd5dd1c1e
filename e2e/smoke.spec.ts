import {expect, expectAccessible, resetCodeIn, snap, test} from './support';

const reachesServer = page =>
  page.evaluate(() =>
    fetch('/api/health/live').then(
      reply => reply.ok,
      () => false,
    ),
  );

for (const [language, settingsTab] of [
  ['en', 'Settings'],
  ['ar', 'الإعدادات'],
] as const) {
  test.describe(`in ${language}`, () => {
    test.use({language});

    test('two phones sign in to one account', async ({phone, secondPhone}) => {
      await phone.open();
      await expect(phone.page.getByRole('textbox').first()).toBeVisible();
      await snap(phone.page, `sign-in-${language}`);
      await expectAccessible(phone.page);

      for (const {signIn, page} of [phone, secondPhone]) {
        await signIn();
        await expect(page.getByRole('tab', {name: settingsTab})).toBeVisible();
      }
    });
  });
}

test('an offline phone loses requests and its socket, and still starts', async ({
  phone,
  page,
}) => {
  const connecting = page.waitForEvent('websocket');
  await phone.signIn();
  const socket = await connecting;

  await phone.goOffline();
  await expect.poll(() => socket.isClosed()).toBe(true);
  await page.reload();
  await expect(page.getByRole('tab', {name: 'Settings'})).toBeVisible();
  expect(await reachesServer(page)).toBe(false);

  const reconnected = new Promise(resolve =>
    page.on('websocket', next => next.on('framereceived', resolve)),
  );
  await phone.goOnline();
  expect(await reachesServer(page)).toBe(true);
  await reconnected;
});

test('the phone’s settings outlast a restart', async ({phone, page}) => {
  const title = page.getByRole('button').getByText('Sign in');
  await phone.open();
  const {height} = await title.boundingBox();

  await phone.set({largeText: true});
  await page.reload();

  await expect
    .poll(async () => (await title.boundingBox())?.height / height)
    .toBeCloseTo(1.5, 1);
});

test('large text stops at a text’s own cap, as on a phone', async ({
  phone,
  page,
}) => {
  const label = page.getByRole('tab').getByText('Races');
  await phone.signIn();
  const {height} = await label.boundingBox();

  await phone.set({largeText: true});

  await expect
    .poll(async () => (await label.boundingBox())?.height / height)
    .toBeCloseTo(1.3, 1);
});

test('mail arrives, and the server’s clock can skip past its code’s life', async ({
  server,
  owner,
}) => {
  const {email, password} = owner;
  await owner.api.auth.forgot({email});
  const code = resetCodeIn(await server.nextMailTo(email));

  await server.skip(16 * 60_000);

  await expect(
    owner.api.auth.reset({email, code, password}),
  ).rejects.toMatchObject({code: 'wrong_reset_code'});
});

test('a simulated device reports and obeys', async ({owner}) => {
  const {device, simulate} = await owner.addFittedCamel('Sabha');
  simulate();
  await expect
    .poll(() => owner.api.devices.get(device.id))
    .toMatchObject({online: true});

  const {id} = await owner.api.commands.create(device.id, {kind: 'stop'});

  await expect
    .poll(() => owner.api.commands.get(id))
    .toMatchObject({status: 'acked'});
});

test('the demo stable’s camels run a round that starts', async ({
  server,
  phone,
}) => {
  const demo = await server.seedDemo();
  await phone.set({notifications: 'granted'});
  await phone.signIn(demo);
  const [sprint] = await demo.api.rounds.list();

  await demo.api.rounds.start(sprint.id);

  await expect
    .poll(async () =>
      (await phone.records()).notifications.map(({title}) => title),
    )
    .toContain('Round started');
  await snap(phone.page, 'notification');
  await expect
    .poll(async () => {
      const {standings} = await demo.api.rounds.feed(sprint.id);
      return standings.filter(({distanceM}) => distanceM > 10).length;
    })
    .toBe(4);
});
