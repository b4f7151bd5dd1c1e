import {Body, Controller, Post} from '@nestjs/common';
import {
  deviceReportSchema,
  reportReplySchema,
  type DeviceReport,
  type ReportReply,
} from '@midmar/core';
import * as z from 'zod';
import {DeviceSecret, ForDevices} from '../auth/access.ts';
import {Replies} from '../http/decorators.ts';
import {IngestService} from './ingest.service.ts';

@Controller('device-link/reports')
export class ReportsController {
  constructor(private readonly ingest: IngestService) {}

  @Post()
  @ForDevices()
  @Replies(reportReplySchema)
  report(
    @DeviceSecret() secret: string,
    @Body({schema: z.compile(deviceReportSchema)}) report: DeviceReport,
  ): Promise<ReportReply> {
    return this.ingest.submit(secret, report);
  }
}
