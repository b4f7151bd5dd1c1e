import fc from 'fast-check';
import {expect, test} from 'vitest';
import {findRuns, measureRun, startRun} from '../../src/index.ts';
import {fixAt, follow, roundOf} from './track.ts';

const often = (arbitrary, weight) => ({arbitrary, weight});

/** Standing, walking, running and turning, with gaps, spells of wild fixes and clashing times. */
const stride = fc.record({
  afterS: fc.oneof(
    often(fc.constantFrom(1, 2, 5, 10), 8),
    often(fc.constantFrom(0, 0.001, 16, 40), 2),
  ),
  paceMs: fc.constantFrom(0, 0.3, 1.2, 10, 10, 11, -4, 24.9),
  eastM: fc.oneof(
    often(fc.constant(0), 7),
    often(fc.constantFrom(3, 30, 300, 5000), 3),
  ),
  staysOff: fc.boolean(),
  speedMs: fc.constantFrom(undefined, 0, 10, 10),
});

const fixesFrom = (firstS, strides) => {
  let [seconds, northM, eastM] = [firstS, 0, 0];
  return strides.map(({afterS, paceMs, staysOff, speedMs, ...next}) => {
    seconds += afterS;
    northM += afterS * paceMs;
    eastM = staysOff ? eastM : next.eastM;
    return fixAt(seconds, northM, {eastM, speedMs});
  });
};

const races = fc
  .record({
    firstS: fc.integer({min: -60, max: 10}),
    strides: fc.array(stride, {maxLength: 50, size: 'max'}),
    distanceM: fc.constantFrom(100, 600, 1100, 20_000),
    endedS: fc.option(fc.integer({min: 0, max: 200}), {
      nil: undefined,
      freq: 2,
    }),
  })
  .chain(({firstS, strides, distanceM, endedS}) => {
    const fixes = fixesFrom(firstS, strides);
    const sent = [...fixes, ...fixes.filter((_, index) => index % 7 === 0)];
    return fc.record({
      fixes: fc.constant(fixes),
      round: fc.constant(roundOf(distanceM, endedS)),
      arrivals: fc.oneof(
        fc.constant(fixes),
        fc.shuffledSubarray(sent, {minLength: sent.length}),
      ),
      perReport: fc.integer({min: 1, max: 4}),
    });
  });

const forAnyRace = check =>
  fc.assert(fc.property(races, check), {seed: 20270107, numRuns: 300});

test('any order of arrival and any repeats give one result', () => {
  forAnyRace(({fixes, arrivals, round}) => {
    expect(measureRun(arrivals, round)).toEqual(measureRun(fixes, round));
    expect(findRuns(arrivals)).toEqual(findRuns(fixes));
  });
});

test('report by report equals the whole at once', () => {
  forAnyRace(({fixes, arrivals, round, perReport}) => {
    const camel = follow(round);
    for (let index = 0; index < arrivals.length; index += perReport) {
      camel.hear(...arrivals.slice(index, index + perReport));
    }
    const whole = startRun(fixes, round);
    expect(camel.state()).toEqual(whole.state);
    expect(camel.trail).toEqual(whole.points);
    const {distanceM, finished} = measureRun(fixes, round);
    expect(camel.standing(0)).toMatchObject({distanceM, finished});
  });
});

test('figures are finite, none negative and no speed over 25 m/s', () => {
  forAnyRace(({fixes, round}) => {
    const result = measureRun(fixes, round);
    const camel = follow(round, fixes);
    const speeds = [
      result.avgSpeedMs,
      result.topSpeedMs,
      result.lastKmSpeedMs ?? 0,
      camel.standing(0).speedMs,
      camel.standing(0).avgSpeedMs,
      ...result.curve.map(([, speedMs]) => speedMs),
      ...camel.trail.map(point => point.speedMs),
    ];
    const amounts = [
      result.totalTimeS,
      result.distanceM,
      round.distanceM - result.distanceM,
      result.runningTimeS ?? 0,
      ...result.splits,
      ...Object.values(result.lastStretch ?? {}),
    ];
    expect(speeds.filter(each => !(each >= 0 && each <= 25))).toEqual([]);
    expect(amounts.filter(each => !(each >= 0 && each < Infinity))).toEqual([]);
  });
});

test('a trail runs forward, within the round', () => {
  forAnyRace(({fixes, round}) => {
    const {points} = startRun(fixes, round);
    const astray = points.filter((point, index) => {
      const last = points[index - 1] ?? {t: round.startedAt, distanceM: -1};
      return (
        point.trailIndex !== index ||
        point.t < last.t ||
        point.t > (round.endedAt ?? Infinity) ||
        point.distanceM <= last.distanceM
      );
    });
    expect(astray).toEqual([]);
  });
});
