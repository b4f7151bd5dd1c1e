import type {EntityManager} from 'typeorm';

export interface ScanScope {
  /** Absent: every device. */
  deviceIds?: string[];
  /** Only devices with an unscanned fix from before this. */
  before?: Date;
}

export const inScanScopeSql = (deviceId: string): string =>
  `"unscannedFrom" < coalesce($2::timestamptz, 'infinity') AND ($1::uuid[] IS NULL OR ${deviceId} = ANY($1))`;

/**
 * A report notes its oldest new fix on the device's row, which it writes anyway. This moves that
 * note to the log's own row, which a scan can hold without delaying reports and which outlives the device.
 */
export const markUnscanned = async (
  manager: EntityManager,
  {deviceIds, before}: ScanScope,
): Promise<void> => {
  await manager.query(
    `WITH noted AS (
       SELECT id, "unscannedFrom" FROM devices WHERE ${inScanScopeSql('id')}
       ORDER BY id FOR NO KEY UPDATE ${deviceIds ? '' : 'SKIP LOCKED'}
     ), cleared AS (
       UPDATE devices SET "unscannedFrom" = NULL FROM noted WHERE devices.id = noted.id
     )
     UPDATE fix_sources source SET "unscannedFrom" = least(source."unscannedFrom", noted."unscannedFrom")
     FROM noted WHERE "deviceId" = noted.id`,
    [deviceIds, before],
  );
};
