import {decode, encode} from '@placemarkio/polyline';
import simplify from 'simplify-js';
import type {Place} from './fix.ts';

export const METRES_PER_DEGREE = 111_195;
const PATH_TOLERANCE_M = 3;

/** The points needed to draw a trail to within `toleranceM`. Keeps the first and the last. */
export const thinTrail = <P extends Place>(
  points: readonly P[],
  toleranceM: number,
): P[] => {
  const eastScale = Math.cos(((points[0]?.lat ?? 0) * Math.PI) / 180);
  const flat = points.map(point => ({
    x: point.lng * eastScale,
    y: point.lat,
    point,
  }));
  const kept = simplify(flat, toleranceM / METRES_PER_DEGREE, true);
  return (kept as typeof flat).map(({point}) => point);
};

export const encodePath = (trail: readonly Place[]): string =>
  encode(thinTrail(trail, PATH_TOLERANCE_M).map(({lat, lng}) => [lng, lat]));

export const decodePath = (path: string): Place[] =>
  (decode(path) as [number, number][]).map(([lng, lat]) => ({lat, lng}));
