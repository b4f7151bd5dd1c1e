import {DataSource} from 'typeorm';
import {createServer, readSettings} from '../../src/index.ts';
import type {StandIns} from '../../src/platform/stand-ins.ts';
import {Sweeper} from '../../src/platform/sweeper.ts';
import {clientOf, signUpAt} from './client.ts';
import {ManualClock} from './clock.ts';
import {createTestDatabase} from './database.ts';

/** The real server in this process, on a database of its own, with a clock that the test moves. */
export const startTestServer = async (
  environment: NodeJS.ProcessEnv = {},
  standIns: StandIns = {},
) => {
  const testDatabase = await createTestDatabase();
  const clock = new ManualClock();
  const logs: string[] = [];
  const write = (line: string) => {
    logs.push(line);
    if (line.includes('"msg":"internal"')) {
      console.error(line);
    }
  };
  const app = await createServer(
    readSettings({DATABASE_URL: testDatabase.url, PORT: '0', ...environment}),
    {
      clock,
      logDestination: {write},
      ...standIns,
    },
  ).catch(async (error: unknown) => {
    await testDatabase.drop();
    throw error;
  });
  const url = await app.getUrl();
  return {
    app,
    url,
    clock,
    logs,
    databaseUrl: testDatabase.url,
    database: app.get(DataSource),
    as: (token?: string) => clientOf(url, token),
    /** A phone at that address, as a trusted proxy passes it on. */
    from: (address: string) =>
      clientOf(url, undefined, {'x-forwarded-for': address}),
    signUp: () => signUpAt(url),
    sweep: () => app.get(Sweeper).sweepNow(),
    close: async () => {
      await app.close();
      await testDatabase.drop();
    },
  };
};
