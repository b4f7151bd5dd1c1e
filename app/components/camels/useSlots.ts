import type {Camel} from '@midmar/core';
import {useDeferredValue, useMemo} from 'react';

export const ROWS_IN_VIEW = 6;

/** A place in the list, which a search with few matches leaves empty. */
export type Slot = Camel | null;

const slotsOf = (camels: Camel[]): Slot[] =>
  camels.length > 0 && camels.length < ROWS_IN_VIEW
    ? Array.from({length: ROWS_IN_VIEW}, (_, index) => camels[index] ?? null)
    : camels;

/** The slots in view change first, and those below them a moment later. */
export const useSlots = (camels: Camel[]): Slot[] => {
  const slots = useMemo(() => slotsOf(camels), [camels]);
  const earlier = useDeferredValue(slots);
  return earlier === slots
    ? slots
    : slots
        .slice(0, ROWS_IN_VIEW)
        .concat(earlier.slice(ROWS_IN_VIEW, slots.length));
};
