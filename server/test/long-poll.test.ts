import {afterAll, describe, expect, it, vi} from 'vitest';
import {createServer, readSettings} from '../src/index.ts';
import {Wakeups} from '../src/platform/wakeups.ts';
import {
  commandedDevice,
  clientOf,
  outcomeOf,
  provisionDevice,
  startTestServer,
} from './support/index.ts';

const server = await startTestServer();

/** Another server on the same database. `holds` waits until it holds that many polls. */
const startTwin = async () => {
  const app = await createServer(
    readSettings({
      DATABASE_URL: server.databaseUrl,
      DATABASE_POOL_SIZE: '4',
      PORT: '0',
      LOG_LEVEL: 'silent',
    }),
    {clock: server.clock},
  );
  const url = await app.getUrl();
  const wakeups = app.get(Wakeups);
  const subscribe = wakeups.subscribe.bind(wakeups);
  let waiting = 0;
  vi.spyOn(wakeups, 'subscribe').mockImplementation((to, listener) => {
    const unsubscribe = subscribe(to, listener);
    waiting++;
    return () => {
      waiting--;
      unsubscribe();
    };
  });
  return {
    as: token => clientOf(url, token),
    poll: (secret, waitS = 50) =>
      clientOf(url, secret).api.deviceLink.awaitCommands({waitS}),
    holds: count => vi.waitFor(() => expect(waiting).toBe(count), 20_000),
    close: () => app.close(),
  };
};

const twin = await startTwin();
afterAll(async () => {
  await twin.close();
  await server.close();
});

describe('the long poll', () => {
  it('brings a command sent through another server', async () => {
    const tracker = await commandedDevice(server, 'trackerB');
    const heard = vi.fn();
    twin.poll(tracker.secret).then(heard);
    await twin.holds(1);
    const {id} = await tracker.send('stop');
    await vi.waitFor(
      () => expect(heard.mock.lastCall).toMatchObject([{commands: [{id}]}]),
      20_000,
    );
  });

  it('serves a unit that was claimed during the wait', async () => {
    const {serial, secret} = await provisionDevice(server.database);
    const poll = twin.poll(secret);
    await twin.holds(1);
    const {api} = await server.signUp();
    const {id} = await api.devices.create({serial});
    await api.commands.create(id, {kind: 'start'});
    await twin.holds(0);
    expect(await poll).toMatchObject({commands: [{kind: 'start'}]});
  });

  it('waits with an unanswered command until it falls due again', async () => {
    const tracker = await commandedDevice(server, 'trackerB');
    const {id} = await tracker.send('stop');
    await tracker.collect();
    expect(await twin.poll(tracker.secret, 1)).toEqual({commands: []});
    const poll = twin.poll(tracker.secret);
    await twin.holds(1);
    server.clock.advance(2000);
    await twin.holds(0);
    expect(await poll).toMatchObject({commands: [{id}]});
  });

  it('collects nothing for a device that has hung up', async () => {
    const robot = await commandedDevice(server, 'robot');
    const hangUp = new AbortController();
    const poll = twin
      .as(robot.secret)
      .http.get('/device-link/commands', {signal: hangUp.signal});
    await twin.holds(1);
    hangUp.abort();
    await expect(poll).rejects.toThrow('canceled');
    await twin.holds(0);
    const {id} = await robot.send('trigger');
    expect(await robot.collect()).toMatchObject([{id}]);
  });

  it('is one to a device, so a trigger goes to the newest and not down a dead link', async () => {
    const robot = await commandedDevice(server, 'robot');
    const older = twin.poll(robot.secret);
    await twin.holds(1);
    const newest = twin.poll(robot.secret);
    await expect(older).rejects.toMatchObject({
      status: 429,
      headers: {'retry-after': '1'},
    });
    await twin.holds(1);
    const {id} = await robot.send('trigger');
    expect(await newest).toMatchObject({commands: [{id}]});
  });

  it('holds no database connection, and ends at shutdown', async () => {
    const leaving = await startTwin();
    const polls = Array.from({length: 12}, async () =>
      leaving.poll((await provisionDevice(server.database)).secret),
    );
    await leaving.holds(12);
    expect((await leaving.as().http.get('/health/ready')).status).toBe(200);
    await Promise.all([leaving.close(), leaving.holds(0)]);
    expect(await Promise.all(polls)).toEqual(Array(12).fill({commands: []}));
  });

  it('refuses a wrong secret and an owner’s token', async () => {
    const {token} = await server.signUp();
    expect(await outcomeOf(twin.poll('wrong'))).toBe('unauthorized');
    expect(await outcomeOf(twin.poll(token))).toBe('unauthorized');
  });
});

describe('across two servers', () => {
  it('simultaneous taps make one trigger, and simultaneous collectors get it once', async () => {
    const robot = await commandedDevice(server, 'robot');
    const servers = [server, twin, server, twin];
    for (let strike = 1; strike <= 5; strike++) {
      server.clock.advance(20_000);
      const taps = await Promise.all(
        servers.map(({as}) =>
          outcomeOf(
            as(robot.token).api.commands.create(robot.id, {kind: 'trigger'}),
          ),
        ),
      );
      expect(taps.sort()).toEqual(['ok', ...Array(3).fill('trigger_too_soon')]);
      const replies = await Promise.all(
        servers
          .map(({as}) => as(robot.secret).api.deviceLink)
          .flatMap(link => [link.report({}), link.awaitCommands({waitS: 0})]),
      );
      expect(replies.flatMap(({commands}) => commands)).toHaveLength(1);
      expect(await robot.list()).toHaveLength(strike);
    }
  });
});
