import {type RefObject, useLayoutEffect, useState} from 'react';
import type {MapCamera} from '../../../../app/services/map';
import {shifted, START_LINE} from '../../../simulator/oval.ts';
import {fitted, type Insets, type Size, type Viewpoint} from './projection';

const WHOLE_OVAL: MapCamera = {
  southWest: shifted(START_LINE, -650, -150),
  northEast: shifted(START_LINE, 600, 1300),
  animated: false,
};

const useSize = (element: RefObject<HTMLElement | null>) => {
  const [size, setSize] = useState<Size | null>(null);

  useLayoutEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      // A screen that is out of sight has no size, and keeps its last.
      if (entry?.contentRect.width) {
        setSize(entry.contentRect);
      }
    });
    observer.observe(element.current as HTMLElement);
    return () => observer.disconnect();
  }, [element]);

  return size;
};

/** Fits the latest camera until the user moves the map. No viewpoint until the map has a size. */
export const useViewpoint = (
  element: RefObject<HTMLElement | null>,
  camera: MapCamera | null,
  insets: Insets,
) => {
  const size = useSize(element);
  const [latest, setLatest] = useState(camera ?? WHOLE_OVAL);
  const [moved, setMoved] = useState<Viewpoint | null>(null);
  const [given, setGiven] = useState(camera);

  if (camera !== given) {
    setGiven(camera);
    if (camera) {
      setLatest(camera);
      setMoved(null);
    }
  }

  const viewpoint = moved ?? (size && fitted(latest, size, insets));
  return {
    viewpoint,
    animated: latest.animated && !moved,
    move: (change: (from: Viewpoint) => Viewpoint) =>
      setMoved(last => viewpoint && change(last ?? viewpoint)),
  };
};
