import {expect, test} from 'vitest';
import {levelStandings} from '../../src/index.ts';
import {at, fixesOf, follow, roundOf, steady} from './track.ts';

const boardAt = (seconds, fixesByCamel) => {
  const camels = new Map(
    Object.entries(fixesByCamel).map(([camelId, fixes]) => [
      camelId,
      follow(
        roundOf(1000),
        fixes.filter(({t}) => t <= at(seconds)),
      ),
    ]),
  );
  return levelStandings(
    [...camels].map(([camelId, camel]) => ({
      camelId,
      ...camel.standing(seconds),
    })),
    camelId => camels.get(camelId).trail,
    at(seconds),
  )
    .map(({camelId, distanceM}) => `${camelId} ${Math.round(distanceM)}`)
    .join(', ');
};

const even = fixesOf(0, 120, 2, steady);

test('camels that report in turn keep their places and their gap', () => {
  const odd = fixesOf(-3, 121, 2, seconds => seconds * 10.1);
  expect([50, 51, 52, 53].map(each => boardAt(each, {even, odd}))).toEqual([
    'odd 495, even 490',
    'odd 505, even 500',
    'odd 515, even 510',
    'odd 525, even 520',
  ]);
});

test.each([
  ['has gone silent', fixesOf(0, 44, 2, steady), 'even 500, other 440'],
  ['reports every 10 s', fixesOf(-11, 99, 10, steady), 'even 500, other 490'],
  [
    'has finished',
    fixesOf(0, 60, 1, seconds => seconds * 20.5),
    'other 1000, even 500',
  ],
])('a camel that %s holds no other back', (_, other, board) => {
  expect(boardAt(50, {even, other})).toBe(board);
});
