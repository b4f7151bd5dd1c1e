import {uniqBy} from 'es-toolkit';
import type {EntityManager} from 'typeorm';
import {wake} from '../platform/wakeups.ts';
import type {CommandRow} from './command.entity.ts';

/** Stores changed commands, and nudges the owners of those that are no longer pending. */
export const saveCommands = async (
  manager: EntityManager,
  commands: CommandRow[],
): Promise<void> => {
  if (commands.length === 0) {
    return;
  }
  await manager.query(
    `UPDATE commands
     SET (payload, status, failure, "deadlineAt", "deliveredAt", "answeredAt", "carriedOut") =
       (c.payload, c.status, c.failure, c."deadlineAt", c."deliveredAt", c."answeredAt", c."carriedOut")
     FROM jsonb_populate_recordset(NULL::commands, $1) c
     WHERE commands.id = c.id`,
    [JSON.stringify(commands)],
  );
  const settled = commands.filter(command => command.status !== 'pending');
  await wake(
    manager,
    uniqBy(settled, command => command.deviceId).map(({ownerId, deviceId}) => ({
      to: ownerId,
      nudge: {subject: 'device', id: deviceId},
    })),
  );
};
