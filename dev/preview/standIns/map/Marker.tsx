import type {CSSProperties} from 'react';
import type {MapMarker} from '../../../../app/services/map';
import {project} from './projection';

interface MarkerProps {
  marker: MapMarker;
  onPress?: (id: string) => void;
}

const Marker = ({marker, onPress}: MarkerProps) => {
  const {x, y} = project(marker.position);
  const style = {
    translate: `${x}px ${y}px`,
    '--color': marker.color,
    transitionDuration: `${marker.glideMs ?? 0}ms`,
    zIndex: marker.zIndex,
  } as CSSProperties;

  return (
    <button
      className={`map-marker map-${marker.kind}`}
      data-testid={`map-${marker.kind}`}
      aria-label={marker.accessibilityLabel}
      style={style}
      onClick={() => onPress?.(marker.id)}>
      {marker.label}
    </button>
  );
};

export default Marker;
