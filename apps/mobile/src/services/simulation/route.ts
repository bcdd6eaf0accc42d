import { distanceM, offsetBy, requiredPunchCount, unpunchedControls } from '@orienteering/core';
import type { LatLng, Punch, RaceControl, RaceCourse } from '@orienteering/core';

/** About 5:15 a kilometre. */
export const PACE_M_PER_S = 3.2;
const WANDER_M_PER_S = 1.2;
/** Wandering makes a leg this much longer than its straight line, at worst. */
const DETOUR = 1.6;

/** The controls that a sensible runner would still visit, in order. */
export function planRoute(
  course: RaceCourse,
  punches: readonly Punch[],
  from: LatLng,
  nowMs: number,
): RaceControl[] {
  const left = unpunchedControls(course, punches);
  if (course.type === 'standard') return left;

  const route: RaceControl[] = [];
  const secondsLeft =
    course.type === 'rogaining' ? course.timeLimitMin! * 60 - nowMs / 1000 : Infinity;
  let rangeM = (secondsLeft * PACE_M_PER_S) / DETOUR;
  while (punches.length + route.length < requiredPunchCount(course)) {
    const here = route.at(-1) ?? from;
    const legsM = left.map((control) => distanceM(here, control));
    const legM = Math.min(...legsM);
    const [nearest] = left.splice(legsM.indexOf(legM), 1);
    rangeM -= legM;
    if (distanceM(nearest!, course.finish) > rangeM) break;
    route.push(nearest!);
  }
  return route;
}

/** Where a second's running leads: towards the target, weaving as a runner does, or onto it. */
export function strideTowards(from: LatLng, target: LatLng, atS: number): LatLng {
  const share = PACE_M_PER_S / distanceM(from, target);
  if (share >= 1) return target;
  const eastwards = ((target.lon - from.lon + 540) % 360) - 180;
  return offsetBy(
    { lat: from.lat + share * (target.lat - from.lat), lon: from.lon + share * eastwards },
    WANDER_M_PER_S * Math.sin(atS / 9),
    WANDER_M_PER_S * Math.cos(atS / 13),
  );
}
