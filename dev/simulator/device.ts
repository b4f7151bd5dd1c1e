import {EventEmitter, once} from 'node:events';
import {setTimeout} from 'node:timers/promises';
import type {
  DeliveredCommand,
  DeviceReport,
  DeviceSettings,
  HardwareType,
  ReportReply,
} from '@midmar/core';
import {Firmware} from './firmware.ts';
import {openLink, retryDelayMs} from './link.ts';
import type {Locator} from './receiver.ts';

interface DeviceClock {
  now: () => number;
  /** Rejects when `signal` aborts. */
  sleep: (ms: number, signal: AbortSignal) => Promise<unknown>;
}

const REAL_CLOCK: DeviceClock = {
  now: () => Date.now(),
  sleep: (ms, signal) => setTimeout(ms, undefined, {signal}),
};

export interface DeviceOptions {
  /** The server's address. */
  url: string;
  secret: string;
  type: HardwareType;
  locate: Locator;
  batteryPct?: number;
  settings?: DeviceSettings;
  clock?: Partial<DeviceClock>;
}

interface DeviceEvents {
  /** There is something to send. */
  queued: [];
  /** The server took a report. */
  reported: [report: DeviceReport, reply: ReportReply];
  /** It carried out a command. */
  obeyed: [command: DeliveredCommand];
  /** A request failed, and will be made again. */
  retrying: [error: unknown, delayMs: number];
  /** The server refuses it for good, as for a wrong secret. It has stopped. */
  refused: [error: unknown];
}

/** A tracker or robot jockey, as an ordinary client of the device link. */
export class SimulatedDevice extends EventEmitter<DeviceEvents> {
  readonly firmware: Firmware;

  private readonly clock: DeviceClock;
  private readonly loops = new Set<Promise<void>>();
  private timer?: AbortController;
  private radio?: AbortController;

  constructor(private readonly options: DeviceOptions) {
    super();
    const {type, batteryPct = 100, settings} = options;
    this.firmware = new Firmware(type, batteryPct, settings);
    this.clock = {...REAL_CLOCK, ...options.clock};
  }

  start(): this {
    this.restartTimer();
    this.regainCoverage();
    return this;
  }

  /** Resolves once no request or timer of its own is left. */
  async stop(): Promise<void> {
    this.timer?.abort();
    this.timer = undefined;
    this.loseCoverage();
    await Promise.all(this.loops);
  }

  /** It goes on taking fixes, but neither sends nor hears anything. */
  loseCoverage(): void {
    this.radio?.abort();
    this.radio = undefined;
  }

  regainCoverage(): void {
    if (this.radio || !this.timer) {
      return;
    }
    this.radio = new AbortController();
    const {signal} = this.radio;
    const link = openLink(this.options.url, this.options.secret, signal);
    this.repeat(signal, async () => {
      while (this.firmware.unsent === 0) {
        await once(this, 'queued', {signal});
      }
      const report = this.firmware.nextReport();
      const reply = await link.report(report);
      this.firmware.forget(report);
      this.hear(reply.commands);
      this.emit('reported', report, reply);
    });
    this.repeat(signal, async () => {
      this.hear((await link.awaitCommands()).commands);
      // The server offers a command again until it is acknowledged.
      if (this.firmware.unsent > 0) {
        await once(this, 'reported', {signal});
      }
    });
  }

  private restartTimer() {
    this.timer?.abort();
    this.timer = new AbortController();
    const {signal} = this.timer;
    let dueAt = this.clock.now();
    this.repeat(signal, async () => {
      const now = this.clock.now();
      if (this.firmware.reporting) {
        this.firmware.log(this.options.locate(now));
        this.emit('queued');
      }
      dueAt += this.firmware.intervalMs;
      if (dueAt <= now) {
        dueAt = now + this.firmware.intervalMs;
      }
      await this.clock.sleep(dueAt - now, signal);
    });
  }

  private hear(commands: DeliveredCommand[]) {
    for (const command of commands) {
      if (this.timer && this.firmware.obey(command, this.clock.now())) {
        if (command.kind !== 'trigger') {
          this.restartTimer();
        }
        this.emit('obeyed', command);
      }
      this.emit('queued');
    }
  }

  private repeat(signal: AbortSignal, work: () => Promise<void>) {
    const loop = (async () => {
      let failures = 0;
      while (!signal.aborted) {
        try {
          await work();
          failures = 0;
        } catch (error) {
          await this.recover(error, failures++, signal);
        }
      }
    })().finally(() => this.loops.delete(loop));
    this.loops.add(loop);
  }

  private async recover(error: unknown, failures: number, signal: AbortSignal) {
    if (signal.aborted) {
      return;
    }
    const delayMs = retryDelayMs(error, failures);
    if (delayMs === null) {
      void this.stop();
      this.emit('refused', error);
    } else {
      this.emit('retrying', error, delayMs);
      await this.clock.sleep(delayMs, signal).catch(() => undefined);
    }
  }
}
