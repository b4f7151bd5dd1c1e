import type {RateLimit} from '../platform/throttle.ts';

const QUARTER_HOUR_S = 15 * 60;
const HOUR_S = 3600;
const DAY_S = 24 * HOUR_S;

const limit = (name: string, tries: number, perS: number): RateLimit => ({
  name,
  tries,
  perS,
});

/** Limits by address are generous, because a carrier puts many phones behind one. */
export const ACCOUNT_LIMITS = {
  registrationsByAddress: limit('register', 200, HOUR_S),
  failedSignInsByAddress: limit('sign-in address', 200, QUARTER_HOUR_S),
  failedSignInsByAccountAndAddress: limit('sign-in pair', 10, QUARTER_HOUR_S),
  failedSignInsByAccount: limit('sign-in account', 100, QUARTER_HOUR_S),
  failedPasswordChecksBySignIn: limit('password check', 10, QUARTER_HOUR_S),
  resetMailsByAddress: limit('reset mail address', 100, HOUR_S),
  resetMailsByAccountAndAddress: limit('reset mail pair', 5, HOUR_S),
  resetMailsByAccount: limit('reset mail account', 15, HOUR_S),
  failedResetsByAddress: limit('reset address', 100, HOUR_S),
  supportMessagesByAccount: limit('support', 20, DAY_S),
};
