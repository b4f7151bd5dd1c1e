import type {Socket} from 'node:net';
import type {Duplex} from 'node:stream';
import type {Pool, PoolClient} from 'pg';
import type {DataSource, Driver, EntityManager} from 'typeorm';

/** How long either end of a connection in use waits for the other. */
export const LONGEST_SILENCE_MS = 20_000;

const socketOf = (client: PoolClient) =>
  client.connection.stream as Duplex & Pick<Socket, 'setTimeout'>;

/**
 * A host that vanishes closes nothing, so its connections would fill the pool. The driver's
 * own `query_timeout` is no cure: TypeORM would put the dead connection back.
 */
export const dropSilentConnections = (database: DataSource): void => {
  const pool = (database.driver as Driver & {master: Pool}).master;
  function drop(this: Socket) {
    this.destroy();
  }
  pool.on('acquire', client =>
    socketOf(client).setTimeout(LONGEST_SILENCE_MS, drop),
  );
  pool.on('release', (_error, client) => socketOf(client).setTimeout(0, drop));
};

/** For a transaction with a statement that may rightly take minutes. */
export const allowSilence = async (
  transaction: EntityManager,
): Promise<void> => {
  socketOf((await transaction.queryRunner?.connect()) as PoolClient).setTimeout(
    0,
  );
};
