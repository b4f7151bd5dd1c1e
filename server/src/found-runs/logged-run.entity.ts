import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {FixSourceEntity} from '../fix-log/fix-source.entity.ts';

/** A run in one device's fixes. Its camel is looked up on read, because a swap can sync late. */
@Entity('logged_runs')
export class LoggedRunEntity {
  @ForeignKey(() => FixSourceEntity, {
    name: 'logged_runs_source_fk',
    onDelete: 'CASCADE',
  })
  @PrimaryColumn('integer')
  sourceId!: number;

  @PrimaryColumn('timestamptz')
  endedAt!: Date;

  @Column('timestamptz')
  brokeAt!: Date;

  @Column('double precision')
  distanceM!: number;

  @Column('double precision')
  avgSpeedMs!: number;

  @Column('boolean')
  hasGap!: boolean;
}
