import {render, screen} from '@testing-library/react-native';
import App from '../../App';
import {settle, signedInPhone} from '../support';

jest.useFakeTimers();

test('with no network the app opens on its tabs, and says that it is offline', async () => {
  const {phone} = await signedInPhone();
  await phone.setOnline(false);
  phone.stop();

  render(<App services={phone.services} />);
  await settle();
  expect(screen.getAllByText('Settings')[0]).toBeOnTheScreen();
  expect(screen.getAllByText(/offline/i)[0]).toBeOnTheScreen();
});
