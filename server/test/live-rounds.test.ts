import {BACKLOG_WAIT_MS, ROUND_TIME_LIMIT_MS} from '@midmar/core';
import {afterAll, describe, expect, it, vi} from 'vitest';
import {Wakeups} from '../src/platform/wakeups.ts';
import {
  draftRound,
  fitStable,
  fixAt,
  gallop,
  liveRound,
  startTestServer,
  underWay,
} from './support/index.ts';

const pushes = [];
const server = await startTestServer(
  {},
  {
    push: {
      send: async (_to, _title, _body, target) => void pushes.push(target),
    },
  },
);
afterAll(server.close);
const {clock} = server;

const iso = t => new Date(t).toISOString();
const screensPushedFor = ({id}) =>
  pushes.filter(({roundId}) => roundId === id).map(({screen}) => screen);
const storedStatusOf = async ({id}) =>
  (
    await server.database.query('SELECT status FROM rounds WHERE id = $1', [id])
  )[0].status;

describe('Start', () => {
  it('makes the round live once, however often it is tapped', async () => {
    const {api, round} = await underWay(server);
    expect(round).toMatchObject({
      status: 'live',
      startedAt: iso(clock.now()),
      endedAt: null,
    });
    clock.advance(3000);
    expect(await api.rounds.start(round.id)).toMatchObject({
      startedAt: round.startedAt,
    });
    expect(screensPushedFor(round)).toEqual(['liveRace']);
  });

  it('names each camel that has no device, and starts nothing', async () => {
    const stable = await fitStable(server, 3);
    const {api, runners} = stable;
    const round = await draftRound(stable);
    await api.devices.update(runners[0].device.id, {camelId: null});
    await api.devices.remove(runners[2].device.id);
    await expect(api.rounds.start(round.id)).rejects.toMatchObject({
      status: 409,
      code: 'camels_without_device',
      camels: [
        {id: runners[0].camel.id, name: 'Camel 1'},
        {id: runners[2].camel.id, name: 'Camel 3'},
      ],
    });
    expect(await storedStatusOf(round)).toBe('draft');
  });

  it('refuses a round with no camels', async () => {
    await expect(underWay(server, 0)).rejects.toMatchObject({
      code: 'round_has_no_camels',
    });
  });

  it('lets one of several simultaneous rounds start, and names it to the rest', async () => {
    const stable = await fitStable(server);
    const drafts = await Promise.all(
      [1, 2, 3, 4].map(() => draftRound(stable)),
    );
    const replies = await Promise.all(
      drafts.map(({id}) => stable.http.post(`/rounds/${id}/start`, {})),
    );
    const [winner, ...losers] = replies.sort((a, b) => a.status - b.status);
    expect(winner.status).toBe(200);
    expect(losers.map(({data}) => [data.code, data.roundId])).toEqual(
      Array(3).fill(['another_round_live', winner.data.id]),
    );
  });

  it('measures from where the camel stood before it', async () => {
    const stable = await fitStable(server);
    const [{report}] = stable.runners;
    await report({fixes: [-4000, -2000].map(ms => fixAt(clock.now() + ms, 0))});
    const round = await liveRound(stable);
    clock.advance(10_000);
    await report({fixes: [fixAt(clock.now(), 100)]});
    const {standings} = await stable.api.rounds.feed(round.id);
    expect(standings[0].distanceM).toBeCloseTo(100, 3);
  });

  it('loses no fix that arrives together with it', async () => {
    const stable = await fitStable(server, 8);
    const {id} = await draftRound(stable);
    const fixes = gallop(clock.now(), {forS: 20, everyS: 1});
    await Promise.all([
      ...stable.runners.map(async ({report}) => {
        for (const fix of fixes) {
          await report({fixes: [fix]});
        }
      }),
      stable.api.rounds.start(id),
    ]);
    const {points} = await stable.api.rounds.feed(id);
    expect(points).toHaveLength(8 * fixes.length);
  });
});

describe('a round in which all finish', () => {
  it('ends by itself, at the last finish', async () => {
    const {api, runners, round, t0} = await underWay(server, 2);
    clock.advance(140_000);
    await runners[0].report({fixes: gallop(t0, {forS: 100})});
    expect(await storedStatusOf(round)).toBe('live');
    await runners[1].report({fixes: gallop(t0, {forS: 130, speedMs: 8})});
    expect(await api.rounds.get(round.id)).toMatchObject({
      status: 'finished',
      endedAt: iso(t0 + 125_000),
    });
    expect(screensPushedFor(round)).toEqual(['liveRace', 'raceResults']);
  });

  it('keeps the finish of a camel that crossed the line in a gap', async () => {
    const {api, runners, round, t0} = await underWay(server);
    clock.advance(170_000);
    const fixes = gallop(t0, {forS: 170});
    await runners[0].report({
      fixes: [...fixes.slice(0, 9), ...fixes.slice(-2)],
    });
    expect(await api.rounds.stats(round.id)).toMatchObject([
      {finished: true, totalTimeS: 100, marks: ['gap']},
    ]);
  });

  it('keeps a fast finish whose time rounds down', async () => {
    const {api, runners, round, t0} = await underWay(server);
    clock.advance(50_000);
    await runners[0].report({
      fixes: gallop(t0, {forS: 50, speedMs: 1000 / 41.00049}),
    });
    expect(await api.rounds.stats(round.id)).toMatchObject([
      {finished: true, totalTimeS: 41},
    ]);
  });
});

describe('End', () => {
  it('finishes once, and leaves the round and its points read-only', async () => {
    const {api, runners, round, t0} = await underWay(server);
    const [{report}] = runners;
    clock.advance(50_000);
    await report({fixes: gallop(t0, {forS: 30})});
    await Promise.all([1, 2, 3].map(() => api.rounds.end(round.id)));
    const read = () =>
      Promise.all([api.rounds.feed(round.id), api.rounds.stats(round.id)]);
    const before = await read();
    await report({fixes: gallop(t0, {forS: 50, everyS: 5})});
    expect(await read()).toEqual(before);
    clock.advance(5000);
    expect(await api.rounds.end(round.id)).toMatchObject({
      status: 'finished',
      endedAt: iso(t0 + 50_000),
    });
    await expect(api.rounds.start(round.id)).rejects.toMatchObject({
      code: 'round_not_draft',
    });
    expect(screensPushedFor(round)).toEqual(['liveRace', 'raceResults']);
  });

  it('refuses a draft', async () => {
    const stable = await fitStable(server);
    const {id} = await draftRound(stable);
    await expect(stable.api.rounds.end(id)).rejects.toMatchObject({
      code: 'round_not_live',
    });
  });

  it('takes back what a tracker whose clock runs ahead sent past it', async () => {
    const {api, runners, round, t0} = await underWay(server);
    clock.advance(25_000);
    await runners[0].report({fixes: gallop(t0, {forS: 50})});
    await api.rounds.end(round.id);
    const {points, standings} = await api.rounds.feed(round.id);
    const [stat] = await api.rounds.stats(round.id);
    expect(points.map(({distanceM}) => Math.round(distanceM))).toEqual([
      0, 100, 200, 250,
    ]);
    expect(stat.distanceM).toBeCloseTo(250, 3);
    expect(standings[0].distanceM).toBe(stat.distanceM);
  });
});

describe('End with a wait for backlogs', () => {
  it('stops the clock, and finishes when each tracker has reported past it', async () => {
    const {api, runners, round, t0} = await underWay(server, 2);
    const fixes = gallop(t0, {forS: 60});
    clock.advance(55_000);
    const stopped = {endedAt: iso(t0 + 55_000)};
    expect(await api.rounds.end(round.id, {wait: true})).toMatchObject({
      status: 'live',
      ...stopped,
    });
    clock.advance(60_000);
    expect(await api.rounds.end(round.id, {wait: true})).toMatchObject({
      status: 'live',
      ...stopped,
    });
    await runners[0].report({fixes});
    await runners[1].report({fixes: fixes.slice(0, 4)});
    expect(await api.rounds.feed(round.id)).toMatchObject({
      status: 'live',
      standings: [{elapsedS: 55}, {elapsedS: 55}],
    });
    await runners[1].report({fixes: fixes.slice(4)});
    expect(await api.rounds.get(round.id)).toMatchObject({
      status: 'finished',
      ...stopped,
    });
    const stats = await api.rounds.stats(round.id);
    expect(stats.map(({distanceM}) => Math.round(distanceM))).toEqual([
      550, 550,
    ]);
  });

  it('finishes at once if no tracker is behind', async () => {
    const {api, runners, round, t0} = await underWay(server);
    clock.advance(30_000);
    await runners[0].report({fixes: gallop(t0, {forS: 30})});
    expect(await api.rounds.end(round.id, {wait: true})).toMatchObject({
      status: 'finished',
    });
  });

  it('is cut short by a plain End, which keeps the stopped clock', async () => {
    const {api, round, t0} = await underWay(server);
    clock.advance(20_000);
    await api.rounds.end(round.id, {wait: true});
    clock.advance(20_000);
    expect(await api.rounds.end(round.id)).toMatchObject({
      status: 'finished',
      endedAt: iso(t0 + 20_000),
    });
  });

  it.each([
    ['five minutes', 20_000, BACKLOG_WAIT_MS],
    ['what is left of the hour', ROUND_TIME_LIMIT_MS - 60_000, 60_000],
  ])('lasts at most %s', async (_, stoppedAfterMs, waitMs) => {
    const {api, round, t0} = await underWay(server);
    clock.advance(stoppedAfterMs);
    await api.rounds.end(round.id, {wait: true});
    clock.advance(waitMs - 1);
    expect(await api.rounds.feed(round.id)).toMatchObject({status: 'live'});
    clock.advance(1);
    expect(await api.rounds.feed(round.id)).toMatchObject({
      status: 'finished',
      endedAt: iso(t0 + stoppedAfterMs),
    });
  });
});

describe('the time limit', () => {
  it.each([
    ['the sweep', () => server.sweep()],
    ['a poll', ({api, round}) => api.rounds.feed(round.id)],
    ['a read of the results', ({api, round}) => api.rounds.stats(round.id)],
    ['End', ({api, round}) => api.rounds.end(round.id, {wait: true})],
    ['the next Start', stable => liveRound(stable)],
    [
      'a report',
      ({runners, t0}) => runners[0].report({fixes: gallop(t0, {forS: 100})}),
    ],
  ])(
    'ends a round at 60 minutes when %s finds it overdue',
    async (_, notice) => {
      const stable = await underWay(server);
      const {api, round, t0} = stable;
      clock.advance(ROUND_TIME_LIMIT_MS + 90_000);
      await notice(stable);
      await vi.waitFor(
        async () => expect(await storedStatusOf(round)).toBe('finished'),
        10_000,
      );
      expect((await api.rounds.get(round.id)).endedAt).toBe(
        iso(t0 + ROUND_TIME_LIMIT_MS),
      );
      expect(await api.rounds.stats(round.id)).toMatchObject([
        {marks: ['no_data']},
      ]);
      expect(screensPushedFor(round)).toEqual(['liveRace', 'raceResults']);
    },
  );
});

it('nudges the owner at Start, on new figures, when the clock stops and at the finish', async () => {
  const stable = await fitStable(server);
  const {id} = await draftRound(stable);
  const subjects = [];
  server.app.get(Wakeups).subscribe(stable.user.id, nudge => {
    if (nudge?.id === id) {
      subjects.push(nudge.subject);
    }
  });
  await stable.api.rounds.start(id);
  await stable.runners[0].report({fixes: [fixAt(clock.now(), 0)]});
  clock.advance(5000);
  await stable.api.rounds.end(id, {wait: true});
  await stable.api.rounds.end(id);
  await vi.waitFor(
    () => expect(subjects).toEqual(['round', 'feed', 'round', 'round']),
    10_000,
  );
});

it('shows another owner nothing of a round', async () => {
  const {round} = await underWay(server);
  const {rounds} = (await server.signUp()).api;
  const statsOfMany = id => rounds.statsOfMany([id]);
  for (const call of [
    rounds.start,
    rounds.end,
    rounds.feed,
    rounds.stats,
    statsOfMany,
  ]) {
    await expect(call(round.id)).rejects.toMatchObject({status: 404});
  }
  expect(await storedStatusOf(round)).toBe('live');
});
