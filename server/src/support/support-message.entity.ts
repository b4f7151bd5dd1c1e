import {Column, Entity, Index, PrimaryColumn} from 'typeorm';
import {ErasedWithOwner} from '../records/owned-record.ts';

@Entity('support_messages')
@ErasedWithOwner('support_messages')
export class SupportMessageEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Index('support_messages_owner')
  @Column('uuid')
  ownerId!: string;

  @Column('text')
  text!: string;

  @Column('text', {nullable: true})
  appVersion!: string | null;

  @Column('timestamptz')
  createdAt!: Date;
}
