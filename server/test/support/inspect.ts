import type {ErrorBody} from '@midmar/core';
import type {DataSource} from 'typeorm';

/** `ok`, or the code that the call was refused with. */
export const outcomeOf = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'ok',
    (refusal: unknown) => (refusal as ErrorBody).code,
  );

/** Reads every table, and names those in which any of the texts stands in any column. */
export const tablesHolding = async (
  database: DataSource,
  ...texts: string[]
): Promise<string[]> => {
  const tables = await database.query<{name: string}[]>(
    `SELECT relname AS name FROM pg_class
     WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p') AND NOT relispartition`,
  );
  const searches = tables.map(
    ({name}) =>
      `SELECT '${name}' AS name FROM "${name}" stored, unnest($1::text[]) wanted
       WHERE strpos(to_jsonb(stored)::text, wanted) > 0`,
  );
  const holding = await database.query<{name: string}[]>(
    `${searches.join(' UNION ')} ORDER BY name`,
    [texts],
  );
  return holding.map(({name}) => name);
};
