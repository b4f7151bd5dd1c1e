import {STATUS_CODES} from 'node:http';
import type {Socket} from 'node:net';
import {FastifyAdapter} from '@nestjs/platform-fastify';
import {Refusal, type ErrorCode} from '@midmar/core';
import type {ConnectionError, FastifyServerOptions} from 'fastify';
import type {Settings} from '../platform/settings.ts';
import {sendRefusal} from './refusal.filter.ts';

const MAX_BODY_BYTES = 256 * 1024;
const HEADERS_WITHIN_MS = 20_000;
const REQUEST_WITHIN_MS = 60_000;
const CHECK_EVERY_MS = 1000;

/** A request that came too slowly is worth sending again, which a 4xx would tell its sender not to do. */
const CONNECTION_CODES: Partial<Record<string, ErrorCode>> = {
  ERR_HTTP_REQUEST_TIMEOUT: 'unavailable',
  HPE_HEADER_OVERFLOW: 'too_large',
};

/** For what Node gives up on before there is a request to reply to. */
const refuseConnection = ({code}: ConnectionError, socket: Socket) => {
  const {status, body} = new Refusal(CONNECTION_CODES[code] ?? 'invalid_input');
  const json = JSON.stringify(body);
  if (socket.writable) {
    socket.write(
      [
        `HTTP/1.1 ${status} ${STATUS_CODES[status] as string}`,
        'connection: close',
        'content-type: application/json',
        `content-length: ${Buffer.byteLength(json)}`,
        '',
        json,
      ].join('\r\n'),
    );
  }
  socket.destroy();
};

/** Scripts often send a JSON content type on every request, also on one that has no body. */
const allowEmptyJson = (adapter: FastifyAdapter) => {
  const parse = adapter.getInstance().getDefaultJsonParser('error', 'error');
  adapter.useBodyParser('application/json', false, {}, (request, body, done) =>
    body.length > 0
      ? void parse(request, body.toString(), done)
      : done(null, undefined),
  );
};

/** Fastify with the limits on any request, and with its own refusals in the common form. */
export const fastifyAdapterFor = (settings: Settings): FastifyAdapter => {
  const options = {
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_WITHIN_MS,
    trustProxy: settings.TRUSTED_PROXIES,
    return503OnClosing: false,
    clientErrorHandler: refuseConnection,
    frameworkErrors: (_error, _request, reply) =>
      sendRefusal(
        reply,
        new Refusal('invalid_input', {
          fields: [{field: 'url', problem: 'invalid'}],
        }),
      ),
  } satisfies FastifyServerOptions;
  const adapter = new FastifyAdapter({
    ...options,
    http: {
      headersTimeout: HEADERS_WITHIN_MS,
      connectionsCheckingInterval: CHECK_EVERY_MS,
    },
    skipMiddie: true,
  });
  allowEmptyJson(adapter);
  return adapter;
};
