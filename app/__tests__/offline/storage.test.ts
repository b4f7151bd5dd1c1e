import {randomUUID} from 'node:crypto';
import {createCamel, updateCamel} from '../../redux/actions/camels';
import * as selectors from '../../redux/selectors';
import {recordsReceived} from '../../redux/slices/recordSlices';
import {loadRace} from '../../redux/sync/loadRaces';
import {loadCamels} from '../../redux/sync/loadStable';
import {asUser} from '../../redux/sync/userScope';
import {
  addCamel,
  addRaceDay,
  elapse,
  runRound,
  settle,
  signedInPhone,
  startPhone,
} from '../support';

jest.useFakeTimers();

const UNSENT = {name: 'Unsent', sex: 'male'};

const addSeason = async (owner, server) => {
  const day = await addRaceDay(owner, server);
  const note = await owner.api.notes.create({
    camelId: day.camel.id,
    rating: 4,
    text: 'انطلاقة قوية '.repeat(20),
  });
  await runRound(owner, day);
  return {...day, note, stats: await owner.api.rounds.stats(day.round.id)};
};

const keysOf = (phone, part) =>
  [...phone.services.storage.entries.keys()].filter(key => key.includes(part));

test('started with no network, the app is signed in with records and results that were never opened', async () => {
  const {phone, owner, camel, race, round, note, stats} =
    await signedInPhone(addSeason);
  await phone.setOnline(false);
  await phone.restart();

  expect(phone.select(selectors.selectIsOffline)).toBe(true);
  expect(phone.select(selectors.selectUser).id).toBe(owner.user.id);
  expect(phone.select(selectors.selectCamels)).toEqual(
    await owner.api.camels.list(),
  );
  expect(phone.select(selectors.selectDevices)).toHaveLength(1);
  expect(phone.select(selectors.selectNotesOfCamel, camel.id)).toEqual([note]);
  expect(phone.select(selectors.selectRace, race.id).status).toBe('finished');
  expect(phone.select(selectors.selectStatsOfRound, round.id)).toEqual(stats);
  expect(stats[0].totalTimeS).toBeCloseTo(100, 0);
});

test('2,000 camels and years of results stay within the limits of Android, the latest first', async () => {
  const {phone, camel, device, race, round, note, stats} =
    await signedInPhone(addSeason);
  await phone.setOnline(false);
  await phone.dispatch(createCamel(UNSENT));
  const copies = (count, make) =>
    Array.from({length: count}, (_, index) => ({
      ...make(new Date(Date.now() - index * 86_400_000).toISOString(), index),
      id: randomUUID(),
    }));
  const camels = copies(2000, () => ({
    ...camel,
    name: 'صبحة بنت الشاهين',
    breed: 'عمانية حمراء',
    ownerLabel: 'هجن العزبة الشمالية للسباقات',
    registrationNo: 'AE-2024-000000',
    microchipNo: '784000000000000',
    photoUrl: `/camels/${camel.id}/photo?v=${randomUUID()}`,
  }));
  const camelIds = camels.slice(0, 35).map(({id}) => id);
  const races = copies(1500, at => ({...race, date: at.slice(0, 10)}));
  const rounds = copies(1500, (startedAt, index) => ({
    ...round,
    raceId: races[index].id,
    status: 'finished',
    startedAt,
    camelIds,
  }));
  const field = camelIds.map(camelId => ({...stats[0], camelId}));
  const lastRunAt = rounds[0].startedAt;
  const best = {roundId: round.id, startedAt: lastRunAt, timeS: 447.912};
  const times = {best, trend: Array(20).fill(best)};
  const form = {
    lastRunAt,
    distances: [2000, 5000].map(distanceM => ({
      distanceM,
      runCount: 20,
      lastRunAt,
      running: times,
      elapsed: times,
    })),
  };
  phone.dispatch(
    recordsReceived({
      camels: {put: camels},
      devices: {put: copies(2000, () => device)},
      races: {put: races},
      rounds: {put: rounds},
      notes: {put: copies(3000, createdAt => ({...note, createdAt}))},
      results: {put: rounds.map(({id}) => ({id, stats: field}))},
      forms: {put: camels.map(({id}) => ({id, form}))},
      latestRuns: {put: camels.map(({id}) => ({id, runs: field}))},
    }),
  );
  await settle();
  await phone.restart();

  const {storage} = phone.services;
  const sizes = [...storage.entries.values()].map(text =>
    Buffer.byteLength(text),
  );
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  expect(storage.usedBytes()).toBeGreaterThan(4_900_000);
  expect(storage.usedBytes()).toBeLessThan(5_500_000);
  expect(phone.select(selectors.selectCamels)).toHaveLength(2002);
  expect(phone.select(selectors.selectUnsentCount)).toBe(1);
  const {forms} = phone.store.getState().records;
  expect(Object.keys(forms).length).toBeGreaterThan(200);
  const statsOf = ({id}) => phone.select(selectors.selectStatsOfRound, id);
  expect(statsOf(rounds[0])).toHaveLength(35);
  expect(statsOf(rounds.at(-1))).toBeUndefined();
});

test('2,000 camels keep their 2,000 devices', async () => {
  const {phone, camel, device} = await signedInPhone(addRaceDay);
  await phone.setOnline(false);
  const camels = Array.from({length: 1999}, () => ({
    ...camel,
    id: randomUUID(),
  }));
  const devices = camels.map(({id}) => ({
    ...device,
    id: randomUUID(),
    camelId: id,
  }));
  phone.dispatch(
    recordsReceived({camels: {put: camels}, devices: {put: devices}}),
  );
  await settle();
  await phone.restart();

  expect(
    phone.select(selectors.selectCamels).filter(each => each.deviceId),
  ).toHaveLength(2000);
});

/** Opens a stopped phone's app again, with a history that takes a second to read. */
const reopenSlowly = ({link, services: {storage}}) => {
  const getMany = async keys => {
    if (keys.some(key => key.includes('/results/'))) {
      await new Promise(resolve => setTimeout(resolve, 1000));
    }
    return storage.getMany(keys);
  };
  return startPhone(null, {server: link, storage: {...storage, getMany}});
};

test('the stable opens before the history is read, which then replaces nothing newer', async () => {
  const {phone, owner, race, round, stats} = await signedInPhone(addSeason);
  phone.stop();
  await owner.api.races.update(race.id, {name: 'Renamed'});

  const slow = await reopenSlowly(phone);
  expect(slow.select(selectors.selectIsRestored)).toBe(true);
  expect(slow.select(selectors.selectCamels)).toHaveLength(1);
  expect(slow.select(selectors.selectRaces)).toEqual([]);

  await slow.dispatch(asUser(scope => loadRace(scope, race.id)));
  await slow.setOnline(false);
  await elapse(1000);
  expect(slow.select(selectors.selectRace, race.id).name).toBe('Renamed');
  expect(slow.select(selectors.selectStatsOfRound, round.id)).toEqual(stats);
});

test('a camel that arrives while the history is read is stored, and the history stays', async () => {
  const {phone, owner, round, stats} = await signedInPhone(addSeason);
  phone.stop();
  await addCamel(owner, 'Wadha');

  const slow = await reopenSlowly(phone);
  await slow.dispatch(asUser(loadCamels));
  await elapse(2000);
  await slow.setOnline(false);
  await slow.restart();
  expect(slow.select(selectors.selectCamels)).toHaveLength(2);
  expect(slow.select(selectors.selectStatsOfRound, round.id)).toEqual(stats);
});

test('a 401 while the history is read takes the token off the phone', async () => {
  const {phone, owner} = await signedInPhone(addSeason);
  phone.stop();
  owner.revokeOtherTokens();

  const slow = await reopenSlowly(phone);
  await expect(slow.dispatch(asUser(loadCamels))).rejects.toThrow();
  await elapse(2000);
  await slow.setOnline(false);
  await slow.restart();
  expect(slow.select(selectors.selectUser)).toBeNull();
});

test('an edit rewrites one chunk of the cache, and a refresh with no news rewrites none', async () => {
  const {phone, camels} = await signedInPhone(async owner => ({
    camels: await Promise.all(Array.from({length: 100}, () => addCamel(owner))),
  }));
  await phone.restart();
  const writes = jest.spyOn(phone.services.storage, 'setMany');
  const chunksWritten = () =>
    writes.mock.calls
      .flatMap(([entries]) => Object.keys(entries))
      .filter(key => key.startsWith('cache/'));

  await phone.setAppState('background');
  await phone.setAppState('active');
  expect(phone.sent('GET /camels')).toHaveLength(2);
  expect(chunksWritten()).toEqual([]);

  await phone.dispatch(updateCamel(camels[0].id, {name: 'Asayel'}));
  await settle();
  expect(chunksWritten()).toHaveLength(1);
});

test.each([
  ['cut short', '[{"id":"'],
  ['of another shape', '[1, null]'],
  ['too large to read', ' '.repeat(2_100_000)],
])(
  'a cache entry that is %s costs neither the queue nor the rest',
  async (_name, text) => {
    const {phone} = await signedInPhone(addRaceDay);
    await phone.setOnline(false);
    await phone.dispatch(createCamel(UNSENT));
    phone.services.storage.entries.set(keysOf(phone, '/camels/')[0], text);

    await phone.restart();
    expect(phone.select(selectors.selectCamels)).toMatchObject([UNSENT]);
    expect(phone.select(selectors.selectRaces)).toHaveLength(1);
    await phone.setOnline(true);
    expect(phone.select(selectors.selectCamels)).toHaveLength(2);
  },
);

test('a corrupt session leads to Sign-in, after which the queue is sent', async () => {
  const {phone, owner} = await signedInPhone();
  await phone.setOnline(false);
  await phone.dispatch(createCamel(UNSENT));
  await settle();
  phone.services.storage.entries.set(keysOf(phone, 'session')[0], '{');
  await phone.restart();
  expect(phone.select(selectors.selectIsRestored)).toBe(true);
  expect(phone.select(selectors.selectUser)).toBeNull();

  await phone.setOnline(true);
  await phone.signIn(owner);
  expect(await owner.api.camels.list()).toMatchObject([UNSENT]);
});

test('on a full phone the cache makes way for an edit, and an edit that cannot be stored says so', async () => {
  const {phone} = await signedInPhone(addSeason);
  await phone.setOnline(false);
  const {storage} = phone.services;
  storage.capacityBytes = storage.usedBytes();
  await phone.dispatch(createCamel(UNSENT));

  storage.capacityBytes = 0;
  await expect(
    phone.dispatch(createCamel({name: 'Lost', sex: 'male'})),
  ).rejects.toMatchObject({body: {code: 'storage_failed'}});
  expect(phone.select(selectors.selectCamels)).toMatchObject([
    {name: 'Sabha'},
    UNSENT,
  ]);

  await phone.restart();
  expect(phone.select(selectors.selectUnsentCount)).toBe(1);
});
