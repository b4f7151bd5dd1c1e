import type {PhotoQuery} from '@midmar/core';
import uuid from 'react-native-uuid';
import {photoFound, photoRemoved} from '../slices/photosSlice';
import {unlessGone} from './listing';
import {runOnce, type UserScope} from './userScope';

export type PhotoSize = PhotoQuery['size'];

/** Until it is sent, a photo has an address that only this phone knows. */
const UNSENT = 'unsent-';

export const newUnsentPhotoUrl = () => UNSENT + uuid.v4();

export const photoFileName = (photoUrl: string, size: PhotoSize) =>
  photoUrl.startsWith(UNSENT)
    ? `${photoUrl}.jpg`
    : `${size}${photoUrl.replace(/\W/g, '-')}.jpg`;

const folderOf = ({userId}: UserScope) => `${userId}/photos`;

export const photoPath = (
  scope: UserScope,
  photoUrl: string,
  size: PhotoSize = 'full',
) => `${folderOf(scope)}/${photoFileName(photoUrl, size)}`;

const ensureFile = (scope: UserScope, photoUrl: string, size: PhotoSize) => {
  const {files} = scope.services;
  const path = photoPath(scope, photoUrl, size);
  return runOnce(scope, path, async () => {
    if (photoUrl.startsWith(UNSENT) || (await files.uriOf(path))) {
      return;
    }
    // By the photo's own address, so that no HTTP cache answers with an older one.
    const bytes = await scope.inDownloadSlot(() =>
      scope.transport({
        method: 'GET',
        url: photoUrl,
        params: {size},
        responseType: 'arraybuffer',
      }),
    );
    await files.write(path, bytes as ArrayBuffer);
  });
};

/** Puts a photo's URI into the store, after downloading it if need be. */
export const findPhoto = async (
  scope: UserScope,
  photoUrl: string,
  size: PhotoSize,
) => {
  const lookUp = () =>
    scope.services.files.uriOf(photoPath(scope, photoUrl, size));
  const uri =
    (await lookUp()) ?? (await ensureFile(scope, photoUrl, size).then(lookUp));
  if (uri) {
    scope.dispatch(photoFound({name: photoFileName(photoUrl, size), uri}));
  }
};

const currentPhotoUrls = (scope: UserScope) =>
  Object.values(scope.getState().records.camels).flatMap(
    camel => camel.photoUrl ?? [],
  );

/** Runs between edits, so that it never takes a photo that is about to be queued. */
const removeUnusedFiles = (scope: UserScope) =>
  scope.inEditOrder(async () => {
    const {files} = scope.services;
    const names = await files.list(folderOf(scope));
    const {unsent, refused} = scope.getState().queue;
    const inUse = new Set(
      [...unsent, ...refused]
        .flatMap(edit => (edit.kind === 'setPhoto' ? edit.photoUrl : []))
        .concat(currentPhotoUrls(scope))
        .flatMap(url => [
          photoFileName(url, 'full'),
          photoFileName(url, 'thumbnail'),
        ]),
    );
    for (const name of names.filter(each => !inUse.has(each))) {
      await files.remove(`${folderOf(scope)}/${name}`);
      scope.dispatch(photoRemoved(name));
    }
    return new Set(names);
  });

/** Removes old versions and fetches missing thumbnails, one at a time so that photos on screen go first. */
export const syncPhotoFiles = (scope: UserScope) =>
  runOnce(scope, 'photo files', async () => {
    const names = await removeUnusedFiles(scope);
    for (const photoUrl of currentPhotoUrls(scope)) {
      if (!names.has(photoFileName(photoUrl, 'thumbnail'))) {
        await ensureFile(scope, photoUrl, 'thumbnail').catch(unlessGone);
      }
    }
  });
