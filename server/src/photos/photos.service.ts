import {hash} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {
  Refusal,
  type Camel,
  type EditTime,
  type PhotoQuery,
} from '@midmar/core';
import {DataSource} from 'typeorm';
import {CamelEntity} from '../camels/camel.entity.ts';
import {editCamel, findStabledCamel} from '../camels/edit-camel.ts';
import {readCamel} from '../camels/read-camels.ts';
import {writeAsOwner} from '../records/ownership.ts';
import {encodePhoto} from './encode-photo.ts';
import {PhotoEntity} from './photo.entity.ts';

interface StoredPhoto {
  jpeg: Buffer;
  version: string;
}

const versionOf = (jpeg: Buffer) => hash('sha256', jpeg).slice(0, 12);

@Injectable()
export class PhotosService {
  constructor(private readonly database: DataSource) {}

  async get(
    ownerId: string,
    camelId: string,
    size: PhotoQuery['size'],
  ): Promise<StoredPhoto> {
    const photo = await this.database
      .createQueryBuilder(CamelEntity, 'camel')
      .innerJoin(PhotoEntity, 'photo', 'photo.camelId = camel.id')
      .select(`photo.${size}`, 'jpeg')
      .addSelect('camel.photoVersion', 'version')
      .where({id: camelId, ownerId})
      .getRawOne<StoredPhoto>();
    if (!photo) {
      throw new Refusal('not_found');
    }
    return photo;
  }

  /** The photo is one more field of the camel, and null clears it. */
  async set(
    ownerId: string,
    camelId: string,
    upload: Buffer | null,
    time: EditTime,
  ): Promise<Camel> {
    const photo = upload && {camelId, ...(await encodePhoto(upload))};
    const photoVersion = photo && versionOf(photo.full);
    return writeAsOwner(this.database, ownerId, async manager => {
      const camel = await findStabledCamel(manager, ownerId, camelId);
      if (await editCamel(manager, camel, {photoVersion}, time)) {
        await (photo
          ? manager.upsert(PhotoEntity, photo, ['camelId'])
          : manager.delete(PhotoEntity, camelId));
      }
      return readCamel(manager, ownerId, camelId);
    });
  }
}
