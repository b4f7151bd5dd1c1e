import {useCallback, useState, useSyncExternalStore} from 'react';
import {useAppSelector} from '../redux/hooks';
import {useIsWatched} from '../redux/hooks/useIsWatched';
import {selectClockOffsetMs} from '../redux/selectors';

const createTicker = () => {
  let phoneNow = Date.now();
  return {
    read: () => phoneNow,
    start: (everyMs: number, onTick: () => void) => {
      const tick = () => {
        phoneNow = Date.now();
        onTick();
      };
      if (Math.abs(Date.now() - phoneNow) >= everyMs) {
        tick();
      }
      const timer = setInterval(tick, everyMs);
      return () => clearInterval(timer);
    },
  };
};

/** The server's time, ticking while the screen is in view. Call it in the smallest component that shows it. */
export const useServerNow = (everyMs = 1000): number => {
  const watched = useIsWatched();
  const [ticker] = useState(createTicker);
  const subscribe = useCallback(
    (onTick: () => void) =>
      watched ? ticker.start(everyMs, onTick) : () => undefined,
    [ticker, watched, everyMs],
  );
  return (
    useSyncExternalStore(subscribe, ticker.read) +
    useAppSelector(selectClockOffsetMs)
  );
};
