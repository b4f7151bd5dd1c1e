import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {reportReplySchema, type ReportReply} from '@midmar/core';
import {Public} from '../auth/access.ts';
import {Replies} from '../http/decorators.ts';
import {IngestService} from '../ingest/ingest.service.ts';
import {Clock} from '../platform/clock.ts';
import {osmAndParametersSchema, readOsmAnd} from './read-osmand.ts';

/** Open to the guard because the secret comes as a parameter. The ingest checks it. */
@Controller('device-link/osmand')
export class OsmAndController {
  constructor(
    private readonly ingest: IngestService,
    private readonly clock: Clock,
  ) {}

  @Get()
  @Public()
  @Replies(reportReplySchema)
  get(
    @Query({schema: osmAndParametersSchema}) query: object,
  ): Promise<ReportReply> {
    return this.post(query);
  }

  @Post()
  @Public()
  @Replies(reportReplySchema)
  post(
    @Query({schema: osmAndParametersSchema}) query: object,
    @Body() body?: unknown,
  ): Promise<ReportReply> {
    const {secret, report} = readOsmAnd(query, body, this.clock.now());
    return this.ingest.submit(secret, report);
  }
}
