import {Column, Entity, Index, PrimaryGeneratedColumn} from 'typeorm';

/** Stands in each fix for its device and owner, in 4 bytes instead of 32. It outlives the device. */
@Entity('fix_sources')
export class FixSourceEntity {
  @PrimaryGeneratedColumn()
  id!: number;

  @Index('fix_sources_owner')
  @Column('uuid')
  ownerId!: string;

  @Index('fix_sources_device', {unique: true})
  @Column('uuid')
  deviceId!: string;

  /** Its fixes from here on have still to be searched for runs. */
  @Index('fix_sources_unscanned')
  @Column('timestamptz', {nullable: true})
  unscannedFrom!: Date | null;
}
