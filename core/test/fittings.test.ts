import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {fittingsOf} from '../src/index.ts';

const swap = (deviceId, camelId, at) => ({deviceId, camelId, at});

const someSwaps = fc.uniqueArray(
  fc.record({
    deviceId: fc.constantFrom('d1', 'd2', 'd3', null),
    camelId: fc.constantFrom('A', 'B', 'C', null),
    at: fc.nat(8),
  }),
  {selector: one => JSON.stringify(one), maxLength: 15},
);

describe('fittings', () => {
  it('end when the device moves, the camel takes another, or either is freed', () => {
    const swaps = [
      swap('d1', 'A', 10),
      swap('d1', 'B', 20),
      swap('d2', 'B', 30),
      swap('d2', null, 40),
      swap('d1', 'A', 50),
      swap(null, 'A', 60),
      swap('d2', 'B', 70),
    ];
    expect(fittingsOf(swaps).map(({until}) => until)).toEqual([
      20,
      30,
      40,
      40,
      60,
      60,
      null,
    ]);
  });

  it('are the same whatever order the swaps arrive in', () => {
    const twoOrders = someSwaps.chain(swaps =>
      fc.tuple(
        fc.constant(swaps),
        fc.shuffledSubarray(swaps, {minLength: swaps.length}),
      ),
    );
    fc.assert(
      fc.property(twoOrders, ([one, other]) => {
        expect(fittingsOf(other)).toEqual(fittingsOf(one));
      }),
      {seed: 1, numRuns: 300},
    );
  });

  it('never put two devices on a camel, or one device on two camels', () => {
    fc.assert(
      fc.property(someSwaps, fc.nat(9), (swaps, time) => {
        const sides = fittingsOf(swaps)
          .filter(({at, until}) => at <= time && time < (until ?? Infinity))
          .flatMap(({deviceId, camelId}) => [deviceId, camelId]);
        expect(sides).not.toContain(null);
        expect(new Set(sides).size).toBe(sides.length);
      }),
      {seed: 2, numRuns: 300},
    );
  });
});
