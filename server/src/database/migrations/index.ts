import {Accounts1799000000000} from './1799000000000-accounts.ts';
import {Stable1799000001000} from './1799000001000-stable.ts';

export const MIGRATIONS = [
  // TypeORM runs them in the order of the times in their names.
  Accounts1799000000000,
  Stable1799000001000,
];
