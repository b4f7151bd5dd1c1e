import {once} from 'node:events';
import {request} from 'node:http';
import {Readable} from 'node:stream';
import {MAX_PHOTO_BYTES} from '@midmar/core';
import sharp from 'sharp';
import {afterAll, describe, expect, it} from 'vitest';
import {outcomeOf, startTestServer} from './support/index.ts';
import {plainImage} from './support/images.ts';

const server = await startTestServer();
afterAll(server.close);
const {api, http, token, editingAt} = await server.signUp();

const RED = [1, 0, 0];
const BLUE = [0, 0, 1];
const red = await plainImage('red').jpeg().toBuffer();
const blue = await plainImage('blue').jpeg().toBuffer();

const addCamel = async () =>
  (await api.camels.create({name: 'Sabha', sex: 'female'})).id;
const shown = async (id, size = 'full') =>
  sharp(await api.camels.photo(id, {size}));
const colourOf = async (image, left = 0, top = 0) => {
  const pixel = image.clone().extract({left, top, width: 1, height: 1});
  return [...(await pixel.raw().toBuffer())].map(v => Math.round(v / 255));
};
const put = (path, body, type) =>
  http.put(path, body, {headers: {'content-type': type}});

describe('a photo', () => {
  it('taken sideways comes out upright, square and without its GPS tag', async () => {
    const id = await addCamel();
    // Red on the left as stored, which orientation 6 turns to the top.
    const sideways = await plainImage('red', 800, 1200)
      .extend({right: 800, background: 'blue'})
      .withMetadata({orientation: 6})
      .withExifMerge({
        IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '25/1 24/1 0/1'},
      })
      .jpeg()
      .toBuffer();
    expect(await sharp(sideways).metadata()).toHaveProperty('exif');
    await api.camels.setPhoto(id, sideways);

    for (const [size, side] of [
      ['full', 1024],
      ['thumbnail', 192],
    ]) {
      const image = await shown(id, size);
      const metadata = await image.metadata();
      expect(metadata).toMatchObject({
        format: 'jpeg',
        width: side,
        height: side,
      });
      expect(metadata).not.toHaveProperty('exif');
      expect(await colourOf(image, side - 1, 0)).toEqual(RED);
      expect(await colourOf(image, 0, side - 1)).toEqual(BLUE);
    }
  });

  it.each(['png', 'webp'])(
    'may be a small, clear %s, which is put on white',
    async format => {
      const id = await addCamel();
      const clear = await plainImage('transparent', 90, 60)
        .toFormat(format)
        .toBuffer();
      await put(`/camels/${id}/photo`, clear, `image/${format}`);
      const image = await shown(id);
      expect(await image.metadata()).toMatchObject({width: 60, height: 60});
      expect(await colourOf(image)).toEqual([1, 1, 1]);
    },
  );

  it('has an address that changes with it, and is cached only privately', async () => {
    const id = await addCamel();
    const {photoUrl: oldUrl} = await api.camels.setPhoto(id, red);
    const {photoUrl} = await api.camels.setPhoto(id, blue);
    expect(photoUrl).not.toBe(oldUrl);
    expect(await api.camels.list()).toContainEqual(
      expect.objectContaining({id, photoUrl}),
    );
    const {headers} = await http.get(`${photoUrl}&size=thumbnail`);
    expect(headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'private, max-age=31536000, immutable',
      vary: expect.stringContaining('authorization'),
    });
    expect(
      await http.get(oldUrl, {headers: {'if-none-match': headers.etag}}),
    ).toMatchObject({
      status: 304,
      headers: {'cache-control': 'private, no-cache'},
    });
  });

  it('is its owner’s alone', async () => {
    const id = await addCamel();
    await api.camels.setPhoto(id, red);
    const {camels} = (await server.signUp()).api;
    expect(await outcomeOf(camels.photo(id, {}))).toBe('not_found');
    expect(await outcomeOf(camels.setPhoto(id, blue))).toBe('not_found');
    expect(await outcomeOf(camels.removePhoto(id))).toBe('not_found');
    expect(await outcomeOf(server.as().api.camels.photo(id, {}))).toBe(
      'unauthorized',
    );
    expect(await colourOf(await shown(id))).toEqual(RED);
  });

  it('is the one set or removed last, whatever arrives last', async () => {
    const id = await addCamel();
    const ago = seconds =>
      editingAt(server.clock.now() - seconds * 1000).camels;
    await ago(30).setPhoto(id, red);
    await ago(40).setPhoto(id, blue);
    await ago(35).removePhoto(id);
    expect(await colourOf(await shown(id))).toEqual(RED);

    await ago(10).removePhoto(id);
    expect((await ago(20).setPhoto(id, blue)).photoUrl).toBeNull();
    expect(await outcomeOf(shown(id))).toBe('not_found');
  });
});

describe('an upload', async () => {
  const padded = size => Buffer.concat([blue], size);

  it.each([
    ['text', 'not_an_image', Buffer.from('no picture')],
    ['nothing', 'not_an_image', Buffer.alloc(0)],
    [
      'SVG',
      'not_an_image',
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    ],
    ['GIF', 'not_an_image', await plainImage('blue').gif().toBuffer()],
    ['a JPEG’s first bytes', 'not_an_image', blue.subarray(0, 20)],
    ['a JPEG cut short', 'not_an_image', blue.subarray(0, -100)],
    [
      '36 million pixels',
      'too_many_pixels',
      await plainImage('blue', 6000, 6000).jpeg().toBuffer(),
    ],
    ['one byte too many', 'too_large', padded(MAX_PHOTO_BYTES + 1)],
    ['ten times the limit', 'too_large', padded(MAX_PHOTO_BYTES * 10)],
    [
      'too much, in chunks',
      'too_large',
      Readable.from([blue, padded(MAX_PHOTO_BYTES * 4)]),
    ],
  ])('of %s is refused as %s, and the photo stays', async (_, code, upload) => {
    const id = await addCamel();
    const before = await api.camels.setPhoto(id, red);
    expect(await outcomeOf(api.camels.setPhoto(id, upload))).toBe(code);
    expect(await api.camels.get(id)).toEqual(before);
  });

  it('of exactly the limit is taken', async () => {
    const id = await addCamel();
    await api.camels.setPhoto(id, padded(MAX_PHOTO_BYTES));
    expect(await colourOf(await shown(id))).toEqual(BLUE);
  });

  it.each([
    ['without a valid token', 401, 'wrong', 1000],
    ['that announces too much', 413, token, MAX_PHOTO_BYTES + 1],
  ])(
    '%s gets %i before its bytes are sent',
    async (_, status, bearer, length) => {
      const upload = request(`${server.url}/camels/${await addCamel()}/photo`, {
        method: 'PUT',
        headers: {
          authorization: `Bearer ${bearer}`,
          'content-type': 'image/jpeg',
          'content-length': length,
        },
      });
      upload.flushHeaders();
      const [reply] = await once(upload, 'response');
      await reply.toArray();
      upload.destroy();
      expect(reply.statusCode).toBe(status);
    },
  );

  it('must be bytes, which no other route takes', async () => {
    const path = `/camels/${await addCamel()}`;
    const refusal = {status: 415, data: {code: 'unsupported_media_type'}};
    expect(await http.put(`${path}/photo`, {photo: ''})).toMatchObject(refusal);
    expect(await put(path, red, 'image/jpeg')).toMatchObject(refusal);
  });
});
