import {memo, useEffect, useRef, useState} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {Marker, type MapMarker as NativeMarker} from 'react-native-maps';
import {fonts, palette} from '../../../assets/theme';
import type {LatLng, MapMarker} from '../../map';
import {toCoordinate} from './coordinate';
import {useGlide} from './useGlide';

type DiscMarkerProps = Omit<MapMarker, 'position'> & LatLng;

const CENTRE = {x: 0.5, y: 0.5};
const DRAWING_MS = 250;

const DiscMarker = ({
  id,
  lat,
  lng,
  kind,
  color,
  label,
  accessibilityLabel,
  zIndex,
  glideMs,
}: DiscMarkerProps) => {
  const marker = useRef<NativeMarker>(null);
  const [firstCoordinate] = useState(() => toCoordinate({lat, lng}));
  useGlide(marker, {lat, lng}, glideMs);

  // The map shows a picture of the view, and takes one on every frame while it tracks it.
  const look = [kind, color, label].join();
  const [drawnLook, setDrawnLook] = useState<string>();
  useEffect(() => {
    marker.current?.redraw();
    const timer = setTimeout(() => {
      marker.current?.redraw();
      setDrawnLook(look);
    }, DRAWING_MS);
    return () => clearTimeout(timer);
  }, [look]);

  const fill = {backgroundColor: color};
  return (
    <Marker
      ref={marker}
      identifier={id}
      coordinate={firstCoordinate}
      anchor={CENTRE}
      zIndex={zIndex}
      tracksViewChanges={look !== drawnLook}
      accessibilityLabel={accessibilityLabel}>
      <View collapsable={false} style={styles.target}>
        {kind === 'you' && <View style={[styles.halo, fill]} />}
        <View style={[styles.disc, styles[kind], fill]}>
          {kind === 'camel' && (
            <Text allowFontScaling={false} style={styles.label}>
              {label}
            </Text>
          )}
        </View>
      </View>
    </Marker>
  );
};

const styles = StyleSheet.create({
  target: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {position: 'absolute', inset: 4, borderRadius: 20, opacity: 0.22},
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    borderWidth: 2.5,
    borderColor: palette.white,
  },
  camel: {width: 32, height: 32},
  you: {width: 20, height: 20},
  label: {color: palette.white, fontFamily: fonts.bold, fontSize: 13},
});

export default memo(DiscMarker);
