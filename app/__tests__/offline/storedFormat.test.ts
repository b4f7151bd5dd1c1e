import * as core from '@midmar/core';
import * as selectors from '../../redux/selectors';
import {
  createFiles,
  createMemoryServer,
  createStorage,
  jpeg,
  startPhone,
} from '../support';
import phoneV1 from './phoneV1.json';

jest.useFakeTimers({now: Date.parse('2027-01-08T05:00:00Z')});

// What version 1 left on a phone: every table, every kind of edit, and a refused one.
// Never make it again. A new format must go on opening it.
const openFixture = async () => {
  const server = createMemoryServer();
  const owner = await server.signUp();
  const {token} = await server.api.auth.login(owner.credentials);
  const {account} = phoneV1.entries['session/v1'].session;
  const {entries, files} = JSON.parse(
    JSON.stringify(phoneV1)
      .replaceAll(account.token, token)
      .replaceAll(account.user.id, owner.user.id),
  );
  const phone = await startPhone(server, {
    server: Object.assign(server.connect(), {online: false}),
    // AsyncStorage lists its keys in no particular order.
    storage: createStorage(
      Object.keys(entries)
        .sort()
        .map(key => [key, JSON.stringify(entries[key])]),
    ),
    files: createFiles(files.map(path => [path, jpeg()])),
  });
  return {phone, owner};
};

test("a phone written by version 1 opens signed in, with records of today's shape", async () => {
  const {phone} = await openFixture();
  const rows = name => Object.values(phone.store.getState().records[name]);

  for (const [schema, records] of [
    [core.userSchema, [phone.select(selectors.selectUser)]],
    [core.camelSchema, phone.select(selectors.selectCamels)],
    [core.deviceSchema, phone.select(selectors.selectDevices)],
    [core.raceSchema, phone.select(selectors.selectRaces)],
    [core.roundSchema, rows('rounds')],
    [core.noteSchema, rows('notes')],
    [core.roundStatSchema, rows('results')[0].stats],
    [core.camelFormSchema, rows('forms').map(({form}) => form)],
    [core.pastRunSchema, rows('latestRuns')[0].runs],
  ]) {
    expect(schema.array().min(1).parse(records)).toEqual(records);
  }
  expect(phone.select(selectors.selectDevices)[0].displayName).toBe('Red');
  expect(phone.select(selectors.selectRefusedEdits)).toMatchObject([
    {label: 'Sabha', failure: {code: 'not_an_image'}},
  ]);
});

test('the edits that version 1 queued still reach the server', async () => {
  const {phone, owner} = await openFixture();
  await phone.setOnline(true);

  expect(phone.select(selectors.selectUnsentCount)).toBe(0);
  expect(await owner.api.camels.list()).toMatchObject([
    {
      name: 'أصايل',
      birthYear: 2023,
      averageRating: 5,
      photoUrl: expect.any(String),
    },
  ]);
  expect(await owner.api.races.list()).toMatchObject([{track: 'North'}]);
  expect(await owner.api.rounds.list()).toMatchObject([{distanceM: 4000}]);
  expect(await owner.api.me.get()).toMatchObject({speedUnit: 'ms'});
  expect(owner.account.supportMessages.all()).toHaveLength(1);
});
