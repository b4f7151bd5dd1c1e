import {Module} from '@nestjs/common';
import {LiveModule} from '../live/live.module.ts';
import {ResultsController} from './results.controller.ts';
import {ResultsService} from './results.service.ts';

@Module({
  imports: [LiveModule],
  controllers: [ResultsController],
  providers: [ResultsService],
})
export class ResultsModule {}
