import {clamp} from 'es-toolkit';
import type {LatLng, MapCamera} from '../../../../app/services/map';
import {START_LINE} from '../../../simulator/oval.ts';

/** East and south of the oval's start line, in metres there; or pixels from the map's centre. */
export interface Point {
  x: number;
  y: number;
}

/** The point at the map's centre, and the zoom. */
export interface Viewpoint extends Point {
  pxPerM: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The pixels along the map's edges that something covers. */
export type Insets = Partial<Record<'bottom' | 'left' | 'right', number>>;

const RADIANS = Math.PI / 180;
const RADIUS_M = 6_371_000 * Math.cos(START_LINE.lat * RADIANS);
const EDGE_PX = 32;

const mercator = (lat: number) => Math.asinh(Math.tan(lat * RADIANS));
const withinZoom = (pxPerM: number) => clamp(pxPerM, 1e-5, 4);

export const project = ({lat, lng}: LatLng): Point => ({
  x: RADIUS_M * (lng - START_LINE.lng) * RADIANS,
  y: RADIUS_M * (mercator(START_LINE.lat) - mercator(lat)),
});

const svgPoints = new WeakMap<LatLng, string>();

/** Remembered, since a trail is drawn anew for each point that it gains. */
const svgPointOf = (place: LatLng) => {
  let text = svgPoints.get(place);
  if (!text) {
    const {x, y} = project(place);
    text = `${x.toFixed(1)},${y.toFixed(1)}`;
    svgPoints.set(place, text);
  }
  return text;
};

export const svgPointsOf = (places: LatLng[]) =>
  places.map(svgPointOf).join(' ');

/** Centres the box in the part of the map that the insets leave in sight. */
export const fitted = (
  box: Pick<MapCamera, 'southWest' | 'northEast'>,
  {width, height}: Size,
  {bottom = 0, left = 0, right = 0}: Insets,
): Viewpoint => {
  const low = project(box.southWest);
  const high = project(box.northEast);
  const room = (px: number) => Math.max(px - 2 * EDGE_PX, EDGE_PX);
  const pxPerM = withinZoom(
    Math.min(
      room(width - left - right) / (high.x - low.x),
      room(height - bottom) / (low.y - high.y),
    ),
  );
  return {
    x: (low.x + high.x + (right - left) / pxPerM) / 2,
    y: (low.y + high.y + bottom / pxPerM) / 2,
    pxPerM,
  };
};

export const panned = (from: Viewpoint, byPx: Point): Viewpoint => ({
  ...from,
  x: from.x - byPx.x / from.pxPerM,
  y: from.y - byPx.y / from.pxPerM,
});

/** Keeps the place under `aboutPx` where it is. */
export const zoomed = (
  from: Viewpoint,
  factor: number,
  aboutPx: Point,
): Viewpoint =>
  panned(
    {
      ...panned(from, {x: -aboutPx.x, y: -aboutPx.y}),
      pxPerM: withinZoom(from.pxPerM * factor),
    },
    aboutPx,
  );
