import Geolocation from '@react-native-community/geolocation';
import {location} from '../../services/native/location';
import {permissions} from '../../services/native/permissions';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));
jest.mock('../../services/native/permissions', () => ({
  permissions: {check: jest.fn()},
}));
jest.useFakeTimers();

beforeEach(() => jest.clearAllMocks());

const watch = async (status = 'granted') => {
  permissions.check.mockResolvedValue(status);
  const heard = [];
  const hear = each => heard.push(each);
  const stop = location.watch(hear, hear);
  await jest.advanceTimersByTimeAsync(0);
  const [find, fail] = Geolocation.watchPosition.mock.lastCall ?? [];
  return {
    heard,
    stop,
    fail,
    find: () => find({coords: {latitude: 25, longitude: 55}}),
  };
};

test('positions come without a prompt, and standing still is no timeout', async () => {
  const {heard, find} = await watch();
  find();
  jest.runAllTimers();
  expect(heard).toEqual([{lat: 25, lng: 55}]);
  expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
});

test('a position that the phone remembers from long ago is not asked for', async () => {
  await watch();
  const [, , {maximumAge}] = Geolocation.watchPosition.mock.lastCall;
  expect(maximumAge).toBeLessThanOrEqual(60_000);
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
  [4, 'unavailable'],
])('error %i is %s', async (code, failure) => {
  const {heard, fail} = await watch();
  fail({code});
  jest.runAllTimers();
  expect(heard).toEqual([failure]);
});

test('a slow first position times out and still arrives', async () => {
  const {heard, find} = await watch();
  jest.runAllTimers();
  find();
  expect(heard).toEqual(['timeout', {lat: 25, lng: 55}]);
});

test('a stopped watch says nothing more', async () => {
  const {heard, stop} = await watch();
  stop();
  jest.runAllTimers();
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
  expect(heard).toEqual([]);
});

test('without the permission, the GPS is never started', async () => {
  expect((await watch('blocked')).heard).toEqual(['denied']);
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

test('a watch stopped at once never starts', async () => {
  permissions.check.mockResolvedValue('granted');
  location.watch(jest.fn(), jest.fn())();
  await jest.runAllTimersAsync();
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});
