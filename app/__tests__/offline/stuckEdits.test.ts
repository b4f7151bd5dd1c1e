import {Refusal} from '@midmar/core';
import {
  createCamel,
  setCamelPhoto,
  updateCamel,
} from '../../redux/actions/camels';
import {assignDevice} from '../../redux/actions/devices';
import {createNote} from '../../redux/actions/notes';
import {updateRound} from '../../redux/actions/races';
import {startRound} from '../../redux/actions/rounds';
import {selectRefusedEdits, selectUnsentCount} from '../../redux/selectors';
import {
  addDevice,
  addRaceDay,
  elapse,
  failNext,
  jpeg,
  signedInPhone,
} from '../support';

jest.useFakeTimers();

const phoneWith500On = async route => {
  const world = await signedInPhone(async (owner, server) => ({
    ...(await addRaceDay(owner, server)),
    spare: await addDevice(owner, server),
  }));
  const {phone} = world;
  failNext(phone.link, route, new Refusal('internal'), Infinity);
  const mend = async () => {
    phone.link.fault = () => undefined;
    await elapse(30_000);
    expect(phone.select(selectUnsentCount)).toBe(0);
    expect(phone.select(selectRefusedEdits)).toEqual([]);
  };
  return {...world, api: world.owner.api, mend};
};

describe('an edit that always gets a 500', () => {
  test('holds up only the edits that need it', async () => {
    const {phone, api, camel, mend} = await phoneWith500On('POST /camels');
    const id = await phone.dispatch(createCamel({name: 'New', sex: 'male'}));
    const noteId = await phone.dispatch(createNote({camelId: id, rating: 4}));
    await phone.dispatch(updateCamel(id, {name: 'Shaheen'}));
    await phone.dispatch(updateCamel(camel.id, {breed: 'Omani'}));
    await elapse(5000);
    expect((await api.camels.get(camel.id)).breed).toBe('Omani');
    expect(phone.select(selectUnsentCount)).toBe(3);

    await mend();
    expect((await api.camels.get(id)).name).toBe('Shaheen');
    expect(await api.notes.list()).toMatchObject([{id: noteId}]);
  });

  test('lets a camel be renamed while its photo waits', async () => {
    const {phone, api, camel} = await phoneWith500On('PUT /camels/:id/photo');
    await phone.dispatch(setCamelPhoto(camel.id, jpeg()));
    await phone.dispatch(updateCamel(camel.id, {name: 'Shaheen'}));
    await elapse(5000);
    expect((await api.camels.get(camel.id)).name).toBe('Shaheen');
  });

  test('keeps device swaps in their order', async () => {
    const {phone, api, camel, device, spare, mend} = await phoneWith500On();
    phone.link.fault = ({id}) =>
      id === spare.id ? new Refusal('internal') : undefined;
    await phone.dispatch(assignDevice(spare.id, camel.id));
    await phone.dispatch(assignDevice(device.id, camel.id));
    await elapse(5000);
    expect(phone.sent().map(({id}) => id)).not.toContain(device.id);

    await mend();
    expect((await api.camels.get(camel.id)).deviceId).toBe(device.id);
  });

  test('does not stop a round that it has no bearing on', async () => {
    const {phone, camel, round} = await phoneWith500On('PUT /camels/:id');
    await phone.dispatch(updateCamel(camel.id, {breed: 'Omani'}));
    await phone.dispatch(updateRound(round.id, {distanceM: 2000}));
    expect(await phone.dispatch(startRound(round.id))).toMatchObject({
      status: 'live',
      distanceM: 2000,
    });
  });

  test('stops a round whose line-up waits for it', async () => {
    const {phone, device, round} = await phoneWith500On('POST /camels');
    const id = await phone.dispatch(createCamel({name: 'New', sex: 'male'}));
    await phone.dispatch(assignDevice(device.id, id));
    await expect(phone.dispatch(startRound(round.id))).rejects.toMatchObject({
      body: {code: 'internal'},
    });
    expect(phone.sent('POST /rounds/:id/start')).toEqual([]);
  });
});
