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
  newRoundSchema,
  roundChangesSchema,
  roundSchema,
  roundsQuerySchema,
  type EditTime,
  type NewRound,
  type Round,
  type RoundChanges,
  type RoundsQuery,
} from '@midmar/core';
import {OwnerId} from '../auth/access.ts';
import {EditedAt, PathId, Replies, RepliesEmpty} from '../http/decorators.ts';
import {RoundsService} from './rounds.service.ts';

@Controller('rounds')
export class RoundsController {
  constructor(private readonly rounds: RoundsService) {}

  @Get()
  @Replies(roundSchema.array())
  list(
    @OwnerId() ownerId: string,
    @Query({schema: roundsQuerySchema}) query: RoundsQuery,
  ): Promise<Round[]> {
    return this.rounds.list(ownerId, query);
  }

  @Get(':id')
  @Replies(roundSchema)
  get(@OwnerId() ownerId: string, @PathId() id: string): Promise<Round> {
    return this.rounds.get(ownerId, id);
  }

  @Post()
  @Replies(roundSchema, HttpStatus.CREATED)
  create(
    @OwnerId() ownerId: string,
    @Body({schema: newRoundSchema}) body: NewRound,
    @EditedAt() time: EditTime,
  ): Promise<Round> {
    return this.rounds.create(ownerId, body, time);
  }

  @Put(':id')
  @Replies(roundSchema)
  update(
    @OwnerId() ownerId: string,
    @PathId() id: string,
    @Body({schema: roundChangesSchema}) changes: RoundChanges,
    @EditedAt() time: EditTime,
  ): Promise<Round> {
    return this.rounds.update(ownerId, id, changes, time);
  }

  @Delete(':id')
  @RepliesEmpty()
  remove(@OwnerId() ownerId: string, @PathId() id: string): Promise<void> {
    return this.rounds.remove(ownerId, id);
  }
}
