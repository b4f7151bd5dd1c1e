import {differenceBy} from 'es-toolkit';
import {DataSource, MigrationExecutor} from 'typeorm';
import {unusableSetting, type Settings} from '../platform/settings.ts';
import {ENTITIES} from './entities.ts';
import {MIGRATIONS} from './migrations/index.ts';
import {LONGEST_SILENCE_MS} from './silence.ts';

const CONNECT_WITHIN_MS = 10_000;

/** The lock lets several processes start at once: one migrates and the others wait. */
const migrate = (database: DataSource) =>
  database.transaction(async manager => {
    await manager.query(
      `SELECT pg_advisory_xact_lock(hashtext('midmar migrations'))`,
    );
    const executor = new MigrationExecutor(database, manager.queryRunner);
    const [unknown] = differenceBy(
      await executor.getExecutedMigrations(),
      MIGRATIONS,
      ({name}) => name,
    );
    if (unknown) {
      throw new Error(
        `DATABASE_URL: belongs to a newer version (it has the migration ${unknown.name})`,
      );
    }
    await executor.executePendingMigrations();
  });

const connect = async (settings: Settings) =>
  new DataSource({
    type: 'postgres',
    url: settings.DATABASE_URL,
    applicationName: 'midmar',
    poolSize: settings.DATABASE_POOL_SIZE,
    connectTimeoutMS: CONNECT_WITHIN_MS,
    extra: {
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECT_WITHIN_MS,
      // Lets a batch of reports send a statement before the last is answered.
      pipeline: true,
      // Frees the locks of a process that froze or lost its network.
      idle_in_transaction_session_timeout: LONGEST_SILENCE_MS,
    },
    installExtensions: false,
    entities: ENTITIES,
    migrations: MIGRATIONS,
  }).initialize();

/** Connects and brings the schema up to date. */
export const openDatabase = async (settings: Settings): Promise<DataSource> => {
  const database = await connect(settings).catch((error: unknown) => {
    throw unusableSetting('DATABASE_URL', error);
  });
  try {
    await migrate(database);
  } catch (error) {
    await database.destroy();
    throw error;
  }
  return database;
};
