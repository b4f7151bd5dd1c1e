import {fitStable, liveRound, startTestServer} from '@midmar/server/testing';
import {afterAll, expect, it} from 'vitest';
import {FakePush} from '../push/fake-push.ts';

const push = new FakePush();
const server = await startTestServer({}, {push});
afterAll(server.close);

it('records what the server sends, and tells its listeners at once', async () => {
  const stable = await fitStable(server);
  await stable.api.me.registerPushToken({token: await push.registerToken()});
  const heard = [];
  const stopListening = push.onMessage(({title}) => heard.push(title));

  const {id: roundId} = await liveRound(stable);
  stopListening();
  await stable.api.rounds.end(roundId);

  expect(heard).toEqual(['Round started']);
  expect(push.sent).toMatchObject([
    {userId: stable.user.id, seq: 1, target: {screen: 'liveRace', roundId}},
    {userId: stable.user.id, seq: 2, title: 'Round ended'},
  ]);
});
