import {once} from 'es-toolkit';
import {version} from '../../../app/package.json';
import type {Services} from '../../../app/services';
import DayPicker from './DayPicker';
import {files} from './files';
import Gradient from './Gradient';
import {settableLocation} from './location';
import DrawnMap from './map/DrawnMap';
import {notifications} from './notifications';
import {createPermissions} from './permissions';
import {photos} from './photos';
import {records} from './records';
import {sharing} from './sharing';
import {speech} from './speech';

export const standIns: Services = {
  server: {url: `${location.origin}/api`},
  appVersion: version,
  phoneLanguage: navigator.language.startsWith('ar') ? 'ar' : 'en',
  files,
  location: settableLocation,
  notifications,
  permissions: createPermissions(),
  photos,
  sharing,
  speech,
  keepAwake: () => {
    records.keepAwakeHolds += 1;
    return once(() => {
      records.keepAwakeHolds -= 1;
    });
  },
  DayPicker,
  Gradient,
  MapView: DrawnMap,
};
