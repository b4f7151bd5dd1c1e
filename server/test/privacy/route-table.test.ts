import {randomUUID} from 'node:crypto';
import {isEqual} from 'es-toolkit';
import {afterAll, describe, expect, it} from 'vitest';
import {TEST_PASSWORD} from '../support/index.ts';
import {fullStable} from './full-stable.ts';
import {
  DEVICE_ROUTES,
  OPEN_ROUTES,
  OWNER_ROUTES,
  requestTo,
  ROUTES,
  startWithRouteTable,
} from './routes.ts';

const server = await startWithRouteTable({LOG_LEVEL: 'debug'});
afterAll(server.close);

const MARK = 'Neighbour’s own';
const neighbour = await fullStable(server, MARK);
const caller = await fullStable(server);
const signedOut = await server.signUp();
await signedOut.api.auth.logout();

const fresh = () => randomUUID();
const goodRequest = (route, {own}) =>
  requestTo(route, ROUTES[route](own, fresh));

/** The caller's good request with one record at a time swapped for the neighbour's. */
const trespassesOn = route => {
  const newId = fresh();
  const build = (own, reused) =>
    requestTo(
      route,
      ROUTES[route](own, kind =>
        kind === reused ? neighbour.own[kind] : newId,
      ),
    );
  return Object.entries(neighbour.own)
    .flatMap(([kind, theirs]) => [
      build({...caller.own, [kind]: theirs}),
      build(caller.own, kind),
    ])
    .filter(request => !isEqual(request, build(caller.own)));
};

const ownerRoutes = Object.keys(OWNER_ROUTES);
const reads = ownerRoutes.filter(route => route.startsWith('GET'));
const neighboursView = () =>
  Promise.all(
    reads.map(
      async route => (await neighbour.http(goodRequest(route, neighbour))).data,
    ),
  );
const viewAtFirst = await neighboursView();

it('has a request here for each of the server’s routes', () => {
  expect(Object.keys(ROUTES).sort()).toEqual(server.routeTable.toSorted());
});

it('names a record here wherever a route takes an id', async () => {
  const {data} = await caller.http.get('/openapi.json');
  const missing = ownerRoutes.flatMap(route => {
    const [method, path] = route
      .toLowerCase()
      .replace(':id', '{id}')
      .split(' ');
    const {parameters, requestBody} = data.paths[path][method];
    const {id, params, data: body} = ROUTES[route](caller.own, fresh);
    const given = {id, ...params, ...body};
    return [
      ...parameters.map(({name}) => name),
      ...Object.keys(
        requestBody?.content['application/json']?.schema.properties ?? {},
      ),
    ]
      .filter(name => /^id$|Ids?$/.test(name) && !given[name])
      .map(name => `${route} ${name}`);
  });
  expect(missing).toEqual([]);
});

describe.each([
  ['an owner’s', OWNER_ROUTES, caller.own.secret],
  ['a device’s', DEVICE_ROUTES, caller.token],
])('%s route', (_, routes, otherKind) => {
  it.each(Object.keys(routes))(
    '%s refuses no token, a wrong or revoked one, and the other kind',
    async route => {
      for (const token of [undefined, 'wrong', signedOut.token, otherKind]) {
        expect(
          await server.as(token).http(goodRequest(route, caller)),
        ).toMatchObject({
          status: 401,
          data: {code: 'unauthorized'},
        });
      }
    },
  );
});

describe('another owner’s record', () => {
  const NOT_FOUND = {code: 'not_found', message: 'Not found'};
  const OTHER_ANSWERS = {
    // A phone asks for the rounds of many races at once, one of which may be gone.
    'GET /rounds': [],
    'POST /devices': {
      code: 'device_taken',
      message: 'Device registered to another account',
    },
  };

  it.each(ownerRoutes.filter(route => trespassesOn(route).length > 0))(
    'is out of reach of %s',
    async route => {
      for (const request of trespassesOn(route)) {
        const {data} = await caller.http(request);
        expect(data, JSON.stringify(request)).toEqual(
          OTHER_ANSWERS[route] ?? NOT_FOUND,
        );
      }
    },
  );

  it.each(reads.filter(route => !/:id|\/me|\/stats/.test(route)))(
    'is not listed by %s',
    async route => {
      const {http} = await server.signUp();
      const params = {distanceM: 1000, basis: 'elapsed', includeDeleted: true};
      expect((await http(requestTo(route, {params}))).data).toEqual([]);
    },
  );

  it('is as it was after all of that', async () => {
    expect(JSON.stringify(viewAtFirst)).toContain(MARK);
    expect(await neighboursView()).toEqual(viewAtFirst);
  });
});

describe('its own owner', () => {
  it.each(ownerRoutes)(
    'is served by %s, in a reply that no shared cache may keep',
    async route => {
      const owner = reads.includes(route) ? caller : await fullStable(server);
      const {status, headers} = await owner.http(goodRequest(route, owner));
      expect([200, 201, 204]).toContain(status);
      expect(headers['cache-control']).toMatch(/^(no-store|private)/);
    },
  );
});

it('logs no token, secret, password, address, name or position', async () => {
  const {own, token} = caller;
  for (const route of Object.keys({...DEVICE_ROUTES, ...OPEN_ROUTES})) {
    const request = goodRequest(route, caller);
    await server.as(own.secret).http(request);
    await server
      .as(own.secret)
      .http({...request, url: `${request.url}/mistyped`});
  }
  // The database's own error carries the row that it refused.
  await server.database.query(
    'ALTER TABLE devices ADD CHECK ("batteryPct" <> 66)',
  );
  await expect(
    caller.report({fixes: [own.fix], batteryPct: 66}),
  ).rejects.toMatchObject({status: 500});

  const log = server.logs.join('');
  expect(log).toContain('/device-link/reports');
  for (const kept of [
    token,
    own.secret,
    own.serial,
    own.email,
    TEST_PASSWORD,
    MARK,
    String(own.fix.lat).slice(0, 8),
  ]) {
    expect(log).not.toContain(kept);
  }
});
