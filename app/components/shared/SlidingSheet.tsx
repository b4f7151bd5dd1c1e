import {least} from 'd3-array';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {palette, radius, shadows, TOUCH_DP} from '../../assets/theme';
import Touchable from './Touchable';

const STOPS = ['lowered', 'resting', 'raised'] as const;
export type SheetStop = (typeof STOPS)[number];

interface SlidingSheetProps {
  heightsDp: Record<SheetStop, number>;
  stop: SheetStop;
  onStop: (stop: SheetStop) => void;
  children: ReactNode;
}

const AFTER_TAP: Record<SheetStop, SheetStop> = {
  lowered: 'resting',
  resting: 'raised',
  raised: 'lowered',
};
const SLIDE = {duration: 200};
/** A flick counts as if the finger had gone on for this long. */
const FLICK_S = 0.15;
/** Half of the handle's target lies above the sheet, where it takes no room from the figures. */
const OVERHANG_DP = TOUCH_DP / 2;

/** The sheet of a `MapWithSheet`. Its handle is dragged to a stop, or tapped for the next one. */
const SlidingSheet = ({
  heightsDp,
  stop,
  onStop,
  children,
}: SlidingSheetProps) => {
  const {t} = useTranslation();
  const {lowered, raised, [stop]: stopDp} = heightsDp;
  const heightDp = useSharedValue(stopDp);
  const wasDragged = useSharedValue(false);

  useEffect(() => heightDp.set(withTiming(stopDp, SLIDE)), [heightDp, stopDp]);

  const settleNear = (aimDp: number) => {
    const nearest =
      least(STOPS, each => Math.abs(heightsDp[each] - aimDp)) ?? stop;
    heightDp.set(withTiming(heightsDp[nearest], SLIDE));
    onStop(nearest);
  };

  const drag = Gesture.Pan()
    .onBegin(() => wasDragged.set(false))
    .onStart(() => wasDragged.set(true))
    .onChange(({changeY}) =>
      heightDp.set(clamp(heightDp.get() - changeY, lowered, raised)),
    )
    .onEnd(({velocityY}) =>
      scheduleOnRN(settleNear, heightDp.get() - velocityY * FLICK_S),
    );

  // The handle stays under the pointer, so the end of a drag can arrive as a press too.
  const onPress = () => {
    if (!wasDragged.get()) {
      onStop(AFTER_TAP[stop]);
    }
    wasDragged.set(false);
  };

  const height = useAnimatedStyle(() => ({
    height: heightDp.get() + OVERHANG_DP,
  }));

  return (
    <Animated.View style={[styles.frame, height]}>
      <View style={styles.panel}>{children}</View>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.grip}>
          <Touchable
            aria-label={t(`live.sheet.${stop}`)}
            onPress={onPress}
            style={styles.handle}>
            <View style={styles.bar} />
          </Touchable>
        </View>
      </GestureDetector>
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
  grip: {position: 'absolute', top: 0, start: 0, end: 0},
  handle: {alignItems: 'center', paddingTop: OVERHANG_DP + 9},
  bar: {
    width: 40,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: palette.outline,
  },
});

export default SlidingSheet;
