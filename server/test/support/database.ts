import {randomBytes} from 'node:crypto';
import pg from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/postgres';

const urlOf = (name: string) =>
  Object.assign(new URL(SERVER_URL), {pathname: `/${name}`}).href;

/** Runs a statement from outside any test database. */
export const administer = async (sql: string, parameters: unknown[] = []) => {
  const client = new pg.Client(urlOf('postgres'));
  await client.connect();
  try {
    return await client.query(sql, parameters);
  } finally {
    await client.end();
  }
};

/** An empty database of its own, on the PostgreSQL server that DATABASE_URL names. */
export const createTestDatabase = async () => {
  const name = `midmar_test_${randomBytes(6).toString('hex')}`;
  await administer(
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
  );
  return {
    name,
    url: urlOf(name),
    drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
};
