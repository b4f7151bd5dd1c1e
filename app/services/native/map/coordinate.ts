import type {LatLng} from '../../map';

export const toCoordinate = ({lat, lng}: LatLng) => ({
  latitude: lat,
  longitude: lng,
});
