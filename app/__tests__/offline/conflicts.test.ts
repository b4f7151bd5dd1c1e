import {updatePreferences} from '../../redux/actions/account';
import {
  createCamel,
  deleteCamel,
  updateCamel,
} from '../../redux/actions/camels';
import {changeDeviceSettings} from '../../redux/actions/devices';
import {deleteNote} from '../../redux/actions/notes';
import {deleteRace} from '../../redux/actions/races';
import * as selectors from '../../redux/selectors';
import {
  addCamel,
  addDevice,
  addRaceDay,
  createMemoryServer,
  elapse,
  holdReplies,
  linkWithClockOff,
  settle,
  signedInPhone,
  startPhone,
} from '../support';

jest.useFakeTimers();

const DAY_MS = 86_400_000;

/** Two offline phones of one owner: one a day fast, one a day slow. */
const twoPhones = async () => {
  const server = createMemoryServer();
  const owner = await server.signUp();
  const camel = await addCamel(owner);
  const robot = await addDevice(owner, server, camel.id, 'robot');
  const phones = [];
  for (const offMs of [DAY_MS, -DAY_MS]) {
    const phone = await startPhone(server, {
      server: linkWithClockOff(server, offMs),
    });
    await phone.signIn(owner);
    await phone.setOnline(false);
    await phone.restart();
    phones.push(phone);
  }
  return {owner, camel, robot, fast: phones[0], slow: phones[1]};
};

test('the edit made last wins, whatever the clocks say and whoever reconnects last', async () => {
  const {owner, camel, fast, slow} = await twoPhones();
  await fast.dispatch(updateCamel(camel.id, {name: 'Earlier'}));
  await elapse(5000);
  await slow.dispatch(updateCamel(camel.id, {name: 'Later'}));

  await slow.setOnline(true);
  await fast.setOnline(true);
  expect((await owner.api.camels.get(camel.id)).name).toBe('Later');
  expect(fast.select(selectors.selectCamel, camel.id).name).toBe('Later');
});

test('edits to different fields both survive, also when a form hands in all its fields', async () => {
  const {owner, camel, robot, fast, slow} = await twoPhones();
  await fast.dispatch(updateCamel(camel.id, {name: 'Sabha', breed: 'Omani'}));
  await fast.dispatch(changeDeviceSettings(robot.id, {volume: 1}));
  await elapse(5000);
  await slow.dispatch(updateCamel(camel.id, {name: 'Asayel', breed: ''}));
  await slow.dispatch(changeDeviceSettings(robot.id, {whipLevel: 2}));

  await slow.setOnline(true);
  await fast.setOnline(true);
  expect(await owner.api.camels.get(camel.id)).toMatchObject({
    name: 'Asayel',
    breed: 'Omani',
  });
  expect((await owner.api.devices.get(robot.id)).settings).toMatchObject({
    volume: 1,
    whipLevel: 2,
  });
});

test('a later edit does not bring a deleted camel back', async () => {
  const {owner, camel, fast, slow} = await twoPhones();
  await fast.dispatch(deleteCamel(camel.id));
  await fast.setOnline(true);
  await slow.dispatch(updateCamel(camel.id, {name: 'Back'}));
  await slow.setOnline(true);

  expect(await owner.api.camels.list()).toEqual([]);
  expect(slow.select(selectors.selectCamels)).toEqual([]);
});

describe("when the phone's clock is changed while it is offline", () => {
  const phoneWithOwnClock = async () => {
    const epoch = Date.now() - performance.now();
    const server = createMemoryServer(() => epoch + performance.now());
    const owner = await server.signUp();
    const {id} = await addCamel(owner);
    await owner.api.camels.update(id, {name: 'Seen'});
    const phone = await startPhone(server);
    await phone.signIn(owner);
    await phone.setOnline(false);
    return {
      phone,
      rename: name => phone.dispatch(updateCamel(id, {name})),
      renameElsewhere: name => owner.api.camels.update(id, {name}),
      storedName: async () => (await owner.api.camels.get(id)).name,
    };
  };

  test('edits still beat what the phone had seen, and keep their order', async () => {
    const {phone, rename, storedName} = await phoneWithOwnClock();
    for (const name of ['One', 'Two']) {
      jest.setSystemTime(Date.now() - 365 * DAY_MS);
      await phone.restart();
      await rename(name);
    }
    await phone.setOnline(true);
    expect(await storedName()).toBe('Two');
  });

  test('a jump ahead does not let its later edits win for ever', async () => {
    const {phone, rename, renameElsewhere, storedName} =
      await phoneWithOwnClock();
    jest.setSystemTime(Date.now() + 365 * DAY_MS);
    await rename('Ahead');
    await phone.setOnline(true);
    await phone.setOnline(false);

    await rename('Earlier');
    await elapse(5000);
    await renameElsewhere('Later');
    await phone.setOnline(true);
    expect(await storedName()).toBe('Later');
  });
});

test('a slow reply does not move the clock offset', async () => {
  const {slow} = await twoPhones();
  expect(slow.select(selectors.selectClockOffsetMs)).toBe(DAY_MS);
  const release = holdReplies(slow.link, 'GET /me');
  await slow.setOnline(true);
  await elapse(10_000);
  release();
  await settle();
  expect(slow.select(selectors.selectClockOffsetMs)).toBe(DAY_MS);
});

const camelNames = state => selectors.selectCamels(state).map(({name}) => name);
const notes = (state, {camel}) => selectors.selectNotesOfCamel(state, camel.id);

test.each([
  [
    'undo a change',
    'GET /camels',
    ({camel}) => updateCamel(camel.id, {name: 'New'}),
    camelNames,
    ['New'],
  ],
  [
    'drop a new camel',
    'GET /camels',
    () => createCamel({name: 'New', sex: 'male'}),
    camelNames,
    ['New', 'Sabha'],
  ],
  [
    'bring back a camel',
    'GET /camels',
    ({camel}) => deleteCamel(camel.id),
    camelNames,
    [],
  ],
  [
    'bring back a note',
    'GET /notes',
    ({note}) => deleteNote(note.id),
    notes,
    [],
  ],
  [
    'bring back a race',
    'GET /rounds',
    ({race}) => deleteRace(race.id),
    selectors.selectRaces,
    [],
  ],
  [
    'undo a preference',
    'GET /me',
    () => updatePreferences({speedUnit: 'ms'}),
    selectors.selectSpeedUnit,
    'ms',
  ],
])(
  'a refresh that an edit overtook does not %s',
  async (_name, route, edit, select, expected) => {
    const world = await signedInPhone(async (owner, server) => {
      const day = await addRaceDay(owner, server);
      const note = {camelId: day.camel.id, rating: 3};
      return {...day, note: await owner.api.notes.create(note)};
    });
    const {phone} = world;
    const release = holdReplies(phone.link, route);
    await phone.restart();
    await phone.dispatch(edit(world));
    await settle();
    expect(phone.sent(route)).not.toEqual([]);
    expect(phone.select(selectors.selectUnsentCount)).toBe(0);

    release();
    await settle();
    expect(phone.select(select, world)).toEqual(expected);
  },
);
