import type {
  CommandFailure,
  CommandKind,
  DeviceCommand,
  DeviceSettings,
} from '@midmar/core';
import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {DeviceEntity} from '../devices/device.entity.ts';

/** Written only under its device's lock. */
@Entity('commands')
@Index('commands_device', ['deviceId', 'seq'], {unique: true})
@Index('commands_pending', ['deviceId'], {where: `status = 'pending'`})
export class CommandEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  ownerId!: string;

  @ForeignKey(() => DeviceEntity, {
    name: 'commands_device_fk',
    onDelete: 'CASCADE',
  })
  @Column('uuid')
  deviceId!: string;

  /** Its place among its device's commands. */
  @Column('integer')
  seq!: number;

  @Column('text')
  kind!: CommandKind;

  @Column('jsonb')
  payload!: DeviceSettings;

  @Column('text')
  status!: DeviceCommand['status'];

  @Column('text', {nullable: true})
  failure!: CommandFailure | null;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('timestamptz')
  expiresAt!: Date;

  /** When it fails if it is still pending. */
  @Column('timestamptz')
  deadlineAt!: Date;

  /** When it was last handed out. */
  @Column('timestamptz', {nullable: true})
  deliveredAt!: Date | null;

  /** When the device's answer came, which may be after the command failed. */
  @Column('timestamptz', {nullable: true})
  answeredAt!: Date | null;

  @Column('boolean')
  carriedOut!: boolean;
}

/** A command as plain data. Each step of its life makes a new one. */
export type CommandRow = Readonly<CommandEntity>;
