import {useServerNow} from '../../utils/useServerNow';
import {elapsedSAt, type Moment} from './runners';

/** Read once a second, the clock would now and then skip one. */
const READ_EVERY_MS = 200;

/** The time since Start. It changes with each reply, and on each whole second between replies. */
export const useElapsedS = (moment: Moment): number =>
  Math.max(
    Math.floor(elapsedSAt(moment, useServerNow(READ_EVERY_MS))),
    elapsedSAt(moment, moment.at),
  );
