import {PHOTO_SIDE_PX} from '@midmar/core';
import type {PhotoService} from '../../../app/services/photos';
import {records} from './records';
import {usePhoneSettings} from './settings';

const chooseFile = () =>
  new Promise<File | undefined>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

const cropCentre = async (image: ImageBitmap) => {
  const canvas = new OffscreenCanvas(PHOTO_SIDE_PX, PHOTO_SIDE_PX);
  const scale = PHOTO_SIDE_PX / Math.min(image.width, image.height);
  const [width, height] = [image.width * scale, image.height * scale];
  const [left, top] = [
    (canvas.width - width) / 2,
    (canvas.height - height) / 2,
  ];
  canvas.getContext('2d')?.drawImage(image, left, top, width, height);
  const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality: 0.85});
  return jpeg.arrayBuffer();
};

/** A file chooser serves as both camera and gallery. */
export const photos: PhotoService = {
  pickSquare: async source => {
    records.photoSources.push(source);
    const {camera} = usePhoneSettings.getState();
    if (source === 'camera' && camera === 'blocked') {
      return {outcome: 'denied'};
    }
    if (source === 'camera' && camera === 'unavailable') {
      return {outcome: 'unavailable'};
    }
    const file = await chooseFile();
    if (!file) {
      return {outcome: 'cancelled'};
    }
    // A bitmap is already turned upright by the photo's EXIF orientation.
    const image = await createImageBitmap(file).catch(() => null);
    return image
      ? {outcome: 'picked', jpeg: await cropCentre(image)}
      : {outcome: 'not_an_image'};
  },
};
