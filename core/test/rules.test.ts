import {describe, expect, test} from 'vitest';
import {
  ageClassOf,
  birthYearProblem,
  byPlace,
  byRunningOrder,
  editTimeOf,
  isBatteryLow,
  isOnline,
  mergeEdit,
  raceProgressOf,
} from '../src/index.ts';

test.each([
  [null, 'male', null],
  [2027, 'male', null],
  [2026, 'male', 'mafareed'],
  [2025, 'female', 'haqayeq'],
  [2022, 'female', 'thanaya'],
  [2021, 'female', 'heel'],
  [2010, 'male', 'zumool'],
])('born in %s and %s is %s in 2027', (birthYear, sex, ageClass) => {
  expect(ageClassOf({birthYear, sex}, 2027)).toBe(ageClass);
});

test('a birth year is allowed once it has begun anywhere', () => {
  expect(birthYearProblem(2027, Date.parse('2026-12-31T20:30Z'))).toBeNull();
  expect(birthYearProblem(2027, Date.parse('2026-12-31T09:00Z'))).toEqual({
    field: 'birthYear',
    problem: 'too_big',
    limit: 2026,
  });
});

test('a device is online for 30 s after it was seen', () => {
  expect([null, 9999, 10_000].map(seenAt => isOnline(seenAt, 40_000))).toEqual([
    false,
    false,
    true,
  ]);
});

test('a battery is low from 20%, and an unknown one is not', () => {
  expect([null, 21, 20].map(isBatteryLow)).toEqual([false, false, true]);
});

test.each([
  [[], 'draft', 0],
  [['finished', 'draft'], 'draft', 1],
  [['finished', 'live', 'draft'], 'live', 1],
  [['finished', 'finished'], 'finished', 2],
])('a race with the rounds %j is %s', (rounds, status, finishedRoundCount) => {
  expect(raceProgressOf(rounds)).toEqual({
    status,
    roundCount: rounds.length,
    finishedRoundCount,
  });
});

test('rounds of equal order run oldest first', () => {
  const rounds = [
    {order: 0, createdAt: '2027-01-07T05:00:00Z'},
    {order: 1, createdAt: '2027-01-07T07:00:00+04:00'},
    {order: 1, createdAt: '2027-01-07T04:00:00Z'},
  ];
  expect(rounds.toReversed().sort(byRunningOrder)).toEqual(rounds);
});

test('finishers are placed by time, ahead of the rest by distance', () => {
  const places = [
    {finished: true, elapsedS: 95, distanceM: 1000},
    {finished: true, elapsedS: 99, distanceM: 1000},
    {finished: false, elapsedS: 120, distanceM: 900},
    {finished: false, elapsedS: 0, distanceM: 0},
  ];
  expect(places.toReversed().sort(byPlace)).toEqual(places);
});

describe('the last write wins', () => {
  const NOW = 100_000;

  test('field by field, by when the edit was made', () => {
    const changes = {name: 'Old', breed: 'Omani', sex: undefined};
    expect(
      mergeEdit({name: 50, breed: 10}, changes, editTimeOf(30, NOW)),
    ).toEqual({
      winning: {breed: 'Omani'},
      stamps: {name: 50, breed: 30},
    });
  });

  test('and a repeated edit wins nothing', () => {
    const time = editTimeOf(30, NOW);
    const {winning, stamps} = mergeEdit({}, {breed: null}, time);
    expect(winning).toEqual({breed: null});
    expect(mergeEdit(stamps, {breed: null}, time).winning).toEqual({});
  });

  test.each([undefined, NOW + 3_600_000])(
    'and one dated %s counts as made on arrival',
    claimedAt => {
      expect(
        mergeEdit({name: NOW}, {name: 'New'}, editTimeOf(claimedAt, NOW)),
      ).toEqual({
        winning: {name: 'New'},
        stamps: {name: NOW},
      });
    },
  );
});
