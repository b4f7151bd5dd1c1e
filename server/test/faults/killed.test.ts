import {omit, range} from 'es-toolkit';
import {expect, it} from 'vitest';
import {clientOf, gallop, underWay} from '../support/index.ts';
import {deploy} from './deployment.ts';

const {start, stalling, loggedTimesOf, titlesSentTo} = await deploy();

const CAMELS = 4;
const DISTANCE_M = 200;
const KILL_AFTER_ACKS = [15, 35, 55];

// A tracker's clock may be 30 s ahead, so a round this short need not be waited out.
const runOf = (t0, lane) =>
  gallop(t0, {forS: 22, speedMs: 10.3 + lane / 10, everyS: 1});

const figuresOf = async (url, {token, round}) => {
  const stats = await clientOf(url, token).api.rounds.stats(round.id);
  return JSON.parse(
    JSON.stringify(stats.map(stat => omit(stat, ['roundId', 'camelId']))),
    (_, value) => (typeof value === 'number' ? value.toFixed(3) : value),
  );
};

it('loses no acknowledged fix, and ends the round once, however often it is killed', async () => {
  let server = await start();
  const calm = await underWay(server, CAMELS, DISTANCE_M);
  for (const [lane, {report}] of calm.runners.entries()) {
    await report({fixes: runOf(calm.t0, lane)});
  }
  const stormy = await underWay(server, CAMELS, DISTANCE_M);

  let restarted = Promise.resolve();
  const killAndRestart = () =>
    (restarted = server.stop('SIGKILL').then(async () => {
      server = await start();
    }));
  let acks = 0;
  let resends = 0;
  const deliver = async (secret, fix) => {
    try {
      await clientOf(server.url, secret).api.deviceLink.report({fixes: [fix]});
    } catch (error) {
      expect(error.status).toBeUndefined();
      resends++;
      await restarted;
      return deliver(secret, fix);
    }
    if (KILL_AFTER_ACKS.includes(++acks)) {
      await killAndRestart();
    }
  };
  const run = (from, to) =>
    Promise.all(
      stormy.runners.map(async ({secret}, lane) => {
        for (const fix of runOf(stormy.t0, lane).slice(from, to)) {
          await deliver(secret, fix);
        }
      }),
    );

  await run(0, 18);
  // The last kill falls between storing the results and announcing them.
  const [finish] = await stalling('push_messages', async heldUp => {
    const lastStretch = run(18);
    await heldUp();
    void killAndRestart();
    return [lastStretch];
  });
  await finish;

  expect(resends).toBeGreaterThan(0);
  for (const [lane, {device}] of stormy.runners.entries()) {
    expect(await loggedTimesOf(device)).toEqual(
      runOf(stormy.t0, lane).map(({t}) => t),
    );
  }
  const figures = await figuresOf(server.url, stormy);
  expect(figures).toMatchObject(range(CAMELS).map(() => ({finished: true})));
  expect(figures).toEqual(await figuresOf(server.url, calm));
  expect(await titlesSentTo(stormy)).toEqual(['Round started', 'Round ended']);
}, 180_000);
