import {randomUUID} from 'node:crypto';
import {countBy, range} from 'es-toolkit';
import {afterAll, describe, expect, it} from 'vitest';
import {ACCOUNT_LIMITS} from '../src/auth/limits.ts';
import {Throttle} from '../src/platform/throttle.ts';
import {
  outcomeOf,
  startTestServer,
  tablesHolding,
  TEST_PASSWORD,
} from './support/index.ts';

const server = await startTestServer();
afterAll(server.close);
const {auth} = server.as().api;

const from = address => server.from(address).api.auth;
const signIn = (address, email, password = TEST_PASSWORD) =>
  outcomeOf(from(address).login({email, password}));
const guess = async (address, email, count) =>
  countBy(
    await Promise.all(range(count).map(() => signIn(address, email, 'wrong'))),
    outcome => outcome,
  );
const spendAllButOne = async (limit, subject) => {
  for (let tries = 1; tries < limit.tries; tries++) {
    await server.app.get(Throttle).spend(limit, subject);
  }
};

describe('registering', () => {
  it('gives a token and an account with the defaults', async () => {
    const {token, user} = await auth.register({
      email: ' Salem@Example.com ',
      password: '12345678',
    });
    expect(user).toEqual({
      id: expect.any(String),
      email: 'salem@example.com',
      displayName: 'salem',
      language: 'en',
      speedUnit: 'kmh',
      notifyRoundStart: true,
      notifyRoundEnd: true,
      notifyLowBattery: true,
      pushTokens: [],
      createdAt: server.clock.date().toISOString(),
    });
    expect(await server.as(token).api.me.get()).toEqual(user);
  });

  it('makes one account from simultaneous tries with one address', async () => {
    const outcomes = await Promise.all(
      ['twice@example.com', 'TWICE@example.com'].map(email =>
        outcomeOf(auth.register({email, password: TEST_PASSWORD})),
      ),
    );
    expect(outcomes.sort()).toEqual(['email_taken', 'ok']);
  });

  it('makes a name from a long address that the settings form accepts', async () => {
    const {token, user} = await auth.register({
      email: `${'a'.repeat(64)}@example.com`,
      password: TEST_PASSWORD,
    });
    const {displayName} = user;
    expect(await server.as(token).api.me.update({displayName})).toEqual(user);
  });

  it.each([
    [
      {password: '1234567'},
      {field: 'password', problem: 'too_short', limit: 8},
    ],
    [{password: 'x'.repeat(257)}, {field: 'password', problem: 'too_long'}],
    [{email: 'refused@'}, {field: 'email', problem: 'not_an_email'}],
    [{email: 'refused@example.com\r\nBcc: a@example.com'}, {field: 'email'}],
    [{language: 'fr'}, {field: 'language', problem: 'invalid'}],
  ])(
    'refuses bad input %$ by name, and stores nothing',
    async (bad, problem) => {
      await expect(
        auth.register({
          email: 'refused@example.com',
          password: TEST_PASSWORD,
          ...bad,
        }),
      ).rejects.toMatchObject({status: 400, fields: [problem]});
      expect(await tablesHolding(server.database, 'refused@')).toEqual([]);
    },
  );

  it('stores the password as argon2id, and neither it nor the token in clear', async () => {
    const {token} = await server.signUp();
    const {database} = server;
    expect(await tablesHolding(database, '$argon2id$')).toEqual(['users']);
    expect(await tablesHolding(database, TEST_PASSWORD, token)).toEqual([]);
    expect(server.logs.join()).not.toContain(TEST_PASSWORD);
  });

  it('is limited by address', async () => {
    const register = address =>
      outcomeOf(
        from(address).register({
          email: `${randomUUID()}@example.com`,
          password: TEST_PASSWORD,
        }),
      );
    await spendAllButOne(ACCOUNT_LIMITS.registrationsByAddress, '192.0.2.1');
    expect(await register('192.0.2.1')).toBe('ok');
    expect(await register('192.0.2.1')).toBe('too_many_requests');
    expect(await register('192.0.2.2')).toBe('ok');
  });
});

describe('signing in', () => {
  const {byAddress, byPair, byAccount} = ACCOUNT_LIMITS.failedSignIns;

  it('takes the address however it is typed', async () => {
    const {email, user, token} = await server.signUp();
    const signedIn = await auth.login({
      email: `\u200f ${email.toUpperCase()} `,
      password: TEST_PASSWORD,
    });
    expect(signedIn.user).toEqual(user);
    expect(signedIn.token).not.toBe(token);
  });

  it('answers and limits an unknown account as it does a wrong password', async () => {
    const {email} = await server.signUp();
    for (const account of [email, 'nobody@example.com']) {
      expect(await guess('192.0.2.10', account, byPair.tries + 5)).toEqual({
        wrong_credentials: byPair.tries,
        too_many_requests: 5,
      });
    }
  });

  it('shuts out a stranger’s address and not the owner', async () => {
    const {email} = await server.signUp();
    await guess('192.0.2.11', email, byAccount.tries + 5);
    await expect(
      from('192.0.2.11').login({email, password: TEST_PASSWORD}),
    ).rejects.toMatchObject({
      status: 429,
      headers: {'retry-after': expect.stringMatching(/^\d+$/)},
    });
    expect(await signIn('192.0.2.12', email)).toBe('ok');
  });

  it.each([
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', '2001:db8:0:2::1'],
    ['::ffff:192.0.2.13', '192.0.2.13', '::ffff:192.0.2.14'],
  ])('counts %s with %s and apart from %s', async (first, same, other) => {
    const {email} = await server.signUp();
    await guess(first, email, byPair.tries);
    expect(await signIn(same, email)).toBe('too_many_requests');
    expect(await signIn(other, email)).toBe('ok');
  });

  it('limits guesses at one account from many addresses', async () => {
    const {email} = await server.signUp();
    for (const host of range(byAccount.tries / byPair.tries)) {
      await guess(`198.51.100.${host}`, email, byPair.tries);
    }
    expect(await guess('198.51.100.99', email, 1)).toEqual({
      too_many_requests: 1,
    });
  });

  it('limits guesses at many accounts from one address', async () => {
    await spendAllButOne(byAddress, '192.0.2.20');
    expect(await signIn('192.0.2.20', 'a@example.com')).toBe(
      'wrong_credentials',
    );
    expect(await signIn('192.0.2.20', 'b@example.com')).toBe(
      'too_many_requests',
    );
  });

  it('is open again at once after a burst of right passwords', async () => {
    const {email} = await server.signUp();
    await Promise.all(
      range(byPair.tries * 4).map(() => signIn('192.0.2.21', email)),
    );
    expect(await signIn('192.0.2.21', email)).toBe('ok');
  });
});
