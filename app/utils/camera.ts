import {METRES_PER_DEGREE} from '@midmar/core';
import {extent} from 'd3-array';
import type {LatLng, MapCamera} from '../services/map';

interface CameraOptions {
  animated?: boolean;
  /** Keeps one point, or a tight group, from zooming the map all the way in. */
  leastSpanM?: number;
  /** Room on every side for the points to move into. */
  marginM?: number;
}

/** The length of a degree east, in degrees north. */
export const eastScaleAt = (lat: number): number =>
  Math.cos((lat * Math.PI) / 180);

/** The camera that shows all the points, or null for none. Memoise it: the map moves for each new one. */
export const cameraAround = (
  points: readonly LatLng[],
  {animated = false, leastSpanM = 300, marginM = 0}: CameraOptions = {},
): MapCamera | null => {
  if (points.length === 0) {
    return null;
  }
  const edgesOf = (axis: keyof LatLng, metresPerDegree: number) => {
    const [low = 0, high = 0] = extent(points, point => point[axis]);
    const lackingM = leastSpanM - (high - low) * metresPerDegree;
    const margin = Math.max(marginM, lackingM / 2) / metresPerDegree;
    return [low - margin, high + margin] as const;
  };
  const [south, north] = edgesOf('lat', METRES_PER_DEGREE);
  const [west, east] = edgesOf('lng', METRES_PER_DEGREE * eastScaleAt(south));
  return {
    southWest: {lat: south, lng: west},
    northEast: {lat: north, lng: east},
    animated,
  };
};

const isInView = ({southWest, northEast}: MapCamera, {lat, lng}: LatLng) =>
  lat >= southWest.lat &&
  lat <= northEast.lat &&
  lng >= southWest.lng &&
  lng <= northEast.lng;

/** The same camera until a point leaves its view, so that the map is still most of the time. */
export const cameraKeeping = (
  camera: MapCamera | null,
  points: readonly LatLng[],
  options: CameraOptions,
): MapCamera | null =>
  camera && points.every(point => isInView(camera, point))
    ? camera
    : cameraAround(points, options);
