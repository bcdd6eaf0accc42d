import { longitudeNear, type LatLng } from '@orienteering/core';
import L from 'leaflet';

export function toLeaflet({ lat, lon }: LatLng): L.LatLng {
  return L.latLng(lat, lon);
}

export function fromLeaflet({ lat, lng }: L.LatLng): LatLng {
  return { lat, lon: longitudeNear(lng, 0) };
}
