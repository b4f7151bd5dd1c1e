import type {Camel, Device} from '@midmar/core';
import {group} from 'd3-array';
import type {Table} from '../../models/records';
import {concernOf} from '../devices/condition';

const GRAVEST_FIRST = ['noDevice', 'stopped', 'offline', 'lowBattery'] as const;

/** The gravest thing wrong with a line-up, and the camels it concerns. Only `noDevice` blocks Start. */
export const obstacleOf = (
  camelIds: string[],
  camels: Table<Camel>,
  devices: Table<Device>,
) => {
  const concerned = group(camelIds, id => {
    const device = devices[camels[id]?.deviceId ?? ''];
    return device ? concernOf(device) : 'noDevice';
  });
  const kind = GRAVEST_FIRST.find(each => concerned.has(each));
  return kind && {kind, camelIds: concerned.get(kind) ?? []};
};
