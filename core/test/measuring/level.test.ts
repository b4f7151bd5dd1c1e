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
  return levelStandings({
    standings: [...camels].map(([camelId, camel]) => ({
      camelId,
      signalLostAfterS: 10,
      ...camel.standing(seconds),
    })),
    lastStepOf: camelId => camels.get(camelId).trail.slice(-2),
    roundDistanceM: 1000,
    now: at(seconds),
  })
    .map(({camelId, distanceM}) => `${camelId} ${Math.round(distanceM)}`)
    .join(', ');
};

const even = fixesOf(0, 120, 2, steady);

test('camels that report in turn keep their places and their gap', () => {
  const odd = fixesOf(-3, 121, 2, seconds => seconds * 10.1);
  expect([50, 51, 52, 53].map(each => boardAt(each, {even, odd}))).toEqual([
    'odd 505, even 500',
    'odd 515, even 510',
    'odd 525, even 520',
    'odd 535, even 530',
  ]);
});

test('a camel on its own shows what was measured, however long ago', () => {
  expect(boardAt(51.9, {even})).toBe('even 500');
});

test.each([
  ['reports every 5 s', fixesOf(-4, 99, 5, steady), 500],
  ['reports every 10 s', fixesOf(-11, 99, 10, steady), 490],
  ['has missed one report', fixesOf(0, 46, 2, steady), 500],
  ['has missed two reports', fixesOf(0, 44, 2, steady), 480],
  ['has lost its signal', fixesOf(0, 38, 2, steady), 380],
  [
    'has stopped',
    fixesOf(0, 60, 2, seconds => Math.min(seconds, 46) * 10),
    460,
  ],
])('at 50 s, a camel that %s', (_, other, shownM) => {
  expect(boardAt(50, {even, other})).toContain(`other ${shownM}`);
});

test('only a fix takes a camel over the line, and the leader stays first', () => {
  const ahead = fixesOf(-3, 121, 2, seconds => seconds * 10.3);
  const leader = fixesOf(-3, 121, 2, seconds => seconds * 10.305);
  expect(boardAt(98, {even, ahead, leader})).toBe(
    'leader 999, ahead 999, even 980',
  );
  expect(boardAt(99, {even, ahead, leader})).toBe(
    'leader 1000, ahead 1000, even 980',
  );
});
