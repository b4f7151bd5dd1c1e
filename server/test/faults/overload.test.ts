import {MAX_FIXES_PER_REPORT} from '@midmar/core';
import {range} from 'es-toolkit';
import {expect, it} from 'vitest';
import {fitStable, fixAt, outcomeOf} from '../support/index.ts';
import {deploy, eventually, faultsLoggedBy} from './deployment.ts';

const {database, databaseUrl, start, stalling, loggedTimesOf} = await deploy();

it('refuses what it has no room for, within a small heap, and then carries on', async () => {
  const server = await start(databaseUrl, ['--max-old-space-size=192']);
  const {runners} = await fitStable(server, 10);
  const now = Date.now();
  const backlog = range(MAX_FIXES_PER_REPORT).map(age =>
    fixAt(now - age * 1000, 0),
  );

  const refusals = [];
  const sent = await stalling('fixes', async () => {
    const reports = range(280).map(turn =>
      runners[turn % runners.length]
        .report({fixes: backlog})
        .catch(refusal => refusals.push(refusal)),
    );
    await eventually(() => expect(refusals.length).toBeGreaterThan(50));
    return reports;
  });
  await Promise.all(sent);

  for (const refusal of refusals) {
    expect(refusal).toMatchObject({status: 503, headers: {'retry-after': '2'}});
  }
  await eventually(() => runners[0].report({fixes: backlog}));
  expect(await loggedTimesOf(runners[0].device)).toHaveLength(backlog.length);
  expect(faultsLoggedBy(server)).toEqual([]);
});

it('takes the reports that share a transaction with one that the database refuses', async () => {
  const server = await start();
  const {api, runners} = await fitStable(server, 6);
  await database.query(
    'ALTER TABLE devices ADD CONSTRAINT unlucky CHECK ("batteryPct" <> 66)',
  );
  const send = (lane, batteryPct) =>
    outcomeOf(
      runners[lane].report({fixes: [fixAt(Date.now(), 0)], batteryPct}),
    );

  // The first is held up, so that the rest gather into one batch behind it.
  const outcomes = await stalling('fixes', async heldUp => {
    const first = send(0, 80);
    await heldUp();
    const rest = range(1, 6).map(lane => send(lane, lane === 3 ? 66 : 80));
    await api.me.get();
    return [first, ...rest];
  });

  expect(await Promise.all(outcomes)).toEqual([
    'ok',
    'ok',
    'ok',
    'internal',
    'ok',
    'ok',
  ]);
  const logged = await Promise.all(
    runners.map(({device}) => loggedTimesOf(device)),
  );
  expect(logged.map(({length}) => length)).toEqual([1, 1, 1, 0, 1, 1]);
});
