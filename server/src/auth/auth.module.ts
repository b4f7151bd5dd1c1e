import {Module} from '@nestjs/common';
import {MailModule} from '../mail/mail.module.ts';
import {AuthController} from './auth.controller.ts';
import {AuthService} from './auth.service.ts';
import {PasswordResetService} from './password-reset.service.ts';
import {SessionsModule} from './sessions.module.ts';

@Module({
  imports: [MailModule, SessionsModule],
  controllers: [AuthController],
  providers: [AuthService, PasswordResetService],
})
export class AuthModule {}
