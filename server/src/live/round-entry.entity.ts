import type {RunState} from '@midmar/core';
import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {RoundEntity} from '../rounds/round.entity.ts';

/** A camel in a started round, with the device that it wore at Start. */
@Entity('round_entries')
export class RoundEntryEntity {
  @ForeignKey(() => RoundEntity, {
    name: 'round_entries_round_fk',
    onDelete: 'CASCADE',
  })
  @PrimaryColumn('uuid')
  roundId!: string;

  @PrimaryColumn('uuid')
  deviceId!: string;

  @Column('uuid')
  camelId!: string;

  /** The camel's index in the round's `camelIds`. */
  @Column('smallint')
  lane!: number;

  /** The round's version when this entry last changed. */
  @Column('integer')
  version!: number;

  @Column('json')
  state!: RunState;
}
