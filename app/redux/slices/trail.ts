import type {FeedPoint} from '@midmar/core';
import type {Trail} from '../../models/feed';

const STRETCH_POINTS = 128;

const stretchOf = (trailIndex: number) =>
  Math.floor(trailIndex / STRETCH_POINTS);

const place = (stretch: FeedPoint[], point: FeedPoint) => {
  let index = stretch.length;
  while ((stretch[index - 1]?.trailIndex ?? -1) >= point.trailIndex) {
    index -= 1;
  }
  const retakes = stretch[index]?.trailIndex === point.trailIndex;
  stretch.splice(index, retakes ? 1 : 0, point);
};

/** Puts each point in its place, copying only the stretches that change. */
export const withPoints = (trail: Trail, points: FeedPoint[]): Trail => {
  if (points.length === 0) {
    return trail;
  }
  const changed = new Map<number, FeedPoint[]>();
  for (const point of points) {
    const index = stretchOf(point.trailIndex);
    const stretch = changed.get(index) ?? trail[index]?.slice() ?? [];
    place(stretch, point);
    changed.set(index, stretch);
  }
  const next = trail.slice();
  changed.forEach((stretch, index) => {
    while (next.length < index) {
      next.push([]);
    }
    next[index] = stretch;
  });
  return next;
};

export const cutTo = (trail: Trail, trailLength: number): Trail => {
  if ((trail.at(-1)?.at(-1)?.trailIndex ?? -1) < trailLength) {
    return trail;
  }
  const index = stretchOf(trailLength);
  const kept = [
    ...trail.slice(0, index),
    trail[index]?.filter(point => point.trailIndex < trailLength) ?? [],
  ];
  while (kept.at(-1)?.length === 0) {
    kept.pop();
  }
  return kept;
};
