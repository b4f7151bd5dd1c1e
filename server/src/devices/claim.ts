import {randomUUID} from 'node:crypto';
import {
  DEFAULT_SETTINGS,
  Refusal,
  type DeviceClaim,
  type DeviceType,
  type Language,
} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import {UserEntity} from '../users/user.entity.ts';
import {DeviceEntity} from './device.entity.ts';
import {HardwareEntity} from './hardware.entity.ts';
import {lockUnit} from './inventory.ts';

const TRACKER = {en: 'Tracker', ar: 'جهاز تتبع'};
const TYPE_NAMES: Record<DeviceType, Record<Language, string>> = {
  trackerB: TRACKER,
  trackerBPlus: TRACKER,
  robot: {en: 'Robot jockey', ar: 'راكب آلي'},
  phone: {en: 'Phone', ar: 'هاتف'},
};

const firstFreeName = async (
  manager: EntityManager,
  ownerId: string,
  type: DeviceType,
) => {
  const {language} = await manager.findOneByOrFail(UserEntity, {id: ownerId});
  const devices = await manager.find(DeviceEntity, {
    select: {displayName: true},
    where: {ownerId},
  });
  const taken = new Set(devices.map(device => device.displayName));
  for (let number = 1; ; number++) {
    const name = `${TYPE_NAMES[type][language]} ${number}`;
    if (!taken.has(name)) {
      return name;
    }
  }
};

/** Gives a unit to the owner, or returns their device if it is theirs already. Needs the owner's lock. */
export const claimUnit = async (
  manager: EntityManager,
  ownerId: string,
  {serial, displayName, id = randomUUID()}: DeviceClaim & {id?: string},
  now: Date,
): Promise<DeviceEntity> => {
  const {type, everClaimed} = await lockUnit(manager, serial);
  const claimed = await manager.findOneBy(DeviceEntity, {serial});
  if (claimed) {
    if (claimed.ownerId !== ownerId) {
      throw new Refusal('device_taken');
    }
    return claimed;
  }
  await manager.update(HardwareEntity, serial, {everClaimed: true});
  await manager.insert(DeviceEntity, {
    id,
    ownerId,
    serial,
    type,
    displayName: displayName ?? (await firstFreeName(manager, ownerId, type)),
    settings: DEFAULT_SETTINGS[type],
    // A new unit leaves the factory with the defaults. A used one holds whatever it was last sent.
    confirmedSettings: everClaimed ? {} : DEFAULT_SETTINGS[type],
    takesFixesFrom: everClaimed ? now : null,
    createdAt: now,
  });
  return manager.findOneByOrFail(DeviceEntity, {id});
};
