import {
  Injectable,
  type OnApplicationShutdown,
  type OnModuleDestroy,
} from '@nestjs/common';
import {HttpAdapterHost} from '@nestjs/core';
import type {FastifyInstance} from 'fastify';
import {unavailable} from '../platform/unavailable.ts';

const DRAIN_WITHIN_MS = 20_000;

/** At shutdown, turns new requests away and gives those under way a while to finish. */
@Injectable()
export class Drain implements OnModuleDestroy, OnApplicationShutdown {
  private readonly fastify: FastifyInstance;
  private cutOff?: NodeJS.Timeout;

  constructor(host: HttpAdapterHost) {
    this.fastify = host.httpAdapter.getInstance();
    this.fastify.addHook('onRequest', (_request, _reply, done) =>
      done(this.cutOff && unavailable()),
    );
  }

  onModuleDestroy(): void {
    this.cutOff = setTimeout(
      () => this.fastify.server.closeAllConnections(),
      DRAIN_WITHIN_MS,
    );
  }

  onApplicationShutdown(): void {
    clearTimeout(this.cutOff);
  }
}
