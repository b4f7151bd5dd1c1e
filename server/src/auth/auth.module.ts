import {Module} from '@nestjs/common';
import {AuthController} from './auth.controller.ts';
import {AuthService} from './auth.service.ts';
import {SessionsModule} from './sessions.module.ts';

@Module({
  imports: [SessionsModule],
  controllers: [AuthController],
  providers: [AuthService],
})
export class AuthModule {}
