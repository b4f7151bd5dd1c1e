import {Column, Entity, PrimaryColumn} from 'typeorm';

export const THROTTLE_TABLE = 'throttle_counts';

/** The columns, and their order, are rate-limiter-flexible's. */
@Entity(THROTTLE_TABLE)
export class ThrottleCountEntity {
  @PrimaryColumn('varchar', {length: 255})
  key!: string;

  @Column('integer', {default: 0})
  points!: number;

  @Column('bigint', {nullable: true})
  expire!: string | null;
}
