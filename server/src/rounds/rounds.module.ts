import {Module} from '@nestjs/common';
import {RoundsController} from './rounds.controller.ts';
import {RoundsService} from './rounds.service.ts';

@Module({
  controllers: [RoundsController],
  providers: [RoundsService],
})
export class RoundsModule {}
