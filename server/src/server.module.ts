import {Module} from '@nestjs/common';
import {AuthModule} from './auth/auth.module.ts';
import {SessionsModule} from './auth/sessions.module.ts';
import {CamelsModule} from './camels/camels.module.ts';
import {DevicesModule} from './devices/devices.module.ts';
import {HealthModule} from './health/health.module.ts';
import {NotesModule} from './notes/notes.module.ts';
import {PushModule} from './push/push.module.ts';
import {RacesModule} from './races/races.module.ts';
import {RoundsModule} from './rounds/rounds.module.ts';

@Module({
  imports: [
    // One module for each subject.
    AuthModule,
    CamelsModule,
    DevicesModule,
    HealthModule,
    NotesModule,
    PushModule,
    RacesModule,
    RoundsModule,
    SessionsModule,
  ],
})
export class ServerModule {}
