import {Module} from '@nestjs/common';
import {FixPartitions} from './fix-partitions.ts';

@Module({providers: [FixPartitions], exports: [FixPartitions]})
export class FixLogModule {}
