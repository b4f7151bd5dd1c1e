import type {Sex} from '@midmar/core';
import {Column, Entity, Index} from 'typeorm';
import {ErasedWithOwner, OwnedRecord} from '../records/owned-record.ts';

@Entity('camels')
@ErasedWithOwner('camels')
@Index('camels_owner', ['ownerId'])
export class CamelEntity extends OwnedRecord {
  @Column('text')
  name!: string;

  @Column('text')
  sex!: Sex;

  @Column('smallint', {nullable: true})
  birthYear!: number | null;

  @Column('text', {nullable: true})
  breed!: string | null;

  @Column('text', {nullable: true})
  registrationNo!: string | null;

  @Column('text', {nullable: true})
  microchipNo!: string | null;

  @Column('text', {nullable: true})
  ownerLabel!: string | null;

  /** A digest of the photo, so that its address changes whenever it does. */
  @Column('text', {nullable: true})
  photoVersion!: string | null;

  /** The row stays, because results refer to it. */
  @Column('boolean', {default: false})
  deleted!: boolean;

  @Column('timestamptz')
  updatedAt!: Date;
}
