import {PasswordResetEntity} from '../auth/password-reset.entity.ts';
import {SessionEntity} from '../auth/session.entity.ts';
import {CamelEntity} from '../camels/camel.entity.ts';
import {CommandEntity} from '../commands/command.entity.ts';
import {DeviceEntity} from '../devices/device.entity.ts';
import {FittingEntity} from '../devices/fitting.entity.ts';
import {HardwareEntity} from '../devices/hardware.entity.ts';
import {FixSourceEntity} from '../fix-log/fix-source.entity.ts';
import {FixEntity} from '../fix-log/fix.entity.ts';
import {LoggedRunEntity} from '../found-runs/logged-run.entity.ts';
import {RoundEntryEntity} from '../live/round-entry.entity.ts';
import {RoundPointEntity} from '../live/round-point.entity.ts';
import {QueuedMailEntity} from '../mail/queued-mail.entity.ts';
import {NoteEntity} from '../notes/note.entity.ts';
import {PhotoEntity} from '../photos/photo.entity.ts';
import {ThrottleCountEntity} from '../platform/throttle-count.entity.ts';
import {PushFeedEntity} from '../push/push-feed.entity.ts';
import {PushMessageEntity} from '../push/push-message.entity.ts';
import {RaceEntity} from '../races/race.entity.ts';
import {TombstoneEntity} from '../records/tombstone.entity.ts';
import {ResultEntity} from '../results/result.entity.ts';
import {RoundEntity} from '../rounds/round.entity.ts';
import {SupportMessageEntity} from '../support/support-message.entity.ts';
import {UserEntity} from '../users/user.entity.ts';

export const ENTITIES = [
  CamelEntity,
  CommandEntity,
  DeviceEntity,
  FittingEntity,
  FixEntity,
  FixSourceEntity,
  HardwareEntity,
  LoggedRunEntity,
  NoteEntity,
  PasswordResetEntity,
  PhotoEntity,
  PushFeedEntity,
  PushMessageEntity,
  QueuedMailEntity,
  RaceEntity,
  ResultEntity,
  RoundEntity,
  RoundEntryEntity,
  RoundPointEntity,
  SessionEntity,
  SupportMessageEntity,
  ThrottleCountEntity,
  TombstoneEntity,
  UserEntity,
];
