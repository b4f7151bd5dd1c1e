/** The only source of the time, in SQL too, so that an entry point can hand in another. */
export class Clock {
  /** Epoch milliseconds. */
  now(): number {
    return Date.now();
  }

  date(): Date {
    return new Date(this.now());
  }
}
