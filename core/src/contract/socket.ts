import * as z from 'zod';
import {counter} from '../input/fields.ts';
import type {PushMessage} from './push.ts';

export const SOCKET_PATH = '/socket';
export const SOCKET_HEARTBEAT_MS = 20_000;
/** The close code for a missing, wrong or revoked token. */
export const SOCKET_UNAUTHORIZED = 4401;

/** Sent first, as `{event: 'hello', data}`, so that the token is in no URL. */
export const socketHelloSchema = z.object({
  token: z.string().max(200),
  /** The last push message shown. Absent: resume from when this token was issued. */
  afterSeq: counter.optional(),
});
export type SocketHello = z.infer<typeof socketHelloSchema>;

/**
 * Says only that something is worth fetching.
 * `feed`: a live round has new figures. `round`: it started or ended.
 * `device`: one of its commands was acknowledged or failed.
 */
export interface Nudge {
  subject: 'feed' | 'round' | 'device';
  id: string;
}

export type SocketMessage =
  | {event: 'ready' | 'heartbeat'}
  | {event: 'nudge'; data: Nudge}
  | {event: 'push'; data: PushMessage};
