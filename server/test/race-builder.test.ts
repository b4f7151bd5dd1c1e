import {randomUUID} from 'node:crypto';
import {ROUND_TIME_LIMIT_MS} from '@midmar/core';
import {range} from 'es-toolkit';
import {afterAll, describe, expect, it} from 'vitest';
import {
  draftRound,
  fitStable,
  liveRound,
  outcomeOf,
  startTestServer,
} from './support/index.ts';

const server = await startTestServer();
afterAll(server.close);

const namesOf = records => records.map(({name}) => name);
const addRace = (api, details = {}) =>
  api.races.create({name: 'Cup', date: '2027-01-07', ...details});
const addRound = (api, raceId, plan = {}) =>
  api.rounds.create({
    raceId,
    name: 'Heat',
    distanceM: 4000,
    camelIds: [],
    ...plan,
  });

describe('races', () => {
  it('are listed latest first, by kind and by page, on the day given', async () => {
    const {api} = await server.signUp();
    await addRace(api, {name: 'B', date: '2027-01-01', kind: 'training'});
    await addRace(api, {name: 'C', date: '2026-12-31'});
    await addRace(api, {name: 'A', date: '2027-02-28', track: 'المرموم'});
    expect(await api.races.list()).toMatchObject([
      {date: '2027-02-28', track: 'المرموم', status: 'draft', roundCount: 0},
      {date: '2027-01-01', track: ''},
      {date: '2026-12-31'},
    ]);
    expect(namesOf(await api.races.list({kind: 'race'}))).toEqual(['A', 'C']);
    expect(namesOf(await api.races.list({limit: 1, offset: 1}))).toEqual(['B']);
  });

  it('take their status from their rounds, deadlines included', async () => {
    const stable = await fitStable(server);
    const {api} = stable;
    const {id, raceId, camelIds} = await liveRound(stable);
    const second = await addRound(api, raceId, {camelIds});
    const progress = async () => {
      const [race] = await api.races.list();
      return `${race.status} ${race.finishedRoundCount} of ${race.roundCount}`;
    };
    expect(await progress()).toBe('live 0 of 2');
    await api.rounds.end(id);
    expect(await progress()).toBe('draft 1 of 2');
    await api.rounds.start(second.id);
    server.clock.advance(ROUND_TIME_LIMIT_MS);
    expect(await progress()).toBe('finished 2 of 2');
  });

  it('take their draft rounds with them when deleted', async () => {
    const {api} = await server.signUp();
    const {id, raceId} = await addRound(api, (await addRace(api)).id);
    await api.races.remove(raceId);
    expect(await api.rounds.list()).toEqual([]);
    expect(await outcomeOf(api.rounds.remove(id))).toBe('ok');
    expect(await outcomeOf(addRound(api, raceId))).toBe('not_found');
  });

  it.each([
    ['name', ' '],
    ['date', '2027-02-29'],
    ['date', '2027-01-07T22:00:00Z'],
    ['kind', 'parade'],
  ])('refuse %s %j, and store nothing', async (field, value) => {
    const {api} = await server.signUp();
    await expect(addRace(api, {[field]: value})).rejects.toMatchObject({
      status: 400,
      fields: [{field}],
    });
    expect(await api.races.list()).toEqual([]);
  });
});

describe('draft rounds', () => {
  it('go last in their race, can be reordered, and are listed as their races are', async () => {
    const {api} = await server.signUp();
    const earlier = await addRace(api, {date: '2027-01-01'});
    const later = await addRace(api);
    await addRound(api, earlier.id, {name: 'Old'});
    const first = await addRound(api, later.id, {name: 'One'});
    const second = await addRound(api, later.id, {name: 'Two'});
    expect([first.order, second.order]).toEqual([0, 1]);
    await api.rounds.update(first.id, {order: 2});

    const listed = async query => namesOf(await api.rounds.list(query));
    expect(await listed()).toEqual(['Two', 'One', 'Old']);
    expect(await listed({raceId: earlier.id})).toEqual(['Old']);
    expect(await listed({limit: 1, offset: 1})).toEqual(['One']);
    expect(await listed({status: 'finished'})).toEqual([]);
  });

  it.each(['٤٠٠٠', '۴۰۰۰', '4,000', ' 4000 '])(
    'take %j as 4000 m',
    async distanceM => {
      const {api} = await server.signUp();
      const round = await addRound(api, (await addRace(api)).id, {distanceM});
      expect(round.distanceM).toBe(4000);
    },
  );

  it('take a camel without a device, which only blocks Start', async () => {
    const {api} = await server.signUp();
    const camel = await api.camels.create({name: 'Sabha', sex: 'female'});
    const round = await addRound(api, (await addRace(api)).id, {
      camelIds: [camel.id],
    });
    expect(await outcomeOf(api.rounds.start(round.id))).toBe(
      'camels_without_device',
    );
  });

  it('leave out a camel that was deleted meanwhile, and keep the rest of the edit', async () => {
    const stable = await fitStable(server, 3);
    const {api} = stable;
    const {id, raceId, camelIds} = await draftRound(stable);
    const [first, deleted, last] = camelIds;
    await api.camels.remove(deleted);
    const plan = {name: 'Final', camelIds: [last, deleted, first]};
    const kept = {name: 'Final', camelIds: [last, first]};
    expect(await api.rounds.update(id, plan)).toMatchObject(kept);
    expect(await addRound(api, raceId, plan)).toMatchObject(kept);
  });

  it('find neither another owner’s race nor their camel', async () => {
    const {raceId, camelIds} = await draftRound(await fitStable(server));
    const {api} = await server.signUp();
    const own = await addRound(api, (await addRace(api)).id);
    expect(await outcomeOf(addRound(api, raceId))).toBe('not_found');
    expect(await outcomeOf(addRound(api, own.raceId, {camelIds}))).toBe(
      'not_found',
    );
    expect(await outcomeOf(api.rounds.update(own.id, {camelIds}))).toBe(
      'not_found',
    );
    expect(await api.rounds.list({raceId: `${raceId},${own.raceId}`})).toEqual([
      own,
    ]);
  });

  it.each([
    ['name', 'required', ''],
    ['distanceM', 'too_small', 99],
    ['distanceM', 'too_big', 20_001],
    ['distanceM', 'ambiguous_number', '4.000'],
    ['camelIds', 'repeated', Array(2).fill(randomUUID())],
    ['camelIds', 'too_many', range(101).map(() => randomUUID())],
  ])('refuse %s as %s, and store nothing', async (field, problem, value) => {
    const {api} = await server.signUp();
    await expect(
      addRound(api, (await addRace(api)).id, {[field]: value}),
    ).rejects.toMatchObject({status: 400, fields: [{field, problem}]});
    expect(await api.rounds.list()).toEqual([]);
  });
});

describe.each([
  ['live', 0],
  ['finished', ROUND_TIME_LIMIT_MS],
])('a %s round', (status, sinceStartMs) => {
  it('cannot be changed or deleted, and keeps its race', async () => {
    const stable = await fitStable(server);
    const {rounds, races} = stable.api;
    const {id, raceId} = await liveRound(stable);
    server.clock.advance(sinceStartMs);
    expect(await rounds.get(id)).toMatchObject({status});
    expect(await outcomeOf(rounds.update(id, {distanceM: 500}))).toBe(
      'round_not_draft',
    );
    expect(await outcomeOf(rounds.remove(id))).toBe('round_not_draft');
    expect(await outcomeOf(races.remove(raceId))).toBe('race_has_results');
    expect(await rounds.get(id)).toMatchObject({distanceM: 1000});
  });

  it('takes a resent or outdated edit, which changes nothing', async () => {
    const stable = await fitStable(server);
    const {id, camelIds} = await draftRound(stable);
    const editedAt = server.clock.now();
    const rename = (name, at) => stable.editingAt(at).rounds.update(id, {name});
    await rename('Final', editedAt);
    await stable.api.rounds.start(id);
    server.clock.advance(sinceStartMs);
    const unchanged = {name: 'Final', status, camelIds};
    expect(await rename('Final', editedAt)).toMatchObject(unchanged);
    expect(await rename('Outdated', editedAt - 1)).toMatchObject(unchanged);
    expect(await stable.api.rounds.update(id, {camelIds})).toMatchObject(
      unchanged,
    );
  });
});
