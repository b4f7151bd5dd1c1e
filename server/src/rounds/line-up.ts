import {Refusal} from '@midmar/core';
import {difference} from 'es-toolkit';
import {Any, type EntityManager} from 'typeorm';
import {CamelEntity} from '../camels/camel.entity.ts';

/**
 * The camels that may stand in a draft round, in the order given. One that was
 * deleted since an offline edit named it is left out, so the rest of the edit survives.
 */
export const lineUp = async (
  manager: EntityManager,
  ownerId: string,
  camelIds: string[],
): Promise<string[]> => {
  const camels = await manager.find(CamelEntity, {
    select: {id: true, deleted: true},
    where: {ownerId, id: Any(camelIds)},
  });
  if (camels.length < camelIds.length) {
    throw new Refusal('not_found');
  }
  return difference(
    camelIds,
    camels.filter(camel => camel.deleted).map(camel => camel.id),
  );
};
