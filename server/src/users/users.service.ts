import {Injectable} from '@nestjs/common';
import {
  Refusal,
  type AccountErasure,
  type EditTime,
  type PasswordChange,
  type User,
  type UserChanges,
} from '@midmar/core';
import {DataSource, Not, type EntityManager} from 'typeorm';
import {ACCOUNT_LIMITS} from '../auth/limits.ts';
import {setPassword, writeWithPassword} from '../auth/passwords.ts';
import {SessionsService, type Caller} from '../auth/sessions.service.ts';
import {Throttle} from '../platform/throttle.ts';
import {applyEdit} from '../records/apply-edit.ts';
import {writeAsOwner} from '../records/ownership.ts';
import {eraseAccount} from './erase-account.ts';
import {UserEntity} from './user.entity.ts';
import {describeUser} from './user.mapper.ts';

const findUser = async (manager: EntityManager, id: string) => {
  const user = await manager.findOneBy(UserEntity, {id});
  if (!user) {
    throw new Refusal('unauthorized');
  }
  return user;
};

@Injectable()
export class UsersService {
  constructor(
    private readonly database: DataSource,
    private readonly throttle: Throttle,
    private readonly sessions: SessionsService,
  ) {}

  async get(id: string): Promise<User> {
    const {manager} = this.database;
    return describeUser(manager, await findUser(manager, id));
  }

  update(id: string, changes: UserChanges, time: EditTime): Promise<User> {
    return writeAsOwner(this.database, id, async manager => {
      const user = await findUser(manager, id);
      await applyEdit(manager, user, changes, time);
      return describeUser(manager, user);
    });
  }

  /** Ends every sign-in but the caller's. */
  changePassword(caller: Caller, body: PasswordChange): Promise<void> {
    const {ownerId, tokenDigest} = caller;
    return this.confirmedBy(caller, body.currentPassword, async manager => {
      await setPassword(manager, ownerId, body.newPassword);
      await this.sessions.revoke(manager, {
        ownerId,
        tokenDigest: Not(tokenDigest),
      });
    });
  }

  erase(caller: Caller, {password}: AccountErasure): Promise<void> {
    const {ownerId} = caller;
    return this.confirmedBy(caller, password, async manager => {
      await this.sessions.revoke(manager, {ownerId});
      await eraseAccount(manager, ownerId);
    });
  }

  private confirmedBy(
    {ownerId, tokenDigest}: Caller,
    password: string,
    write: (manager: EntityManager) => Promise<void>,
  ): Promise<void> {
    return this.throttle.countingRefusals(
      ACCOUNT_LIMITS.wrongPasswordsByToken,
      tokenDigest,
      () =>
        writeWithPassword(
          this.database,
          {account: {id: ownerId}, password, ifWrong: 'wrong_password'},
          write,
        ),
    );
  }
}
