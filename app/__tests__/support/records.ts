const METRES_PER_DEGREE = 111_195.08;

/** All that the memory server asks of a JPEG is its first two bytes. */
export const jpeg = (mark = 0) => new Uint8Array([0xff, 0xd8, mark]).buffer;

export const fixAt = (t, metresNorth) => ({
  t,
  lat: 24.9 + metresNorth / METRES_PER_DEGREE,
  lng: 55.4,
});

export const addCamel = ({api}, name = 'Sabha') =>
  api.camels.create({name, sex: 'female'});

export const addDevice = async ({api}, server, camelId?, type?) => {
  const {id} = await api.devices.create({serial: server.provision(type)});
  return api.devices.update(id, {camelId});
};

/** A camel with a tracker, in a draft round of 1,000 m. */
export const addRaceDay = async (owner, server) => {
  const camel = await addCamel(owner);
  const device = await addDevice(owner, server, camel.id);
  const race = await owner.api.races.create({name: 'Cup', date: '2027-01-07'});
  const round = await owner.api.rounds.create({
    raceId: race.id,
    name: 'First',
    distanceM: 1000,
    camelIds: [camel.id],
  });
  return {camel, device, race, round};
};

/** Runs the round of `addRaceDay` at 10 m/s to its finish. */
export const runRound = async (owner, {round, camel}) => {
  const start = Date.parse((await owner.api.rounds.start(round.id)).startedAt);
  jest.setSystemTime(start + 102_000);
  owner.track(
    camel.id,
    Array.from({length: 52}, (_, step) =>
      fixAt(start + step * 2000, step * 20),
    ),
  );
};
