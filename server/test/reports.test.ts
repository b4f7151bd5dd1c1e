import {MAX_FIXES_PER_REPORT} from '@midmar/core';
import {countBy, range} from 'es-toolkit';
import {afterAll, describe, expect, it, onTestFinished, vi} from 'vitest';
import {readFixes} from '../src/fix-log/fix-log.ts';
import {createServer, readSettings} from '../src/index.ts';
import {IngestService} from '../src/ingest/ingest.service.ts';
import {
  clientOf,
  fitStable,
  fixAt,
  gallop,
  provisionDevice,
  startTestServer,
  underWay,
} from './support/index.ts';

const told = [];
const server = await startTestServer(
  {},
  {push: {send: async ownerId => void told.push(ownerId)}},
);
afterAll(server.close);
const {clock, database} = server;
const DAY_MS = 86_400_000;

const loggedBy = async ({id, ownerId}) =>
  (
    await readFixes(database.manager, ownerId, [id], {
      from: 0,
      to: clock.now() + DAY_MS,
    })
  ).get(id) ?? [];

const oneTracker = async () => {
  const stable = await fitStable(server);
  return {...stable, ...stable.runners[0]};
};

const secondServer = () =>
  createServer(
    readSettings({
      DATABASE_URL: server.databaseUrl,
      PORT: '0',
      LOG_LEVEL: 'silent',
    }),
    {clock},
  );

/** Submitted in one turn, so that they share a transaction. */
const submitTogether = (app, runners) =>
  Promise.allSettled(
    runners.map(({secret, batteryPct}) =>
      app
        .get(IngestService)
        .submit(secret, {fixes: [fixAt(clock.now(), 0)], acks: [], batteryPct}),
    ),
  );

describe('a sender', () => {
  it('is refused with no secret, a wrong one or a session token', async () => {
    const {token} = await server.signUp();
    for (const secret of [undefined, 'wrong', token]) {
      await expect(
        server.as(secret).api.deviceLink.report({}),
      ).rejects.toMatchObject({status: 401});
    }
  });

  it('that is resold gives each owner only their own fixes', async () => {
    const {serial, secret} = await provisionDevice(database);
    const [seller, buyer] = await Promise.all([
      server.signUp(),
      server.signUp(),
    ]);
    const t = clock.now();
    const rejectedOf = async (...times) =>
      (
        await server
          .as(secret)
          .api.deviceLink.report({fixes: times.map(at => fixAt(at, 0))})
      ).rejected;
    const firstUnclaimed = [{index: 0, reason: 'unclaimed'}];
    expect(await rejectedOf(t - 1000)).toEqual(firstUnclaimed);
    const sold = await seller.api.devices.create({serial});
    expect(await rejectedOf(t)).toEqual([]);
    clock.advance(60_000);
    await seller.api.devices.remove(sold.id);
    const bought = await buyer.api.devices.create({serial});
    expect(await rejectedOf(t + 59_000, t + 61_000)).toEqual(firstUnclaimed);
    expect(await loggedBy(sold)).toMatchObject([{t}]);
    expect(await loggedBy(bought)).toMatchObject([{t: t + 61_000}]);
    expect(await loggedBy({...sold, ownerId: buyer.user.id})).toEqual([]);
  });

  it('gets a burst of 30 and then 10 reports a second, over all processes', async () => {
    const other = await secondServer();
    onTestFinished(() => other.close());
    const {secret} = await oneTracker();
    const clients = [server.as(secret), clientOf(await other.getUrl(), secret)];
    const flood = async () =>
      countBy(
        await Promise.all(
          range(34).map(turn =>
            clients[turn % 2].http.post('/device-link/reports', {}),
          ),
        ),
        ({status, headers}) =>
          [status, headers['retry-after']].join(' ').trim(),
      );
    expect(await flood()).toEqual({200: 30, '429 1': 4});
    clock.advance(1000);
    expect(await flood()).toEqual({200: 10, '429 1': 24});
  });
});

describe('a report', () => {
  it('keeps its good fixes and names each bad one', async () => {
    const {device, report} = await oneTracker();
    const now = clock.now();
    const {rejected} = await report({
      fixes: [
        {...fixAt(now - 2000, 0), speedMs: 1e-60},
        {...fixAt(now, 0), lat: 0, lng: 0},
        {...fixAt(now, 0), lat: 91},
        fixAt(now - 7168 * DAY_MS, 0),
        fixAt(now + 31_000, 0),
        null,
        {...fixAt(now - 1001, 10), speedMs: 9.75},
      ],
    });
    expect(rejected).toEqual(
      ['null_island', 'out_of_range', 'too_old', 'in_future', 'malformed'].map(
        (reason, at) => ({index: at + 1, reason}),
      ),
    );
    expect(await loggedBy(device)).toEqual([
      {...fixAt(now, 0), t: now - 2000, speedMs: 0},
      {...fixAt(now, 10), t: now - 1001, speedMs: 9.75},
    ]);
  });

  it('is not held up by a bad battery reading or ack', async () => {
    const {api, device, report} = await oneTracker();
    await report({batteryPct: 63.6});
    const extras = [
      {batteryPct: 255},
      {batteryPct: 'full'},
      {acks: [{id: 7}]},
      {acks: null},
    ];
    for (const extra of extras) {
      clock.advance(1000);
      await report({fixes: [fixAt(clock.now(), 0)], ...extra});
    }
    expect(await loggedBy(device)).toHaveLength(extras.length);
    expect(await api.devices.get(device.id)).toMatchObject({batteryPct: 64});
  });

  it('is refused past its limit of fixes', async () => {
    const {report} = await oneTracker();
    const fixes = Array(MAX_FIXES_PER_REPORT + 1).fill(fixAt(clock.now(), 0));
    await expect(report({fixes})).rejects.toMatchObject({
      status: 400,
      fields: [{field: 'fixes', limit: MAX_FIXES_PER_REPORT}],
    });
  });

  it('is stored once, however often it is sent', async () => {
    const {device, report} = await oneTracker();
    const send = () => report({fixes: gallop(clock.now(), {forS: 20})});
    const replies = [...(await Promise.all([send(), send()])), await send()];
    expect(replies).toEqual(Array(3).fill({commands: [], rejected: []}));
    expect(await loggedBy(device)).toHaveLength(3);
  });

  it('does not move the latest position back with a backlog', async () => {
    const {api, device, report} = await oneTracker();
    const newest = fixAt(clock.now(), 900);
    await report({fixes: [newest]});
    clock.advance(5000);
    await report({fixes: gallop(clock.now() - 90_000, {forS: 60})});
    expect(await api.devices.get(device.id)).toMatchObject({
      lastFixAt: newest.t,
      lastLat: newest.lat,
      lastSeenAt: clock.date().toISOString(),
      online: true,
    });
  });

  it('collects a command once, even beside its twin, and acknowledges it', async () => {
    const {api, runners} = await fitStable(server, 1, 'robot');
    const [robot] = runners;
    const {id} = await api.commands.create(robot.device.id, {kind: 'trigger'});
    const replies = await submitTogether(server.app, [robot, robot]);
    const delivered = replies.flatMap(({value}) => value.commands);
    expect(delivered.filter(command => command.id === id)).toHaveLength(1);
    await robot.report({acks: ['noise', {id, ok: true}]});
    expect(await api.commands.get(id)).toMatchObject({status: 'acked'});
  });

  it('tells of a low battery once for each discharge', async () => {
    const {user, report} = await oneTracker();
    const counts = [];
    for (const batteryPct of [21, 20, 19, 26, 18, null, 5, 90, 20]) {
      await report({batteryPct});
      counts.push(told.filter(ownerId => ownerId === user.id).length);
    }
    expect(counts).toEqual([0, 1, 1, 1, 1, 1, 1, 1, 2]);
  });
});

describe('reports that share a transaction', () => {
  it('do not fail because one of them does', async () => {
    const {api, runners, round} = await underWay(server, 4);
    await database.query('ALTER TABLE devices ADD CHECK ("batteryPct" <> 77)');
    const results = await submitTogether(
      server.app,
      runners.with(2, {...runners[2], batteryPct: 77}),
    );
    expect(results.map(({status}) => status === 'fulfilled')).toEqual([
      true,
      true,
      false,
      true,
    ]);
    expect(await loggedBy(runners[2].device)).toEqual([]);
    expect(await api.rounds.feed(round.id)).toMatchObject({lastSeq: 3});
  });

  it.each(['devices', 'rounds'])(
    'do not wait for another owner’s lock on %s',
    async table => {
      const [held, free] = await Promise.all([
        underWay(server),
        underWay(server),
      ]);
      const {waiting} = await database.transaction(async manager => {
        await manager.query(
          `SELECT 1 FROM ${table} WHERE "ownerId" = $1 FOR UPDATE`,
          [held.user.id],
        );
        const waiting = submitTogether(server.app, held.runners);
        await submitTogether(server.app, free.runners);
        expect(await free.api.rounds.feed(free.round.id)).toMatchObject({
          lastSeq: 1,
        });
        expect(await loggedBy(held.runners[0].device)).toEqual([]);
        return {waiting};
      });
      expect(await waiting).toMatchObject([{value: {rejected: []}}]);
      expect(await held.api.rounds.feed(held.round.id)).toMatchObject({
        lastSeq: 1,
      });
    },
  );

  it('get 503 when their connection is cut, and are taken when sent again', async () => {
    const {api, round, t0, report} = await underWay(server);
    const send = () => report({fixes: gallop(t0, {forS: 20})});
    await database.transaction(async manager => {
      await manager.query('LOCK TABLE round_points');
      const refusal = send().catch(error => error);
      const cutWaiters = () =>
        manager.query(
          `SELECT pg_terminate_backend(pid) FROM pg_locks
           WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`,
        );
      await vi.waitFor(
        async () => expect(await cutWaiters()).toHaveLength(1),
        8000,
      );
      expect(await refusal).toMatchObject({status: 503, retryAfterS: 2});
    });
    await send();
    expect(await api.rounds.feed(round.id)).toMatchObject({lastSeq: 3});
  });

  it('are committed before their server shuts down', async () => {
    const other = await secondServer();
    const {device, runners} = await oneTracker();
    const [results] = await Promise.all([
      submitTogether(other, runners),
      other.close(),
    ]);
    expect(results).toMatchObject([{status: 'fulfilled'}]);
    expect(await loggedBy(device)).toHaveLength(1);
  });
});
