import type {RefObject} from 'react';
import type {View} from 'react-native';

interface SharedFile {
  name: string;
  mimeType: string;
  bytes: ArrayBuffer;
}

export interface SharingService {
  /** A PNG of a mounted view. */
  capture: (view: RefObject<View | null>) => Promise<ArrayBuffer>;
  /** Opens the share sheet. Closing it without sharing is not a failure. */
  share: (file: SharedFile) => Promise<void>;
}
