import { distanceM, type LatLng } from '../geo/distance.ts';
import { isLeap } from '../race/fix.ts';
import type { Fix } from '../race/types.ts';

const LONGEST_STRAY = 10;
/** After so long without a fix, the one before no longer vouches for the next. */
export const TRACK_GAP_MS = 10_000;

const leaps = (from: Fix | undefined, to: Fix | undefined): boolean =>
  !!from && !!to && isLeap(from, to, distanceM(from, to));

function splitAtLeapsAndGaps(fixes: readonly Fix[]): Fix[][] {
  const stretches: Fix[][] = [];
  fixes.forEach((fix, index) => {
    const previous = fixes[index - 1];
    if (!previous || fix.atMs - previous.atMs > TRACK_GAP_MS || leaps(previous, fix))
      stretches.push([]);
    stretches.at(-1)!.push(fix);
  });
  return stretches;
}

function isStray(before: Fix | undefined, stretch: Fix[], after: Fix[] = []): boolean {
  if (stretch.length > LONGEST_STRAY) return false;
  if (leaps(before, stretch[0])) return !leaps(before, after[0]);
  // With only a gap behind it, it is outvoted by a longer stretch that disagrees.
  const vouchedFor = before && stretch[0]!.atMs - before.atMs <= TRACK_GAP_MS;
  return !vouchedFor && after.length > stretch.length && leaps(stretch.at(-1), after[0]);
}

/** Drops brief excursions that no runner could make. For drawing and length, never for punching. */
export function cleanTrack(fixes: readonly Fix[]): Fix[] {
  const kept: Fix[] = [];
  splitAtLeapsAndGaps(fixes).forEach((stretch, index, stretches) => {
    if (isStray(kept.at(-1), stretch, stretches[index + 1])) return;
    for (const fix of stretch) kept.push(fix);
  });
  return kept;
}

export function trackUntil(fixes: readonly Fix[], finishMs: number | null): readonly Fix[] {
  return finishMs === null ? fixes : fixes.filter(({ atMs }) => atMs <= finishMs);
}

/** At most about `limit` evenly spread points, with both ends. */
export function thinTrack<Point extends LatLng>(points: readonly Point[], limit: number): Point[] {
  const stride = Math.ceil(points.length / limit);
  return points.filter((_, index) => index % stride === 0 || index === points.length - 1);
}
