import type {LocationService} from '../../../app/services/location';
import {usePhoneSettings} from './settings';

export const settableLocation: LocationService = {
  watch: (onPosition, onFailure) => {
    const report = () => {
      const {location, position} = usePhoneSettings.getState();
      if (location !== 'granted') {
        onFailure('denied');
      } else if (position) {
        onPosition(position);
      } else {
        onFailure('unavailable');
      }
    };
    const first = setTimeout(report);
    const unsubscribe = usePhoneSettings.subscribe(report);
    return () => {
      clearTimeout(first);
      unsubscribe();
    };
  },
};
