import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import App from '../../App';
import {
  addCamel,
  addRaceDay,
  elapse,
  runRound,
  settle,
  signedInPhone,
} from '../support';

jest.useFakeTimers();

const openApp = async (phone, services = {}) => {
  phone.stop();
  render(<App services={{...phone.services, ...services}} />);
  await settle();
};

const press = name => {
  fireEvent.press(screen.getByRole('button', {name}));
  return settle();
};

test('a screen that crashes offers a way back to the start', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const {phone} = await signedInPhone(owner => addCamel(owner));
  const Gradient = jest.fn(() => null);
  await openApp(phone, {Gradient});

  Gradient.mockImplementation(() => {
    throw new Error('Cannot draw');
  });
  await press(/Sabha/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  Gradient.mockImplementation(() => null);
  await press('Back to the start');
  expect(screen.getByText('1 camel in your stable')).toBeOnTheScreen();
});

test('a sign-in that ends under an open form says so, and what was saved arrives later', async () => {
  const {phone, owner} = await signedInPhone();
  await openApp(phone);
  await press('Add camel');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Sabha');
  owner.revokeOtherTokens();
  await press('Save');

  expect(screen.getByText(/You have been signed out/)).toBeOnTheScreen();
  fireEvent.changeText(
    screen.getByLabelText('Password'),
    owner.credentials.password,
  );
  await press('Sign in');
  expect(await owner.api.camels.list()).toMatchObject([{name: 'Sabha'}]);
});

test("Android's back button asks before it leaves a form, and then closes only the question", async () => {
  const listeners = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  const pressBack = () => {
    act(() => void [...listeners].reverse().some(listener => listener()));
    return elapse(1000);
  };
  await openApp((await signedInPhone()).phone);
  await press('Add camel');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Sabha');
  await settle();

  await pressBack();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await pressBack();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sabha');
});

test('a taken e-mail is said beside its field, until the address is changed', async () => {
  const {phone, owner} = await signedInPhone();
  owner.revokeOtherTokens();
  await openApp(phone);
  await press('Create a free account');
  fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
  await press('Create account');
  expect(screen.getByText(/already exists/)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('E-mail'), 'salem@example.com');
  await settle();
  expect(screen.queryByText(/already exists/)).toBeNull();
});

test('an unsent microchip number keeps its groups in order', async () => {
  const {phone} = await signedInPhone();
  await phone.setOnline(false);
  await openApp(phone);
  await press('Add camel');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Sabha');
  fireEvent.changeText(screen.getByLabelText('Microchip number'), '985 120');
  await press('Save');
  fireEvent.press(screen.getByRole('tab', {name: 'Settings'}));
  await settle();
  await press(/Unsent changes/);

  expect(screen.getByText('\u2068985 120\u2069')).toBeOnTheScreen();
});

test.each([
  ['askable', 'Know when a round starts'],
  ['blocked', 'Notifications are off'],
])('with notifications %s, Settings says "%s"', async (status, title) => {
  const {phone} = await signedInPhone();
  await openApp(phone, {permissions: {check: async () => status}});
  fireEvent.press(screen.getByRole('tab', {name: 'Settings'}));
  await settle();

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('offline, a camel that was never opened shows its best time', async () => {
  const world = await signedInPhone(addRaceDay);
  const {phone, server, owner, camel, round} = world;
  const startedAt = new Date().toISOString();
  const best = {roundId: round.id, startedAt, timeS: 100};
  const times = {best, trend: [{...best, timeS: 105}]};
  server.routes['GET /camels/:id/form'] = () => ({
    camelId: camel.id,
    lastRunAt: startedAt,
    distances: [
      {
        distanceM: 1000,
        runCount: 2,
        lastRunAt: startedAt,
        running: times,
        elapsed: times,
      },
    ],
  });
  await runRound(owner, world);
  await phone.restart();
  await phone.restart();
  expect(phone.sent('GET /camels/:id/form')).toHaveLength(1);

  await phone.setOnline(false);
  await openApp(phone);
  await press(/Sabha/);
  expect(screen.getByText('1:40.0')).toBeOnTheScreen();
});
