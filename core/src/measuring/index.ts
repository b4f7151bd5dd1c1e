export {
  breakWindowOf,
  BROKE_TOGETHER_MS,
  brokeTogether,
  findRuns,
  type LoggedRun,
  LONGEST_RUN_MS,
  recoveredDistanceM,
  RUN_MARGIN_MS,
  setsOffWith,
} from './findRuns.ts';
export {type Fix, inTimeOrder, metresBetween, type Place} from './fix.ts';
export {levelStandings} from './level.ts';
export {measureRun} from './measureRun.ts';
export {decodePath, METRES_PER_DEGREE, thinTrail} from './path.ts';
export {FIX_LOG_DAYS, FIX_LOG_MS, readFix} from './readFix.ts';
export {standingsAt} from './replay.ts';
export {fixWindowOf, type MeasuredRound, type TimeSpan} from './round.ts';
export {
  advanceRun,
  finishedAtOf,
  remeasureRun,
  type RunState,
  type RunUpdate,
  startRun,
} from './runState.ts';
export {SPLIT_M, splitsOf} from './splits.ts';
export {
  averageSpeedMs,
  isSignalLost,
  signalLostAfterS,
  standingAt,
  type StandingFigures,
  standingOf,
} from './standing.ts';
export {trailLengthOf} from './trace.ts';
export type {TrailPoint} from './trail.ts';
