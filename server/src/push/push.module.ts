import {Module} from '@nestjs/common';
import {Announcer} from './announcer.ts';
import {PushFeed} from './push-feed.ts';

@Module({providers: [Announcer, PushFeed], exports: [Announcer, PushFeed]})
export class PushModule {}
