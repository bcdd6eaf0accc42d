import type { Bounds, LatLng } from '@orienteering/core';

export const TILE_PIXELS = 256;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

/** In tiles from the north-west corner of the world, with fractions. */
export function toTileSpace({ lat, lon }: LatLng, z: number): { x: number; y: number } {
  const northing = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI;
  return { x: (lon / 360 + 0.5) * 2 ** z, y: ((1 - northing) / 2) * 2 ** z };
}

export function lonOfColumn(x: number, z: number): number {
  return (x / 2 ** z - 0.5) * 360;
}

export function latOfRow(y: number, z: number): number {
  return Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) / RADIANS_PER_DEGREE;
}

export function boundsAround(points: readonly LatLng[]): Bounds {
  const [lats, lons] = [points.map(({ lat }) => lat), points.map(({ lon }) => lon)];
  return {
    south: Math.min(...lats),
    west: Math.min(...lons),
    north: Math.max(...lats),
    east: Math.max(...lons),
  };
}

/** The first and last columns and rows of the tiles that the bounds touch. */
export function tileSpan(
  bounds: Bounds,
  z: number,
): Record<'left' | 'right' | 'top' | 'bottom', number> {
  const from = toTileSpace({ lat: bounds.north, lon: bounds.west }, z);
  const to = toTileSpace({ lat: bounds.south, lon: bounds.east }, z);
  const { floor } = Math;
  return { left: floor(from.x), right: floor(to.x), top: floor(from.y), bottom: floor(to.y) };
}
