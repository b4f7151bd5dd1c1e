import {
  isSignalLost,
  MAX_POINTS_PER_REPLY,
  measureRun,
  readFix,
  roundFeedSchema,
  startRun,
  unpackFeed,
} from '@midmar/core';
import {chunk, range} from 'es-toolkit';
import fc from 'fast-check';
import {afterAll, describe, expect, it} from 'vitest';
import {
  draftRound,
  fitStable,
  fixAt,
  gallop,
  liveRound,
  startTestServer,
  underWay,
} from './support/index.ts';

const server = await startTestServer();
afterAll(server.close);
const {clock} = server;

const metresOf = points => points.map(({distanceM}) => Math.round(distanceM));

describe('standings', () => {
  it('show 36 km/h and 100 m more for each fix, and ignore a 40 m/s spike', async () => {
    const {api, round, t0, report} = await underWay(server);
    await report({fixes: [fixAt(t0, 0)]});
    for (const step of [1, 2, 3]) {
      clock.advance(10_000);
      await report({fixes: [fixAt(clock.now(), step * 100)]});
      await report({fixes: [fixAt(clock.now() + 1000, step * 100 + 40)]});
      const feed = roundFeedSchema.parse(await api.rounds.feed(round.id));
      expect(feed.standings).toMatchObject([
        {
          distanceM: expect.closeTo(step * 100),
          speedMs: expect.closeTo(10),
          avgSpeedMs: expect.closeTo(10),
          elapsedS: step * 10,
          finished: false,
        },
      ]);
      expect(feed.points.map(({seq}) => seq)).toEqual(range(1, step + 2));
    }
  });

  it('lose the signal after 10 s, or a little later on a tracker set to 10 s', async () => {
    const {api, runners, round, t0} = await underWay(server, 2);
    await api.devices.update(runners[1].device.id, {
      settings: {reportIntervalS: 10},
    });
    await Promise.all(
      runners.map(({report}) => report({fixes: [fixAt(t0, 0)]})),
    );
    const {standings} = await api.rounds.feed(round.id);
    const lostAfter = ms =>
      standings.map(each => isSignalLost(each, {startedAt: t0}, t0 + ms));
    expect([10_000, 10_500, 11_000].map(lostAfter)).toEqual([
      [false, false],
      [true, false],
      [true, true],
    ]);
  });

  it('come leader first, and only if changed since the version given', async () => {
    const {api, runners, round, t0} = await underWay(server, 2);
    const camelsAfter = async afterVersion =>
      (await api.rounds.feed(round.id, {afterVersion})).standings.map(
        ({camelId}) => camelId,
      );
    const {version} = await api.rounds.feed(round.id);
    expect(await camelsAfter(version)).toEqual([]);
    await runners[1].report({fixes: gallop(t0, {forS: 20})});
    expect(await camelsAfter(version)).toEqual([round.camelIds[1]]);
    expect(await camelsAfter(undefined)).toEqual(round.camelIds.toReversed());
  });
});

describe('points', () => {
  it('are none for a draft', async () => {
    const stable = await fitStable(server);
    const {id} = await draftRound(stable);
    const empty = {
      status: 'draft',
      points: [],
      standings: [],
      lastSeq: 0,
      more: false,
    };
    expect(await stable.api.rounds.feed(id)).toMatchObject(empty);
    expect(await stable.api.rounds.packedFeed(id)).toMatchObject(empty);
  });

  it('say the same when packed', async () => {
    const {api, runners, round, t0} = await underWay(server, 2);
    await runners[1].report({fixes: gallop(t0, {forS: 20})});
    const {points, standings} = unpackFeed(
      await api.rounds.packedFeed(round.id, {afterSeq: 2}),
      round.camelIds,
    );
    const latest = {camelId: runners[1].camel.id, distanceM: 200, speedMs: 10};
    expect(points).toMatchObject([{...latest, t: t0 + 20_000, trailIndex: 2}]);
    expect(standings).toMatchObject([
      latest,
      {distanceM: 0, lastHeardAt: null},
    ]);
  });

  it('come in pages', async () => {
    const {api, runners, round, t0} = await underWay(server, 3, 20_000);
    clock.advance(1800_000);
    for (const fixes of chunk(gallop(t0, {forS: 1799, everyS: 1}), 900)) {
      await Promise.all(runners.map(({report}) => report({fixes})));
    }
    const first = await api.rounds.feed(round.id);
    const rest = await api.rounds.feed(round.id, {afterSeq: first.lastSeq});
    expect([first.points.length, first.more, rest.more]).toEqual([
      MAX_POINTS_PER_REPLY,
      true,
      false,
    ]);
    expect([...first.points, ...rest.points].map(({seq}) => seq)).toEqual(
      range(1, 5401),
    );
  });

  it('skip no seq for a reader who polls while many devices report', async () => {
    const {api, runners, round, t0} = await underWay(server, 6);
    const reporting = Promise.all(
      runners.map(async ({report}) => {
        for (const fix of gallop(t0, {forS: 19, everyS: 1})) {
          await report({fixes: [fix]});
        }
      }),
    );
    const seen = [];
    const poll = async () => {
      for (let afterSeq = 0; afterSeq < 120;) {
        const {points, lastSeq} = await api.rounds.feed(round.id, {afterSeq});
        seen.push(...points.map(({seq}) => seq));
        afterSeq = lastSeq;
      }
    };
    await Promise.all([reporting, poll()]);
    expect(seen).toEqual(range(1, 121));
  });
});

describe('a late fix', () => {
  it('rewrites only the tail of its own camel’s trail', async () => {
    const {api, runners, round, t0, report} = await underWay(server, 2);
    clock.advance(40_000);
    const fixes = gallop(t0, {forS: 40});
    await report({fixes: fixes.toSpliced(2, 1)});
    await runners[1].report({fixes});
    await report({fixes: [fixes[2]]});
    const tail = await api.rounds.feed(round.id, {afterSeq: 9});
    expect(tail.points.map(({trailIndex}) => trailIndex)).toEqual([2, 3, 4]);
    const {points, standings} = await api.rounds.feed(round.id);
    expect(metresOf(points)).toEqual([
      0, 100, 0, 100, 200, 300, 400, 200, 300, 400,
    ]);
    expect(metresOf(standings)).toEqual([400, 400]);
  });

  it('is not what a repeated fix is', async () => {
    const {api, round, t0, report} = await underWay(server);
    const fixes = gallop(t0, {forS: 30});
    await report({fixes});
    const before = await api.rounds.feed(round.id);
    await report({fixes: [...fixes, fixAt(t0 + 10_000, 150)]});
    expect(await api.rounds.feed(round.id)).toEqual(before);
  });

  it('leaves the trail, a poller’s copy of it and the result as if all had come in order', async () => {
    const stable = await fitStable(server);
    const {rounds} = stable.api;
    const sightings = fc.uniqueArray(
      fc.record({
        second: fc.integer({min: -10, max: 70}),
        strayM: fc.constantFrom(0, 0, 0, 3, 900),
      }),
      {selector: ({second}) => second, minLength: 8, maxLength: 24},
    );
    const play = async (seen, perReport) => {
      clock.advance(3600_000);
      const {id, t0} = await liveRound(stable, 5000);
      clock.advance(60_000);
      const fixes = seen.map(({second, strayM}) =>
        fixAt(t0 + second * 1000, second * 10 + strayM),
      );
      const trail = [];
      let afterSeq = 0;
      const poll = async () => {
        const {points, standings, lastSeq} = await rounds.feed(id, {afterSeq});
        points.forEach(point => (trail[point.trailIndex] = point));
        trail.length = standings[0].trailLength;
        afterSeq = lastSeq;
      };
      for (const part of chunk(fixes, perReport)) {
        await stable.runners[0].report({fixes: part});
        await poll();
      }
      await rounds.end(id);
      await poll();
      const whole = [
        fixes.map(fix => readFix(fix, clock.now())),
        {startedAt: t0, endedAt: clock.now(), distanceM: 5000},
      ];
      expect(trail).toEqual((await rounds.feed(id)).points);
      expect(
        trail.map(point => ({...point, t: Date.parse(point.t)})),
      ).toMatchObject(startRun(...whole).points);
      expect(await rounds.stats(id)).toMatchObject([measureRun(...whole)]);
    };
    await fc.assert(
      fc.asyncProperty(sightings, fc.integer({min: 1, max: 5}), play),
      {
        seed: 7,
        numRuns: 15,
        endOnFailure: true,
      },
    );
  });
});
