import {Clock} from '@midmar/server';

/** Ticks as the real clock does, from whatever time it is set to. */
export class SettableClock extends Clock {
  offsetMs = 0;

  override now(): number {
    return Date.now() + this.offsetMs;
  }

  set(time: number): void {
    this.offsetMs = Math.round(time) - Date.now();
  }
}
