import {bisector} from 'd3-array';
import type {Speeds} from './gaits.ts';

interface Moment {
  t: number;
  speedMs: number;
  alongM: number;
}

const byTime = bisector((moment: Moment) => moment.t);

const after = (from: Moment, t: number, speedMs: number): Moment => ({
  t,
  speedMs,
  alongM: from.alongM + (((from.speedMs + speedMs) / 2) * (t - from.t)) / 1000,
});

/** Exact distance and speed over time. Outside what is planned, it stands still. */
export class Journey {
  private moments: Moment[] = [];

  constructor(private readonly fromM: number) {}

  at(t: number): Moment {
    const index = byTime.right(this.moments, t) - 1;
    const from = this.moments[index];
    const to = this.moments[index + 1];
    if (!from || !to) {
      return {t, speedMs: 0, alongM: from?.alongM ?? this.fromM};
    }
    const share = (t - from.t) / (to.t - from.t);
    return after(from, t, from.speedMs + (to.speedMs - from.speedMs) * share);
  }

  /** Replaces whatever was planned after `t`. Gives the time at which the speeds end. */
  plan(t: number, speeds: Speeds): number {
    let last = this.at(t);
    this.moments = [...this.moments.filter(moment => moment.t < t), last];
    for (const speedMs of speeds) {
      last = after(last, last.t + 1000, speedMs);
      this.moments.push(last);
    }
    return last.t;
  }

  /** When a planned distance is passed. */
  passes(alongM: number): number {
    const index = this.moments.findIndex(moment => moment.alongM >= alongM);
    const from = this.moments[index - 1];
    const to = this.moments[index];
    if (!from || !to) {
      throw new RangeError(`The journey does not pass ${alongM} m`);
    }
    const share = (alongM - from.alongM) / (to.alongM - from.alongM);
    return from.t + (to.t - from.t) * share;
  }
}
