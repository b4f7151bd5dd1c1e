import {Module} from '@nestjs/common';
import {AuthModule} from './auth/auth.module.ts';
import {SessionsModule} from './auth/sessions.module.ts';
import {CamelsModule} from './camels/camels.module.ts';
import {CommandsModule} from './commands/commands.module.ts';
import {DevicesModule} from './devices/devices.module.ts';
import {ExportModule} from './export/export.module.ts';
import {FormModule} from './form/form.module.ts';
import {FoundRunsModule} from './found-runs/found-runs.module.ts';
import {HealthModule} from './health/health.module.ts';
import {Drain} from './http/drain.ts';
import {IngestModule} from './ingest/ingest.module.ts';
import {LiveModule} from './live/live.module.ts';
import {NotesModule} from './notes/notes.module.ts';
import {OsmAndModule} from './osmand/osmand.module.ts';
import {PhotosModule} from './photos/photos.module.ts';
import {PushModule} from './push/push.module.ts';
import {RacesModule} from './races/races.module.ts';
import {ResultsModule} from './results/results.module.ts';
import {RoundsModule} from './rounds/rounds.module.ts';
import {SocketModule} from './socket/socket.module.ts';
import {SupportModule} from './support/support.module.ts';
import {TrainingModule} from './training/training.module.ts';
import {UsersModule} from './users/users.module.ts';

@Module({
  imports: [
    // One module for each subject.
    AuthModule,
    CamelsModule,
    CommandsModule,
    DevicesModule,
    ExportModule,
    FormModule,
    FoundRunsModule,
    HealthModule,
    IngestModule,
    LiveModule,
    NotesModule,
    OsmAndModule,
    PhotosModule,
    PushModule,
    RacesModule,
    ResultsModule,
    RoundsModule,
    SessionsModule,
    SocketModule,
    SupportModule,
    TrainingModule,
    UsersModule,
  ],
  providers: [Drain],
})
export class ServerModule {}
