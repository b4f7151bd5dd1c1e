import type {Place} from '@midmar/core';
import {extent} from 'd3-array';
import {eastScaleAt} from '../../utils/camera';

/** A trail as `[x, y]`, north up and in true proportion, centred on 0,0 and 1 across at its widest. */
export const sketchOf = (trail: Place[]): [number, number][] => {
  const [south = 0, north = 0] = extent(trail, place => place.lat);
  const [west = 0, east = 0] = extent(trail, place => place.lng);
  const eastScale = eastScaleAt(south);
  const span = Math.max(north - south, (east - west) * eastScale) || 1;
  return trail.map(({lat, lng}) => [
    ((lng - (west + east) / 2) * eastScale) / span,
    ((south + north) / 2 - lat) / span,
  ]);
};
