import pg from 'pg';

export const DEFAULT_DATABASE_URL =
  'postgres://postgres@127.0.0.1:5432/midmar_dev';

const EXAMPLE =
  'DATABASE_URL=postgres://user:password@127.0.0.1:5432/midmar_dev';
const NO_SUCH_DATABASE = '3D000';
const NOT_ALLOWED = '42501';
const SIGN_IN_REFUSED = /^28/;

type Failure = Error & {code?: string};

const run = async (url: URL, sql: string) => {
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
};

const adviceFor = (
  {code = '', message}: Failure,
  {host}: URL,
  name: string,
) => {
  // With no password to send, node-postgres fails before PostgreSQL can refuse.
  if (SIGN_IN_REFUSED.test(code) || message.startsWith('SASL')) {
    return `PostgreSQL at ${host} refused the user or password. Set ${EXAMPLE}`;
  }
  if (code === NOT_ALLOWED) {
    return `This PostgreSQL user may not create or open "${name}". Create it with that user as its owner, or set DATABASE_URL to another.`;
  }
  return `No PostgreSQL answers at ${host} (${message || code}). Start it, or set ${EXAMPLE}`;
};

/** Creates the database if it is missing. A failure's message says what to do. */
export const ensureDatabase = async (address: string): Promise<void> => {
  const url = URL.parse(address);
  if (!url || url.pathname.length < 2) {
    throw new Error(
      `DATABASE_URL must name a database, with any # / ? in its password percent-encoded, such as ${EXAMPLE}`,
    );
  }
  const name = decodeURI(url.pathname.slice(1));
  try {
    await run(url, 'SELECT 1').catch((error: unknown) => {
      if ((error as Failure).code !== NO_SUCH_DATABASE) {
        throw error;
      }
      return run(
        Object.assign(new URL(url), {pathname: '/postgres'}),
        `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    });
  } catch (cause) {
    throw new Error(adviceFor(cause as Failure, url, name), {cause});
  }
};
