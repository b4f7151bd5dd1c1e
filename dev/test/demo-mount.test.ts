import {findRuns, measureRun, metresBetween} from '@midmar/core';
import {destination} from '@turf/destination';
import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {Mount} from '../demo/mount.ts';
import {sampleFixes, START_LINE} from '../simulator/index.ts';

/** Plays a round of 600 m that ends after `firstS`, and another `pauseS` later. */
const twoRounds = (firstS, pauseS, begin = (mount, t) => mount.run(t, 600)) => {
  const mount = new Mount({serial: 'DEMO101', lane: 0});
  const fixes = [];
  let now = 0;
  const wait = seconds => {
    fixes.push(
      ...sampleFixes(mount.locate, {
        from: now + 2000,
        to: now + seconds * 1000,
        intervalS: 2,
      }),
    );
    return (now += seconds * 1000);
  };
  begin(mount, wait(60));
  mount.goBackAt(mount.pullUp(wait(firstS)) + 11_000);
  const startedAt = wait(pauseS);
  const from = fixes.at(-1);
  begin(mount, startedAt);
  wait(120);
  return {fixes, from, second: measureRun(fixes, {startedAt, distanceM: 600})};
};

test.each([10, 60])(
  'a round that follows one of %i s is measured truly, whatever the pause',
  firstS => {
    for (const pauseS of range(2, 120, 2)) {
      const {second} = twoRounds(firstS, pauseS);
      expect(second, `${pauseS} s`).toMatchObject({finished: true, marks: []});
      expect(second.topSpeedMs, `${pauseS} s`).toBeLessThan(13);
    }
  },
);

test('a camel is back at the start line in little over a minute, and the way back is no run', () => {
  const {from, fixes} = twoRounds(60, 70);

  expect(metresBetween(from, START_LINE)).toBeLessThan(10);
  expect(findRuns(fixes).map(run => run.distanceM < 900)).toEqual([true, true]);
});

test.each([4, 30, 90])(
  'a recording from elsewhere keeps its speed in a round %i s after the last',
  pauseS => {
    const recording = range(70).map(second => {
      const [lng, lat] = destination([10, 60], second * 12, 70, {
        units: 'meters',
      }).geometry.coordinates;
      return {t: second * 1000, lat, lng};
    });

    const {second} = twoRounds(52, pauseS, (mount, t) =>
      mount.replay(t, recording),
    );

    expect(second.totalTimeS).toBeCloseTo(50, 0);
  },
);
