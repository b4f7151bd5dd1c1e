import {Refusal} from '@midmar/core';
import {NavigationContext} from '@react-navigation/native';
import {act} from '@testing-library/react-native';
import {createCamel, updateCamel} from '../../redux/actions/camels';
import {sendCommand} from '../../redux/actions/devices';
import {
  useCamelForm,
  useCamelNotes,
  useCamels,
  useCommand,
  useDevices,
  usePastRuns,
  useRace,
  useRaces,
  useRanking,
  useRecentCommands,
  useRoundStats,
} from '../../redux/hooks';
import * as selectors from '../../redux/selectors';
import {
  addCamel,
  addRaceDay,
  elapse,
  failNext,
  holdReplies,
  runRound,
  settle,
  signedInPhone,
} from '../support';

jest.useFakeTimers();

/** One a day, every third of them training. */
const addLaterRaces = async ({api}, count) => {
  for (let day = 0; day < count; day += 1) {
    await api.races.create({
      name: `Race ${day}`,
      date: new Date(Date.UTC(2028, 0, 1 + day)).toISOString().slice(0, 10),
      kind: day % 3 === 0 ? 'training' : 'race',
    });
  }
};

test('a list shows what the phone holds at once, and keeps it through a failed pull to refresh', async () => {
  const {phone, owner} = await signedInPhone(addRaceDay);
  await addCamel(owner, 'Asayel');
  const {result} = phone.renderHook(useCamels);
  expect(result.current).toMatchObject({
    data: [{name: 'Sabha'}],
    loading: false,
    refreshing: false,
  });
  await settle();
  expect(result.current.data).toHaveLength(2);
  expect(phone.sent('GET /camels')).toHaveLength(1);

  failNext(phone.link, 'GET /camels', new Refusal('unavailable'));
  act(() => result.current.refetch());
  expect(result.current.refreshing).toBe(true);
  await settle();
  expect(result.current).toMatchObject({
    failure: {code: 'unavailable'},
    refreshing: false,
  });
  expect(result.current.data).toHaveLength(2);
});

test('a screen polls only while it has the focus and the app is in the foreground', async () => {
  const {phone} = await signedInPhone();
  const listeners = new Set();
  let isFocused = true;
  const navigation = {
    isFocused: () => isFocused,
    addListener: (_event, listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const setFocused = value => {
    isFocused = value;
    act(() => listeners.forEach(listener => listener()));
  };
  const pollsAfter = async ms => {
    await elapse(ms);
    return phone.sent('GET /devices').length;
  };
  phone.renderHook(
    () => useDevices({pollMs: 5000}),
    props => <NavigationContext value={navigation} {...props} />,
  );

  expect(await pollsAfter(11_000)).toBe(3);
  setFocused(false);
  expect(await pollsAfter(11_000)).toBe(3);
  setFocused(true);
  expect(await pollsAfter(100)).toBe(4);
  await phone.setAppState('background');
  expect(await pollsAfter(11_000)).toBe(4);
});

test('older races come page by page, also by kind, and one deleted elsewhere goes', async () => {
  const {phone, owner} = await signedInPhone(maker =>
    addLaterRaces(maker, 120),
  );
  const {result} = phone.renderHook(() => useRaces());
  const training = phone.renderHook(() => useRaces('training')).result;
  await settle();
  expect(training.current.data).toHaveLength(40);
  expect(training.current.hasMore).toBe(false);

  const lengths = [];
  while (result.current.hasMore) {
    lengths.push(result.current.data.length);
    act(() => result.current.loadMore());
    await settle();
  }
  expect([...lengths, result.current.data.length]).toEqual([50, 100, 120]);

  for (const index of [0, 49, 50, 75, 119]) {
    await owner.api.races.remove(result.current.data[index].id);
  }
  act(() => result.current.refetch());
  await settle();
  expect(result.current.data).toEqual(await owner.api.races.list({limit: 200}));
});

test('an old result loads on demand, and is then readable offline', async () => {
  const {phone, race, round} = await signedInPhone(async (owner, server) => {
    const day = await addRaceDay(owner, server);
    await runRound(owner, day);
    await addLaterRaces(owner, 60);
    return day;
  });
  const {result, unmount} = phone.renderHook(() => useRoundStats(round.id));
  expect(result.current).toMatchObject({data: undefined, loading: true});
  await settle();
  expect(result.current).toMatchObject({data: [{place: 1}], loading: false});

  unmount();
  await phone.setOnline(false);
  await phone.restart();
  expect(phone.select(selectors.selectStatsOfRound, round.id)).toHaveLength(1);
  expect(phone.select(selectors.selectRace, race.id).name).toBe('Cup');
});

test('opening a race that was deleted elsewhere says so, and drops it', async () => {
  const {phone, owner, race} = await signedInPhone(addRaceDay);
  await owner.api.races.remove(race.id);
  const {result} = phone.renderHook(() => useRace(race.id));
  await settle();
  expect(result.current).toMatchObject({
    data: undefined,
    failure: {code: 'not_found'},
  });
});

test('the server is not asked about a camel until it has it', async () => {
  const {phone} = await signedInPhone();
  const release = holdReplies(phone.link, 'POST /camels');
  const id = await phone.dispatch(createCamel({name: 'New', sex: 'male'}));
  const {result} = phone.renderHook(() => useCamelNotes(id));
  await settle();
  expect(result.current).toMatchObject({
    data: [],
    loading: false,
    failure: null,
  });
  expect(phone.sent('GET /notes')).toHaveLength(0);

  await act(async () => release());
  await settle();
  expect(phone.sent('GET /notes')).toHaveLength(1);
});

test("a camel's form and past runs stay readable offline, with the results that came since", async () => {
  const world = await signedInPhone(addRaceDay);
  const {phone, server, owner, camel, round} = world;
  const form = {
    camelId: camel.id,
    topSpeedMs: 12,
    lastRunAt: null,
    distances: [],
  };
  const oldRun = {
    camelId: camel.id,
    roundId: 'old',
    startedAt: '2020-01-01T05:00:00.000Z',
  };
  server.routes['GET /camels/:id/form'] = () => form;
  server.routes['GET /runs'] = () => [oldRun];
  const useDetail = () => [
    useCamelForm(camel.id).data,
    usePastRuns({camelId: camel.id}).data,
  ];
  const {unmount} = phone.renderHook(useDetail);
  await settle();
  unmount();
  await runRound(owner, world);
  await settle();

  await phone.setOnline(false);
  await phone.restart();
  const {result} = phone.renderHook(useDetail);
  await settle();
  expect(result.current).toMatchObject([
    form,
    [{roundId: round.id, raceName: 'Cup', roundDistanceM: 1000}, oldRun],
  ]);
});

test('a ranking is read again when a round finishes', async () => {
  const {phone, server, owner, camel, round} = await signedInPhone(addRaceDay);
  await owner.api.rounds.start(round.id);
  server.routes['GET /runs/ranking'] = () => [];
  const {result} = phone.renderHook(() => useRanking({distanceM: 1000}));
  await settle();
  expect(result.current.data).toEqual([]);

  server.routes['GET /runs/ranking'] = () => [{camelId: camel.id}];
  await act(() => owner.api.rounds.end(round.id));
  await settle();
  expect(result.current.data).toHaveLength(1);
});

test('a command is followed until it is answered, and no longer', async () => {
  const {phone, owner, device} = await signedInPhone(addRaceDay);
  const {id} = await phone.dispatch(sendCommand(device.id, {kind: 'stop'}));
  const {result} = phone.renderHook(() => [
    useCommand(id).data?.status,
    useRecentCommands(device.id).data?.[0].status,
  ]);
  await settle();
  expect(result.current).toEqual(['pending', 'pending']);

  owner.account.commands.get(id).status = 'acked';
  await elapse(1100);
  expect(result.current).toEqual(['acked', 'acked']);
  phone.link.requests.length = 0;
  await elapse(10_000);
  expect(phone.link.requests).toEqual([]);
});

test('records that have not changed keep their identity through edits and refreshes', async () => {
  const {phone, owner, device, race, other} = await signedInPhone(
    async (maker, server) => ({
      ...(await addRaceDay(maker, server)),
      other: await addCamel(maker, 'Asayel'),
    }),
  );
  const [, sabha] = phone.select(selectors.selectCamels);
  const rounds = phone.select(selectors.selectRoundsOfRace, race.id);
  failNext(phone.link, 'PUT /camels/:id', new Refusal('internal'), Infinity);
  await phone.dispatch(updateCamel(other.id, {breed: 'Omani'}));
  const camels = phone.select(selectors.selectCamels);
  expect(camels[1]).toBe(sabha);

  owner.account.devices.get(device.id).batteryPct = 50;
  await phone.setAppState('background');
  await phone.setAppState('active');
  expect(phone.select(selectors.selectDevice, device.id).batteryPct).toBe(50);
  expect(phone.select(selectors.selectCamels)).toBe(camels);
  expect(phone.select(selectors.selectRoundsOfRace, race.id)).toBe(rounds);
});

test('camels are listed by name, with numbers in their order', async () => {
  const names = ['asayel', 'Sabha 2', 'Sabha 10', 'أصايل', 'صبحة'];
  const {phone} = await signedInPhone(async owner => {
    for (const name of names.toReversed()) {
      await addCamel(owner, name);
    }
  });
  expect(phone.select(selectors.selectCamels).map(({name}) => name)).toEqual(
    names,
  );
});
