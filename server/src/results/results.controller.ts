import {Controller, Get, Query} from '@nestjs/common';
import {
  roundStatSchema,
  statsQuerySchema,
  type RoundStat,
  type StatsQuery,
} from '@midmar/core';
import {OwnerId} from '../auth/access.ts';
import {PathId, Replies} from '../http/decorators.ts';
import {ResultsService} from './results.service.ts';

@Controller()
export class ResultsController {
  constructor(private readonly results: ResultsService) {}

  @Get('rounds/:id/stats')
  @Replies(roundStatSchema.array())
  ofRound(
    @OwnerId() ownerId: string,
    @PathId() id: string,
  ): Promise<RoundStat[]> {
    return this.results.statsOf(ownerId, [id]);
  }

  @Get('stats')
  @Replies(roundStatSchema.array())
  ofRounds(
    @OwnerId() ownerId: string,
    @Query({schema: statsQuerySchema}) query: StatsQuery,
  ): Promise<RoundStat[]> {
    return this.results.statsOf(ownerId, query.roundId);
  }
}
