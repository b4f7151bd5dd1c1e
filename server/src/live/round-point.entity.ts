import {Column, Entity, PrimaryColumn} from 'typeorm';

/** A point of a camel's trail. Within a lane, `seq` rises with `trailIndex`. */
@Entity('round_points')
export class RoundPointEntity {
  @PrimaryColumn('uuid')
  roundId!: string;

  @PrimaryColumn('integer')
  seq!: number;

  @Column('smallint')
  lane!: number;

  @Column('integer')
  trailIndex!: number;

  @Column('timestamptz')
  t!: Date;

  @Column('double precision')
  lat!: number;

  @Column('double precision')
  lng!: number;

  @Column('double precision')
  speedMs!: number;

  @Column('double precision')
  distanceM!: number;
}
