import {randomUUID} from 'node:crypto';
import {afterAll, describe, expect, it} from 'vitest';
import {commandedDevice, outcomeOf, startTestServer} from './support/index.ts';

const server = await startTestServer();
afterAll(server.close);
const {clock} = server;

describe('a command', () => {
  it('rides on a report’s reply, and takes effect once acknowledged', async () => {
    const tracker = await commandedDevice(server, 'trackerB');
    const {id, status, expiresAt} = await tracker.send('stop');
    expect(status).toBe('pending');
    expect(await tracker.collect()).toEqual([
      {id, kind: 'stop', payload: {}, expiresAt},
    ]);
    expect((await tracker.read()).reporting).toBe(true);
    await tracker.answer(id);
    expect(await tracker.api.commands.get(id)).toMatchObject({
      status: 'acked',
      ackAt: clock.date().toISOString(),
    });
    expect((await tracker.read()).reporting).toBe(false);
  });

  it('fails after 15 s out of coverage, and is never delivered', async () => {
    const tracker = await commandedDevice(server, 'trackerB');
    const {id} = await tracker.send('stop');
    clock.advance(14_999);
    expect(await tracker.fateOf(id)).toBe('pending');
    clock.advance(1);
    expect(await tracker.fateOf(id)).toBe('not_delivered');
    expect(await tracker.collect()).toEqual([]);
  });

  it('is handed out again every 2 s until it is answered', async () => {
    const tracker = await commandedDevice(server, 'trackerB');
    const {id} = await tracker.send('stop');
    await tracker.collect();
    expect(await tracker.collect()).toEqual([]);
    clock.advance(2000);
    expect(await tracker.collect()).toMatchObject([{id}]);
    clock.advance(2000);
    expect((await tracker.answer(id, false)).commands).toEqual([]);
    expect(await tracker.fateOf(id)).toBe('refused_by_device');
    expect((await tracker.read()).reporting).toBe(true);
  });

  it('stays failed after a late answer, which still shows what the device did', async () => {
    const tracker = await commandedDevice(server, 'trackerB');
    const {id} = await tracker.send('stop');
    await tracker.collect();
    clock.advance(60_000);
    await tracker.answer(id);
    expect(await tracker.fateOf(id)).toBe('not_acknowledged');
    expect((await tracker.read()).reporting).toBe(false);
  });

  it('supersedes a pending one that it contradicts, whatever order the answers come in', async () => {
    const tracker = await commandedDevice(server, 'trackerB');
    const stop = await tracker.send('stop');
    await tracker.collect();
    const settings = await tracker.send('applySettings');
    const start = await tracker.send('start');
    clock.advance(2000);
    expect(await tracker.collect()).toMatchObject([
      {id: settings.id},
      {id: start.id},
    ]);
    await tracker.answer(start.id);
    await tracker.answer(stop.id);
    expect((await tracker.read()).reporting).toBe(true);
    expect(await tracker.list()).toMatchObject([
      {status: 'acked'},
      {status: 'pending'},
      {failure: 'superseded'},
    ]);
  });

  it('cannot be answered by another device', async () => {
    const tracker = await commandedDevice(server, 'trackerB');
    const other = await commandedDevice(server, 'trackerB');
    const {id} = await tracker.send('stop');
    await Promise.all([tracker.collect(), other.answer(id)]);
    expect(await tracker.fateOf(id)).toBe('pending');
  });

  it('is refused if the device’s type does not take it', async () => {
    const {api, send} = await commandedDevice(server, 'trackerB');
    const {device} = await api.devices.addPhone({});
    expect(await outcomeOf(send('trigger'))).toBe('not_for_this_device');
    expect(
      await outcomeOf(api.commands.create(device.id, {kind: 'stop'})),
    ).toBe('not_for_this_device');
  });
});

describe('settings', () => {
  it('are confirmed only by the device’s answer', async () => {
    const tracker = await commandedDevice(server, 'trackerB');
    expect(await tracker.set({reportIntervalS: 5})).toMatchObject({
      settings: {reportIntervalS: 5},
      confirmedSettings: {reportIntervalS: 2},
    });
    const [command] = await tracker.collect();
    expect(command).toMatchObject({
      kind: 'applySettings',
      payload: {reportIntervalS: 5},
    });
    await tracker.answer(command.id);
    expect((await tracker.read()).confirmedSettings).toEqual({
      reportIntervalS: 5,
    });
  });

  it('merge key by key, by when each edit was made, and a repeat sends nothing', async () => {
    const robot = await commandedDevice(server, 'robot');
    const edit = (agoMs, settings) =>
      robot.editingAt(clock.now() - agoMs).devices.update(robot.id, {settings});
    await edit(1000, {whipLevel: 1});
    await edit(2000, {whipLevel: 5, volume: 9});
    await edit(1000, {whipLevel: 1});
    expect(await robot.collect()).toMatchObject([
      {payload: {whipLevel: 1, volume: 9, whipIntervalS: 10, voiceOn: false}},
    ]);
    expect(await robot.list()).toHaveLength(2);
  });

  it('can be asked for by a command, and sent again by one with no payload', async () => {
    const robot = await commandedDevice(server, 'robot');
    await robot.send('applySettings', {volume: 2});
    const {settings} = await robot.read();
    expect(settings.volume).toBe(2);
    clock.advance(15_000);
    const {id} = await robot.send('applySettings');
    expect(await robot.collect()).toMatchObject([{id, payload: settings}]);
  });

  it.each([
    ['trackerB', 'reportIntervalS', 3],
    ['trackerB', 'whipLevel', 1],
    ['robot', 'whipLevel', 6],
    ['robot', 'whipIntervalS', 0],
    ['robot', 'reportIntervalS', 2],
  ])('of a %s refuse %s = %d, by name', async (type, key, value) => {
    const device = await commandedDevice(server, type);
    await expect(device.set({[key]: value})).rejects.toMatchObject({
      status: 400,
      fields: [{field: `settings.${key}`}],
    });
    await expect(
      device.send('applySettings', {[key]: value}),
    ).rejects.toMatchObject({status: 400, fields: [{field: `payload.${key}`}]});
    expect(await device.list()).toEqual([]);
  });
});

describe('a trigger', () => {
  it('fails as not delivered if it is uncollected after 3 s', async () => {
    const robot = await commandedDevice(server, 'robot');
    const {id, expiresAt} = await robot.send('trigger');
    clock.advance(3000);
    expect(expiresAt).toBe(clock.date().toISOString());
    expect(await robot.collect()).toEqual([]);
    expect(await robot.fateOf(id)).toBe('not_delivered');
  });

  it('is delivered once, and without an answer in time may have fired', async () => {
    const robot = await commandedDevice(server, 'robot');
    const {id} = await robot.send('trigger');
    expect(await robot.collect()).toMatchObject([{id}]);
    clock.advance(2500);
    expect(await robot.collect()).toEqual([]);
    clock.advance(12_499);
    expect(await robot.fateOf(id)).toBe('pending');
    clock.advance(1);
    await robot.answer(id);
    expect(await robot.fateOf(id)).toBe('may_have_fired');
  });

  it('is made once for a request that is resent, however much later', async () => {
    const robot = await commandedDevice(server, 'robot');
    const body = {id: randomUUID(), kind: 'trigger'};
    const resend = () => robot.api.commands.create(robot.id, body);
    await Promise.all([resend(), resend()]);
    await robot.collect();
    await robot.answer(body.id);
    clock.advance(60_000);
    expect((await resend()).status).toBe('acked');
    expect(await robot.collect()).toEqual([]);
    expect(await robot.list()).toHaveLength(1);
  });

  it.each([
    ['the level last asked for, though unconfirmed', undefined, undefined, 3],
    ['no higher level sent with it', {whipLevel: 5}, undefined, 3],
    ['a lower level sent with it', {whipLevel: 1}, undefined, 1],
    ['a level lowered before it is collected', undefined, 2, 2],
    ['no level raised before it is collected', undefined, 5, 3],
  ])('carries %s', async (_, payload, changedTo, whipLevel) => {
    const robot = await commandedDevice(server, 'robot');
    await robot.set({whipLevel: 3});
    clock.advance(15_000);
    await robot.send('trigger', payload);
    await robot.set({whipLevel: changedTo});
    const [trigger] = await robot.collect();
    expect([trigger.kind, trigger.payload]).toEqual(['trigger', {whipLevel}]);
  });

  it.each([
    ['its answer', {collectedMs: 1000, answeredMs: 1500}, 11_500],
    [
      'its expiry, if the answer came later',
      {collectedMs: 0, answeredMs: 8000},
      13_000,
    ],
    ['its expiry, if no answer came', {collectedMs: 0}, 13_000],
    ['its creation, if it was never delivered', {}, 10_000],
  ])(
    'starts the whip interval at %s',
    async (_, {collectedMs, answeredMs}, freeMs) => {
      const robot = await commandedDevice(server, 'robot');
      const {id, createdAt} = await robot.send('trigger');
      const goTo = ms =>
        clock.advance(Date.parse(createdAt) + ms - clock.now());
      if (collectedMs !== undefined) {
        goTo(collectedMs);
        await robot.collect();
      }
      if (answeredMs !== undefined) {
        goTo(answeredMs);
        await robot.answer(id);
      }
      goTo(freeMs - 1);
      await expect(robot.send('trigger')).rejects.toMatchObject({
        code: 'trigger_too_soon',
        retryAfterS: 1,
      });
      goTo(freeMs);
      expect(await outcomeOf(robot.send('trigger'))).toBe('ok');
    },
  );

  it('never waits behind another, even with the shortest interval', async () => {
    const robot = await commandedDevice(server, 'robot');
    await robot.set({whipIntervalS: 1});
    await robot.send('trigger');
    clock.advance(2000);
    expect(await outcomeOf(robot.send('trigger'))).toBe('trigger_too_soon');
  });
});
