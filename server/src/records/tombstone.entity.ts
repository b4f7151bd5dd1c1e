import {Entity, PrimaryColumn} from 'typeorm';
import {ErasedWithOwner} from './owned-record.ts';

/** The id of a deleted record, kept so that a late or repeated create cannot bring it back. */
@Entity('tombstones')
@ErasedWithOwner('tombstones')
export class TombstoneEntity {
  @PrimaryColumn('uuid')
  ownerId!: string;

  @PrimaryColumn('uuid')
  id!: string;
}
