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

/** Holds back the replies to one route. The returned function lets them through. */
export const holdReplies = (link, route) => {
  let release;
  const until = new Promise(resolve => (release = resolve));
  link.fault = request => (request.route === route ? {until} : undefined);
  return release;
};

/** The fault befalls the next requests to a route, and no later ones. */
export const failNext = (link, route, fault, times = 1) => {
  link.fault = request =>
    request.route === route && times-- > 0 ? fault : undefined;
};
