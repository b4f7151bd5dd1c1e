export interface LatLng {
  lat: number;
  lng: number;
}

export interface MapMarker {
  id: string;
  position: LatLng;
  /** A camel is a coloured disc with a label. The user is a small dot with a halo. */
  kind: 'camel' | 'you';
  color: string;
  label?: string;
  accessibilityLabel: string;
  /** Drawn above markers with a lower one. */
  zIndex?: number;
  /** How long the marker takes to reach a new position. Absent: it jumps. */
  glideMs?: number;
}

export interface MapLine {
  id: string;
  points: LatLng[];
  color: string;
  widthDp: number;
  dashed?: boolean;
}

/** The map moves to show this box whenever it is given a new camera object. */
export interface MapCamera {
  southWest: LatLng;
  northEast: LatLng;
  animated: boolean;
}

/** The map fills its parent, is never mirrored, and only draws what it is given. */
export interface MapViewProps {
  markers: MapMarker[];
  lines: MapLine[];
  /** Null leaves the map where the user put it. */
  camera: MapCamera | null;
  /** Height at the bottom that a sheet or card covers. */
  bottomInsetDp?: number;
  /** Widths at the sides that buttons cover. */
  leftInsetDp?: number;
  rightInsetDp?: number;
  satellite?: boolean;
  accessibilityLabel: string;
  onMarkerPress?: (id: string) => void;
  /** The user panned or zoomed. */
  onGesture?: () => void;
  /** The map came to rest at this scale. */
  onScale?: (metresPerDp: number) => void;
}
