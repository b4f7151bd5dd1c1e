import type {DistanceForm} from '@midmar/core';
import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {descending, group, sort, sum} from 'd3-array';
import type {Rows, Table, TableName, Tables} from '../../models/records';

/** 5.4 MB in all, which leaves room for the queue under Android's 6 MB. */
const BUDGET_BYTES = {
  camels: 1_600_000,
  /** Devices also get what the camels leave. */
  devices: 500_000,
  racesWithRounds: 600_000,
  notes: 600_000,
  results: 1_300_000,
  forms: 600_000,
  latestRuns: 200_000,
};

const sizes = new WeakMap<object, number>();

/** In UTF-8, where Arabic takes two bytes a letter and nothing takes more than three. */
const bytesOf = (row: object): number => {
  let bytes = sizes.get(row);
  if (bytes === undefined) {
    const json = JSON.stringify(row);
    const wide = json.replace(/[ -~]+/g, '');
    bytes =
      json.length + wide.length + wide.replace(/[\u0080-\u07ff]+/g, '').length;
    sizes.set(row, bytes);
  }
  return bytes;
};

const latestWithin = <Row extends object>(
  table: Table<Row> | Row[],
  budgetBytes: number,
  timeOf: (row: Row) => string | null | undefined,
  sizeOf: (row: Row) => number = bytesOf,
): Row[] => {
  let leftBytes = budgetBytes;
  return sort(Object.values(table), (a, b) =>
    descending(timeOf(a) ?? '', timeOf(b) ?? ''),
  ).filter(row => leftBytes >= 0 && (leftBytes -= sizeOf(row)) >= 0);
};

const latestOf = <Name extends TableName & keyof typeof BUDGET_BYTES>(
  name: Name,
  timeOf: (row: Rows[Name]) => string | null | undefined,
): ((tables: Tables) => Rows[Name][]) =>
  createSelector([(tables: Tables): Table<Rows[Name]> => tables[name]], table =>
    latestWithin(table, BUDGET_BYTES[name], timeOf),
  );

const camels = latestOf('camels', camel =>
  camel.deleted ? null : camel.updatedAt,
);

const devices = createSelector(
  [(tables: Tables) => tables.devices, camels],
  (allDevices, keptCamels) =>
    latestWithin(
      allDevices,
      BUDGET_BYTES.devices + BUDGET_BYTES.camels - sum(keptCamels, bytesOf),
      device => device.lastSeenAt,
    ),
);

const roundsTable = (tables: Tables) => tables.rounds;

const racesWithRounds = createSelector(
  [(tables: Tables) => tables.races, roundsTable],
  (allRaces, allRounds) => {
    const byRace = group(Object.values(allRounds), round => round.raceId);
    const roundsOf = ({id}: {id: string}) => byRace.get(id) ?? [];
    const races = latestWithin(
      allRaces,
      BUDGET_BYTES.racesWithRounds,
      race => race.date,
      race => sum([race, ...roundsOf(race)], bytesOf),
    );
    return {races, rounds: races.flatMap(roundsOf)};
  },
);

const STORED_TREND_RUNS = 4;

/** Trends are most of a form. With them cut short, a whole stable's bests fit. */
const shortened = weakMapMemoize(({id, form}: Rows['forms']) => {
  const cut = ({best, trend}: DistanceForm['running']) => ({
    best,
    trend: trend.slice(-STORED_TREND_RUNS),
  });
  const distances = form.distances.map(each => ({
    ...each,
    running: cut(each.running),
    elapsed: cut(each.elapsed),
  }));
  return {id, form: {...form, distances}};
});

/** For each table, the rows worth their place on the phone: the latest that fit. */
export const ROWS_TO_KEEP: {
  [Name in TableName]: (tables: Tables) => Rows[Name][];
} = {
  camels,
  devices,
  races: tables => racesWithRounds(tables).races,
  rounds: tables => racesWithRounds(tables).rounds,
  notes: latestOf('notes', note => note.createdAt),
  results: createSelector(
    [(tables: Tables) => tables.results, roundsTable],
    (results, rounds) =>
      latestWithin(
        results,
        BUDGET_BYTES.results,
        ({id}) => rounds[id]?.startedAt,
      ),
  ),
  forms: createSelector([(tables: Tables) => tables.forms], forms =>
    latestWithin(
      Object.values(forms).map(row => shortened(row)),
      BUDGET_BYTES.forms,
      ({form}) => form.lastRunAt,
    ),
  ),
  latestRuns: latestOf('latestRuns', ({runs}) => runs[0]?.startedAt),
};
