import type {HardwareType, ReportedFix} from '@midmar/core';
import {destination} from '@turf/destination';
import type {DataSource} from 'typeorm';
import {clientOf, signUpAt} from './client.ts';
import {provisionDevice} from './devices.ts';

const START_LINE = [55.46, 24.99];

/** An exact fix at `t`, in epoch milliseconds, that many metres up a straight track. */
export const fixAt = (t: number, distanceM: number): ReportedFix => {
  const [lng, lat] = destination(START_LINE, distanceM, 0, {units: 'meters'})
    .geometry.coordinates as [number, number];
  return {t: new Date(t).toISOString(), lat, lng};
};

/** A steady run from the start line, with a fix at `from` and one at its end. */
export const gallop = (
  from: number,
  {
    forS,
    speedMs = 10,
    everyS = 10,
  }: {forS: number; speedMs?: number; everyS?: number},
): ReportedFix[] =>
  Array.from({length: Math.ceil(forS / everyS) + 1}, (_, step) =>
    fixAt(from + step * everyS * 1000, step * everyS * speedMs),
  );

/** A new owner whose camels each wear a device. `report` posts as that device. */
export const fitStable = async (
  {url, database}: {url: string; database: DataSource},
  camelCount = 1,
  type: HardwareType = 'trackerB',
) => {
  const owner = await signUpAt(url);
  const {camels, devices} = owner.api;
  const runners = [];
  for (let number = 1; number <= camelCount; number++) {
    const {serial, secret} = await provisionDevice(database, type);
    const camel = await camels.create({name: `Camel ${number}`, sex: 'female'});
    const {id} = await devices.create({serial});
    const device = await devices.update(id, {camelId: camel.id});
    const {report} = clientOf(url, secret).api.deviceLink;
    runners.push({camel, device, secret, report});
  }
  return {...owner, runners};
};

type Stable = Awaited<ReturnType<typeof fitStable>>;

/** A draft round of the whole stable, in a race of its own. */
export const draftRound = async ({api, runners}: Stable, distanceM = 1000) => {
  const race = await api.races.create({
    name: 'Morning race',
    date: '2027-01-07',
    track: 'Al Marmoom',
  });
  return api.rounds.create({
    raceId: race.id,
    name: 'First round',
    distanceM,
    camelIds: runners.map(({camel}) => camel.id),
  });
};

/** A live round of the whole stable. `t0` is its Start in epoch milliseconds. */
export const liveRound = async (stable: Stable, distanceM = 1000) => {
  const {id} = await draftRound(stable, distanceM);
  const round = await stable.api.rounds.start(id);
  return {...round, t0: Date.parse(round.startedAt as string)};
};

/** A new stable with its round live. `report` is the first camel's. */
export const underWay = async (
  server: Parameters<typeof fitStable>[0],
  camelCount = 1,
  distanceM?: number,
) => {
  const stable = await fitStable(server, camelCount);
  const round = await liveRound(stable, distanceM);
  const {report} = stable.runners[0] as Stable['runners'][number];
  return {...stable, round, t0: round.t0, report};
};
