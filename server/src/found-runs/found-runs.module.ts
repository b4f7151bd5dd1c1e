import {Module} from '@nestjs/common';
import {LiveModule} from '../live/live.module.ts';
import {FoundRunsController} from './found-runs.controller.ts';
import {FoundRunsService} from './found-runs.service.ts';
import {RunScanner} from './run-scanner.ts';

@Module({
  imports: [LiveModule],
  controllers: [FoundRunsController],
  providers: [FoundRunsService, RunScanner],
  exports: [FoundRunsService],
})
export class FoundRunsModule {}
