import {type Fix, secondsBetween} from './fix.ts';
import {type Gallop, gallopsOf} from './gallops.ts';
import {fixWindowOf, isWithin, type MeasuredRound} from './round.ts';
import {traceRun} from './trace.ts';

/**
 * A round closes on its last finisher's fix. Drift before the break can leave
 * that fix a few strides short of the same distance from the break.
 */
const LAST_STRIDES_S = 2;

const timeOver = (
  fixes: readonly Fix[],
  {brokeAt, endedAt}: Gallop,
  distanceM: number,
) => {
  const {measure} = traceRun(fixes, {startedAt: brokeAt, endedAt, distanceM});
  const {counted, speedMs, stoppedBy} = measure.progress;
  if (!counted) {
    return null;
  }
  const toGoS =
    stoppedBy === 'finish' ? 0 : (distanceM - counted.distanceM) / speedMs;
  return toGoS <= LAST_STRIDES_S
    ? {timeS: secondsBetween(brokeAt, counted.t) + toGoS, seen: toGoS === 0}
    : null;
};

/** From the break of the gallop that fills most of the camel's time in the round. */
export const runningTimeOf = (
  fixes: readonly Fix[],
  round: MeasuredRound,
  {elapsedS, finished}: {elapsedS: number; finished: boolean},
): number | null => {
  const window = fixWindowOf(round);
  const near = fixes.filter(({t}) => isWithin(window, t));
  const overlapMs = ({brokeAt, endedAt}: Gallop) =>
    Math.min(endedAt, round.startedAt + elapsedS * 1000) -
    Math.max(brokeAt, round.startedAt);
  const [gallop] = gallopsOf(near)
    .filter(each => overlapMs(each) > 0)
    .sort((a, b) => overlapMs(b) - overlapMs(a));
  const time = gallop?.breakSeen && timeOver(near, gallop, round.distanceM);
  return time && (time.seen || finished) ? time.timeS : null;
};
