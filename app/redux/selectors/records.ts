import {
  byRunningOrder,
  foldForSearch,
  type Note,
  type PastRun,
  type Round,
} from '@midmar/core';
import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {descending, group, sort} from 'd3-array';
import type {MaybeId, Table} from '../../models/records';
import type {RootState} from '../store/state';
import {createStableSelector} from './stable';
import {
  selectCamelsById,
  selectDevicesById,
  selectNotesById,
  selectRacesById,
  selectRoundsById,
} from './tables';

const NONE: never[] = [];

/** Puts "Tracker 2" before "Tracker 10". `localeCompare` is far too slow on Hermes for 2,000 names. */
const sortKeyOf = weakMapMemoize((name: string) =>
  foldForSearch(name).replace(/\d+/g, digits => digits.padStart(12, '0')),
);

const lookUp =
  <Row>(selectTable: (state: RootState) => Table<Row>) =>
  (state: RootState, id: MaybeId): Row | undefined =>
    id ? selectTable(state)[id] : undefined;

/** By name, without the deleted ones. */
export const selectCamels = createSelector([selectCamelsById], camels =>
  sort(
    Object.values(camels).filter(camel => !camel.deleted),
    camel => sortKeyOf(camel.name),
    camel => camel.createdAt,
  ),
);

/** Also finds a deleted camel: see its `deleted`. */
export const selectCamel = lookUp(selectCamelsById);

/** By name. */
export const selectDevices = createSelector([selectDevicesById], devices =>
  sort(
    Object.values(devices),
    device => sortKeyOf(device.displayName),
    device => device.serial,
  ),
);

export const selectDevice = lookUp(selectDevicesById);

/** Those on the phone, latest first. */
export const selectRaces = createSelector([selectRacesById], races =>
  Object.values(races).sort(
    (a, b) =>
      descending(a.date, b.date) || descending(a.createdAt, b.createdAt),
  ),
);

export const selectRace = lookUp(selectRacesById);

export const selectRound = lookUp(selectRoundsById);

const roundsByRace = createStableSelector([selectRoundsById], rounds =>
  Object.fromEntries(
    group(Object.values(rounds).sort(byRunningOrder), round => round.raceId),
  ),
);

/** In running order. */
export const selectRoundsOfRace = (
  state: RootState,
  raceId: MaybeId,
): Round[] => lookUp(roundsByRace)(state, raceId) ?? NONE;

export const selectLiveRound = createSelector([selectRoundsById], rounds =>
  Object.values(rounds).find(round => round.status === 'live'),
);

export const selectNote = lookUp(selectNotesById);

const notesByCamel = createStableSelector([selectNotesById], notes =>
  Object.fromEntries(
    group(
      Object.values(notes).sort((a, b) => descending(a.createdAt, b.createdAt)),
      note => note.camelId,
    ),
  ),
);

/** Newest first. */
export const selectNotesOfCamel = (
  state: RootState,
  camelId: MaybeId,
): Note[] => lookUp(notesByCamel)(state, camelId) ?? NONE;

const heldResults = (state: RootState) => state.records.results;

/** Winner first. Undefined until the round has finished and they have been loaded. */
export const selectStatsOfRound = (state: RootState, roundId: MaybeId) =>
  lookUp(heldResults)(state, roundId)?.stats;

/** Every run that the phone knows of, newest first: those in its results, and the camels' first pages. */
export const selectCachedRuns = createSelector(
  [
    (state: RootState) => state.records.latestRuns,
    heldResults,
    selectRoundsById,
    selectRacesById,
  ],
  (latestRuns, results, rounds, races): PastRun[] => {
    const fromResults = Object.values(results).flatMap(({id, stats}) => {
      const round = rounds[id];
      const race = round && races[round.raceId];
      if (!race || !round.startedAt) {
        return [];
      }
      const origin = {
        raceId: race.id,
        raceName: race.name,
        raceKind: race.kind,
        roundName: round.name,
        roundDistanceM: round.distanceM,
        startedAt: round.startedAt,
      };
      return stats.map(stat => ({...stat, ...origin}));
    });
    const runs = Object.values(latestRuns).flatMap(page => page.runs);
    return distinctRuns([...fromResults, ...runs]).sort((a, b) =>
      descending(a.startedAt, b.startedAt),
    );
  },
);

export const distinctRuns = (runs: PastRun[]): PastRun[] => [
  ...new Map(runs.map(run => [run.roundId + run.camelId, run])).values(),
];
