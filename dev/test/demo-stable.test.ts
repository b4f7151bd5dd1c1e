import {metresBetween, recoveredDistanceM} from '@midmar/core';
import {clientOf, startTestServer} from '@midmar/server/testing';
import {afterAll, beforeAll, expect, onTestFinished, test, vi} from 'vitest';
import {DAY_MS, dayOf} from '../demo/days.ts';
import {
  DEMO_LOGIN,
  seedDemoStable,
  SettableClock,
  startRaceDay,
} from '../demo/index.ts';
import {placeOnOval, reportedFixOf} from '../simulator/index.ts';

const clock = new SettableClock();
const noon = new Date().setHours(12, 0, 0, 0);
let server;
let api;

const signIn = async () => {
  const {token} = await clientOf(server.url).api.auth.login(DEMO_LOGIN);
  return clientOf(server.url, token).api;
};

const counts = async () => {
  const [{fixes}] = await server.database.query(
    'SELECT count(*)::int AS fixes FROM fixes',
  );
  return {
    fixes,
    camels: (await api.camels.list()).length,
    devices: (await api.devices.list()).length,
    races: (await api.races.list()).length,
    rounds: (await api.rounds.list()).length,
    notes: (await api.notes.list()).length,
  };
};

// The stable under test is made over the remains of a run that died in the middle of a round.
beforeAll(async () => {
  clock.set(noon);
  server = {...(await startTestServer({}, {clock})), clock};
  const set = vi.spyOn(clock, 'set').mockImplementation(time => {
    if (set.mock.calls.length === 6) {
      throw new Error('Interrupted');
    }
    SettableClock.prototype.set.call(clock, time);
  });
  await expect(seedDemoStable(server, DEMO_LOGIN)).rejects.toThrow(
    'Interrupted',
  );
  set.mockRestore();

  await seedDemoStable(server, DEMO_LOGIN);
  api = await signIn();
});
afterAll(() => server.close());

test('an interrupted stable is made whole, and another run adds nothing', async () => {
  const before = await counts();
  expect(before).toMatchObject({
    camels: 13,
    devices: 10,
    races: 13,
    rounds: 24,
    notes: 14,
  });

  await seedDemoStable(server, DEMO_LOGIN);

  expect(await counts()).toEqual(before);
});

test('today’s race comes first, with a short round ready', async () => {
  const [race, ...past] = await api.races.list();
  const [round] = await api.rounds.list({raceId: race.id});

  expect(race).toMatchObject({date: dayOf(noon), status: 'draft'});
  expect(round).toMatchObject({distanceM: 600, status: 'draft'});
  expect(new Set(past.map(({status}) => status))).toEqual(
    new Set(['finished']),
  );
});

test('the history has a gap, a did-not-finish and the new best that a note speaks of', async () => {
  const rounds = await api.rounds.list();
  const runs = (
    await Promise.all(rounds.map(({id}) => api.rounds.stats(id)))
  ).flat();
  const note = (await api.notes.list()).find(({text}) =>
    text.includes('Her best'),
  );
  const round = rounds.find(({raceId}) => raceId === note.raceId);

  expect(runs.flatMap(({marks}) => marks)).toEqual(['gap']);
  expect(runs.filter(({finished}) => !finished)).toHaveLength(1);
  expect(
    runs.find(run => run.camelId === note.camelId && run.roundId === round.id)
      .newBest,
  ).toContain('running');
});

test('the only run to recover is this morning’s, of four camels together', async () => {
  const camels = await api.camels.list();
  const found = (
    await Promise.all(camels.map(({id}) => api.camels.foundRuns(id)))
  ).flat();

  expect(
    found.map(run => [dayOf(Date.parse(run.brokeAt)), run.companions.length]),
  ).toEqual(Array(4).fill([dayOf(noon), 3]));
  expect(recoveredDistanceM(found)).toBe(2000);
});

test('a camel that was out on the oval is still there after a restart', async () => {
  const [unit] = (await seedDemoStable(server, DEMO_LOGIN)).units;
  const fix = reportedFixOf({...placeOnOval(700), t: clock.now() - 20_000});
  await server.as(unit.secret).api.deviceLink.report({fixes: [fix]});
  const device = async () =>
    (await api.devices.list()).find(({serial}) => serial === unit.serial);

  onTestFinished((await startRaceDay(server, [unit])).stop);

  await expect
    .poll(device, {timeout: 60_000})
    .not.toMatchObject({lastFixAt: fix.t});
  const {lastLat: lat, lastLng: lng} = await device();
  expect(metresBetween({lat, lng}, fix)).toBeLessThan(10);
});

test('a spare paired by another account runs that account’s round', async () => {
  const {units} = await seedDemoStable(server, DEMO_LOGIN);
  const raceDay = await startRaceDay(server, units);
  onTestFinished(raceDay.stop);
  const {api: theirs} = await server.signUp();
  const camel = await theirs.camels.create({name: 'Zabeel', sex: 'male'});
  const device = await theirs.devices.create({serial: 'DEMO111'});
  await theirs.devices.update(device.id, {camelId: camel.id});
  const race = await theirs.races.create({name: 'Trial', date: dayOf(noon)});
  const {id} = await theirs.rounds.create({
    raceId: race.id,
    name: 'Dash',
    distanceM: 100,
    camelIds: [camel.id],
  });

  await theirs.rounds.start(id);

  await expect
    .poll(() => theirs.rounds.stats(id), {timeout: 90_000, interval: 500})
    .toMatchObject([{finished: true}]);
});

test('on a later day the unstarted race moves to that day, and a deleted round stays deleted', async () => {
  const [race] = await api.races.list();
  await api.rounds.remove((await api.rounds.list({raceId: race.id}))[1].id);
  clock.set(noon + DAY_MS);

  await seedDemoStable(server, DEMO_LOGIN);

  expect(
    (await api.races.list()).filter(({status}) => status === 'draft'),
  ).toMatchObject([{id: race.id, date: dayOf(noon + DAY_MS), roundCount: 3}]);
});

test('an account whose password was changed is left alone', async () => {
  const before = await counts();
  await api.me.changePassword({
    currentPassword: DEMO_LOGIN.password,
    newPassword: 'another password',
  });

  expect(await seedDemoStable(server, DEMO_LOGIN)).toMatchObject({
    loginWorks: false,
  });
  expect(await counts()).toEqual(before);
});
