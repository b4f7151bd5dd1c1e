import {Mutex} from 'es-toolkit';
import {unavailable} from './unavailable.ts';

const PATIENCE_MS = 10_000;

/** Runs work with the same key one at a time, within this process. */
export class Turns {
  private readonly lines = new Map<string, Mutex>();

  /** Work whose turn comes too late is refused, so that a line cannot grow through an outage. */
  async take<T>(key: string, work: () => Promise<T>): Promise<T> {
    const since = performance.now();
    const line = this.lines.get(key) ?? new Mutex();
    this.lines.set(key, line);
    await line.acquire();
    try {
      if (performance.now() - since > PATIENCE_MS) {
        throw unavailable();
      }
      return await work();
    } finally {
      line.release();
      if (!line.isLocked) {
        this.lines.delete(key);
      }
    }
  }
}
