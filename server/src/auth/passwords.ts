import {hash, verify} from '@node-rs/argon2';

/** The library's defaults are argon2id at 19 MiB and two passes, as OWASP advises. */
export const hashPassword = (password: string): Promise<string> =>
  hash(password);

/** With nothing to compare against it does the same work, so the time taken tells nothing. */
export const matchesPassword = (
  storedHash: string | null | undefined,
  password: string,
): Promise<boolean> =>
  storedHash
    ? verify(storedHash, password)
    : hashPassword(password).then(() => false);
