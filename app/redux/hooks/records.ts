import type {RaceKind} from '@midmar/core';
import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import type {MaybeId} from '../../models/records';
import {
  selectCamel,
  selectCamels,
  selectDevices,
  selectNotesOfCamel,
  selectRace,
  selectRaces,
  selectRound,
  selectStatsOfRound,
} from '../selectors';
import {readsApi} from '../slices/readsApi';
import {useAppSelector} from './store';
import {usePagedRead, useRead, type ReadOptions} from './useRead';
import {useServerId} from './useServerId';

// Each gives what the phone holds at once, and refreshes it. Without an id, nothing is asked for.

/** By name. It refreshes the devices too. */
export const useCamels = () =>
  useRead(readsApi.useCamelsQuery(undefined), useAppSelector(selectCamels));

/** Loads the camels only if one of these was added on another phone. */
export const useMissingCamels = (camelIds: readonly string[] = []): void => {
  const isMissing = useAppSelector(state =>
    camelIds.some(id => !selectCamel(state, id)),
  );
  useRead(readsApi.useCamelsQuery(isMissing ? undefined : skipToken), null);
};

/** By name. */
export const useDevices = (options?: Pick<ReadOptions, 'pollMs'>) =>
  useRead(
    readsApi.useDevicesQuery(undefined),
    useAppSelector(selectDevices),
    options,
  );

/** All of them, newest first. It refreshes the camel too. */
export const useCamelNotes = (camelId: MaybeId) =>
  useRead(
    readsApi.useCamelNotesQuery(useServerId(camelId)),
    useAppSelector(state => selectNotesOfCamel(state, camelId)),
  );

/** Latest first, each with its rounds in `selectRoundsOfRace`. */
export const useRaces = (kind?: RaceKind) => {
  const query = readsApi.useRacesInfiniteQuery(kind);
  const held = useAppSelector(selectRaces);
  // Older cached races wait for their page, or the list would have gaps. Offline, all are shown.
  const since = query.isError
    ? null
    : query.currentData?.pages.at(-1)?.reachesBackTo;
  const races = useMemo(
    () =>
      held.filter(
        race => (!kind || race.kind === kind) && race.date >= (since ?? ''),
      ),
    [held, kind, since],
  );
  return usePagedRead(query, races);
};

/** One race, however old, with its rounds in `selectRoundsOfRace`. */
export const useRace = (raceId: MaybeId) =>
  useRead(
    readsApi.useRaceQuery(useServerId(raceId)),
    useAppSelector(state => selectRace(state, raceId)),
  );

/** One round, however old. It loads the round's race and results too. */
export const useRound = (roundId: MaybeId) =>
  useRead(
    readsApi.useRoundQuery(useServerId(roundId)),
    useAppSelector(state => selectRound(state, roundId)),
  );

/** Winner first, and undefined unless the round has finished. It loads the round and its race too. */
export const useRoundStats = (roundId: MaybeId) =>
  useRead(
    readsApi.useRoundQuery(useServerId(roundId)),
    useAppSelector(state => selectStatsOfRound(state, roundId)),
  );
