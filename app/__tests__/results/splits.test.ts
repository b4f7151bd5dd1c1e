import {bestSplitOf, stretchesOf} from '../../components/runs/run';
import {runOf} from './runs';

const bestOf = run => bestSplitOf(stretchesOf(run));

it('takes the best split neither from a gap nor from the short last stretch', () => {
  const lastStretch = {distanceM: 200, timeS: 15};
  expect(bestOf(runOf([50, 46], {lastStretch})).fromM).toBe(500);
  expect(bestOf(runOf([50, 30, 46], {gapSplits: [1]})).fromM).toBe(1000);
});

it('calls no split the best when it is the only one measured', () => {
  expect(bestOf(runOf([50, 30], {gapSplits: [1]}))).toBeUndefined();
});

it('keeps a stretch that falls just short from passing as a full split', () => {
  const run = runOf([50], {lastStretch: {distanceM: 499.7, timeS: 40}});
  expect(stretchesOf(run).at(-1)).toMatchObject({fromM: 500, lengthM: 499});
});

it('estimates the last stretch only if a gap touches it', () => {
  const lastStretch = {distanceM: 200, timeS: 20};
  const estimatesOf = gapSplits =>
    stretchesOf(runOf([50], {lastStretch, gapSplits, marks: ['gap']})).map(
      stretch => stretch.estimated,
    );
  expect(estimatesOf([0])).toEqual([true, false]);
  expect(estimatesOf([1])).toEqual([false, true]);
});
