import {
  inTimeOrder,
  Refusal,
  type DeviceReport,
  type Fix,
  type FixRejection,
  type ReportReply,
} from '@midmar/core';
import {partition} from 'es-toolkit';
import type {EntityManager} from 'typeorm';
import {exchangeCommands} from '../commands/exchange-commands.ts';
import {together} from '../database/together.ts';
import {appendFixes} from '../fix-log/fix-log.ts';
import {advanceRounds} from '../live/advance-rounds.ts';
import {finishRound} from '../live/finish-round.ts';
import {roundsOf} from '../live/started-round.ts';
import type {Announcement} from '../push/announcer.ts';
import {
  admitReport,
  noteBattery,
  notePosition,
  saveStatuses,
} from './device-status.ts';
import type {Outcome} from './group-commit.ts';
import {lockSenders, type Recognition, type Sender} from './lock-senders.ts';

/** A report whose fixes have been read, and whose sender is not known yet. */
export interface Arrival extends Omit<DeviceReport, 'fixes'> {
  digest: string;
  readings: (Fix | FixRejection)[];
}

/** All that one device sent in one batch. */
interface Intake {
  sender: Sender;
  fixes: Fix[];
  acks: DeviceReport['acks'];
  /** Its newest report's, which is the likeliest to be read, so its commands go there. */
  reply: ReportReply;
}

interface Batch {
  now: number;
  intakes: Map<Sender, Intake>;
  events: Announcement[];
}

const sortOut = ({readings}: Arrival, takesFixesFrom: number) => {
  const fixes: Fix[] = [];
  const reply: ReportReply = {commands: [], rejected: []};
  readings.forEach((reading, index) => {
    if (typeof reading === 'string') {
      reply.rejected.push({index, reason: reading});
    } else if (reading.t < takesFixesFrom) {
      reply.rejected.push({index, reason: 'unclaimed'});
    } else {
      fixes.push(reading);
    }
  });
  return {fixes, reply};
};

const admit = (
  {now, intakes, events}: Batch,
  arrival: Arrival,
  sender: Recognition | undefined,
): Outcome<ReportReply> => {
  if (sender === undefined) {
    return new Refusal('unauthorized');
  }
  if (typeof sender === 'string') {
    return sender === 'busy' ? sender : sortOut(arrival, Infinity).reply;
  }
  const {device} = sender;
  if (!admitReport(device, now)) {
    return new Refusal('too_many_requests', {retryAfterS: 1});
  }
  if (arrival.batteryPct != null) {
    events.push(...noteBattery(device, arrival.batteryPct));
  }
  const {fixes, reply} = sortOut(arrival, device.takesFixesFrom ?? -Infinity);
  const earlier = intakes.get(sender);
  intakes.set(sender, {
    sender,
    fixes: earlier?.fixes.concat(fixes) ?? fixes,
    acks: earlier?.acks.concat(arrival.acks) ?? arrival.acks,
    reply,
  });
  return reply;
};

const logFixes = (manager: EntityManager, intakes: Intake[]) =>
  appendFixes(
    manager,
    intakes.map(({sender: {device, sourceId}, fixes}) => ({
      deviceId: device.id,
      ownerId: device.ownerId,
      sourceId,
      fixes: inTimeOrder(fixes),
    })),
  );

const deliverCommands = async (
  manager: EntityManager,
  intakes: Intake[],
  now: number,
) => {
  const concerned = intakes.filter(
    ({sender, acks}) => sender.hasCommands || acks.length > 0,
  );
  const collectors = concerned.map(({sender: {device}, acks}) => ({
    deviceId: device.id,
    acks,
  }));
  const deliveries = await exchangeCommands(manager, collectors, now);
  for (const {sender, reply} of concerned) {
    reply.commands = deliveries.get(sender.device.id) ?? [];
  }
};

/** One transaction's work. Gives each arrival's outcome, in their order, and what to announce. */
export const takeReports = async (
  manager: EntityManager,
  arrivals: Arrival[],
  now: number,
): Promise<{outcomes: Outcome<ReportReply>[]; events: Announcement[]}> => {
  const senders = await lockSenders(
    manager,
    arrivals.map(({digest}) => digest),
  );
  const batch: Batch = {now, intakes: new Map(), events: []};
  const outcomes = arrivals.map(arrival =>
    admit(batch, arrival, senders.get(arrival.digest)),
  );
  const {events} = batch;
  const intakes = [...batch.intakes.values()];
  const [overdue, running] = partition(
    intakes.flatMap(({sender}) => sender.runner ?? []),
    ({round}) => round.deadlineAt <= now,
  );
  // Before these fixes are logged, so that a result does not depend on when the sweep came.
  for (const round of roundsOf(overdue)) {
    events.push(await finishRound(manager, round, now));
  }
  const fresh = await logFixes(manager, intakes);
  const devices = intakes.map(({sender}) => sender.device);
  devices.forEach(device => notePosition(device, fresh.get(device.id) ?? []));
  const [, endings] = await together(
    saveStatuses(manager, devices),
    advanceRounds(manager, running, fresh, now),
  );
  events.push(...endings);
  await deliverCommands(manager, intakes, now);
  return {outcomes, events};
};
