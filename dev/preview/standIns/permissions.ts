import type {PermissionService} from '../../../app/services/permissions';
import {setForeground} from './foreground';
import {records} from './records';
import {usePhoneSettings} from './settings';

export const PERMISSIONS = ['location', 'camera', 'notifications'] as const;

export const createPermissions = (): PermissionService => {
  let prompting = false;

  // Any change but a prompt's is made in the phone's settings, with the app in the background.
  usePhoneSettings.subscribe((now, before) => {
    if (!prompting && PERMISSIONS.some(name => now[name] !== before[name])) {
      setForeground(false);
      setTimeout(() => setForeground(true));
    }
  });

  return {
    check: name => Promise.resolve(usePhoneSettings.getState()[name]),
    request: name => {
      if (usePhoneSettings.getState()[name] === 'askable') {
        records.prompts.push(name);
        prompting = true;
        usePhoneSettings.setState(now => ({[name]: now.promptAnswer}));
        prompting = false;
      }
      return Promise.resolve(usePhoneSettings.getState()[name]);
    },
    openSettings: () => {
      records.settingsOpened += 1;
      return Promise.resolve();
    },
  };
};
