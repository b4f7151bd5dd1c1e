import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {expect, it, onTestFinished} from 'vitest';
import {plainImage} from '../support/images.ts';
import {
  clientOf,
  connectTo,
  createTestDatabase,
  fixAt,
  gallop,
  tablesHolding,
  underWay,
} from '../support/index.ts';
import {deploy} from './deployment.ts';

const {database, databaseUrl, start} = await deploy();
const run = promisify(execFile);

const emptyDatabase = async () => {
  const {url, drop} = await createTestDatabase();
  onTestFinished(drop);
  return url;
};

const connected = async url => {
  const connection = await connectTo(url);
  onTestFinished(() => connection.destroy());
  return connection;
};

const tablesOf = async source => {
  const tables = await source.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`,
  );
  return tables.map(({tablename}) => tablename);
};

const contentsOf = async source => {
  const contents = {};
  for (const table of await tablesOf(source)) {
    contents[table] = await source.query(
      `SELECT md5(stored::text) FROM ${table} stored ORDER BY 1`,
    );
  }
  return contents;
};

it('brings back every row from a dump, and the round that was live runs on', async () => {
  const original = await start();
  const stable = await underWay(original, 1, 150);
  const {api, token, t0, report, runners} = stable;
  const [{camel}] = runners;
  await report({
    fixes: [fixAt(t0 - 20 * 86_400_000, 0), ...gallop(t0, {forS: 20})],
  });
  await api.camels.setPhoto(camel.id, await plainImage('tan').png().toBuffer());
  await api.notes.create({camelId: camel.id, rating: 4, text: 'انطلاقة قوية'});
  const photo = await api.camels.photo(camel.id, {});
  const stats = await api.rounds.stats(stable.round.id);
  const racing = await underWay(original, 1, 150);
  const [first, ...rest] = gallop(racing.t0, {forS: 20});
  await racing.report({fixes: [first]});
  await original.stop();

  const folder = await mkdtemp(join(tmpdir(), 'midmar-backup-'));
  onTestFinished(() => rm(folder, {recursive: true}));
  const dump = join(folder, 'midmar.dump');
  const url = await emptyDatabase();
  await run('pg_dump', ['--format=custom', '--file', dump, databaseUrl]);
  await run('pg_restore', [
    '--no-owner',
    '--single-transaction',
    '--dbname',
    url,
    dump,
  ]);

  const copy = await connected(url);
  expect(await tablesHolding(copy, '{')).toEqual(
    expect.arrayContaining(['fixes', 'photos', 'results', 'round_points']),
  );
  expect(await contentsOf(copy)).toEqual(await contentsOf(database));

  const restored = {...(await start(url)), database: copy};
  const owner = clientOf(restored.url, token).api;
  expect(await owner.camels.photo(camel.id, {})).toEqual(photo);
  expect(await owner.rounds.stats(stable.round.id)).toEqual(stats);
  await clientOf(restored.url, racing.runners[0].secret).api.deviceLink.report({
    fixes: rest,
  });
  const newcomer = await underWay(restored, 1, 150);
  await newcomer.report({fixes: gallop(newcomer.t0, {forS: 20})});
  for (const each of [racing, newcomer]) {
    expect(
      await clientOf(restored.url, each.token).api.rounds.stats(each.round.id),
    ).toMatchObject([{finished: true, totalTimeS: expect.closeTo(15, 1)}]);
  }
});

it('migrates down to nothing, and up again to what the entities describe', async () => {
  const fresh = await connected(await emptyDatabase());
  for (let left = fresh.migrations.length; left > 0; left--) {
    await fresh.undoLastMigration();
  }
  expect(await tablesOf(fresh)).toEqual(['migrations']);
  await fresh.runMigrations();
  expect(await fresh.driver.createSchemaBuilder().log()).toMatchObject({
    upQueries: [],
  });
});
