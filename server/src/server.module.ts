import {Module} from '@nestjs/common';
import {AuthModule} from './auth/auth.module.ts';
import {SessionsModule} from './auth/sessions.module.ts';
import {CamelsModule} from './camels/camels.module.ts';
import {HealthModule} from './health/health.module.ts';
import {NotesModule} from './notes/notes.module.ts';
import {RacesModule} from './races/races.module.ts';
import {RoundsModule} from './rounds/rounds.module.ts';

@Module({
  imports: [
    // One module for each subject.
    AuthModule,
    CamelsModule,
    HealthModule,
    NotesModule,
    RacesModule,
    RoundsModule,
    SessionsModule,
  ],
})
export class ServerModule {}
