import {ROUND_TIME_LIMIT_MS, SOCKET_UNAUTHORIZED} from '@midmar/core';
import {difference} from 'es-toolkit';
import {afterAll, expect, it} from 'vitest';
import {plainImage} from './support/images.ts';
import {
  fitStable,
  gallop,
  liveRound,
  openSocket,
  outcomeOf,
  startTestServer,
  tablesHolding,
  TEST_PASSWORD,
} from './support/index.ts';

const server = await startTestServer();
afterAll(server.close);

/** An owner with a row in every table, and a round still live. */
const busyOwner = async (host = server) => {
  const stable = await fitStable(host);
  const {api, email} = stable;
  const [{camel, device, report}] = stable.runners;
  const camelId = camel.id;
  await api.camels.setPhoto(camelId, await plainImage('red').png().toBuffer());
  await api.notes.create({camelId, rating: 4});
  await api.notes.remove((await api.notes.create({camelId, rating: 1})).id);
  await api.devices.addPhone({displayName: 'Old phone'});
  await api.commands.create(device.id, {kind: 'start'});
  await api.support.create({text: 'Hello'});
  await api.auth.forgot({email});
  for (const distanceM of [500, 5000]) {
    const {t0} = await liveRound(stable, distanceM);
    host.clock.advance(60_000);
    await report({fixes: gallop(t0, {forS: 60})});
  }
  await api.camels.foundRuns(camelId);
  return stable;
};

const erase = ({api}, password = TEST_PASSWORD) =>
  outcomeOf(api.me.erase({password}));

it('leaves nothing of the owner in any table', async ({onTestFinished}) => {
  const alone = await startTestServer();
  onTestFinished(alone.close);
  const {database} = alone;
  const tablesWithRows = () => tablesHolding(database, '');
  const owner = await busyOwner(alone);
  const tables = database.entityMetadatas.map(({tableName}) => tableName);
  expect(difference(tables, await tablesWithRows())).toEqual([]);

  expect(await erase(owner)).toBe('ok');
  expect(await tablesWithRows()).toEqual([
    'hardware',
    'migrations',
    'throttle_counts',
  ]);
  expect(
    await tablesHolding(database, owner.user.id, owner.email, '"phone"'),
  ).toEqual([]);
});

it('asks for the password', async () => {
  const owner = await server.signUp();
  expect(await erase(owner, 'a guess')).toBe('wrong_password');
  expect(await owner.api.me.get()).toEqual(owner.user);
});

it('ends every sign-in, and frees the address and the devices', async () => {
  const owner = await fitStable(server);
  const {email, token} = owner;
  const phone = await openSocket(server.url, {token});
  await erase(owner);
  expect(await phone.closed).toBe(SOCKET_UNAUTHORIZED);
  expect(await outcomeOf(owner.api.me.get())).toBe('unauthorized');

  const again = await server
    .as()
    .api.auth.register({email, password: TEST_PASSWORD});
  const {api} = server.as(again.token);
  const {serial} = owner.runners[0].device;
  expect(await api.camels.list({includeDeleted: true})).toEqual([]);
  expect(await api.devices.create({serial})).toMatchObject({camelId: null});
});

it('leaves another owner’s records as they were', async () => {
  const {api, user} = await busyOwner();
  const records = async () => [
    await tablesHolding(server.database, user.id),
    await api.camels.list(),
    await Promise.all(
      (await api.rounds.list()).map(
        async ({id}) => (await api.rounds.feed(id)).points,
      ),
    ),
  ];
  const before = await records();
  expect(await erase(await busyOwner())).toBe('ok');
  expect(await records()).toEqual(before);
});

it('goes through while a report and a deadline reach the live round', async () => {
  const owner = await fitStable(server);
  const {t0} = await liveRound(owner, 5000);
  const report = () =>
    outcomeOf(owner.runners[0].report({fixes: gallop(t0, {forS: 60})}));
  server.clock.advance(ROUND_TIME_LIMIT_MS);
  const [erased, reported] = await Promise.all([
    erase(owner),
    report(),
    server.sweep(),
  ]);
  expect(erased).toBe('ok');
  expect(['ok', 'unauthorized', 'device_not_found']).toContain(reported);
  await report();
  expect(await tablesHolding(server.database, owner.user.id)).toEqual([]);
});
