import {CanceledError} from 'axios';
import {
  deleteCamel,
  setCamelPhoto,
  updateCamel,
} from '../../redux/actions/camels';
import {selectRefusedEdits, selectUnsentCount} from '../../redux/selectors';
import {
  addCamel,
  createMemoryServer,
  elapse,
  jpeg,
  startPhone,
} from '../support';

jest.useFakeTimers();

/** An offline phone with a photo to send, on a link where that takes `takesMs`. */
const phoneOnThinLink = async ({takesMs, showsProgress}) => {
  const server = createMemoryServer();
  const owner = await server.signUp();
  const camel = await addCamel(owner);
  const link = server.connect();
  const send = link.adapter;
  const givenUpAfterMs = [];
  link.adapter = async config => {
    if (link.online && config.data instanceof ArrayBuffer) {
      for (let ms = 0; ms < takesMs; ms += 1000) {
        if (config.signal.aborted) {
          givenUpAfterMs.push(ms);
          throw new CanceledError();
        }
        if (showsProgress) {
          config.onUploadProgress({});
        }
        await new Promise(resolve => setTimeout(resolve, 1000));
      }
    }
    return send(config);
  };
  const phone = await startPhone(server, {server: link});
  await phone.signIn(owner);
  await phone.setOnline(false);
  await phone.dispatch(setCamelPhoto(camel.id, jpeg()));
  const stored = () => owner.api.camels.get(camel.id);
  return {phone, camel, stored, givenUpAfterMs};
};

test('an upload that keeps moving is never cut off', async () => {
  const {phone, stored, givenUpAfterMs} = await phoneOnThinLink({
    takesMs: 200_000,
    showsProgress: true,
  });
  await phone.setOnline(true);
  await elapse(200_000);
  expect(givenUpAfterMs).toEqual([]);
  expect((await stored()).photoUrl).not.toBeNull();
});

test('an upload that shows no progress fails after 15 s, and each new try gets longer', async () => {
  const {phone, stored, givenUpAfterMs} = await phoneOnThinLink({
    takesMs: 50_000,
    showsProgress: false,
  });
  await phone.setOnline(true);
  await elapse(120_000);
  expect(givenUpAfterMs).toEqual([15_000, 30_000]);
  expect((await stored()).photoUrl).not.toBeNull();
});

test('a later edit goes out before a waiting photo', async () => {
  const {phone, camel, stored} = await phoneOnThinLink({takesMs: 5000});
  await phone.dispatch(updateCamel(camel.id, {name: 'Shaheen'}));
  await phone.setOnline(true);
  expect(await stored()).toMatchObject({name: 'Shaheen', photoUrl: null});
});

test('the photo of a camel that was then deleted is neither sent nor shown as refused', async () => {
  const {phone, camel} = await phoneOnThinLink({takesMs: 0});
  await phone.dispatch(deleteCamel(camel.id));
  await phone.setOnline(true);
  expect(phone.sent('PUT /camels/:id/photo')).toEqual([]);
  expect(phone.select(selectUnsentCount)).toBe(0);
  expect(phone.select(selectRefusedEdits)).toEqual([]);
  expect(phone.services.files.contents.size).toBe(0);
});
