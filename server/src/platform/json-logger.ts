import type {LoggerService} from '@nestjs/common';
import {pino, type DestinationStream, type Level, type Logger} from 'pino';
import type {Settings} from './settings.ts';

/** Nest's own list of every module and route, which would bury what an operator needs to see. */
const START_UP_CONTEXTS = new Set<unknown>([
  'NestFactory',
  'InstanceLoader',
  'RoutesResolver',
  'RouterExplorer',
  'NestApplication',
]);

/** Writes Nest's `Logger` calls as JSON lines. A call takes text, an error, or fields with a `msg`. */
export class JsonLogger implements LoggerService {
  private readonly pino: Logger;

  constructor(level: Settings['LOG_LEVEL'], destination?: DestinationStream) {
    this.pino = pino(
      {
        level,
        timestamp: pino.stdTimeFunctions.isoTime,
        // A failed query carries its parameters, which may be secrets or positions.
        serializers: {
          err: ({name, message, stack}: Error) => ({name, message, stack}),
        },
      },
      destination,
    );
  }

  readonly debug = this.writerAt('debug');
  readonly log = this.writerAt('info');
  readonly warn = this.writerAt('warn');
  readonly error = this.writerAt('error');

  private writerAt(asked: Level) {
    return (entry: string | object, ...rest: unknown[]) => {
      const context = rest.at(-1);
      const level =
        asked === 'info' && START_UP_CONTEXTS.has(context) ? 'debug' : asked;
      if (typeof entry === 'string') {
        this.pino[level]({context}, entry);
      } else {
        this.pino[level]({
          context,
          ...(entry instanceof Error ? {err: entry} : entry),
        });
      }
    };
  }
}
