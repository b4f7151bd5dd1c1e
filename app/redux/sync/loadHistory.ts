import type {PastRun, RunsQuery} from '@midmar/core';
import {beginRead, type UserScope} from './userScope';

const RUNS_PER_PAGE = 20;

export interface RunsPage {
  runs: PastRun[];
  isLast: boolean;
}

export const loadForm = async (scope: UserScope, camelId: string) => {
  const accept = beginRead(scope);
  const form = await scope.api.camels.form(camelId);
  accept({forms: {put: [{id: camelId, form}]}});
};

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
