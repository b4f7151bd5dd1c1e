import {Entity, Index, PrimaryColumn} from 'typeorm';
import {ErasedWithOwner} from './owned-record.ts';

/** The id of a deleted record, kept so that a late or repeated create cannot bring it back. */
@Entity('tombstones')
@ErasedWithOwner('tombstones')
export class TombstoneEntity {
  @PrimaryColumn('uuid')
  ownerId!: string;

  @Index('tombstones_id')
  @PrimaryColumn('uuid')
  id!: string;
}
