import {hash} from 'node:crypto';

/** For random secrets only, which are too long to guess. Passwords need argon2. */
export const digestOf = (secret: string): string =>
  hash('sha256', secret, 'base64url');
