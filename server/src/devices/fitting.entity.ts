import {Column, Entity, Index, PrimaryColumn} from 'typeorm';
import {ErasedWithOwner} from '../records/owned-record.ts';

/**
 * A swap and how long it held, as `fittingsOf` gives it: the camel wore the
 * device from `at` up to, and not including, `until`.
 */
@Entity('fittings')
@ErasedWithOwner('fittings')
@Index('fittings_owner', ['ownerId', 'until'])
@Index('fittings_device', ['deviceId', 'until'])
@Index('fittings_camel', ['camelId', 'until'])
export class FittingEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  ownerId!: string;

  /** No foreign key, because the history outlives the device's row. */
  @Column('uuid', {nullable: true})
  deviceId!: string | null;

  @Column('uuid', {nullable: true})
  camelId!: string | null;

  @Column('timestamptz')
  at!: Date;

  @Column('timestamptz', {nullable: true})
  until!: Date | null;
}
