import type {EditStamps} from '@midmar/core';
import {Column, PrimaryColumn} from 'typeorm';

/** A record that phones edit, perhaps offline. */
export abstract class EditableRecord {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('jsonb', {default: {}})
  editStamps!: EditStamps;
}
