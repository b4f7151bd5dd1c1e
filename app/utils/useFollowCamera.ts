import {useState} from 'react';
import type {LatLng, MapCamera} from '../services/map';
import {cameraKeeping} from './camera';

/** About ten seconds at a gallop. */
const MARGIN_M = 100;

interface Held {
  subject: string | null;
  camera: MapCamera | null;
}

/** Keeps the points in view, and frames them anew for a new subject. With no subject, the map is the user's. */
export const useFollowCamera = (
  subject: string | null,
  points: LatLng[],
): MapCamera | null => {
  const [held, setHeld] = useState<Held>({subject, camera: null});
  const isSameSubject = held.subject === subject;
  const camera =
    subject === null
      ? null
      : cameraKeeping(isSameSubject ? held.camera : null, points, {
          marginM: MARGIN_M,
          leastSpanM: 0,
          animated: held.camera !== null || !isSameSubject,
        });
  if (!isSameSubject || camera !== held.camera) {
    setHeld({subject, camera});
  }
  return camera;
};
