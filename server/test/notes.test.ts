import {afterAll, expect, it} from 'vitest';
import {outcomeOf, startTestServer} from './support/index.ts';

const server = await startTestServer();
afterAll(server.close);

const openStable = async () => {
  const owner = await server.signUp();
  const camel = await owner.api.camels.create({name: 'Sabha', sex: 'female'});
  const race = await owner.api.races.create({name: 'Cup', date: '2027-01-07'});
  return {...owner, camelId: camel.id, raceId: race.id};
};

it('lists the newest note first, and keeps the ratings in step', async () => {
  const {api, camelId, raceId} = await openStable();
  const ratings = async () => {
    const camel = await api.camels.get(camelId);
    return [camel.latestRating, camel.averageRating, camel.noteCount];
  };
  const first = await api.notes.create({camelId, rating: 1});
  const second = await api.notes.create({
    camelId,
    rating: 4,
    raceId,
    text: 'Strong finish',
  });
  expect(first).toMatchObject({text: '', raceId: null});
  expect(await api.notes.list({camelId})).toEqual([second, first]);
  expect(await api.notes.list({limit: 1, offset: 1})).toEqual([first]);
  expect(await ratings()).toEqual([4, 2.5, 2]);

  expect(await api.notes.update(second.id, {rating: 5})).toEqual({
    ...second,
    rating: 5,
  });
  expect(await ratings()).toEqual([5, 3, 2]);
  await api.notes.remove(second.id);
  expect(await ratings()).toEqual([1, 1, 1]);
});

it('dates an offline note by when it was written', async () => {
  const {api, editingAt, camelId} = await openStable();
  const writtenAt = server.clock.now() - 3_600_000;
  const online = await api.notes.create({camelId, rating: 5});
  const offline = await editingAt(writtenAt).notes.create({camelId, rating: 2});
  expect(Date.parse(offline.createdAt)).toBe(writtenAt);
  expect(await api.notes.list({camelId})).toEqual([online, offline]);
  expect((await api.camels.get(camelId)).latestRating).toBe(5);
});

it('keeps a note whose race is deleted, before or after it arrives', async () => {
  const {api, camelId, raceId} = await openStable();
  const early = await api.notes.create({camelId, raceId, rating: 3});
  await api.races.remove(raceId);
  expect(await api.notes.get(early.id)).toEqual({...early, raceId: null});
  await api.notes.update(early.id, {raceId, text: 'Edited late'});
  await api.notes.create({camelId, raceId, rating: 4, text: 'Sent late'});
  expect(await api.notes.list()).toMatchObject([
    {raceId: null, text: 'Sent late'},
    {raceId: null, text: 'Edited late'},
  ]);
});

it('finds neither another owner’s camel or race, nor a deleted camel', async () => {
  const {api, camelId} = await openStable();
  const other = await openStable();
  const {id} = await api.notes.create({camelId, rating: 3});
  const add = links =>
    outcomeOf(api.notes.create({camelId, rating: 3, ...links}));
  expect(await add({camelId: other.camelId})).toBe('not_found');
  expect(await add({raceId: other.raceId})).toBe('not_found');
  expect(await outcomeOf(api.notes.update(id, {raceId: other.raceId}))).toBe(
    'not_found',
  );
  expect(await outcomeOf(other.api.notes.list({camelId}))).toBe('not_found');
  await api.camels.remove(camelId);
  expect(await add({})).toBe('not_found');
});

it.each([
  ['rating', 'too_small', 0],
  ['rating', 'too_big', 6],
  ['rating', 'not_a_whole_number', 4.5],
  ['text', 'too_long', 'ن'.repeat(1001)],
  ['raceId', 'invalid', 'the cup'],
])(
  'refuses a %s that is %s, and stores nothing',
  async (field, problem, value) => {
    const {api, camelId} = await openStable();
    await expect(
      api.notes.create({camelId, rating: 3, [field]: value}),
    ).rejects.toMatchObject({status: 400, fields: [{field, problem}]});
    expect(await api.notes.list()).toEqual([]);
  },
);
