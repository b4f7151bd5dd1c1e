import {Clock} from '../../src/platform/clock.ts';

/** Stands still until it is moved. */
export class ManualClock extends Clock {
  private time = Date.now();

  override now() {
    return this.time;
  }

  advance(ms: number) {
    this.time += ms;
  }
}
