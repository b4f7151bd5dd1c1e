import {createServer} from './create-server.ts';
import {readSettings} from './platform/settings.ts';

try {
  const app = await createServer(readSettings(process.env));
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], {useProcessExit: true});
} catch (error) {
  console.error(`Midmar cannot start. ${(error as Error).message}`);
  process.exit(1);
}
