import {MAX_PHOTO_BYTES} from '@midmar/core';
import {NavigationContainer} from '@react-navigation/native';
import {act} from '@testing-library/react-native';
import {useCamelEditor} from '../../components/camelForm/useCamelEditor';
import Localised from '../../components/root/Localised';
import {ServicesContext} from '../../context/ServicesContext';
import {jpeg, settle, signedInPhone} from '../support';

jest.useFakeTimers();

const formWithPhoto = async bytes => {
  const {phone, owner} = await signedInPhone();
  const onSaved = jest.fn();
  const {result} = phone.renderHook(
    () => useCamelEditor(undefined, onSaved),
    ({children}) => (
      <ServicesContext value={phone.services}>
        <Localised>
          <NavigationContainer>{children}</NavigationContainer>
        </Localised>
      </ServicesContext>
    ),
  );
  await settle();
  phone.services.photos.pickSquare.mockResolvedValue({
    outcome: 'picked',
    jpeg: bytes,
  });
  act(() => {
    result.current.form.setValue('name', 'Sabha');
    result.current.photo.pick.run('gallery');
  });
  await settle();
  const save = () => {
    act(() => result.current.submit.run());
    return settle();
  };
  return {phone, owner, result, save, onSaved};
};

test('a photo past the limit is refused as it is picked', async () => {
  const {result} = await formWithPhoto(new ArrayBuffer(MAX_PHOTO_BYTES + 1));

  expect(result.current.photo).toMatchObject({
    hasPhoto: false,
    problem: expect.stringContaining('2 MB at most'),
  });
});

test('saving again after the photo could not be stored makes one camel', async () => {
  const {phone, owner, result, save, onSaved} = await formWithPhoto(jpeg());
  jest
    .spyOn(phone.services.files, 'write')
    .mockRejectedValueOnce(new Error('Disk full'));

  await save();
  expect(result.current.submit.failure.code).toBe('storage_failed');
  expect(onSaved).not.toHaveBeenCalled();

  await save();
  expect(onSaved).toHaveBeenCalledTimes(1);
  expect(await owner.api.camels.list()).toMatchObject([
    {name: 'Sabha', photoUrl: expect.any(String)},
  ]);
});
