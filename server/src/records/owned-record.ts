import {Column, ForeignKey} from 'typeorm';
import {UserEntity} from '../users/user.entity.ts';
import {EditableRecord} from './editable-record.ts';

export abstract class OwnedRecord extends EditableRecord {
  @Column('uuid')
  ownerId!: string;
}

/** Ties a table's `ownerId` to the account, so that erasing the account erases its rows. */
export const ErasedWithOwner = (table: string): ClassDecorator =>
  ForeignKey(() => UserEntity, ['ownerId'], ['id'], {
    name: `${table}_owner_fk`,
    onDelete: 'CASCADE',
  });
