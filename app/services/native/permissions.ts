import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  type PermissionStatus as Answer,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type {
  Permission,
  PermissionService,
  PermissionStatus,
} from '../permissions';

const namesOf = (permission: 'location' | 'camera') => {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return [permission === 'camera' ? IOS.CAMERA : IOS.LOCATION_WHEN_IN_USE];
  }
  // Android wants both asked together, and the user may grant only the approximate one.
  return permission === 'camera'
    ? [ANDROID.CAMERA]
    : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
};

const statusOf = (answers: Answer[]): PermissionStatus => {
  if (answers.includes('granted') || answers.includes('limited')) {
    return 'granted';
  }
  if (answers.includes('denied')) {
    return 'askable';
  }
  return answers.includes('blocked') ? 'blocked' : 'unavailable';
};

// Android admits to a block only in answer to a request, never to a check.
const foundBlocked = new Set<Permission>();

export const permissions: PermissionService = {
  check: async permission => {
    const status = statusOf(
      permission === 'notifications'
        ? [(await checkNotifications()).status]
        : Object.values(await checkMultiple(namesOf(permission))),
    );
    return status === 'askable' && foundBlocked.has(permission)
      ? 'blocked'
      : status;
  },
  request: async permission => {
    const status = statusOf(
      permission === 'notifications'
        ? [(await requestNotifications(['alert', 'sound'])).status]
        : Object.values(await requestMultiple(namesOf(permission))),
    );
    if (status === 'blocked') {
      foundBlocked.add(permission);
    }
    return status;
  },
  openSettings: () => {
    foundBlocked.clear();
    return openSettings('application');
  },
};
