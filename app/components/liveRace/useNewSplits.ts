import {SPLIT_M, splitsOf} from '@midmar/core';
import {useEffect, useEffectEvent, useRef} from 'react';
import type {Trail} from '../../models/feed';
import type {Runner} from './runners';

export interface Split {
  /** Where it ends. */
  distanceM: number;
  timeS: number;
}

const splitsIn = (distanceM = 0) => Math.floor(distanceM / SPLIT_M);

/** Tells once of each split that the camel ends from now on. Of several that arrive together, only the last. */
export const useNewSplits = (
  {camelId, distanceM}: Pick<Runner, 'camelId' | 'distanceM'>,
  trail: Trail,
  startedAt: number,
  onSplit: (split: Split) => void,
): void => {
  // Counted from the standing, since a long trail may still be loading.
  const told = useRef({camelId, count: splitsIn(distanceM)});
  const count = splitsIn(trail.at(-1)?.at(-1)?.distanceM);

  const onProgress = useEffectEvent(() => {
    if (told.current.camelId !== camelId) {
      told.current = {camelId, count: splitsIn(distanceM)};
    } else if (count > told.current.count) {
      told.current = {camelId, count};
      const timeS = splitsOf(trail.flat(), startedAt, []).splits[count - 1];
      if (timeS) {
        onSplit({distanceM: count * SPLIT_M, timeS});
      }
    }
  });

  useEffect(() => onProgress(), [camelId, count]);
};
