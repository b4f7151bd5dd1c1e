import {Module} from '@nestjs/common';
import {IngestModule} from '../ingest/ingest.module.ts';
import {OsmAndController} from './osmand.controller.ts';

@Module({imports: [IngestModule], controllers: [OsmAndController]})
export class OsmAndModule {}
