import {describe, expect, test} from 'vitest';
import {decodePath, measureRun, thinTrail} from '../../src/index.ts';
import {at, breakingAt, fixAt, fixesOf, roundOf, steady} from './track.ts';

const OPEN = roundOf(20_000);
const distanceOf = fixes => measureRun(fixes, OPEN).distanceM;

describe('dropping fixes', () => {
  test('a spike after standing is judged against the last fix, not the last move', () => {
    const fixes = [...fixesOf(0, 30, 10, () => 0), fixAt(40, 400)];
    expect(distanceOf(fixes)).toBe(0);
  });

  test('a walk at 1 s reports is measured, though no step reaches 2 m', () => {
    const fixes = fixesOf(0, 100, 1, seconds => seconds * 1.2);
    expect(distanceOf(fixes)).toBeCloseTo(120);
  });

  test('slow drift adds nothing', () => {
    expect(distanceOf(fixesOf(0, 120, 1, seconds => seconds * 0.3))).toBe(0);
  });

  test('a jump adds nothing while the device says that it stands', () => {
    const fixes = [fixAt(0, 0), fixAt(1, 0), fixAt(2, 20, {speedMs: 0.1})];
    expect(distanceOf(fixes)).toBe(0);
  });

  test('a device whose speed is stuck at zero is still measured', () => {
    const fixes = fixesOf(0, 100, 10, steady, {speedMs: 0});
    expect(distanceOf(fixes)).toBeCloseTo(1000);
  });

  test('a receiver that scatters gains one step, and the run after it counts', () => {
    const scatter = [0, 6, -8, 12, -5, 15, -3, 18, 6].map((metres, seconds) =>
      fixAt(seconds, metres, {speedMs: 9}),
    );
    expect(distanceOf(scatter)).toBeCloseTo(6);
    const run = fixesOf(9, 58, 1, seconds => 6 + steady(seconds - 8));
    expect(distanceOf([...scatter, ...run])).toBeCloseTo(506);
  });

  test('turning round under way is not scatter', () => {
    const outAndBack = seconds => 200 - Math.abs(200 - seconds * 5);
    expect(distanceOf(fixesOf(0, 44, 2, outAndBack))).toBeCloseTo(220);
  });

  test('a bad first fix is outvoted', () => {
    const fixes = [fixAt(0, 0, {eastM: 1500}), ...fixesOf(1, 60, 1, steady)];
    expect(distanceOf(fixes)).toBeCloseTo(590);
  });

  test('sixteen fixes at 0,0 in the middle of a run add nothing', () => {
    const fixes = fixesOf(0, 60, 1, steady).map((fix, seconds) =>
      seconds >= 20 && seconds < 36 ? {...fix, lat: 0, lng: 0} : fix,
    );
    expect(distanceOf(fixes)).toBeCloseTo(600);
  });

  test('two wild fixes cannot outvote a good fix after a gap for long', () => {
    const wild = [41, 42].map(seconds => fixAt(seconds, 9000));
    const good = [0, 10, 40, 43, 44].map(each => fixAt(each, steady(each)));
    expect(distanceOf([...good, ...wild])).toBeCloseTo(440);
  });

  test('a speed in knots gives the same figures as one in m/s, or none', () => {
    const [inKnots, ...others] = [{speedMs: 20}, {speedMs: 10.3}, {}].map(
      rest => measureRun(fixesOf(-7, 120, 2, steady, rest), roundOf(1000)),
    );
    expect(others).toEqual([inKnots, inKnots]);
  });
});

describe('the start', () => {
  test('is the spot where a camel stood, though its tracker is silent at first', () => {
    const fixes = [
      fixAt(-20, 0),
      fixAt(-18, 0),
      ...fixesOf(12, 110, 2, steady),
    ];
    expect(measureRun(fixes, roundOf(1000))).toMatchObject({
      totalTimeS: 100,
      marks: [],
    });
  });

  test.each([
    ['its earlier fixes', fixesOf(-25, 105, 10, steady)],
    ['its own speed', fixesOf(-5, 105, 10, steady, {speedMs: 10})],
    ['a next fix too far to reach from Start', fixesOf(-9, 101, 10, steady)],
    ['the pace after a lone fix', fixesOf(-5, 105, 10, steady)],
    ['the pace after a lone fix near Start', fixesOf(-2, 105, 5, steady)],
  ])('is interpolated for a camel seen running by %s', (_, fixes) => {
    expect(measureRun(fixes, roundOf(1000)).totalTimeS).toBe(100);
  });

  test.each([
    ['a lone fix, if the camel stood until Start', -5, 0, 102],
    [
      'past the spot where it stood, if it broke just before Start',
      -25,
      -5,
      100,
    ],
  ])('is %s', (_, firstS, brokeS, totalTimeS) => {
    const fixes = fixesOf(firstS, 115, 10, breakingAt(brokeS));
    expect(measureRun(fixes, roundOf(1000))).toMatchObject({
      totalTimeS,
      marks: [],
    });
  });

  test('is marked if the step from a lone fix finishes before any pace is known', () => {
    const fixes = fixesOf(-3, 17, 10, steady);
    expect(measureRun(fixes, roundOf(100)).marks).toEqual(['jump']);
  });

  test('is marked if no fix is near it', () => {
    const fixes = [fixAt(-40, 0), ...fixesOf(20, 140, 2, steady)];
    expect(measureRun(fixes, roundOf(1000))).toMatchObject({
      totalTimeS: 120,
      marks: ['no_fix_at_start'],
    });
  });
});

describe('the result', () => {
  test('interpolates the finish and each split, and stops there', () => {
    expect(measureRun(fixesOf(0, 200, 7, steady), roundOf(1200))).toMatchObject(
      {
        finished: true,
        distanceM: 1200,
        totalTimeS: 120,
        avgSpeedMs: 10,
        splits: [50, 50],
        lastStretch: {distanceM: 200, timeS: 20},
      },
    );
  });

  test('of a camel that did not finish runs to End', () => {
    const fixes = fixesOf(0, 60, 2, steady);
    expect(measureRun(fixes, roundOf(1000, 200))).toMatchObject({
      finished: false,
      totalTimeS: 200,
      avgSpeedMs: expect.closeTo(3),
      splits: [50],
      runningTimeS: null,
      lastKmSpeedMs: null,
    });
  });

  test.each([[[]], [[fixAt(-3, 0)]], [[fixAt(70, 0)]]])(
    'is zeros without a fix in the round',
    fixes => {
      expect(measureRun(fixes, roundOf(1000, 60))).toEqual({
        totalTimeS: 0,
        distanceM: 0,
        avgSpeedMs: 0,
        topSpeedMs: 0,
        finished: false,
        splits: [],
        gapSplits: [],
        lastStretch: null,
        marks: ['no_data'],
        runningTimeS: null,
        lastKmSpeedMs: null,
        curve: [],
        path: '',
      });
    },
  );

  test('across a 90 s gap is marked, and takes no top speed from it', () => {
    const fixes = [
      ...fixesOf(0, 60, 2, steady),
      ...fixesOf(150, 300, 2, seconds => steady(seconds) + 400),
    ];
    expect(measureRun(fixes, roundOf(3000))).toMatchObject({
      marks: ['gap'],
      gapSplits: [1, 2, 3],
      topSpeedMs: expect.closeTo(10),
    });
  });

  test.each([
    [60, [1], 900],
    [110, [2], 1400],
  ])(
    'with a gap from %i s marks only the split and the part of the curve that it touches',
    (fromS, gapSplits, endM) => {
      const fixes = [
        ...fixesOf(0, fromS, 5, steady),
        ...fixesOf(fromS + 30, 200, 5, steady),
      ];
      const result = measureRun(fixes, roundOf(1450));
      expect(result.gapSplits).toEqual(gapSplits);
      expect(result.curve.filter(point => point[2])).toEqual([
        [endM, 10, true],
      ]);
    },
  );

  test('gains nothing from a camel that sets off after End', () => {
    const fixes = [...fixesOf(0, 62, 2, () => 0), fixAt(64, 20), fixAt(66, 22)];
    expect(measureRun(fixes, roundOf(1000, 60)).distanceM).toBe(0);
  });

  test('is not marked for a gap after the finish', () => {
    const fixes = [...fixesOf(0, 100, 10, steady), fixAt(200, 1200)];
    expect(measureRun(fixes, roundOf(1000)).marks).toEqual([]);
  });

  test.each([1, 10])('counts exactly 25 m/s at %d s reports', intervalS => {
    const fixes = fixesOf(0, 40, intervalS, seconds => seconds * 25);
    expect(measureRun(fixes, roundOf(1000))).toMatchObject({
      finished: true,
      totalTimeS: 40,
      topSpeedMs: expect.closeTo(25, 4),
    });
  });

  test.each([
    [20, 12],
    [20, 15],
    [60, 15],
    [60, 24],
  ])(
    'takes a surge that ends at %d s for a top speed of %d m/s',
    (endS, speedMs) => {
      const surge = seconds =>
        steady(seconds) + (seconds >= endS ? speedMs * 10 - 100 : 0);
      expect(
        measureRun(fixesOf(0, 100, 10, surge), roundOf(1000)),
      ).toMatchObject({
        topSpeedMs: expect.closeTo(speedMs),
        marks: [],
      });
    },
  );

  test.each([13, 15, 20])(
    'marks no steady run at %d m/s, with or without a spike',
    speedMs => {
      const fixes = fixesOf(0, 100, 10, seconds => seconds * speedMs);
      const clean = measureRun(fixes, roundOf(1000));
      expect(clean).toMatchObject({
        topSpeedMs: expect.closeTo(speedMs),
        marks: [],
      });
      const spike = fixAt(21, 20 * speedMs + 40);
      expect(measureRun([...fixes, spike], roundOf(1000))).toEqual(clean);
    },
  );

  test('keeps a good first fix that a spike follows', () => {
    const fixes = fixesOf(0, 100, 10, seconds => seconds * 13);
    expect(measureRun([...fixes, fixAt(1, 40)], roundOf(1000))).toEqual(
      measureRun(fixes, roundOf(1000)),
    );
  });

  test('takes its top speed over 5 s, not from one long step', () => {
    const lurch = seconds => steady(seconds) + (seconds >= 45 ? 10 : 0);
    expect(measureRun(fixesOf(0, 60, 1, lurch), OPEN).topSpeedMs).toBeCloseTo(
      12,
    );
  });

  test('has the last kilometre, and a short curve that shows the fade', () => {
    const fading = seconds => Math.min(seconds * 12, 1000 + seconds * 8);
    const {curve, lastKmSpeedMs} = measureRun(
      fixesOf(0, 400, 1, fading),
      roundOf(4000),
    );
    expect(lastKmSpeedMs).toBeCloseTo(8);
    expect(curve).toHaveLength(60);
    expect([curve[0], curve.at(-1)]).toEqual([
      [60, 12],
      [4000, 8],
    ]);
  });
});

describe('the path', () => {
  const corner = [
    ...fixesOf(0, 50, 1, steady),
    ...Array.from({length: 50}, (_, index) =>
      fixAt(51 + index, 500, {eastM: steady(index + 1)}),
    ),
  ];
  const ends = [corner[0], corner[50], corner[100]];

  test('is thinned to its corners', () => {
    expect(thinTrail(corner, 1)).toEqual(ends);
    expect(thinTrail([], 1)).toEqual([]);
  });

  test("is in Google's polyline format", () => {
    expect(decodePath('_p~iF~ps|U')).toEqual([{lat: 38.5, lng: -120.2}]);
  });

  test('decodes to within a metre', () => {
    expect(decodePath(measureRun(corner, OPEN).path)).toEqual(
      ends.map(({lat, lng}) => ({
        lat: expect.closeTo(lat, 5),
        lng: expect.closeTo(lng, 5),
      })),
    );
  });
});

describe('running time', () => {
  const runningTimeOf = (fixes, endedS?) =>
    measureRun(fixes, roundOf(1000, endedS)).runningTimeS;

  test.each([-60, -12.5, 0, 0.7, 45])(
    'is the same for a break %d s from Start',
    brokeS => {
      const fixes = fixesOf(-120, 200, 2, breakingAt(brokeS, 1050));
      expect(runningTimeOf(fixes, 200)).toBeCloseTo(102, 1);
    },
  );

  test('skips a short canter to the line', () => {
    const [canter, race] = [breakingAt(5, 150), breakingAt(60)];
    const fixes = fixesOf(-10, 200, 2, each => canter(each) + race(each));
    expect(runningTimeOf(fixes)).toBeCloseTo(102, 1);
  });

  test('survives a round that closed a stride short of it', () => {
    const shuffle = seconds => Math.min(Math.max(seconds, 0), 10);
    const fixes = fixesOf(
      -10,
      141,
      1,
      each => shuffle(each) + breakingAt(40)(each),
    );
    expect(runningTimeOf(fixes, 141)).toBeCloseTo(102, 1);
  });

  test('is unknown for a distance covered in two runs', () => {
    const [first, second] = [breakingAt(0, 400), breakingAt(70, 700)];
    const fixes = fixesOf(-10, 200, 2, each => first(each) + second(each));
    expect(runningTimeOf(fixes)).toBeNull();
  });

  test.each([
    ['it was already running', fixesOf(0, 120, 2, steady)],
    [
      'it ran through a gap before Start',
      fixesOf(-90, 200, 2, breakingAt(-70)).filter(
        ({t}) => t < at(-50) || t > at(-20),
      ),
    ],
    ['it pulled up short', fixesOf(-20, 200, 2, breakingAt(0, 900))],
    ['it only walked', fixesOf(-20, 900, 2, each => Math.max(0, each) * 1.5)],
    [
      'it broke in a gap',
      fixesOf(-20, 200, 2, breakingAt(10)).filter(
        ({t}) => t < at(0) || t > at(40),
      ),
    ],
  ])('is unknown if %s', (_, fixes) => {
    expect(runningTimeOf(fixes)).toBeNull();
  });
});
