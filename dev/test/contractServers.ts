import {
  ManualClock,
  provisionDevice,
  startTestServer,
} from '@midmar/server/testing';
import {createMemoryServer} from '../memoryServer/index.ts';

const inMemory = () => {
  const clock = new ManualClock();
  const server = createMemoryServer(() => clock.now());
  return {
    ...server,
    clock,
    signUp: async () => {
      const owner = await server.signUp();
      return {
        ...owner,
        report: ({camelId}, fixes) => owner.track(camelId, fixes),
      };
    },
    close: () => undefined,
  };
};

const real = async () => {
  const server = await startTestServer();
  const secrets = new Map();
  const report = ({serial}, fixes) =>
    server.as(secrets.get(serial)).api.deviceLink.report({
      fixes: fixes.map(fix => ({...fix, t: new Date(fix.t).toISOString()})),
    });
  return {
    ...server,
    api: server.as().api,
    provision: async type => {
      const {serial, secret} = await provisionDevice(server.database, type);
      secrets.set(serial, secret);
      return serial;
    },
    signUp: async () => ({...(await server.signUp()), report}),
  };
};

/** Both servers behind one face, for the contract suite. */
export const SERVERS = [
  ['the memory server', inMemory],
  ['the real server', real],
];
