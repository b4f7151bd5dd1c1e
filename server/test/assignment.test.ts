import {fittingsOf, ROUND_TIME_LIMIT_MS} from '@midmar/core';
import fc from 'fast-check';
import {afterAll, describe, expect, it} from 'vitest';
import {findWornDevices} from '../src/devices/worn-devices.ts';
import {
  fitStable,
  liveRound,
  outcomeOf,
  startTestServer,
} from './support/index.ts';

const server = await startTestServer();
afterAll(server.close);
const {clock} = server;

const historyOf = ({user}, camelId, since = 0) =>
  findWornDevices(server.database.manager, user.id, new Date(since)).then(
    worn => worn.filter(each => each.camelId === (camelId ?? each.camelId)),
  );

describe('assigning', () => {
  it('unlinks the device’s old camel and the camel’s old device', async () => {
    const {api, runners} = await fitStable(server, 2);
    const [a, b] = runners;
    await api.devices.update(a.device.id, {camelId: b.camel.id});
    expect((await api.devices.get(a.device.id)).camelId).toBe(b.camel.id);
    expect((await api.devices.get(b.device.id)).camelId).toBeNull();
    expect((await api.camels.get(a.camel.id)).deviceId).toBeNull();
    expect((await api.camels.get(b.camel.id)).deviceId).toBe(a.device.id);
  });

  it('refuses a camel that is deleted or another owner’s', async () => {
    const {api, runners} = await fitStable(server);
    const [{camel, device}] = runners;
    const [foreign] = (await fitStable(server)).runners;
    await api.camels.remove(camel.id);
    for (const {id} of [camel, foreign.camel]) {
      expect(
        await outcomeOf(api.devices.update(device.id, {camelId: id})),
      ).toBe('not_found');
    }
  });

  it('frees the device of a camel whose deletion was made before the swap', async () => {
    const {api, editingAt, runners} = await fitStable(server);
    await editingAt(clock.now() - 60_000).camels.remove(runners[0].camel.id);
    expect(await api.devices.list()).toMatchObject([{camelId: null}]);
  });
});

describe('during a live round', () => {
  it('neither side can be changed until the round is over', async () => {
    const stable = await fitStable(server, 2);
    const {devices} = stable.api;
    const [racing, resting] = stable.runners;
    await liveRound({...stable, runners: [racing]});
    const assign = ({device}, camelId) =>
      outcomeOf(devices.update(device.id, {camelId}));

    expect(await assign(racing, resting.camel.id)).toBe('device_in_live_round');
    expect(await assign(racing, null)).toBe('device_in_live_round');
    expect(await assign(resting, racing.camel.id)).toBe('camel_in_live_round');
    expect(await outcomeOf(devices.remove(racing.device.id))).toBe(
      'device_in_live_round',
    );
    expect(await assign(racing, racing.camel.id)).toBe('ok');
    expect(await assign(resting, null)).toBe('ok');
    expect(await historyOf(stable, racing.camel.id)).toMatchObject([
      {deviceId: racing.device.id, until: null},
    ]);

    clock.advance(ROUND_TIME_LIMIT_MS);
    expect(await assign(racing, resting.camel.id)).toBe('ok');
  });
});

describe('the history', () => {
  it('dates a swap by when it was made, and outlives the device', async () => {
    const stable = await fitStable(server);
    const [{camel, device}] = stable.runners;
    const other = await stable.api.camels.create({name: 'B', sex: 'male'});
    const [fitted, refitted, swapped, removed] = [0, 1, 2, 3].map(
      minute => new Date(clock.now() + minute * 60_000),
    );
    clock.advance(3 * 60_000);
    await stable
      .editingAt(+swapped)
      .devices.update(device.id, {camelId: other.id});
    await stable
      .editingAt(+refitted)
      .devices.update(device.id, {camelId: camel.id});
    await stable.api.devices.remove(device.id);
    expect(await historyOf(stable)).toEqual([
      {camelId: camel.id, deviceId: device.id, from: fitted, until: swapped},
      {camelId: other.id, deviceId: device.id, from: swapped, until: removed},
    ]);
  });

  it('and the devices follow core’s rule, whatever order the swaps arrive in', async () => {
    const stable = await fitStable(server, 3);
    const {api, editingAt, runners} = stable;
    const arrivals = fc.array(
      fc.record({
        deviceId: fc.constantFrom(...runners.map(({device}) => device.id)),
        camelId: fc.constantFrom(null, ...runners.map(({camel}) => camel.id)),
        at: fc.integer({min: 1, max: 6}),
      }),
      {minLength: 5, maxLength: 9},
    );
    const known = runners.map(({camel, device}) => ({
      deviceId: device.id,
      camelId: camel.id,
      at: clock.now(),
    }));
    const wornAt = (spans, time) =>
      new Map(
        spans
          .filter(
            ({at, from = at, until}) =>
              from <= time && time < (until ?? Infinity),
          )
          .map(({deviceId, camelId}) => [deviceId, camelId]),
      );
    await fc.assert(
      fc.asyncProperty(arrivals, async swaps => {
        const start = clock.now();
        clock.advance(7);
        for (const {deviceId, camelId, at} of swaps) {
          known.push({deviceId, camelId, at: start + at});
          await editingAt(start + at).devices.update(deviceId, {camelId});
        }
        const expected = fittingsOf(known);
        const history = await historyOf(stable, undefined, start);
        for (let time = start; time < clock.now(); time++) {
          expect(wornAt(history, time)).toEqual(wornAt(expected, time));
        }
        const worn = (await api.devices.list()).filter(({camelId}) => camelId);
        expect(new Map(worn.map(({id, camelId}) => [id, camelId]))).toEqual(
          wornAt(expected, clock.now()),
        );
      }),
      {seed: 3, numRuns: 25, endOnFailure: true},
    );
  });
});
