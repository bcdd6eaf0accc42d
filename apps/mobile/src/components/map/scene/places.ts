import { distanceM, type LatLng } from '@orienteering/core';
import type { CoursePoint, DrawnCourse } from '../types';

/** A spot with one symbol: a control with all its visits, the start, the finish, or those two. */
export interface Place {
  points: [CoursePoint, ...CoursePoint[]];
  at: LatLng;
}

const SAME_PLACE_M = 1;

/** The place of each point, in course order. Points that share a spot share the object. */
export function routeOf({ start, controls, finish }: DrawnCourse): Place[] {
  const firstVisits = new Map<string, Place>();
  const visit = (name: string, point: CoursePoint, at: LatLng): Place => {
    const earlier = firstVisits.get(name);
    if (earlier && distanceM(earlier.at, at) <= SAME_PLACE_M) {
      earlier.points.push(point);
      return earlier;
    }
    const place: Place = { points: [point], at: { lat: at.lat, lon: at.lon } };
    if (!earlier) firstVisits.set(name, place);
    return place;
  };
  return [
    ...(start ? [visit('ends', 'start', start)] : []),
    ...controls.map((control, index) => visit(control.code, index + 1, control)),
    ...(finish ? [visit('ends', 'finish', finish)] : []),
  ];
}

/** What runners call a control: its numbers on a standard course, and otherwise its code. */
export function controlName({ type, controls }: DrawnCourse, { points }: Place): string {
  return type === 'standard' ? points.join('/') : controls[(points[0] as number) - 1]!.code;
}
