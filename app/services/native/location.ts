import Geolocation from '@react-native-community/geolocation';
import type {LocationFailure, LocationService} from '../location';
import {permissions} from './permissions';

const FIRST_FIX_TIMEOUT_MS = 20_000;
const MIN_MOVE_M = 5;
/** By default the library starts from the phone's last position, however old. */
const MAX_AGE_MS = 10_000;

const FAILURE_BY_CODE: Record<number, LocationFailure> = {
  1: 'denied',
  3: 'timeout',
};

const startWatch: LocationService['watch'] = (onPosition, onFailure) => {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'playServices',
  });
  // The library's own timeout covers single readings only.
  const timer = setTimeout(() => onFailure('timeout'), FIRST_FIX_TIMEOUT_MS);
  const watchId = Geolocation.watchPosition(
    ({coords}) => {
      clearTimeout(timer);
      onPosition({lat: coords.latitude, lng: coords.longitude});
    },
    ({code}) => {
      clearTimeout(timer);
      onFailure(FAILURE_BY_CODE[code] ?? 'unavailable');
    },
    {
      enableHighAccuracy: true,
      distanceFilter: MIN_MOVE_M,
      interval: 2000,
      maximumAge: MAX_AGE_MS,
    },
  );
  return () => {
    clearTimeout(timer);
    Geolocation.clearWatch(watchId);
  };
};

export const location: LocationService = {
  watch: (onPosition, onFailure) => {
    let isWanted = true;
    let stop: (() => void) | undefined;
    // Without the permission, the library lets Play services crash the app.
    void permissions.check('location').then(status => {
      if (isWanted && status === 'granted') {
        stop = startWatch(onPosition, onFailure);
      } else if (isWanted) {
        onFailure(status === 'unavailable' ? 'unavailable' : 'denied');
      }
    });
    return () => {
      isWanted = false;
      stop?.();
    };
  },
};
