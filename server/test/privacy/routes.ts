import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {plainImage} from '../support/images.ts';
import {startTestServer, TEST_PASSWORD as password} from '../support/index.ts';

/** A test server, with every route that Fastify was given, as `GET /camels/:id`. */
export const startWithRouteTable = async environment => {
  const routeTable = [];
  const listen = ({fastify}) =>
    fastify.addHook('onRoute', ({method, url}) => {
      // Fastify adds a HEAD for each GET, with the same handler.
      if (method !== 'HEAD') {
        routeTable.push(`${method} ${url}`);
      }
    });
  subscribe('fastify.initialization', listen);
  const server = await startTestServer(environment);
  unsubscribe('fastify.initialization', listen);
  return {...server, routeTable};
};

const photo = await plainImage('tan', 8, 8).png().toBuffer();
const page = {limit: 10, offset: 0};
const named = {name: 'Dawn', date: '2027-01-07'};
const profile = {name: 'Sabha', sex: 'female', birthYear: 2022};
const plain = () => ({});
const of = kind => own => ({id: own[kind]});

/**
 * A good request for each route, made of one owner's records: `id` for the path, `params`
 * and `data`. `fresh` gives the id for a new record of a kind.
 */
export const OWNER_ROUTES = {
  'POST /auth/logout': plain,
  'GET /me': plain,
  'PUT /me': () => ({data: {displayName: 'Trainer'}}),
  'PUT /me/push-token': () => ({data: {token: 'a phone'}}),
  'POST /me/password': () => ({
    data: {currentPassword: password, newPassword: password},
  }),
  'POST /me/erase': () => ({data: {password}}),
  'POST /support': (_, fresh) => ({data: {id: fresh('support'), text: 'Help'}}),

  'GET /camels': () => ({params: {includeDeleted: true}}),
  'POST /camels': (_, fresh) => ({data: {id: fresh('camel'), ...profile}}),
  'GET /camels/:id': of('camel'),
  'PUT /camels/:id': own => ({id: own.camel, data: profile}),
  'DELETE /camels/:id': of('camel'),
  'GET /camels/:id/photo': of('camel'),
  'PUT /camels/:id/photo': own => ({
    id: own.camel,
    data: photo,
    headers: {'content-type': 'image/png'},
  }),
  'DELETE /camels/:id/photo': of('camel'),
  'GET /camels/:id/form': of('camel'),
  'GET /camels/:id/found-runs': of('camel'),

  'GET /notes': own => ({params: {camelId: own.camel}}),
  'POST /notes': (own, fresh) => ({
    data: {id: fresh('note'), camelId: own.camel, raceId: own.race, rating: 4},
  }),
  'GET /notes/:id': of('note'),
  'PUT /notes/:id': own => ({id: own.note, data: {raceId: own.race}}),
  'DELETE /notes/:id': of('note'),

  'GET /devices': plain,
  'POST /devices': own => ({data: {serial: own.serial}}),
  'POST /devices/phone': (_, fresh) => ({data: {id: fresh('phone')}}),
  'GET /devices/:id': of('device'),
  'PUT /devices/:id': own => ({
    id: own.device,
    data: {camelId: own.camel, settings: {reportIntervalS: 1}},
  }),
  'DELETE /devices/:id': of('device'),
  'POST /devices/:id/secret': of('phone'),
  'GET /devices/:id/commands': of('device'),
  'POST /devices/:id/commands': (own, fresh) => ({
    id: own.device,
    data: {id: fresh('command'), kind: 'start'},
  }),
  'GET /commands/:id': of('command'),

  'GET /races': () => ({params: page}),
  'POST /races': (_, fresh) => ({data: {id: fresh('race'), ...named}}),
  'GET /races/:id': of('race'),
  'PUT /races/:id': own => ({id: own.race, data: named}),
  'DELETE /races/:id': of('race'),

  'GET /rounds': own => ({params: {raceId: own.race}}),
  'POST /rounds': (own, fresh) => ({
    data: {
      id: fresh('draft'),
      raceId: own.race,
      name: 'Heat',
      distanceM: 1000,
      camelIds: [own.camel],
    },
  }),
  'GET /rounds/:id': of('draft'),
  'PUT /rounds/:id': own => ({id: own.draft, data: {camelIds: [own.camel]}}),
  'DELETE /rounds/:id': of('draft'),
  'POST /rounds/:id/start': of('draft'),
  'POST /rounds/:id/end': of('finished'),
  'GET /rounds/:id/points': of('finished'),
  'GET /rounds/:id/stats': of('finished'),
  'GET /rounds/:id/export': own => ({
    id: own.finished,
    params: {format: 'gpx'},
  }),
  'GET /stats': own => ({params: {roundId: own.finished}}),

  'GET /runs': own => ({params: {camelId: own.camel, roundId: own.finished}}),
  'GET /runs/ranking': () => ({params: {distanceM: 1000, basis: 'elapsed'}}),
  'GET /runs/distances': plain,
  'POST /training/quick-run': (own, fresh) => ({
    data: {
      id: fresh('draft'),
      ...named,
      distanceM: 1000,
      camelIds: [own.camel],
    },
  }),
  'POST /training/recover': (own, fresh) => ({
    data: {id: fresh('finished'), ...named, runs: [own.foundRun]},
  }),
};

export const DEVICE_ROUTES = {
  'POST /device-link/reports': own => ({
    data: {
      fixes: [own.fix],
      batteryPct: 80,
      acks: [{id: own.command, ok: true}],
    },
  }),
  'GET /device-link/commands': () => ({params: {waitS: 0}}),
};

const osmAnd = ({secret, fix}) => ({
  id: secret,
  timestamp: fix.t,
  lat: fix.lat,
  lon: fix.lng,
});

export const OPEN_ROUTES = {
  'GET /health/live': plain,
  'GET /health/ready': plain,
  'GET /openapi.json': plain,
  'POST /auth/register': own => ({data: {email: `new.${own.email}`, password}}),
  'POST /auth/login': ({email}) => ({data: {email, password}}),
  'POST /auth/forgot': ({email}) => ({data: {email}}),
  'POST /auth/reset': ({email}) => ({
    data: {email, code: '12345678', password},
  }),
  'GET /device-link/osmand': own => ({params: osmAnd(own)}),
  'POST /device-link/osmand': own => ({data: osmAnd(own)}),
};

export const ROUTES = {...OWNER_ROUTES, ...DEVICE_ROUTES, ...OPEN_ROUTES};

/** As axios takes it. */
export const requestTo = (route, {id, ...rest}) => {
  const [method, path] = route.split(' ');
  return {method, url: path.replace(':id', () => id), ...rest};
};
