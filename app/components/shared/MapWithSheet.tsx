import {useMemo, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {palette, space, TOUCH_DP} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import {useServices} from '../../context/ServicesContext';
import type {MapViewProps} from '../../services/map';
import PinnedFooter from './PinnedFooter';
import type {SheetStop} from './SheetHandle';
import SlidingSheet from './SlidingSheet';

interface MapWithSheetProps {
  map: Omit<MapViewProps, `${string}InsetDp`>;
  /** Floating `IconButton`s, in the map's top corner. */
  controls?: ReactNode;
  /** Fills the sheet: a list or a scroll view. */
  children: ReactNode;
  /** Stays in view under the sheet, clear of the home bar. */
  footer?: ReactNode;
  /** How much of the map the sheet covers at first, from 0 to 1. */
  restingShare?: number;
  /** Hides the sheet for a card that covers this much of the map. */
  cardDp?: number;
}

const LOWERED_DP = 112;

/** A map under a sheet of figures that can be raised and lowered. */
const MapWithSheet = ({
  map: {camera, ...map},
  controls,
  children,
  footer,
  restingShare = 0.56,
  cardDp,
}: MapWithSheetProps) => {
  const {MapView} = useServices();
  const {bottom} = useSafeAreaInsets();
  const [roomDp, setRoomDp] = useState(0);
  const [stop, setStop] = useState<SheetStop>('resting');

  const restingDp = Math.round(roomDp * restingShare);
  const heightsDp = {
    lowered: Math.min(LOWERED_DP + (footer ? 0 : bottom), restingDp),
    resting: restingDp,
    raised: Math.max(roomDp - TOUCH_DP / 2, restingDp),
  };
  const bottomInsetDp = cardDp ?? Math.min(heightsDp[stop], restingDp);
  const controlsDp = controls ? TOUCH_DP : 0;
  const sideInset =
    useFormat().direction === 'rtl'
      ? {leftInsetDp: controlsDp}
      : {rightInsetDp: controlsDp};
  // A new camera makes the map fit what the sheet now leaves in view.
  const view = useMemo(
    () => ({camera: camera && {...camera}, bottomInsetDp}),
    [camera, bottomInsetDp],
  );

  return (
    <>
      <View
        style={styles.room}
        onLayout={({nativeEvent: {layout}}) =>
          // A screen that is out of sight has no size, and keeps its last.
          setRoomDp(last => layout.height || last)
        }>
        <MapView {...map} {...view} {...sideInset} />
        {stop !== 'raised' && <View style={styles.controls}>{controls}</View>}
        {cardDp === undefined && (
          <SlidingSheet heightsDp={heightsDp} stop={stop} onStop={setStop}>
            {children}
          </SlidingSheet>
        )}
      </View>
      {Boolean(footer) && <PinnedFooter>{footer}</PinnedFooter>}
    </>
  );
};

const styles = StyleSheet.create({
  room: {flex: 1, overflow: 'hidden', backgroundColor: palette.sand},
  controls: {position: 'absolute', top: space.md, end: space.md, gap: space.sm},
});

export default MapWithSheet;
