import {SOCKET_UNAUTHORIZED} from '@midmar/core';
import {countBy, range} from 'es-toolkit';
import {expect, it} from 'vitest';
import {
  clientOf,
  gallop,
  openSocket,
  outcomeOf,
  signUpAt,
  underWay,
} from '../support/index.ts';
import {deploy, eventually, faultsLoggedBy} from './deployment.ts';

const {database, start, titlesSentTo} = await deploy();

/** `via` gives the API through one process or the other, by whether the number is even. */
const startPair = async () => {
  const servers = await Promise.all([start(), start()]);
  return {
    servers,
    via: (turn, token) => clientOf(servers[turn % 2].url, token).api,
  };
};

it('run one round between them, with its reports, polls, commands and sockets on both', async () => {
  const {servers, via} = await startPair();
  const {token, round, t0, runners} = await underWay(servers[0], 6, 200);
  const phones = await Promise.all(
    servers.map(({url}) => openSocket(url, {token})),
  );

  const race = async ({secret}, lane) => {
    for (const [step, fix] of gallop(t0, {forS: 22, everyS: 1}).entries()) {
      await via(lane + step, secret).deviceLink.report({fixes: [fix]});
    }
  };
  const command = async ({device, secret}, lane) => {
    const delivery = via(lane, secret).deviceLink.awaitCommands();
    const {id} = await via(lane + 1, token).commands.create(device.id, {
      kind: 'start',
    });
    expect(await delivery).toMatchObject({commands: [{id}]});
    await via(lane + 1, secret).deviceLink.report({acks: [{id, ok: true}]});
    expect(await via(lane, token).commands.get(id)).toMatchObject({
      status: 'acked',
    });
  };
  const follow = async () => {
    const seqs = [];
    let feed = {lastSeq: 0};
    for (let turn = 0; feed.status !== 'finished'; turn++) {
      feed = await via(turn, token).rounds.feed(round.id, {
        afterSeq: feed.lastSeq,
      });
      seqs.push(...feed.points.map(({seq}) => seq));
    }
    return seqs;
  };
  const [seqs] = await Promise.all([
    follow(),
    ...runners.map(race),
    ...runners.map(command),
  ]);

  const {lastSeq} = await via(0, token).rounds.feed(round.id);
  expect(lastSeq).toBeGreaterThan(100);
  expect(seqs).toEqual(range(1, lastSeq + 1));
  for (const phone of phones) {
    await eventually(() => {
      expect(phone.pushes()).toMatchObject([
        {title: 'Round started'},
        {title: 'Round ended'},
      ]);
      expect(phone.nudges()).toContainEqual({subject: 'feed', id: round.id});
    });
  }

  await via(0, token).auth.logout();
  expect(await phones[1].closed).toBe(SOCKET_UNAUTHORIZED);
  expect(await outcomeOf(via(1, token).me.get())).toBe('unauthorized');
  expect(faultsLoggedBy(...servers)).toEqual([]);
});

it('fire each deadline once, and count wrong passwords together', async () => {
  const {servers, via} = await startPair();
  const stables = await Promise.all(
    range(6).map(turn => underWay(servers[turn % 2])),
  );
  const deadline = new Date();
  await database.query(
    `UPDATE rounds SET "deadlineAt" = $1 WHERE status = 'live'`,
    [deadline],
  );

  // Half are left to the two sweeps. In the rest, reads and reports compete with them.
  await Promise.all(
    stables
      .slice(3)
      .flatMap(({token, round, runners}) =>
        range(2).flatMap(turn => [
          via(turn, token).rounds.feed(round.id),
          via(turn, runners[0].secret).deviceLink.report({}),
        ]),
      ),
  );
  for (const stable of stables) {
    await eventually(async () =>
      expect(await titlesSentTo(stable)).toContain('Round ended'),
    );
  }

  const {email} = await signUpAt(servers[0].url);
  const guesses = await Promise.all(
    range(16).map(turn =>
      outcomeOf(via(turn).auth.login({email, password: 'a wrong guess'})),
    ),
  );
  expect(countBy(guesses, String)).toEqual({
    wrong_credentials: 10,
    too_many_requests: 6,
  });

  for (const stable of stables) {
    expect(await titlesSentTo(stable)).toEqual([
      'Round started',
      'Round ended',
    ]);
    expect(await stable.api.rounds.get(stable.round.id)).toMatchObject({
      endedAt: deadline.toISOString(),
    });
  }
  expect(faultsLoggedBy(...servers)).toEqual([]);
});
