import {Module} from '@nestjs/common';
import {LiveModule} from '../live/live.module.ts';
import {RoundsController} from './rounds.controller.ts';
import {RoundsService} from './rounds.service.ts';

@Module({
  imports: [LiveModule],
  controllers: [RoundsController],
  providers: [RoundsService],
})
export class RoundsModule {}
