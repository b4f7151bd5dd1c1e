import {Refusal} from '@midmar/core';
import fc from 'fast-check';
import {updatePreferences} from '../../redux/actions/account';
import * as camels from '../../redux/actions/camels';
import * as devices from '../../redux/actions/devices';
import * as notes from '../../redux/actions/notes';
import * as races from '../../redux/actions/races';
import * as selectors from '../../redux/selectors';
import {
  addDevice,
  addRaceDay,
  createMemoryServer,
  elapse,
  jpeg,
  linkWithClockOff,
  startPhone,
} from '../support';

jest.useFakeTimers();

const shownOn = phone => {
  const camelList = phone.select(selectors.selectCamels);
  const raceList = phone.select(selectors.selectRaces);
  return {
    camel: camelList,
    race: raceList,
    device: phone.select(selectors.selectDevices),
    note: camelList.flatMap(({id}) =>
      phone.select(selectors.selectNotesOfCamel, id),
    ),
    round: raceList.flatMap(({id}) =>
      phone.select(selectors.selectRoundsOfRace, id),
    ),
    user: [{...phone.select(selectors.selectUser), pushTokens: []}],
  };
};

const storedFor = async ({api}) => ({
  camel: await api.camels.list(),
  race: await api.races.list(),
  device: await api.devices.list(),
  note: await api.notes.list(),
  round: await api.rounds.list(),
  user: [{...(await api.me.get()), pushTokens: []}],
});

const byId = lists =>
  Object.fromEntries(
    Object.values(lists)
      .flat()
      .map(row => [row.id, row]),
  );

/** The records that an edit needs, its thunk given their ids and a fresh text, and the field that gets the text. */
const EDITS = [
  [[], name => camels.createCamel({name, sex: 'male'}), 'name'],
  [['camel'], (id, name) => camels.updateCamel(id, {name}), 'name'],
  [['camel'], (id, breed) => camels.updateCamel(id, {breed}), 'breed'],
  [['camel'], id => camels.setCamelPhoto(id, jpeg())],
  [['camel'], camels.removeCamelPhoto],
  [['camel'], camels.deleteCamel, 'deleted'],
  [
    ['camel', 'race'],
    (camelId, raceId, text) =>
      notes.createNote({camelId, raceId, text, rating: 2}),
    'text',
  ],
  [['note'], (id, text) => notes.updateNote(id, {text, rating: 5}), 'text'],
  [['note'], notes.deleteNote, 'deleted'],
  [[], name => races.createRace({name, date: '2027-03-01'}), 'name'],
  [['race'], (id, track) => races.updateRace(id, {track}), 'track'],
  [['race'], races.deleteRace, 'deleted'],
  [
    ['race', 'camel'],
    (raceId, camelId, name) =>
      races.createRound({raceId, name, distanceM: 500, camelIds: [camelId]}),
    'name',
  ],
  [
    ['round', 'camel'],
    (id, camelId, name) => races.updateRound(id, {name, camelIds: [camelId]}),
    'name',
  ],
  [['round'], races.deleteRound, 'deleted'],
  [['device'], devices.renameDevice, 'displayName'],
  [['device', 'camel'], devices.assignDevice],
  [['device'], id => devices.assignDevice(id, null)],
  [['device'], id => devices.changeDeviceSettings(id, {reportIntervalS: 5})],
  [[], displayName => updatePreferences({displayName}), 'displayName'],
];

const FAULTS = [
  null,
  null,
  null,
  'drop',
  'loseReply',
  'repeat',
  'portal',
  new Refusal('unavailable'),
];

const step = fc.record({
  phone: fc.nat(1),
  before: fc.constantFrom('nothing', 'nothing', 'restart', 'switchNetwork'),
  edit: fc.nat(EDITS.length - 1),
  pick: fc.nat(5),
  pauseMs: fc.constantFrom(10, 500, 3000),
});
const phonePlan = fc.record({
  clockOffMs: fc.constantFrom(0, 7000, -90_000, 86_400_000, -86_400_000),
  faults: fc.array(fc.constantFrom(...FAULTS), {minLength: 5, maxLength: 17}),
});

/** Makes the step's edit. Gives what it wrote, and the records without which that is gone. */
const edit = async (phone, {edit: index, pick}, text) => {
  const [needs, thunk, field] = EDITS[index];
  const shown = shownOn(phone);
  const ids = needs.map(kind => shown[kind][pick % shown[kind].length]?.id);
  if (ids.includes(undefined)) {
    return [];
  }
  const id = await phone.dispatch(thunk(...ids, text));
  const row = byId(shownOn(phone))[id];
  const parentId = row?.rating ? row.camelId : row?.raceId;
  return field ? [{id, field, text, goesWith: [id, parentId]}] : [];
};

const play = async (plans, steps) => {
  const server = createMemoryServer();
  const owner = await server.signUp();
  await addRaceDay(owner, server);
  await addDevice(owner, server);
  const phones = [];
  for (const {clockOffMs, faults} of plans) {
    const link = linkWithClockOff(server, clockOffMs);
    const phone = await startPhone(server, {server: link});
    await phone.signIn(owner);
    link.fault = () =>
      faults[link.requests.length % faults.length] ?? undefined;
    phones.push(phone);
  }

  const writes = [];
  for (const [index, next] of steps.entries()) {
    const phone = phones[next.phone];
    if (next.before === 'restart') {
      await phone.restart();
    } else if (next.before === 'switchNetwork') {
      await phone.setOnline(!phone.link.online);
    }
    writes.push(...(await edit(phone, next, `Text ${index}`)));
    await elapse(next.pauseMs);
  }

  // Twice, so that the first phone also hears what the second had queued.
  for (const phone of [...phones, ...phones]) {
    phone.link.fault = () => undefined;
    await phone.setOnline(false);
    await phone.setOnline(true);
    await elapse(60_000);
  }
  phones.forEach(phone => phone.stop());
  return {phones, writes, stored: byId(await storedFor(owner))};
};

test('two phones with random edits, drops, repeats, restarts and wrong clocks end equal to the server, which has the last write of each field', async () => {
  // Ids and the spread of retries are drawn from this.
  let state = 6;
  Math.random = () =>
    (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(phonePlan, phonePlan),
      fc.array(step, {minLength: 20, maxLength: 40}),
      async (plans, steps) => {
        const {phones, writes, stored} = await play(plans, steps);
        for (const phone of phones) {
          expect(phone.select(selectors.selectUnsentCount)).toBe(0);
          expect(byId(shownOn(phone))).toEqual(stored);
        }
        const isDeleted = id =>
          writes.some(write => write.id === id && write.field === 'deleted');
        const last = new Map(
          writes.map(write => [write.id + write.field, write]),
        );
        for (const {id, field, text, goesWith} of last.values()) {
          expect(stored[id]).toEqual(
            goesWith.some(isDeleted)
              ? undefined
              : expect.objectContaining({[field]: text}),
          );
        }
      },
    ),
    {seed: 6, numRuns: 12},
  );
});
