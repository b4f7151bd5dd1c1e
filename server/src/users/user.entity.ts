import type {Language, SpeedUnit} from '@midmar/core';
import {Column, Entity, Index} from 'typeorm';
import {EditableRecord} from '../records/editable-record.ts';

export const ONE_ACCOUNT_PER_EMAIL = 'users_email';

@Entity('users')
export class UserEntity extends EditableRecord {
  @Index(ONE_ACCOUNT_PER_EMAIL, {unique: true})
  @Column('text')
  email!: string;

  @Column('text')
  passwordHash!: string;

  @Column('text')
  displayName!: string;

  @Column('text')
  language!: Language;

  @Column('text')
  speedUnit!: SpeedUnit;

  @Column('boolean')
  notifyRoundStart!: boolean;

  @Column('boolean')
  notifyRoundEnd!: boolean;

  @Column('boolean')
  notifyLowBattery!: boolean;
}
