import type { LatLng } from '@orienteering/core';
import type { CoursePoint } from '../types';

export type Target = { point: CoursePoint } | { runnerId: string };

interface Stroke {
  color: string;
  widthPx: number;
  /** A white edge, which keeps it clear of whatever the map shows beneath. */
  cased?: boolean;
}

export type Shape = { key: string; target?: Target } & (
  | ({ kind: 'line'; path: readonly LatLng[]; opacity?: number } & Stroke)
  | ({ kind: 'ring'; at: LatLng; radiusM: number; fill?: string } & Stroke)
  | { kind: 'text'; at: LatLng; text: string; color: string; sizePx: number }
  | { kind: 'dot'; at: LatLng; color: string; radiusPx: number; label: string }
  /** Unseen; it takes the taps and drags of a point of the course. */
  | { kind: 'handle'; at: LatLng; radiusPx: number; label: string; target: { point: CoursePoint } }
);

export type ShapeOf<Kind extends Shape['kind']> = Extract<Shape, { kind: Kind }>;

/** Bottom to top. A list keeps its identity until something in it changes. */
export interface Scene {
  grid: readonly Shape[];
  course: readonly Shape[];
  tracks: readonly Shape[];
  numbers: readonly Shape[];
  handles: readonly Shape[];
  moving: readonly Shape[];
}

export const CASING_PX = 2;
export const CASING_OPACITY = 0.8;
export const DOT_EDGE_PX = 2.5;
export const TEXT_HALO_PX = 3.5;

/** Deep equality, so that a shape which is laid out again but has not moved is left alone. */
export function isSame(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  const keys = Object.keys(a) as (keyof typeof a)[];
  return keys.length === Object.keys(b).length && keys.every((key) => isSame(a[key], b[key]));
}
