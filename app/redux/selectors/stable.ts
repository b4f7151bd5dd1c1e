import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

/** Like `createSelector`, but each part of a result that equals the last result's keeps its identity. */
export const createStableSelector = createSelectorCreator(
  <Compute extends (...inputs: never[]) => unknown>(compute: Compute) => {
    let last: unknown;
    const stable = (...inputs: never[]) =>
      (last = copyWithStructuralSharing(last, compute(...inputs)));
    return lruMemoize(stable as Compute);
  },
);
