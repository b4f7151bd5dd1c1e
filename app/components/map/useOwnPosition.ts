import {useEffect, useRef, useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {useIsWatched} from '../../redux/hooks/useIsWatched';
import type {LatLng} from '../../services/map';
import {usePermission, type PermissionState} from '../../utils/usePermission';

export interface OwnPosition {
  position: LatLng | null;
  /** The phone tried and could not find it. */
  failed: boolean;
  permission: PermissionState;
}

/** Follows the phone's GPS while the screen is in view, asking for it the first time. */
export const useOwnPosition = (needed: boolean): OwnPosition => {
  const {location} = useServices();
  const permission = usePermission('location');
  const {status, request} = permission;
  const wanted = useIsWatched() && needed;
  const asked = useRef(false);
  const [reading, setReading] = useState<LatLng | 'failed' | null>(null);

  useEffect(() => {
    if (wanted && status === 'askable' && !asked.current) {
      asked.current = true;
      void request();
    }
  }, [wanted, status, request]);

  useEffect(() => {
    if (wanted && status === 'granted') {
      const stop = location.watch(setReading, () => setReading('failed'));
      return () => {
        stop();
        // By the user's return, the car may be somewhere else.
        setReading(null);
      };
    }
  }, [wanted, status, location]);

  return {
    position: reading === 'failed' ? null : reading,
    failed: reading === 'failed',
    permission,
  };
};
