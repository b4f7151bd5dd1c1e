import {Module} from '@nestjs/common';
import {LiveModule} from '../live/live.module.ts';
import {FormController} from './form.controller.ts';
import {FormService} from './form.service.ts';

@Module({
  imports: [LiveModule],
  controllers: [FormController],
  providers: [FormService],
})
export class FormModule {}
