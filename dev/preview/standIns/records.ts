import type {Language, PushMessage} from '@midmar/core';
import type {OngoingNotice} from '../../../app/services/notifications';
import type {Permission} from '../../../app/services/permissions';
import type {PhotoSource} from '../../../app/services/photos';

/** What the app has asked of the phone since the page loaded. */
export const records = {
  notifications: [] as PushMessage[],
  following: null as OngoingNotice | null,
  prompts: [] as Permission[],
  settingsOpened: 0,
  photoSources: [] as PhotoSource[],
  spoken: [] as {text: string; language: Language}[],
  shared: [] as {name: string; mimeType: string}[],
  keepAwakeHolds: 0,
};
