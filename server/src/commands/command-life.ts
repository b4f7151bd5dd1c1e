import {
  COMMAND_TIMEOUT_MS,
  type CommandFailure,
  type CommandKind,
} from '@midmar/core';
import {isEqual} from 'es-toolkit';
import type {CommandRow} from './command.entity.ts';

/** A reply can be lost, so a command that is safe to repeat is handed out again after this. */
export const REDELIVER_AFTER_MS = 2000;

const OPPOSITES: Partial<Record<CommandKind, CommandKind>> = {
  start: 'stop',
  stop: 'start',
};

export const failed = (
  command: CommandRow,
  failure: CommandFailure,
): CommandRow => ({...command, status: 'failed', failure});

/** The command as it stands at a time, whether or not the sweep has come by. */
export const asOf = (command: CommandRow, now: number): CommandRow => {
  if (command.status !== 'pending' || now < command.deadlineAt.getTime()) {
    return command;
  }
  if (!command.deliveredAt) {
    return failed(command, 'not_delivered');
  }
  return failed(
    command,
    command.kind === 'trigger' ? 'may_have_fired' : 'not_acknowledged',
  );
};

/** The first answer counts. A late one leaves the command failed, but still says what the device did. */
export const answered = (
  command: CommandRow,
  ok: boolean,
  now: number,
): CommandRow => {
  const withAnswer = {...command, answeredAt: new Date(now), carriedOut: ok};
  if (command.status !== 'pending') {
    return command.deliveredAt && !command.answeredAt ? withAnswer : command;
  }
  return ok
    ? {...withAnswer, status: 'acked'}
    : failed(withAnswer, 'refused_by_device');
};

export const isDue = (
  {status, kind, deliveredAt}: CommandRow,
  now: number,
): boolean =>
  status === 'pending' &&
  (!deliveredAt ||
    (kind !== 'trigger' && now - deliveredAt.getTime() >= REDELIVER_AFTER_MS));

/** Once collected, a trigger has as long as any other command for its answer to come. */
export const handedOut = (command: CommandRow, now: number): CommandRow => ({
  ...command,
  deliveredAt: new Date(now),
  deadlineAt: new Date(command.createdAt.getTime() + COMMAND_TIMEOUT_MS),
});

export const contradicts = (newer: CommandRow, older: CommandRow): boolean =>
  newer.kind === 'applySettings'
    ? older.kind === newer.kind && !isEqual(older.payload, newer.payload)
    : older.kind === OPPOSITES[newer.kind];
