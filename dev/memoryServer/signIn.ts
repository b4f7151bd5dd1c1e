import {randomUUID} from 'node:crypto';
import * as core from '@midmar/core';
import {applyEdit, createAccount, type Account} from './account.ts';
import {iso, read, type Call, type Routes} from './routing.ts';

/** Accounts and their tokens. A password reset needs mail, so only the real server has it. */
export const createSignIn = () => {
  const accounts = new Map<string, Account>();
  const tokens = new Map<string, Account>();
  const usedIds = new Set<string>();

  const admit = (account: Account) => {
    const token = randomUUID();
    tokens.set(token, account);
    return {token, user: account.user};
  };

  const revokeTokens = (account: Account, except?: string) =>
    tokens.forEach((holder, token) => {
      if (holder === account && token !== except) {
        tokens.delete(token);
      }
    });

  const checkPassword = (account: Account, password: string) => {
    if (password !== account.password) {
      throw new core.Refusal('wrong_password');
    }
  };

  const openRoutes: Record<string, (call: Call) => unknown> = {
    'GET /health/live': () => ({status: 'ok'}),
    'POST /auth/register': ({input, now}) => {
      const {email, password, displayName, language} = read(
        core.registrationSchema,
        input,
      );
      if (accounts.has(email)) {
        throw new core.Refusal('email_taken');
      }
      const user: core.User = {
        id: randomUUID(),
        email,
        displayName: displayName || email.replace(/@.*/, ''),
        language,
        speedUnit: 'kmh',
        notifyRoundStart: true,
        notifyRoundEnd: true,
        notifyLowBattery: true,
        pushTokens: [],
        createdAt: iso(now),
      };
      const account = createAccount(user, password, usedIds);
      accounts.set(email, account);
      return admit(account);
    },
    'POST /auth/login': ({input}) => {
      const {email, password} = read(core.credentialsSchema, input);
      const account = accounts.get(email);
      if (account?.password !== password) {
        throw new core.Refusal('wrong_credentials');
      }
      return admit(account);
    },
  };

  const routes: Routes = {
    'POST /auth/logout': (_account, {token}) => {
      tokens.delete(token);
    },
    'GET /me': ({user}) => user,
    'PUT /me': ({user}, {input, time}) =>
      applyEdit(user, read(core.userChangesSchema, input), time),
    'PUT /me/push-token': ({user}, {input}) => {
      const {token} = read(core.pushRegistrationSchema, input);
      user.pushTokens = [...new Set([...user.pushTokens, token])];
    },
    'POST /me/password': (account, {input, token}) => {
      const change = read(core.passwordChangeSchema, input);
      checkPassword(account, change.currentPassword);
      account.password = change.newPassword;
      revokeTokens(account, token);
    },
    'POST /me/erase': (account, {input}) => {
      checkPassword(account, read(core.accountErasureSchema, input).password);
      accounts.delete(account.user.email);
      revokeTokens(account);
    },
    'POST /support': ({supportMessages, user}, {input, time}) => {
      const message = read(core.newSupportMessageSchema, input);
      return supportMessages.create(message, () => ({
        userId: user.id,
        text: message.text,
        createdAt: iso(time.at),
      }));
    },
  };

  const holderOf = (token: string) => {
    const account = tokens.get(token);
    if (!account) {
      throw new core.Refusal('unauthorized');
    }
    return account;
  };

  return {accounts, openRoutes, routes, holderOf, revokeTokens};
};
