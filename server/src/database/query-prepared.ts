import {memoize} from 'es-toolkit';
import type {PoolClient, QueryResultRow} from 'pg';
import type {EntityManager} from 'typeorm';
import {digestOf} from '../platform/secrets.ts';

const nameOf = memoize(digestOf);

/**
 * For a constant statement that runs so often that planning it would cost more than
 * running it. TypeORM names no statement, so this uses its transaction's connection.
 */
export const queryPrepared = async <Row extends QueryResultRow>(
  transaction: EntityManager,
  text: string,
  values: unknown[],
): Promise<Row[]> => {
  const client = (await transaction.queryRunner?.connect()) as PoolClient;
  const {rows} = await client.query<Row>({name: nameOf(text), text, values});
  return rows;
};
