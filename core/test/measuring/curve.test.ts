import {expect, test} from 'vitest';
import {measureRun} from '../../src/index.ts';
import {fixesOf, roundOf, steady} from './track.ts';

test.each([30, 59])(
  'a lurch at %i s lifts no point of the curve above the top speed',
  lurchS => {
    const lurching = seconds => steady(seconds) + (seconds >= lurchS ? 8 : 0);
    const {curve, topSpeedMs} = measureRun(
      fixesOf(0, 70, 1, lurching),
      roundOf(608),
    );
    expect(Math.max(...curve.map(point => point[1]))).toBeCloseTo(topSpeedMs);
  },
);
