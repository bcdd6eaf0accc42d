import { longitudeNear, TILE_PX, type LatLng } from '@orienteering/core';
import type { LatLng as Coordinate, Region } from 'react-native-maps';
import { viewBounds, type Camera, type Size } from '../../scene/camera';

export function toCoordinate({ lat, lon }: LatLng): Coordinate {
  return { latitude: lat, longitude: lon };
}

export function fromCoordinate({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lon: longitudeNear(longitude, 0) };
}

/** Apple's map has no zoom level, so both platforms are driven by the span of the screen. */
export function regionOf(camera: Camera, size: Size): Region {
  const { north, south, east, west } = viewBounds(camera, size);
  return {
    ...toCoordinate(camera.centre),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function cameraOf(region: Region, { width }: Size): Camera {
  // Over the date line, Android reports a negative span.
  const span = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
  return { centre: fromCoordinate(region), zoom: Math.log2((360 * width) / (TILE_PX * span)) };
}
