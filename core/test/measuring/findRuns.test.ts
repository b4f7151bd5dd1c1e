import {expect, test} from 'vitest';
import {
  breakWindowOf,
  brokeTogether,
  findRuns,
  measureRun,
  recoveredDistanceM,
  setsOffWith,
} from '../../src/index.ts';
import {at, breakingAt, fixAt, fixesOf} from './track.ts';

/** Metres at each second, for legs of `[seconds, speed at their end]`. */
const driving = legs => {
  const metres = [0];
  let speedMs = 0;
  for (const [seconds, toMs] of legs) {
    const gainMs = (toMs - speedMs) / seconds;
    for (let second = 0; second < seconds; second++) {
      speedMs += gainMs;
      metres.push(metres.at(-1) + speedMs);
    }
  }
  return fixesOf(0, metres.length - 1, 2, seconds => metres[seconds]);
};

const RUN = fixesOf(0, 600, 2, breakingAt(101, 2010));

test('a run is found with its break, distance and speed', () => {
  expect(findRuns(RUN.toReversed())).toEqual([
    {
      brokeAt: at(101),
      endedAt: at(304),
      distanceM: expect.closeTo(2010),
      avgSpeedMs: expect.closeTo(2010 / 203),
      hasGap: false,
    },
  ]);
});

test('a run that leaps to full speed at a fix broke at that fix', () => {
  const leap = seconds => Math.min(1000, Math.max(0, seconds - 60) * 10);
  for (const intervalS of [1, 2, 5, 10]) {
    const runs = findRuns(fixesOf(0, 300, intervalS, leap));
    expect(runs).toMatchObject([{brokeAt: at(60), endedAt: at(160)}]);
    expect(recoveredDistanceM(runs)).toBe(1000);
  }
});

test('a spike or a gap does not split a run', () => {
  const fixes = [
    ...RUN.filter(({t}) => t < at(200) || t > at(260)),
    fixAt(151, 5000),
  ];
  expect(findRuns(fixes)).toMatchObject([
    {brokeAt: at(101), distanceM: expect.closeTo(2010)},
  ]);
});

test('a rest parts two runs', () => {
  const [first, second] = [breakingAt(60, 800), breakingAt(200, 600)];
  const fixes = fixesOf(0, 400, 2, each => first(each) + second(each));
  expect(findRuns(fixes).map(run => run.brokeAt)).toEqual([at(60), at(200)]);
});

test('each run of an interval training is found', () => {
  const interval = [
    [20, 0],
    [4, 10],
    [55, 10],
    [8, 0],
  ];
  expect(findRuns(driving(Array(6).fill(interval).flat()))).toHaveLength(6);
});

test.each([2, 10])(
  'laps of a ring of 500 m at %d s reports are a run',
  stepS => {
    const fixes = Array.from({length: 300 / stepS}, (_, index) => {
      const turned = (index * stepS * 10) / 80;
      return fixAt(index * stepS, 80 * Math.sin(turned), {
        eastM: 80 * Math.cos(turned),
      });
    });
    expect(findRuns(fixes)).toHaveLength(1);
  },
);

test('a run up and down a straight, or one that checks and goes on, is one run', () => {
  const upAndDown = each =>
    500 - Math.abs(500 - (breakingAt(20, 4000)(each) % 1000));
  const checked = driving([
    [20, 0],
    [4, 10],
    [40, 10],
    [8, 2],
    [8, 10],
    [40, 10],
    [8, 0],
  ]);
  expect(findRuns(fixesOf(0, 500, 2, upAndDown))).toHaveLength(1);
  expect(findRuns(checked)).toHaveLength(1);
});

test.each([
  ['no fixes', []],
  ['a dash of 480 m', fixesOf(0, 200, 2, breakingAt(50, 480))],
  ['a long walk', fixesOf(0, 1800, 2, seconds => seconds * 1.8)],
  ['a receiver jumping about', fixesOf(0, 600, 1, each => (each % 2) * 15)],
  [
    'a lorry that is slow to gain and lose speed',
    driving([
      [30, 0],
      [150, 20],
      [60, 20],
      [150, 0],
    ]),
  ],
  [
    'a lorry too fast to be plausible',
    driving([
      [30, 0],
      [120, 30],
      [600, 30],
      [120, 0],
      [600, 0],
    ]),
  ],
  [
    'a lorry on the track to the road',
    driving([
      [20, 9],
      [100, 9],
      [20, 0],
      [40, 0],
      [40, 22],
      [90, 22],
    ]),
  ],
  ['a lorry just under road speed', fixesOf(0, 300, 2, each => each * 14.5)],
])('%s is not offered', (_, fixes) => {
  expect(findRuns(fixes)).toEqual([]);
});

test('camels that broke together all finish the recovered distance', () => {
  const logs = [RUN, fixesOf(0, 600, 2, breakingAt(105, 1850))];
  const runs = logs.flatMap(findRuns);
  const round = {
    startedAt: runs[0].brokeAt,
    endedAt: runs[0].endedAt,
    distanceM: recoveredDistanceM(runs),
  };
  expect(brokeTogether(runs[0], runs[1])).toBe(true);
  expect(brokeTogether(runs[0], {brokeAt: at(160)})).toBe(false);
  expect(round.distanceM).toBe(1800);
  expect(logs.map(log => measureRun(log, round).finished)).toEqual([
    true,
    true,
  ]);
});

test('the recovered distance stays within what a round may have', () => {
  expect(recoveredDistanceM([{brokeAt: 0, distanceM: 26_000}])).toBe(20_000);
});

test.each([1, 2, 5, 10])(
  'the quick look at %i s reports keeps every companion, and no camel that stands or is already running',
  intervalS => {
    const run = {brokeAt: at(0)};
    const {from, to} = breakWindowOf(run);
    const isKept = brokeS =>
      setsOffWith(
        run,
        fixesOf(-103, 100, intervalS, breakingAt(brokeS)).filter(
          ({t}) => t >= from && t <= to,
        ),
      );
    expect([-70, -20, -7, 0, 13, 20, 70].filter(isKept)).toEqual([
      -20, -7, 0, 13, 20,
    ]);
  },
);
