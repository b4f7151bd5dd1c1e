import type {ResultMark} from '../contract/results.ts';
import {type Fix, secondsBetween} from './fix.ts';
import {type Gallop, gallopsOf} from './gallops.ts';
import {jumpsIn} from './jumps.ts';
import {gapsIn} from './plausibility.ts';
import {fixWindowOf, isWithin, type MeasuredRound} from './round.ts';
import {traceRun} from './trace.ts';

/**
 * A round closes on its last finisher's fix. Drift before the break can leave
 * that fix a few strides short of the same distance from the break.
 */
const LAST_STRIDES_S = 2;

/** How the run went when timed from Start. */
interface FromStart {
  elapsedS: number;
  finished: boolean;
  marks: ResultMark[];
}

const timeOver = (
  fixes: readonly Fix[],
  fromBreak: MeasuredRound,
  {finished, marks}: FromStart,
) => {
  const trace = traceRun(fixes, fromBreak);
  const {counted, speedMs, stoppedBy} = trace.measure.progress;
  const faults = [
    ...gapsIn(trace.plausible, fromBreak.startedAt),
    ...jumpsIn(trace, fixes),
  ];
  // A fault that the result does not show would pass as a sound time.
  const isShown = marks.includes('gap') || marks.includes('jump');
  if (!counted || (faults.length > 0 && !isShown)) {
    return null;
  }
  const timeS = secondsBetween(fromBreak.startedAt, counted.t);
  if (stoppedBy === 'finish') {
    return timeS;
  }
  const toGoS = (fromBreak.distanceM - counted.distanceM) / speedMs;
  return finished && toGoS <= LAST_STRIDES_S ? timeS + toGoS : null;
};

/** From the break of the gallop that fills most of the camel's time in the round. */
export const runningTimeOf = (
  fixes: readonly Fix[],
  round: MeasuredRound,
  fromStart: FromStart,
): number | null => {
  const window = fixWindowOf(round);
  const near = fixes.filter(({t}) => isWithin(window, t));
  const overlapMs = ({brokeAt, endedAt}: Gallop) =>
    Math.min(endedAt, round.startedAt + fromStart.elapsedS * 1000) -
    Math.max(brokeAt, round.startedAt);
  const [gallop] = gallopsOf(near)
    .filter(each => overlapMs(each) > 0)
    .sort((a, b) => overlapMs(b) - overlapMs(a));
  if (!gallop?.breakSeen) {
    return null;
  }
  const {brokeAt: startedAt, endedAt} = gallop;
  return timeOver(near, {...round, startedAt, endedAt}, fromStart);
};
