import {camelFormSchema, pastRunSchema, rankedCamelSchema} from '@midmar/core';
import {afterAll, expect, it} from 'vitest';
import {
  fitStable,
  fixAt,
  gallop,
  liveRound,
  startTestServer,
} from './support/index.ts';

const server = await startTestServer();
afterAll(server.close);

const stable = await fitStable(server, 3);
const {api} = stable;
const [first, second, third] = stable.runners.map(({camel}) => camel.id);

/** Stands for `waitS` after Start, and then covers `distanceM` in `timeS`. */
const run =
  (timeS, {waitS = 0, distanceM = 1000} = {}) =>
  t0 => [
    ...gallop(t0 - 20_000, {forS: 18 + waitS, speedMs: 0, everyS: 2}),
    ...gallop(t0 + waitS * 1000, {
      forS: timeS + 4,
      speedMs: distanceM / timeS,
      everyS: 2,
    }),
  ];

const race = async (distanceM, ...runs) => {
  const round = await liveRound(stable, distanceM);
  server.clock.advance(300_000);
  for (const [lane, fixesFrom] of runs.entries()) {
    await stable.runners[lane].report({fixes: fixesFrom(round.t0)});
  }
  await api.rounds.end(round.id);
  server.clock.advance(86_400_000);
  return round;
};

const opener = await race(1000, run(100), run(110));
const earlyTap = await race(1000, run(90, {waitS: 30}), run(96));
const acrossGap = await race(1000, t0 => [
  fixAt(t0, 0),
  fixAt(t0 + 2000, 30),
  fixAt(t0 + 70_000, 1000),
  fixAt(t0 + 72_000, 1030),
]);
const longer = await race(2000, run(200, {distanceM: 2000}));

it('keeps a top speed and a best for each distance and time, and none from a gap', async () => {
  const form = camelFormSchema.parse(await api.camels.form(first));
  expect(form.lastRunAt).toBe(longer.startedAt);
  expect(form.topSpeedMs).toBeCloseTo(1000 / 90, 1);
  expect(form.distances).toMatchObject([
    {
      distanceM: 1000,
      runCount: 3,
      lastRunAt: acrossGap.startedAt,
      elapsed: {
        best: {roundId: opener.id, timeS: expect.closeTo(100, 1)},
        trend: [{roundId: opener.id}, {timeS: expect.closeTo(120, 1)}],
      },
      running: {best: {roundId: earlyTap.id}},
    },
    {distanceM: 2000, runCount: 1, lastKmSpeedMs: expect.closeTo(10, 1)},
  ]);
});

it('makes up no figure for a camel whose tracker was always silent', async () => {
  expect(await api.camels.form(third)).toEqual({
    camelId: third,
    topSpeedMs: null,
    lastRunAt: null,
    distances: [],
  });
});

it('ranks the stable by the time that is asked for', async () => {
  const rank = async basis =>
    rankedCamelSchema
      .array()
      .parse(await api.runs.ranking({distanceM: 1000, basis}));
  expect((await rank('running')).map(({camelId}) => camelId)).toEqual([
    first,
    second,
  ]);
  expect(await rank('elapsed')).toMatchObject([
    {
      camelId: second,
      best: {timeS: expect.closeTo(96, 1)},
      lastRunAt: earlyTap.startedAt,
    },
    {
      camelId: first,
      runCount: 2,
      best: {roundId: opener.id},
      latest: {roundId: earlyTap.id},
      lastRunAt: longer.startedAt,
    },
  ]);
  expect(await api.runs.distances()).toEqual([
    {distanceM: 1000, runCount: 4},
    {distanceM: 2000, runCount: 1},
  ]);
});

it('pages past runs, newest first', async () => {
  const page = offset =>
    api.runs.list({camelId: first, distanceM: 1000, limit: 2, offset});
  expect(
    pastRunSchema.array().parse([...(await page(0)), ...(await page(2))]),
  ).toMatchObject([
    {roundId: acrossGap.id, marks: ['gap'], newBest: []},
    {roundId: earlyTap.id, place: 2, newBest: ['running']},
    {roundId: opener.id, raceName: 'Morning race', roundName: 'First round'},
  ]);
});

it('shows another owner none of it', async () => {
  const {runs, camels} = (await server.signUp()).api;
  expect(await runs.list()).toEqual([]);
  expect(await runs.ranking({distanceM: 1000})).toEqual([]);
  await expect(runs.list({camelId: first})).rejects.toMatchObject({
    status: 404,
  });
  await expect(camels.form(first)).rejects.toMatchObject({status: 404});
});

it('drops a deleted camel from the ranking and keeps its runs', async () => {
  await api.camels.remove(second);
  expect(await api.runs.ranking({distanceM: 1000})).toMatchObject([
    {camelId: first},
  ]);
  expect(await api.runs.list({camelId: second})).toHaveLength(4);
});
