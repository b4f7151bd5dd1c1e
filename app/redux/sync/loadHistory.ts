import type {PastRun, RunsQuery} from '@midmar/core';
import {descending, sort} from 'd3-array';
import type {Tables} from '../../models/records';
import {beginRead, runOnce, type UserScope} from './userScope';

const RUNS_PER_PAGE = 20;
const RECENT_RUNNERS = 200;

export interface RunsPage {
  runs: PastRun[];
  isLast: boolean;
}

export const loadForm = async (scope: UserScope, camelId: string) => {
  const accept = beginRead(scope);
  const form = await scope.api.camels.form(camelId);
  accept({forms: {put: [{id: camelId, form}]}});
};

/** The camels that ran last, where the phone has no form that holds that run. */
const lackingForm = ({camels, rounds, forms}: Tables): string[] => {
  const finished = Object.values(rounds).filter(
    round => round.status === 'finished',
  );
  const lastRuns = new Map(
    sort(finished, round => round.startedAt).flatMap(({camelIds, startedAt}) =>
      camelIds.map(id => [id, startedAt ?? ''] as const),
    ),
  );
  return sort(lastRuns, ([, a], [, b]) => descending(a, b))
    .filter(([id]) => !camels[id]?.deleted)
    .slice(0, RECENT_RUNNERS)
    .filter(([id, ranAt]) => (forms[id]?.form.lastRunAt ?? '') < ranAt)
    .map(([id]) => id);
};

/** So that best times show offline for a camel that was never opened. One at a time, as nobody waits for them. */
export const loadRecentForms = (scope: UserScope) =>
  runOnce(scope, 'forms', async () => {
    for (const camelId of lackingForm(scope.getState().records)) {
      await loadForm(scope, camelId);
    }
  });

/** A camel's first page also goes into the cache. */
export const loadRunsPage = async (
  scope: UserScope,
  filter: Partial<RunsQuery>,
  page: number,
): Promise<RunsPage> => {
  const accept = beginRead(scope);
  const runs = await scope.api.runs.list({
    ...filter,
    limit: RUNS_PER_PAGE,
    offset: page * RUNS_PER_PAGE,
  });
  if (page === 0 && filter.camelId && !filter.roundId && !filter.distanceM) {
    accept({latestRuns: {put: [{id: filter.camelId, runs}]}});
  }
  return {runs, isLast: runs.length < RUNS_PER_PAGE};
};
