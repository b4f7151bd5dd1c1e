import 'reflect-metadata';
import compress from '@fastify/compress';
import {NestFactory} from '@nestjs/core';
import {
  FastifyAdapter,
  type NestFastifyApplication,
} from '@nestjs/platform-fastify';
import {WsAdapter} from '@nestjs/platform-ws';
import {SERVER_TIME_HEADER} from '@midmar/core';
import {InputPipe} from './http/input.pipe.ts';
import {serveOpenApi} from './http/openapi.ts';
import {RefusalFilter} from './http/refusal.filter.ts';
import {Clock} from './platform/clock.ts';
import {JsonLogger} from './platform/json-logger.ts';
import {PlatformModule} from './platform/platform.module.ts';
import type {Settings} from './platform/settings.ts';
import type {StandIns} from './platform/stand-ins.ts';
import {ServerModule} from './server.module.ts';

const MAX_BODY_BYTES = 256 * 1024;

/** Migrates the database and gives the server, listening. */
export const createServer = async (
  settings: Settings,
  standIns: StandIns = {},
): Promise<NestFastifyApplication> => {
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.TRUSTED_PROXIES,
    skipMiddie: true,
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    {module: ServerModule, imports: [PlatformModule.with(settings, standIns)]},
    adapter,
    {
      logger: new JsonLogger(settings.LOG_LEVEL, standIns.logDestination),
      abortOnError: false,
    },
  );
  const clock = app.get(Clock);
  adapter.getInstance().addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.date().toISOString());
    done();
  });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });
  app.useGlobalPipes(new InputPipe());
  app.useGlobalFilters(new RefusalFilter());
  app.useWebSocketAdapter(new WsAdapter(app));
  serveOpenApi(app);
  try {
    await app.listen(settings.PORT, settings.HOST);
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
};
