import {findBestLanguageTag} from 'react-native-localize';
import type {Services} from '..';
import {version} from '../../package.json';
import DayPicker from './DayPicker';
import {files} from './files';
import Gradient from './Gradient';
import {keepAwake} from './keepAwake';
import {location} from './location';
import GoogleMap from './map/GoogleMap';
import {notifications} from './notifications';
import {permissions} from './permissions';
import {photos} from './photos';
import {readServerUrl} from './serverUrl';
import {sharing} from './sharing';
import {speech} from './speech';

export {runWhileFollowing} from './notifications/following';
export {onNotificationEvent} from './notifications/taps';

const prefersArabic = () =>
  findBestLanguageTag(['ar', 'en'])?.languageTag === 'ar';

export const createNativeServices = (): Services => ({
  server: {url: readServerUrl()},
  appVersion: version,
  phoneLanguage: prefersArabic() ? 'ar' : 'en',
  files,
  location,
  notifications,
  permissions,
  photos,
  sharing,
  speech,
  keepAwake,
  DayPicker,
  Gradient,
  MapView: GoogleMap,
});
