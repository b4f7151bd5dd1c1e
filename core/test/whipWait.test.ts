import {expect, test} from 'vitest';
import {whipWaitS} from '../src/index.ts';

const settings = {whipIntervalS: 10};
const at = seconds => new Date(seconds * 1000).toISOString();
const trigger = outcome => ({
  createdAt: at(0),
  expiresAt: at(3),
  ackAt: null,
  failure: null,
  ...outcome,
});

test.each([
  ['its answer', {ackAt: at(1)}, 7],
  ['its expiry, if the answer came later', {ackAt: at(3.9)}, 9],
  ['its expiry, if it may have fired', {failure: 'may_have_fired'}, 9],
  ['its creation, if it never left', {failure: 'not_delivered'}, 6],
])('the whip interval runs from %s', (_, outcome, waitS) => {
  expect(whipWaitS(trigger(outcome), settings, 4000)).toBe(waitS);
});

test('the wait is rounded up, and ends with the interval', () => {
  const last = trigger({ackAt: at(1)});
  expect(whipWaitS(last, settings, 10_999)).toBe(1);
  expect(whipWaitS(last, settings, 11_000)).toBe(0);
  expect(whipWaitS(undefined, settings, 0)).toBe(0);
});
