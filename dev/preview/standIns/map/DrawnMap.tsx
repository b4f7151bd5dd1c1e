import {
  type CSSProperties,
  type PointerEvent,
  useEffect,
  useRef,
  type WheelEvent,
} from 'react';
import type {MapViewProps} from '../../../../app/services/map';
import {usePhoneSettings} from '../settings';
import Ground from './Ground';
import Line from './Line';
import './map.css';
import Marker from './Marker';
import {panned, type Point, zoomed} from './projection';
import {useViewpoint} from './useViewpoint';

/** A press that moves less than this is a tap. */
const TAP_SLOP_PX = 4;
const WHEEL_PX_TO_DOUBLE = 300;

const DrawnMap = ({
  markers,
  lines,
  camera,
  bottomInsetDp: bottom,
  leftInsetDp: left,
  rightInsetDp: right,
  satellite,
  accessibilityLabel,
  onMarkerPress,
  onGesture,
  onScale,
}: MapViewProps) => {
  const element = useRef<HTMLDivElement>(null);
  const grip = useRef<Point | null>(null);
  const tiles = usePhoneSettings(settings => settings.mapTiles);
  const {viewpoint, animated, move} = useViewpoint(element, camera, {
    bottom,
    left,
    right,
  });
  const metresPerPx = viewpoint && 1 / viewpoint.pxPerM;

  useEffect(() => {
    if (metresPerPx) {
      onScale?.(metresPerPx);
    }
  }, [metresPerPx, onScale]);

  const onDrag = (event: PointerEvent) => {
    const {clientX: x, clientY: y, currentTarget: map, pointerId} = event;
    if (!grip.current || !event.buttons) {
      grip.current = null;
      return;
    }
    const by = {x: x - grip.current.x, y: y - grip.current.y};
    if (
      map.hasPointerCapture(pointerId) ||
      Math.hypot(by.x, by.y) > TAP_SLOP_PX
    ) {
      map.setPointerCapture(pointerId);
      grip.current = {x, y};
      move(from => panned(from, by));
      onGesture?.();
    }
  };

  const onWheel = ({clientX, clientY, currentTarget, deltaY}: WheelEvent) => {
    const {x, y, width, height} = currentTarget.getBoundingClientRect();
    const about = {x: clientX - x - width / 2, y: clientY - y - height / 2};
    move(from => zoomed(from, 2 ** (-deltaY / WHEEL_PX_TO_DOUBLE), about));
    onGesture?.();
  };

  const look = satellite ? 'satellite' : 'standard';
  const style = {
    '--centre-x': viewpoint?.x,
    '--centre-y': viewpoint?.y,
    '--m-per-px': metresPerPx,
    transitionProperty: animated ? undefined : 'none',
  } as CSSProperties;

  return (
    <div
      ref={element}
      className="map"
      role="group"
      dir="ltr"
      aria-label={accessibilityLabel}
      data-testid="map"
      data-look={tiles ? look : 'no-tiles'}
      onPointerDown={({clientX: x, clientY: y}) => (grip.current = {x, y})}
      onPointerMove={onDrag}
      onWheel={onWheel}>
      {viewpoint && (
        <div className="map-view" style={style}>
          <svg aria-hidden>
            <g>
              {tiles && <Ground />}
              {lines.map(line => (
                <Line key={line.id} {...line} />
              ))}
            </g>
          </svg>
          <div className="map-markers">
            {markers.map(marker => (
              <Marker key={marker.id} marker={marker} onPress={onMarkerPress} />
            ))}
          </div>
        </div>
      )}
    </div>
  );
};

export default DrawnMap;
