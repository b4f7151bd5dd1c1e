import {Module} from '@nestjs/common';
import {PushModule} from '../push/push.module.ts';
import {FeedService} from './feed.service.ts';
import {LiveRoundsService} from './live-rounds.service.ts';
import {LiveController} from './live.controller.ts';
import {RoundDeadlines} from './round-deadlines.ts';

@Module({
  imports: [PushModule],
  controllers: [LiveController],
  providers: [FeedService, LiveRoundsService, RoundDeadlines],
  exports: [RoundDeadlines],
})
export class LiveModule {}
