import type {PushTarget} from '@midmar/core';
import {Column, Entity, Index, PrimaryColumn} from 'typeorm';
import {ErasedWithOwner} from '../records/owned-record.ts';

@Entity('push_messages')
@ErasedWithOwner('push_messages')
export class PushMessageEntity {
  @PrimaryColumn('uuid')
  ownerId!: string;

  @PrimaryColumn('integer')
  seq!: number;

  @Column('text')
  title!: string;

  @Column('text')
  body!: string;

  @Column('jsonb')
  target!: PushTarget;

  @Index('push_messages_sent')
  @Column('timestamptz')
  sentAt!: Date;
}
