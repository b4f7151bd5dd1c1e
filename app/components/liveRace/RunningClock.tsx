import HeaderClock from './HeaderClock';
import type {Moment} from './runners';
import {useElapsedS} from './useElapsedS';

interface RunningClockProps {
  moment: Moment;
}

/** Runs on while the phone is offline, as the round does. */
const RunningClock = ({moment}: RunningClockProps) => (
  <HeaderClock elapsedS={Math.floor(useElapsedS(moment))} />
);

export default RunningClock;
