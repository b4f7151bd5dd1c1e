import {setInterval} from 'node:timers/promises';
import {
  type DeviceSettings,
  LOW_BATTERY_PCT,
  metresBetween,
  type Place,
} from '@midmar/core';
import {clientOf} from '@midmar/server/testing/client';
import {noop} from 'es-toolkit';
import {type RecordedFix, SimulatedDevice} from '../simulator/index.ts';
import {Mount} from './mount.ts';
import type {DemoServer} from './seed.ts';
import type {DemoUnit} from './units.ts';

const WATCH_EVERY_MS = 200;
const HEARTBEAT_MS = 5000;
/** Seen standing at both ends, the way back is not taken for a run. */
const STAND_MS = 11_000;
/** Across a shorter silence, a jump would be taken for part of a run. */
const JUST_SEEN_MS = 120_000;
const TRACK_WIDTH_M = 40;
/** For a worn-out battery to lose 1% in a round. */
const DRAIN_MS = 1500;

interface LiveRound {
  id: string;
  distanceM: number;
  /** In lane order. */
  serials: string[];
}

// Asked of the database, because any account may have paired a spare.
const LIVE_ROUNDS = `
  SELECT r.id, r."distanceM", array_agg(d.serial ORDER BY e.lane) AS serials
  FROM rounds r
  JOIN round_entries e ON e."roundId" = r.id
  JOIN devices d ON d.id = e."deviceId"
  WHERE r.status = 'live' AND d.serial = ANY($1)
  GROUP BY r.id`;

interface Memory extends Place {
  settings: DeviceSettings;
  reporting: boolean;
  justSeen: boolean | null;
}

/** After a restart a device keeps what it was told, and a camel just seen out on the oval is still there. */
const switchOn = async ({url, database, clock}: DemoServer, unit: DemoUnit) => {
  const now = clock.now();
  const [memory] = await database.query<Memory[]>(
    `SELECT "confirmedSettings" AS settings, reporting,
       "lastLat" AS lat, "lastLng" AS lng, "lastFixAt" > $2 AS "justSeen"
     FROM devices WHERE serial = $1`,
    [unit.serial, new Date(now - JUST_SEEN_MS)],
  );
  const mount = new Mount(unit);
  if (memory?.justSeen && metresBetween(memory, mount.gate) > TRACK_WIDTH_M) {
    mount.standAt(now, memory);
    mount.goBackAt(now + STAND_MS);
  }
  const device = new SimulatedDevice({
    ...unit,
    url,
    locate: mount.locate,
    settings: memory?.settings,
    clock: {now: () => clock.now()},
  });
  device.firmware.reporting = memory?.reporting ?? true;
  const link = clientOf(url, unit.secret).api.deviceLink;
  return {...unit, mount, device: device.start(), link};
};

/** Keeps the demo's devices reporting, and runs their camels in any round that starts. */
export const startRaceDay = async (
  server: DemoServer,
  units: DemoUnit[],
  recording?: RecordedFix[],
) => {
  const {database, clock} = server;
  const live = await Promise.all(
    units.filter(unit => !unit.offline).map(unit => switchOn(server, unit)),
  );
  const racing = new Map<string, Mount[]>();

  const breakAway = ({id, distanceM, serials}: LiveRound, now: number) => {
    const field = serials.flatMap(
      serial => live.find(unit => unit.serial === serial)?.mount ?? [],
    );
    field.forEach((mount, lane) =>
      recording && lane === 0
        ? mount.replay(now, recording)
        : mount.run(now, distanceM),
    );
    racing.set(id, field);
  };

  const followRounds = async () => {
    const rounds = await database.query<LiveRound[]>(LIVE_ROUNDS, [
      live.map(unit => unit.serial),
    ]);
    const now = clock.now();
    for (const [id, field] of racing) {
      if (!rounds.some(round => round.id === id)) {
        const standsAt = Math.max(...field.map(mount => mount.pullUp(now)));
        field.forEach(mount => mount.goBackAt(standsAt + STAND_MS));
        racing.delete(id);
      }
    }
    rounds
      .filter(({id}) => !racing.has(id))
      .forEach(round => breakAway(round, now));
  };

  // On the way back a device has no fix to send, and would show as offline.
  const sendHeartbeats = () =>
    Promise.all(
      live
        .filter(({mount}) => mount.isAway(clock.now()))
        .map(({link}) => link.report({})),
    );

  const drainBatteries = () => {
    const running = [...racing.values()].flat();
    for (const {
      wornOut,
      mount,
      device: {firmware},
    } of live) {
      if (
        wornOut &&
        running.includes(mount) &&
        firmware.batteryPct >= LOW_BATTERY_PCT
      ) {
        firmware.batteryPct -= 1;
      }
    }
  };

  const stopping = new AbortController();
  const every = async (ms: number, work: () => unknown) => {
    for await (const turn of setInterval(ms, work, {signal: stopping.signal})) {
      // The server logs an outage itself, and the next turn tries again.
      await Promise.resolve(turn()).catch(noop);
    }
  };
  const loops = Promise.allSettled([
    every(WATCH_EVERY_MS, followRounds),
    every(HEARTBEAT_MS, sendHeartbeats),
    every(DRAIN_MS, drainBatteries),
  ]);

  return {
    stop: async () => {
      stopping.abort();
      await Promise.all([loops, ...live.map(({device}) => device.stop())]);
    },
  };
};
