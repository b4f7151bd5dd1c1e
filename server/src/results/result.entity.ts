import type {ResultMark, RunSummary} from '@midmar/core';
import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {RoundEntity} from '../rounds/round.entity.ts';

/** One camel's run in a finished round, with what form and ranking need of that round. */
@Entity('results')
@Index('results_camel_started', ['camelId', 'startedAt'])
@Index('results_owner_started', ['ownerId', 'startedAt'])
// TypeORM cannot describe a covering index.
@Index('results_times', {synchronize: false})
export class ResultEntity implements RunSummary {
  @ForeignKey(() => RoundEntity, {
    name: 'results_round_fk',
    onDelete: 'CASCADE',
  })
  @PrimaryColumn('uuid')
  roundId!: string;

  @PrimaryColumn('uuid')
  camelId!: string;

  @Column('uuid')
  ownerId!: string;

  @Column('timestamptz')
  startedAt!: Date;

  @Column('integer')
  roundDistanceM!: number;

  /** From 1: finishers by time, then the rest by distance. */
  @Column('smallint')
  rank!: number;

  @Column('boolean')
  finished!: boolean;

  /** Finished and unmarked, so that its times can count as bests. */
  @Column('boolean')
  timed!: boolean;

  @Column('double precision')
  totalTimeS!: number;

  @Column('double precision', {nullable: true})
  runningTimeS!: number | null;

  @Column('double precision')
  distanceM!: number;

  @Column('double precision')
  avgSpeedMs!: number;

  @Column('double precision')
  topSpeedMs!: number;

  @Column('double precision', {nullable: true})
  lastKmSpeedMs!: number | null;

  @Column('text', {array: true})
  marks!: ResultMark[];

  @Column('double precision', {array: true})
  splits!: number[];

  @Column('integer', {array: true})
  gapSplits!: number[];

  @Column('json', {nullable: true})
  lastStretch!: RunSummary['lastStretch'];

  @Column('json')
  curve!: RunSummary['curve'];

  @Column('text')
  path!: string;
}
