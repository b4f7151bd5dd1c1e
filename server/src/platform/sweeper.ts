import {setTimeout as sleep} from 'node:timers/promises';
import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import {noop} from 'es-toolkit';

interface Sweep {
  name: string;
  pauseMs: number;
  /** Shutdown waits for it, so a long one should stop early. */
  run: (stopping: AbortSignal) => Promise<unknown>;
}

/** Runs recurring work. Every process runs every sweep, so each claims its rows with SKIP LOCKED. */
@Injectable()
export class Sweeper implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(Sweeper.name);
  private readonly sweeps: Sweep[] = [];
  private readonly stopping = new AbortController();
  private loops: Promise<void>[] = [];

  /** Call it from a constructor. The first run is at start. */
  every(pauseMs: number, name: string, run: Sweep['run']): void {
    this.sweeps.push({name, pauseMs, run});
  }

  /** Runs each sweep once, without waiting for its turn. */
  async sweepNow(): Promise<void> {
    for (const sweep of this.sweeps) {
      await sweep.run(this.stopping.signal);
    }
  }

  onApplicationBootstrap(): void {
    this.loops = this.sweeps.map(sweep => this.repeat(sweep));
  }

  async onModuleDestroy(): Promise<void> {
    this.stopping.abort();
    await Promise.all(this.loops);
  }

  private async repeat({name, pauseMs, run}: Sweep): Promise<void> {
    const {signal} = this.stopping;
    while (!signal.aborted) {
      await run(signal).catch((err: unknown) =>
        this.logger.error({msg: 'Sweep failed', sweep: name, err}),
      );
      await sleep(pauseMs, undefined, {signal}).catch(noop);
    }
  }
}
