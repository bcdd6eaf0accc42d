import { z } from 'zod';
import type { RaceControl, RaceCourse } from '../course/schema.ts';
import { metresApart, toEarthPoint, type EarthPoint } from '../geo/distance.ts';
import { reaches } from './fix.ts';
import { isComplete, unpunchedControls } from './rules.ts';
import type { Fix, Punch } from './types.ts';

export const GRANTABLE_OUTSIDE_M = 50;

export const nearMissSchema = z.object({
  seq: z.int(),
  atMs: z.int(),
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number(),
  distanceM: z.number(),
  outsideM: z.number(),
  /** `reached` needs no grant: it punches by itself once the controls before it are granted. */
  standing: z.enum(['reached', 'grantable', 'tooFar']),
});
export type NearMiss = z.infer<typeof nearMissSchema>;

function closestIndex(points: readonly EarthPoint[], control: RaceControl): number {
  const centre = toEarthPoint(control);
  let closest = 0;
  let leastM = Infinity;
  points.forEach((point, index) => {
    const metres = metresApart(point, centre);
    if (metres < leastM) [closest, leastM] = [index, metres];
  });
  return closest;
}

/** One point per control, in both orders, with the least total distance outside the circles. */
function bestIndicesInOrder(
  points: readonly EarthPoint[],
  controls: readonly RaceControl[],
  radiusM: number,
): number[] {
  // leastM[i] is the best total for the controls so far, using points up to i.
  const leastM = new Float64Array(points.length);
  // One bit per control and point keeps 500 controls on a 48 h track within 11 MB.
  const improvements = controls.map((control) => {
    const centre = toEarthPoint(control);
    const improved = new Uint8Array(Math.ceil(points.length / 8));
    let bestM = Infinity;
    for (let index = 0; index < points.length; index++) {
      const totalM = leastM[index]! + Math.max(0, metresApart(points[index]!, centre) - radiusM);
      if (totalM < bestM) {
        bestM = totalM;
        improved[index >> 3]! |= 1 << (index & 7);
      }
      leastM[index] = bestM;
    }
    return improved;
  });

  let index = points.length - 1;
  return improvements
    .reverse()
    .map((improved) => {
      while (!(improved[index >> 3]! & (1 << (index & 7)))) index--;
      return index;
    })
    .reverse();
}

/** The evidence for each missed control. Empty when nothing is missing, or there is no track. */
export function findNearMisses(
  course: RaceCourse,
  fixes: readonly Fix[],
  punches: readonly Punch[],
): NearMiss[] {
  const inOrder = course.type === 'standard';
  // A grant timed before the last punch would not be due, and so would change nothing.
  const fromMs = inOrder ? (punches.at(-1)?.atMs ?? 0) : 0;
  const candidates = fixes.filter(({ atMs }) => atMs >= fromMs);
  if (isComplete(course, punches) || candidates.length === 0) return [];

  const missed = unpunchedControls(course, punches);
  const points = candidates.map(toEarthPoint);
  const radiusM = course.punchRadiusM;
  const chosen = inOrder
    ? bestIndicesInOrder(points, missed, radiusM)
    : missed.map((control) => closestIndex(points, control));

  return missed.map((control, order) => {
    const fix = candidates[chosen[order]!]!;
    const distanceM = metresApart(toEarthPoint(fix), toEarthPoint(control));
    const outsideM = Math.max(0, distanceM - radiusM);
    const onlyWaiting = inOrder && order > 0 && course.punchMethod !== 'qr';
    const grantable = outsideM <= GRANTABLE_OUTSIDE_M ? 'grantable' : 'tooFar';
    const standing = onlyWaiting && reaches(fix, distanceM, radiusM) ? 'reached' : grantable;
    const { atMs, lat, lon, accuracyM } = fix;
    return { seq: control.seq, atMs, lat, lon, accuracyM, distanceM, outsideM, standing };
  });
}
