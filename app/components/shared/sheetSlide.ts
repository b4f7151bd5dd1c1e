import {Animated} from 'react-native';

const SLIDE_MS = 200;

/** A sheet's height as it is dragged and slides, kept outside React so that neither redraws its rows. */
export const createSlide = (initialDp: number) => {
  const heightDp = new Animated.Value(initialDp);
  /** Null unless the latest touch became a drag. */
  let draggedToDp: number | null = null;
  return {
    heightDp,
    draggedToDp: () => draggedToDp,
    forgetDrag: () => {
      draggedToDp = null;
    },
    dragBy: (byDp: number, leastDp: number, mostDp: number) =>
      heightDp.stopAnimation(fromDp => {
        draggedToDp = Math.min(Math.max(fromDp + byDp, leastDp), mostDp);
        heightDp.setValue(draggedToDp);
      }),
    goTo: (toValue: number, atOnce: boolean) =>
      Animated.timing(heightDp, {
        toValue,
        duration: atOnce ? 0 : SLIDE_MS,
        useNativeDriver: false,
        isInteraction: false,
      }).start(),
  };
};

export type Slide = ReturnType<typeof createSlide>;
