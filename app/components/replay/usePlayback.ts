import {startTransition, useEffect, useState} from 'react';
import {useIsWatched} from '../../redux/hooks/useIsWatched';

/** Markers glide from one frame to the next, and figures that changed faster could not be read. */
export const FRAME_MS = 200;

export const usePlayback = (durationS: number) => {
  const [elapsedS, setElapsedS] = useState(0);
  const [rate, setRate] = useState(1);
  const [playing, setPlaying] = useState(false);
  const [scrubbing, setScrubbing] = useState(false);
  const atEnd = elapsedS >= durationS;
  const advancing = useIsWatched() && playing && !scrubbing;

  if (advancing && atEnd) {
    setPlaying(false);
  }

  useEffect(() => {
    if (!advancing) {
      return undefined;
    }
    // By the time that really passed, so that a slow phone drops frames and keeps the pace.
    let lastAt = Date.now();
    const timer = setInterval(() => {
      const now = Date.now();
      const stepS = (Math.max(0, now - lastAt) / 1000) * rate;
      lastAt = now;
      startTransition(() =>
        setElapsedS(fromS => Math.min(fromS + stepS, durationS)),
      );
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [advancing, rate, durationS]);

  return {
    durationS,
    elapsedS,
    rate,
    playing,
    advancing,
    atEnd,
    setRate,
    setScrubbing,
    seek: setElapsedS,
    toggle: () => {
      if (atEnd) {
        setElapsedS(0);
      }
      setPlaying(!playing);
    },
  };
};

export type Playback = ReturnType<typeof usePlayback>;
