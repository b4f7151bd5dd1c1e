import {
  findRuns,
  LONGEST_RUN_MS,
  measureRun,
  metresBetween,
  recoveredDistanceM,
  RUN_MARGIN_MS,
} from '@midmar/core';
import {mean, pairs, range} from 'd3-array';
import {describe, expect, test} from 'vitest';
import {
  parseRecording,
  placeOnOval,
  replayRecording,
  sampleFixes,
  simulateDay,
  SimulatedCamel,
  simulateRun,
  START_LINE,
} from '../simulator/index.ts';

const START = Date.UTC(2027, 0, 7, 3);

test('a lane of the oval is unbroken over two laps', () => {
  const places = range(0, 9000, 10).map(alongM => placeOnOval(alongM, 30));
  const stepsM = pairs(places, metresBetween);
  expect(stepsM.filter(stepM => Math.abs(stepM - 10) > 0.05)).toEqual([]);
});

test('GPS error wanders: metres off the spot, yet steady from one second to the next', () => {
  const {locate} = new SimulatedCamel({seed: 1});
  const fixes = sampleFixes(locate, {from: 0, to: 2e7, intervalS: 1});
  const sigmaOf = metres => Math.sqrt(mean(metres, each => each ** 2) / 2);
  const offM = fixes.map(fix => metresBetween(START_LINE, fix));
  expect(Math.abs(sigmaOf(offM) - 1.8)).toBeLessThan(0.15);
  expect(sigmaOf(pairs(fixes, metresBetween))).toBeCloseTo(0.33, 1);
});

test('a seed decides a run', () => {
  const runOf = seed => simulateRun({seed, brokeAt: START, distanceM: 500});
  expect(runOf(1)).toEqual(runOf(1));
  expect(runOf(1).truth).not.toEqual(runOf(2).truth);
});

test.each([1, 2, 5, 10])(
  'a run at %d s reports measures as its truth',
  intervalS => {
    const round = {startedAt: START, distanceM: 4000};
    const {fixes, truth} = simulateRun({
      ...round,
      seed: intervalS,
      brokeAt: START,
      intervalS,
    });
    const trueTimeS = (truth.finishedAt - START) / 1000;
    const {totalTimeS, runningTimeS, avgSpeedMs} = measureRun(fixes, round);
    expect(Math.abs(totalTimeS - trueTimeS)).toBeLessThan(3);
    expect(Math.abs(runningTimeS - trueTimeS)).toBeLessThan(5);
    expect(Math.abs(avgSpeedMs * 3.6 - 38.5)).toBeLessThan(3.5);
  },
);

describe.each([1, 2, 3])('simulated day %d', seed => {
  const {fixes, runs} = simulateDay({seed, from: START});
  const found = findRuns(fixes);

  test('offers its runs and nothing else, each of which can be saved', () => {
    expect(found).toHaveLength(runs.length);
    found.forEach((run, index) => {
      const distanceM = recoveredDistanceM([run]);
      const round = {startedAt: run.brokeAt, endedAt: run.endedAt, distanceM};
      expect(Math.abs(run.brokeAt - runs[index].brokeAt)).toBeLessThan(1000);
      expect(measureRun(fixes, round)).toMatchObject({
        finished: true,
        marks: [],
      });
    });
  });

  test('gives the same runs when scanned window by window', () => {
    const windowMs = 20 * 60_000;
    const scanned = range(START, fixes.at(-1).t, windowMs).flatMap(from => {
      const to = from + windowMs;
      const loaded = fixes.filter(
        ({t}) =>
          t >= from - RUN_MARGIN_MS && t <= to + LONGEST_RUN_MS + RUN_MARGIN_MS,
      );
      return findRuns(loaded).filter(
        ({brokeAt}) => brokeAt >= from && brokeAt < to,
      );
    });
    expect(scanned).toEqual(found);
  });
});

describe('a recording', () => {
  const CLEAN = 't,lat,lng,speed_ms\n0,24.985,55.47,\n1.5,24.9851,55.47,7.4\n';
  const rows = [
    {t: 0, lat: 24.985, lng: 55.47},
    {t: 1500, lat: 24.9851, lng: 55.47, speedMs: 7.4},
  ];

  test.each([
    ['as it is', CLEAN],
    ['from Windows', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
    ['with mixed line ends', CLEAN.replace('\n', '\r\n')],
    ['with decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
    ['under a title, in capitals', `Dawn run\n\n${CLEAN.toUpperCase()},,,\n`],
    [
      'as UTF-16 with tabs',
      Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
    ],
  ])('is read %s', (_, csv) => expect(parseRecording(csv)).toEqual(rows));

  test.each([
    ['time,x,y\n0,1,2', 'no header with the columns t, lat and lng'],
    ['t,lat,lng\n', 'no rows'],
    ['t,lat,lng\n0,north,55', 'Row 2 of the track needs a plain number as lat'],
    ['t,lat,lng\n0,24,985,55,47', 'Row 2 of the track has more cells'],
  ])('%j is refused with its cause', (csv, cause) => {
    expect(() => parseRecording(csv)).toThrow(cause);
  });

  test('stands at its first row, then plays each under its own time', () => {
    const {locate, endsAt} = replayRecording(rows, START);
    expect([-4000, 1000, 9000].map(ms => locate(START + ms))).toEqual([
      {...rows[0], t: START - 4000, speedMs: 0},
      {...rows[0], t: START},
      {...rows[1], t: endsAt},
    ]);
  });
});
