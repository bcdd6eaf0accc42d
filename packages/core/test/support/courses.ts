import {
  courseDraftSchema,
  encodeControlQr,
  offsetBy,
  sealControls,
  toRaceCourse,
} from '../../src/index.ts';
import type { Course, CourseDraft, Fix, LatLng, RaceCourse } from '../../src/index.ts';

export const ORIGIN = { lat: 59.33, lon: 18.07 };

/** The point so many metres east and north of the start, at stored precision. */
export function at(eastM: number, northM: number): LatLng {
  const { lat, lon } = offsetBy(ORIGIN, eastM, northM);
  return { lat: Math.round(lat * 1e6) / 1e6, lon: Math.round(lon * 1e6) / 1e6 };
}

export function controlsAt(...places: [number, number][]): CourseDraft['controls'] {
  return places.map(([eastM, northM], index) => ({
    code: String(101 + index),
    points: 10,
    ...at(eastM, northM),
  }));
}

/** A 200 m square, anticlockwise from a start that is also the finish. */
export function squareDraft(overrides: Partial<CourseDraft> = {}): CourseDraft {
  return courseDraftSchema.parse({
    name: 'Square',
    start: ORIGIN,
    finish: ORIGIN,
    controls: controlsAt([200, 0], [200, 200], [0, 200]),
    ...overrides,
  });
}

export function savedCourse(overrides: Partial<CourseDraft> = {}): Course {
  const draft = squareDraft(overrides);
  let count = 0;
  const random = { id: () => `control-${++count}`, secret: () => `secret-${++count}` };
  return {
    ...draft,
    id: 'course-1',
    ownerId: 'owner-1',
    controls: sealControls(draft.controls, [], random),
    status: 'published',
    version: 1,
    locked: false,
    updatedAt: 0,
  };
}

export function raceCourse(overrides: Partial<CourseDraft> = {}): RaceCourse {
  return toRaceCourse(savedCourse(overrides));
}

export function qrTextOf(course: Course, seq: number): string {
  const { id, qrSecret } = course.controls[seq - 1]!;
  return encodeControlQr({ courseId: course.id, controlId: id, secret: qrSecret });
}

export function fixAt(seconds: number, eastM: number, northM: number, accuracyM = 5): Fix {
  return { atMs: Math.round(seconds * 1000), ...at(eastM, northM), accuracyM };
}

/** One fix a second along straight lines between waypoints, given in metres from the start. */
export function runAlong(waypoints: [number, number][], metresPerSecond = 4): Fix[] {
  const fixes = [fixAt(0, ...waypoints[0]!)];
  waypoints.slice(1).forEach(([eastM, northM], index) => {
    const [fromEastM, fromNorthM] = waypoints[index]!;
    const steps = Math.ceil(Math.hypot(eastM - fromEastM, northM - fromNorthM) / metresPerSecond);
    for (let step = 1; step <= steps; step++) {
      const between = (from: number, to: number) => from + ((to - from) * step) / steps;
      fixes.push(fixAt(fixes.length, between(fromEastM, eastM), between(fromNorthM, northM)));
    }
  });
  return fixes;
}

/** Round the square course at 4 m/s: it punches at 47, 97 and 147 s, and finishes at 197 s. */
export function squareRun(): Fix[] {
  return runAlong([
    [0, 0],
    [200, 0],
    [200, 200],
    [0, 200],
    [0, 0],
  ]);
}
