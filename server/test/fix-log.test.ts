import {FIX_LOG_DAYS} from '@midmar/core';
import {range} from 'es-toolkit';
import {afterAll, expect, it, vi} from 'vitest';
import {eraseFixesOf, readFixes} from '../src/fix-log/fix-log.ts';
import {FixPartitions} from '../src/fix-log/fix-partitions.ts';
import {Sweeper} from '../src/platform/sweeper.ts';
import {
  fitStable,
  fixAt,
  gallop,
  startTestServer,
  underWay,
} from './support/index.ts';

const server = await startTestServer();
afterAll(server.close);
const {clock, database} = server;
const DAY_MS = 86_400_000;

const countOf = async rows =>
  (await database.query(`SELECT count(*)::integer FROM ${rows}`))[0].count;
const dayTableCount = () => countOf(`pg_tables WHERE tablename ~ '^fixes_'`);

const upkeepByAnotherProcess = () => {
  const sweeper = new Sweeper();
  new FixPartitions(database, clock, sweeper);
  return sweeper.sweepNow();
};

it('erases one owner’s fixes and points, and no one else’s', async () => {
  const [leaving, staying] = await Promise.all([
    underWay(server),
    underWay(server),
  ]);
  await leaving.report({fixes: gallop(leaving.t0, {forS: 30})});
  await staying.report({fixes: gallop(staying.t0, {forS: 20})});
  await database.transaction(manager => eraseFixesOf(manager, leaving.user.id));
  await database.query('DELETE FROM users WHERE id = $1', [leaving.user.id]);
  expect(
    await Promise.all(['fixes', 'round_points', 'fix_sources'].map(countOf)),
  ).toEqual([3, 3, 1]);
});

it('takes a fix of any valid day after the clock jumps, and keeps it for 30 days', async () => {
  const {user, runners} = await fitStable(server);
  const [{device, report}] = runners;
  clock.advance(400.5 * DAY_MS - (clock.now() % DAY_MS));
  const times = range(-FIX_LOG_DAYS, 1).map(
    days => clock.now() + days * DAY_MS,
  );
  const loggedTimes = async (from, to) =>
    (await readFixes(database.manager, user.id, [device.id], {from, to}))
      .get(device.id)
      .map(({t}) => t);
  await report({fixes: times.map(t => fixAt(t, 0))});
  await server.sweep();
  expect(await loggedTimes(0, clock.now())).toEqual(times);
  expect(await loggedTimes(times[3], times[5])).toEqual(times.slice(3, 6));
  clock.advance(2 * DAY_MS);
  await server.sweep();
  expect(await loggedTimes(0, clock.now())).toEqual(times.slice(2));
});

it('is kept by several processes at once while reports arrive', async () => {
  const {runners} = await fitStable(server);
  clock.advance(100 * DAY_MS);
  await Promise.all([
    upkeepByAnotherProcess(),
    upkeepByAnotherProcess(),
    ...gallop(clock.now(), {forS: 9, everyS: 1}).map(fix =>
      runners[0].report({fixes: [fix]}),
    ),
  ]);
  expect(await countOf('fixes')).toBe(10);
  expect(await dayTableCount()).toBe(3);
});

it('takes reports while a long reader holds up the dropping of a day, and drops it later', async () => {
  const {runners} = await fitStable(server);
  clock.advance(100 * DAY_MS);
  await database.transaction(async reader => {
    await reader.query('SELECT count(*) FROM fixes');
    const upkeep = upkeepByAnotherProcess().catch(({code}) => code);
    await vi.waitFor(
      async () =>
        expect(await countOf('pg_inherits WHERE inhdetachpending')).toBe(1),
      20_000,
    );
    await runners[0].report({
      fixes: [0, 5].map(days => fixAt(clock.now() - days * DAY_MS, 0)),
    });
    const LOCK_NOT_AVAILABLE = '55P03';
    expect(await upkeep).toBe(LOCK_NOT_AVAILABLE);
  });
  await server.sweep();
  expect(await countOf('fixes')).toBe(2);
  expect(await dayTableCount()).toBe(4);
});

it('takes a fix whose day was taken away behind its back', async () => {
  const [{report}] = (await fitStable(server)).runners;
  const fixes = [fixAt(clock.now() - 9 * DAY_MS, 0)];
  const table = `fixes_${fixes[0].t.slice(0, 10).replaceAll('-', '')}`;
  await report({fixes});
  await database.query(`DROP TABLE ${table}`);
  await report({fixes});
  expect(await countOf(table)).toBe(1);
});
