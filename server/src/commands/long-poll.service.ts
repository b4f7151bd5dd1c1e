import {Injectable, type OnModuleDestroy} from '@nestjs/common';
import {Refusal, type DeliveredCommand} from '@midmar/core';
import {noop} from 'es-toolkit';
import {DataSource} from 'typeorm';
import {lockDevices} from '../devices/lock-devices.ts';
import {Clock} from '../platform/clock.ts';
import {digestOf} from '../platform/secrets.ts';
import {Wakeups} from '../platform/wakeups.ts';
import {REDELIVER_AFTER_MS} from './command-life.ts';
import {exchangeCommands, hasPendingCommandsSql} from './exchange-commands.ts';

/** A wait that can be cut short, even before it begins. */
class Bell {
  private rung = false;
  private stopWaiting: () => void = noop;

  readonly ring = (): void => {
    this.rung = true;
    this.stopWaiting();
  };

  async wait(atMostMs: number): Promise<void> {
    if (!this.rung) {
      const timer = setTimeout(this.ring, atMostMs);
      await new Promise<void>(resolve => (this.stopWaiting = resolve));
      clearTimeout(timer);
    }
    this.rung = false;
  }
}

/** Holds a device's request until there is a command for it. No database connection is held meanwhile. */
@Injectable()
export class LongPollService implements OnModuleDestroy {
  /** The bell of each unit's newest poll, by serial. */
  private readonly bells = new Map<string, Bell>();
  private shuttingDown = false;

  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly wakeups: Wakeups,
  ) {}

  async awaitCommands(
    secret: string,
    waitS: number,
    hangUp: AbortSignal,
  ): Promise<DeliveredCommand[]> {
    const endsAt = performance.now() + waitS * 1000;
    const {serial} = await this.look(secret);
    const bell = new Bell();
    const unsubscribe = this.wakeups.subscribe(serial, bell.ring);
    hangUp.addEventListener('abort', bell.ring);
    this.bells.get(serial)?.ring();
    this.bells.set(serial, bell);
    const isNewest = () => this.bells.get(serial) === bell;
    try {
      while (!hangUp.aborted && !this.shuttingDown) {
        // An older poll is most likely on a dead link, where a trigger would be lost.
        if (!isNewest()) {
          throw new Refusal('too_many_requests', {retryAfterS: 1});
        }
        const {pending} = await this.look(secret);
        const commands = pending ? await this.collect(serial, hangUp) : [];
        const leftMs = endsAt - performance.now();
        if (commands.length > 0 || leftMs <= 0) {
          return commands;
        }
        // Nothing rings when an unanswered command falls due again.
        await bell.wait(
          Math.min(leftMs + 1, pending ? REDELIVER_AFTER_MS / 2 : Infinity),
        );
      }
      return [];
    } finally {
      unsubscribe();
      if (isNewest()) {
        this.bells.delete(serial);
      }
    }
  }

  onModuleDestroy(): void {
    this.shuttingDown = true;
    this.bells.forEach(bell => bell.ring());
  }

  /** Checks the secret each time, since it may be rotated during the wait. */
  private async look(secret: string) {
    const [unit] = await this.database.query<
      {serial: string; pending: boolean}[]
    >(
      `SELECT serial, ${hasPendingCommandsSql('devices.id')} AS pending
       FROM hardware LEFT JOIN devices USING (serial) WHERE "secretDigest" = $1`,
      [digestOf(secret)],
    );
    if (!unit) {
      throw new Refusal('unauthorized');
    }
    return unit;
  }

  private collect(serial: string, hangUp: AbortSignal) {
    return this.database.transaction(async manager => {
      const [device] = await lockDevices(manager, {serial});
      if (!device || hangUp.aborted) {
        return [];
      }
      const deliveries = await exchangeCommands(
        manager,
        [{deviceId: device.id, acks: []}],
        this.clock.now(),
      );
      return deliveries.get(device.id) ?? [];
    });
  }
}
