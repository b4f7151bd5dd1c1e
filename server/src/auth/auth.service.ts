import {randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {
  MAX_DISPLAY_NAME_LENGTH,
  Refusal,
  type Credentials,
  type Registration,
  type SignedIn,
} from '@midmar/core';
import {DataSource, type EntityManager} from 'typeorm';
import {violates} from '../database/failures.ts';
import {Clock} from '../platform/clock.ts';
import {Throttle} from '../platform/throttle.ts';
import {ONE_ACCOUNT_PER_EMAIL, UserEntity} from '../users/user.entity.ts';
import {describeUser} from '../users/user.mapper.ts';
import {ACCOUNT_LIMITS, pairOf} from './limits.ts';
import {slowHashOf, writeWithPassword} from './passwords.ts';
import {SessionsService, type Caller} from './sessions.service.ts';

const nameIn = (email: string) =>
  email.slice(0, Math.min(email.indexOf('@'), MAX_DISPLAY_NAME_LENGTH));

@Injectable()
export class AuthService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly throttle: Throttle,
    private readonly sessions: SessionsService,
  ) {}

  async register(
    {email, password, displayName, language}: Registration,
    address: string,
  ): Promise<SignedIn> {
    await this.throttle.spend(ACCOUNT_LIMITS.registrationsByAddress, address);
    const user = this.database.manager.create(UserEntity, {
      id: randomUUID(),
      createdAt: this.clock.date(),
      email,
      passwordHash: await slowHashOf(password),
      displayName: displayName || nameIn(email),
      language,
      speedUnit: 'kmh',
      notifyRoundStart: true,
      notifyRoundEnd: true,
      notifyLowBattery: true,
    });
    try {
      return await this.database.transaction(async manager => {
        await manager.insert(UserEntity, user);
        return this.admit(manager, user);
      });
    } catch (error) {
      throw violates(error, ONE_ACCOUNT_PER_EMAIL)
        ? new Refusal('email_taken')
        : error;
    }
  }

  signIn({email, password}: Credentials, address: string): Promise<SignedIn> {
    const {throttle} = this;
    const limits = ACCOUNT_LIMITS.failedSignIns;
    const attempt = () =>
      writeWithPassword(
        this.database,
        {account: {email}, password, ifWrong: 'wrong_credentials'},
        (manager, user) => this.admit(manager, user),
      );
    return throttle.countingRefusals(limits.byAddress, address, () =>
      throttle.countingRefusals(limits.byPair, pairOf(email, address), () =>
        throttle.countingRefusals(limits.byAccount, email, attempt),
      ),
    );
  }

  /** The phone's push token goes with its session. */
  signOut(caller: Caller): Promise<void> {
    return this.sessions.revoke(this.database.manager, caller);
  }

  /** Signs in a user who has proved who they are. */
  async admit(manager: EntityManager, user: UserEntity): Promise<SignedIn> {
    return {
      token: await this.sessions.open(manager, user.id),
      user: await describeUser(manager, user),
    };
  }
}
