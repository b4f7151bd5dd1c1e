import {Accounts1799000000000} from './1799000000000-accounts.ts';
import {Stable1799000001000} from './1799000001000-stable.ts';
import {NotesAndPhotos1799000002000} from './1799000002000-notes-and-photos.ts';
import {Support1799000002100} from './1799000002100-support.ts';
import {Mail1799000002200} from './1799000002200-mail.ts';
import {FixLog1799000003000} from './1799000003000-fix-log.ts';
import {LiveRounds1799000003100} from './1799000003100-live-rounds.ts';
import {Results1799000003200} from './1799000003200-results.ts';
import {Fittings1799000004000} from './1799000004000-fittings.ts';
import {Commands1799000004100} from './1799000004100-commands.ts';
import {Push1799000004200} from './1799000004200-push.ts';
import {LoggedRuns1799000005000} from './1799000005000-logged-runs.ts';
import {ResetTries1799000006000} from './1799000006000-reset-tries.ts';

export const MIGRATIONS = [
  // TypeORM runs them in the order of the times in their names.
  Accounts1799000000000,
  Stable1799000001000,
  NotesAndPhotos1799000002000,
  Support1799000002100,
  Mail1799000002200,
  FixLog1799000003000,
  LiveRounds1799000003100,
  Results1799000003200,
  Fittings1799000004000,
  Commands1799000004100,
  Push1799000004200,
  LoggedRuns1799000005000,
  ResetTries1799000006000,
];
