// Playwright's compiler cannot load Nest's decorators, so the server has a process of its own.
import {randomBytes} from 'node:crypto';
import type {HardwareType} from '@midmar/core';
import {
  DEMO_LOGIN,
  seedDemoStable,
  SettableClock,
  startRaceDay,
} from '@midmar/dev/demo';
import {
  provisionDevice,
  startMailServer,
  startTestServer,
} from '@midmar/server/testing';
import {createBirpc} from 'birpc';

const clock = new SettableClock();
const mail = await startMailServer();
const server = await startTestServer(
  {
    ...mail.environment,
    DATABASE_POOL_SIZE: '4',
    LOG_LEVEL: 'error',
    ...JSON.parse(process.argv[2] as string),
  },
  {clock},
);

const raceDays: {stop: () => Promise<void>}[] = [];

const controls = {
  provision: (type?: HardwareType) => provisionDevice(server.database, type),
  nextMailTo: mail.nextMailTo,
  seedDemo: async () => {
    const tag = randomBytes(4).toString('hex');
    const login = {...DEMO_LOGIN, email: `trainer-${tag}@example.com`};
    const demoServer = {...server, clock};
    const {units} = await seedDemoStable(demoServer, login, tag.toUpperCase());
    raceDays.push(await startRaceDay(demoServer, units));
    return login;
  },
  stopDemos: () => Promise.all(raceDays.splice(0).map(day => day.stop())),
  shiftClock: async (offsetMs: number) => {
    clock.offsetMs = offsetMs;
    await server.sweep();
  },
};
export type ServerControls = typeof controls;

const close = async () => {
  await server.close();
  await mail.close();
};

// Ctrl-C stops Playwright too, and its going is what closes the server.
process.on('SIGINT', () => undefined);

if (process.connected) {
  process.once('disconnect', close);
  createBirpc(controls, {
    post: message => process.send?.(message),
    on: listener => process.on('message', listener),
  });
  process.send?.({url: server.url, databaseUrl: server.databaseUrl});
} else {
  await close();
}
