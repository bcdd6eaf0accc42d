import { metresApart, toEarthPoint } from '../geo/distance.ts';
import { withoutRevisits, type WorkingCourse } from './editing.ts';
import { DEFAULT_PUNCH_RADIUS_M } from './schema.ts';

export type CourseWarning =
  | { kind: 'smallRadius' }
  | { kind: 'insideFinish'; code: string }
  | { kind: 'overlap'; code: string; otherCode: string };

export function hasSmallRadius({ punchMethod, punchRadiusM }: WorkingCourse): boolean {
  return punchMethod !== 'qr' && punchRadiusM !== null && punchRadiusM < DEFAULT_PUNCH_RADIUS_M;
}

/** What may spoil a race but does not stop a save. Each place is warned of once at most. */
export function courseWarnings(course: WorkingCourse): CourseWarning[] {
  const { punchRadiusM: radiusM, punchMethod, finish } = course;
  if (radiusM === null) return [];
  const punchesByGps = punchMethod !== 'qr';
  const finishPoint = finish && toEarthPoint(finish);
  const places = withoutRevisits(course).controls.map((control) => ({
    code: control.code,
    point: toEarthPoint(control),
  }));

  const warnings: CourseWarning[] = [];
  if (hasSmallRadius(course)) warnings.push({ kind: 'smallRadius' });
  for (const { code, point } of places) {
    if (finishPoint && metresApart(point, finishPoint) <= radiusM) {
      warnings.push({ kind: 'insideFinish', code });
    } else if (punchesByGps) {
      const reachM = 2 * radiusM;
      const other = places.find(
        (place) =>
          Math.abs(place.point.z - point.z) < reachM &&
          place.code !== code &&
          metresApart(point, place.point) < reachM,
      );
      if (other) warnings.push({ kind: 'overlap', code, otherCode: other.code });
    }
  }
  return warnings;
}
