import {randomUUID} from 'node:crypto';
import {EDITED_AT_HEADER, errorBodySchema, REFUSALS} from '@midmar/core';
import {set} from 'es-toolkit/compat';
import fc from 'fast-check';
import {afterAll, expect, it} from 'vitest';
import {fullStable} from './full-stable.ts';
import {
  DEVICE_ROUTES,
  requestTo,
  ROUTES,
  startWithRouteTable,
} from './routes.ts';

const SEED = 20_270_107;
const VALUES_PER_FIELD = 12;

const server = await startWithRouteTable();
afterAll(server.close);
const {data: openApi} = await server.as().http.get('/openapi.json');
const reader = await fullStable(server);

const TIMES = [
  '0000-01-01T00:00:00Z',
  '0001-01-01T00:00:00+23:59',
  '1969-12-31T23:59:59Z',
  '1970-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999-23:59',
  '2027-02-30T00:00:00Z',
  '0000-00-00',
  '9999-12-31',
];
const badValue = fc.oneof(
  fc.constantFrom(null, true, [], {}, [null], [[]], {toString: 1}),
  fc.constantFrom(-1, 0, 0.5, 1e-320, 32_768, 2 ** 31, 2 ** 53, -1e308, 1e308),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud83d',
    '\u202e',
    `'; --`,
    '%',
    '$1',
    '٤٠٠٠',
    'NaN',
    '__proto__',
    'x'.repeat(5000),
  ),
  fc.string({unit: 'binary'}),
  fc.jsonValue({maxDepth: 2}),
);

/** The values at and just past each bound that a schema states. */
const edgesOf = ({minimum, maximum, maxLength, maxItems, format}) => [
  ...(minimum === undefined ? [] : [minimum - 1, minimum]),
  ...(maximum === undefined ? [] : [maximum, maximum + 1]),
  ...(maxLength ? ['🐪'.repeat(maxLength), 'x'.repeat(maxLength + 1)] : []),
  ...(maxItems ? [Array(maxItems + 1).fill(randomUUID())] : []),
  ...(format?.startsWith('date') ? TIMES : []),
];

/** Each place in a schema or in its example, as `[path, schema]`. */
const fieldsOf = (path, schema = {}, example) => {
  const shown =
    typeof example === 'object' && !Buffer.isBuffer(example) ? example : {};
  const described = {
    ...schema.properties,
    ...(schema.items && {0: schema.items}),
  };
  return [
    [path, schema],
    ...Object.keys({...described, ...shown}).flatMap(key =>
      fieldsOf([...path, key], described[key], shown[key]),
    ),
  ];
};

const inputsOf = (route, good) => {
  const [method, path] = route.toLowerCase().replace(':id', '{id}').split(' ');
  const {parameters = [], requestBody} = openApi.paths[path]?.[method] ?? {};
  return [
    ...parameters.map(({in: place, name, schema}) => [
      place === 'path' ? [name] : ['params', name],
      schema,
    ]),
    ...(method === 'get'
      ? []
      : fieldsOf(
          ['data'],
          requestBody?.content['application/json']?.schema,
          good.data,
        )),
  ];
};

const asText = value =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);

const withValue = (good, path, value) => {
  const [place] = path;
  if (place === 'id') {
    return {...good, id: encodeURIComponent(asText(value))};
  }
  const changed = set(
    {[place]: structuredClone(good[place])},
    path,
    place === 'data' ? value : asText(value),
  );
  return place === 'data'
    ? withBody(good, 'application/json', JSON.stringify(changed.data))
    : {...good, ...changed};
};

const withBody = (good, type, text) => ({
  ...good,
  data: Buffer.from(text),
  headers: {'content-type': type},
});

const BAD_BODIES = [
  ['application/json', '{"name":'],
  ['application/json', '{"__proto__":{"admin":true}}'],
  ['application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
  ['application/json; charset=utf-16', [0xff, 0xfe, 0x7b, 0]],
  ['application/x-www-form-urlencoded', 'name=%ff&name=%00&id[]=1'],
  ['text/plain', 'name'],
  ['multipart/form-data', '--'],
  ['image/png', 'no picture'],
  ['nonsense', '{}'],
];
const BAD_HEADERS = [
  {
    'content-encoding': 'gzip',
    'accept-encoding': '*;q=0',
    'x-forwarded-for': ',, nowhere',
    'if-none-match': '"',
  },
  {authorization: 'Bearer'},
];
const BAD_EDIT_TIMES = [...TIMES.slice(0, 5), 'noon'].map(time => ({
  [EDITED_AT_HEADER]: time,
}));
const BAD_URL_ENDS = [
  '%',
  '%00',
  '/%E0%A4%A',
  '?%=%&limit=1&limit=2&waitS=0&waitS=0',
  `?${'x'.repeat(20_000)}`,
];

const badRequestsTo = (route, own, seed) => {
  const good = () => ROUTES[route](own, () => randomUUID());
  const isRead = route.startsWith('GET');
  const requests = [
    ...inputsOf(route, good()).flatMap(([path, schema], index) =>
      [
        ...edgesOf(schema),
        ...fc.sample(badValue, {seed: seed + index, numRuns: VALUES_PER_FIELD}),
      ].map(value => withValue(good(), path, value)),
    ),
    ...(isRead ? [] : BAD_BODIES).map(([type, text]) =>
      withBody(good(), type, text),
    ),
    ...[...BAD_HEADERS, ...(isRead ? [] : BAD_EDIT_TIMES)].map(headers => ({
      ...good(),
      headers: {...good().headers, ...headers},
    })),
  ].map(request => requestTo(route, request));
  const whole = requestTo(route, good());
  return [
    ...requests,
    ...BAD_URL_ENDS.map(end => ({...whole, url: whole.url + end})),
  ];
};

/** Keeps an earlier request from shielding the route: by a throttle, a live round, or a poll with nothing to bring. */
const clearTheWay = async (route, {api, own}, {data}) => {
  if (/^POST \/(auth|me|support|devices$)/.test(route)) {
    await server.database.query('DELETE FROM throttle_counts');
  }
  if (data?.status === 'live') {
    await api.rounds.end(data.id);
  }
  if (route === 'GET /device-link/commands') {
    await api.commands.create(own.device, {kind: 'start'});
  }
};

const ENDS_THE_SIGN_IN = ['POST /auth/logout', 'POST /me/erase'];

it.each(server.routeTable.map((route, index) => [route, SEED + index * 100]))(
  '%s answers bad input without a 5xx, and refuses in the common form',
  async (route, seed) => {
    const owner = route.startsWith('GET') ? reader : await fullStable(server);
    let {http} = server.as(
      route in DEVICE_ROUTES ? owner.own.secret : owner.token,
    );
    const faults = [];
    let reply = {};
    for (const request of badRequestsTo(route, owner.own, seed)) {
      await clearTheWay(route, owner, reply);
      server.clock.advance(100);
      reply = await http(request);
      const {status, data} = reply;
      if (status === 204 && ENDS_THE_SIGN_IN.includes(route)) {
        ({http} = await server.signUp());
      }
      const isRefusal =
        errorBodySchema.safeParse(data).success &&
        REFUSALS[data.code][0] === status;
      if (status >= 500 || (status >= 400 && !isRefusal)) {
        const {url, params, headers} = request;
        faults.push(
          `${status} ${JSON.stringify([url, params, headers])} ${String(request.data)}`.slice(
            0,
            400,
          ),
        );
      }
    }
    expect(faults).toEqual([]);
  },
);
