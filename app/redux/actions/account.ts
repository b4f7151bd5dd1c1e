import {
  newSupportMessageSchema,
  userChangesSchema,
  type UserChanges,
} from '@midmar/core';
import uuid from 'react-native-uuid';
import {checked} from '../sync/editInput';
import {queueEdit} from '../sync/editQueue';

/** Queued. Pass only what the user changed. */
export const updatePreferences = (changes: UserChanges) =>
  queueEdit((_state, {userId}) => ({
    kind: 'updatePreferences',
    id: userId,
    label: '',
    content: checked(userChangesSchema, changes),
  }));

/** Queued, with the app's version. Resolves with the id for `selectIsUnsent`. */
export const sendSupportMessage = (text: string) =>
  queueEdit((_state, {services: {appVersion}}) => ({
    kind: 'sendSupportMessage',
    id: uuid.v4(),
    label: '',
    content: checked(newSupportMessageSchema, {text, appVersion}),
  }));
