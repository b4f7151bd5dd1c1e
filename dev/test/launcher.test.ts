import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {clientOf, createTestDatabase} from '@midmar/server/testing';
import {expect, onTestFinished, test} from 'vitest';

const runDev = (settings, ...options) => {
  const npm = spawn('npm', ['run', '-s', 'dev', '--', ...options], {
    cwd: new URL('../..', import.meta.url),
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      PORT: '0',
      PREVIEW_PORT: '0',
      ...settings,
    },
  });
  let output = '';
  npm.stdout.on('data', text => (output += text));
  npm.stderr.on('data', text => (output += text));
  onTestFinished(() => npm.kill());
  // The pipes close only when the last process that holds them has gone.
  return {npm, output: () => output, ended: once(npm, 'close')};
};

const listen = async onConnection => {
  const server = createServer(onConnection).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
  return server.address().port;
};

const databaseAt = port => ({
  DATABASE_URL: `postgres://postgres@127.0.0.1:${port}/midmar_dev`,
});

const complaintOf = async (...how) => {
  const dev = runDev(...how);
  const [status] = await dev.ended;
  expect(status).toBe(1);
  expect(dev.output().trim()).not.toContain('\n');
  return dev.output();
};

test('it creates its database, prints a login that works, and stops with npm', async () => {
  const database = await createTestDatabase();
  await database.drop();
  const dev = runDev({DATABASE_URL: database.url});
  onTestFinished(database.drop);
  await expect.poll(dev.output, {timeout: 110_000}).toContain('Ctrl-C');
  const printed = label =>
    new RegExp(`  ${label} +(\\S+)`).exec(dev.output())[1];

  const page = await fetch(printed('Open'));
  const url = `${printed('Open')}api`;
  const {token} = await clientOf(url).api.auth.login({
    email: printed('E-mail'),
    password: printed('Password'),
  });

  expect(await page.text()).toContain('<title>Midmar</title>');
  expect(
    await clientOf(url, token).api.devices.create({serial: printed('To pair')}),
  ).toMatchObject({type: 'trackerB'});

  dev.npm.kill('SIGTERM');
  await dev.ended;
});

test('with no PostgreSQL it says what to do', async () => {
  const port = await listen(socket => socket.destroy());

  expect(await complaintOf(databaseAt(port))).toMatch(
    /No PostgreSQL answers at .* Start it, or set DATABASE_URL/,
  );
});

test('asked for a password, it says how to give one', async () => {
  const askForScram = 'R\0\0\0\x17\0\0\0\nSCRAM-SHA-256\0\0';
  const challenge = 'R\0\0\0\x08\0\0\0\x0b';
  const replies = [askForScram, challenge];
  const port = await listen(socket =>
    socket.on('data', () =>
      replies.length > 0 ? socket.write(replies.shift()) : socket.end(),
    ),
  );

  expect(await complaintOf(databaseAt(port))).toMatch(
    /refused the user or password. Set DATABASE_URL=postgres:\/\/user:password@/,
  );
});

test.each(['PORT', 'PREVIEW_PORT'])(
  'with %s taken it names the setting',
  async setting => {
    const port = await listen(socket => socket.destroy());

    expect(await complaintOf({...databaseAt(port), [setting]: port})).toContain(
      `Port ${port} is taken. Stop what is using it, or set ${setting} to`,
    );
  },
);

test('a track that is no recording is refused before anything starts', async () => {
  const port = await listen(socket => socket.destroy());

  expect(
    await complaintOf(databaseAt(port), '--track', 'package.json'),
  ).toContain('columns t, lat and lng');
});
