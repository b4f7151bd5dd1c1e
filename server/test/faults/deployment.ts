import {afterAll, expect, inject, onTestFinished, vi} from 'vitest';
import {
  connectTo,
  createTestDatabase,
  startServerProcess,
} from '../support/index.ts';

export const eventually = check =>
  vi.waitFor(check, {timeout: 30_000, interval: 25});

/** The production build and a database for one test file. A process lasts until its test ends. */
export const deploy = async () => {
  const entry = inject('serverEntry');
  const {url: databaseUrl, drop} = await createTestDatabase();
  const database = await connectTo(databaseUrl);
  afterAll(async () => {
    await database.destroy();
    await drop();
  });

  const start = async (url = databaseUrl, nodeOptions = []) => {
    const server = await startServerProcess(url, {
      // Just before the script, since the last of two settings wins.
      entry: entry.toSpliced(-1, 0, ...nodeOptions),
      environment: {DATABASE_POOL_SIZE: '4'},
    });
    onTestFinished(() => server.stop('SIGKILL'));
    return {...server, database};
  };

  /** Holds up writes to a table during the work, whose argument waits until one is held up. */
  const stalling = (table, work) =>
    database.transaction(async manager => {
      await manager.query(
        `SET LOCAL idle_in_transaction_session_timeout = 0; LOCK TABLE ${table} IN EXCLUSIVE MODE`,
      );
      const waiters = () =>
        manager.query(
          'SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
        );
      return work(() =>
        eventually(async () => expect(await waiters()).not.toEqual([])),
      );
    });

  const loggedTimesOf = async device => {
    const rows = await database.query(
      'SELECT t FROM fixes JOIN fix_sources ON id = "sourceId" WHERE "deviceId" = $1 ORDER BY t',
      [device.id],
    );
    return rows.map(({t}) => t.toISOString());
  };

  const titlesSentTo = async ({user}) => {
    const rows = await database.query(
      'SELECT title FROM push_messages WHERE "ownerId" = $1 ORDER BY seq',
      [user.id],
    );
    return rows.map(({title}) => title);
  };

  return {
    entry,
    databaseUrl,
    database,
    start,
    stalling,
    loggedTimesOf,
    titlesSentTo,
  };
};

export const faultsLoggedBy = (...servers) =>
  servers.flatMap(({logs}) =>
    logs.filter(line => /"msg":"internal"|deadlock/.test(line)),
  );
