import {Module} from '@nestjs/common';
import {LiveModule} from '../live/live.module.ts';
import {CamelsController} from './camels.controller.ts';
import {CamelsService} from './camels.service.ts';

@Module({
  imports: [LiveModule],
  controllers: [CamelsController],
  providers: [CamelsService],
})
export class CamelsModule {}
