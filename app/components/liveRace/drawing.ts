import {thinTrail} from '@midmar/core';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {laneColor} from '../../assets/theme';
import type {Trail} from '../../models/feed';
import type {LatLng, MapLine, MapMarker} from '../../services/map';
import {cameraAround} from '../../utils/camera';
import type {Runner} from './runners';

const TOLERANCE_M = 3;
/** A longer glide would leave the marker far behind its figures. */
const LONGEST_GLIDE_MS = 2000;

/** How one camel is drawn. */
export interface Drawing {
  path: LatLng[];
  glideMs: number;
}

const thinStretch = weakMapMemoize((stretch: Trail[number]) =>
  thinTrail(stretch, TOLERANCE_M),
);

/** A new fix costs the thinning of its own stretch only, however long the trail is. */
export const pathOf = weakMapMemoize((trail: Trail): LatLng[] =>
  trail.flatMap(stretch => thinStretch(stretch)),
);

/** The box around a path, which is all that the camera needs of it. */
export const cornersOf = weakMapMemoize((path: LatLng[]): LatLng[] => {
  const box = cameraAround(path, {leastSpanM: 0});
  return box ? [box.southWest, box.northEast] : [];
});

export const latestPointsOf = (trail: Trail, count: number) =>
  trail
    .slice(-2)
    .flatMap(stretch => stretch.slice(-count))
    .slice(-count);

/** The time between the last two fixes, so that the marker arrives as the next one does. */
export const glideMsOf = (trail: Trail): number => {
  const [before, last] = latestPointsOf(trail, 2);
  return before && last ? Math.min(last.t - before.t, LONGEST_GLIDE_MS) : 0;
};

/** Leaders' markers lie on top, and the picked camel above all. */
export const drawRunners = (
  runners: Runner[],
  drawingOf: (runner: Runner) => Drawing,
  pickedId: string | null,
) => {
  const markers: MapMarker[] = [];
  const lines: MapLine[] = [];
  const pickedLines: MapLine[] = [];
  // In lane order, since a native map removes and adds again whatever changes its place in the list.
  for (const runner of [...runners].sort((a, b) => b.lane - a.lane)) {
    const {camelId: id, name, lane, place, lat, lng} = runner;
    const {path: points, glideMs} = drawingOf(runner);
    const color = laneColor(lane);
    if (points.length > 1) {
      lines.push({id, points, color, widthDp: 3});
      if (id === pickedId) {
        pickedLines.push({id: `picked-${id}`, points, color, widthDp: 5});
      }
    }
    if (lat !== null && lng !== null) {
      markers.push({
        id,
        kind: 'camel',
        position: {lat, lng},
        color,
        label: String(place),
        accessibilityLabel: name,
        zIndex: runners.length - (id === pickedId ? 0 : place),
        glideMs,
      });
    }
  }
  return {markers, lines: [...lines, ...pickedLines]};
};
