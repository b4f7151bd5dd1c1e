import type {Language, PushReceiver} from '@midmar/core';
import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type NetInfo from '@react-native-community/netinfo';
import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';
import type {AppState} from 'react-native';
import type {FileStore} from './files';
import type {LocationService} from './location';
import type {MapViewProps} from './map';
import type {NotificationService} from './notifications';
import type {PermissionService} from './permissions';
import type {PhotoService} from './photos';
import type {SharingService} from './sharing';
import type {SpeechService} from './speech';
import type {DayPickerProps, GradientProps} from './views';

export interface ServerLink {
  /** Such as `https://api.example.com`, with no slash at the end. */
  url: string;
  /** Absent: the platform's HTTP. */
  adapter?: AxiosAdapter;
  /** Absent: the platform's WebSocket. */
  WebSocket?: typeof WebSocket;
  /** Absent: the feed on the app's own socket. */
  push?: PushReceiver;
}

/** All that the app needs from the phone. The entry point builds it and hands it to `App`. */
export interface Services {
  server: ServerLink;
  /** Absent: the phone's own. */
  storage?: AsyncStorage;
  /** Absent: the phone's own. */
  netInfo?: Pick<typeof NetInfo, 'configure' | 'addEventListener'>;
  /** Absent: the phone's own. */
  appState?: Pick<AppState, 'currentState' | 'addEventListener'>;
  appVersion: string;
  phoneLanguage: Language;
  files: FileStore;
  location: LocationService;
  notifications: NotificationService;
  permissions: PermissionService;
  photos: PhotoService;
  sharing: SharingService;
  speech: SpeechService;
  /** Keeps the screen on until every caller has called the function that it returns. */
  keepAwake: () => () => void;
  DayPicker: ComponentType<DayPickerProps>;
  Gradient: ComponentType<GradientProps>;
  MapView: ComponentType<MapViewProps>;
}
