import {randomUUID} from 'node:crypto';
import {EDITED_AT_HEADER} from '@midmar/core';
import {afterAll, describe, expect, it} from 'vitest';
import {outcomeOf, startTestServer} from './support/index.ts';

const server = await startTestServer();
afterAll(server.close);
const {api, http, editingAt} = await server.signUp();
const stranger = await server.signUp();

const camel = {name: 'Sabha', sex: 'female'};
const race = {name: 'Cup', date: '2027-01-07'};
const note = {camelId: (await api.camels.create(camel)).id, rating: 3};
const round = {
  raceId: (await api.races.create(race)).id,
  name: 'Heat',
  distanceM: 4000,
  camelIds: [],
};

describe.each([
  ['camels', camel, 'name', {breed: 'Omani'}],
  ['notes', note, 'text', {rating: 5}],
  ['races', race, 'name', {track: 'Al Wathba'}],
  ['rounds', round, 'name', {distanceM: 6000}],
])('%s', (subject, body, field, otherChange) => {
  const records = api[subject];
  const minutesAgo = minutes =>
    editingAt(server.clock.now() - minutes * 60_000)[subject];

  it('keep the edit made last, and an earlier one to another field', async () => {
    const {id} = await minutesAgo(30).create(body);
    await minutesAgo(10).update(id, {[field]: 'Later'});
    const reply = await minutesAgo(20).update(id, {
      [field]: 'Earlier',
      ...otherChange,
    });
    expect(reply).toMatchObject({[field]: 'Later', ...otherChange});
    expect(await records.get(id)).toEqual(reply);
  });

  it('do not let a clock that runs ahead win over later edits', async () => {
    const {id} = await records.create(body);
    await minutesAgo(-600).update(id, {[field]: 'Fast clock'});
    server.clock.advance(1);
    await minutesAgo(0).update(id, {[field]: 'Afterwards'});
    expect(await records.get(id)).toMatchObject({[field]: 'Afterwards'});
  });

  it('are made once by a repeated create, which undoes no edit', async () => {
    const id = randomUUID();
    const create = () => records.create({...body, id});
    const [first, second] = await Promise.all([create(), create()]);
    expect(second).toEqual(first);
    const edited = await records.update(id, otherChange);
    server.clock.advance(1000);
    expect(await create()).toEqual(edited);
  });

  it('do not come back once deleted', async () => {
    const {id} = await records.create(body);
    await minutesAgo(10).remove(id);
    expect(await outcomeOf(records.remove(id))).toBe('ok');
    expect(await outcomeOf(records.create({...body, id}))).toBe('not_found');
    expect(await outcomeOf(records.update(id, otherChange))).toBe('not_found');
    expect((await records.list()).map(record => record.id)).not.toContain(id);
  });

  it('are out of another owner’s reach, also by reusing their id', async () => {
    const record = await records.create(body);
    const {id} = record;
    const theirs = stranger.api[subject];
    const attempts = [
      theirs.get(id),
      theirs.update(id, otherChange),
      theirs.remove(id),
      theirs.create({...body, id}),
    ];
    expect(await Promise.all(attempts.map(outcomeOf))).toEqual(
      attempts.map(() => 'not_found'),
    );
    expect(await theirs.list()).toEqual([]);
    expect(await records.get(id)).toEqual(record);
  });

  it('refuse an edit time that is no time', async () => {
    expect(
      await http.post(`/${subject}`, body, {
        headers: {[EDITED_AT_HEADER]: 'yesterday'},
      }),
    ).toMatchObject({status: 400, data: {fields: [{field: EDITED_AT_HEADER}]}});
  });
});
