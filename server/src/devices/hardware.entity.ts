import type {DeviceType} from '@midmar/core';
import {Column, Entity, Index, PrimaryColumn} from 'typeorm';

/** A unit in the operator's inventory. It holds nothing of any owner. */
@Entity('hardware')
export class HardwareEntity {
  /** As `foldCode` gives it. */
  @PrimaryColumn('text')
  serial!: string;

  @Column('text')
  type!: DeviceType;

  @Index('hardware_secret', {unique: true})
  @Column('text')
  secretDigest!: string;

  @Column('boolean', {default: false})
  everClaimed!: boolean;

  @Column('timestamptz')
  createdAt!: Date;
}
