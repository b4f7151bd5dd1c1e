import {expect, test} from 'vitest';
import {standingsAt} from '../../src/index.ts';
import {at, fixAt, fixesOf, follow, roundOf, steady} from './track.ts';

const round = roundOf(1000, 120);
const trailOf = metresAt => follow(round, fixesOf(0, 120, 10, metresAt)).trail;
const trails = {
  silent: [],
  pulledUp: trailOf(seconds => Math.min(600, seconds * 12)),
  steady: trailOf(steady),
  lateButFast: trailOf(seconds => Math.max(0, seconds - 40) * 20),
};
const boardAt = seconds =>
  standingsAt(trails, round, at(seconds)).map(standing => [
    standing.camelId,
    Math.round(standing.distanceM),
    Math.round(standing.speedMs),
    standing.elapsedS,
  ]);

test('between points each camel is interpolated, and one that stood has not crept', () => {
  expect(boardAt(25)).toEqual([
    ['pulledUp', 300, 12, 25],
    ['steady', 250, 10, 25],
    ['silent', 0, 0, 25],
    ['lateButFast', 0, 0, 25],
  ]);
  expect(standingsAt(trails, round, at(25))[1]).toMatchObject({
    lat: expect.closeTo(fixAt(25, 250).lat, 7),
    trailLength: 3,
  });
});

test('past the end, finishers stand by time and the rest by distance', () => {
  expect(boardAt(500)).toEqual([
    ['lateButFast', 1000, 20, 90],
    ['steady', 1000, 10, 100],
    ['pulledUp', 600, 0, 120],
    ['silent', 0, 0, 120],
  ]);
});

test('before Start nobody has moved', () => {
  expect(boardAt(-5).map(([, distanceM]) => distanceM)).toEqual([0, 0, 0, 0]);
});
