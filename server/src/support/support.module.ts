import {Module} from '@nestjs/common';
import {MailModule} from '../mail/mail.module.ts';
import {SupportController} from './support.controller.ts';
import {SupportService} from './support.service.ts';

@Module({
  imports: [MailModule],
  controllers: [SupportController],
  providers: [SupportService],
})
export class SupportModule {}
