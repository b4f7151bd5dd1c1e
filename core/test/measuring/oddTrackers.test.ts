import {describe, expect, test} from 'vitest';
import {findRuns, measureRun} from '../../src/index.ts';
import {breakingAt, fixAt, fixesOf, follow, roundOf, steady} from './track.ts';

/** The speed on the leaderboard after each fix. */
const liveSpeedsOf = fixes => {
  const camel = follow(roundOf(20_000));
  return fixes.map(fix => {
    camel.hear(fix);
    return camel.standing(0).speedMs;
  });
};

const worstOf = (speeds, rightMs) =>
  Math.max(...speeds.map(speedMs => Math.abs(speedMs - rightMs)));

describe('a device that always says 0 m/s', () => {
  test.each([1, 2, 5])('shows its speed and finishes at %d s reports', step => {
    const fixes = fixesOf(0, 100, step, steady, {speedMs: 0});
    expect(worstOf(liveSpeedsOf(fixes).slice(6), 10)).toBeCloseTo(0);
    expect(measureRun(fixes, roundOf(1000))).toMatchObject({
      finished: true,
      totalTimeS: 100,
    });
  });

  test('has a running time, and its run is found', () => {
    const fixes = fixesOf(-30, 150, 2, breakingAt(7, 1050), {speedMs: 0});
    expect(measureRun(fixes, roundOf(1000)).runningTimeS).toBeCloseTo(102, 1);
    expect(findRuns(fixes)).toMatchObject([{distanceM: expect.closeTo(1050)}]);
  });
});

test('a device whose speed comes back is believed again', () => {
  const fixes = [
    ...fixesOf(0, 10, 1, steady, {speedMs: 0}),
    ...fixesOf(11, 20, 1, steady, {speedMs: 10}),
    fixAt(21, 220, {speedMs: 0}),
  ];
  expect(measureRun(fixes, roundOf(1000)).distanceM).toBeCloseTo(200);
});

describe('ten fixes a second, rounded to five decimals', () => {
  const roundedOf = (toS, metresAt) =>
    fixesOf(0, toS, 0.1, metresAt).map(fix => ({
      ...fix,
      lat: Number(fix.lat.toFixed(5)),
    }));

  test.each([1.2, 10, 14])('show a steady %d m/s', speedMs => {
    const fixes = roundedOf(100, seconds => seconds * speedMs);
    const {curve} = measureRun(fixes, roundOf(2000));
    const charted = curve.slice(1).map(([, each]) => each);
    const shown = liveSpeedsOf(fixes).slice(100);
    expect(worstOf([...charted, ...shown], speedMs)).toBeLessThan(speedMs / 10);
  });

  test('show no speed once the camel stands', () => {
    const fixes = roundedOf(15, seconds => Math.min(100, steady(seconds)));
    expect(liveSpeedsOf(fixes).at(-1)).toBe(0);
  });
});

test.each([
  ['by its fixes', [fixAt(-12, 0), fixAt(-2, 0)]],
  ['by its own speed', [fixAt(-20, 0, {speedMs: 0})]],
])('a camel seen standing %s has its first speed from Start', (_, waiting) => {
  expect(liveSpeedsOf([...waiting, fixAt(10, 100)]).at(-1)).toBeCloseTo(10);
});

test.each([
  [200, ['gap']],
  [70, []],
])('a tracker silent from 60 s to End at %d s has marks %j', (endS, marks) => {
  expect(
    measureRun(fixesOf(0, 60, 2, steady), roundOf(1000, endS)),
  ).toMatchObject({marks, splits: [50], gapSplits: []});
});

test.each([
  {lat: 0, lng: 0},
  {lat: 91, lng: 55},
  {lat: NaN, lng: 55},
])('first fixes at $lat, $lng do not hide the run', place => {
  const fixes = [
    ...fixesOf(-6, -2, 2, () => 0, place),
    ...fixesOf(0, 100, 2, steady),
  ];
  expect(measureRun(fixes, roundOf(1000))).toMatchObject({
    totalTimeS: 100,
    marks: [],
  });
});

test.each([1, -1])('Start on the antimeridian is measured (east %d)', east => {
  const fixes = fixesOf(-25, 105, 10, steady).map(({t, lat}) => {
    const degrees = east * (lat - fixAt(0, 0).lat);
    return {t, lat: 0, lng: degrees - Math.sign(degrees) * 180};
  });
  expect(measureRun(fixes, roundOf(1000))).toMatchObject({
    totalTimeS: 100,
    splits: [50, 50],
  });
});
