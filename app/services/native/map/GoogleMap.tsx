import {METRES_PER_DEGREE} from '@midmar/core';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {PROVIDER_GOOGLE, type Region} from 'react-native-maps';
import type {MapViewProps} from '../../map';
import {toCoordinate} from './coordinate';
import DiscMarker from './DiscMarker';
import Line from './Line';

const EDGE_DP = 32;

const ARABIAN_GULF = {
  latitude: 24.5,
  longitude: 51,
  latitudeDelta: 12,
  longitudeDelta: 12,
};

const metresAcross = ({latitude, longitudeDelta}: Region) =>
  longitudeDelta * METRES_PER_DEGREE * Math.cos((latitude * Math.PI) / 180);

const GoogleMap = ({
  markers,
  lines,
  camera,
  bottomInsetDp = 0,
  leftInsetDp = 0,
  rightInsetDp = 0,
  satellite,
  accessibilityLabel,
  onMarkerPress,
  onGesture,
  onScale,
}: MapViewProps) => {
  const map = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);
  const [size, setSize] = useState({width: 0, height: 0});
  const hasRoom = size.height > bottomInsetDp + 2 * EDGE_DP;

  useEffect(() => {
    // Android throws when asked to fit a box into a map that has no room for it.
    if (camera && isReady && hasRoom) {
      const edgePadding = {
        top: EDGE_DP,
        right: EDGE_DP + rightInsetDp,
        bottom: EDGE_DP,
        left: EDGE_DP + leftInsetDp,
      };
      map.current?.fitToCoordinates(
        [camera.southWest, camera.northEast].map(toCoordinate),
        {edgePadding, animated: camera.animated},
      );
    }
  }, [camera, isReady, hasRoom, leftInsetDp, rightInsetDp]);

  return (
    <View
      style={styles.frame}
      onLayout={({nativeEvent: {layout}}) => setSize(layout)}>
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
        onRegionChangeComplete={region =>
          onScale?.(metresAcross(region) / size.width)
        }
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
