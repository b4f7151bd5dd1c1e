import {Injectable} from '@nestjs/common';
import {
  BACKLOG_WAIT_MS,
  Refusal,
  type Round,
  type RoundEnding,
} from '@midmar/core';
import {Any, DataSource, type EntityManager} from 'typeorm';
import {lockDevices} from '../devices/lock-devices.ts';
import {Clock} from '../platform/clock.ts';
import {wake} from '../platform/wakeups.ts';
import {Announcer, type Announcement} from '../push/announcer.ts';
import {findOwned, writeAsOwner} from '../records/ownership.ts';
import {RoundEntity} from '../rounds/round.entity.ts';
import {toRound} from '../rounds/round.mapper.ts';
import {entriesOf} from './entries.ts';
import {finishIfDone, finishRound, stopClock} from './finish-round.ts';
import {RoundDeadlines} from './round-deadlines.ts';
import {startRound} from './start-round.ts';
import {lockLiveRound, nudgeOf, type StartedRound} from './started-round.ts';

const awaitBacklogs = async (
  manager: EntityManager,
  round: StartedRound,
  now: number,
) => {
  if (round.endedAt !== null) {
    return [];
  }
  await stopClock(manager, round, await entriesOf(manager, round), now);
  await manager.update(RoundEntity, round.id, {
    endedAt: new Date(now),
    deadlineAt: new Date(Math.min(now + BACKLOG_WAIT_MS, round.deadlineAt)),
  });
  await wake(manager, [nudgeOf('round', round)]);
  return finishIfDone(manager, round, now);
};

@Injectable()
export class LiveRoundsService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly deadlines: RoundDeadlines,
    private readonly announcer: Announcer,
  ) {}

  start(ownerId: string, id: string): Promise<Round> {
    return this.change(ownerId, id, async (manager, round) => {
      if (round.status === 'finished') {
        throw new Refusal('round_not_draft');
      }
      return round.status === 'draft'
        ? startRound(manager, round, this.clock.now())
        : [];
    });
  }

  end(ownerId: string, id: string, {wait}: RoundEnding): Promise<Round> {
    return this.change(ownerId, id, async (manager, {status, camelIds}) => {
      if (status === 'draft') {
        throw new Refusal('round_not_live');
      }
      // Stopping the clock rewrites entries, which a report reads under its device's lock.
      await lockDevices(manager, {ownerId, camelId: Any(camelIds)});
      const round = await lockLiveRound(manager, id);
      if (!round) {
        return [];
      }
      // The process that started the round may have a clock ahead of this one's.
      const now = Math.max(this.clock.now(), round.startedAt);
      return wait && now < round.deadlineAt
        ? awaitBacklogs(manager, round, now)
        : [await finishRound(manager, round, now)];
    });
  }

  private async change(
    ownerId: string,
    id: string,
    apply: (
      manager: EntityManager,
      round: RoundEntity,
    ) => Promise<Announcement[]>,
  ): Promise<Round> {
    await this.deadlines.settle(ownerId);
    return writeAsOwner(this.database, ownerId, async manager => {
      const find = () => findOwned(manager, RoundEntity, ownerId, id);
      const events = await apply(manager, await find());
      const changed = await find();
      await this.announcer.announce(manager, events);
      return toRound(changed);
    });
  }
}
