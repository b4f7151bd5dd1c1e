import {
  QueryRunnerAlreadyReleasedError,
  QueryRunnerProviderAlreadyReleasedError,
} from 'typeorm';

type DriverError = Error & {code?: string; constraint?: string};

/**
 * SQLSTATEs for a lost connection, a rolled-back transaction, spent resources,
 * a shutdown, a standby, a transaction left idle, a missing or closed database and a lock timeout;
 * then the socket's own errors.
 */
const OUTAGE_CODE =
  /^(08|40|53|57|25006$|25P03$|3D000$|55000$|55P03$|ECONN|EPIPE$|ETIMEDOUT$|E(HOST|NET)UNREACH$|ENOTFOUND$|EAI_AGAIN$)/;

/** node-postgres gives these no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client .* is not queryable)/;

/** Whether the database failed in a way that the same request may not meet again. */
export const isOutage = (error: unknown): boolean =>
  // TypeORM releases a connection as soon as it breaks, also in the middle of a transaction.
  error instanceof QueryRunnerAlreadyReleasedError ||
  error instanceof QueryRunnerProviderAlreadyReleasedError ||
  (error instanceof Error &&
    (OUTAGE_CODE.test((error as DriverError).code ?? '') ||
      OUTAGE_MESSAGE.test(error.message)));

export const violates = (error: unknown, constraint: string): boolean =>
  error instanceof Error && (error as DriverError).constraint === constraint;
