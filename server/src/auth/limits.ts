import {RESET_CODE_LIFE_MIN} from '@midmar/core';
import type {RateLimit} from '../platform/throttle.ts';

const QUARTER_HOUR_S = 15 * 60;
const HOUR_S = 60 * 60;
const RESET_CODE_LIFE_S = RESET_CODE_LIFE_MIN * 60;

const limit = (name: string, tries: number, perS: number): RateLimit => ({
  name,
  tries,
  perS,
});

/** Long enough to need no limit on wrong tries by account, which strangers could use up. */
export const RESET_CODE_DIGITS = 12;

/** One account from one address. */
export const pairOf = (email: string, address: string): string =>
  `${email} ${address}`;

/**
 * Limits by address are generous, because a carrier puts many phones behind one.
 * A pair's limit is met before the account's, so a stranger shuts out only their own
 * address. Strangers at many can stop sign-in by password, but not by a mailed code.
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
    byPair: limit('reset mail pair', 3, RESET_CODE_LIFE_S),
    /** Counted over a code's life, so the last code mailed works until another can be. */
    byAccount: limit('reset mail account', 4, RESET_CODE_LIFE_S),
  },
  wrongResetCodes: {
    byAddress: limit('reset code address', 100, HOUR_S),
    byPair: limit('reset code pair', 5, QUARTER_HOUR_S),
  },
  supportMessagesByAccount: limit('support', 10, HOUR_S),
};
