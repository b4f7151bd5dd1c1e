import type {User} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import {SessionEntity} from '../auth/session.entity.ts';
import type {UserEntity} from './user.entity.ts';

/** The user with the push tokens of all their sign-ins. */
export const describeUser = async (
  manager: EntityManager,
  user: UserEntity,
): Promise<User> => {
  const sessions = await manager.find(SessionEntity, {
    where: {ownerId: user.id},
    order: {createdAt: 'ASC', pushToken: 'ASC'},
  });
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    language: user.language,
    speedUnit: user.speedUnit,
    notifyRoundStart: user.notifyRoundStart,
    notifyRoundEnd: user.notifyRoundEnd,
    notifyLowBattery: user.notifyLowBattery,
    pushTokens: sessions.flatMap(session => session.pushToken ?? []),
    createdAt: user.createdAt.toISOString(),
  };
};
