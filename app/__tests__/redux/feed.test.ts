import {act} from '@testing-library/react-native';
import fc from 'fast-check';
import {useRoundFeed} from '../../redux/hooks';
import {selectRace, selectStatsOfRound} from '../../redux/selectors';
import {cutTo, withPoints} from '../../redux/slices/trail';
import {
  addCamel,
  addDevice,
  addRaceDay,
  elapse,
  fixAt,
  holdReplies,
  settle,
  signedInPhone,
} from '../support';

jest.useFakeTimers();

const FEED = 'GET /rounds/:id/points';

/** The phone knows the round only as a draft with one camel, and hears no nudges unless `nudges` is set. */
const liveRound = async ({nudges = false} = {}) => {
  const world = await signedInPhone(addRaceDay);
  const {owner, server, phone, camel, round} = world;
  if (!nudges) {
    owner.account.sockets.clear();
  }
  const rival = await addCamel(owner, 'Asayel');
  await addDevice(owner, server, rival.id);
  await owner.api.rounds.update(round.id, {
    camelIds: [rival.id, camel.id],
    distanceM: 20_000,
  });
  const start = Date.parse((await owner.api.rounds.start(round.id)).startedAt);
  return {
    ...world,
    rival,
    start,
    watch: () => phone.renderHook(() => useRoundFeed(round.id)),
    polls: () => phone.sent(FEED).length,
    report: ({id}, seconds, speedMs = 10) =>
      owner.track(
        id,
        seconds.map(second => fixAt(start + second * 1000, second * speedMs)),
      ),
  };
};

const metres = points => points.map(point => Math.round(point.distanceM));

test('it polls every 2 s for what is new, and runs the clock of a camel with no news', async () => {
  const {phone, camel, rival, start, watch, polls, report} = await liveRound();
  await elapse(10_000);
  report(rival, [0, 10]);
  const {result} = watch();
  await elapse(9000);
  report(camel, [0, 10, 19]);
  await elapse(1000);

  expect(polls()).toBe(6);
  expect(phone.sent(FEED).at(-1).input).toMatchObject({
    afterSeq: 2,
    afterVersion: 1,
  });
  expect(result.current).toMatchObject({
    status: 'live',
    lastUpdateAt: start + 20_000,
    standings: [
      {camelId: camel.id, distanceM: 190, elapsedS: 20},
      {camelId: rival.id, distanceM: 100, elapsedS: 20, avgSpeedMs: 5},
    ],
  });
  expect(metres(result.current.trails[rival.id].flat())).toEqual([0, 100]);
});

test('a late fix takes its place in a trail that was already shown', async () => {
  const {camel, watch, report} = await liveRound();
  await elapse(40_000);
  const {result} = watch();
  for (const seconds of [[0, 10, 30], [20], [40]]) {
    report(camel, seconds);
    await elapse(2000);
  }
  expect(metres(result.current.trails[camel.id].flat())).toEqual([
    0, 100, 200, 300, 400,
  ]);
});

test('a nudge is followed at once, and a storm of them every 300 ms', async () => {
  const {camel, watch, polls, report} = await liveRound({nudges: true});
  await elapse(60_000);
  report(camel, [0]);
  const {result} = watch();
  await elapse(600);
  report(camel, [1]);
  await elapse();
  expect(result.current.standings[0].distanceM).toBe(10);

  const before = polls();
  for (let second = 2; second < 62; second += 1) {
    report(camel, [second]);
    await elapse(20);
  }
  expect(polls() - before).toBe(4);
  expect(result.current.standings[0].distanceM).toBe(610);
});

test('all who watch share one request at a time, and none is made in the background or after leaving', async () => {
  const {phone, watch, polls} = await liveRound();
  const release = holdReplies(phone.link, FEED);
  const watchers = [watch(), watch()];
  await elapse(10_000);
  expect(polls()).toBe(1);

  await phone.setAppState('background');
  await act(async () => release());
  await elapse(10_000);
  expect(polls()).toBe(1);

  await phone.setAppState('active');
  expect(polls()).toBe(2);
  watchers.forEach(watcher => watcher.unmount());
  await elapse(10_000);
  expect(polls()).toBe(2);
});

test('offline it keeps the last figures and their time, and then catches up', async () => {
  const {phone, camel, start, watch, report} = await liveRound();
  await elapse(10_000);
  report(camel, [0, 10]);
  const {result} = watch();
  await settle();
  await phone.setOnline(false);
  await elapse(10_000);
  report(camel, [20]);
  expect(result.current).toMatchObject({
    failure: {code: 'offline'},
    lastUpdateAt: start + 10_000,
  });
  expect(result.current.standings[0].distanceM).toBe(100);

  await phone.setOnline(true);
  await elapse(2000);
  expect(result.current.failure).toBeNull();
  expect(result.current.standings[0].distanceM).toBe(200);
});

test('at the finish it brings the race and its results, and stops polling', async () => {
  const {phone, owner, race, round, watch, polls} = await liveRound();
  const {result} = watch();
  await settle();
  await owner.api.rounds.end(round.id);
  await elapse(10_000);

  expect(result.current.status).toBe('finished');
  expect(phone.select(selectRace, race.id).status).toBe('finished');
  expect(phone.select(selectStatsOfRound, round.id)).toHaveLength(2);
  expect(polls()).toBe(2);
});

test('trails longer than one reply arrive whole without a pause', async () => {
  const {camel, rival, watch, report} = await liveRound();
  const seconds = Array.from({length: 3000}, (_, second) => second);
  await elapse(3_000_000);
  report(camel, seconds, 5);
  report(rival, seconds, 6);
  const live = watch().result;
  await elapse(100);

  const expected = seconds.map(second => second * 6);
  expect(metres(live.current.trails[rival.id].flat())).toEqual(expected);
});

describe('a trail', () => {
  test('copies only its last stretch for a new point, however long it is', () => {
    const hour = Array.from({length: 3600}, (_, trailIndex) => ({trailIndex}));
    const before = withPoints([], hour);
    const after = cutTo(withPoints(before, [{trailIndex: 3600}]), 3601);
    const copied = after.filter(stretch => !before.includes(stretch));
    expect(after.flat()).toHaveLength(3601);
    expect(copied.flat().length).toBeLessThanOrEqual(128);
  });

  test('equals a plain array under any placing and cutting', () => {
    const reply = fc.tuple(
      fc.array(fc.nat(400), {size: 'medium'}),
      fc.nat(450),
    );
    fc.assert(
      fc.property(fc.array(reply), replies => {
        let trail = [];
        const plain = [];
        replies.forEach(([indexes, trailLength], t) => {
          const points = indexes.map(trailIndex => ({trailIndex, t}));
          points.forEach(point => (plain[point.trailIndex] = point));
          plain.splice(trailLength);
          trail = cutTo(withPoints(trail, points), trailLength);
        });
        expect(trail.flat()).toEqual(plain.flat());
      }),
      {seed: 5},
    );
  });
});
