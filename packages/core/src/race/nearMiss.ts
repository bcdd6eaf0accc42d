import { z } from 'zod';
import type { RaceControl, RaceCourse } from '../course/schema.ts';
import { distanceM as metresBetween } from '../geo/distance.ts';
import { createPassFinder } from '../track/passes.ts';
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

function nearMissAt(course: RaceCourse, control: RaceControl, fix: Fix): NearMiss {
  const { atMs, lat, lon, accuracyM } = fix;
  const distanceM = metresBetween(fix, control);
  const outsideM = Math.max(0, distanceM - course.punchRadiusM);
  const standing = outsideM <= GRANTABLE_OUTSIDE_M ? 'grantable' : 'tooFar';
  return { seq: control.seq, atMs, lat, lon, accuracyM, distanceM, outsideM, standing };
}

/** Those that the punches leave open. Punched on too late a pass, a control holds back the next. */
export function unsettledMisses(
  course: RaceCourse,
  misses: readonly NearMiss[],
  punches: readonly Punch[],
): NearMiss[] {
  if (isComplete(course, punches)) return [];
  if (course.type !== 'standard') {
    return misses.filter((miss) => !punches.some(({ seq }) => seq === miss.seq));
  }
  const passedAtMs = new Map(misses.map(({ seq, atMs }) => [seq, atMs]));
  const inTime = punches.filter(({ seq, atMs }) => atMs <= (passedAtMs.get(seq + 1) ?? Infinity));
  return misses.filter(({ seq }) => seq > (inTime.at(-1)?.seq ?? 0));
}

function passesInOrder(
  course: RaceCourse,
  controls: readonly RaceControl[],
  fixes: readonly Fix[],
): NearMiss[] {
  if (fixes.length === 0) return [];
  const indices = createPassFinder(fixes)(controls, course.punchRadiusM);
  return controls.map((control, order) => nearMissAt(course, control, fixes[indices[order]!]!));
}

function missesInOrder(
  course: RaceCourse,
  fixes: readonly Fix[],
  punches: readonly Punch[],
): NearMiss[] {
  const countTooFar = (misses: NearMiss[]): number =>
    misses.filter(({ standing }) => standing === 'tooFar').length;
  const whole = unsettledMisses(course, passesInOrder(course, course.controls, fixes), punches);
  const lastPunch = punches.at(-1);
  if (!lastPunch || countTooFar(whole) === 0 || whole[0]!.seq > lastPunch.seq) return whole;

  // Controls that were never visited pull the search back to wherever the track came nearest to
  // them. That is no reason to doubt a punch, unless it brings some of them within reach.
  const later = fixes.filter(({ atMs }) => atMs >= lastPunch.atMs);
  const rest = passesInOrder(course, unpunchedControls(course, punches), later);
  return countTooFar(whole) < countTooFar(rest) ? whole : rest;
}

/** The evidence for each missed control. Empty when nothing is missing, or there is no track. */
export function findNearMisses(
  course: RaceCourse,
  fixes: readonly Fix[],
  punches: readonly Punch[],
): NearMiss[] {
  if (isComplete(course, punches) || fixes.length === 0) return [];
  if (course.type !== 'standard') {
    const findPasses = createPassFinder(fixes);
    return unpunchedControls(course, punches).map((control) =>
      nearMissAt(course, control, fixes[findPasses([control], 0)[0]!]!),
    );
  }
  return missesInOrder(course, fixes, punches).map((miss, order) => {
    const isOnlyWaiting = order > 0 && course.punchMethod !== 'qr';
    const isReached = isOnlyWaiting && reaches(miss, miss.distanceM, course.punchRadiusM);
    return isReached ? { ...miss, standing: 'reached' } : miss;
  });
}
