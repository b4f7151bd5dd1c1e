import {randomUUID} from 'node:crypto';
import {afterAll, describe, expect, it} from 'vitest';
import {
  fitStable,
  fixAt,
  outcomeOf,
  provisionDevice,
  startTestServer,
  tablesHolding,
} from './support/index.ts';

const server = await startTestServer();
afterAll(server.close);
const {clock, database} = server;

const claim = async (api, type) =>
  api.devices.create({serial: (await provisionDevice(database, type)).serial});

describe('claiming', () => {
  it('gives a device of the serial’s type, with its defaults', async () => {
    const {api} = await server.signUp();
    expect(await claim(api, 'robot')).toMatchObject({
      type: 'robot',
      displayName: 'Robot jockey 1',
      settings: {whipLevel: 0, whipIntervalS: 10},
      camelId: null,
      online: false,
    });
  });

  it('finds the same device however the serial is typed', async () => {
    const {api} = await server.signUp();
    const device = await claim(api, 'trackerB');
    const typed = device.serial
      .toLowerCase()
      .replace(/.{4}/g, '$& - ')
      .replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]);
    expect(await api.devices.create({serial: ` ${typed} `})).toEqual(device);
    expect(await api.devices.list()).toEqual([device]);
  });

  it('takes a whole stable at once, and gives each a number of its own', async () => {
    const {api} = await server.signUp();
    const names = Array.from({length: 25}, (_, n) => `Tracker ${n + 1}`);
    await Promise.all(names.map(() => claim(api, 'trackerB')));
    const listed = await api.devices.list();
    expect(listed.map(device => device.displayName).sort()).toEqual(
      names.sort(),
    );
  });

  it('names a device in its owner’s language', async () => {
    const {api} = await server.signUp();
    await api.me.update({language: 'ar'});
    expect((await claim(api, 'trackerBPlus')).displayName).toBe('جهاز تتبع 1');
  });

  it('gives a unit to only one of two owners who claim it together', async () => {
    const {serial} = await provisionDevice(database);
    const owners = [await server.signUp(), await server.signUp()];
    const replies = await Promise.all(
      owners.map(({http}) => http.post('/devices', {serial})),
    );
    expect(
      replies.map(({status, data}) => [status, data.message]).sort(),
    ).toEqual([
      [201, undefined],
      [409, 'Device registered to another account'],
    ]);
  });

  it('refuses unknown serials, and after ten of them the right one too', async () => {
    const {api} = await server.signUp();
    for (let guess = 0; guess < 10; guess++) {
      await expect(
        api.devices.create({serial: `X${guess}`}),
      ).rejects.toMatchObject({status: 404, message: 'Device not found'});
    }
    expect(await outcomeOf(claim(api, 'trackerB'))).toBe('too_many_requests');
  });
});

describe('renaming', () => {
  it('lets two devices share a name', async () => {
    const {api, runners} = await fitStable(server, 2);
    const twin = {displayName: 'Tracker 1'};
    await api.devices.update(runners[1].device.id, twin);
    expect(await api.devices.list()).toMatchObject([twin, twin]);
  });

  it('keeps the name that was given last, not the one that arrived last', async () => {
    const {api, editingAt} = await server.signUp();
    const {id} = await claim(api, 'trackerB');
    await editingAt(clock.now() - 1000).devices.update(id, {
      displayName: 'New',
    });
    const device = await editingAt(clock.now() - 2000).devices.update(id, {
      displayName: 'Old',
    });
    expect(device.displayName).toBe('New');
  });
});

describe('removing', () => {
  it('frees the camel, and can be repeated', async () => {
    const {api, runners} = await fitStable(server);
    const [{camel, device}] = runners;
    await api.devices.remove(device.id);
    await api.devices.remove(device.id);
    expect(await api.devices.list()).toEqual([]);
    expect((await api.camels.get(camel.id)).deviceId).toBeNull();
  });

  it('leaves the next owner nothing of the last one', async () => {
    const seller = await fitStable(server, 1, 'robot');
    const [{device, report}] = seller.runners;
    await report({fixes: [fixAt(clock.now(), 0)], batteryPct: 80});
    await seller.api.devices.update(device.id, {
      displayName: 'Mine',
      settings: {whipLevel: 5},
    });
    await seller.api.commands.create(device.id, {kind: 'trigger'});
    await seller.api.devices.remove(device.id);
    clock.advance(1000);

    const {api} = await server.signUp();
    const {id} = await api.devices.create({serial: device.serial});
    expect(await report({fixes: [fixAt(clock.now() - 500, 10)]})).toEqual({
      commands: [],
      rejected: [{index: 0, reason: 'unclaimed'}],
    });
    const bought = await api.devices.get(id);
    expect(bought).toMatchObject({
      displayName: 'Robot jockey 1',
      camelId: null,
      batteryPct: null,
      lastLat: null,
      settings: {whipLevel: 0},
    });
    expect(bought.confirmedSettings).toEqual({});
    expect(await api.commands.list(id)).toEqual([]);
  });
});

describe('a phone as a tracker', () => {
  const reportWith = secret =>
    outcomeOf(server.as(secret).api.deviceLink.report({}));

  it('is made once for a repeated request, and only its newest secret works', async () => {
    const {api} = await server.signUp();
    const id = randomUUID();
    const secrets = [
      await api.devices.addPhone({id}),
      await api.devices.addPhone({id}),
      await api.devices.renewPhoneSecret(id),
    ].map(({secret}) => secret);
    expect(await api.devices.list()).toMatchObject([
      {id, type: 'phone', displayName: 'Phone 1'},
    ]);
    expect(await Promise.all(secrets.map(reportWith))).toEqual([
      'unauthorized',
      'unauthorized',
      'ok',
    ]);
    expect(await tablesHolding(database, ...secrets)).toEqual([]);
  });

  it('leaves nothing in the inventory when it is removed', async () => {
    const {api} = await server.signUp();
    const {device, secret} = await api.devices.addPhone({});
    await api.devices.remove(device.id);
    expect(await reportWith(secret)).toBe('unauthorized');
    expect(await tablesHolding(database, device.serial)).toEqual([]);
  });

  it('is the only device whose secret an owner can renew', async () => {
    const {api} = await server.signUp();
    const {id} = await claim(api, 'trackerB');
    expect(await outcomeOf(api.devices.renewPhoneSecret(id))).toBe(
      'not_for_this_device',
    );
    expect(await outcomeOf(api.devices.addPhone({id}))).toBe(
      'not_for_this_device',
    );
  });
});
