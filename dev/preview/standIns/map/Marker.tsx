import type {CSSProperties} from 'react';
import type {MapMarker} from '../../../../app/services/map';
import {project} from './projection';
import {useGlide} from './useGlide';

interface MarkerProps {
  marker: MapMarker;
  onPress?: (id: string) => void;
}

const Marker = ({marker, onPress}: MarkerProps) => {
  const {ref, translate} = useGlide(
    project(marker.position),
    marker.glideMs ?? 0,
  );

  return (
    <div
      ref={ref}
      className="map-place"
      style={{translate, zIndex: marker.zIndex}}>
      <button
        className={`map-marker map-${marker.kind}`}
        data-testid={`map-${marker.kind}`}
        aria-label={marker.accessibilityLabel}
        style={{'--color': marker.color} as CSSProperties}
        onClick={() => onPress?.(marker.id)}>
        {marker.label}
      </button>
    </div>
  );
};

export default Marker;
