import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {
  feedQuerySchema,
  roundEndingSchema,
  roundFeedSchema,
  roundSchema,
  type FeedQuery,
  type PackedFeed,
  type Round,
  type RoundEnding,
  type RoundFeed,
} from '@midmar/core';
import {OwnerId} from '../auth/access.ts';
import {PathId, Replies} from '../http/decorators.ts';
import {FeedService} from './feed.service.ts';
import {LiveRoundsService} from './live-rounds.service.ts';

@Controller('rounds/:id')
export class LiveController {
  constructor(
    private readonly rounds: LiveRoundsService,
    private readonly feed: FeedService,
  ) {}

  @Post('start')
  @Replies(roundSchema)
  start(@OwnerId() ownerId: string, @PathId() id: string): Promise<Round> {
    return this.rounds.start(ownerId, id);
  }

  @Post('end')
  @Replies(roundSchema)
  end(
    @OwnerId() ownerId: string,
    @PathId() id: string,
    @Body({schema: roundEndingSchema}) ending: RoundEnding,
  ): Promise<Round> {
    return this.rounds.end(ownerId, id, ending);
  }

  @Get('points')
  @Replies(roundFeedSchema)
  points(
    @OwnerId() ownerId: string,
    @PathId() id: string,
    @Query({schema: feedQuerySchema}) query: FeedQuery,
  ): Promise<RoundFeed | PackedFeed> {
    return this.feed.read(ownerId, id, query);
  }
}
