import {useEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {palette, radius, shadows, TOUCH_DP} from '../../assets/theme';
import SheetHandle, {OVERHANG_DP, SLIDE, type SheetStop} from './SheetHandle';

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
  const stopDp = heightsDp[stop];
  const heightDp = useSharedValue(stopDp);

  useEffect(() => heightDp.set(withTiming(stopDp, SLIDE)), [heightDp, stopDp]);

  const height = useAnimatedStyle(() => ({
    height: heightDp.get() + OVERHANG_DP,
  }));

  return (
    <Animated.View style={[styles.frame, height]}>
      <View style={styles.panel}>{children}</View>
      <SheetHandle
        {...heightsDp}
        heightDp={heightDp}
        stop={stop}
        onStop={onStop}
      />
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
