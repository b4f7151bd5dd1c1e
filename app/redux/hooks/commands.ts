import {skipToken} from '@reduxjs/toolkit/query';
import type {MaybeId} from '../../models/records';
import {readsApi} from '../slices/readsApi';
import {useRead} from './useRead';

/** The socket tells of an answer at once. This is for when it is down. */
const PENDING_POLL_MS = 1000;

/** Newest first, kept current while one is pending. */
export const useRecentCommands = (deviceId: MaybeId) => {
  const query = readsApi.useRecentCommandsQuery(deviceId ?? skipToken);
  const commands = query.currentData;
  const isPending = commands?.some(({status}) => status === 'pending');
  return useRead(query, commands, {
    pollMs: isPending ? PENDING_POLL_MS : undefined,
  });
};

/** One command, followed until it is acknowledged or has failed. */
export const useCommand = (commandId: MaybeId) => {
  const query = readsApi.useCommandQuery(commandId ?? skipToken);
  const command = query.currentData;
  return useRead(query, command, {
    pollMs: PENDING_POLL_MS,
    isFinal: command && command.status !== 'pending',
  });
};
