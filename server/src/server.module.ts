import {Module} from '@nestjs/common';
import {SessionsModule} from './auth/sessions.module.ts';
import {HealthModule} from './health/health.module.ts';

@Module({
  imports: [
    // One module for each subject.
    HealthModule,
    SessionsModule,
  ],
})
export class ServerModule {}
