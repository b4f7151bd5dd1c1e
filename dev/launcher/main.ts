import {resolve} from 'node:path';
import {program} from 'commander';
import {readRecording} from '../simulator/index.ts';
import {launch} from './launch.ts';

const {track} = program
  .name('npm run dev --')
  .description(
    'Runs the server, the browser preview and a simulated demo stable.',
  )
  .option(
    '--track <file>',
    'a CSV with the columns t, lat and lng, which the first camel of each round replays',
  )
  .addHelpText('after', '\nSettings: DATABASE_URL, HOST, PORT, PREVIEW_PORT')
  .parse()
  .opts<{track?: string}>();

// All runs in this process and all state is in PostgreSQL, so there is nothing to wind down.
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => process.exit());
}

// npm hands a SIGTERM to its shell, which ends without handing it on.
const shellPid = process.ppid;
setInterval(() => process.ppid === shellPid || process.exit(), 250);

try {
  const recording =
    track === undefined
      ? undefined
      : await readRecording(resolve(process.env.INIT_CWD ?? '', track));
  console.log(await launch(process.env, recording));
} catch (error) {
  program.error(`Midmar cannot start. ${(error as Error).message}`);
}
