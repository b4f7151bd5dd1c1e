import {Column, Entity, Index, PrimaryColumn} from 'typeorm';
import {ErasedWithOwner} from '../records/owned-record.ts';

/** One sign-in on one phone. */
@Entity('sessions')
@ErasedWithOwner('sessions')
export class SessionEntity {
  @PrimaryColumn('text')
  tokenDigest!: string;

  @Index('sessions_owner')
  @Column('uuid')
  ownerId!: string;

  @Index('sessions_push_token', {unique: true})
  @Column('text', {nullable: true})
  pushToken!: string | null;

  @Column('timestamptz')
  createdAt!: Date;
}
