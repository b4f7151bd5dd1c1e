import type {ReactNode} from 'react';
import {ElapsedContext} from './ElapsedContext';
import {elapsedSAt, type Moment} from './runners';
import {useElapsedS} from './useElapsedS';

interface TickingProps {
  moment: Moment;
  /** Holds the figures as they were in the last reply. */
  frozen: boolean;
  children: ReactNode;
}

/** Moves the rows' elapsed time on, without redrawing anything else of its children. */
const Ticking = ({moment, frozen, children}: TickingProps) => {
  const elapsedS = useElapsedS(moment);
  return (
    <ElapsedContext value={frozen ? elapsedSAt(moment, moment.at) : elapsedS}>
      {children}
    </ElapsedContext>
  );
};

export default Ticking;
