import {EventEmitter, once} from 'node:events';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {Refusal} from '@midmar/core';
import {chunk, clamp, TimeoutError, withTimeout, zip} from 'es-toolkit';
import {isOutage} from '../database/failures.ts';
import {unavailable} from '../platform/unavailable.ts';

const LONGEST_PAUSE_MS = 100;
const TURNS_TO_ANSWER = 16;

/** `busy` asks for another try shortly. */
export type Outcome<Reply> = Reply | Refusal | 'busy';

export interface GroupLimits {
  /** The weight of all unanswered jobs, past which a new one is refused. */
  queueWeight: number;
  batchWeight: number;
  /** How long a job may wait for its batch, and then a batch for the database. */
  patienceMs: number;
}

interface Waiter<Job, Reply> {
  job: Job;
  weight: number;
  since: number;
  resolve: (reply: Reply) => void;
  reject: (error: unknown) => void;
}

/** Jobs that arrive while one batch commits form the next. None is answered before its commit. */
export class GroupCommit<Job, Reply extends object> {
  private readonly queue: Waiter<Job, Reply>[] = [];
  private readonly events = new EventEmitter();
  private unansweredWeight = 0;
  private working = false;
  private closed = false;

  /** `commit` runs one transaction, and gives each job's outcome in their order. */
  constructor(
    private readonly commit: (jobs: Job[]) => Promise<Outcome<Reply>[]>,
    private readonly limits: GroupLimits,
  ) {}

  submit(job: Job, weight: number): Promise<Reply> {
    if (
      this.closed ||
      this.unansweredWeight + weight > this.limits.queueWeight
    ) {
      return Promise.reject(unavailable());
    }
    this.unansweredWeight += weight;
    return new Promise((resolve, reject) =>
      this.enqueue({job, weight, since: performance.now(), resolve, reject}),
    );
  }

  /** Refuses new jobs, and resolves once the others are answered. */
  async drain(): Promise<void> {
    this.closed = true;
    if (this.unansweredWeight > 0) {
      await once(this.events, 'idle');
    }
  }

  private enqueue(waiter: Waiter<Job, Reply>): void {
    this.queue.push(waiter);
    if (!this.working) {
      void this.work();
    }
  }

  private async work(): Promise<void> {
    this.working = true;
    while (this.queue.length > 0) {
      await nextTurn();
      await this.run(this.nextBatch());
    }
    this.working = false;
  }

  // By age, so that a job that was put off stays ahead of its sender's later ones.
  private nextBatch(): Waiter<Job, Reply>[] {
    let room = this.limits.batchWeight;
    const last = this.queue
      .sort((a, b) => a.since - b.since)
      .findIndex(({weight}) => (room -= weight) <= 0);
    return this.queue.splice(0, last === -1 ? Infinity : last + 1);
  }

  private async run(waiters: Waiter<Job, Reply>[]): Promise<void> {
    const batch = this.refuseStale(waiters);
    if (batch.length === 0) {
      return;
    }
    try {
      const outcomes = await withTimeout(
        () => this.commit(batch.map(({job}) => job)),
        this.limits.patienceMs,
      );
      void this.concludeAll(zip(batch, outcomes));
    } catch (error) {
      await this.recover(batch, error);
    }
  }

  private refuseStale(waiters: Waiter<Job, Reply>[]): Waiter<Job, Reply>[] {
    const cutoff = performance.now() - this.limits.patienceMs;
    for (const waiter of waiters.filter(({since}) => since <= cutoff)) {
      this.answered(waiter).reject(unavailable());
    }
    return waiters.filter(({since}) => since > cutoff);
  }

  /** Unless the database is at fault, halves the batch until the job that fails is alone. */
  private async recover(
    batch: Waiter<Job, Reply>[],
    error: unknown,
  ): Promise<void> {
    const hung = error instanceof TimeoutError;
    if (hung || isOutage(error) || batch.length === 1) {
      const reason = hung ? unavailable() : error;
      batch.forEach(waiter => this.answered(waiter).reject(reason));
      return;
    }
    for (const half of chunk(batch, Math.ceil(batch.length / 2))) {
      await this.run(half);
    }
  }

  // A few at a time, so that the next batch's statements run while these answers are written.
  private async concludeAll(
    results: [Waiter<Job, Reply>, Outcome<Reply>][],
  ): Promise<void> {
    const perTurn = Math.ceil(results.length / TURNS_TO_ANSWER);
    for (const few of chunk(results, perTurn)) {
      few.forEach(([waiter, outcome]) => this.conclude(waiter, outcome));
      await nextTurn();
    }
  }

  private conclude(waiter: Waiter<Job, Reply>, outcome: Outcome<Reply>): void {
    if (outcome === 'busy') {
      const waitedMs = performance.now() - waiter.since;
      const pauseMs = Math.round(clamp(waitedMs / 4, 1, LONGEST_PAUSE_MS));
      setTimeout(() => this.enqueue(waiter), pauseMs);
    } else if (outcome instanceof Refusal) {
      this.answered(waiter).reject(outcome);
    } else {
      this.answered(waiter).resolve(outcome);
    }
  }

  private answered(waiter: Waiter<Job, Reply>): Waiter<Job, Reply> {
    this.unansweredWeight -= waiter.weight;
    if (this.unansweredWeight === 0) {
      this.events.emit('idle');
    }
    return waiter;
  }
}
