import * as core from '@midmar/core';
import {applyEdit, type Account} from './account.ts';
import {iso, latestFirst, pageOf, read, type Routes} from './routing.ts';

const roundsOf = ({rounds}: Account, raceId: string) =>
  rounds
    .all()
    .filter(round => round.raceId === raceId)
    .sort(core.byRunningOrder);

const racesOf = ({races}: Account) =>
  latestFirst(races.all(), race => race.date + race.createdAt);

const present = (account: Account, race: core.Race): core.Race => ({
  ...race,
  ...core.raceProgressOf(roundsOf(account, race.id).map(({status}) => status)),
});

const draftRound = ({rounds}: Account, id: string) => {
  const round = rounds.get(id);
  if (round.status !== 'draft') {
    throw new core.Refusal('round_not_draft');
  }
  return round;
};

/** A camel that has been deleted is left out, so that the rest of the edit survives. */
const linedUp = <T extends {camelIds?: string[]}>(
  {camels}: Account,
  plan: T,
): T => ({
  ...plan,
  camelIds: plan.camelIds?.filter(id => !camels.get(id).deleted),
});

export const raceRoutes: Routes = {
  'GET /races': (account, {input}) => {
    const query = read(core.racesQuerySchema, input);
    return pageOf(
      racesOf(account).filter(({kind}) => kind === (query.kind ?? kind)),
      query,
    ).map(race => present(account, race));
  },
  'GET /races/:id': (account, {id}) => present(account, account.races.get(id)),
  'POST /races': (account, {input, time}) => {
    const details = read(core.newRaceSchema, input);
    const race = account.races.create(details, () => ({
      track: '',
      kind: 'race',
      ...details,
      ...core.raceProgressOf([]),
      ownerId: account.user.id,
      createdAt: iso(time.at),
    }));
    return present(account, race);
  },
  'PUT /races/:id': (account, {id, input, time}) => {
    const changes = read(core.raceChangesSchema, input);
    return present(account, applyEdit(account.races.get(id), changes, time));
  },
  'DELETE /races/:id': (account, {id}) => {
    const rounds = roundsOf(account, id);
    if (rounds.some(({status}) => status !== 'draft')) {
      throw new core.Refusal('race_has_results');
    }
    account.races.remove(account.races.get(id));
    rounds.forEach(account.rounds.remove);
    for (const note of account.notes.all()) {
      note.raceId = note.raceId === id ? null : note.raceId;
    }
  },

  'GET /rounds': (account, {input}) => {
    const query = read(core.roundsQuerySchema, input);
    return pageOf(
      racesOf(account)
        .filter(({id}) => query.raceId?.includes(id) ?? true)
        .flatMap(({id}) => roundsOf(account, id))
        .filter(({status}) => status === (query.status ?? status)),
      query,
    );
  },
  'GET /rounds/:id': ({rounds}, {id}) => rounds.get(id),
  'POST /rounds': (account, {input, time}) => {
    const plan = read(core.newRoundSchema, input);
    const race = account.races.get(plan.raceId);
    return account.rounds.create(plan, () => ({
      order: (roundsOf(account, race.id).at(-1)?.order ?? -1) + 1,
      ...linedUp(account, plan),
      status: 'draft',
      startedAt: null,
      endedAt: null,
      createdAt: iso(time.at),
    }));
  },
  'PUT /rounds/:id': (account, {id, input, time}) => {
    const changes = linedUp(account, read(core.roundChangesSchema, input));
    return applyEdit(draftRound(account, id), changes, time);
  },
  'DELETE /rounds/:id': (account, {id}) =>
    account.rounds.remove(draftRound(account, id)),
};
