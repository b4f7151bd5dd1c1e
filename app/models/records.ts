import type {
  Camel,
  CamelForm,
  Device,
  Note,
  PastRun,
  Race,
  Round,
  RoundStat,
  User,
} from '@midmar/core';

/** What each table of the cache holds. */
export interface Rows {
  camels: Camel;
  devices: Device;
  /** A race is always cached with all its rounds. */
  races: Race;
  rounds: Round;
  notes: Note;
  /** By round. */
  results: {id: string; stats: RoundStat[]};
  /** By camel. */
  forms: {id: string; form: CamelForm};
  /** By camel: the first page of its past runs. */
  latestRuns: {id: string; runs: PastRun[]};
}

export type TableName = keyof Rows;
export type Table<Row> = Readonly<Record<string, Row>>;
export type Tables = {[Name in TableName]: Table<Rows[Name]>};

export interface TableUpdate<Row> {
  put?: Row[];
  drop?: string[];
}

/** What a reply from the server changes in the cache. */
export type RecordUpdate = {
  [Name in TableName]?: TableUpdate<Rows[Name]>;
} & {user?: User};

export type MaybeId = string | null | undefined;
