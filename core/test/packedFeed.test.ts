import {expect, test} from 'vitest';
import {packFeed, unpackFeed} from '../src/index.ts';

const camelIds = ['silent', 'running'];
const point = {
  camelId: 'running',
  trailIndex: 7,
  t: Date.parse('2027-01-07T03:00:14.250Z'),
  lat: 24.985123,
  lng: 55.470456,
  speedMs: 10.25,
  distanceM: 142.5,
};
const running = {
  camelId: 'running',
  distanceM: 142.5,
  speedMs: 10.25,
  avgSpeedMs: 9.5,
  elapsedS: 15,
  lastHeardAt: '2027-01-07T03:00:16.000Z',
  finished: false,
  signalLostAfterS: 10.9,
  trailLength: 8,
  lat: point.lat,
  lng: point.lng,
};
const feed = {
  status: 'live',
  serverTime: '2027-01-07T03:00:15.000Z',
  startedAt: '2027-01-07T03:00:00.000Z',
  endedAt: null,
  points: [point],
  standings: [
    running,
    {...running, camelId: 'silent', lastHeardAt: null, lat: null, lng: null},
  ],
  lastSeq: 8,
  version: 9,
  more: false,
};

const overTheWire = sent =>
  unpackFeed(JSON.parse(JSON.stringify(packFeed(sent, camelIds))), camelIds);

test('a feed comes out as it went in', () => {
  expect(overTheWire(feed)).toEqual(feed);
});

test('figures lose only digits that GPS does not have', () => {
  const exact = {...point, lat: 24.98512345, distanceM: 142.499999};
  expect(overTheWire({...feed, points: [exact]}).points).toEqual([point]);
});

test('a lane that the round lacks is not given to another camel', () => {
  expect(() => unpackFeed(packFeed(feed, camelIds), ['silent'])).toThrow(
    'no lane 1',
  );
});

test('a finish keeps its exact time', () => {
  const standings = [{...running, finished: true, elapsedS: 95.046}];
  expect(overTheWire({...feed, standings}).standings).toEqual(standings);
});
