import {roundStatSchema} from '@midmar/core';
import {afterAll, expect, it} from 'vitest';
import {storePastRound} from '../src/live/start-round.ts';
import {findOwned, writeAsOwner} from '../src/records/ownership.ts';
import {RoundEntity} from '../src/rounds/round.entity.ts';
import {
  draftRound,
  fitStable,
  gallop,
  liveRound,
  startTestServer,
  underWay,
} from './support/index.ts';

const server = await startTestServer();
afterAll(server.close);
const {clock} = server;

it('lists finishers by time, then the rest by distance, with zeros for no data', async () => {
  const {api, runners, round, t0} = await underWay(server, 4);
  const [silent, stopped, second, winner] = runners;
  clock.advance(130_000);
  await stopped.report({fixes: gallop(t0, {forS: 130, speedMs: 5})});
  await second.report({fixes: gallop(t0, {forS: 130, speedMs: 8})});
  await winner.report({fixes: gallop(t0, {forS: 130})});
  expect(await api.rounds.stats(round.id)).toEqual([]);
  await api.rounds.end(round.id);
  expect(
    roundStatSchema.array().parse(await api.rounds.stats(round.id)),
  ).toMatchObject([
    {
      camelId: winner.camel.id,
      place: 1,
      totalTimeS: 100,
      distanceM: 1000,
      avgSpeedMs: 10,
      topSpeedMs: expect.closeTo(10),
      splits: [50, 50],
      marks: [],
    },
    {camelId: second.camel.id, place: 2, totalTimeS: 125},
    {
      camelId: stopped.camel.id,
      place: null,
      finished: false,
      distanceM: expect.closeTo(650),
    },
    {
      camelId: silent.camel.id,
      place: null,
      totalTimeS: 0,
      distanceM: 0,
      splits: [],
      marks: ['no_data'],
    },
  ]);
});

it('marks a new best against the camel’s earlier unmarked finishes at that distance', async () => {
  const stable = await fitStable(server);
  const ids = [];
  for (const {speedMs, distanceM = 1000, forS = 130, missing = 0} of [
    {speedMs: 9},
    {speedMs: 8},
    {speedMs: 14, missing: 3},
    {speedMs: 14, distanceM: 500},
    {speedMs: 14, forS: 30},
    {speedMs: 10},
    {speedMs: 10},
  ]) {
    const {id, t0} = await liveRound(stable, distanceM);
    clock.advance(forS * 1000);
    await stable.runners[0].report({
      fixes: gallop(t0, {forS, speedMs}).toSpliced(2, missing),
    });
    await stable.api.rounds.end(id);
    clock.advance(3600_000);
    ids.push(id);
  }
  const stats = await stable.api.rounds.statsOfMany(ids);
  expect(stats.map(({roundId}) => roundId)).toEqual(ids);
  expect(stats.map(({newBest}) => newBest.join())).toEqual([
    '',
    '',
    '',
    '',
    '',
    'elapsed',
    '',
  ]);
});

it('stores a past round from the fix log while another round is live', async () => {
  const stable = await fitStable(server);
  const {api, user} = stable;
  const [{camel, device, report}] = stable.runners;
  const startedAt = clock.now();
  clock.advance(3600_000);
  await report({fixes: gallop(startedAt, {forS: 120})});
  const live = await liveRound(stable);
  const {id} = await draftRound(stable);
  await writeAsOwner(server.database, user.id, async manager =>
    storePastRound(
      manager,
      await findOwned(manager, RoundEntity, user.id, id),
      [{camelId: camel.id, deviceId: device.id}],
      {startedAt, endedAt: startedAt + 120_000},
    ),
  );
  expect(await api.rounds.feed(id)).toMatchObject({
    status: 'finished',
    endedAt: new Date(startedAt + 100_000).toISOString(),
    lastSeq: 11,
  });
  expect(await api.rounds.stats(id)).toMatchObject([
    {place: 1, totalTimeS: 100},
  ]);
  expect(await api.rounds.get(live.id)).toMatchObject({status: 'live'});
});
