import {sum} from 'd3-array';

/** A finished run in a round of its own. `waitS` passed between Start and the break. */
export const runOf = (
  splits,
  {waitS = 0, lastStretch = null, ...rest} = {},
) => {
  const totalTimeS = sum(splits) + (lastStretch?.timeS ?? 0);
  return {
    roundId: `round-${splits.join()}`,
    splits,
    lastStretch,
    totalTimeS,
    runningTimeS: totalTimeS - waitS,
    finished: true,
    gapSplits: [],
    marks: [],
    ...rest,
  };
};
