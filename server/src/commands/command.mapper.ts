import type {DeviceCommand} from '@midmar/core';
import {asOf} from './command-life.ts';
import type {CommandRow} from './command.entity.ts';

export const toCommand = (stored: CommandRow, now: number): DeviceCommand => {
  const command = asOf(stored, now);
  const ackAt = command.status === 'acked' ? command.answeredAt : null;
  return {
    id: command.id,
    deviceId: command.deviceId,
    kind: command.kind,
    payload: command.payload,
    status: command.status,
    failure: command.failure,
    createdAt: command.createdAt.toISOString(),
    expiresAt: command.expiresAt.toISOString(),
    ackAt: ackAt?.toISOString() ?? null,
  };
};
