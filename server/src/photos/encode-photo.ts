import {MAX_PHOTO_PIXELS, PHOTO_SIDE_PX, Refusal} from '@midmar/core';
import sharp from 'sharp';
import type {PhotoEntity} from './photo.entity.ts';

const THUMBNAIL_SIDE_PX = 192;

/** How a JPEG, a PNG and a WebP begin. Checked first, so sharp's SVG and other parsers never see an upload. */
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

const refuseAsUnreadable = (): never => {
  throw new Refusal('not_an_image');
};

/** Upright, square JPEGs that carry none of the upload's metadata. */
export const encodePhoto = async (
  upload: Buffer,
): Promise<Omit<PhotoEntity, 'camelId'>> => {
  if (!SIGNATURES.test(upload.toString('hex', 0, 12))) {
    refuseAsUnreadable();
  }
  // Some phones write JPEGs that raise warnings and show well.
  const image = sharp(upload, {failOn: 'error', limitInputPixels: false});
  const {width, height} = await image.metadata().catch(refuseAsUnreadable);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new Refusal('too_many_pixels');
  }
  const sidePx = Math.min(width, height, PHOTO_SIDE_PX);
  const full = await image
    .autoOrient()
    .resize(sidePx, sidePx)
    .flatten({background: 'white'})
    .jpeg({quality: 85})
    .toBuffer()
    .catch(refuseAsUnreadable);
  const thumbnail = await sharp(full)
    .resize({width: THUMBNAIL_SIDE_PX, withoutEnlargement: true})
    .jpeg({quality: 75})
    .toBuffer();
  return {full, thumbnail};
};
