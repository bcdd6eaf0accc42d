import { cleanTrack, TRACK_GAP_MS, type Fix } from '@orienteering/core';

/** Enough for the cleaning to tell a brief excursion from a real move. */
const LOOK_BACK = 30;

/**
 * Follows a growing array of fixes with a cleaned one, which also grows in place. Each call looks
 * only at the newest fixes, so it costs the same in the last hour as in the first minute.
 */
export function followTrail(fixes: readonly Fix[]): () => readonly Fix[] {
  const trail: Fix[] = [];
  let seen = 0;
  return () => {
    const drawnUntilMs = trail.at(-1)?.atMs ?? -1;
    const cleaned = cleanTrack(fixes.slice(Math.max(0, seen - LOOK_BACK)));
    // The first fix, or one after a gap, may yet prove a stray, and nothing drawn is taken back.
    const [before, newest] = [cleaned.at(-2), cleaned.at(-1)];
    if (!before || newest!.atMs - before.atMs > TRACK_GAP_MS) cleaned.pop();
    for (const fix of cleaned) {
      if (fix.atMs > drawnUntilMs) trail.push(fix);
    }
    seen = fixes.length;
    return trail;
  };
}
