import {Module} from '@nestjs/common';
import {SessionsModule} from '../auth/sessions.module.ts';
import {UsersController} from './users.controller.ts';
import {UsersService} from './users.service.ts';

@Module({
  imports: [SessionsModule],
  controllers: [UsersController],
  providers: [UsersService],
})
export class UsersModule {}
