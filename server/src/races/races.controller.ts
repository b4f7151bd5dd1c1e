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
  newRaceSchema,
  raceChangesSchema,
  raceSchema,
  racesQuerySchema,
  type EditTime,
  type NewRace,
  type Race,
  type RaceChanges,
  type RacesQuery,
} from '@midmar/core';
import {OwnerId} from '../auth/access.ts';
import {EditedAt, PathId, Replies, RepliesEmpty} from '../http/decorators.ts';
import {RacesService} from './races.service.ts';

@Controller('races')
export class RacesController {
  constructor(private readonly races: RacesService) {}

  @Get()
  @Replies(raceSchema.array())
  list(
    @OwnerId() ownerId: string,
    @Query({schema: racesQuerySchema}) query: RacesQuery,
  ): Promise<Race[]> {
    return this.races.list(ownerId, query);
  }

  @Get(':id')
  @Replies(raceSchema)
  get(@OwnerId() ownerId: string, @PathId() id: string): Promise<Race> {
    return this.races.get(ownerId, id);
  }

  @Post()
  @Replies(raceSchema, HttpStatus.CREATED)
  create(
    @OwnerId() ownerId: string,
    @Body({schema: newRaceSchema}) body: NewRace,
    @EditedAt() time: EditTime,
  ): Promise<Race> {
    return this.races.create(ownerId, body, time);
  }

  @Put(':id')
  @Replies(raceSchema)
  update(
    @OwnerId() ownerId: string,
    @PathId() id: string,
    @Body({schema: raceChangesSchema}) changes: RaceChanges,
    @EditedAt() time: EditTime,
  ): Promise<Race> {
    return this.races.update(ownerId, id, changes, time);
  }

  @Delete(':id')
  @RepliesEmpty()
  remove(@OwnerId() ownerId: string, @PathId() id: string): Promise<void> {
    return this.races.remove(ownerId, id);
  }
}
