import {Module} from '@nestjs/common';
import {LiveModule} from '../live/live.module.ts';
import {ExportController} from './export.controller.ts';
import {ExportService} from './export.service.ts';

@Module({
  imports: [LiveModule],
  controllers: [ExportController],
  providers: [ExportService],
})
export class ExportModule {}
