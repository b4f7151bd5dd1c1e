import {randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {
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
import {ACCOUNT_LIMITS} from './limits.ts';
import {hashPassword, matchesPassword} from './passwords.ts';
import {SessionsService} from './sessions.service.ts';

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
    const user: UserEntity = {
      id: randomUUID(),
      createdAt: this.clock.date(),
      editStamps: {},
      email,
      passwordHash: await hashPassword(password),
      displayName: displayName || email.slice(0, email.indexOf('@')),
      language,
      speedUnit: 'kmh',
      notifyRoundStart: true,
      notifyRoundEnd: true,
      notifyLowBattery: true,
    };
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

  async signIn({email, password}: Credentials): Promise<SignedIn> {
    const user = await this.database.manager.findOneBy(UserEntity, {email});
    if (!(await matchesPassword(user?.passwordHash, password)) || !user) {
      throw new Refusal('wrong_credentials');
    }
    return this.admit(this.database.manager, user);
  }

  private async admit(
    manager: EntityManager,
    user: UserEntity,
  ): Promise<SignedIn> {
    return {
      token: await this.sessions.open(manager, user.id),
      user: await describeUser(manager, user),
    };
  }
}
