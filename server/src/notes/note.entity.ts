import {Column, Entity, ForeignKey, Generated, Index} from 'typeorm';
import {CamelEntity} from '../camels/camel.entity.ts';
import {RaceEntity} from '../races/race.entity.ts';
import {ErasedWithOwner, OwnedRecord} from '../records/owned-record.ts';

@Entity('notes')
@ErasedWithOwner('notes')
@Index('notes_owner_written', ['ownerId', 'createdAt', 'arrival'])
@Index('notes_camel_ratings', ['camelId', 'createdAt', 'arrival', 'rating'])
export class NoteEntity extends OwnedRecord {
  @ForeignKey(() => CamelEntity, {name: 'notes_camel_fk', onDelete: 'CASCADE'})
  @Column('uuid')
  camelId!: string;

  @Index('notes_race')
  @ForeignKey(() => RaceEntity, {name: 'notes_race_fk', onDelete: 'SET NULL'})
  @Column('uuid', {nullable: true})
  raceId!: string | null;

  @Column('smallint')
  rating!: number;

  @Column('text')
  text!: string;

  /** Orders notes that were written at the same time. */
  @Generated('increment')
  @Column('bigint')
  arrival!: string;
}
