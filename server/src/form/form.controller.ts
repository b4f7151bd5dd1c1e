import {Controller, Get, Query} from '@nestjs/common';
import {
  camelFormSchema,
  pastRunSchema,
  racedDistanceSchema,
  rankedCamelSchema,
  rankingQuerySchema,
  runsQuerySchema,
  type CamelForm,
  type PastRun,
  type RacedDistance,
  type RankedCamel,
  type RankingQuery,
  type RunsQuery,
} from '@midmar/core';
import {OwnerId} from '../auth/access.ts';
import {PathId, Replies} from '../http/decorators.ts';
import {FormService} from './form.service.ts';

@Controller()
export class FormController {
  constructor(private readonly form: FormService) {}

  @Get('camels/:id/form')
  @Replies(camelFormSchema)
  ofCamel(
    @OwnerId() ownerId: string,
    @PathId() id: string,
  ): Promise<CamelForm> {
    return this.form.formOf(ownerId, id);
  }

  @Get('runs')
  @Replies(pastRunSchema.array())
  runs(
    @OwnerId() ownerId: string,
    @Query({schema: runsQuerySchema}) query: RunsQuery,
  ): Promise<PastRun[]> {
    return this.form.runs(ownerId, query);
  }

  @Get('runs/ranking')
  @Replies(rankedCamelSchema.array())
  ranking(
    @OwnerId() ownerId: string,
    @Query({schema: rankingQuerySchema}) query: RankingQuery,
  ): Promise<RankedCamel[]> {
    return this.form.ranking(ownerId, query);
  }

  @Get('runs/distances')
  @Replies(racedDistanceSchema.array())
  distances(@OwnerId() ownerId: string): Promise<RacedDistance[]> {
    return this.form.distances(ownerId);
  }
}
