import {MAX_PHOTO_BYTES} from '@midmar/core';
import {act} from '@testing-library/react-native';
import {removeCamelPhoto, setCamelPhoto} from '../../redux/actions/camels';
import {useCamelPhoto} from '../../redux/hooks';
import {selectRefusedEdits, selectUnsentCount} from '../../redux/selectors';
import {addCamel, holdReplies, jpeg, settle, signedInPhone} from '../support';

jest.useFakeTimers();

const addPortrait = async owner => {
  const {id} = await addCamel(owner);
  return {camel: await owner.api.camels.setPhoto(id, jpeg(1))};
};

/** The mark of the `jpeg` that a screen would show. */
const shownMark = async (phone, camelId, size) => {
  const {result, unmount} = phone.renderHook(() =>
    useCamelPhoto(camelId, size),
  );
  await settle();
  unmount();
  const path = result.current?.replace('file:///', '');
  return path ? new Uint8Array(await phone.services.files.read(path))[2] : null;
};

test('a thumbnail that was never shown is there offline, and stands in for the full photo', async () => {
  const {phone, camel} = await signedInPhone(addPortrait);
  await phone.setOnline(false);
  await phone.restart();
  expect(await shownMark(phone, camel.id, 'thumbnail')).toBe(1);
  expect(await shownMark(phone, camel.id, 'full')).toBe(1);
});

test('a photo taken offline shows at once, survives a restart, and replaces the old files', async () => {
  const {phone, owner, camel} = await signedInPhone(addPortrait);
  await phone.setOnline(false);
  await phone.dispatch(setCamelPhoto(camel.id, jpeg(2)));
  await phone.restart();
  expect(await shownMark(phone, camel.id, 'thumbnail')).toBe(2);

  await phone.setOnline(true);
  const stored = await owner.api.camels.photo(camel.id, {size: 'full'});
  expect(new Uint8Array(stored)[2]).toBe(2);
  await phone.restart();
  expect(await shownMark(phone, camel.id, 'thumbnail')).toBe(2);
  expect(phone.services.files.contents.size).toBe(1);
});

test('a refresh during the upload leaves the unsent photo alone, and the camel is never without one', async () => {
  const {phone, camel} = await signedInPhone(addPortrait);
  const release = holdReplies(phone.link, 'PUT /camels/:id/photo');
  await phone.dispatch(setCamelPhoto(camel.id, jpeg(2)));
  await phone.restart();
  expect(await shownMark(phone, camel.id, 'full')).toBe(2);

  const shown = [];
  phone.renderHook(() => shown.push(useCamelPhoto(camel.id, 'full')));
  await act(async () => release());
  await settle();
  expect(phone.select(selectUnsentCount)).toBe(0);
  expect(shown).not.toContain(null);
});

test('a removed photo goes at once', async () => {
  const {phone, camel} = await signedInPhone(addPortrait);
  await phone.setOnline(false);
  await phone.dispatch(removeCamelPhoto(camel.id));
  expect(await shownMark(phone, camel.id, 'full')).toBeNull();
});

test('a photo that is too large or no image is refused, and the old one stays', async () => {
  const {phone, camel} = await signedInPhone(addPortrait);
  await expect(
    phone.dispatch(
      setCamelPhoto(camel.id, new ArrayBuffer(MAX_PHOTO_BYTES + 1)),
    ),
  ).rejects.toMatchObject({body: {code: 'too_large'}});
  await phone.dispatch(setCamelPhoto(camel.id, new ArrayBuffer(9)));
  await settle();

  expect(phone.select(selectRefusedEdits)).toMatchObject([
    {failure: {code: 'not_an_image'}},
  ]);
  expect(await shownMark(phone, camel.id, 'full')).toBe(1);
});

test('at most four photos download at a time, each once', async () => {
  const {phone, camels} = await signedInPhone(async owner => ({
    camels: await Promise.all(
      Array.from({length: 9}, () => addPortrait(owner)),
    ),
  }));
  const release = holdReplies(phone.link, 'GET /camels/:id/photo');
  for (const {camel} of [...camels, ...camels]) {
    phone.renderHook(() => useCamelPhoto(camel.id, 'full'));
  }
  await settle();
  expect(phone.sent('GET /camels/:id/photo')).toHaveLength(4);

  await act(async () => release());
  await settle();
  expect(phone.sent('GET /camels/:id/photo')).toHaveLength(9);
});
