import {Module} from '@nestjs/common';
import {FixLogModule} from '../fix-log/fix-log.module.ts';
import {PushModule} from '../push/push.module.ts';
import {IngestService} from './ingest.service.ts';
import {ReportsController} from './reports.controller.ts';

@Module({
  imports: [FixLogModule, PushModule],
  controllers: [ReportsController],
  providers: [IngestService],
  exports: [IngestService],
})
export class IngestModule {}
