import type { RaceControl, RaceCourse } from '../course/schema.ts';
import { toEarthPoint, type EarthPoint } from '../geo/distance.ts';
import type { Punch } from './types.ts';

export interface PlacedControl extends RaceControl {
  point: EarthPoint;
}

/** A course with the geometry that each fix needs worked out once. */
export interface RaceRules {
  course: RaceCourse;
  /** In course order: the control with `seq` n is at n - 1. */
  controls: readonly PlacedControl[];
  southToNorth: readonly PlacedControl[];
  start: EarthPoint;
  finish: EarthPoint;
}

export function prepareRules(course: RaceCourse): RaceRules {
  const controls = course.controls.map((control) => ({ ...control, point: toEarthPoint(control) }));
  return {
    course,
    controls,
    southToNorth: [...controls].sort((a, b) => a.point.z - b.point.z),
    start: toEarthPoint(course.start),
    finish: toEarthPoint(course.finish),
  };
}

export function requiredPunchCount(course: RaceCourse): number {
  return course.type === 'scatter' ? course.requiredCount! : course.controls.length;
}

export function isComplete(course: RaceCourse, punches: readonly Punch[]): boolean {
  return punches.length >= requiredPunchCount(course);
}

export function unpunchedControls(course: RaceCourse, punches: readonly Punch[]): RaceControl[] {
  const punched = new Set(punches.map(({ seq }) => seq));
  return course.controls.filter(({ seq }) => !punched.has(seq));
}

/** The control that is due on a standard course; other types have no order. */
export function nextControl(course: RaceCourse, punches: readonly Punch[]): RaceControl | null {
  return (course.type === 'standard' && course.controls[punches.length]) || null;
}

/** What runners call a control: its number on a standard course, and its code on the others. */
export function controlLabel(
  type: RaceCourse['type'],
  control: { seq: number; code: string },
): string {
  return type === 'standard' ? String(control.seq) : control.code;
}
