import type { Sketch } from '../api/courses.ts';
import { pathLengthM, type LatLng } from '../geo/distance.ts';
import { thinTrack } from '../track/clean.ts';

interface Layout {
  start: LatLng;
  finish: LatLng;
  controls: readonly LatLng[];
}

const SKETCH_POINTS = 30;

export function coursePath({ start, controls, finish }: Layout): LatLng[] {
  return [start, ...controls, finish];
}

/** What lists show of a course's layout. The length only means something on a standard course. */
export function summariseLayout(layout: Layout): {
  controlCount: number;
  lengthM: number;
  sketch: Sketch;
} {
  const path = coursePath(layout);
  const toMetre = (degrees: number): number => Math.round(degrees * 1e5) / 1e5;
  return {
    controlCount: layout.controls.length,
    lengthM: Math.round(pathLengthM(path)),
    sketch: thinTrack(path, SKETCH_POINTS).map(({ lat, lon }) => [toMetre(lat), toMetre(lon)]),
  };
}
