import {
  deadlineOf,
  elapsedSAt,
  msToNextSilence,
  runnersOf,
} from '../../components/liveRace/runners';

const startedAt = Date.parse('2027-01-09T03:00:00Z');
const at = seconds => startedAt + seconds * 1000;

const standing = (camelId, heardS, figures = {}) => ({
  camelId,
  distanceM: 500,
  speedMs: 10,
  elapsedS: 50,
  finished: false,
  signalLostAfterS: 10,
  lastHeardAt: heardS === null ? null : new Date(at(heardS)).toISOString(),
  ...figures,
});

const momentAt = (seconds, standings, endedAt = null) => ({
  startedAt,
  endedAt,
  at: at(seconds),
  standings,
});
const runnersAt = (...moment) =>
  runnersOf(momentAt(...moment), ['a', 'b', 'c', 'd'], id => id);

test('a camel keeps its lane whatever its place, and trails by time or distance', () => {
  const finish = {finished: true, distanceM: 1000};
  expect(
    runnersAt(100, [
      standing('c', 100, {...finish, elapsedS: 95}),
      standing('a', 100, {...finish, elapsedS: 96.5}),
      standing('b', 100, {distanceM: 977.6}),
    ]),
  ).toMatchObject([
    {lane: 2, place: 1, finishS: 95, behindS: 0, behindM: 0},
    {lane: 0, place: 2, finishS: 96.5, behindS: 1.5, behindM: 0},
    {lane: 1, place: 3, finishS: null, behindS: 0, behindM: 22},
  ]);
});

test('the gap between finishers is that between the times shown', () => {
  const [, second] = runnersAt(100, [
    standing('a', 100, {finished: true, elapsedS: 95.04}),
    standing('b', 100, {finished: true, elapsedS: 96.46}),
  ]);
  expect(second.behindS).toBe(1.5);
});

test('a silent or unheard tracker shows no speed', () => {
  expect(runnersAt(61, [standing('a', 51), standing('b', 50)])).toMatchObject([
    {signalLost: false, speedMs: 10},
    {signalLost: true, speedMs: null},
  ]);
  expect(runnersAt(5, [standing('a', null)])).toMatchObject([
    {signalLost: false, speedMs: null},
  ]);
});

test('a stopped clock awaits the unfinished camels not heard up to it', () => {
  const runners = runnersAt(
    62,
    [
      standing('a', 40, {finished: true}),
      standing('b', 60),
      standing('c', 59),
      standing('d', null),
    ],
    at(60),
  );
  expect(runners.map(runner => runner.awaited)).toEqual([
    false,
    false,
    true,
    true,
  ]);
});

test('the next silence is that of a running camel not yet lost', () => {
  const settled = [standing('a', 10), standing('b', 52, {finished: true})];
  const running = [
    standing('c', 58),
    standing('d', 53, {signalLostAfterS: 10.9}),
  ];
  expect(msToNextSilence(momentAt(60, settled))).toBeUndefined();
  expect(msToNextSilence(momentAt(60, [...settled, ...running]))).toBe(3900);
});

test.each([
  [null, -2, 0],
  [null, 75, 75],
  [at(60), 75, 60],
  [null, 5000, 3600],
])(
  'a clock stopped at %p, read at %p s, shows %p s',
  (endedAt, readS, shownS) => {
    expect(elapsedSAt({startedAt, endedAt}, at(readS))).toBe(shownS);
  },
);

test('a wait lasts five minutes, and never past the hour', () => {
  expect(deadlineOf({startedAt, endedAt: at(60)})).toBe(at(360));
  expect(deadlineOf({startedAt, endedAt: at(3500)})).toBe(at(3600));
});
