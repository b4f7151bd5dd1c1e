import {describe, expect, test} from 'vitest';
import {
  advanceRun,
  finishedAtOf,
  isSignalLost,
  measureRun,
  signalLostAfterS,
  standingAt,
} from '../../src/index.ts';
import {at, fixAt, fixesOf, follow, roundOf, steady} from './track.ts';

describe.each([-1.5, -0.9, -0.2, 0, 0.3, 2])(
  'exact points from %d s',
  firstS => {
    describe.each([{}, {speedMs: 10}])('with %j', rest => {
      const round = roundOf(1000);
      const step = count => fixAt(firstS + count * 10, count * 100, rest);
      const steps = Array.from({length: 11}, (_, count) => step(count));

      test('show 36 km/h, grow by 100 m a step and finish on the tenth', () => {
        const camel = follow(round);
        camel.hear(step(0));
        for (let count = 1; count <= 10; count++) {
          camel.hear(step(count));
          const standing = camel.standing(firstS + count * 10);
          expect(standing.distanceM).toBeCloseTo(count * 100, 4);
          expect(standing.speedMs * 3.6).toBeCloseTo(36, 4);
          expect(standing.finished).toBe(count === 10);
        }
      });

      test('give an unmarked result', () => {
        expect(measureRun(steps, round)).toMatchObject({
          finished: true,
          distanceM: 1000,
          totalTimeS: 100 + firstS,
          topSpeedMs: expect.closeTo(10, 4),
          splits: [50 + firstS, 50],
          marks: [],
        });
      });

      test('are unchanged by a point at 40 m/s', () => {
        const camel = follow(round, steps.slice(0, 4));
        const {lastHeardAt, ...before} = camel.standing(40);
        expect(camel.hear(fixAt(firstS + 35, 500, rest))).toEqual([]);
        expect(camel.standing(40)).toMatchObject(before);
        camel.hear(step(4));
        expect(camel.standing(45).distanceM).toBeCloseTo(400, 4);
      });
    });
  },
);

describe('late fixes', () => {
  test('fixes at 0, 10, 30, 20 and 40 s make 400 m, and never less than before', () => {
    const camel = follow(roundOf(1000));
    const distances = [0, 10, 30, 20, 40].map(seconds => {
      camel.hear(fixAt(seconds, steady(seconds)));
      return Math.round(camel.standing(40).distanceM);
    });
    expect(distances).toEqual([0, 100, 300, 300, 400]);
    expect(camel.trail.map(({t}) => t)).toEqual([0, 10, 20, 30, 40].map(at));
  });

  test('a backlog keeps the newer position, and resends only the points from it on', () => {
    const newest = fixAt(60, 600);
    const camel = follow(roundOf(1000), [
      ...fixesOf(0, 30, 10, steady),
      newest,
    ]);
    const resent = camel.hear(fixAt(40, 400), fixAt(50, 500));
    expect(resent.map(point => point.trailIndex)).toEqual([4, 5, 6]);
    expect(camel.standing(60)).toMatchObject({
      lat: newest.lat,
      lastHeardAt: new Date(newest.t).toISOString(),
    });
  });

  test('one from before the finish moves it, and one from after does not', () => {
    const round = roundOf(250);
    const camel = follow(round, fixesOf(0, 60, 10, steady));
    expect(advanceRun(camel.state(), [fixAt(45, 450)], round)).toMatchObject({
      points: [],
    });
    expect(finishedAtOf(camel.state())).toBe(at(25));
    camel.hear(fixAt(24, 250));
    expect(finishedAtOf(camel.state())).toBe(at(24));
  });
});

describe('a doubtful fix', () => {
  test('finishes a camel only once a successor confirms it', () => {
    const camel = follow(roundOf(1000), fixesOf(0, 80, 10, steady));
    camel.hear(fixAt(110, 1100));
    expect(camel.standing(110).finished).toBe(false);
    camel.hear(fixAt(112, 1120));
    expect(camel.standing(112)).toMatchObject({finished: true, elapsedS: 100});
  });

  test('leaves the trail when two fixes outvote it', () => {
    const camel = follow(roundOf(2000), fixesOf(0, 20, 10, steady));
    camel.hear(fixAt(60, 1100));
    camel.hear(fixAt(61, 610));
    camel.hear(fixAt(62, 620));
    expect(camel.trail.map(point => Math.round(point.distanceM))).toEqual([
      0, 100, 200, 610, 620,
    ]);
  });
});

describe('the standing', () => {
  test('places a camel that has not moved yet', () => {
    const fix = fixAt(-4, 0);
    expect(follow(roundOf(1000), [fix]).standing(1)).toMatchObject({
      lat: fix.lat,
      lng: fix.lng,
      distanceM: 0,
      trailLength: 0,
    });
  });

  test('shows no speed once the camel stands', () => {
    const camel = follow(roundOf(1000), fixesOf(0, 20, 2, steady));
    camel.hear(fixAt(22, 200.5));
    expect(camel.standing(22).speedMs).toBe(0);
  });

  test('keeps a walking speed between counted steps', () => {
    const walk = fixesOf(0, 5, 1, seconds => seconds * 1.2);
    expect(follow(roundOf(1000), walk).standing(5).speedMs).toBeCloseTo(1.2);
  });

  test('stops at a stopped clock, while the backlog is still heard', () => {
    const camel = follow(roundOf(1000, 55), fixesOf(0, 30, 10, steady));
    camel.hear(...fixesOf(40, 120, 10, steady));
    expect(camel.standing(130)).toMatchObject({
      distanceM: expect.closeTo(550, 4),
      elapsedS: 55,
      finished: false,
      lastHeardAt: new Date(at(120)).toISOString(),
    });
  });

  test('is cut back to an End that falls before fixes already counted', () => {
    const round = roundOf(1000);
    const camel = follow(round, fixesOf(0, 60, 10, steady));
    round.endedAt = at(45);
    camel.hear();
    expect(camel.trail.at(-1)).toMatchObject({t: at(45), trailIndex: 5});
    expect(camel.standing(70).distanceM).toBeCloseTo(450, 4);
  });

  test('is carried forward until the camel finishes', () => {
    const round = roundOf(400);
    const camel = follow(round, fixesOf(0, 30, 10, steady));
    expect(standingAt(camel.standing(30), round, at(60))).toMatchObject({
      elapsedS: 60,
      avgSpeedMs: expect.closeTo(5, 4),
    });
    camel.hear(fixAt(40, 400));
    expect(standingAt(camel.standing(40), round, at(60)).elapsedS).toBe(40);
  });

  test('needs no more state in minute 59 than in minute 1', () => {
    const sizeAfter = seconds => {
      const trot = fixesOf(0, seconds, 1, each => each * 5);
      return JSON.stringify(follow(roundOf(20_000), trot).state()).length;
    };
    expect(sizeAfter(3540)).toBeLessThan(sizeAfter(60) * 1.1);
  });
});

describe('signal lost', () => {
  const lostAt = (seconds, fixes, intervalS = 2, distanceM = 1000) => {
    const round = roundOf(distanceM);
    const standing = {
      ...follow(round, fixes).standing(seconds),
      signalLostAfterS: signalLostAfterS(intervalS),
    };
    return isSignalLost(standing, round, at(seconds));
  };
  const running = fixesOf(0, 20, 10, steady);

  test.each([
    [2, 30, false],
    [2, 30.1, true],
    [10, 30.8, false],
    [10, 31, true],
  ])(
    'at %d s reports, last heard at 20 s, at %d s: %s',
    (intervalS, seconds, lost) => {
      expect(lostAt(seconds, running, intervalS)).toBe(lost);
    },
  );

  test('is not shown for a standing camel that reports', () => {
    expect(
      lostAt(
        61,
        fixesOf(0, 60, 2, () => 0),
      ),
    ).toBe(false);
  });

  test('counts from Start for a camel that was never heard', () => {
    expect([lostAt(9, []), lostAt(11, [])]).toEqual([false, true]);
  });

  test('is never shown for a finisher', () => {
    expect(lostAt(600, running, 2, 200)).toBe(false);
  });
});
