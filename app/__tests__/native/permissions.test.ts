import {Platform} from 'react-native';
import * as library from 'react-native-permissions';
import {permissions} from '../../services/native/permissions';

jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    ANDROID: {
      CAMERA: 'android camera',
      ACCESS_FINE_LOCATION: 'fine',
      ACCESS_COARSE_LOCATION: 'coarse',
    },
    IOS: {CAMERA: 'ios camera', LOCATION_WHEN_IN_USE: 'when in use'},
  },
  checkMultiple: jest.fn(),
  requestMultiple: jest.fn(),
  checkNotifications: jest.fn(),
  requestNotifications: jest.fn(),
  openSettings: jest.fn(),
}));

test.each([
  ['android', 'location', ['fine', 'coarse']],
  ['android', 'camera', ['android camera']],
  ['ios', 'location', ['when in use']],
  ['ios', 'camera', ['ios camera']],
])('%s asks for %s by its own names', async (os, permission, names) => {
  jest.replaceProperty(Platform, 'OS', os);
  library.requestMultiple.mockResolvedValue({[names[0]]: 'granted'});
  expect(await permissions.request(permission)).toBe('granted');
  expect(library.requestMultiple).toHaveBeenLastCalledWith(names);
});

test.each([
  [{fine: 'blocked', coarse: 'granted'}, 'granted'],
  [{fine: 'limited'}, 'granted'],
  [{fine: 'denied'}, 'askable'],
  [{fine: 'blocked'}, 'blocked'],
  [{fine: 'unavailable'}, 'unavailable'],
])('%j is %s', async (answers, status) => {
  library.checkMultiple.mockResolvedValue(answers);
  expect(await permissions.check('location')).toBe(status);
});

test('a block that Android hides from checks holds until settings are opened', async () => {
  library.checkNotifications.mockResolvedValue({status: 'denied'});
  library.requestNotifications.mockResolvedValue({status: 'blocked'});
  expect(await permissions.request('notifications')).toBe('blocked');
  expect(await permissions.check('notifications')).toBe('blocked');
  library.checkNotifications.mockResolvedValueOnce({status: 'granted'});
  expect(await permissions.check('notifications')).toBe('granted');
  await permissions.openSettings();
  expect(await permissions.check('notifications')).toBe('askable');
});
