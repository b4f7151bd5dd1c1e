import {Module} from '@nestjs/common';
import {CamelsController} from './camels.controller.ts';
import {CamelsService} from './camels.service.ts';

@Module({
  controllers: [CamelsController],
  providers: [CamelsService],
})
export class CamelsModule {}
