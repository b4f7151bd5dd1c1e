import {Module} from '@nestjs/common';
import {LiveModule} from '../live/live.module.ts';
import {DevicesController} from './devices.controller.ts';
import {DevicesService} from './devices.service.ts';

@Module({
  imports: [LiveModule],
  controllers: [DevicesController],
  providers: [DevicesService],
})
export class DevicesModule {}
