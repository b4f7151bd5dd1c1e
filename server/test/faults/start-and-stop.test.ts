import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {promisify} from 'node:util';
import {describe, expect, it, onTestFinished} from 'vitest';
import {
  clientOf,
  gallop,
  openSocket,
  tablesHolding,
  underWay,
} from '../support/index.ts';
import {deploy, eventually} from './deployment.ts';
import {startRelay} from './relay.ts';

const {entry, database, databaseUrl, start, stalling, loggedTimesOf} =
  await deploy();

describe('the start', () => {
  const complaintOf = async env => {
    const {code, stderr} = await promisify(execFile)(process.execPath, entry, {
      env,
    }).catch(error => error);
    expect(code).toBe(1);
    return stderr;
  };
  const oneLineNaming = name =>
    new RegExp(`^Midmar cannot start\\. ${name}: .+\n$`);

  it('puts no account, device or secret in a new database', async () => {
    await start();
    expect(await tablesHolding(database, '{')).toEqual(['migrations']);
  });

  it('stops at a missing DATABASE_URL', async () => {
    expect(await complaintOf({})).toMatch(oneLineNaming('DATABASE_URL'));
  });

  it('stops at a database that it cannot reach, and keeps the password to itself', async () => {
    const relay = await startRelay(databaseUrl);
    relay.cut();
    const {href} = Object.assign(new URL(relay.url), {password: 'hush-hush'});
    const complaint = await complaintOf({DATABASE_URL: href});
    expect(complaint).toMatch(oneLineNaming('DATABASE_URL'));
    expect(complaint).not.toContain('hush-hush');
  });

  it('stops at a port that is taken', async () => {
    const holder = createServer().listen(0, '127.0.0.1');
    onTestFinished(() => void holder.close());
    await once(holder, 'listening');
    expect(
      await complaintOf({
        DATABASE_URL: databaseUrl,
        PORT: holder.address().port,
      }),
    ).toMatch(oneLineNaming('HOST and PORT'));
  });
});

describe('SIGTERM', () => {
  it('finishes what is under way, turns the rest away, and leaves no connection open', async () => {
    const server = await start();
    const {http, token, t0, runners} = await underWay(server);
    const [{device, secret}] = runners;
    const tracker = clientOf(server.url, secret);
    const poll = tracker.api.deviceLink.awaitCommands({waitS: 50});
    const phone = await openSocket(server.url, {token});

    const [report, exit] = await stalling('round_points', async heldUp => {
      const sent = tracker.http.post('/device-link/reports', {
        fixes: gallop(t0, {forS: 20}),
      });
      await heldUp();
      const stopped = server.stop();
      expect(await poll).toEqual({commands: []});
      await eventually(async () =>
        expect(await http.get('/health/ready')).toMatchObject({
          status: 503,
          headers: {'retry-after': '2'},
          data: {code: 'unavailable'},
        }),
      );
      return [sent, stopped];
    });

    expect(await report).toMatchObject({
      status: 200,
      headers: {connection: 'close'},
    });
    expect(await exit).toBe(0);
    await phone.closed;
    expect(await loggedTimesOf(device)).toHaveLength(3);
  });

  it('lets an owner’s write finish after the port has closed', async () => {
    const server = await start();
    const {api, http, round} = await underWay(server);
    const [ended, exit] = await stalling('results', async heldUp => {
      const sent = api.rounds.end(round.id);
      await heldUp();
      const stopped = server.stop();
      await eventually(() =>
        expect(http.get('/health/live')).rejects.toMatchObject({
          code: 'ECONNREFUSED',
        }),
      );
      return [sent, stopped];
    });
    expect(await ended).toMatchObject({status: 'finished'});
    expect(await exit).toBe(0);
  });
});
