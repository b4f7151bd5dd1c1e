import {setImmediate as nextTurn} from 'node:timers/promises';
import type {Fix, TimeSpan} from '@midmar/core';
import {chunk} from 'es-toolkit';
import type {EntityManager} from 'typeorm';
import {readFixes} from './fix-log.ts';

const DEVICES_PER_READ = 5;

/**
 * Gives `measure` of each device's fixes within a span, in their order. PostgreSQL reads the
 * next few devices while the last are measured, and other requests get a turn before each one.
 */
export const mapFixes = async <Device extends {deviceId: string}, Result>(
  manager: EntityManager,
  ownerId: string,
  devices: Device[],
  span: TimeSpan,
  measure: (fixes: Fix[], device: Device) => Result,
): Promise<Result[]> => {
  const results: Result[] = [];
  const measureAll = async (few: Device[], log: Map<string, Fix[]>) => {
    for (const device of few) {
      await nextTurn();
      results.push(measure(log.get(device.deviceId) ?? [], device));
    }
  };
  let measuring = Promise.resolve();
  for (const few of chunk(devices, DEVICES_PER_READ)) {
    const deviceIds = few.map(({deviceId}) => deviceId);
    const [log] = await Promise.all([
      readFixes(manager, ownerId, deviceIds, span),
      measuring,
    ]);
    measuring = measureAll(few, log);
  }
  await measuring;
  return results;
};
