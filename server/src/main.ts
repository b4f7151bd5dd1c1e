import {Logger} from '@nestjs/common';
import {createServer} from './create-server.ts';
import {readSettings} from './platform/settings.ts';

try {
  const app = await createServer(readSettings(process.env));
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], {useProcessExit: true});
  new Logger('Midmar').log({msg: 'Listening', url: await app.getUrl()});
} catch (error) {
  console.error(`Midmar cannot start. ${(error as Error).message}`);
  process.exit(1);
}
