import type {DeliveredCommand, DeviceReport} from '@midmar/core';
import {groupBy} from 'es-toolkit';
import type {EntityManager} from 'typeorm';
import {answered, asOf, handedOut, isDue} from './command-life.ts';
import type {CommandRow} from './command.entity.ts';
import {saveCommands} from './save-commands.ts';

interface Collector {
  deviceId: string;
  acks: DeviceReport['acks'];
}

/** SQL that is true if the device whose id is in this column may have something to collect. */
export const hasPendingCommandsSql = (deviceIdColumn: string): string =>
  `EXISTS (SELECT 1 FROM commands WHERE commands."deviceId" = ${deviceIdColumn} AND commands.status = 'pending')`;

/** What is pending, and each newly answered command with all that came after it. */
const findConcerned = (manager: EntityManager, collectors: Collector[]) =>
  manager.query<CommandRow[]>(
    `SELECT * FROM commands WHERE "deviceId" = ANY($1) AND status = 'pending'
     UNION
     SELECT later.* FROM commands named
     JOIN commands later ON later."deviceId" = named."deviceId" AND later.seq >= named.seq
     WHERE named.id = ANY($2) AND named."deviceId" = ANY($1) AND named."answeredAt" IS NULL
     ORDER BY seq`,
    [
      collectors.map(({deviceId}) => deviceId),
      collectors.flatMap(({acks}) => acks.map(ack => ack.id)),
    ],
  );

/** The newest command of each sort that a device carried out decides, whatever order the answers came in. */
const confirm = async (manager: EntityManager, commands: CommandRow[]) => {
  const done = commands.filter(
    ({carriedOut, kind}) => carriedOut && kind !== 'trigger',
  );
  if (done.length === 0) {
    return;
  }
  const states = Object.entries(groupBy(done, ({deviceId}) => deviceId)).map(
    ([id, own]) => {
      const switched = own.findLast(({kind}) => kind !== 'applySettings');
      const applied = own.findLast(({kind}) => kind === 'applySettings');
      return {
        id,
        reporting: switched && switched.kind === 'start',
        settings: applied?.payload,
      };
    },
  );
  await manager.query(
    `UPDATE devices
     SET reporting = coalesce(state.reporting, devices.reporting),
       "confirmedSettings" = coalesce(state.settings, devices."confirmedSettings")
     FROM jsonb_to_recordset($1) state (id uuid, reporting boolean, settings jsonb)
     WHERE devices.id = state.id`,
    [JSON.stringify(states)],
  );
};

/**
 * Takes the devices' answers and hands out what is due, oldest first. The devices
 * must be locked, and each one's commands must go into one reply only.
 */
export const exchangeCommands = async (
  manager: EntityManager,
  collectors: Collector[],
  now: number,
): Promise<Map<string, DeliveredCommand[]>> => {
  const deliveries = new Map<string, DeliveredCommand[]>();
  if (collectors.length === 0) {
    return deliveries;
  }
  const answers = new Map(
    collectors.flatMap(({deviceId, acks}) =>
      acks.map(({id, ok}) => [deviceId + id, ok] as const),
    ),
  );
  const before = await findConcerned(manager, collectors);
  const after = before.map(stored => {
    const {id, deviceId, kind, payload, expiresAt} = stored;
    const ok = answers.get(deviceId + id);
    const current = asOf(stored, now);
    const command = ok === undefined ? current : answered(current, ok, now);
    if (!isDue(command, now)) {
      return command;
    }
    deliveries.set(deviceId, [
      ...(deliveries.get(deviceId) ?? []),
      {id, kind, payload, expiresAt: expiresAt.toISOString()},
    ]);
    return handedOut(command, now);
  });
  await saveCommands(
    manager,
    after.filter((command, index) => command !== before[index]),
  );
  await confirm(manager, after);
  return deliveries;
};
