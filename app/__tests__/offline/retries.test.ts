import {Refusal} from '@midmar/core';
import {sendSupportMessage} from '../../redux/actions/account';
import {createCamel, updateCamel} from '../../redux/actions/camels';
import {assignDevice} from '../../redux/actions/devices';
import {createNote} from '../../redux/actions/notes';
import {discardEdit, retryEdit} from '../../redux/actions/queue';
import {deleteRound} from '../../redux/actions/races';
import {
  selectCamel,
  selectDevice,
  selectIsOffline,
  selectRefusedEdits,
  selectUnsentCount,
} from '../../redux/selectors';
import {addRaceDay, elapse, failNext, settle, signedInPhone} from '../support';

jest.useFakeTimers();

const ASAYEL = {name: 'Asayel', sex: 'female'};

test.each([
  ['a dropped request', 'drop'],
  ['a lost reply', 'loseReply'],
  ['a timeout', 'hang'],
  ['a captive portal that answers 200', 'portal'],
  ['a proxy that answers 502', 'badGateway'],
  ['429', new Refusal('too_many_requests')],
  ['500', new Refusal('internal')],
  ['503', new Refusal('unavailable')],
])('an edit outlasts %s, and arrives once', async (_name, fault) => {
  const {phone, owner} = await signedInPhone();
  failNext(phone.link, 'POST /camels', fault, 3);
  const camelId = await phone.dispatch(createCamel(ASAYEL));
  await phone.dispatch(createNote({camelId, rating: 4}));
  await settle();
  expect(phone.select(selectUnsentCount)).toBe(2);

  await elapse(90_000);
  expect(phone.select(selectUnsentCount)).toBe(0);
  expect(phone.select(selectRefusedEdits)).toEqual([]);
  expect(await owner.api.camels.list()).toMatchObject([{noteCount: 1}]);
});

test.each([
  ['the server', new Refusal('internal')],
  ['a proxy, while all else is answered', 'badGateway'],
])(
  'an edit that keeps failing at %s is tried less and less often',
  async (_name, fault) => {
    const {phone} = await signedInPhone();
    failNext(phone.link, 'POST /camels', fault, Infinity);
    await phone.dispatch(createCamel(ASAYEL));
    await elapse(60_000);
    const atFirst = phone.sent('POST /camels').length;
    await elapse(60_000);
    const later = phone.sent('POST /camels').length - atFirst;

    expect(atFirst).toBeGreaterThan(4);
    expect(later).toBeGreaterThan(0);
    expect(later).toBeLessThan(4);
  },
);

test('a throttled support message waits as long as it is told, and holds up no other edit', async () => {
  const {phone, owner} = await signedInPhone();
  const throttle = new Refusal('too_many_requests', {retryAfterS: 600});
  await phone.setOnline(false);
  await phone.dispatch(sendSupportMessage('Hello'));
  await phone.dispatch(createCamel(ASAYEL));
  failNext(phone.link, 'POST /support', throttle, Infinity);
  await phone.setOnline(true);
  expect(await owner.api.camels.list()).toHaveLength(1);

  failNext(phone.link, 'POST /support', throttle, 0);
  await elapse(590_000);
  expect(phone.select(selectUnsentCount)).toBe(1);
  await elapse(20_000);
  expect(owner.account.supportMessages.all()).toHaveLength(1);
});

test('a request repeated after a lost reply does not undo a later edit from elsewhere', async () => {
  const {phone, owner, camel} = await signedInPhone(addRaceDay);
  failNext(phone.link, 'PUT /camels/:id', 'loseReply');
  await phone.dispatch(updateCamel(camel.id, {name: 'First'}));
  await settle();
  await owner.api.camels.update(camel.id, {name: 'Second'});

  await elapse(5000);
  expect(phone.sent('PUT /camels/:id')).toHaveLength(2);
  expect(phone.select(selectCamel, camel.id).name).toBe('Second');
});

test('a refused edit is kept with its reason and content, and does not block the rest', async () => {
  const {phone, owner, camel} = await signedInPhone(addRaceDay);
  await phone.setOnline(false);
  await phone.dispatch(
    createNote({camelId: camel.id, rating: 5, text: 'Strong finish'}),
  );
  await phone.dispatch(createCamel(ASAYEL));
  await owner.api.camels.remove(camel.id);

  await phone.setOnline(true);
  await phone.restart();
  expect(await owner.api.camels.list()).toMatchObject([ASAYEL]);
  expect(phone.sent('POST /notes')).toHaveLength(1);
  const refused = phone.select(selectRefusedEdits);
  expect(refused).toMatchObject([
    {
      kind: 'createNote',
      label: 'Sabha',
      content: {rating: 5, text: 'Strong finish'},
      failure: {code: 'not_found'},
    },
  ]);

  await phone.dispatch(discardEdit(refused[0].editId));
  await phone.restart();
  expect(phone.select(selectRefusedEdits)).toEqual([]);
});

test('a refused edit no longer shows, and can be tried again', async () => {
  const {phone, owner, camel, device, round} = await signedInPhone(addRaceDay);
  await phone.setOnline(false);
  await phone.dispatch(assignDevice(device.id, null));
  await owner.api.rounds.start(round.id);
  await phone.setOnline(true);
  const [{editId, failure}] = phone.select(selectRefusedEdits);
  expect(failure.code).toBe('device_in_live_round');
  expect(phone.select(selectDevice, device.id).camelId).toBe(camel.id);

  await owner.api.rounds.end(round.id);
  await phone.dispatch(retryEdit(editId));
  await phone.restart();
  expect(phone.select(selectRefusedEdits)).toEqual([]);
  expect((await owner.api.devices.get(device.id)).camelId).toBeNull();
});

test('deleting what is already gone counts as done', async () => {
  const {phone, round} = await signedInPhone(addRaceDay);
  failNext(phone.link, 'DELETE /rounds/:id', new Refusal('not_found'));
  await phone.dispatch(deleteRound(round.id));
  await settle();
  expect(phone.select(selectUnsentCount)).toBe(0);
  expect(phone.select(selectRefusedEdits)).toEqual([]);
});

test('a silent server counts as offline, and its return is noticed with no word from the phone', async () => {
  const {phone, owner} = await signedInPhone();
  phone.link.online = false;
  await phone.dispatch(createCamel(ASAYEL));
  await elapse(600_000);
  expect(phone.select(selectIsOffline)).toBe(true);

  phone.link.online = true;
  await elapse(8000);
  expect(phone.select(selectIsOffline)).toBe(false);
  expect(await owner.api.camels.list()).toHaveLength(1);
});

test('NetInfo is told to probe no host', async () => {
  const {phone} = await signedInPhone();
  const [[settings]] = phone.services.netInfo.configure.mock.calls;
  expect(settings.reachabilityShouldRun()).toBe(false);
});
