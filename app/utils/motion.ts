import {useEffect, useState} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** For an animation of opacity or transforms, which a phone runs without JavaScript. */
export const OFF_THREAD = {
  useNativeDriver: Platform.OS !== 'web',
  isInteraction: false,
};

export const useReducedMotion = (): boolean => {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(
      enabled => enabled && setReduced(true),
    );
  }, []);
  return reduced;
};
