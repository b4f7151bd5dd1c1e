import {fork} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import type {HardwareType} from '@midmar/core';
import {clientOf} from '@midmar/server/testing/client';
import {createBirpc} from 'birpc';
import type {ServerControls} from './serverProcess.ts';

/** Of the phones, and of the demo stable's days. */
export const TIME_ZONE = 'Asia/Dubai';

/** The real server, from source, with its own database and SMTP server. */
export const startServer = async (settings: NodeJS.ProcessEnv = {}) => {
  const child = fork(
    new URL('serverProcess.ts', import.meta.url),
    [JSON.stringify(settings)],
    {
      execArgv: ['--import', '@swc-node/register/esm-register'],
      // The compiler takes its decorator settings from this folder's tsconfig.json.
      cwd: new URL('../../server', import.meta.url),
      env: {...process.env, TZ: TIME_ZONE},
      serialization: 'advanced',
    },
  );
  const exited = once(child, 'exit');
  const [addresses] = await Promise.race([
    once(child, 'message'),
    exited.then(() => Promise.reject(new Error('The server did not start'))),
  ]);
  const controls = createBirpc<ServerControls>(
    {},
    {
      post: message => child.send(message),
      on: listener => child.on('message', listener),
      timeout: -1,
    },
  );
  const headers: Record<string, string> = {};
  let offsetMs = 0;

  return {
    ...(addresses as {url: string; databaseUrl: string}),
    /** The server's time, in epoch milliseconds. */
    now: () => Date.now() + offsetMs,
    /** Moves the server's clock ahead and lets deadlines fire. It goes on ticking. */
    skip: (ms: number) => controls.shiftClock((offsetMs += ms)),
    /** What a proxy would add to this test's requests. */
    headers,
    /** Sets the clock right, and gives the test its own address so that it shares no rate limit. */
    beginTest: () => {
      headers['x-forwarded-for'] = `10.${randomBytes(3).join('.')}`;
      return controls.shiftClock((offsetMs = 0));
    },
    /** An unclaimed unit: its serial, type and secret. */
    provision: (type?: HardwareType) => controls.provision(type),
    nextMailTo: (address: string) => controls.nextMailTo(address),
    /** The demo stable in a new account. Its camels run any round that starts. */
    seedDemo: async () => {
      const login = await controls.seedDemo();
      const {token} = await clientOf(addresses.url).api.auth.login(login);
      return {...login, api: clientOf(addresses.url, token).api};
    },
    endTest: () => controls.stopDemos(),
    close: async () => {
      child.disconnect();
      await exited;
    },
  };
};

export type Server = Awaited<ReturnType<typeof startServer>>;
