import type {RaceKind} from '@midmar/core';
import {Column, Entity, Index} from 'typeorm';
import {ErasedWithOwner, OwnedRecord} from '../records/owned-record.ts';

/** Its status is not stored: it follows from its rounds. */
@Entity('races')
@ErasedWithOwner('races')
@Index('races_owner_date', ['ownerId', 'date', 'createdAt'])
export class RaceEntity extends OwnedRecord {
  @Column('text')
  name!: string;

  /** `YYYY-MM-DD`. Text, because the driver would give a date column a time zone. */
  @Column('text')
  date!: string;

  @Column('text')
  track!: string;

  @Column('text')
  kind!: RaceKind;
}
