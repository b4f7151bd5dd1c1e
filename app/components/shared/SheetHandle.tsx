import {least} from 'd3-array';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {palette, radius, TOUCH_DP} from '../../assets/theme';
import type {Slide} from './sheetSlide';
import Touchable from './Touchable';

const STOPS = ['lowered', 'resting', 'raised'] as const;
export type SheetStop = (typeof STOPS)[number];

interface SheetHandleProps extends Record<SheetStop, number> {
  slide: Slide;
  stop: SheetStop;
  onStop: (stop: SheetStop) => void;
}

/** Half of the target lies above the sheet, where it takes no room from the figures. */
export const OVERHANG_DP = TOUCH_DP / 2;

const AFTER_TAP: Record<SheetStop, SheetStop> = {
  lowered: 'resting',
  resting: 'raised',
  raised: 'lowered',
};
/** A flick counts as if the finger had gone on for this long. */
const FLICK_S = 0.15;

/** Drags a `SlidingSheet` to one of its stops, or takes it to the next on a tap. */
const SheetHandle = ({slide, stop, onStop, ...stopsDp}: SheetHandleProps) => {
  const {t} = useTranslation();
  const {lowered, raised} = stopsDp;

  const settleNear = (aimDp: number) =>
    onStop(least(STOPS, each => Math.abs(stopsDp[each] - aimDp)) ?? stop);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onBegin(slide.forgetDrag)
    .onStart(() => slide.dragBy(0, lowered, raised))
    .onChange(({changeY}) => slide.dragBy(-changeY, lowered, raised))
    .onEnd(({velocityY}) =>
      settleNear((slide.draggedToDp() ?? stopsDp[stop]) - velocityY * FLICK_S),
    );

  // The handle stays under the pointer, so the end of a drag can arrive as a press too.
  const onPress = () => {
    if (slide.draggedToDp() === null) {
      onStop(AFTER_TAP[stop]);
    }
    slide.forgetDrag();
  };

  return (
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
  );
};

const styles = StyleSheet.create({
  grip: {position: 'absolute', top: 0, start: 0, end: 0},
  handle: {alignItems: 'center', paddingTop: OVERHANG_DP + 9},
  bar: {
    width: 40,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: palette.outline,
  },
});

export default memo(SheetHandle);
