import type { Fix, RawFix } from './types.ts';

export const WORST_USABLE_ACCURACY_M = 50;
export const WORST_STARTING_ACCURACY_M = 20;
export const FASTEST_RUNNER_M_PER_S = 12;

export function isUsable(fix: RawFix, previous: Fix | null): fix is Fix {
  return (
    Math.abs(fix.lat) <= 90 &&
    Math.abs(fix.lon) <= 180 &&
    typeof fix.accuracyM === 'number' &&
    fix.accuracyM >= 0 &&
    fix.accuracyM <= WORST_USABLE_ACCURACY_M &&
    Number.isFinite(fix.atMs) &&
    (previous ? fix.atMs > previous.atMs : fix.atMs >= 0)
  );
}

// Adding zero turns -0 into 0, which is what storage gives back.
const roundTo = (value: number, steps: number): number => Math.round(value * steps) / steps + 0;

/** Phone and server must judge the same numbers, so the rules only ever see what is stored. */
export function toStoredPrecision(fix: RawFix): RawFix {
  const stored: RawFix = {
    atMs: roundTo(fix.atMs, 1),
    lat: roundTo(fix.lat, 1e6),
    lon: roundTo(fix.lon, 1e6),
    accuracyM: fix.accuracyM === null || fix.accuracyM < 0 ? null : roundTo(fix.accuracyM, 10),
  };
  if (fix.mocked) stored.mocked = true;
  return stored;
}

export function isAccurateEnough(accuracyM: number, radiusM: number): boolean {
  return accuracyM <= Math.min(2 * radiusM, WORST_USABLE_ACCURACY_M);
}

export function reaches(fix: Fix, distanceM: number, radiusM: number): boolean {
  return distanceM <= radiusM && isAccurateEnough(fix.accuracyM, radiusM);
}

export function isAway(fix: Pick<Fix, 'accuracyM'>, distanceM: number, radiusM: number): boolean {
  return distanceM - fix.accuracyM > 2 * radiusM;
}

export function isLeap(from: Fix, to: Fix, distanceM: number): boolean {
  const surelyCoveredM = distanceM - from.accuracyM - to.accuracyM;
  return surelyCoveredM > (FASTEST_RUNNER_M_PER_S * (to.atMs - from.atMs)) / 1000;
}
