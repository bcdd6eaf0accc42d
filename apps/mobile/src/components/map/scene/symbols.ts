import { metresPerPxAt, type Pixel } from '@orienteering/core';
import type { Frame } from './camera';
import type { Place } from './places';
import type { Shape } from './shapes';

/** A place on the screen. `radiusPx` is that of a control's circle; other symbols scale with it. */
export interface Sited extends Pixel {
  place: Place;
  radiusPx: number;
}

const NORTH = -Math.PI / 2;
const SHORTEST_LEG_PX = 2;

/** In circle radii. Where start and finish share a spot, the triangle sits inside the circles. */
function proportions({ points }: Place): { triangle?: number; rings: number[] } {
  if (points[0] === 'start') {
    return points.length > 1 ? { triangle: 1, rings: [1.1, 1.45] } : { triangle: 1.35, rings: [] };
  }
  return { rings: points[0] === 'finish' ? [0.78, 1.18] : [1] };
}

export function outerRadius({ place, radiusPx }: Sited): number {
  const { triangle = 0, rings } = proportions(place);
  return radiusPx * Math.max(triangle, ...rings);
}

const bearing = (from: Pixel, to: Pixel): number => Math.atan2(to.y - from.y, to.x - from.x);

function stepFrom({ x, y }: Pixel, angle: number, px: number): Pixel {
  return { x: x + Math.cos(angle) * px, y: y + Math.sin(angle) * px };
}

/** An equal-sided triangle that points at `towards`, or north. */
export function triangleCorners(at: Pixel, towards: Pixel | undefined, radius: number): Pixel[] {
  const angle = towards && towards !== at ? bearing(at, towards) : NORTH;
  return [0, 1, 2].map((corner) => stepFrom(at, angle + (corner * 2 * Math.PI) / 3, radius));
}

/** The line between two symbols' edges, or null where they touch. */
export function lineBetween(from: Pixel, fromPx: number, to: Pixel, toPx: number): Pixel[] | null {
  if (Math.hypot(to.x - from.x, to.y - from.y) < fromPx + toPx + SHORTEST_LEG_PX) return null;
  const angle = bearing(from, to);
  return [stepFrom(from, angle, fromPx), stepFrom(to, angle, -toPx)];
}

export function legBetween(from: Sited, to: Sited): Pixel[] | null {
  const gapPx = from.radiusPx / 6;
  return lineBetween(from, outerRadius(from) + gapPx, to, outerRadius(to) + gapPx);
}

export function symbolOf(
  site: Sited,
  firstStop: Pixel | undefined,
  frame: Frame,
  { fill, ...stroke }: { color: string; widthPx: number; fill?: string },
): Shape[] {
  const { at, points } = site.place;
  const { triangle, rings } = proportions(site.place);
  const unitM = site.radiusPx * metresPerPxAt(at.lat, frame.zoom);
  const widthPx = stroke.widthPx * (rings.length > 1 ? 0.8 : 1);
  const look = { color: stroke.color, widthPx, cased: true };
  const shapes = rings.map((share, index): Shape => {
    const key = `ring ${points[0]} ${index}`;
    const ring = { at, radiusM: share * unitM, fill: index === 0 ? fill : undefined };
    return { kind: 'ring', key, ...ring, ...look };
  });
  if (triangle) {
    const corners = triangleCorners(site, firstStop, triangle * site.radiusPx).map(frame.toLatLng);
    shapes.push({ kind: 'line', key: 'triangle', path: [...corners, corners[0]!], ...look });
  }
  return shapes;
}
