import {randomUUID} from 'node:crypto';
import {range} from 'es-toolkit';
import {afterAll, describe, expect, it, vi} from 'vitest';
import {
  fitStable,
  fixAt,
  gallop,
  liveRound,
  openSocket,
  outcomeOf,
  startTestServer,
} from '../support/index.ts';
import {fullStable} from './full-stable.ts';
import {OWNER_ROUTES, requestTo} from './routes.ts';

const server = await startTestServer();
afterAll(server.close);

const pushesOf = async (phone, count) => {
  await vi.waitFor(() => expect(phone.pushes()).toHaveLength(count), 10_000);
  return phone.pushes();
};

describe('an id that two owners bring', () => {
  const creates = Object.entries(OWNER_ROUTES).filter(
    ([, build]) => build.length === 2,
  );

  it.each(creates)(
    'at once to %s goes to one of them',
    async (route, build) => {
      const owners = [await fullStable(server), await fullStable(server)];
      const id = randomUUID();
      const replies = await Promise.all(
        owners.map(({http, own}) =>
          http(
            requestTo(
              route,
              build(own, () => id),
            ),
          ),
        ),
      );
      expect(replies.map(({status}) => status).sort()).toEqual([201, 404]);
    },
  );

  it('does not open a removed device’s history to the second', async () => {
    const first = await fullStable(server);
    await first.api.devices.remove(first.own.device);
    const {api} = await server.signUp();
    expect(await outcomeOf(api.devices.addPhone({id: first.own.device}))).toBe(
      'not_found',
    );
  });

  it('for a race and a device puts neither’s name in the other’s notification', async () => {
    const {api, token, own} = await fullStable(server, 'My race');
    const stranger = await server.signUp();
    await stranger.api.devices.addPhone({
      id: own.race,
      displayName: 'Not mine',
    });
    await api.rounds.start(own.draft);
    const phone = await openSocket(server.url, {token});
    expect((await pushesOf(phone, 3)).at(-1).body).toBe(
      'My race · First round',
    );
  });
});

describe('a resold device', () => {
  it('shows its new owner no position, run or command of the old, and the old none of the new', async () => {
    const seller = await fullStable(server);
    await seller.api.devices.remove(seller.own.device);
    server.clock.advance(1000);
    const buyer = await server.signUp();
    const camel = await buyer.api.camels.create({name: 'Barq', sex: 'male'});
    const {id} = await buyer.api.devices.create({serial: seller.own.serial});
    await buyer
      .editingAt(seller.t0 - 60_000)
      .devices.update(id, {camelId: camel.id});
    await seller.report({fixes: gallop(seller.t0, {forS: 110, everyS: 2})});

    expect(await buyer.api.devices.get(id)).toMatchObject({
      camelId: camel.id,
      lastFixAt: null,
      lastLat: null,
      lastLng: null,
    });
    expect(await buyer.api.camels.foundRuns(camel.id)).toEqual([]);
    expect(await buyer.api.commands.list(id)).toEqual([]);

    const brokeAt = server.clock.now() + 30_000;
    server.clock.advance(300_000);
    await seller.report({
      fixes: [
        ...range(1, 10).map(step => fixAt(brokeAt - step * 2000, 0)),
        ...gallop(brokeAt, {forS: 100, everyS: 2}),
      ],
    });
    expect(await buyer.api.camels.foundRuns(camel.id)).toHaveLength(1);
    expect(await seller.api.camels.foundRuns(seller.own.camel)).toMatchObject([
      seller.own.foundRun,
    ]);
  });
});

describe('the socket', () => {
  it('carries nothing of another owner’s rounds, commands or batteries', async () => {
    const [mine, theirs] = [await fitStable(server), await fitStable(server)];
    const phone = await openSocket(server.url, {
      token: mine.token,
      afterSeq: 0,
      ownerId: theirs.user.id,
    });
    const [{device, report}] = theirs.runners;
    const {t0} = await liveRound(theirs, 100);
    const {id} = await theirs.api.commands.create(device.id, {kind: 'stop'});
    await report({
      fixes: gallop(t0, {forS: 20}),
      batteryPct: 5,
      acks: [{id, ok: true}],
    });

    // Wake-ups keep their order, so anything of theirs would have come before this.
    const round = await liveRound(mine);
    expect(await pushesOf(phone, 1)).toMatchObject([
      {target: {roundId: round.id}},
    ]);
    expect(phone.nudges()).toEqual([{subject: 'round', id: round.id}]);
  });
});
