import {
  MAX_ROUNDS_PER_STATS_QUERY,
  type Race,
  type RaceKind,
  type Round,
} from '@midmar/core';
import {descending, sort} from 'd3-array';
import type {RecordUpdate} from '../../models/records';
import {everyPage, isGone, replacing, unlessGone} from './listing';
import {beginRead, type UserScope} from './userScope';

const RACES_PER_PAGE = 50;
const RECENT_RESULTS = 30;

export interface RacesPage {
  /** The date of its last race. Null if there are no older ones. */
  reachesBackTo: string | null;
}

const fetchRounds = async ({api}: UserScope, raceIds: string[]) =>
  raceIds.length > 0
    ? everyPage(page => api.rounds.list({...page, raceId: raceIds.join()}))
    : [];

const replacingRaces = (
  scope: UserScope,
  listed: {races: Race[]; rounds: Round[]},
  isCovered: (race: Race) => boolean,
): RecordUpdate => {
  const held = scope.getState().records;
  const races = replacing(held.races, listed.races, isCovered);
  const raceIds = new Set([...races.put.map(race => race.id), ...races.drop]);
  return {
    races,
    rounds: replacing(held.rounds, listed.rounds, round =>
      raceIds.has(round.raceId),
    ),
  };
};

export const loadRace = async (scope: UserScope, raceId: string) => {
  const accept = beginRead(scope);
  const take = (races: Race[], rounds: Round[]) =>
    accept(replacingRaces(scope, {races, rounds}, race => race.id === raceId));
  try {
    const [race, rounds] = await Promise.all([
      scope.api.races.get(raceId),
      fetchRounds(scope, [raceId]),
    ]);
    take([race], rounds);
  } catch (error) {
    if (isGone(error)) {
      take([], []);
    }
    throw error;
  }
};

export const loadRacesPage = async (
  scope: UserScope,
  kind: RaceKind | undefined,
  page: number,
): Promise<RacesPage> => {
  const accept = beginRead(scope);
  const races = await scope.api.races.list({
    kind,
    limit: RACES_PER_PAGE,
    offset: page * RACES_PER_PAGE,
  });
  const rounds = await fetchRounds(
    scope,
    races.map(race => race.id),
  );
  const reachesBackTo = races[RACES_PER_PAGE - 1]?.date ?? null;
  // The days at a page's edges may go on in the next page.
  const isCovered = (race: Race) =>
    (kind === undefined || race.kind === kind) &&
    race.date > (reachesBackTo ?? '') &&
    (page === 0 || race.date < (races[0]?.date ?? ''));
  accept(replacingRaces(scope, {races, rounds}, isCovered));
  return {reachesBackTo};
};

const loadResults = async (scope: UserScope, roundIds: string[]) => {
  const accept = beginRead(scope);
  const stats = await scope.api.rounds.statsOfMany(roundIds);
  const put = roundIds.map(id => ({
    id,
    stats: stats.filter(stat => stat.roundId === id),
  }));
  accept({results: {put}});
};

/** Loads a round's race, and its results once it has finished. */
export const loadAround = (scope: UserScope, round: Round) =>
  Promise.all([
    loadRace(scope, round.raceId),
    round.status === 'finished' && loadResults(scope, [round.id]),
  ]);

export const loadRound = async (scope: UserScope, roundId: string) => {
  const round = await scope.api.rounds.get(roundId);
  await loadAround(scope, round);
  return round;
};

/** The round that is live, or was when last seen. Its race need not be among the recent ones. */
export const loadLiveRounds = async (scope: UserScope) => {
  const live = await scope.api.rounds.list({status: 'live'});
  const ended = Object.values(scope.getState().records.rounds).filter(
    ({id, status}) => status === 'live' && !live.some(round => round.id === id),
  );
  await Promise.all([
    ...live.map(round => loadAround(scope, round)),
    ...ended.map(({id}) => loadRound(scope, id).catch(unlessGone)),
  ]);
};

/** So that the latest results open offline even if they were never looked at. */
export const loadRecentResults = async (scope: UserScope) => {
  const {rounds, results} = scope.getState().records;
  const missing = sort(
    Object.values(rounds).filter(round => round.status === 'finished'),
    (a, b) => descending(a.startedAt ?? '', b.startedAt ?? ''),
  )
    .slice(0, RECENT_RESULTS)
    .map(round => round.id)
    .filter(id => !(id in results));
  while (missing.length > 0) {
    await loadResults(scope, missing.splice(0, MAX_ROUNDS_PER_STATS_QUERY));
  }
};
