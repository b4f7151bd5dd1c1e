import {Module, type DynamicModule} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import type {DataSource} from 'typeorm';
import {Clock} from './clock.ts';
import {SETTINGS, type Settings} from './settings.ts';
import {STAND_INS, type StandIns} from './stand-ins.ts';
import {Sweeper} from './sweeper.ts';
import {Throttle} from './throttle.ts';
import {Wakeups} from './wakeups.ts';

/** What every subject's module may inject, `DataSource` included. */
@Module({})
export class PlatformModule {
  static with(
    settings: Settings,
    database: DataSource,
    standIns: StandIns,
  ): DynamicModule {
    const providers = [
      {provide: SETTINGS, useValue: settings},
      {provide: STAND_INS, useValue: standIns},
      {provide: Clock, useValue: standIns.clock ?? new Clock()},
      Sweeper,
      Throttle,
      Wakeups,
    ];
    return {
      module: PlatformModule,
      global: true,
      imports: [
        TypeOrmModule.forRootAsync({
          useFactory: () => ({}),
          dataSourceFactory: () => Promise.resolve(database),
        }),
      ],
      providers,
      exports: providers,
    };
  }
}
