import {createServer, readSettings} from '@midmar/server';
import {type ReceivedMail, startMailServer} from '@midmar/server/testing/mail';
import {DataSource} from 'typeorm';
import {
  DEMO_LOGIN,
  seedDemoStable,
  SettableClock,
  startRaceDay,
} from '../demo/index.ts';
import type {RecordedFix} from '../simulator/index.ts';
import {DEFAULT_DATABASE_URL, ensureDatabase} from './database.ts';
import {ensurePortFree} from './ports.ts';
import {PREVIEW_HOST, servePreview} from './preview.ts';

const printMail = ({to, subject, text}: ReceivedMail) =>
  console.log(`\nMail to ${to.join(', ')}: ${subject}\n${text}`);

/** Starts everything in this process, and gives what a newcomer needs to know. */
export const launch = async (
  environment: NodeJS.ProcessEnv,
  recording?: RecordedFix[],
): Promise<string> => {
  const mail = await startMailServer({onMail: printMail});
  const settings = readSettings({
    LOG_LEVEL: 'warn',
    ...environment,
    ...mail.environment,
    DATABASE_URL: environment.DATABASE_URL || DEFAULT_DATABASE_URL,
  });
  const previewPort = Number(environment.PREVIEW_PORT || 5173);
  await ensurePortFree(settings.HOST, settings.PORT, 'PORT');
  await ensurePortFree(PREVIEW_HOST, previewPort, 'PREVIEW_PORT');
  await ensureDatabase(settings.DATABASE_URL);

  console.log('Starting the server and the demo stable…');
  const clock = new SettableClock();
  const app = await createServer(settings, {clock});
  const server = {
    url: await app.getUrl(),
    database: app.get(DataSource),
    clock,
  };
  const {units, loginWorks} = await seedDemoStable(server, DEMO_LOGIN);
  await startRaceDay(server, units, recording);
  const preview = await servePreview(server.url, previewPort);

  const spares = units
    .filter(({runner}) => !runner)
    .map(({serial, type}) => `${serial} (${type})`);
  return `
  Open       ${preview.resolvedUrls?.local.join() ?? ''}
  E-mail     ${DEMO_LOGIN.email}
  Password   ${loginWorks ? DEMO_LOGIN.password : 'the one that you changed it to'}

  To pair    ${spares.join(', ')}
  API        ${server.url}

Open Races, then today's race, and press Start round.
Mail is printed here. Ctrl-C stops everything.`;
};
