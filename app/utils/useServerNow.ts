import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useAppSelector} from '../redux/hooks';
import {selectClockOffsetMs} from '../redux/selectors';

/** The server's time, ticking while the screen is in view. Call it in the smallest component that shows it. */
export const useServerNow = (everyMs = 1000): number => {
  const offsetMs = useAppSelector(selectClockOffsetMs);
  const [phoneNow, setPhoneNow] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      const tick = () => setPhoneNow(Date.now());
      tick();
      const timer = setInterval(tick, everyMs);
      return () => clearInterval(timer);
    }, [everyMs]),
  );

  return phoneNow + offsetMs;
};
