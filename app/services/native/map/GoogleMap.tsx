import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {PROVIDER_GOOGLE} from 'react-native-maps';
import type {MapViewProps} from '../../map';
import {toCoordinate} from './coordinate';
import DiscMarker from './DiscMarker';
import Line from './Line';

const EDGE_PADDING = {top: 32, right: 32, bottom: 32, left: 32};

const ARABIAN_GULF = {
  latitude: 24.5,
  longitude: 51,
  latitudeDelta: 12,
  longitudeDelta: 12,
};

const GoogleMap = ({
  markers,
  lines,
  camera,
  bottomInsetDp = 0,
  satellite,
  accessibilityLabel,
  onMarkerPress,
  onGesture,
}: MapViewProps) => {
  const map = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);
  const [heightDp, setHeightDp] = useState(0);
  const hasRoom =
    heightDp > bottomInsetDp + EDGE_PADDING.top + EDGE_PADDING.bottom;

  useEffect(() => {
    // Android throws when asked to fit a box into a map that has no room for it.
    if (camera && isReady && hasRoom) {
      map.current?.fitToCoordinates(
        [camera.southWest, camera.northEast].map(toCoordinate),
        {edgePadding: EDGE_PADDING, animated: camera.animated},
      );
    }
  }, [camera, isReady, hasRoom]);

  return (
    <View
      style={styles.frame}
      onLayout={({nativeEvent: {layout}}) => setHeightDp(layout.height)}>
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        initialRegion={ARABIAN_GULF}
        mapType={satellite ? 'hybrid' : 'standard'}
        mapPadding={{top: 0, right: 0, bottom: bottomInsetDp, left: 0}}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        showsIndoors={false}
        toolbarEnabled={false}
        onMapReady={() => setReady(true)}
        onMarkerPress={({nativeEvent}) => onMarkerPress?.(nativeEvent.id)}
        onRegionChangeStart={(_region, {isGesture}) => {
          if (isGesture) {
            onGesture?.();
          }
        }}>
        {lines.map(line => (
          <Line key={line.id} {...line} />
        ))}
        {markers.map(({position, ...marker}) => (
          <DiscMarker
            key={marker.id}
            {...marker}
            lat={position.lat}
            lng={position.lng}
          />
        ))}
      </MapView>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {position: 'absolute', inset: 0, direction: 'ltr'},
});

export default GoogleMap;
