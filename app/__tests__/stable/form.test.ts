import {timesOf} from '../../components/camelDetail/timesOf';
import {placingsOf, shownDistance} from '../../components/ranking/placings';

const ranking = Object.entries({a: 440, b: 451.36, c: 451.44, d: 453.66}).map(
  ([camelId, timeS]) => ({camelId, best: {timeS}}),
);

test('places and gaps are among the camels shown, and agree with the times shown', () => {
  const placings = placingsOf(ranking, [{id: 'd'}, {id: 'c'}, {id: 'b'}]);

  expect(
    placings.map(({camelId, place, gapS}) => [camelId, place, gapS]),
  ).toEqual([
    ['b', 1, 0],
    ['c', 1, 0],
    ['d', 3, 2.3],
  ]);
});

test('the distance run most often is shown until another is chosen', () => {
  const distances = [
    {distanceM: 2000, runCount: 3},
    {distanceM: 4000, runCount: 9},
  ];

  expect(shownDistance(distances, undefined).distanceM).toBe(4000);
  expect(shownDistance(distances, 2000).distanceM).toBe(2000);
  expect(shownDistance(distances, 8000).distanceM).toBe(4000);
});

test('form falls back to the kind of time that the camel has', () => {
  const timed = timeS => ({best: {timeS}, trend: [{timeS}]});
  const untimed = {best: null, trend: []};

  expect(timesOf({running: timed(98), elapsed: timed(103)}, 'running')).toEqual(
    {basis: 'running', ...timed(98)},
  );
  expect(timesOf({running: untimed, elapsed: timed(103)}, 'running')).toEqual({
    basis: 'elapsed',
    ...timed(103),
  });
});
