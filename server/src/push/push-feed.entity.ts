import {Column, Entity, PrimaryColumn} from 'typeorm';
import {ErasedWithOwner} from '../records/owned-record.ts';

/** Its lock makes a user's messages commit in the order of their `seq`, so that a cursor skips none. */
@Entity('push_feeds')
@ErasedWithOwner('push_feeds')
export class PushFeedEntity {
  @PrimaryColumn('uuid')
  ownerId!: string;

  @Column('integer')
  lastSeq!: number;
}
