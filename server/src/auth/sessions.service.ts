import {randomBytes} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager, type FindOptionsWhere} from 'typeorm';
import {Clock} from '../platform/clock.ts';
import {digestOf} from '../platform/secrets.ts';
import {wake} from '../platform/wakeups.ts';
import {SessionEntity} from './session.entity.ts';

/** Tells a sign-in token from a device's secret without a lookup. */
export const SESSION_TOKEN_PREFIX = 'session_';

export type Caller = Pick<SessionEntity, 'ownerId' | 'tokenDigest'>;

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
  ) {}

  /** Returns the token, of which only a digest is stored. */
  async open(manager: EntityManager, ownerId: string): Promise<string> {
    const token = SESSION_TOKEN_PREFIX + randomBytes(32).toString('base64url');
    await manager.insert(SessionEntity, {
      tokenDigest: digestOf(token),
      ownerId,
      createdAt: this.clock.date(),
    });
    return token;
  }

  async callerOf(token: string): Promise<Caller | undefined> {
    const [caller] = await this.database.query<Caller[]>(
      'SELECT "ownerId", "tokenDigest" FROM sessions WHERE "tokenDigest" = $1',
      [digestOf(token)],
    );
    return caller;
  }

  /** A push token names a phone, so it leaves whichever session had it before. */
  takePushToken({tokenDigest}: Caller, pushToken: string): Promise<void> {
    return this.database.transaction(async manager => {
      await manager.query(
        `SELECT pg_advisory_xact_lock(hashtext('push token'), hashtext($1))`,
        [pushToken],
      );
      await manager.update(SessionEntity, {pushToken}, {pushToken: null});
      await manager.update(SessionEntity, {tokenDigest}, {pushToken});
    });
  }

  /** Revokes the matching sessions, and wakes the owner's sockets so that theirs close. */
  async revoke(
    manager: EntityManager,
    where: FindOptionsWhere<SessionEntity> & {ownerId: string},
  ): Promise<void> {
    await manager.delete(SessionEntity, where);
    await wake(manager, [{to: where.ownerId}]);
  }
}
