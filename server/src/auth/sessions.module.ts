import {Module} from '@nestjs/common';
import {APP_GUARD} from '@nestjs/core';
import {AccessGuard} from './access.guard.ts';
import {SessionsService} from './sessions.service.ts';

@Module({
  providers: [SessionsService, {provide: APP_GUARD, useClass: AccessGuard}],
  exports: [SessionsService],
})
export class SessionsModule {}
