import {Inject, Injectable} from '@nestjs/common';
import type {PushTarget} from '@midmar/core';
import {In, type EntityManager} from 'typeorm';
import {STAND_INS, type StandIns} from '../platform/stand-ins.ts';
import {UserEntity} from '../users/user.entity.ts';
import {PushFeed} from './push-feed.ts';
import {WORDING} from './wording.ts';

export type Announcement =
  | {
      kind: 'roundStarted' | 'roundEnded';
      round: {id: string; ownerId: string; raceId: string; name: string};
    }
  | {
      kind: 'batteryLow';
      device: {id: string; ownerId: string; batteryPct: number};
    };

const TOGGLES = {
  roundStarted: 'notifyRoundStart',
  roundEnded: 'notifyRoundEnd',
  batteryLow: 'notifyLowBattery',
} as const;

const ownerOf = (event: Announcement) =>
  (event.kind === 'batteryLow' ? event.device : event.round).ownerId;

/** The device or the race whose name opens the message's body. */
const namedIdOf = (event: Announcement) =>
  event.kind === 'batteryLow' ? event.device.id : event.round.raceId;

const targetOf = (event: Announcement): PushTarget =>
  event.kind === 'batteryLow'
    ? {screen: 'device', deviceId: event.device.id}
    : {
        screen: event.kind === 'roundStarted' ? 'liveRace' : 'raceResults',
        raceId: event.round.raceId,
        roundId: event.round.id,
      };

/** By owner too, since one owner's race may have the id of another's device. */
const findNames = async (manager: EntityManager, events: Announcement[]) => {
  const rows = await manager.query<
    {ownerId: string; id: string; name: string}[]
  >(
    `SELECT "ownerId", id, name FROM races WHERE id = ANY($1)
     UNION ALL SELECT "ownerId", id, "displayName" FROM devices WHERE id = ANY($1)`,
    [events.map(namedIdOf)],
  );
  const names = new Map(rows.map(row => [row.ownerId + row.id, row.name]));
  return (event: Announcement) => names.get(ownerOf(event) + namedIdOf(event));
};

/** Tells owners of events, in their language, if they have asked to be told. */
@Injectable()
export class Announcer {
  constructor(
    private readonly feed: PushFeed,
    @Inject(STAND_INS) private readonly standIns: StandIns,
  ) {}

  /** Call it once, last in the transaction that made the events: it locks push feeds, in owner order. */
  async announce(
    manager: EntityManager,
    events: Announcement[],
  ): Promise<void> {
    if (events.length === 0) {
      return;
    }
    const sender = this.standIns.push ?? this.feed.senderIn(manager);
    const nameOf = await findNames(manager, events);
    const owners = await manager.find(UserEntity, {
      where: {id: In(events.map(ownerOf))},
      order: {id: 'ASC'},
    });
    for (const owner of owners) {
      const wording = WORDING[owner.language];
      const wanted = events.filter(
        event => ownerOf(event) === owner.id && owner[TOGGLES[event.kind]],
      );
      for (const event of wanted) {
        const detail =
          event.kind === 'batteryLow'
            ? wording.charge(event.device.batteryPct)
            : event.round.name;
        await sender.send(
          owner.id,
          wording[event.kind],
          [...new Set([nameOf(event), detail])].join(' · '),
          targetOf(event),
        );
      }
    }
  }
}
