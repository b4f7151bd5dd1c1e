import {useLayoutEffect, useRef} from 'react';
import type {Point} from './projection';

const translationOf = ({x, y}: Point) => `${x}px ${y}px`;

/** Glides an element to each new place. A CSS transition would send React three events for every fix. */
export const useGlide = ({x, y}: Point, glideMs: number) => {
  const ref = useRef<HTMLDivElement>(null);
  const reached = useRef({x, y});

  useLayoutEffect(() => {
    const from = reached.current;
    const glide =
      from.x === x && from.y === y
        ? undefined
        : ref.current?.animate(
            {translate: [from, {x, y}].map(translationOf)},
            glideMs,
          );
    return () => {
      const share = glide?.effect?.getComputedTiming().progress ?? 1;
      reached.current = {
        x: x + (from.x - x) * (1 - share),
        y: y + (from.y - y) * (1 - share),
      };
      glide?.cancel();
    };
  }, [x, y, glideMs]);

  return {ref, translate: translationOf({x, y})};
};
