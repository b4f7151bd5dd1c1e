import {Module} from '@nestjs/common';
import {LiveModule} from '../live/live.module.ts';
import {RacesController} from './races.controller.ts';
import {RacesService} from './races.service.ts';

@Module({
  imports: [LiveModule],
  controllers: [RacesController],
  providers: [RacesService],
})
export class RacesModule {}
