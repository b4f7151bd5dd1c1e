import {Module} from '@nestjs/common';
import {FoundRunsModule} from '../found-runs/found-runs.module.ts';
import {LiveModule} from '../live/live.module.ts';
import {PushModule} from '../push/push.module.ts';
import {TrainingController} from './training.controller.ts';
import {TrainingService} from './training.service.ts';

@Module({
  imports: [FoundRunsModule, LiveModule, PushModule],
  controllers: [TrainingController],
  providers: [TrainingService],
})
export class TrainingModule {}
