import type {Round} from '@midmar/core';

/** The round ids once a draft has changed places with the draft before or after it. Null if there is none. */
export const orderAfterMove = (
  rounds: Pick<Round, 'id' | 'status'>[],
  roundId: string,
  step: -1 | 1,
): string[] | null => {
  const drafts = rounds.filter(({status}) => status === 'draft');
  const other = drafts[drafts.findIndex(({id}) => id === roundId) + step];
  if (!other) {
    return null;
  }
  const swapped = {[roundId]: other.id, [other.id]: roundId};
  return rounds.map(({id}) => swapped[id] ?? id);
};
