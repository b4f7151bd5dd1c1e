import {EventEmitter, once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {expect, onTestFinished, test, vi} from 'vitest';
import {SimulatedDevice} from '../simulator/index.ts';

const START = Date.UTC(2027, 0, 7, 3);

const until = check => vi.waitFor(check, {timeout: 60_000, interval: 5});

/** A clock that moves only when told. */
const handClock = () => {
  const ticks = new EventEmitter();
  let now = START;
  return {
    now: () => now,
    sleep: async (ms, signal) => {
      for (const dueAt = now + ms; now < dueAt;) {
        await once(ticks, 'tick', {signal});
      }
    },
    pass: async seconds => {
      for (let second = 0; second < seconds; second++) {
        now += 1000;
        ticks.emit('tick');
        await new Promise(setImmediate);
      }
    },
  };
};

/** A device link that takes every report unless `replies` says otherwise, and holds each poll. */
const mockLink = async () => {
  const link = {taken: [], replies: [], polls: new Set(), tokens: new Set()};
  const server = createServer(async (request, response) => {
    link.tokens.add(request.headers.authorization);
    const reply = ({status = 200, headers = {}, commands = []}) =>
      response
        .writeHead(status, headers)
        .end(JSON.stringify({commands, rejected: []}));
    if (request.method === 'GET') {
      link.polls.add(reply);
      response.on('close', () => link.polls.delete(reply));
      return;
    }
    const report = await json(request).catch(() => null);
    const planned = link.replies.shift() ?? {};
    if (report && !planned.status) {
      link.taken.push(report);
    }
    reply(planned);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return {
    ...link,
    url: `http://127.0.0.1:${server.address().port}`,
    seconds: () =>
      link.taken.flatMap(({fixes}) =>
        fixes.map(({t}) => (Date.parse(t) - START) / 1000),
      ),
    acks: () => link.taken.flatMap(({acks}) => acks),
  };
};

const commandOf = (id, kind, {payload = {}, expiresS = 600} = {}) => ({
  id,
  kind,
  payload,
  expiresAt: new Date(START + expiresS * 1000).toISOString(),
});

const setUp = async (type = 'trackerB') => {
  const link = await mockLink();
  const clock = handClock();
  const device = new SimulatedDevice({
    url: link.url,
    secret: 'secret',
    type,
    clock,
    locate: t => ({t, lat: 25, lng: 55}),
  });
  const obeyed = [];
  device.on('obeyed', ({id}) => obeyed.push(id)).start();
  onTestFinished(() => device.stop());
  const settled = () =>
    until(() => {
      expect(device.firmware.unsent).toBe(0);
      expect(link.polls.size).toBe(1);
    });
  const deliver = async (...commands) => {
    const [answerPoll] = link.polls;
    link.polls.clear();
    answerPoll({commands});
    await settled();
  };
  await settled();
  return {link, clock, device, obeyed, settled, deliver};
};

test('it reports at its interval under its secret, and drains its battery', async () => {
  const {link, clock, device, settled} = await setUp();
  await clock.pass(6);
  await settled();
  expect(link.seconds()).toEqual([0, 2, 4, 6]);
  expect([...link.tokens]).toEqual(['Bearer secret']);
  expect(device.firmware.batteryPct).toBeLessThan(100);
});

test("it takes new settings from a report's reply, and acknowledges them", async () => {
  const {link, clock, settled} = await setUp();
  const payload = {reportIntervalS: 5};
  link.replies.push({commands: [commandOf('a', 'applySettings', {payload})]});
  await clock.pass(2);
  await settled();
  await clock.pass(10);
  await settled();
  expect(link.acks()).toEqual([{id: 'a', ok: true}]);
  expect(link.seconds()).toEqual([0, 2, 7, 12]);
});

test('stopped, it takes no fixes but still hears Start', async () => {
  const {link, clock, deliver} = await setUp();
  await deliver(commandOf('a', 'stop'));
  await clock.pass(9);
  await deliver(commandOf('b', 'start'));
  expect(link.seconds()).toEqual([0, 9]);
  expect(link.acks().map(({id}) => id)).toEqual(['a', 'b']);
});

test('a robot strikes once for a repeated trigger, and never for an expired one', async () => {
  const {link, obeyed, deliver} = await setUp('robot');
  await deliver(commandOf('late', 'trigger', {expiresS: -1}));
  await deliver(commandOf('a', 'trigger'));
  await deliver(commandOf('a', 'trigger'));
  expect(obeyed).toEqual(['a']);
  expect(link.acks().map(({id}) => id)).toEqual(['a', 'a']);
});

test('a tracker refuses a trigger', async () => {
  const {link, obeyed, deliver} = await setUp('trackerBPlus');
  await deliver(commandOf('a', 'trigger'));
  expect(obeyed).toEqual([]);
  expect(link.acks()).toEqual([{id: 'a', ok: false}]);
});

test('out of coverage it is silent, then sends its backlog oldest first', async () => {
  const {link, clock, device, settled} = await setUp();
  device.loseCoverage();
  await clock.pass(2100);
  await until(() => expect(link.polls.size).toBe(0));
  expect(link.seconds()).toEqual([0]);
  device.regainCoverage();
  await settled();
  expect(link.taken.map(({fixes}) => fixes.length)).toEqual([1, 1000, 50]);
  expect(link.seconds()).toEqual(Array.from({length: 1051}, (_, i) => i * 2));
});

test.each([429, 503])(
  'after a %d it keeps its fixes until Retry-After',
  async status => {
    const {link, clock, device, settled} = await setUp();
    link.replies.push({status, headers: {'retry-after': '7'}});
    const retrying = once(device, 'retrying');
    await clock.pass(2);
    expect((await retrying)[1]).toBe(7000);
    await clock.pass(7);
    await settled();
    expect(link.taken.map(({fixes}) => fixes.length)).toEqual([1, 4]);
    expect(link.seconds()).toEqual([0, 2, 4, 6, 8]);
  },
);

test('a wrong secret stops it, with its poll closed', async () => {
  const {link, clock, device} = await setUp();
  link.replies.push({status: 401});
  const refused = once(device, 'refused');
  await clock.pass(2);
  expect((await refused)[0].status).toBe(401);
  await clock.pass(10);
  await until(() => expect(link.polls.size).toBe(0));
  expect(device.firmware.unsent).toBe(1);
});
