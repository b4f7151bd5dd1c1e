import {useCallback, useEffect, useState} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {AppState} from 'react-native';
import {useServices} from '../context/ServicesContext';
import type {Permission, PermissionStatus} from '../services/permissions';

export interface PermissionState {
  /** Null until the phone has answered. */
  status: PermissionStatus | null;
  request: () => Promise<PermissionStatus>;
}

/** A permission's status, checked again whenever the user returns to the screen or to the app. */
export const usePermission = (permission: Permission): PermissionState => {
  const {permissions} = useServices();
  const focused = useIsFocused();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (!focused) {
      return;
    }
    const check = () => void permissions.check(permission).then(setStatus);
    check();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        check();
      }
    });
    return () => subscription.remove();
  }, [focused, permission, permissions]);

  const request = useCallback(async () => {
    const answer = await permissions.request(permission);
    setStatus(answer);
    return answer;
  }, [permission, permissions]);

  return {status, request};
};
