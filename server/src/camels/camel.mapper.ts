import type {Camel} from '@midmar/core';
import type {CamelEntity} from './camel.entity.ts';

export type CamelRow = Omit<Camel, 'photoUrl'> &
  Pick<CamelEntity, 'photoVersion'>;

export const toCamel = (row: CamelRow): Camel => ({
  id: row.id,
  ownerId: row.ownerId,
  name: row.name,
  photoUrl: row.photoVersion && `/camels/${row.id}/photo?v=${row.photoVersion}`,
  sex: row.sex,
  birthYear: row.birthYear,
  breed: row.breed,
  registrationNo: row.registrationNo,
  microchipNo: row.microchipNo,
  ownerLabel: row.ownerLabel,
  deviceId: row.deviceId,
  latestRating: row.latestRating,
  averageRating: row.averageRating,
  noteCount: row.noteCount,
  deleted: row.deleted,
  createdAt: row.createdAt,
  updatedAt: row.updatedAt,
});
