import {useState} from 'react';
import type {RunRef} from '../../navigation/routes';
import {MAX_COMPARED_RUNS, MIN_COMPARED_RUNS} from '../compare/comparison';

export const COMPARED_RUNS = {
  least: MIN_COMPARED_RUNS,
  most: MAX_COMPARED_RUNS,
};

const sameAs = (run: RunRef) => (other: RunRef) =>
  run.roundId === other.roundId && run.camelId === other.camelId;

/** The runs that are ticked in a list, for Compare. */
export const usePickedRuns = () => {
  const [runs, setRuns] = useState<RunRef[]>([]);
  return {
    runs,
    clear: () => setRuns([]),
    checkboxOf: ({roundId, camelId}: RunRef) => {
      const picked = runs.find(sameAs({roundId, camelId}));
      return {
        chosen: picked !== undefined,
        disabled: !picked && runs.length >= COMPARED_RUNS.most,
        onPress: () =>
          setRuns(
            picked
              ? runs.filter(run => run !== picked)
              : [...runs, {roundId, camelId}],
          ),
      };
    },
  };
};
