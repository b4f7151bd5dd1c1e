import {range} from 'es-toolkit';
import {expect, it} from 'vitest';
import {
  clientOf,
  gallop,
  openSocket,
  signUpAt,
  underWay,
} from '../support/index.ts';
import {deploy, eventually, faultsLoggedBy} from './deployment.ts';
import {startRelay} from './relay.ts';

const {databaseUrl, start, stalling, loggedTimesOf} = await deploy();

const UNAVAILABLE = {
  status: 503,
  code: 'unavailable',
  headers: {'retry-after': '2'},
};
const sabha = {name: 'Sabha', sex: 'female'};

it.each(['cut', 'silence'])(
  'answers 503 through a %s on the line to its database, and recovers by itself',
  async fault => {
    const relay = await startRelay(databaseUrl);
    const server = await start(relay.url);
    const {api, http, token, round, t0, report, runners} =
      await underWay(server);
    const [{device, secret}] = runners;
    const phone = await openSocket(server.url, {token});
    await eventually(() => expect(phone.pushes()).toHaveLength(1));
    const {awaitCommands} = clientOf(server.url, secret).api.deviceLink;
    const fixes = gallop(t0, {forS: 20});

    // This write is caught holding the owner's lock, which the database must take back.
    const [caught] = await stalling('camels', async heldUp => {
      const sent = api.camels.create(sabha).catch(refusal => refusal);
      await heldUp();
      relay[fault]();
      return [sent];
    });
    await Promise.all(
      [
        report({fixes}),
        awaitCommands(),
        api.rounds.end(round.id),
        api.rounds.feed(round.id),
        signUpAt(server.url),
      ]
        .map(call => expect(call).rejects.toMatchObject(UNAVAILABLE))
        .concat(
          expect(http.get('/health/ready')).resolves.toMatchObject({
            status: 503,
          }),
          expect(http.get('/health/live')).resolves.toMatchObject({
            status: 200,
          }),
        ),
    );
    expect(await caught).toMatchObject(UNAVAILABLE);

    relay.mend();
    await eventually(() => api.me.get());
    expect(await loggedTimesOf(device)).toEqual([]);
    await report({fixes});
    const delivery = awaitCommands();
    const {id} = await api.commands.create(device.id, {kind: 'stop'});
    expect(await delivery).toMatchObject({commands: [{id}]});
    await api.rounds.end(round.id);
    await eventually(() =>
      expect(phone.pushes()).toMatchObject([
        {title: 'Round started'},
        {title: 'Round ended'},
      ]),
    );
    expect(await api.rounds.stats(round.id)).toHaveLength(1);
    expect(faultsLoggedBy(server)).toEqual([]);
  },
  120_000,
);

it('stores nothing of a write whose connection is cut halfway', async () => {
  const relay = await startRelay(databaseUrl);
  const {api, round} = await underWay(await start(relay.url));
  await stalling('push_messages', async heldUp => {
    const refused = expect(api.rounds.end(round.id)).rejects.toMatchObject(
      UNAVAILABLE,
    );
    await heldUp();
    relay.cut();
    await refused;
  });
  relay.mend();
  expect(await eventually(() => api.rounds.get(round.id))).toMatchObject({
    status: 'live',
  });
  expect(await api.rounds.stats(round.id)).toEqual([]);
});

it('tells an open socket and an open long poll what they missed while it was cut off', async () => {
  const relay = await startRelay(databaseUrl);
  const [cutOff, healthy] = await Promise.all([start(relay.url), start()]);
  const {api, token, round, runners} = await underWay(healthy);
  const [{device, secret}] = runners;
  // As firmware does, it asks again if the cut catches its request on the way in.
  const delivery = eventually(() =>
    clientOf(cutOff.url, secret).api.deviceLink.awaitCommands({waitS: 50}),
  );
  const phone = await openSocket(cutOff.url, {token});
  await eventually(() => expect(phone.pushes()).toHaveLength(1));

  relay.cut();
  await api.rounds.end(round.id);
  const {id} = await api.commands.create(device.id, {kind: 'stop'});
  relay.mend();

  expect(await delivery).toMatchObject({commands: [{id}]});
  await eventually(() => expect(phone.pushes()).toHaveLength(2));
});

it('serves others while one owner’s writes, more than it has connections, are held up', async () => {
  const server = await start();
  const hasty = await signUpAt(server.url);
  const {api, round, t0, report} = await underWay(server);
  const creates = await stalling('camels', async heldUp => {
    const sent = range(12).map(() => hasty.api.camels.create(sabha));
    await heldUp();
    await report({fixes: gallop(t0, {forS: 20})});
    expect(await api.rounds.feed(round.id)).toMatchObject({lastSeq: 3});
    return sent;
  });
  expect(await Promise.all(creates)).toHaveLength(12);
});
