import {Accounts1799000000000} from './1799000000000-accounts.ts';
import {Stable1799000001000} from './1799000001000-stable.ts';
import {NotesAndPhotos1799000002000} from './1799000002000-notes-and-photos.ts';
import {Support1799000002100} from './1799000002100-support.ts';

export const MIGRATIONS = [
  // TypeORM runs them in the order of the times in their names.
  Accounts1799000000000,
  Stable1799000001000,
  NotesAndPhotos1799000002000,
  Support1799000002100,
];
