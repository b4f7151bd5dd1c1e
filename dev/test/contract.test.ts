import {randomUUID} from 'node:crypto';
import * as core from '@midmar/core';
import sharp from 'sharp';
import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {SERVERS} from './contractServers.ts';

const METRES_PER_DEGREE = 111_195.08;

const refuses = (call, code, details = {}) =>
  expect(call).rejects.toMatchObject({
    code,
    status: core.REFUSALS[code][0],
    ...details,
  });

describe.each(SERVERS)('%s', (_name, start) => {
  let server;
  let owner;
  let api;
  let camel, device, race, round, note;

  const addCamel = async name => {
    const {id} = await api.camels.create({name, sex: 'female'});
    const claimed = await api.devices.create({
      serial: await server.provision('robot'),
    });
    await api.devices.update(claimed.id, {camelId: id});
    return api.camels.get(id);
  };
  const addRound = camelIds =>
    api.rounds.create({raceId: race.id, name: 'A', distanceM: 400, camelIds});

  beforeAll(async () => {
    server = await start();
  });
  afterAll(() => server.close());
  beforeEach(async () => {
    owner = await server.signUp();
    api = owner.api;
    camel = await addCamel('Sabha');
    device = await api.devices.get(camel.deviceId);
    race = await api.races.create({name: 'Cup', date: '2027-01-07'});
    round = await addRound([camel.id]);
    note = await api.notes.create({
      camelId: camel.id,
      rating: 4,
      raceId: race.id,
    });
    server.clock.advance(60_000);
  });

  test('gives records in the shapes that core declares', async () => {
    for (const [schema, record] of [
      [core.userSchema, await api.me.get()],
      [core.camelSchema, camel],
      [core.deviceSchema, device],
      [core.raceSchema, race],
      [core.roundSchema, round],
      [core.noteSchema, note],
      [core.supportMessageSchema, await api.support.create({text: 'Hello'})],
      [
        core.deviceCommandSchema,
        await api.commands.create(device.id, {kind: 'stop'}),
      ],
    ]) {
      expect(schema.parse(record)).toEqual(record);
    }
  });

  test('tells a wrong password from a revoked token', async () => {
    const guess = {email: owner.user.email, password: 'not the password'};
    await refuses(server.api.auth.login(guess), 'wrong_credentials');
    await refuses(server.api.auth.register(guess), 'email_taken');
    await refuses(api.me.erase(guess), 'wrong_password');
    await api.auth.logout();
    await refuses(api.me.get(), 'unauthorized');
  });

  test('names the field of bad input', () =>
    refuses(api.camels.update(camel.id, {name: ' '}), 'invalid_input', {
      fields: [{field: 'name', problem: 'required'}],
    }));

  test.each([
    ['camels', 'name', () => camel],
    ['notes', 'text', () => note],
    ['races', 'name', () => race],
    ['rounds', 'name', () => round],
  ])(
    "%s: a repeated create changes nothing, and a deleted id or another owner's is not found",
    async (kind, field, made) => {
      const record = made();
      const changes = {[field]: 'Changed'};
      await api[kind].update(record.id, changes);
      expect(await api[kind].create(record)).toMatchObject(changes);
      expect(await api[kind].list()).toHaveLength(1);

      const isNotFound = async records => {
        await refuses(records.create(record), 'not_found');
        await refuses(records.update(record.id, changes), 'not_found');
        expect(await records.list()).toEqual([]);
      };
      await isNotFound((await server.signUp()).api[kind]);
      await api[kind].remove(record.id);
      await isNotFound(api[kind]);
    },
  );

  test('merges edits field by field, by when they were made', async () => {
    const later = owner.editingAt(server.clock.now() - 1000);
    const earlier = owner.editingAt(server.clock.now() - 2000);

    await later.camels.update(camel.id, {name: 'Later'});
    expect(
      await earlier.camels.update(camel.id, {name: 'Earlier', breed: 'Omani'}),
    ).toMatchObject({name: 'Later', breed: 'Omani'});

    await later.me.update({speedUnit: 'ms'});
    expect(
      await earlier.me.update({speedUnit: 'kmh', language: 'ar'}),
    ).toMatchObject({speedUnit: 'ms', language: 'ar'});

    await later.devices.update(device.id, {
      camelId: null,
      settings: {volume: 9},
    });
    expect(
      await earlier.devices.update(device.id, {
        camelId: camel.id,
        settings: {volume: 1, whipLevel: 2},
      }),
    ).toMatchObject({camelId: null, settings: {volume: 9, whipLevel: 2}});
  });

  test('dates a note by when it was written, and rates the camel by its notes', async () => {
    const writtenAt = Date.parse(note.createdAt) - 1000;
    await owner
      .editingAt(writtenAt)
      .notes.create({camelId: camel.id, rating: 1});
    expect(await api.notes.list({camelId: camel.id, offset: 1})).toMatchObject([
      {createdAt: new Date(writtenAt).toISOString()},
    ]);
    expect(await api.camels.list()).toMatchObject([
      {latestRating: 4, averageRating: 2.5, noteCount: 2},
    ]);
  });

  test('keeps a deleted camel on request, without its device, notes and drafts', async () => {
    await api.camels.remove(camel.id);
    expect(await api.camels.list({includeDeleted: true})).toMatchObject([
      {deleted: true, deviceId: null, noteCount: 0},
    ]);
    expect(await api.devices.list()).toMatchObject([{camelId: null}]);
    expect(await api.rounds.list()).toMatchObject([{camelIds: []}]);
    expect(await addRound([camel.id])).toMatchObject({camelIds: [], order: 1});
  });

  test('deletes the rounds of a deleted race, and unlinks its notes', async () => {
    await api.races.remove(race.id);
    expect(await api.rounds.list({raceId: race.id})).toEqual([]);
    expect(await api.notes.list()).toMatchObject([{raceId: null}]);
  });

  test('lists races latest first, by kind and in pages', async () => {
    await api.races.create({
      name: 'Dawn',
      date: '2027-01-09',
      kind: 'training',
    });
    await api.races.create({name: 'Final', date: '2027-01-08'});
    const names = async query =>
      (await api.races.list(query)).map(({name}) => name);
    expect(await names({limit: 2})).toEqual(['Dawn', 'Final']);
    expect(await names({kind: 'race', offset: 1})).toEqual(['Cup']);
  });

  test('gives each photo an address of its own', async () => {
    const photoUrlOf = async background => {
      const create = {width: 8, height: 8, channels: 3, background};
      const jpeg = new Uint8Array(await sharp({create}).jpeg().toBuffer());
      return (await api.camels.setPhoto(camel.id, jpeg.buffer)).photoUrl;
    };
    expect(await photoUrlOf('red')).not.toBe(await photoUrlOf('blue'));
    await refuses(
      api.camels.setPhoto(camel.id, new ArrayBuffer(9)),
      'not_an_image',
    );
    expect((await api.camels.removePhoto(camel.id)).photoUrl).toBeNull();
  });

  test('pairs a device with one owner and one camel', async () => {
    await refuses(api.devices.create({serial: 'UNKNOWN'}), 'device_not_found');
    await refuses(
      (await server.signUp()).api.devices.create(device),
      'device_taken',
    );
    const other = await addCamel('Asayel');
    await api.devices.update(device.id, {camelId: other.id});
    expect(await api.camels.list()).toMatchObject([
      {name: 'Sabha', deviceId: null},
      {name: 'Asayel', deviceId: device.id},
    ]);
  });

  test('makes one trigger of a repeated request, no harder than it names', async () => {
    await api.devices.update(device.id, {settings: {whipLevel: 4}});
    const trigger = {
      id: randomUUID(),
      kind: 'trigger',
      payload: {whipLevel: 2},
    };
    const command = await api.commands.create(device.id, trigger);
    expect(command).toMatchObject({...trigger, status: 'pending'});
    expect(await api.commands.create(device.id, trigger)).toEqual(command);
  });

  test('starts one round at a time, and holds what is in it', async () => {
    const {id} = await api.camels.create({name: 'Bare', sex: 'male'});
    await refuses(
      api.rounds.start((await addRound([id])).id),
      'camels_without_device',
      {camels: [{id, name: 'Bare'}]},
    );
    await refuses(api.rounds.end(round.id), 'round_not_live');

    const live = await api.rounds.start(round.id);
    expect(await api.rounds.start(round.id)).toEqual(live);
    expect(await api.rounds.list({status: 'live'})).toEqual([live]);
    await refuses(
      api.rounds.start((await addRound([camel.id])).id),
      'another_round_live',
    );
    await refuses(api.rounds.update(round.id, {name: 'B'}), 'round_not_draft');
    await refuses(api.camels.remove(camel.id), 'camel_in_live_round');
    await refuses(api.devices.remove(device.id), 'device_in_live_round');
    await refuses(api.races.remove(race.id), 'race_has_results');
  });

  test('feeds only what has changed, and gives results at the end', async () => {
    const {id, camelIds} = await addRound([
      (await addCamel('Idle')).id,
      camel.id,
    ]);
    const start = Date.parse((await api.rounds.start(id)).startedAt);
    const run = seconds =>
      owner.report(
        device,
        seconds.map(second => ({
          t: start + second * 1000,
          lat: 24.9 + (second * 10) / METRES_PER_DEGREE,
          lng: 55.4,
        })),
      );
    server.clock.advance(50_000);

    await run([0, 10]);
    const first = await api.rounds.packedFeed(id);
    expect(first.standings).toHaveLength(2);
    await run([20]);
    const next = await api.rounds.packedFeed(id, {
      afterSeq: first.lastSeq,
      afterVersion: first.version,
    });
    expect(core.unpackFeed(next, camelIds)).toMatchObject({
      status: 'live',
      more: false,
      points: [{camelId: camel.id, trailIndex: 2, distanceM: 200}],
      standings: [
        {camelId: camel.id, speedMs: 10, elapsedS: 50, trailLength: 3},
      ],
    });

    await run([30, 40, 50]);
    const {endedAt} = await api.rounds.end(id);
    expect(await api.rounds.packedFeed(id)).toMatchObject({
      status: 'finished',
      endedAt,
    });
    expect(await api.rounds.statsOfMany([id])).toMatchObject([
      {camelId: camel.id, place: 1, totalTimeS: expect.closeTo(40)},
      {place: null, marks: ['no_data']},
    ]);
  });
});
