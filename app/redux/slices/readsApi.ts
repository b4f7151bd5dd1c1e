import type {RacedDistance, RaceKind, RunsQuery, TimeBasis} from '@midmar/core';
import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import {failureOf, type Failure} from '../../models/failure';
import type {AppDispatch} from '../store/thunk';
import * as history from '../sync/loadHistory';
import * as races from '../sync/loadRaces';
import * as stable from '../sync/loadStable';
import {asUser, type UserScope} from '../sync/userScope';

export type RunsFilter = Omit<RunsQuery, 'limit' | 'offset'>;

export interface RankingFilter {
  distanceM: number;
  basis?: TimeBasis;
}

/** `results` are read again when a round starts or ends, `devices` when a device answers a command. */
const TAGS = ['results', 'devices'] as const;

const reading = <Arg, T>(
  read: (scope: UserScope, arg: Arg) => Promise<T>,
  ...providesTags: (typeof TAGS)[number][]
) => ({
  providesTags,
  queryFn: (
    arg: Arg,
    {dispatch}: {dispatch: unknown},
  ): Promise<{data: T} | {error: Failure}> =>
    (dispatch as AppDispatch)(asUser(scope => read(scope, arg))).then(
      data => ({data}),
      (error: unknown) => ({error: failureOf(error)}),
    ),
});

/** For a read that fills the cache, and has only its status here. */
const caching = <Arg = undefined>(
  load: (scope: UserScope, arg: Arg) => Promise<unknown>,
  ...tags: (typeof TAGS)[number][]
) => reading((scope, arg: Arg) => load(scope, arg).then(() => null), ...tags);

interface Page<Filter> {
  queryArg: Filter;
  pageParam: number;
}

/** Every read from the server, with its status. Screens use it through the hooks. */
export const readsApi = createApi({
  reducerPath: 'reads',
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: build => ({
    camels: build.query(caching(stable.loadCamels)),
    devices: build.query(caching(stable.loadDevices, 'devices')),
    camelNotes: build.query(caching(stable.loadCamelNotes)),
    race: build.query(caching(races.loadRace)),
    round: build.query(caching(races.loadRound, 'results')),
    races: build.infiniteQuery<races.RacesPage, RaceKind | undefined, number>({
      ...reading((scope, {queryArg, pageParam}: Page<RaceKind | undefined>) =>
        races.loadRacesPage(scope, queryArg, pageParam),
      ),
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (last, pages) =>
          last.reachesBackTo === null ? null : pages.length,
      },
    }),
    pastRuns: build.infiniteQuery<history.RunsPage, RunsFilter, number>({
      ...reading(
        (scope, {queryArg, pageParam}: Page<RunsFilter>) =>
          history.loadRunsPage(scope, queryArg, pageParam),
        'results',
      ),
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (last, pages) => (last.isLast ? null : pages.length),
      },
    }),
    camelForm: build.query(caching(history.loadForm, 'results')),
    ranking: build.query(
      reading(
        ({api}, filter: RankingFilter) => api.runs.ranking(filter),
        'results',
      ),
    ),
    racedDistances: build.query(
      reading<undefined, RacedDistance[]>(
        ({api}) => api.runs.distances(),
        'results',
      ),
    ),
    foundRuns: build.query(
      reading(({api}, id: string) => api.camels.foundRuns(id), 'results'),
    ),
    recentCommands: build.query(
      reading(
        ({api}, id: string) => api.commands.list(id, {limit: 20}),
        'devices',
      ),
    ),
    command: build.query(
      reading(({api}, id: string) => api.commands.get(id), 'devices'),
    ),
  }),
});
