import {randomUUID} from 'node:crypto';
import {afterAll, describe, expect, it} from 'vitest';
import {
  fitStable,
  fixAt,
  gallop,
  liveRound,
  startTestServer,
} from './support/index.ts';

const sent = [];
const server = await startTestServer(
  {},
  {push: {send: async (userId, title) => void sent.push({userId, title})}},
);
afterAll(server.close);

const named = {name: 'Training', date: '2027-01-07'};
const titlesTo = ({user}) =>
  sent.filter(({userId}) => userId === user.id).map(({title}) => title);

/** Stands for 20 s, runs 2,040 m at 36 km/h and stands again. The clock ends up past it. */
const morningRun = () => {
  const t0 = server.clock.now() + 21_000;
  server.clock.advance(300_000);
  return [
    ...gallop(t0 - 20_000, {forS: 18, speedMs: 0, everyS: 2}),
    ...gallop(t0, {forS: 204, everyS: 2}),
    fixAt(t0 + 210_000, 2040),
    fixAt(t0 + 220_000, 2040),
  ];
};

const foundFor = ({api, runners}, lane = 0) =>
  api.camels.foundRuns(runners[lane].camel.id);

describe('a quick run', () => {
  it('is live at once, and a repeated request starts no second one', async () => {
    const stable = await fitStable(server);
    const plan = {
      ...named,
      id: randomUUID(),
      distanceM: 2000,
      camelIds: [stable.runners[0].camel.id],
    };
    const round = await stable.api.training.quickRun(plan);
    expect(round).toMatchObject({id: plan.id, status: 'live', distanceM: 2000});
    expect(await stable.api.training.quickRun(plan)).toEqual(round);
    expect(await stable.api.races.list()).toMatchObject([
      {...named, kind: 'training', status: 'live'},
    ]);
    expect(titlesTo(stable)).toEqual(['Round started']);
  });

  it('leaves nothing behind when its start is refused', async () => {
    const {api} = await server.signUp();
    const {id} = await api.camels.create({name: 'Wadha', sex: 'female'});
    await expect(
      api.training.quickRun({...named, distanceM: 2000, camelIds: [id]}),
    ).rejects.toMatchObject({camels: [{name: 'Wadha'}]});
    expect(await api.races.list()).toEqual([]);
  });
});

describe('a forgotten run', () => {
  it('has all its companions at once, however many other trackers are on', async () => {
    const stable = await fitStable(server, 70);
    const fixes = morningRun();
    const standing = fixes.map(({t}) => fixAt(Date.parse(t), 0));
    await Promise.all(
      stable.runners.map(({report}, lane) =>
        report({fixes: lane < 20 ? fixes : standing}),
      ),
    );
    const [run] = await foundFor(stable);
    expect(run.companions).toHaveLength(19);
  });

  it('is saved with its companion, timed from the break, once and unannounced', async () => {
    const stable = await fitStable(server, 2);
    const fixes = morningRun();
    await Promise.all(stable.runners.map(({report}) => report({fixes})));
    const [run, ...more] = await foundFor(stable);
    expect(more).toEqual([]);
    expect(run).toMatchObject({
      distanceM: expect.closeTo(2040, 0),
      companions: [{camelId: stable.runners[1].camel.id}],
    });

    const recovery = {
      ...named,
      id: randomUUID(),
      runs: [run, ...run.companions],
    };
    const round = await stable.api.training.recover(recovery);

    expect(round).toMatchObject({
      status: 'finished',
      distanceM: 2000,
      startedAt: run.brokeAt,
    });
    const result = {
      finished: true,
      marks: [],
      totalTimeS: expect.closeTo(200, -0.5),
    };
    expect(await stable.api.rounds.stats(round.id)).toMatchObject([
      result,
      result,
    ]);
    expect([
      await foundFor(stable),
      await foundFor(stable, 1),
      titlesTo(stable),
    ]).toEqual([[], [], []]);
    expect(await stable.api.training.recover(recovery)).toEqual(round);
    await expect(
      stable.api.training.recover({...named, runs: [run]}),
    ).rejects.toMatchObject({code: 'run_already_saved'});
  });

  it.each([
    ['a round over its length', 2000, 0],
    ['a round over half of it', 1000, 1],
  ])('after %s (%i m) is offered %i times', async (_, distanceM, count) => {
    const stable = await fitStable(server);
    await liveRound(stable, distanceM);
    await stable.runners[0].report({fixes: morningRun()});
    expect(await foundFor(stable)).toHaveLength(count);
  });

  it('is offered once its backlog arrives after the round closed', async () => {
    const stable = await fitStable(server);
    const round = await liveRound(stable, 2000);
    const fixes = morningRun();
    await stable.runners[0].report({fixes: fixes.slice(0, 60)});
    await stable.api.rounds.end(round.id);
    expect(await foundFor(stable)).toEqual([]);
    await stable.runners[0].report({fixes: fixes.slice(60)});
    expect(await foundFor(stable)).toMatchObject([
      {distanceM: expect.closeTo(2040, 0)},
    ]);
  });

  it('stays with the camel that wore the device, also once that is moved and removed', async () => {
    const stable = await fitStable(server, 2);
    const [{device, report}, {camel}] = stable.runners;
    const fixes = morningRun();
    await stable.api.devices.update(device.id, {camelId: camel.id});
    await report({fixes});
    await stable.api.devices.remove(device.id);
    expect(await foundFor(stable)).toHaveLength(1);
    expect(await foundFor(stable, 1)).toEqual([]);
  });

  it('cannot be saved by another owner, twice in one round, or with a run of another break', async () => {
    const stable = await fitStable(server, 2);
    await stable.runners[0].report({fixes: morningRun()});
    await stable.runners[1].report({fixes: morningRun()});
    const [[run], [later]] = [
      await foundFor(stable),
      await foundFor(stable, 1),
    ];
    const save = ({api}, ...runs) => api.training.recover({...named, runs});
    await expect(save(await server.signUp(), run)).rejects.toMatchObject({
      status: 404,
    });
    await expect(save(stable, run, run)).rejects.toMatchObject({
      fields: [{field: 'runs', problem: 'repeated'}],
    });
    await expect(save(stable, run, later)).rejects.toMatchObject({
      fields: [{field: 'runs'}],
    });
  });
});
