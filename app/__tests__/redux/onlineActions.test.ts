import {Refusal} from '@midmar/core';
import {
  createCamel,
  deleteCamel,
  setCamelPhoto,
} from '../../redux/actions/camels';
import {
  assignDevice,
  changeDeviceSettings,
  claimDevice,
  removeDevice,
  sendCommand,
} from '../../redux/actions/devices';
import {deleteRace, updateRound} from '../../redux/actions/races';
import {endRound, quickRun, startRound} from '../../redux/actions/rounds';
import * as selectors from '../../redux/selectors';
import {
  addDevice,
  addRaceDay,
  elapse,
  failNext,
  holdReplies,
  jpeg,
  signedInPhone,
} from '../support';

jest.useFakeTimers();

const failsWith = (promise, code) =>
  expect(promise).rejects.toMatchObject({body: {code}});

test('pairing, Start, End and commands say that they need the network, and are never sent later', async () => {
  const {phone, server, device, round} = await signedInPhone(addRaceDay);
  await phone.setOnline(false);
  for (const action of [
    claimDevice({serial: server.provision()}),
    removeDevice(device.id),
    startRound(round.id),
    endRound(round.id),
    sendCommand(device.id, {kind: 'stop'}),
  ]) {
    await failsWith(phone.dispatch(action), 'offline');
  }
  await phone.setOnline(true);
  await elapse(60_000);
  expect(phone.sent()).toEqual([]);
});

test('a claimed device joins the list, and a removed one leaves its camel', async () => {
  const {phone, server, camel, device} = await signedInPhone(addRaceDay);
  await failsWith(
    phone.dispatch(claimDevice({serial: 'NONE'})),
    'device_not_found',
  );
  await phone.dispatch(claimDevice({serial: server.provision('robot')}));
  await phone.dispatch(removeDevice(device.id));
  expect(phone.select(selectors.selectDevices)).toMatchObject([
    {type: 'robot'},
  ]);
  expect(phone.select(selectors.selectCamel, camel.id).deviceId).toBeNull();
});

describe('Start', () => {
  test('first sends the edits that it depends on, without waiting for a photo', async () => {
    const {phone, device, race, round} = await signedInPhone(addRaceDay);
    holdReplies(phone.link, 'PUT /camels/:id/photo');
    const id = await phone.dispatch(createCamel({name: 'New', sex: 'male'}));
    await phone.dispatch(setCamelPhoto(id, jpeg()));
    await phone.dispatch(assignDevice(device.id, id));
    phone.dispatch(updateRound(round.id, {camelIds: [id], distanceM: 2000}));

    await phone.dispatch(startRound(round.id));
    expect(phone.select(selectors.selectLiveRound)).toMatchObject({
      camelIds: [id],
      distanceM: 2000,
    });
    expect(phone.select(selectors.selectRace, race.id).status).toBe('live');
    expect(phone.sent('POST /camels')).toHaveLength(1);
  });

  test.each(['not_found', 'unavailable'])(
    'fails if one of them meets %s',
    async code => {
      const {phone, round} = await signedInPhone(addRaceDay);
      phone.link.online = false;
      await phone.dispatch(updateRound(round.id, {distanceM: 2000}));
      await elapse();
      phone.link.online = true;
      failNext(phone.link, 'PUT /rounds/:id', new Refusal(code));

      await failsWith(phone.dispatch(startRound(round.id)), code);
      expect(phone.sent('POST /rounds/:id/start')).toEqual([]);
    },
  );

  test('closes the round, its race and its camels to edits that the server would refuse', async () => {
    const {phone, camel, device, race, round} = await signedInPhone(addRaceDay);
    await phone.dispatch(startRound(round.id));
    for (const [action, code] of [
      [deleteCamel(camel.id), 'camel_in_live_round'],
      [assignDevice(device.id, null), 'device_in_live_round'],
      [updateRound(round.id, {name: 'Other'}), 'round_not_draft'],
      [deleteRace(race.id), 'race_has_results'],
    ]) {
      await failsWith(phone.dispatch(action), code);
    }
  });
});

test('End resolves with the results in the store, unless it waits for backlogs', async () => {
  const {phone, round} = await signedInPhone(addRaceDay);
  await phone.dispatch(startRound(round.id));
  await phone.dispatch(endRound(round.id, {wait: true}));
  expect(phone.select(selectors.selectLiveRound).endedAt).not.toBeNull();

  await phone.dispatch(endRound(round.id));
  expect(phone.select(selectors.selectLiveRound)).toBeUndefined();
  expect(phone.select(selectors.selectStatsOfRound, round.id)).toHaveLength(1);
});

test('a quick run brings the race that the server made for it', async () => {
  const {phone, server, owner} = await signedInPhone();
  const {race, round, camel} = await addRaceDay(owner, server);
  server.routes['POST /training/quick-run'] = () => ({
    ...round,
    status: 'live',
  });

  await phone.dispatch(
    quickRun({
      name: 'Dawn',
      date: race.date,
      distanceM: 1000,
      camelIds: [camel.id],
    }),
  );
  expect(phone.select(selectors.selectRaces)).toMatchObject([{id: race.id}]);
});

describe('a trigger', () => {
  const robotAtLevelFive = async () => {
    const world = await signedInPhone(async (owner, server) => {
      const {id} = await addDevice(owner, server, null, 'robot');
      await owner.api.devices.update(id, {settings: {whipLevel: 5}});
      return {id};
    });
    const {phone, id} = world;
    return {
      ...world,
      lower: () => phone.dispatch(changeDeviceSettings(id, {whipLevel: 1})),
      trigger: () => phone.dispatch(sendCommand(id, {kind: 'trigger'})),
    };
  };

  test('goes after a lowered intensity, even one that is still being stored', async () => {
    const {phone, lower, trigger} = await robotAtLevelFive();
    lower();
    expect((await trigger()).payload).toEqual({whipLevel: 1});
    expect(phone.sent().map(({route}) => route)).toEqual([
      'PUT /devices/:id',
      'POST /devices/:id/commands',
    ]);
  });

  test('strikes no harder than this phone shows', async () => {
    const {owner, id, lower, trigger} = await robotAtLevelFive();
    await lower();
    await elapse(1000);
    await owner.api.devices.update(id, {settings: {whipLevel: 4}});
    expect((await trigger()).payload).toEqual({whipLevel: 1});
  });

  test.each([
    [
      'is refused',
      link => failNext(link, 'PUT /devices/:id', new Refusal('invalid_input')),
    ],
    ['cannot be sent', link => failNext(link, 'PUT /devices/:id', 'drop', 2)],
    ['takes seconds', link => holdReplies(link, 'PUT /devices/:id')],
  ])('is never sent if the lowered intensity %s', async (_name, spoil) => {
    const {phone, lower, trigger} = await robotAtLevelFive();
    const release = spoil(phone.link);
    const failed = jest.fn();
    lower();
    trigger().catch(failed);
    await elapse(4000);
    release?.();
    await elapse(60_000);
    expect(failed).toHaveBeenCalled();
    expect(phone.sent('POST /devices/:id/commands')).toEqual([]);
  });

  test('is not repeated after a lost reply', async () => {
    const {phone, trigger} = await robotAtLevelFive();
    failNext(phone.link, 'POST /devices/:id/commands', 'loseReply');
    await failsWith(trigger(), 'offline');
    await elapse(60_000);
    expect(phone.sent('POST /devices/:id/commands')).toHaveLength(1);
  });
});
