import {
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  type ReactNode,
} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {palette, radius, shadows, TOUCH_DP} from '../../assets/theme';
import {useReducedMotion} from '../../utils/motion';
import SheetHandle, {OVERHANG_DP, type SheetStop} from './SheetHandle';
import {createSlide} from './sheetSlide';

interface SlidingSheetProps {
  heightsDp: Record<SheetStop, number>;
  stop: SheetStop;
  onStop: (stop: SheetStop) => void;
  children: ReactNode;
}

/** The sheet of a `MapWithSheet`. */
const SlidingSheet = ({
  heightsDp,
  stop,
  onStop,
  children,
}: SlidingSheetProps) => {
  const {lowered, resting, raised} = heightsDp;
  const stopDp = heightsDp[stop];
  const reducedMotion = useReducedMotion();
  const [slide] = useState(() => createSlide(stopDp));
  const [height] = useState(() =>
    slide.heightDp.interpolate({
      inputRange: [0, 1],
      outputRange: [OVERHANG_DP, OVERHANG_DP + 1],
    }),
  );

  // At once, since a slide would lay the rows out again in each of its frames.
  const onResize = useEffectEvent(() => slide.goTo(stopDp, true));
  useEffect(() => onResize(), [lowered, resting, raised]);

  const onSettle = useCallback(
    (next: SheetStop) => {
      slide.goTo({lowered, resting, raised}[next], reducedMotion);
      onStop(next);
    },
    [slide, lowered, resting, raised, reducedMotion, onStop],
  );

  return (
    <Animated.View style={[styles.frame, {height}]}>
      <View style={styles.panel}>{children}</View>
      <SheetHandle {...heightsDp} slide={slide} stop={stop} onStop={onSettle} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  frame: {position: 'absolute', start: 0, end: 0, bottom: 0},
  panel: {
    flex: 1,
    marginTop: OVERHANG_DP,
    paddingTop: TOUCH_DP - OVERHANG_DP,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.white,
    boxShadow: shadows.raised,
  },
});

export default SlidingSheet;
