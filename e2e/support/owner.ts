import type {
  Fix,
  HardwareType,
  Language,
  NewCamel,
  NewRace,
  NewRound,
} from '@midmar/core';
import {
  type Locator,
  reportedFixOf,
  SimulatedDevice,
  START_LINE,
} from '@midmar/dev/simulator';
import {clientOf, signUpAt, TEST_PASSWORD} from '@midmar/server/testing/client';
import {destination} from '@turf/destination';
import type {Server} from './server.ts';

const FIRST_STRAIGHT_BEARING = 36;

/** A noiseless fix exactly this far from the start line, in a straight line. */
export const fixAt = (distanceM: number, t: number): Fix => {
  const [lng, lat] = destination(
    [START_LINE.lng, START_LINE.lat],
    distanceM,
    FIRST_STRAIGHT_BEARING,
    {units: 'meters'},
  ).geometry.coordinates as [number, number];
  return {t, lat, lng};
};

/** A new account, with short ways to set a scene through the API. */
export const signUpOwner = async (server: Server, language: Language) => {
  const account = await signUpAt(server.url, server.headers);
  const {api} = account;
  const user = await api.me.update({language});
  const simulated: SimulatedDevice[] = [];

  const addCamel = (name: string, profile?: Partial<NewCamel>) =>
    api.camels.create({name, sex: 'female', ...profile});

  const addDevice = async (
    type: HardwareType = 'trackerB',
    camelId?: string,
  ) => {
    const {serial, secret} = await server.provision(type);
    const claimed = await api.devices.create({serial});
    const link = clientOf(server.url, secret).api.deviceLink;
    return {
      device: camelId
        ? await api.devices.update(claimed.id, {camelId})
        : claimed,
      secret,
      link,
      report: (fixes: Fix[], batteryPct = 90) =>
        link.report({fixes: fixes.map(reportedFixOf), batteryPct}),
      /** Reports and obeys commands until the test ends. */
      simulate: (locate: Locator = t => fixAt(0, t)) => {
        const device = new SimulatedDevice({
          url: server.url,
          secret,
          type,
          locate,
          clock: {now: server.now},
        });
        simulated.push(device);
        return device.start();
      },
    };
  };

  const addRace = (details?: Partial<NewRace>) =>
    api.races.create({
      name: 'Winter Cup',
      date: '2027-01-09',
      track: 'Al Marmoom',
      ...details,
    });

  return {
    ...account,
    user,
    password: TEST_PASSWORD,
    addCamel,
    addDevice,
    addFittedCamel: async (name: string, type?: HardwareType) => {
      const camel = await addCamel(name);
      return {camel, ...(await addDevice(type, camel.id))};
    },
    addRace,
    /** In a race of its own unless given a `raceId`. */
    addRound: async (camels: {id: string}[], plan?: Partial<NewRound>) =>
      api.rounds.create({
        name: 'Round 1',
        distanceM: 1000,
        camelIds: camels.map(({id}) => id),
        ...plan,
        raceId: plan?.raceId ?? (await addRace()).id,
      }),
    stopDevices: () => Promise.all(simulated.map(device => device.stop())),
  };
};

export type Owner = Awaited<ReturnType<typeof signUpOwner>>;
