import {afterAll, describe, expect, it} from 'vitest';
import {
  fitStable,
  gallop,
  liveRound,
  startTestServer,
} from './support/index.ts';

const server = await startTestServer({LOG_LEVEL: 'debug'});
afterAll(server.close);
const {clock} = server;
const {api} = await server.signUp();
const {http} = server.as();
const PATH = '/device-link/osmand';

const t = Math.floor(clock.now() / 1000) * 1000 - 60_000;
const iso = new Date(t).toISOString();
const inDubai = new Date(t + 4 * 3_600_000).toISOString().slice(0, 19);
const located = {lastFixAt: iso, lastLat: 24.99, lastLng: 55.46};

/** Sends as a new phone, and gives the device as its owner then sees it. */
const seenAfter = async send => {
  const {device, secret} = await api.devices.addPhone({});
  expect((await send(secret)).status).toBe(200);
  return api.devices.get(device.id);
};
const seenAfterQuery = query =>
  seenAfter(id => http.get(`${PATH}?id=${id}&${query}`));

describe('a position is read from', () => {
  const fields = id =>
    `id=${id}&lat=24.99&lon=55.46&timestamp=${t / 1000}&speed=20&batt=79.0`;
  const postForm = (url, body) =>
    fetch(server.url + url, {
      method: 'POST',
      body,
      headers: {
        'content-type': 'application/x-www-form-urlencoded; charset=UTF-8',
      },
    });

  it.each([
    ['a query', id => http.get(`${PATH}?${fields(id)}`)],
    [
      'a query posted with no body',
      id => fetch(`${server.url}${PATH}?${fields(id)}`, {method: 'POST'}),
    ],
    [
      'a query posted with an empty form',
      id => postForm(`${PATH}?${fields(id)}`, ''),
    ],
    ['a form', id => postForm(PATH, fields(id))],
    [
      'deviceid and location',
      id =>
        http.get(
          `${PATH}?deviceid=${id}&location=24.99,55.46&timestamp=${t}&batt=79`,
        ),
    ],
    [
      'a parameter given twice',
      id => http.get(`${PATH}?${fields(id)}&lat=24.99`),
    ],
    [
      'a secret typed in capitals and groups',
      id =>
        http.get(
          `${PATH}?${fields(id.toUpperCase().replace(/.{4}/g, '$&-+'))}`,
        ),
    ],
    [
      'JSON',
      id =>
        http.post(PATH, {
          device_id: id,
          location: {
            timestamp: iso,
            coords: {latitude: 24.99, longitude: 55.46, speed: -1},
            battery: {level: 0.79},
          },
        }),
    ],
  ])('%s', async (_, send) => {
    expect(await seenAfter(send)).toMatchObject({...located, batteryPct: 79});
  });
});

describe('the time', () => {
  it.each([
    ['seconds', t / 1000],
    ['seconds with a fraction', `${t / 1000}.0`],
    ['milliseconds', t],
    ['ISO', encodeURIComponent(iso)],
    ['ISO with an offset', `${inDubai}%2B04:00`],
    ['ISO with an unescaped offset', `${inDubai}+0400`],
    ['a date and time in UTC', iso.slice(0, 19).replace('T', '+')],
  ])('is read from %s', async (_, timestamp) => {
    expect(
      await seenAfterQuery(`lat=24.99&lon=55.46&timestamp=${timestamp}`),
    ).toMatchObject(located);
  });

  it.each(['', 'timestamp=', 'timestamp=-1'])(
    'is the server’s with "%s"',
    async query => {
      const {lastFixAt} = await seenAfterQuery(`lat=24.99&lon=55.46&${query}`);
      expect(lastFixAt).toBe(clock.date().toISOString());
    },
  );
});

describe('the battery', () => {
  it.each([
    ['0.5', 50],
    ['1', 1],
    ['100', 100],
    ['-1', null],
    ['', null],
    ['250', null],
    ['%BATT', null],
  ])('batt=%s is %s', async (batt, batteryPct) => {
    expect(await seenAfterQuery(`batt=${batt}`)).toMatchObject({batteryPct});
  });

  it.each([
    [1, 100],
    [-1, null],
  ])('a JSON level of %s is %s', async (level, batteryPct) => {
    const send = id =>
      http.post(PATH, {device_id: id, location: {battery: {level}}});
    expect(await seenAfter(send)).toMatchObject({batteryPct});
  });
});

describe('the route', () => {
  it.each([
    '',
    'lat=&lon=',
    'lat=-1&lon=-1',
    'lat=24.99&lon=',
    'location=24.99,',
    'lat=0&lon=0',
    'lat=95&lon=55',
    'lat={0}&lon={1}',
    'lat=24.99&lon=55.46&valid=false',
    'lat=24.99&lon=55.46&timestamp=yesterday',
    'lat=24.99&lon=55.46&timestamp=1e30',
    'lat=24.99&lon=55.46&timestamp=946684800',
  ])('takes "%s" as a sign of life with no position', async query => {
    expect(await seenAfterQuery(query)).toMatchObject({
      online: true,
      lastLat: null,
    });
  });

  it('gives the same figures for knots and m/s, and for fixes sent twice', async () => {
    const stable = await fitStable(server, 2);
    const {id, t0} = await liveRound(stable);
    clock.advance(30_000);
    for (const [lane, speed] of [10, 19.44].entries()) {
      for (const fix of gallop(t0, {forS: 30}).flatMap(one => [one, one])) {
        const params = {
          id: stable.runners[lane].secret,
          timestamp: fix.t,
          lat: fix.lat,
          lon: fix.lng,
          speed,
        };
        expect((await http.get(PATH, {params})).status).toBe(200);
      }
    }
    const figures = {
      distanceM: expect.closeTo(300, 0),
      speedMs: expect.closeTo(10, 1),
    };
    expect((await stable.api.rounds.feed(id)).standings).toMatchObject([
      figures,
      figures,
    ]);
  });

  it('refuses a missing or wrong secret, and logs no secret', async () => {
    const {secret} = await api.devices.addPhone({});
    expect((await http.get(PATH)).status).toBe(401);
    expect((await http.get(`${PATH}?id=${secret}x`)).status).toBe(401);
    expect((await http.get(`${PATH}/typo?id=${secret}`)).status).toBe(404);
    expect((await http.get(`${PATH}?id=${secret}`)).status).toBe(200);
    expect(server.logs.join()).toContain(PATH);
    expect(server.logs.join()).not.toContain(secret);
  });
});
