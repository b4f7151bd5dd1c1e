import {fireEvent, render, screen} from '@testing-library/react-native';
import App from '../../App';
import {addCamel, addDevice, settle, signedInPhone} from '../support';

jest.useFakeTimers();

const search = text => {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  return settle();
};

/** Queries also find what `Activity` hides, and the drawn tree does not. */
const drawn = () => JSON.stringify(screen.toJSON(), ['children']);

test('a row that a search hid comes back with what changed meanwhile', async () => {
  const {phone, owner, device} = await signedInPhone(async (maker, server) => {
    await addCamel(maker, 'Sabha');
    const wadha = await addCamel(maker, 'Wadha');
    return {device: await addDevice(maker, server, wadha.id)};
  });
  phone.stop();
  render(<App services={phone.services} />);
  await settle();

  await search('sab');
  expect(drawn()).not.toContain('Wadha');
  await phone.setOnline(false);
  await owner.api.devices.update(device.id, {displayName: 'Red collar'});
  await phone.setOnline(true);

  await search('');
  expect(drawn()).toMatch(/Sabha.*Wadha.*Red collar/);
});
