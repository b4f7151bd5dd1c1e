import {
  camelChangesSchema,
  MAX_PHOTO_BYTES,
  newCamelSchema,
} from '@midmar/core';
import uuid from 'react-native-uuid';
import type {input} from 'zod';
import {refusal} from '../../models/failure';
import {selectCamel, selectLiveRound} from '../selectors';
import {storageFailed} from '../storage/phoneStorage';
import {changedFrom, checked, existing} from '../sync/editInput';
import {queueEdit} from '../sync/editQueue';
import {newUnsentPhotoUrl, photoPath} from '../sync/photoFiles';

// All of these are queued: they work offline, and resolve with the camel's id once stored on the phone.

export const createCamel = (profile: input<typeof newCamelSchema>) =>
  queueEdit(() => {
    const {id = uuid.v4(), ...content} = checked(newCamelSchema, profile);
    return {kind: 'createCamel', id, label: content.name, content};
  });

/** Sends only the fields that differ from the camel as it is shown. */
export const updateCamel = (
  id: string,
  changes: input<typeof camelChangesSchema>,
) =>
  queueEdit(state => {
    const camel = existing(selectCamel(state, id));
    const content = changedFrom(camel, checked(camelChangesSchema, changes));
    return {kind: 'updateCamel', id, label: camel.name, content};
  });

/** Rejects with `camel_in_live_round` if the phone knows it to be in one. */
export const deleteCamel = (id: string) =>
  queueEdit(state => {
    if (selectLiveRound(state)?.camelIds.includes(id)) {
      throw refusal('camel_in_live_round');
    }
    const label = existing(selectCamel(state, id)).name;
    return {kind: 'deleteCamel', id, label};
  });

/** Rejects with `too_large` past `MAX_PHOTO_BYTES`. */
export const setCamelPhoto = (id: string, jpeg: ArrayBuffer) =>
  queueEdit(async (state, scope) => {
    if (jpeg.byteLength > MAX_PHOTO_BYTES) {
      throw refusal('too_large');
    }
    const label = existing(selectCamel(state, id)).name;
    const photoUrl = newUnsentPhotoUrl();
    await scope.services.files
      .write(photoPath(scope, photoUrl), jpeg)
      .catch(storageFailed);
    return {kind: 'setPhoto', id, label, photoUrl};
  });

export const removeCamelPhoto = (id: string) =>
  queueEdit(state => {
    const label = existing(selectCamel(state, id)).name;
    return {kind: 'removePhoto', id, label};
  });
