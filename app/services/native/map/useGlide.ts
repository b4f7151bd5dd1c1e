import {NavigationContext} from '@react-navigation/native';
import {type RefObject, useContext, useEffect, useRef, useState} from 'react';
import {Platform} from 'react-native';
import type {MapMarker} from 'react-native-maps';
import type {LatLng} from '../../map';
import {toCoordinate} from './coordinate';

const STEP_MS = 100;

interface Glide {
  from: LatLng;
  to: LatLng;
  startMs: number;
  endMs: number;
}

const positionNow = ({from, to, startMs, endMs}: Glide): LatLng => {
  const nowMs = Date.now();
  if (nowMs >= endMs || nowMs < startMs) {
    return to;
  }
  const share = (nowMs - startMs) / (endMs - startMs);
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
  };
};

/**
 * The library animates Google markers on Android only, and crashes there on one that was
 * added while its screen was covered.
 */
const useCanAnimate = () => {
  const screen = useContext(NavigationContext);
  const [canAnimate] = useState(
    () => Platform.OS === 'android' && screen?.isFocused() !== false,
  );
  return canAnimate;
};

/** Moves a marker by native commands, so that a glide renders nothing. */
export const useGlide = (
  marker: RefObject<MapMarker | null>,
  {lat, lng}: LatLng,
  glideMs = 0,
) => {
  const canAnimate = useCanAnimate();
  const last = useRef({from: {lat, lng}, to: {lat, lng}, startMs: 0, endMs: 0});
  const animatedUntilMs = useRef(0);

  useEffect(() => {
    const from = positionNow(last.current);
    const startMs = Date.now();
    const isStill = from.lat === lat && from.lng === lng;
    const endMs = isStill ? startMs : startMs + glideMs;
    const glide = {from, to: {lat, lng}, startMs, endMs};
    // Android's animation cannot be cancelled, so the last word comes after it too.
    animatedUntilMs.current = Math.max(endMs, animatedUntilMs.current);
    const settleMs = animatedUntilMs.current - startMs + STEP_MS;
    last.current = glide;

    const place = () =>
      marker.current?.setCoordinates(toCoordinate(positionNow(glide)));
    let stepper: ReturnType<typeof setInterval> | undefined;
    place();
    if (endMs > startMs && canAnimate) {
      marker.current?.animateMarkerToCoordinate(
        toCoordinate(glide.to),
        Math.round(glideMs),
      );
    } else if (endMs > startMs) {
      stepper = setInterval(place, STEP_MS);
    }
    const settler = setTimeout(() => {
      clearInterval(stepper);
      place();
    }, settleMs);
    return () => {
      clearInterval(stepper);
      clearTimeout(settler);
    };
  }, [marker, canAnimate, lat, lng, glideMs]);
};
