import {expect, test} from 'vitest';
import {FIX_LOG_DAYS, readFix} from '../../src/index.ts';
import {START} from './track.ts';

const DAY_MS = 86_400_000;
const dated = offsetMs => new Date(START + offsetMs).toISOString();
const good = {t: dated(0), lat: 24.985, lng: 55.47};

test.each([
  '2027-01-07T03:00:00Z',
  '2027-01-07T03:00:00.000000Z',
  '2027-01-07T07:00:00+04:00',
])('%s is read in its own zone', t => {
  expect(readFix({...good, t, speedMs: 9}, START)).toEqual({
    ...good,
    t: START,
    speedMs: 9,
  });
});

test.each([null, -1, 1e9, NaN, '12'])('a speed of %s is unknown', speedMs => {
  expect(readFix({...good, speedMs}, START)).toStrictEqual({...good, t: START});
});

test.each([null, undefined, 7, 'fix', [], {}])('%j is malformed', raw => {
  expect(readFix(raw, START)).toBe('malformed');
});

test.each([
  [{t: '2027-01-07T03:00:00'}, 'malformed'],
  [{t: '2026-02-30T03:00:00Z'}, 'malformed'],
  [{t: START}, 'malformed'],
  [{lat: '24.985'}, 'malformed'],
  [{lng: null}, 'malformed'],
  [{lat: 0, lng: 0}, 'null_island'],
  [{lat: 90.1}, 'out_of_range'],
  [{lng: -181}, 'out_of_range'],
  [{t: dated(30_001)}, 'in_future'],
  [{t: dated(3650 * DAY_MS)}, 'in_future'],
  [{t: dated(-FIX_LOG_DAYS * DAY_MS - 1)}, 'too_old'],
  [{t: dated(-7168 * DAY_MS)}, 'too_old'],
])('%j is rejected as %s', (fault, reason) => {
  expect(readFix({...good, ...fault}, START)).toBe(reason);
});

test.each([{t: dated(30_000)}, {t: dated(-FIX_LOG_DAYS * DAY_MS)}, {lat: 0}])(
  '%j is just usable',
  edge => {
    expect(readFix({...good, ...edge}, START)).toHaveProperty('lng', 55.47);
  },
);
