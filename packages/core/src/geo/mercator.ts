import type { Bounds } from '../api/maps.ts';
import { RADIANS_PER_DEGREE, type LatLng } from './distance.ts';

export interface Pixel {
  x: number;
  y: number;
}

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export const TILE_PX = 256;
const EQUATOR_M = 40_075_016.686;
const FURTHEST_LATITUDE = 85.0511;

export const worldPx = (zoom: number): number => TILE_PX * 2 ** zoom;

export function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(most, value));
}

/** The same meridian, named so that it lies within half a turn of `near`. */
export function longitudeNear(lon: number, near: number): number {
  return lon - 360 * Math.round((lon - near) / 360);
}

/** Web Mercator. A longitude past the date line gives a pixel past the world's edge. */
export function project({ lat, lon }: LatLng, zoom: number): Pixel {
  const sinLat = Math.sin(clamp(lat, -FURTHEST_LATITUDE, FURTHEST_LATITUDE) * RADIANS_PER_DEGREE);
  const size = worldPx(zoom);
  return { x: (lon / 360 + 0.5) * size, y: (0.5 - Math.atanh(sinLat) / (2 * Math.PI)) * size };
}

export function unproject({ x, y }: Pixel, zoom: number): LatLng {
  const size = worldPx(zoom);
  return {
    lat: Math.atan(Math.sinh((0.5 - y / size) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: longitudeNear((x / size - 0.5) * 360, 0),
  };
}

export function metresPerPxAt(lat: number, zoom: number): number {
  return (EQUATOR_M * Math.cos(lat * RADIANS_PER_DEGREE)) / worldPx(zoom);
}

/** Across the date line, `east` is over 180 or `west` under -180. Needs at least one point. */
export function boundsOf(points: readonly LatLng[]): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const point of points) {
    const lon = longitudeNear(point.lon, points[0]!.lon);
    bounds.south = Math.min(bounds.south, point.lat);
    bounds.north = Math.max(bounds.north, point.lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

/** The north-west and south-east corners. */
export function cornersOf({ south, west, north, east }: Bounds): [LatLng, LatLng] {
  return [
    { lat: north, lon: west },
    { lat: south, lon: east },
  ];
}

/** The first and last columns and rows that the bounds touch. Columns run on past the date line. */
export function tileSpan(
  bounds: Bounds,
  z: number,
): Record<'left' | 'top' | 'right' | 'bottom', number> {
  const [northWest, southEast] = cornersOf(bounds);
  const [from, to] = [project(northWest, z), project(southEast, z)];
  const row = (y: number): number => clamp(Math.floor(y / TILE_PX), 0, 2 ** z - 1);
  const column = (x: number): number => Math.floor(x / TILE_PX);
  return { left: column(from.x), top: row(from.y), right: column(to.x), bottom: row(to.y) };
}

export function isWithin({ south, west, north, east }: Bounds, { lat, lon }: LatLng): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}
