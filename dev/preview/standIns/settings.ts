import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import type {LatLng} from '../../../app/services/map';
import type {
  Permission,
  PermissionStatus,
} from '../../../app/services/permissions';
import {shifted, START_LINE} from '../../simulator/oval.ts';

/** What a person would change in the phone's own settings, or by walking about with it. */
export interface PhoneSettings extends Record<Permission, PermissionStatus> {
  /** What the user answers when the app asks for an `askable` permission. */
  promptAnswer: 'granted' | 'blocked';
  /** Null: the phone's GPS finds none. */
  position: LatLng | null;
  largeText: boolean;
  mapTiles: boolean;
  voices: boolean;
}

export const GRANDSTAND = shifted(START_LINE, 260, 180);

const STORAGE_KEY = 'preview/phone';

export const usePhoneSettings = create<PhoneSettings>()(
  persist(
    (): PhoneSettings => ({
      location: 'askable',
      camera: 'askable',
      notifications: 'askable',
      promptAnswer: 'granted',
      position: GRANDSTAND,
      largeText: false,
      mapTiles: true,
      voices: true,
    }),
    {name: STORAGE_KEY},
  ),
);

// The control panel and the phone are two documents.
addEventListener('storage', ({key}) => {
  if (key === STORAGE_KEY) {
    void usePhoneSettings.persist.rehydrate();
  }
});
