import {SOCKET_UNAUTHORIZED} from '@midmar/core';
import {partition, range} from 'es-toolkit';
import {afterAll, describe, expect, it} from 'vitest';
import {Announcer} from '../src/push/announcer.ts';
import {MAX_SOCKETS_PER_ACCOUNT} from '../src/socket/socket.gateway.ts';
import {
  commandedDevice,
  connectSocket,
  draftRound,
  fitStable,
  liveRound,
  openSocket,
  startTestServer,
  TEST_PASSWORD,
} from './support/index.ts';

const server = await startTestServer();
afterAll(server.close);
const {clock, url} = server;

const soon = read => expect.poll(read, {timeout: 20_000});
const seqsOn = phone => soon(() => phone.pushes().map(({seq}) => seq));
const signInAgain = async ({email}) =>
  (await server.as().api.auth.login({email, password: TEST_PASSWORD})).token;
const runRound = async stable =>
  stable.api.rounds.end((await liveRound(stable)).id);
const announceStart = (manager, round) =>
  server.app.get(Announcer).announce(manager, [{kind: 'roundStarted', round}]);

describe('notifications', () => {
  it('of a round reach each of the owner’s phones, and nobody else’s', async () => {
    const stable = await fitStable(server);
    const phones = [
      await openSocket(url, {token: stable.token}),
      await openSocket(url, {token: await signInAgain(stable)}),
    ];
    const stranger = await openSocket(url, {
      token: (await server.signUp()).token,
      afterSeq: 0,
    });
    const {id: roundId, raceId} = await runRound(stable);
    const body = 'Morning race · First round';
    for (const phone of phones) {
      await soon(phone.pushes).toMatchObject([
        {
          title: 'Round started',
          body,
          target: {screen: 'liveRace', raceId, roundId},
        },
        {
          title: 'Round ended',
          body,
          target: {screen: 'raceResults', raceId, roundId},
        },
      ]);
    }
    await stranger.close();
    expect([...stranger.pushes(), ...stranger.nudges()]).toEqual([]);
  });

  it('are in the owner’s language, and obey the toggles', async () => {
    const stable = await fitStable(server, 2);
    const [muted, told] = stable.runners;
    const phone = await openSocket(url, {token: stable.token});
    await stable.api.me.update({
      language: 'ar',
      notifyRoundStart: false,
      notifyLowBattery: false,
    });
    await muted.report({batteryPct: 10});
    await runRound(stable);
    await stable.api.me.update({
      language: 'en',
      notifyRoundEnd: false,
      notifyLowBattery: true,
    });
    await runRound(stable);
    await told.report({batteryPct: 15});
    await soon(phone.pushes).toMatchObject([
      {title: 'انتهى الشوط'},
      {
        title: 'Low battery',
        body: 'Tracker 2 · 15% left',
        target: {screen: 'device', deviceId: told.device.id},
      },
    ]);
  });

  it('resume after the phone’s cursor, or else from its sign-in', async () => {
    const stable = await fitStable(server);
    await runRound(stable);
    clock.advance(1000);
    const token = await signInAgain(stable);
    await runRound(stable);
    const resumed = await openSocket(url, {token, afterSeq: 1});
    const fresh = await openSocket(url, {token});
    const pastTheEnd = await openSocket(url, {token, afterSeq: 99});
    await liveRound(stable);
    await seqsOn(resumed).toEqual([2, 3, 4, 5]);
    await seqsOn(fresh).toEqual([3, 4, 5]);
    await seqsOn(pastTheEnd).toEqual([5]);
  });

  it('come once and in order to a phone that connects while they are being written', async () => {
    const stable = await fitStable(server);
    const round = {...(await draftRound(stable)), ownerId: stable.user.id};
    const seqs = range(1, 31);
    const [phone] = await Promise.all([
      openSocket(url, {token: stable.token, afterSeq: 0}),
      ...seqs.map(() =>
        server.database.transaction(manager => announceStart(manager, round)),
      ),
    ]);
    await seqsOn(phone).toEqual(seqs);
  });

  it('are not sent by a change that is rolled back', async () => {
    const stable = await fitStable(server);
    const round = {...(await draftRound(stable)), ownerId: stable.user.id};
    const phone = await openSocket(url, {token: stable.token});
    await expect(
      server.database.transaction(async manager => {
        await announceStart(manager, round);
        throw new Error('rolled back');
      }),
    ).rejects.toThrow('rolled back');
    await stable.runners[0].report({batteryPct: 5});
    await soon(phone.pushes).toMatchObject([{seq: 1, title: 'Low battery'}]);
  });

  it('are dropped after a week', async () => {
    const stable = await fitStable(server);
    await runRound(stable);
    clock.advance(7 * 86_400_000 + 1);
    await server.sweep();
    await liveRound(stable);
    await seqsOn(
      await openSocket(url, {token: stable.token, afterSeq: 0}),
    ).toEqual([3]);
  });
});

describe('a device’s owner is nudged', () => {
  it.each([
    ['is acknowledged', (tracker, id) => tracker.answer(id)],
    ['times out', () => clock.advance(15_000)],
  ])('when a command %s', async (_, settle) => {
    const tracker = await commandedDevice(server, 'trackerB');
    const phone = await openSocket(url, {token: tracker.token});
    await settle(tracker, (await tracker.send('stop')).id);
    await soon(phone.nudges).toEqual([{subject: 'device', id: tracker.id}]);
  });
});

describe('the socket is closed', () => {
  it('as unauthorized for a wrong token, a device’s secret or no hello', async () => {
    const {secret} = await commandedDevice(server, 'trackerB');
    const garbled = await connectSocket(url);
    garbled.socket.send('hello');
    for (const phone of [
      garbled,
      await openSocket(url, {token: 'wrong'}),
      await openSocket(url, {token: secret}),
    ]) {
      expect(await phone.closed).toBe(SOCKET_UNAUTHORIZED);
      expect(phone.heard).toEqual([]);
    }
  });

  it('as unauthorized on sign-out, while the owner’s other phone stays', async () => {
    const stable = await fitStable(server);
    const token = await signInAgain(stable);
    const leaving = await openSocket(url, {token});
    const staying = await openSocket(url, {token: stable.token});
    await server.as(token).api.auth.logout();
    expect(await leaving.closed).toBe(SOCKET_UNAUTHORIZED);
    await liveRound(stable);
    await seqsOn(staying).toEqual([1]);
  });

  it('past its account’s limit, until another has left', async () => {
    const owner = await server.signUp();
    const tokens = [owner.token, await signInAgain(owner)];
    const isServed = ({heard}) => heard.length > 0;
    const [served, refused] = partition(
      await Promise.all(
        range(MAX_SOCKETS_PER_ACCOUNT + 2).map(turn =>
          openSocket(url, {token: tokens[turn % 2]}),
        ),
      ),
      isServed,
    );
    expect(await Promise.all(refused.map(({closed}) => closed))).toEqual([
      1013, 1013,
    ]);
    const serves = ({token}) => openSocket(url, {token}).then(isServed);
    expect(await serves(await server.signUp())).toBe(true);
    await served[0].close();
    await soon(() => serves(owner)).toBe(true);
  });

  it('without signing the phone out, if its hello is late or too large', async () => {
    const silent = await connectSocket(url);
    const wordy = await connectSocket(url);
    wordy.socket.send('x'.repeat(2000));
    expect([await silent.closed, await wordy.closed]).toEqual([1008, 1009]);
  });
});
