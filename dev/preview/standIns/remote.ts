import {setForeground} from './foreground';
import {holdTap, tap} from './notifications';
import {records} from './records';
import {type PhoneSettings, usePhoneSettings} from './settings';

const remote = {
  records,
  set: (change: Partial<PhoneSettings>) => {
    usePhoneSettings.setState(change);
  },
  setForeground,
  tap,
  holdTap,
};

declare global {
  interface Window {
    /** The stand-ins' controls and records, for a test or the browser's console. */
    phone: typeof remote;
  }
}

window.phone = remote;
