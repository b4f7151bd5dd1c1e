import {randomUUID} from 'node:crypto';
import {ROUND_TIME_LIMIT_MS} from '@midmar/core';
import {afterAll, describe, expect, it} from 'vitest';
import {plainImage} from './support/images.ts';
import {
  draftRound,
  fitStable,
  gallop,
  liveRound,
  outcomeOf,
  startTestServer,
  tablesHolding,
} from './support/index.ts';

const server = await startTestServer();
afterAll(server.close);

const profile = {
  name: 'صبحة',
  sex: 'female',
  birthYear: 2022,
  breed: 'Omani',
  registrationNo: 'R-17',
  microchipNo: '784000000000017',
  ownerLabel: 'North yard',
};

describe('the stable', () => {
  it('starts empty, and lists a camel with all its details', async () => {
    const {api, http, user} = await server.signUp();
    expect(await api.camels.list()).toEqual([]);
    const {status, data} = await http.post('/camels', profile);
    const now = server.clock.date().toISOString();
    expect(status).toBe(201);
    expect(data).toEqual({
      ...profile,
      id: expect.any(String),
      ownerId: user.id,
      photoUrl: null,
      deviceId: null,
      latestRating: null,
      averageRating: null,
      noteCount: 0,
      deleted: false,
      createdAt: now,
      updatedAt: now,
    });
    expect(await api.camels.list()).toEqual([data]);
  });

  it('is listed oldest first', async () => {
    const {api} = await server.signUp();
    const names = ['صبحة', 'Barq', 'أصايل', 'Amal', 'Wadha'];
    for (const name of names) {
      server.clock.advance(1);
      await api.camels.create({name, sex: 'female'});
    }
    expect((await api.camels.list()).map(({name}) => name)).toEqual(names);
  });

  it('lists 2,000 camels whole, each with its own device and ratings', async () => {
    const {api, user, runners} = await fitStable(server);
    const [{camel, device}] = runners;
    await api.notes.create({camelId: camel.id, rating: 4});
    await server.database.query(
      `INSERT INTO camels (id, "ownerId", name, sex, "createdAt", "updatedAt")
       SELECT gen_random_uuid(), $1, 'Camel ' || n, 'male', $2::timestamptz + n * interval '1 ms', $2
       FROM generate_series(2, 2000) n`,
      [user.id, server.clock.date()],
    );
    const camels = await api.camels.list();
    expect(camels).toHaveLength(2000);
    expect([camels[0], camels[1999]]).toMatchObject([
      {name: 'Camel 1', deviceId: device.id, latestRating: 4},
      {name: 'Camel 2000', deviceId: null, latestRating: null},
    ]);
  });

  it('changes only the fields that are sent, and clears a blank one', async () => {
    const {api} = await server.signUp();
    const camel = await api.camels.create(profile);
    server.clock.advance(1000);
    expect(
      await api.camels.update(camel.id, {
        birthYear: '٢٠٢١',
        breed: ' ',
        ownerLabel: null,
        deleted: true,
        ownerId: randomUUID(),
      }),
    ).toEqual({
      ...camel,
      birthYear: 2021,
      breed: null,
      ownerLabel: null,
      updatedAt: server.clock.date().toISOString(),
    });
  });

  it.each([
    ['name', '', 'required'],
    ['name', ' \u200f ', 'required'],
    ['sex', 'other', 'invalid'],
    ['birthYear', 1445, 'too_small'],
    ['birthYear', server.clock.date().getUTCFullYear() + 2, 'too_big'],
    ['birthYear', 2 ** 40, 'too_big'],
  ])(
    'refuses %s %j as %s, and stores nothing',
    async (field, value, problem) => {
      const {api} = await server.signUp();
      const camel = await api.camels.create(profile);
      const bad = {...profile, breed: 'Other', [field]: value};
      const refusal = {status: 400, fields: [{field, problem}]};
      await expect(api.camels.create(bad)).rejects.toMatchObject(refusal);
      await expect(api.camels.update(camel.id, bad)).rejects.toMatchObject(
        refusal,
      );
      expect(await api.camels.list()).toEqual([camel]);
    },
  );
});

describe('deleting a camel', () => {
  it('removes its notes, photo and identity, and keeps its results', async () => {
    const stable = await fitStable(server);
    const {api} = stable;
    const [{camel, report}] = stable.runners;
    const mark = randomUUID();
    await api.camels.update(camel.id, {
      name: mark,
      breed: mark,
      registrationNo: mark,
      microchipNo: mark,
      ownerLabel: mark,
    });
    await api.camels.setPhoto(
      camel.id,
      await plainImage('red').png().toBuffer(),
    );
    const note = await api.notes.create({
      camelId: camel.id,
      rating: 5,
      text: mark,
    });
    const round = await liveRound(stable);
    server.clock.advance(110_000);
    await report({fixes: gallop(round.t0, {forS: 110})});

    await api.camels.remove(camel.id);
    expect(await api.camels.list()).toEqual([]);
    expect(await api.camels.list({includeDeleted: true})).toMatchObject([
      {id: camel.id, deleted: true, name: '', photoUrl: null, noteCount: 0},
    ]);
    expect(await tablesHolding(server.database, mark)).toEqual([]);
    expect(await tablesHolding(server.database, camel.id)).not.toContain(
      'photos',
    );
    expect(await outcomeOf(api.notes.remove(note.id))).toBe('ok');
    expect((await api.rounds.get(round.id)).camelIds).toEqual([camel.id]);
    expect(await api.rounds.stats(round.id)).toMatchObject([
      {camelId: camel.id, finished: true, totalTimeS: expect.closeTo(100, 1)},
    ]);
  });

  it('frees its device and takes it out of draft rounds', async () => {
    const stable = await fitStable(server, 2);
    const {api} = stable;
    const [gone, kept] = stable.runners;
    const draft = await draftRound(stable);
    await api.camels.remove(gone.camel.id);
    expect((await api.devices.get(gone.device.id)).camelId).toBeNull();
    expect((await api.rounds.get(draft.id)).camelIds).toEqual([kept.camel.id]);
  });

  it('is refused while it is in a live round', async () => {
    const stable = await fitStable(server);
    const {camels} = stable.api;
    const resting = await camels.create(profile);
    const [racingId] = (await liveRound(stable)).camelIds;
    expect(await outcomeOf(camels.remove(racingId))).toBe(
      'camel_in_live_round',
    );
    expect(await outcomeOf(camels.remove(resting.id))).toBe('ok');
    server.clock.advance(ROUND_TIME_LIMIT_MS);
    expect(await outcomeOf(camels.remove(racingId))).toBe('ok');
  });
});
