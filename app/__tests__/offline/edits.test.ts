import {EDITED_AT_HEADER} from '@midmar/core';
import {
  sendSupportMessage,
  updatePreferences,
} from '../../redux/actions/account';
import {
  createCamel,
  deleteCamel,
  updateCamel,
} from '../../redux/actions/camels';
import {
  assignDevice,
  changeDeviceSettings,
  renameDevice,
} from '../../redux/actions/devices';
import {createNote, deleteNote, updateNote} from '../../redux/actions/notes';
import {
  createRace,
  createRound,
  deleteRace,
  reorderRounds,
} from '../../redux/actions/races';
import * as selectors from '../../redux/selectors';
import {
  addCamel,
  addDevice,
  addRaceDay,
  settle,
  signedInPhone,
} from '../support';

jest.useFakeTimers();

const SABHA = {name: 'Sabha', sex: 'female'};

const offlinePhone = async (prepare?) => {
  const world = await signedInPhone(prepare);
  await world.phone.setOnline(false);
  return world;
};

test('a camel made, edited and noted offline survives a restart and arrives in order', async () => {
  const {phone, owner} = await offlinePhone();
  const id = await phone.dispatch(createCamel(SABHA));
  await phone.dispatch(updateCamel(id, {breed: 'Omani'}));
  await phone.dispatch(createNote({camelId: id, rating: 4}));

  await phone.restart();
  const expected = [{id, name: 'Sabha', breed: 'Omani', latestRating: 4}];
  expect(phone.select(selectors.selectCamels)).toMatchObject(expected);
  expect(phone.select(selectors.selectIsUnsent, id)).toBe(true);
  expect(phone.select(selectors.selectUnsentCount)).toBe(3);

  await phone.setOnline(true);
  const edits = phone.sent().filter(({headers}) => headers[EDITED_AT_HEADER]);
  expect(edits.map(({route}) => route)).toEqual([
    'POST /camels',
    'PUT /camels/:id',
    'POST /notes',
  ]);
  expect(await owner.api.camels.list()).toMatchObject(expected);
  expect(phone.select(selectors.selectIsUnsent, id)).toBe(false);

  await phone.setOnline(false);
  await phone.restart();
  expect(phone.select(selectors.selectUnsentCount)).toBe(0);
  expect(phone.select(selectors.selectCamels)).toMatchObject(expected);
});

test('an edit is neither shown nor sent until it is in storage', async () => {
  const {phone} = await signedInPhone();
  let finishWrite;
  jest
    .spyOn(phone.services.storage, 'setItem')
    .mockReturnValueOnce(new Promise(resolve => (finishWrite = resolve)));
  const saved = jest.fn();

  phone.dispatch(createCamel(SABHA)).then(saved);
  await settle();
  expect(saved).not.toHaveBeenCalled();
  expect(phone.select(selectors.selectCamels)).toEqual([]);
  expect(phone.sent()).toEqual([]);

  finishWrite();
  await settle();
  expect(saved).toHaveBeenCalled();
  expect(phone.select(selectors.selectCamels)).toMatchObject([SABHA]);
});

test('bad input is refused at once with its field, and typed numbers are read', async () => {
  const {phone, race} = await offlinePhone(addRaceDay);

  await expect(
    phone.dispatch(createCamel({...SABHA, name: ' '})),
  ).rejects.toMatchObject({
    body: {fields: [{field: 'name', problem: 'required'}]},
  });
  expect(phone.select(selectors.selectUnsentCount)).toBe(0);

  const id = await phone.dispatch(
    createRound({raceId: race.id, name: 'B', distanceM: '٤٠٠٠', camelIds: []}),
  );
  expect(phone.select(selectors.selectRound, id).distanceM).toBe(4000);
});

test('saving a form unchanged queues nothing', async () => {
  const {phone, camel} = await offlinePhone(addRaceDay);
  await phone.dispatch(updateCamel(camel.id, {...SABHA, breed: ''}));
  expect(phone.select(selectors.selectUnsentCount)).toBe(0);
});

test('ratings follow unsent notes, counting the notes that the phone does not hold', async () => {
  const {phone, camel} = await offlinePhone(async (owner, server) => {
    const made = await addCamel(owner);
    await owner.api.notes.create({camelId: made.id, rating: 1});
    await owner.api.notes.create({camelId: made.id, rating: 3});
    const [newest] = await owner.api.notes.list();
    server.routes['GET /notes'] = () => [newest];
    return {camel: made};
  });
  const ratings = () => {
    const shown = phone.select(selectors.selectCamel, camel.id);
    return [shown.latestRating, shown.averageRating, shown.noteCount];
  };

  const id = await phone.dispatch(createNote({camelId: camel.id, rating: 5}));
  expect(ratings()).toEqual([5, 3, 3]);
  expect(phone.select(selectors.selectNotesOfCamel, camel.id)[0].id).toBe(id);
  await phone.dispatch(updateNote(id, {rating: 2}));
  expect(ratings()).toEqual([2, 2, 3]);
  await phone.dispatch(deleteNote(id));
  expect(ratings()).toEqual([3, 2, 2]);
});

test('a camel deleted offline leaves the drafts, frees its device and loses its notes', async () => {
  const {phone, camel, device, round} = await offlinePhone(addRaceDay);
  await phone.dispatch(createNote({camelId: camel.id, rating: 5}));
  await phone.dispatch(deleteCamel(camel.id));

  for (const online of [false, true]) {
    await phone.setOnline(online);
    expect(phone.select(selectors.selectCamels)).toEqual([]);
    expect(phone.select(selectors.selectCamel, camel.id).deleted).toBe(true);
    expect(phone.select(selectors.selectDevice, device.id).camelId).toBeNull();
    expect(phone.select(selectors.selectRound, round.id).camelIds).toEqual([]);
    expect(phone.select(selectors.selectNotesOfCamel, camel.id)).toEqual([]);
  }
});

test('a device moved offline leaves its old camel and displaces the other device', async () => {
  const {phone, owner, camel, device, other, spare} = await offlinePhone(
    async (maker, server) => {
      const second = await addCamel(maker, 'Asayel');
      return {
        ...(await addRaceDay(maker, server)),
        other: second,
        spare: await addDevice(maker, server, second.id, 'robot'),
      };
    },
  );
  await phone.dispatch(assignDevice(device.id, other.id));
  await phone.dispatch(renameDevice(spare.id, 'Red'));
  await phone.dispatch(changeDeviceSettings(spare.id, {volume: 9}));

  for (const online of [false, true]) {
    await phone.setOnline(online);
    expect(phone.select(selectors.selectCamels)).toMatchObject([
      {id: other.id, deviceId: device.id},
      {id: camel.id, deviceId: null},
    ]);
    expect(phone.select(selectors.selectDevice, spare.id)).toMatchObject({
      displayName: 'Red',
      camelId: null,
      settings: {volume: 9, whipIntervalS: 10},
    });
  }
  const stored = await owner.api.devices.list();
  expect(phone.select(selectors.selectDevices)).toEqual(
    [spare, device].map(({id}) => stored.find(each => each.id === id)),
  );
});

test('a race is built and reordered offline', async () => {
  const {phone, owner} = await offlinePhone();
  const raceId = await phone.dispatch(
    createRace({name: 'Cup', date: '2027-02-01'}),
  );
  const [a, b, c] = await Promise.all(
    ['A', 'B', 'C'].map(name =>
      phone.dispatch(createRound({raceId, name, distanceM: 500, camelIds: []})),
    ),
  );
  const shown = () =>
    phone.select(selectors.selectRoundsOfRace, raceId).map(({id}) => id);
  expect(shown()).toEqual([a, b, c]);

  await phone.dispatch(reorderRounds([c, a, b]));
  expect(shown()).toEqual([c, a, b]);
  expect(phone.select(selectors.selectRace, raceId)).toMatchObject({
    status: 'draft',
    roundCount: 3,
  });

  await phone.setOnline(true);
  expect((await owner.api.rounds.list()).map(({id}) => id)).toEqual([c, a, b]);
});

test('a deleted race takes its rounds along and unlinks its notes', async () => {
  const {phone, camel, race, round} = await offlinePhone(addRaceDay);
  const noteId = await phone.dispatch(
    createNote({camelId: camel.id, rating: 3, raceId: race.id}),
  );
  await phone.dispatch(deleteRace(race.id));

  for (const online of [false, true]) {
    await phone.setOnline(online);
    expect(phone.select(selectors.selectRaces)).toEqual([]);
    expect(phone.select(selectors.selectRound, round.id)).toBeUndefined();
    expect(phone.select(selectors.selectNote, noteId).raceId).toBeNull();
  }
});

test('preferences and a support message wait for the network', async () => {
  const {phone, owner} = await offlinePhone();
  await phone.dispatch(updatePreferences({language: 'ar', speedUnit: 'ms'}));
  await phone.dispatch(sendSupportMessage('The tracker will not charge'));
  await phone.restart();
  expect(phone.select(selectors.selectLanguage)).toBe('ar');
  expect(phone.select(selectors.selectSpeedUnit)).toBe('ms');

  await phone.setOnline(true);
  expect(await owner.api.me.get()).toMatchObject({speedUnit: 'ms'});
  expect(phone.sent('POST /support')).toMatchObject([
    {input: {text: 'The tracker will not charge', appVersion: '1.0.0 (1)'}},
  ]);
});
