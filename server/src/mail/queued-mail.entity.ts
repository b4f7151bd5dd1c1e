import {Column, Entity, Index, PrimaryColumn} from 'typeorm';
import {ErasedWithOwner} from '../records/owned-record.ts';

export type MailKind = 'passwordReset' | 'supportMessage';

/** A mail that is owed. It holds no text, so no reset code ever lies here in clear. */
@Entity('queued_mail')
@ErasedWithOwner('queued_mail')
@Index('queued_mail_about', ['kind', 'aboutId'], {unique: true})
export class QueuedMailEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  ownerId!: string;

  @Column('text')
  kind!: MailKind;

  /** The record that the mail is composed from when it is sent. */
  @Column('uuid')
  aboutId!: string;

  @Column('integer')
  failures!: number;

  @Index('queued_mail_due')
  @Column('timestamptz')
  dueAt!: Date;

  @Column('timestamptz')
  createdAt!: Date;
}
