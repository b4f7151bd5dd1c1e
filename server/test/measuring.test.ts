import {isSignalLost} from '@midmar/core';
import {afterAll, describe, expect, it} from 'vitest';
import {fixAt, gallop, startTestServer, underWay} from './support/index.ts';

const server = await startTestServer();
afterAll(server.close);
const {clock} = server;

const withSpeed = (fixes, speedMs) => fixes.map(fix => ({...fix, speedMs}));
const advanceTo = t => clock.advance(Math.max(0, t - clock.now()));

const FINISHED = {finished: true, distanceM: 300, totalTimeS: 30, marks: []};
const RUNS = {
  'exact points': [t0 => gallop(t0, {forS: 30}), FINISHED],
  'a first point 3 s after Start': [
    t0 => gallop(t0 + 3000, {forS: 30}),
    {...FINISHED, totalTimeS: 33},
  ],
  'a camel running since before Start, in knots': [
    t0 => withSpeed(gallop(t0 - 5000, {forS: 40}), 19.4),
    FINISHED,
  ],
  'a speed stuck at zero': [
    t0 => withSpeed(gallop(t0, {forS: 25, everyS: 2.5, speedMs: 12}), 0),
    {...FINISHED, totalTimeS: 25, topSpeedMs: expect.closeTo(12)},
  ],
  'a stop, and a spike right after it': [
    t0 =>
      [0, 50, 100, 100, 100, 300, 100, 150, 200, 250, 300].map((metres, step) =>
        fixAt(t0 + step * 5000, metres),
      ),
    {...FINISHED, totalTimeS: 50},
  ],
  'a gap over the line': [
    t0 => [
      ...gallop(t0, {forS: 20}),
      fixAt(t0 + 40_000, 400),
      fixAt(t0 + 45_000, 450),
    ],
    {...FINISHED, marks: ['gap']},
  ],
  'a tracker that dies': [
    t0 => gallop(t0, {forS: 20}),
    {finished: false, totalTimeS: 60, marks: ['gap']},
  ],
};

describe.each([0, 25])('with fixes dated %d s ahead of the server', aheadS => {
  it.each(Object.entries(RUNS))(
    'the leaderboard and the result agree on %s',
    async (_name, [fixesFrom, expected]) => {
      // The second camel is never heard, which keeps the round live until End.
      const {api, round, t0, report} = await underWay(server, 2, 300);
      for (const fix of fixesFrom(t0)) {
        advanceTo(Date.parse(fix.t) - aheadS * 1000);
        await report({fixes: [fix]});
      }
      advanceTo(t0 + 60_000);
      const [live] = (await api.rounds.feed(round.id)).standings;
      await api.rounds.end(round.id);
      const [result, unheard] = await api.rounds.stats(round.id);

      expect(result).toMatchObject({
        topSpeedMs: expect.closeTo(10),
        ...expected,
      });
      expect(result).toMatchObject({
        finished: live.finished,
        distanceM: expect.closeTo(live.distanceM),
        totalTimeS: expect.closeTo(live.elapsedS),
        avgSpeedMs: expect.closeTo(live.avgSpeedMs),
      });
      expect(unheard).toMatchObject({distanceM: 0, marks: ['no_data']});
    },
  );

  it('11 s of silence is a lost signal', async () => {
    const {api, round, t0, report} = await underWay(server);
    const isLostAt = async seconds => {
      advanceTo(t0 + seconds * 1000);
      const [standing] = (await api.rounds.feed(round.id)).standings;
      return isSignalLost(standing, {startedAt: t0}, clock.now());
    };
    advanceTo(t0 + 20_000);
    await report({fixes: [fixAt(clock.now() + aheadS * 1000, 0)]});
    expect([await isLostAt(29), await isLostAt(31)]).toEqual([false, true]);
  });
});
