import {afterEach, beforeEach, expect, it, vi} from 'vitest';
import {GroupCommit} from '../src/ingest/group-commit.ts';

const LIMITS = {queueWeight: 10, batchWeight: 4, patienceMs: 60_000};
const UNAVAILABLE = {status: 503, body: {retryAfterS: 2}};

beforeEach(() =>
  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout', 'performance']}),
);
afterEach(() => vi.useRealTimers());

const setUp = () => {
  const commit = vi.fn(async jobs => jobs.map(job => ({job})));
  const group = new GroupCommit(commit, LIMITS);
  return {
    commit,
    group,
    submit: (job, weight = 1) =>
      group.submit(job, weight).catch(error => error),
    batches: () => commit.mock.calls.map(([jobs]) => jobs.join('')),
    begun: () => vi.waitFor(() => expect(commit).toHaveBeenCalled(), 10_000),
  };
};

it('commits what arrives together as one, up to a batch’s weight', async () => {
  const {submit, batches} = setUp();
  const replies = await Promise.all([...'abcdef'].map(job => submit(job)));
  expect(replies.map(({job}) => job).join('')).toBe('abcdef');
  expect(batches()).toEqual(['abcd', 'ef']);
});

it('refuses by weight when full, and takes jobs again once there is room', async () => {
  const {submit} = setUp();
  expect(
    await Promise.all([submit('a', 8), submit('b', 3), submit('c', 2)]),
  ).toMatchObject([{job: 'a'}, UNAVAILABLE, {job: 'c'}]);
  expect(await submit('d', 10)).toEqual({job: 'd'});
});

it('gives up a batch that hangs and those that waited behind it, and then carries on', async () => {
  const {commit, submit, batches, begun} = setUp();
  commit.mockReturnValueOnce(new Promise(() => {}));
  const replies = Promise.all([submit('a', 4), submit('b')]);
  await begun();
  vi.advanceTimersByTime(LIMITS.patienceMs);
  expect(await replies).toMatchObject([UNAVAILABLE, UNAVAILABLE]);
  expect(await submit('c', 10)).toEqual({job: 'c'});
  expect(batches()).toEqual(['a', 'c']);
});

it('gives up a job that stays busy', async () => {
  const {commit, submit, begun} = setUp();
  commit.mockResolvedValue(['busy']);
  const reply = submit('a');
  await begun();
  vi.advanceTimersByTime(LIMITS.patienceMs);
  expect(await reply).toMatchObject(UNAVAILABLE);
});

it('does not look for a culprit when the database is down', async () => {
  const {commit, submit, batches} = setUp();
  const outage = new Error('Connection terminated unexpectedly');
  commit.mockRejectedValue(outage);
  expect(await Promise.all([submit('a'), submit('b')])).toEqual([
    outage,
    outage,
  ]);
  expect(batches()).toEqual(['ab']);
});

it('drains what it has taken, and takes no more', async () => {
  const {group, submit, batches} = setUp();
  submit('a', 4);
  submit('b');
  const drained = group.drain();
  expect(await submit('c')).toMatchObject(UNAVAILABLE);
  await drained;
  expect(batches()).toEqual(['a', 'b']);
});
