import {once} from 'node:events';
import {createServer, request} from 'node:http';
import {connect} from 'node:net';
import {MAX_PHOTO_BYTES} from '@midmar/core';
import {noop, range} from 'es-toolkit';
import {afterAll, describe, expect, it, onTestFinished} from 'vitest';
import {ACCOUNT_LIMITS} from '../../src/auth/limits.ts';
import {
  clientOf,
  draftRound,
  fitStable,
  outcomeOf,
  startTestServer,
} from '../support/index.ts';

const server = await startTestServer();
afterAll(server.close);

describe('a JSON content type with no body', () => {
  it('is taken wherever no body is needed, and named as missing elsewhere', async () => {
    const stable = await fitStable(server);
    const {id} = await draftRound(stable);
    const headers = {
      authorization: `Bearer ${stable.token}`,
      'content-type': 'application/json',
    };
    const statuses = [];
    for (const [method, path] of [
      ['POST', `/rounds/${id}/start`],
      ['POST', `/rounds/${id}/end`],
      ['DELETE', `/camels/${stable.runners[0].camel.id}`],
      ['POST', '/camels'],
    ]) {
      statuses.push((await fetch(server.url + path, {method, headers})).status);
    }
    expect(statuses).toEqual([200, 200, 204, 400]);
  });
});

it('reads an oversized body to its end, so that a proxy gets the 413 and keeps the server', async () => {
  const socket = connect(
    server.app.getHttpServer().address().port,
    '127.0.0.1',
  );
  const body = ' '.repeat(4_000_000);
  socket.write(
    `POST /device-link/reports HTTP/1.1\r\nhost: midmar\r\ncontent-type: application/json\r\ncontent-length: ${body.length}\r\n\r\n${body}` +
      'GET /health/live HTTP/1.1\r\nhost: midmar\r\nconnection: close\r\n\r\n',
  );
  const said = (await socket.toArray()).join('');
  expect(said.match(/HTTP\/1.1 \d+/g)).toEqual([
    'HTTP/1.1 413',
    'HTTP/1.1 200',
  ]);
});

describe('a body that never ends', () => {
  /** Goes on sending the chunk, and gives all that the server said before it hung up. */
  const sendForEver = async (path, type, chunk) => {
    const {token, runners} = await fitStable(server);
    const listener = server.app.getHttpServer();
    const {requestTimeout, headersTimeout} = listener;
    expect([requestTimeout, headersTimeout]).toEqual([60_000, 20_000]);
    Object.assign(listener, {requestTimeout: 1500, headersTimeout: 1500});
    onTestFinished(
      () => void Object.assign(listener, {requestTimeout, headersTimeout}),
    );

    const socket = connect(listener.address().port, '127.0.0.1');
    let said = '';
    socket.on('data', part => (said += part)).on('error', noop);
    socket.write(
      `PUT /camels/${runners[0].camel.id}${path} HTTP/1.1\r\nhost: midmar\r\nauthorization: Bearer ${token}\r\n` +
        `content-type: ${type}\r\ntransfer-encoding: chunked\r\n\r\n`,
    );
    const send = text =>
      socket.write(`${text.length.toString(16)}\r\n${text}\r\n`);
    send(chunk);
    const drip = setInterval(send, 50, ' ');
    await new Promise(resolve => socket.once('close', resolve));
    clearInterval(drip);
    return said;
  };

  it.each([
    ['slow JSON', 'unavailable', '', 'application/json', 1],
    ['a slow photo', 'unavailable', '/photo', 'image/png', 1],
    ['oversized JSON', 'too_large', '', 'application/json', 256 * 1024 + 1],
    [
      'an oversized photo',
      'too_large',
      '/photo',
      'image/png',
      MAX_PHOTO_BYTES + 1,
    ],
  ])('is cut off: %s as %s', async (_, code, path, type, bytes) => {
    expect(await sendForEver(path, type, ' '.repeat(bytes))).toContain(
      `{"code":"${code}","message":`,
    );
    expect(server.logs.join()).not.toContain('"level":50');
  });
});

describe('a limit by address', () => {
  const {tries} = ACCOUNT_LIMITS.resetMails.byPair;
  const allowedThenRefused = [
    ...range(tries).map(() => 'ok'),
    'too_many_requests',
  ];

  /** A reverse proxy that sees its client at this address, and adds it to whatever the client claimed. */
  const proxyFor = async address => {
    const proxy = createServer((inward, outward) => {
      const chain = [inward.headers['x-forwarded-for'] ?? [], address].flat();
      const headers = {...inward.headers, 'x-forwarded-for': chain.join(', ')};
      inward.pipe(
        request(
          server.url + inward.url,
          {method: inward.method, headers},
          reply =>
            reply.pipe(outward.writeHead(reply.statusCode, reply.headers)),
        ),
      );
    }).listen(0, '127.0.0.1');
    onTestFinished(() => void proxy.close());
    await once(proxy, 'listening');
    return `http://127.0.0.1:${proxy.address().port}`;
  };

  const askClaimingNewAddresses = async (url, email) => {
    const outcomes = [];
    for (const turn of range(tries + 1)) {
      const claimed = `198.51.100.${turn}`;
      const {api} = clientOf(url, undefined, {
        'x-forwarded-for': `${claimed}, 127.0.0.1`,
        'x-real-ip': claimed,
        forwarded: `for=${claimed}`,
      });
      outcomes.push(await outcomeOf(api.auth.forgot({email})));
    }
    return outcomes;
  };

  it('counts each client behind a proxy apart, whatever address it claims', async () => {
    for (const address of ['203.0.113.1', '203.0.113.2']) {
      expect(
        await askClaimingNewAddresses(
          await proxyFor(address),
          'proxied@example.com',
        ),
      ).toEqual(allowedThenRefused);
    }
  });

  it('believes no address from a sender that is not a trusted proxy', async () => {
    const exposed = await startTestServer({TRUSTED_PROXIES: '192.0.2.1'});
    onTestFinished(exposed.close);
    expect(
      await askClaimingNewAddresses(exposed.url, 'direct@example.com'),
    ).toEqual(allowedThenRefused);
  });
});
