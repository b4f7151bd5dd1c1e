import {Column, Entity, PrimaryColumn} from 'typeorm';
import {ErasedWithOwner} from '../records/owned-record.ts';

/** An account's open request for a reset. It has no code until its mail is sent. */
@Entity('password_resets')
@ErasedWithOwner('password_resets')
export class PasswordResetEntity {
  @PrimaryColumn('uuid')
  ownerId!: string;

  @Column('text', {nullable: true})
  codeHash!: string | null;

  @Column('timestamptz', {nullable: true})
  expiresAt!: Date | null;
}
