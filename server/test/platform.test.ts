import {Refusal, SERVER_TIME_HEADER} from '@midmar/core';
import {afterAll, describe, expect, it, vi} from 'vitest';
import {openDatabase} from '../src/database/open-database.ts';
import {readSettings} from '../src/index.ts';
import {Throttle} from '../src/platform/throttle.ts';
import {wake, Wakeups} from '../src/platform/wakeups.ts';
import {createTestDatabase, startTestServer} from './support/index.ts';

const server = await startTestServer();
afterAll(server.close);
const {http} = server.as();

describe('settings', () => {
  const DATABASE_URL = 'postgres://localhost/midmar';

  it.each([
    [{}, 'DATABASE_URL'],
    [{DATABASE_URL: 'mysql://localhost'}, 'DATABASE_URL'],
    [{DATABASE_URL: 'postgres://me:a@b/c@localhost/midmar'}, 'percent-encoded'],
    [{DATABASE_URL, SMTP_URL: 'smtp://me:a@b#c@localhost'}, 'percent-encoded'],
    [{DATABASE_URL, PORT: 'eighty'}, 'PORT'],
    [{DATABASE_URL, TRUSTED_PROXIES: 'nginx'}, 'TRUSTED_PROXIES'],
    [{DATABASE_URL, SMTP_URL: 'smtp://localhost'}, 'MAIL_FROM'],
  ])('%j stops the start and names %s', (environment, name) => {
    expect(() => readSettings(environment)).toThrow(name);
  });

  it('needs only DATABASE_URL, and takes an empty setting as absent', () => {
    expect(readSettings({DATABASE_URL, PORT: ''})).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
    });
  });
});

describe('migrations', () => {
  it('agree with the entities', async () => {
    const {upQueries} = await server.database.driver
      .createSchemaBuilder()
      .log();
    expect(upQueries.map(({query}) => query).join(';\n')).toBe('');
  });

  it('of a newer version stop the start', async ({onTestFinished}) => {
    const {database, databaseUrl} = server;
    await database.query(
      `INSERT INTO migrations (timestamp, name) VALUES (9999999999999, 'Next')`,
    );
    onTestFinished(() =>
      database.query(`DELETE FROM migrations WHERE name = 'Next'`),
    );
    await expect(
      openDatabase(readSettings({DATABASE_URL: databaseUrl})),
    ).rejects.toThrow('newer version');
  });

  it('run once when several processes start together', async () => {
    const {url, drop} = await createTestDatabase();
    const opened = await Promise.all(
      [1, 2, 3].map(() => openDatabase(readSettings({DATABASE_URL: url}))),
    );
    expect(await opened[0].query('SELECT name FROM migrations')).toHaveLength(
      opened[0].migrations.length,
    );
    await Promise.all(opened.map(database => database.destroy()));
    await drop();
  });
});

describe('HTTP', () => {
  it.each(['/health/live', '/health/ready'])(
    '%s answers with the server’s time',
    async path => {
      const reply = await http.get(path);
      expect(reply.data).toEqual({status: 'ok'});
      expect(reply.headers[SERVER_TIME_HEADER]).toBe(
        server.clock.date().toISOString(),
      );
    },
  );

  it('refuses an unknown route in the common form', async () => {
    expect(await http.get('/nowhere')).toMatchObject({
      status: 404,
      data: {code: 'not_found'},
    });
  });

  it('describes each route and its reply in OpenAPI', async () => {
    const {data} = await http.get('/openapi.json');
    const operations = Object.values(data.paths).flatMap(Object.values);
    expect(operations).not.toEqual([]);
    expect(
      operations.filter(
        ({responses}) =>
          !Object.keys(responses).some(status => status.startsWith('2')),
      ),
    ).toEqual([]);
    expect(
      data.paths['/health/live'].get.responses[200].content['application/json']
        .schema.required,
    ).toEqual(['status']);
  });
});

describe('wake-ups', () => {
  it('arrive only from a transaction that commits', async () => {
    const heard = [];
    server.app.get(Wakeups).subscribe('owner', nudge => heard.push(nudge?.id));
    const nudge = (manager, id) =>
      wake(manager, [{to: 'owner', nudge: {subject: 'round', id}}]);
    await expect(
      server.database.transaction(async manager => {
        await nudge(manager, 'rolled back');
        throw new Error('no');
      }),
    ).rejects.toThrow('no');
    await server.database.transaction(manager => nudge(manager, 'committed'));
    await vi.waitFor(() => expect(heard).toEqual(['committed']), 10_000);
  });
});

describe('throttle', () => {
  const limit = {name: 'test', tries: 2, perS: 60};
  const throttle = server.app.get(Throttle);

  it('counts refusals and not successes', async () => {
    const attempt = work =>
      throttle
        .countingRefusals(limit, 'subject', work)
        .catch(error => error.body.code);
    const right = async () => 'ok';
    const wrong = () => Promise.reject(new Refusal('wrong_password'));
    const outcomes = [];
    for (const work of [right, right, right, wrong, wrong, right]) {
      outcomes.push(await attempt(work));
    }
    expect(outcomes).toEqual([
      'ok',
      'ok',
      'ok',
      'wrong_password',
      'wrong_password',
      'too_many_requests',
    ]);
  });
});
