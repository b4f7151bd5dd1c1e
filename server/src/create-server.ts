import 'reflect-metadata';
import compress from '@fastify/compress';
import type {NestApplicationOptions} from '@nestjs/common';
import {NestFactory} from '@nestjs/core';
import type {NestFastifyApplication} from '@nestjs/platform-fastify';
import {WsAdapter} from '@nestjs/platform-ws';
import {openDatabase} from './database/open-database.ts';
import {dropSilentConnections} from './database/silence.ts';
import {fastifyAdapterFor} from './http/fastify-adapter.ts';
import {InputPipe} from './http/input.pipe.ts';
import {serveOpenApi} from './http/openapi.ts';
import {RefusalFilter} from './http/refusal.filter.ts';
import {addReplyHeaders} from './http/reply-headers.ts';
import {Clock} from './platform/clock.ts';
import {JsonLogger} from './platform/json-logger.ts';
import {PlatformModule} from './platform/platform.module.ts';
import {unusableSetting, type Settings} from './platform/settings.ts';
import type {StandIns} from './platform/stand-ins.ts';
import {ServerModule} from './server.module.ts';

/** Migrates the database and gives the server, listening. */
export const createServer = async (
  settings: Settings,
  standIns: StandIns = {},
): Promise<NestFastifyApplication> => {
  const adapter = fastifyAdapterFor(settings);
  const database = await openDatabase(settings);
  dropSilentConnections(database);
  const options: Partial<NestApplicationOptions> = {
    logger: new JsonLogger(settings.LOG_LEVEL, standIns.logDestination),
    abortOnError: false,
  };
  const app = await NestFactory.create<NestFastifyApplication>(
    {
      module: ServerModule,
      imports: [PlatformModule.with(settings, database, standIns)],
    },
    adapter,
    options,
  );
  addReplyHeaders(adapter.getInstance(), app.get(Clock));
  await app.register(compress, {
    encodings: ['gzip'],
    // Low enough for a live round's polls, and as small as level 6 within a tenth at half the time.
    threshold: 400,
    zlibOptions: {level: 3},
    // A full field's poll is about 4 kB, for which a stream costs more than the compressing.
    syncThreshold: 16_384,
    globalDecompression: false,
  });
  app.useGlobalPipes(new InputPipe());
  app.useGlobalFilters(new RefusalFilter());
  app.useWebSocketAdapter(new WsAdapter(app));
  serveOpenApi(app);
  await app.init();
  try {
    await app.listen(settings.PORT, settings.HOST);
  } catch (error) {
    await app.close();
    throw unusableSetting('HOST and PORT', error);
  }
  return app;
};
