import {execFile, spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {rm} from 'node:fs/promises';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {openDatabase} from '../../src/database/open-database.ts';
import {readSettings} from '../../src/index.ts';

const SERVER_FOLDER = fileURLToPath(new URL('../..', import.meta.url));
const FROM_SOURCE = [
  '--import',
  '@swc-node/register/esm-register',
  'src/main.ts',
];

/** A production build in a folder of its own. `entry` is for `startServerProcess`. */
export const buildServer = async () => {
  // Within the workspace, so that the build finds node_modules.
  const folder = join(SERVER_FOLDER, 'test/dist', randomUUID());
  await promisify(execFile)('npm', ['run', 'build', '--', '--outDir', folder], {
    cwd: SERVER_FOLDER,
  });
  return {
    entry: [
      '--enable-source-maps',
      '--max-old-space-size=1024',
      '--max-semi-space-size=32',
      join(folder, 'main.js'),
    ],
    remove: () => rm(folder, {recursive: true}),
  };
};

/** The server as a process of its own, on a free port and the real clock. `entry` is Node's arguments. */
export const startServerProcess = async (
  databaseUrl: string,
  {
    entry = FROM_SOURCE,
    environment = {},
  }: {entry?: string[]; environment?: NodeJS.ProcessEnv} = {},
) => {
  const child = spawn(process.execPath, entry, {
    cwd: SERVER_FOLDER,
    env: {
      NODE_ENV: 'production',
      DATABASE_URL: databaseUrl,
      PORT: '0',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const logs: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      logs.push(line);
      if (line.includes('"msg":"Listening"')) {
        resolve((JSON.parse(line) as {url: string}).url);
      }
    });
    exited.then(() => reject(new Error('The server did not start')), reject);
  });
  return {
    url,
    logs,
    pid: child.pid as number,
    /** Resolves once the process is gone, with its exit code, or null if the signal killed it. */
    stop: async (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
};

/** A connection of the caller's own to a server process's database. */
export const connectTo = (databaseUrl: string) =>
  openDatabase(
    readSettings({DATABASE_URL: databaseUrl, DATABASE_POOL_SIZE: '4'}),
  );
