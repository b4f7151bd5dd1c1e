import {Column, Entity, PrimaryColumn} from 'typeorm';

/** One row of the fix log, which is partitioned by UTC day. */
@Entity('fixes')
export class FixEntity {
  @PrimaryColumn('integer')
  sourceId!: number;

  @PrimaryColumn('timestamptz')
  t!: Date;

  @Column('double precision')
  lat!: number;

  @Column('double precision')
  lng!: number;

  @Column('real', {nullable: true})
  speedMs!: number | null;
}
