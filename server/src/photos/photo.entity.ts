import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {CamelEntity} from '../camels/camel.entity.ts';

/** A camel's photo in its two sizes, both JPEG. */
@Entity('photos')
export class PhotoEntity {
  @ForeignKey(() => CamelEntity, {name: 'photos_camel_fk', onDelete: 'CASCADE'})
  @PrimaryColumn('uuid')
  camelId!: string;

  @Column('bytea')
  full!: Buffer;

  @Column('bytea')
  thumbnail!: Buffer;
}
