import {mergeEdit, type EditTime} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import type {EditableRecord} from './editable-record.ts';

/**
 * Writes those of the changes that are newer than the stored fields, to the
 * database and to the loaded entity, and returns them.
 */
export const applyEdit = async <T extends EditableRecord>(
  manager: EntityManager,
  record: T,
  changes: Partial<T>,
  time: EditTime,
): Promise<Partial<T>> => {
  const {winning, stamps} = mergeEdit(record.editStamps, changes, time);
  if (Object.keys(winning).length > 0) {
    const written = {...winning, editStamps: stamps};
    await manager.update<EditableRecord>(
      record.constructor,
      record.id,
      written,
    );
    Object.assign(record, written);
  }
  return winning;
};
