import {plainImage} from '../support/images.ts';
import {draftRound, fixAt, gallop, underWay} from '../support/index.ts';

/** An owner with a record of every kind, in `own`. Each has `mark` in its text, where it has any. */
export const fullStable = async (server, mark = 'Mine') => {
  const stable = await underWay(server);
  const {api, email, round, t0, report, runners} = stable;
  const [{camel, device, secret}] = runners;
  const unsavedAt = t0 + 900_000;
  server.clock.advance(1_500_000);
  await report({fixes: gallop(t0, {forS: 110})});
  await report({
    fixes: [
      ...gallop(unsavedAt - 20_000, {forS: 18, speedMs: 0, everyS: 2}),
      ...gallop(unsavedAt, {forS: 100, everyS: 2}),
      fixAt(unsavedAt + 110_000, 1000),
    ],
  });
  const draft = await draftRound(stable);
  await api.camels.update(camel.id, {name: mark});
  await api.camels.setPhoto(
    camel.id,
    await plainImage('red', 8, 8).png().toBuffer(),
  );
  await api.races.update(draft.raceId, {name: mark});
  const [{camelId, brokeAt}] = await api.camels.foundRuns(camel.id);
  const own = {
    email,
    secret,
    camel: camel.id,
    device: device.id,
    serial: device.serial,
    race: draft.raceId,
    draft: draft.id,
    finished: round.id,
    foundRun: {camelId, brokeAt},
    fix: {...fixAt(server.clock.now(), 1234), speedMs: 10},
    note: (await api.notes.create({camelId, rating: 5, text: mark})).id,
    phone: (await api.devices.addPhone({displayName: mark})).device.id,
    command: (await api.commands.create(device.id, {kind: 'start'})).id,
    support: (await api.support.create({text: mark})).id,
  };
  await report({acks: [{id: own.command, ok: true}]});
  return {...stable, own};
};
