import {Module} from '@nestjs/common';
import {RacesController} from './races.controller.ts';
import {RacesService} from './races.service.ts';

@Module({
  controllers: [RacesController],
  providers: [RacesService],
})
export class RacesModule {}
