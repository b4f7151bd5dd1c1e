import type {RateLimit} from '../platform/throttle.ts';

const QUARTER_HOUR_S = 15 * 60;
const HOUR_S = 60 * 60;

const limit = (name: string, tries: number, perS: number): RateLimit => ({
  name,
  tries,
  perS,
});

export const TRIES_PER_RESET_CODE = 5;

/**
 * Limits by address are generous, because a carrier puts many phones behind one.
 * A pair is one account from one address. Its limit is met before the account's,
 * so a stranger at one address shuts out only that address.
 */
export const ACCOUNT_LIMITS = {
  registrationsByAddress: limit('register', 200, HOUR_S),
  failedSignIns: {
    byAddress: limit('sign-in address', 200, QUARTER_HOUR_S),
    byPair: limit('sign-in pair', 10, QUARTER_HOUR_S),
    byAccount: limit('sign-in account', 50, QUARTER_HOUR_S),
  },
  /** By token, so that a stolen phone cannot stop the owner changing the password. */
  wrongPasswordsByToken: limit('password check', 10, QUARTER_HOUR_S),
  resetMails: {
    byAddress: limit('reset mail address', 100, HOUR_S),
    byPair: limit('reset mail pair', 5, HOUR_S),
    byAccount: limit('reset mail account', 12, HOUR_S),
  },
  wrongResetCodesByAddress: limit('reset code', 100, HOUR_S),
  supportMessagesByAccount: limit('support', 10, HOUR_S),
};
