import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  camelChangesSchema,
  camelSchema,
  camelsQuerySchema,
  newCamelSchema,
  type Camel,
  type CamelChanges,
  type CamelsQuery,
  type EditTime,
  type NewCamel,
} from '@midmar/core';
import {OwnerId} from '../auth/access.ts';
import {EditedAt, PathId, Replies, RepliesEmpty} from '../http/decorators.ts';
import {CamelsService} from './camels.service.ts';

@Controller('camels')
export class CamelsController {
  constructor(private readonly camels: CamelsService) {}

  @Get()
  @Replies(camelSchema.array())
  list(
    @OwnerId() ownerId: string,
    @Query({schema: camelsQuerySchema}) query: CamelsQuery,
  ): Promise<Camel[]> {
    return this.camels.list(ownerId, query);
  }

  @Get(':id')
  @Replies(camelSchema)
  get(@OwnerId() ownerId: string, @PathId() id: string): Promise<Camel> {
    return this.camels.get(ownerId, id);
  }

  @Post()
  @Replies(camelSchema, HttpStatus.CREATED)
  create(
    @OwnerId() ownerId: string,
    @Body({schema: newCamelSchema}) body: NewCamel,
    @EditedAt() time: EditTime,
  ): Promise<Camel> {
    return this.camels.create(ownerId, body, time);
  }

  @Put(':id')
  @Replies(camelSchema)
  update(
    @OwnerId() ownerId: string,
    @PathId() id: string,
    @Body({schema: camelChangesSchema}) changes: CamelChanges,
    @EditedAt() time: EditTime,
  ): Promise<Camel> {
    return this.camels.update(ownerId, id, changes, time);
  }

  @Delete(':id')
  @RepliesEmpty()
  remove(
    @OwnerId() ownerId: string,
    @PathId() id: string,
    @EditedAt() time: EditTime,
  ): Promise<void> {
    return this.camels.remove(ownerId, id, time);
  }
}
