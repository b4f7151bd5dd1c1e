import {
  Catch,
  HttpException,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import {Refusal, type ErrorCode} from '@midmar/core';
import type {FastifyReply} from 'fastify';
import {isOutage} from '../database/failures.ts';
import {unavailable} from '../platform/unavailable.ts';

/** What the framework refuses before a route runs. */
const FRAMEWORK_CODES: Partial<Record<number, ErrorCode>> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media_type',
};

const refusalOf = (error: unknown): Refusal => {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof HttpException && error.getStatus() < 500) {
    const code = FRAMEWORK_CODES[error.getStatus()];
    return code
      ? new Refusal(code)
      : new Refusal('invalid_input', {
          fields: [{field: '', problem: 'invalid'}],
        });
  }
  return isOutage(error) ? unavailable() : new Refusal('internal');
};

export const sendRefusal = (
  reply: FastifyReply,
  {status, body}: Refusal,
): void => {
  if (body.retryAfterS !== undefined) {
    reply.header('retry-after', body.retryAfterS);
  }
  if (body.code === 'too_large') {
    // Hanging up on a sender in mid-body hides the refusal, and a proxy takes it for a dead server.
    reply.removeHeader('connection');
    reply.request.raw.resume();
  }
  reply.status(status).type('application/json').send(body);
};

/** Turns every error into `{code, message, …}`. */
@Catch()
export class RefusalFilter implements ExceptionFilter {
  private readonly logger = new Logger(RefusalFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const refusal = refusalOf(error);
    const {status, body} = refusal;
    // The route's pattern and never its URL, which may hold a device's secret.
    const entry = {
      msg: body.code,
      method: reply.request.method,
      route: reply.request.routeOptions.url,
      status,
    };
    if (status >= 500 && !(error instanceof Refusal)) {
      this.logger.error({...entry, err: error});
    } else {
      this.logger.log(entry);
    }
    sendRefusal(reply, refusal);
  }
}
