import type {DeviceSettings, DeviceType} from '@midmar/core';
import {Column, Entity, ForeignKey, Index} from 'typeorm';
import {CamelEntity} from '../camels/camel.entity.ts';
import {ErasedWithOwner, OwnedRecord} from '../records/owned-record.ts';
import {HardwareEntity} from './hardware.entity.ts';

/** One owner's claim on a unit. Each claim is a new row, so a resold unit brings nothing along. */
@Entity('devices')
@ErasedWithOwner('devices')
@Index('devices_owner', ['ownerId'])
export class DeviceEntity extends OwnedRecord {
  @Index('devices_serial', {unique: true})
  @ForeignKey(() => HardwareEntity, {name: 'devices_hardware_fk'})
  @Column('text')
  serial!: string;

  @Column('text')
  type!: DeviceType;

  @Column('text')
  displayName!: string;

  @Index('devices_camel', {unique: true})
  @ForeignKey(() => CamelEntity, {
    name: 'devices_camel_fk',
    onDelete: 'SET NULL',
  })
  @Column('uuid', {nullable: true})
  camelId!: string | null;

  /** Set on a unit that was claimed before, whose buffer may hold where that owner went. */
  @Column('timestamptz', {nullable: true})
  takesFixesFrom!: Date | null;

  @Column('jsonb')
  settings!: DeviceSettings;

  @Column('jsonb')
  confirmedSettings!: DeviceSettings;

  @Column('boolean', {default: true})
  reporting!: boolean;

  @Column('smallint', {nullable: true})
  batteryPct!: number | null;

  /** Whether the owner has been told of this discharge. */
  @Column('boolean', {default: false})
  lowBatteryTold!: boolean;

  @Column('timestamptz', {nullable: true})
  lastSeenAt!: Date | null;

  @Column('timestamptz', {nullable: true})
  lastFixAt!: Date | null;

  @Column('double precision', {nullable: true})
  lastLat!: number | null;

  @Column('double precision', {nullable: true})
  lastLng!: number | null;

  /** Its oldest fix since the last `markUnscanned`. */
  @Column('timestamptz', {nullable: true})
  unscannedFrom!: Date | null;

  /** How much of its burst of reports was spent as of `lastSeenAt`. */
  @Column('real', {default: 0})
  burstSpent!: number;
}
