import {describe, expect, test} from 'vitest';
import {findRuns, measureRun, startRun} from '../../src/index.ts';
import {
  at,
  breakingAt,
  fixAt,
  fixesOf,
  follow,
  roundOf,
  steady,
} from './track.ts';

const ROUND = roundOf(1000);

const standingOff = (eastM, fromS, count, stepS) =>
  fixesOf(fromS, fromS + (count - 1) * stepS, stepS, () => 0, {eastM});

describe.each([1, 2, 5, 10])('at %d s reports', stepS => {
  test('a bad first fix is outvoted, though the next but one is within 25 m/s of it', () => {
    const good = fixesOf(stepS, 160, stepS, breakingAt(40));
    const fixes = [fixAt(0, 0, {eastM: 45 * stepS}), ...good];
    expect(measureRun(fixes, ROUND)).toEqual(measureRun(good, ROUND));
    expect(measureRun(fixes, ROUND).totalTimeS).toBe(142);
  });

  test.each([2, 3, 40])(
    '%d first fixes at one wrong place are outvoted',
    count => {
      const good = fixesOf(0, 400, stepS, breakingAt(0, 600));
      const fixes = [
        ...standingOff(3000, -count * stepS, count, stepS),
        ...good,
      ];
      expect(measureRun(fixes, ROUND)).toMatchObject({
        finished: false,
        distanceM: expect.closeTo(600),
        topSpeedMs: expect.closeTo(10),
        marks: [],
      });
    },
  );

  test('a bad first fix that its successor confirms is marked, and gives no top speed', () => {
    const fixes = [
      fixAt(0, 0, {eastM: 20 * stepS}),
      ...fixesOf(stepS, 160, stepS, steady),
    ];
    expect(measureRun(fixes, ROUND)).toMatchObject({
      marks: ['jump'],
      gapSplits: [0],
      topSpeedMs: expect.closeTo(10),
    });
  });
});

test.each([1, 3])(
  '%d first fixes too little off to mark give no top speed either',
  count => {
    const fixes = fixesOf(
      0,
      160,
      2,
      each => steady(each) - (each < count * 2 ? 8 : 0),
    );
    expect(measureRun(fixes, ROUND)).toMatchObject({
      marks: [],
      topSpeedMs: expect.closeTo(10),
    });
  },
);

test('wrong fixes after a gap that agree with each other are outvoted', () => {
  const fixes = [
    ...fixesOf(0, 40, 2, steady),
    ...fixesOf(80, 84, 2, steady, {eastM: 700}),
    ...fixesOf(86, 220, 2, steady),
  ];
  expect(measureRun(fixes, roundOf(2000))).toMatchObject({
    totalTimeS: 200,
    marks: ['gap'],
  });
});

test('wild fixes cannot outvote a run under way, however long they agree', () => {
  const fixes = [
    ...fixesOf(-30, 20, 2, breakingAt(0)),
    ...standingOff(9000, 22, 35, 2),
    ...fixesOf(92, 120, 2, breakingAt(0)),
  ];
  expect(measureRun(fixes, ROUND)).toMatchObject({
    totalTimeS: 102,
    marks: ['gap'],
  });
});

test('a late fix brings back the points that it saves from being outvoted', () => {
  const good = fixesOf(0, 12, 2, steady);
  const wild = standingOff(3000, 5, 4, 2);
  const camel = follow(ROUND, [...good.slice(0, 3), ...wild]);
  camel.hear(...good.slice(3));
  expect(camel.trail).toEqual(startRun(good, ROUND).points);
});

test('dense rivals do not swell the state', () => {
  const fixes = [
    ...standingOff(3000, -30, 30, 1),
    ...fixesOf(0, 13, 0.01, steady),
  ];
  expect(JSON.stringify(follow(ROUND, fixes).state()).length).toBeLessThan(
    2000,
  );
});

test('a wrong first place is no found run', () => {
  const fixes = [...standingOff(900, 0, 3, 2), ...fixesOf(6, 300, 2, () => 0)];
  expect(findRuns(fixes)).toEqual([]);
});

describe('in the middle of a run', () => {
  test.each([
    [1, 20],
    [2, 25],
    [10, 80],
  ])('at %d s reports, a fix %d m to one side is marked', (stepS, eastM) => {
    const fixes = fixesOf(-60, 160, stepS, breakingAt(0)).map(fix =>
      fix.t === at(70) ? fixAt(70, 680, {eastM}) : fix,
    );
    expect(measureRun(fixes, ROUND)).toMatchObject({
      marks: ['jump'],
      gapSplits: [1],
      topSpeedMs: expect.closeTo(10),
    });
  });

  test('a receiver that freezes and catches up keeps its distance, and is marked', () => {
    const freezing = seconds =>
      steady(seconds > 60 && seconds <= 70 ? 60 : seconds);
    expect(measureRun(fixesOf(0, 160, 2, freezing), ROUND)).toMatchObject({
      totalTimeS: 100,
      marks: ['jump'],
      topSpeedMs: expect.closeTo(10),
    });
  });

  test('a sprint and a turn round are no jumps', () => {
    const sprint = seconds => Math.min(Math.max(seconds - 40, 0), 10) * 4;
    const outAndBack = seconds => 700 - Math.abs(700 - steady(seconds));
    const fixes = fixesOf(0, 160, 10, each => outAndBack(each) + sprint(each));
    expect(measureRun(fixes, ROUND)).toMatchObject({
      marks: [],
      topSpeedMs: expect.closeTo(14),
    });
  });
});

test('a jump between the break and a late Start leaves no running time', () => {
  const fixes = fixesOf(-120, 160, 2, breakingAt(-60)).map(fix =>
    fix.t === at(-40) ? fixAt(-40, 180, {eastM: 40}) : fix,
  );
  expect(measureRun(fixes, ROUND)).toMatchObject({
    marks: [],
    runningTimeS: null,
  });
});
