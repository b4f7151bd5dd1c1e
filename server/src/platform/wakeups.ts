import {EventEmitter} from 'node:events';
import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import type {Nudge} from '@midmar/core';
import {chunk} from 'es-toolkit';
import pg from 'pg';
import type {EntityManager} from 'typeorm';
import {SETTINGS, type Settings} from './settings.ts';
import {Sweeper} from './sweeper.ts';

const CHANNEL = 'midmar_wakeups';
/** Keeps a payload under PostgreSQL's 8,000 bytes. */
const WAKEUPS_PER_NOTIFY = 50;
const CHECK_EVERY_MS = 1000;
const ANSWER_WITHIN_MS = 5000;

export interface Wakeup {
  /** A user's id for their sockets, or a device's serial for its long poll. */
  to: string;
  /** Absent: look in the database for whatever is new. */
  nudge?: Nudge;
}

/** Wakes listeners in every server process, once the manager's transaction has committed. */
export const wake = async (
  manager: EntityManager,
  wakeups: Wakeup[],
): Promise<void> => {
  if (wakeups.length > 0) {
    await manager.query(
      `SELECT pg_notify('${CHANNEL}', payload) FROM unnest($1::text[]) payload`,
      [chunk(wakeups, WAKEUPS_PER_NOTIFY).map(part => JSON.stringify(part))],
    );
  }
};

/** This process's LISTEN connection. It carries no state: after a break, everyone is woken. */
@Injectable()
export class Wakeups implements OnModuleInit, OnApplicationShutdown {
  private readonly logger = new Logger(Wakeups.name);
  private readonly listeners = new EventEmitter().setMaxListeners(0);
  private client?: pg.Client;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    sweeper: Sweeper,
  ) {
    sweeper.every(CHECK_EVERY_MS, 'listen for wake-ups', () =>
      this.keepListening(),
    );
  }

  /** Returns the function that stops listening. */
  subscribe(to: string, listener: (nudge?: Nudge) => void): () => void {
    this.listeners.on(to, listener);
    return () => this.listeners.off(to, listener);
  }

  subscriberCount(to: string): number {
    return this.listeners.listenerCount(to);
  }

  onModuleInit(): Promise<void> {
    return this.keepListening();
  }

  onApplicationShutdown(): Promise<void> {
    return this.disconnect();
  }

  private async keepListening(): Promise<void> {
    try {
      await (this.client?.query('SELECT 1') ?? this.connect());
    } catch (error) {
      await this.disconnect();
      throw error;
    }
  }

  private async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.settings.DATABASE_URL,
      application_name: 'midmar',
      connectionTimeoutMillis: ANSWER_WITHIN_MS,
      query_timeout: ANSWER_WITHIN_MS,
    });
    this.client = client;
    client.on('error', err =>
      this.logger.warn({msg: 'Lost the wake-up connection', err}),
    );
    client.on('notification', ({payload = '[]'}) => {
      for (const {to, nudge} of JSON.parse(payload) as Wakeup[]) {
        this.listeners.emit(to, nudge);
      }
    });
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    this.listeners.eventNames().forEach(to => this.listeners.emit(to));
  }

  private async disconnect(): Promise<void> {
    const {client} = this;
    this.client = undefined;
    await client?.end();
  }
}
