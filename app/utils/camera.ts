import {extent} from 'd3-array';
import type {LatLng, MapCamera} from '../services/map';

const METRES_PER_DEGREE = 111_195;

interface CameraOptions {
  animated?: boolean;
  /** Keeps one point, or a tight group, from zooming the map all the way in. */
  leastSpanM?: number;
}

const widened = (degrees: number[], leastSpan: number) => {
  const [low = 0, high = 0] = extent(degrees);
  const margin = Math.max(0, leastSpan - (high - low)) / 2;
  return [low - margin, high + margin] as const;
};

/** The camera that shows all the points, or null for none. Memoise it: the map moves for each new one. */
export const cameraAround = (
  points: readonly LatLng[],
  {animated = false, leastSpanM = 300}: CameraOptions = {},
): MapCamera | null => {
  if (points.length === 0) {
    return null;
  }
  const leastSpan = leastSpanM / METRES_PER_DEGREE;
  const [south, north] = widened(
    points.map(point => point.lat),
    leastSpan,
  );
  const [west, east] = widened(
    points.map(point => point.lng),
    leastSpan / Math.cos((south * Math.PI) / 180),
  );
  return {
    southWest: {lat: south, lng: west},
    northEast: {lat: north, lng: east},
    animated,
  };
};

export const isInView = (
  {southWest, northEast}: MapCamera,
  {lat, lng}: LatLng,
): boolean =>
  lat >= southWest.lat &&
  lat <= northEast.lat &&
  lng >= southWest.lng &&
  lng <= northEast.lng;
