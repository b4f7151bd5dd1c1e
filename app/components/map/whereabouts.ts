import {metresBetween, type Camel, type Device} from '@midmar/core';
import {least} from 'd3-array';
import type {LatLng} from '../../services/map';

/** Where a camel that wears a device was last seen. */
export interface Whereabouts {
  camel: Camel;
  /** Its place among the fitted camels by name, which gives it a colour. */
  lane: number;
  fix: {at: string; position: LatLng} | null;
  /** From the user, if both positions are known. */
  distanceM: number | null;
}

const fixOf = ({lastFixAt: at, lastLat: lat, lastLng: lng}: Device) =>
  at === null || lat === null || lng === null
    ? null
    : {at, position: {lat, lng}};

export const whereaboutsOf = (
  camels: readonly Camel[],
  devices: readonly Device[],
  you: LatLng | null,
): Whereabouts[] => {
  const worn = new Map(devices.map(device => [device.camelId, fixOf(device)]));
  return camels
    .filter(camel => worn.has(camel.id))
    .map((camel, lane) => {
      const fix = worn.get(camel.id) ?? null;
      return {
        camel,
        lane,
        fix,
        distanceM: fix && you && metresBetween(you, fix.position),
      };
    });
};

export const nearestOf = (
  all: readonly Whereabouts[],
): Whereabouts | undefined =>
  least(all, ({distanceM}) => distanceM ?? undefined);

const TRAVEL_KMH = {walk: 5, drive: 40};
export type Travel = keyof typeof TRAVEL_KMH;

export const etaMinutes = (distanceM: number, travel: Travel): number =>
  Math.max(1, Math.round((distanceM / 1000 / TRAVEL_KMH[travel]) * 60));
