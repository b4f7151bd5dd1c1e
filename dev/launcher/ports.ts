import {once} from 'node:events';
import {createServer} from 'node:net';

/** Checked before anything starts, so that a second `npm run dev` does not disturb the first. */
export const ensurePortFree = async (
  host: string,
  port: number,
  setting: string,
): Promise<void> => {
  const probe = createServer();
  try {
    await once(probe.listen(port, host), 'listening');
  } catch (cause) {
    const {code, message} = cause as NodeJS.ErrnoException;
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop what is using it, or set ${setting} to another port.`
        : `Check HOST and ${setting}: ${message}`,
      {cause},
    );
  }
  await once(probe.close(), 'close');
};
