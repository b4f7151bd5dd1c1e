import {MAX_PHOTO_BYTES, Refusal} from '@midmar/core';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import getRawBody, {type RawBodyError} from 'raw-body';

export const PHOTO_PATH = '/camels/:id/photo';

/** Fastify reads bodies before any guard runs, so a photo is left unread until the token is checked. */
export const leavePhotosUnread = (fastify: FastifyInstance): void => {
  fastify.addContentTypeParser(
    /^(image\/|application\/octet-stream)/,
    (request, _body, done) =>
      done(
        request.routeOptions.url === PHOTO_PATH
          ? null
          : new Refusal('unsupported_media_type'),
      ),
  );
};

export const readPhotoUpload = async ({
  body,
  raw,
  headers,
}: FastifyRequest): Promise<Buffer> => {
  if (body !== undefined) {
    throw new Refusal('unsupported_media_type');
  }
  try {
    return await getRawBody(raw, {
      length: headers['content-length'],
      limit: MAX_PHOTO_BYTES,
    });
  } catch (error) {
    throw new Refusal(
      (error as RawBodyError).type === 'entity.too.large'
        ? 'too_large'
        : 'not_an_image',
    );
  }
};
