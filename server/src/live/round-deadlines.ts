import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {Clock} from '../platform/clock.ts';
import {Sweeper} from '../platform/sweeper.ts';
import {Announcer} from '../push/announcer.ts';
import {finishRound} from './finish-round.ts';
import {lockLiveRound} from './started-round.ts';

const SWEEP_EVERY_MS = 1000;
const OVERDUE = `SELECT id FROM rounds WHERE status = 'live' AND "deadlineAt" <= $1`;

/** Finishes the live rounds that are past their time limit or their wait for backlogs. */
@Injectable()
export class RoundDeadlines {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly announcer: Announcer,
    sweeper: Sweeper,
  ) {
    sweeper.every(SWEEP_EVERY_MS, 'finish overdue rounds', () => this.sweep());
  }

  /** Call it outside a transaction, before anything that depends on whether a round is live. */
  async settle(ownerId: string): Promise<void> {
    const [overdue] = await this.database.query<{id: string}[]>(
      `${OVERDUE} AND "ownerId" = $2`,
      [this.clock.date(), ownerId],
    );
    if (overdue) {
      await this.finish(overdue.id, {skipLocked: false});
    }
  }

  // In a random order, so that a round that keeps failing cannot hold up the others.
  private async sweep(): Promise<void> {
    const overdue = await this.database.query<{id: string}[]>(
      `${OVERDUE} ORDER BY random()`,
      [this.clock.date()],
    );
    for (const {id} of overdue) {
      await this.finish(id, {skipLocked: true});
    }
  }

  private finish(id: string, locking: {skipLocked: boolean}): Promise<void> {
    return this.database.transaction(async manager => {
      const round = await lockLiveRound(manager, id, locking);
      if (round) {
        const ended = await finishRound(manager, round, this.clock.now());
        await this.announcer.announce(manager, [ended]);
      }
    });
  }
}
