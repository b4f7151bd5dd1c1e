import {execFile} from 'node:child_process';
import {dirname, join} from 'node:path';
import {afterAll, describe, expect, inject, it} from 'vitest';
import {
  createTestDatabase,
  fitStable,
  liveRound,
  outcomeOf,
  startTestServer,
} from './support/index.ts';

const script = join(dirname(inject('serverEntry').at(-1)), 'admin.js');
const server = await startTestServer();
afterAll(server.close);

const adminOn = (DATABASE_URL, ...words) =>
  new Promise(resolve =>
    execFile(
      process.execPath,
      [script, ...words],
      {env: {...process.env, DATABASE_URL}},
      (error, stdout, stderr) =>
        resolve({code: error?.code ?? 0, stdout, stderr}),
    ),
  );
const admin = (...words) => adminOn(server.databaseUrl, ...words);
const jsonOf = async (...words) =>
  JSON.parse((await admin(...words, '--json')).stdout);
const failure = cause => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^error: .*${cause}.*\n$`)),
});
const reportWith = secret =>
  outcomeOf(server.as(secret).api.deviceLink.report({}));

describe('provision', () => {
  it('prints units that can be claimed and can report', async () => {
    const units = await jsonOf('provision', '--type', 'robot', '--count', '5');
    expect(new Set(units.map(({serial}) => serial)).size).toBe(5);
    expect(Object.keys(units[4])).toEqual(['serial', 'type', 'secret']);
    const {api} = await server.signUp();
    expect((await api.devices.create(units[4])).type).toBe('robot');
    expect(await reportWith(units[4].secret)).toBe('ok');
  });

  it('migrates an empty database, and takes given serials all or none', async () => {
    const {url, drop} = await createTestDatabase();
    const provision = (...serials) =>
      adminOn(url, 'provision', '--type', 'trackerB', '--serial', ...serials);
    const runs = [
      await provision('ab-12 ٣'),
      await provision('NEW1', 'AB123'),
      await provision('NEW1'),
    ];
    await drop();
    expect(runs).toMatchObject([
      {stdout: expect.stringMatching(/^AB123 +trackerB +\w+\n$/)},
      failure('AB123'),
      {code: 0},
    ]);
  });

  it.each([
    ['--type phone', 'trackerBPlus'],
    ['--type robot --count 0', 'whole number'],
    ['--type robot --serial A1 a-1', 'twice'],
    ['--type robot --serial A1,A2', 'letters and digits'],
    ['--type robot --serial A1 --count 2', 'cannot be used with'],
  ])('refuses %s in one line', async (words, cause) => {
    expect(await admin('provision', ...words.split(' '))).toEqual(
      failure(cause),
    );
  });

  it('names a missing DATABASE_URL', async () => {
    expect(await adminOn('', 'provision', '--type', 'robot')).toEqual(
      failure('DATABASE_URL'),
    );
  });
});

describe('rotate-secret', () => {
  it('ends the old secret and keeps the device', async () => {
    const {api, runners} = await fitStable(server);
    const [{device, secret}] = runners;
    const unit = await jsonOf('rotate-secret', device.serial.toLowerCase());
    expect(await reportWith(secret)).toBe('unauthorized');
    expect(await reportWith(unit.secret)).toBe('ok');
    expect((await api.devices.get(device.id)).online).toBe(true);
  });
});

describe('release', () => {
  it('frees a unit for another owner, once its round is over', async () => {
    const stable = await fitStable(server);
    const {serial} = stable.runners[0].device;
    const round = await liveRound(stable);
    expect(await admin('release', serial)).toEqual(failure('live round'));
    await stable.api.rounds.end(round.id);
    expect(await jsonOf('release', serial)).toEqual({serial, released: true});
    const buyer = await server.signUp();
    expect(await outcomeOf(buyer.api.devices.create({serial}))).toBe('ok');
  });

  it('says so if the serial is unknown', async () => {
    expect(await admin('release', 'NOSUCH')).toEqual(
      failure('Device not found'),
    );
  });
});

describe('support', () => {
  it('lists messages, with nothing in them that a terminal would obey', async () => {
    const {api, email} = await server.signUp();
    const text = 'الجهاز لا يعمل\nsecond\u202e line';
    await api.support.create({text, appVersion: '1.0.0'});
    expect((await admin('support')).stdout.split('\n')).toEqual([
      `${server.clock.date().toISOString()}  ${email}  1.0.0`,
      '    الجهاز لا يعمل',
      '    second\\u202e line',
      '',
    ]);
    expect(await jsonOf('support')).toMatchObject([{email, text}]);
  });
});
