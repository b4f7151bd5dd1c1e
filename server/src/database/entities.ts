import {SessionEntity} from '../auth/session.entity.ts';
import {CamelEntity} from '../camels/camel.entity.ts';
import {DeviceEntity} from '../devices/device.entity.ts';
import {HardwareEntity} from '../devices/hardware.entity.ts';
import {NoteEntity} from '../notes/note.entity.ts';
import {PhotoEntity} from '../photos/photo.entity.ts';
import {ThrottleCountEntity} from '../platform/throttle-count.entity.ts';
import {RaceEntity} from '../races/race.entity.ts';
import {TombstoneEntity} from '../records/tombstone.entity.ts';
import {RoundEntity} from '../rounds/round.entity.ts';
import {SupportMessageEntity} from '../support/support-message.entity.ts';
import {UserEntity} from '../users/user.entity.ts';

export const ENTITIES = [
  CamelEntity,
  DeviceEntity,
  HardwareEntity,
  NoteEntity,
  PhotoEntity,
  RaceEntity,
  RoundEntity,
  SessionEntity,
  SupportMessageEntity,
  ThrottleCountEntity,
  TombstoneEntity,
  UserEntity,
];
