import {
  Controller,
  Delete,
  Get,
  HttpStatus,
  Put,
  Query,
  Req,
  Res,
} from '@nestjs/common';
import {ApiBody, ApiConsumes, ApiOkResponse} from '@nestjs/swagger';
import {
  camelSchema,
  photoQuerySchema,
  type Camel,
  type EditTime,
  type PhotoQuery,
} from '@midmar/core';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {OwnerId} from '../auth/access.ts';
import {EditedAt, PathId, Replies} from '../http/decorators.ts';
import {PHOTO_PATH, readPhotoUpload} from './photo-upload.ts';
import {PhotosService} from './photos.service.ts';

const BYTES = {schema: {type: 'string', format: 'binary'}} as const;
const KEEP_FOR_A_YEAR = 'private, max-age=31536000, immutable';
const ASK_EACH_TIME = 'private, no-cache';

@Controller(PHOTO_PATH)
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Get()
  @ApiOkResponse({content: {'image/jpeg': BYTES}})
  async get(
    @OwnerId() ownerId: string,
    @PathId() camelId: string,
    @Query({schema: photoQuerySchema}) {size, v}: PhotoQuery,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const {jpeg, version} = await this.photos.get(ownerId, camelId, size);
    const etag = `"${version}"`;
    reply.headers({
      etag,
      'cache-control': v === version ? KEEP_FOR_A_YEAR : ASK_EACH_TIME,
      // Two accounts may share a phone, and with it one HTTP cache.
      vary: 'authorization',
    });
    await (reply.request.headers['if-none-match'] === etag
      ? reply.status(HttpStatus.NOT_MODIFIED).send()
      : reply.type('image/jpeg').send(jpeg));
  }

  @Put()
  @ApiConsumes('application/octet-stream', 'image/*')
  @ApiBody(BYTES)
  @Replies(camelSchema)
  async set(
    @OwnerId() ownerId: string,
    @PathId() camelId: string,
    @EditedAt() time: EditTime,
    @Req() request: FastifyRequest,
  ): Promise<Camel> {
    const upload = await readPhotoUpload(request);
    return this.photos.set(ownerId, camelId, upload, time);
  }

  @Delete()
  @Replies(camelSchema)
  remove(
    @OwnerId() ownerId: string,
    @PathId() camelId: string,
    @EditedAt() time: EditTime,
  ): Promise<Camel> {
    return this.photos.set(ownerId, camelId, null, time);
  }
}
