import {hash, verify} from '@node-rs/argon2';
import {Refusal, type ErrorCode} from '@midmar/core';
import type {DataSource, EntityManager} from 'typeorm';
import {writeAsOwner} from '../records/ownership.ts';
import {UserEntity} from '../users/user.entity.ts';
import {PasswordResetEntity} from './password-reset.entity.ts';

interface PasswordCheck {
  account: {id: string} | {email: string};
  password: string;
  ifWrong: ErrorCode;
}

/** The library's defaults are argon2id with 19 MiB and two passes. */
export const slowHashOf = (secret: string): Promise<string> => hash(secret);

/** With nothing to compare against it does the same work, so the time taken tells nothing. */
export const matchesSlowHash = (
  storedHash: string | undefined,
  secret: string,
): Promise<boolean> =>
  storedHash
    ? verify(storedHash, secret)
    : slowHashOf(secret).then(() => false);

/**
 * Writes as the account's owner if the password is theirs. The slow check holds
 * no lock, so a password that was changed in the meantime counts as wrong.
 */
export const writeWithPassword = async <T>(
  database: DataSource,
  {account, password, ifWrong}: PasswordCheck,
  write: (manager: EntityManager, user: UserEntity) => Promise<T>,
): Promise<T> => {
  const checked = await database.manager.findOneBy(UserEntity, account);
  if (!(await matchesSlowHash(checked?.passwordHash, password)) || !checked) {
    throw new Refusal(ifWrong);
  }
  const {id, passwordHash} = checked;
  return writeAsOwner(database, id, async manager => {
    const user = await manager.findOneBy(UserEntity, {id, passwordHash});
    if (!user) {
      throw new Refusal(ifWrong);
    }
    return write(manager, user);
  });
};

/** Also cancels any reset that is under way. */
export const setPassword = async (
  manager: EntityManager,
  ownerId: string,
  password: string,
): Promise<void> => {
  await manager.update(UserEntity, ownerId, {
    passwordHash: await slowHashOf(password),
  });
  await manager.delete(PasswordResetEntity, {ownerId});
};
