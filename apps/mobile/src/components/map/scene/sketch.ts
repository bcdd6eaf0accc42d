import { boundsOf, cornersOf, longitudeNear, project } from '@orienteering/core';
import type { CourseType, Pixel, Sketch } from '@orienteering/core';
import { lineBetween, triangleCorners } from './symbols';

export const SKETCH_SIDE = 72;
const MARGIN = 11;

const at = ({ x, y }: Pixel): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

function circle({ x, y }: Pixel, radius: number): string {
  const half = (dx: number): string => `a${radius} ${radius} 0 1 0 ${dx} 0`;
  return `M${at({ x: x - radius, y })}${half(2 * radius)}${half(-2 * radius)}`;
}

function fitInSquare(sketch: Sketch): Pixel[] {
  const points = sketch.map(([lat, lon]) => ({ lat, lon: longitudeNear(lon, sketch[0]![1]) }));
  const [northWest, southEast] = cornersOf(boundsOf(points));
  const [from, to] = [project(northWest, 0), project(southEast, 0)];
  const scale = (SKETCH_SIDE - 2 * MARGIN) / (Math.max(to.x - from.x, to.y - from.y) || 1);
  return points.map((point) => {
    const { x, y } = project(point, 0);
    return {
      x: SKETCH_SIDE / 2 + (x - (from.x + to.x) / 2) * scale,
      y: SKETCH_SIDE / 2 + (y - (from.y + to.y) / 2) * scale,
    };
  });
}

/** A whole course as one SVG path, so that a list row costs one native view. */
export function sketchPath(sketch: Sketch, type: CourseType): string {
  if (sketch.length < 2) return '';
  const stops = fitInSquare(sketch);
  const radius = stops.length > 14 ? 2 : 3;
  const radiusAt = (index: number): number =>
    index === 0 || index === stops.length - 1 ? radius + 2 : radius;
  const legs = stops
    .slice(type === 'standard' ? 1 : stops.length)
    .map((to, index) => lineBetween(stops[index]!, radiusAt(index), to, radiusAt(index + 1)))
    .map((ends) => (ends ? `M${ends.map(at).join('L')}` : ''));
  return [
    `M${triangleCorners(stops[0]!, stops[1], radius + 2)
      .map(at)
      .join('L')}Z`,
    ...stops.slice(1).map((stop) => circle(stop, radius)),
    circle(stops.at(-1)!, radius + 2),
    ...legs,
  ].join('');
}
