import {compareRuns, curveUpTo} from '../../components/compare/comparison';
import {runOf} from './runs';

const behind = ({stretches}) =>
  stretches.map(({times}) => times.map(time => time.behindS));

describe('when Start was tapped early for one run and late for the other', () => {
  const runs = [
    runOf([64, 45, 44], {waitS: 15}),
    runOf([46, 45, 47], {waitS: -3}),
  ];

  it('takes that out of the first split by running time', () => {
    const comparison = compareRuns(runs, 'running');
    expect(behind(comparison)).toEqual([
      [0, 0],
      [0, 0],
      [0, 3],
    ]);
    expect(comparison.outcome.verdict).toEqual({
      winner: 0,
      runnerUp: 1,
      marginS: 3,
      gain: {fromM: 1000, lengthM: 500, timeS: 3},
    });
    expect(comparison.outcome.total.times.map(time => time.timeS)).toEqual(
      runs.map(run => run.runningTimeS),
    );
  });

  it('leaves the first split unjudged by time from Start', () => {
    const comparison = compareRuns(runs, 'elapsed');
    expect(behind(comparison)[0]).toEqual([null, null]);
    expect(comparison.outcome).toMatchObject({
      total: {fromM: 500, lengthM: 1000},
      verdict: {winner: 0, marginS: 3},
    });
  });
});

it('judges the first split from Start within one round, unless a tracker missed Start', () => {
  const pair = marks => [
    runOf([50, 45], {roundId: 'same'}),
    runOf([52, 44], {roundId: 'same', marks}),
  ];
  expect(compareRuns(pair([]), 'elapsed').outcome.verdict).toMatchObject({
    winner: 0,
    gain: {fromM: 0, timeS: 2},
  });
  expect(compareRuns(pair(['no_fix_at_start']), 'elapsed')).toMatchObject({
    skipsFirst: true,
    outcome: {verdict: {winner: 1}},
  });
});

it.each([{runningTimeS: null}, {finished: false}])(
  'never sets a running time against a time from Start: %j',
  lacking => {
    const runs = [runOf([60, 45], {waitS: 10}), runOf([55, 44], lacking)];
    expect(compareRuns(runs, 'running')).toMatchObject({
      basis: 'elapsed',
      outcome: {verdict: {winner: 1, marginS: 1}},
    });
  },
);

it('compares different distances over the full splits that they share', () => {
  const runs = [
    runOf([50, 46], {lastStretch: {distanceM: 200, timeS: 18}}),
    runOf([50, 45, 45, 45]),
  ];
  expect(compareRuns(runs, 'running')).toMatchObject({
    trimmed: true,
    outcome: {total: {lengthM: 1000}, verdict: {winner: 1, marginS: 1}},
  });
});

it('counts a last stretch of the same length', () => {
  const runs = [
    runOf([50], {lastStretch: {distanceM: 200, timeS: 20}}),
    runOf([51], {lastStretch: {distanceM: 199.995, timeS: 17}}),
  ];
  expect(compareRuns(runs, 'running')).toMatchObject({
    trimmed: false,
    outcome: {
      verdict: {winner: 1, marginS: 2, gain: {fromM: 500, lengthM: 200}},
    },
  });
});

it('gives a split across a gap no winner, and finds the gain elsewhere', () => {
  const comparison = compareRuns(
    [
      runOf([50, 35, 44], {gapSplits: [1], marks: ['gap']}),
      runOf([50, 45, 45]),
    ],
    'running',
  );
  expect(behind(comparison)[1]).toEqual([null, null]);
  expect(comparison.outcome.verdict.gain).toMatchObject({
    fromM: 1000,
    timeS: 1,
  });
  expect(comparison.outcome.total.times[0].estimated).toBe(true);
});

it('holds the winner of four against the runner-up, and calls equal tenths level', () => {
  const runs = [
    [50, 48],
    [50, 45.04],
    [51, 50],
    [50, 44.98],
  ].map(splits => runOf(splits));
  expect(compareRuns(runs, 'running').outcome.verdict).toMatchObject({
    winner: 3,
    runnerUp: 1,
    marginS: 0,
  });
});

it('names no winner where nothing can be judged', () => {
  const sprint = runOf([], {lastStretch: {distanceM: 300, timeS: 30}});
  expect(compareRuns([sprint, runOf([50, 45])], 'running').outcome).toBeNull();
  expect(compareRuns([runOf([50]), runOf([51])], 'elapsed').outcome).toBeNull();
});

it('draws a longer run just far enough to span the shared distance', () => {
  const curve = [400, 800, 1200, 1600].map(distanceM => [distanceM, 10]);
  expect(curveUpTo(curve, 1000)).toEqual(curve.slice(0, 3));
  expect(curveUpTo(curve, 800)).toEqual(curve.slice(0, 2));
});
