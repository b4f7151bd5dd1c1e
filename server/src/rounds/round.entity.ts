import type {Status} from '@midmar/core';
import {Column, Entity, ForeignKey, Index} from 'typeorm';
import {RaceEntity} from '../races/race.entity.ts';
import {ErasedWithOwner, OwnedRecord} from '../records/owned-record.ts';

@Entity('rounds')
@ErasedWithOwner('rounds')
@Index('rounds_owner_started', ['ownerId', 'startedAt'])
@Index('rounds_one_live', ['ownerId'], {unique: true, where: `status = 'live'`})
export class RoundEntity extends OwnedRecord {
  @Index('rounds_race')
  @ForeignKey(() => RaceEntity, {name: 'rounds_race_fk', onDelete: 'CASCADE'})
  @Column('uuid')
  raceId!: string;

  @Column('integer')
  order!: number;

  @Column('text')
  name!: string;

  @Column('integer')
  distanceM!: number;

  @Column('uuid', {array: true})
  camelIds!: string[];

  @Column('text')
  status!: Status;

  @Column('timestamptz', {nullable: true})
  startedAt!: Date | null;

  @Column('timestamptz', {nullable: true})
  endedAt!: Date | null;

  /** When a live round finishes if nothing else finishes it. */
  @Column('timestamptz', {nullable: true})
  deadlineAt!: Date | null;

  /** The last `seq` allotted to a point, under this row's lock. */
  @Column('integer', {default: 0})
  lastSeq!: number;

  /** Rises with each transaction that changes a standing. */
  @Column('integer', {default: 0})
  version!: number;
}
