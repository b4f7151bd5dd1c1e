import {PHOTO_SIDE_PX} from '@midmar/core';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Cropper from 'react-native-image-crop-picker';
import {
  type ErrorCode,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import {palette} from '../../assets/theme';
import type {CropperLabels, PhotoService, PickedPhoto} from '../photos';
import {readBytes, removeIfThere} from './disk';

type Failure = Exclude<PickedPhoto['outcome'], 'picked'>;

// At this quality even pure noise stays well under the photo's byte limit.
const JPEG_QUALITY = 0.85;

// Leaves room to zoom in, and spares the cropper a 50-megapixel bitmap.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 3 * PHOTO_SIDE_PX,
  maxHeight: 3 * PHOTO_SIDE_PX,
  assetRepresentationMode: 'compatible',
};

const PICKER_FAILURES: Record<ErrorCode, Failure> = {
  permission: 'denied',
  camera_unavailable: 'unavailable',
  others: 'unavailable',
};

const CROPPER_FAILURES: Record<string, Failure> = {
  E_PICKER_CANCELLED: 'cancelled',
  E_NO_LIBRARY_PERMISSION: 'denied',
  E_NO_IMAGE_DATA_FOUND: 'not_an_image',
  E_CROPPER_IMAGE_NOT_FOUND: 'not_an_image',
};

const pathOf = (uri: string) => decodeURI(uri.replace(/^file:\/\//, ''));

const crop = async (
  uri: string,
  labels: CropperLabels,
): Promise<PickedPhoto> => {
  try {
    const {path} = await Cropper.openCropper({
      path: uri,
      mediaType: 'photo',
      width: PHOTO_SIDE_PX,
      height: PHOTO_SIDE_PX,
      forceJpg: true,
      compressImageQuality: JPEG_QUALITY,
      cropperToolbarTitle: labels.title,
      cropperChooseText: labels.choose,
      cropperCancelText: labels.cancel,
      cropperActiveWidgetColor: palette.teal,
    });
    return {outcome: 'picked', jpeg: await readBytes(pathOf(path))};
  } catch (error) {
    const {code = ''} = error as {code?: string};
    return {outcome: CROPPER_FAILURES[code] ?? 'unavailable'};
  }
};

// Android's cropper also writes to this folder of the app's own, which `clean` misses.
const removeResizedCopies = async () => {
  if (Platform.OS === 'android') {
    await removeIfThere(
      `${await BlobUtil.android.getSDCardApplicationDir()}/files/Pictures`,
    );
  }
};

/** The picker hands over a copy, never the user's original. */
const removeCopies = (pickedUri: string) =>
  Promise.allSettled([
    removeIfThere(pathOf(pickedUri)),
    Cropper.clean(),
    removeResizedCopies(),
  ]);

export const photos: PhotoService = {
  pickSquare: async (source, labels) => {
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const {didCancel, errorCode, errorMessage, assets} =
      await launch(PICKER_OPTIONS);
    if (didCancel) {
      return {outcome: 'cancelled'};
    }
    if (errorCode && errorMessage !== 'Unsupported file type') {
      return {outcome: PICKER_FAILURES[errorCode]};
    }
    const uri = assets?.[0]?.uri;
    if (!uri) {
      return {outcome: 'not_an_image'};
    }
    const photo = await crop(uri, labels);
    await removeCopies(uri);
    return photo;
  },
};
