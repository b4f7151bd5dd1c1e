import {SERVER_TIME_HEADER} from '@midmar/core';
import type {FastifyInstance} from 'fastify';
import type {Clock} from '../platform/clock.ts';

/** Every reply tells the time, and no cache may keep one unless its route says so. */
export const addReplyHeaders = (
  fastify: FastifyInstance,
  clock: Clock,
): void => {
  fastify.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.date().toISOString());
    if (!reply.hasHeader('cache-control')) {
      reply.header('cache-control', 'no-store');
    }
    done();
  });
};
