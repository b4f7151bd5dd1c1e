import type {LatLng} from './map';

export type LocationFailure = 'denied' | 'unavailable' | 'timeout';

export interface LocationService {
  /** Asks for no permission. Returns the function that stops watching. */
  watch: (
    onPosition: (position: LatLng) => void,
    onFailure: (failure: LocationFailure) => void,
  ) => () => void;
}
