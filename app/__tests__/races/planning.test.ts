import {asLastTime} from '../../components/quickRun/lastTime';
import {obstacleOf} from '../../components/race/obstacle';
import {byRanking} from '../../components/raceBuilder/byRanking';
import {orderAfterMove} from '../../components/raceBuilder/moveRound';

const fitted = id => ({id, deviceId: `on-${id}`});
const bare = id => ({id, deviceId: null});
const tableOf = rows => Object.fromEntries(rows.map(row => [row.id, row]));

test('a line-up is told by its gravest obstacle', () => {
  const sound = {reporting: true, online: true, batteryPct: 90};
  const camels = tableOf([...['a', 'b', 'c', 'd'].map(fitted), bare('e')]);
  const devices = {
    'on-a': sound,
    'on-b': {...sound, batteryPct: 12},
    'on-c': {...sound, batteryPct: 12, online: false},
    'on-d': {...sound, online: false, reporting: false},
  };
  const of = ids => obstacleOf([...ids], camels, devices);

  expect(of('a')).toBeUndefined();
  expect(of('ab')).toEqual({kind: 'lowBattery', camelIds: ['b']});
  expect(of('abc')).toEqual({kind: 'offline', camelIds: ['c']});
  expect(of('abcd')).toEqual({kind: 'stopped', camelIds: ['d']});
  expect(of('abcde')).toEqual({kind: 'noDevice', camelIds: ['e']});
});

test('the picker has the fastest first, with ties as on Ranking, then the camels that can run', () => {
  const ranking = [
    {camelId: 'd', best: {timeS: 80}},
    {camelId: 'c', best: {timeS: 80.04}},
  ];
  const camels = [bare('a'), fitted('b'), fitted('c'), bare('d')];
  const {ordered, placings} = byRanking(camels, ranking);

  expect(ordered.map(({id}) => id)).toEqual([...'dcba']);
  expect([...'dc'].map(id => placings.get(id).place)).toEqual([1, 1]);
});

test('drafts change places around a round that has run', () => {
  const rounds = [
    {id: 'a', status: 'draft'},
    {id: 'b', status: 'finished'},
    {id: 'c', status: 'draft'},
  ];
  expect(orderAfterMove(rounds, 'a', 1)).toEqual([...'cba']);
  expect(orderAfterMove(rounds, 'a', -1)).toBeNull();
  expect(orderAfterMove(rounds, 'c', 1)).toBeNull();
});

describe('a quick run', () => {
  const races = {drill: {kind: 'training'}, cup: {kind: 'race'}};
  const camels = [...['a', 'b', 'c'].map(fitted), bare('d')];
  const ran = (hour, ids, distanceM, rest = {}) => ({
    id: hour,
    raceId: 'drill',
    camelIds: [...ids],
    distanceM,
    createdAt: `2027-01-07T0${hour}:00:00.000Z`,
    startedAt: `2027-01-07T0${hour}:00:00.000Z`,
    endedAt: `2027-01-07T0${hour}:10:00.000Z`,
    ...rest,
  });
  const after = (rounds, camelId?) =>
    asLastTime({camels, races, rounds: tableOf(rounds)}, camelId);
  const morning = [ran(4, 'c', 5000), ran(5, 'bad', 4000)];

  test('first offers every camel that wears a device', () => {
    expect(after([])).toEqual({camelIds: [...'abc'], distanceM: 2000});
  });

  test('repeats the last training, less the camels that lost their device', () => {
    expect(after(morning)).toEqual({camelIds: [...'ba'], distanceM: 4000});
  });

  test('takes nothing from a race, a draft or a found run', () => {
    const others = [
      ran(6, 'c', 8000, {raceId: 'cup'}),
      ran(7, 'c', 6000, {startedAt: null, endedAt: null}),
      ran(8, 'c', 4100, {createdAt: '2027-01-07T12:00:00.000Z'}),
    ];
    expect(after([...morning, ...others])).toEqual(after(morning));
  });

  test('from a camel, repeats that camel’s own last training', () => {
    expect(after(morning, 'c')).toEqual({camelIds: ['c'], distanceM: 5000});
    expect(after([morning[0]], 'd')).toEqual({
      camelIds: ['d'],
      distanceM: 5000,
    });
  });
});
