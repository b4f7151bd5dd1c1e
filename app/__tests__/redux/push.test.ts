import {SOCKET_HEARTBEAT_MS} from '@midmar/core';
import {getPushReceiver} from '../../redux/actions/push';
import {signOut} from '../../redux/actions/session';
import {
  selectLiveRound,
  selectStatsOfRound,
  selectUser,
} from '../../redux/selectors';
import {
  addRaceDay,
  createMemoryServer,
  elapse,
  settle,
  signedInPhone,
  startPhone,
} from '../support';

jest.useFakeTimers();

const listen = phone => {
  const titles = [];
  phone.dispatch(getPushReceiver()).onMessage(({title}) => titles.push(title));
  return titles;
};

test('an install registers one push token, however often it starts', async () => {
  const {phone, owner} = await signedInPhone();
  await phone.restart();
  expect((await owner.api.me.get()).pushTokens).toHaveLength(1);
});

test('a message waits for a listener, also across a restart, and comes once', async () => {
  const {phone, owner, round} = await signedInPhone(addRaceDay);
  await owner.api.rounds.start(round.id);
  await settle();
  await phone.restart();
  expect(listen(phone)).toEqual(['Round started']);

  await phone.setOnline(false);
  await owner.api.rounds.end(round.id);
  await phone.restart();
  const titles = listen(phone);
  await phone.setOnline(true);
  await elapse(10_000);
  for (const data of owner.account.pushMessages) {
    owner.account.sockets.forEach(send => send({event: 'push', data}));
  }
  await settle();
  expect(titles).toEqual(['Round ended']);
});

test('messages still come after the server is restored from a backup', async () => {
  const {phone, owner, round} = await signedInPhone(addRaceDay);
  const titles = listen(phone);
  await owner.api.rounds.start(round.id);
  await settle();
  owner.account.pushMessages.length = 0;
  await owner.api.rounds.end(round.id);
  await settle();
  expect(titles).toEqual(['Round started', 'Round ended']);
});

test('a message held for one user is not shown to the next', async () => {
  const {phone, server, owner, round} = await signedInPhone(addRaceDay);
  await owner.api.rounds.start(round.id);
  await settle();
  await phone.dispatch(signOut());
  await phone.signIn(await server.signUp());
  expect(listen(phone)).toEqual([]);
  expect(owner.account.sockets.size).toBe(0);
});

test('a link that dies in silence is replaced, and a healthy one is kept', async () => {
  const {phone, owner, round} = await signedInPhone(addRaceDay);
  const titles = listen(phone);
  const [first] = owner.account.sockets;
  await elapse(5 * SOCKET_HEARTBEAT_MS);
  expect([...owner.account.sockets]).toEqual([first]);

  phone.link.online = false;
  await owner.api.rounds.start(round.id);
  phone.link.online = true;
  await elapse(2 * SOCKET_HEARTBEAT_MS);
  expect(titles).toEqual(['Round started']);
  expect(phone.select(selectLiveRound).id).toBe(round.id);
});

test('a socket that is turned away for a revoked token leads to Sign-in, which says why', async () => {
  const {phone, owner} = await signedInPhone();
  owner.revokeOtherTokens();
  phone.link.online = false;
  await elapse(SOCKET_HEARTBEAT_MS);
  phone.link.online = true;
  await elapse(SOCKET_HEARTBEAT_MS);
  expect(phone.select(selectUser)).toBeNull();
  expect(phone.store.getState().session.expiredEmail).toBe(owner.user.email);
});

test('a round started and ended on another phone shows here at once, with its results', async () => {
  const {phone, owner, round} = await signedInPhone(addRaceDay);
  await owner.api.rounds.start(round.id);
  await settle();
  expect(phone.select(selectLiveRound).id).toBe(round.id);

  await owner.api.rounds.end(round.id);
  await settle();
  expect(phone.select(selectLiveRound)).toBeUndefined();
  expect(phone.select(selectStatsOfRound, round.id)).toHaveLength(1);
});

test('a receiver that is handed in is the one in use', async () => {
  const server = createMemoryServer();
  const push = {registerToken: jest.fn(), onMessage: jest.fn()};
  const phone = await startPhone(server, {
    server: Object.assign(server.connect(), {push}),
  });
  await phone.signIn(await server.signUp());
  expect(phone.dispatch(getPushReceiver())).toBe(push);
  expect(push.registerToken).toHaveBeenCalledTimes(1);
});
