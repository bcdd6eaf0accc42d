import { ApiError } from '../api/errors.ts';
import type { Review } from '../api/runs.ts';
import type { RaceCourse } from '../course/schema.ts';
import {
  findNearMisses,
  GRANTABLE_OUTSIDE_M,
  unsettledMisses,
  type NearMiss,
} from '../race/nearMiss.ts';
import type { Fix } from '../race/types.ts';
import { trackUntil } from '../track/clean.ts';
import { recordVerdict, verdictOn, type RunRecord } from './runRecord.ts';

export interface ReviewedRun {
  run: RunRecord;
  review: Review;
}

export type GrantChange = { grant: number } | { undo: number };

export function requireEnded(run: RunRecord): void {
  if (!run.ending) throw new ApiError('pending_sync', 'This run has not ended yet.');
}

/** Found as if nothing had been granted, so that the order of the grants cannot matter. */
function nearMissesOf(course: RaceCourse, run: RunRecord, fixes: readonly Fix[]): NearMiss[] {
  requireEnded(run);
  if (run.provisional) throw new ApiError('pending_sync', 'The track has not all arrived yet.');
  const { punches } = run.grants.length ? verdictOn(course, { ...run, grants: [] }, fixes) : run;
  return findNearMisses(course, trackUntil(fixes, run.ending!.endedAtMs), punches);
}

function stillOpen(course: RaceCourse, run: RunRecord, nearMisses: NearMiss[]): NearMiss[] {
  return unsettledMisses(course, nearMisses, run.punches).filter(
    (miss) => !run.grants.some(({ seq }) => seq === miss.seq),
  );
}

function grantsAfter(change: GrantChange, grants: NearMiss[], nearMisses: NearMiss[]): NearMiss[] {
  if ('undo' in change) return grants.filter(({ seq }) => seq !== change.undo);
  const miss = nearMisses.find(({ seq }) => seq === change.grant);
  if (!miss) throw new ApiError('conflict', 'This control has no near miss to grant.');
  if (miss.standing === 'tooFar') {
    throw new ApiError(
      'conflict',
      `The track is over ${GRANTABLE_OUTSIDE_M} m outside the circle.`,
    );
  }
  return [...grants.filter(({ seq }) => seq !== miss.seq), miss].sort((a, b) => a.seq - b.seq);
}

export function reviewOf(course: RaceCourse, run: RunRecord, fixes: readonly Fix[]): Review {
  return {
    nearMisses: stillOpen(course, run, nearMissesOf(course, run, fixes)),
    grants: run.grants,
  };
}

export function changeGrants(
  course: RaceCourse,
  before: RunRecord,
  fixes: readonly Fix[],
  change: GrantChange,
): ReviewedRun {
  const all = nearMissesOf(course, before, fixes);
  const grants = grantsAfter(change, before.grants, all);
  const run = recordVerdict(course, { ...before, grants }, fixes);
  const nearMisses = stillOpen(course, run, all);
  const reviewRequested = run.reviewRequested && nearMisses.length > 0;
  return { run: { ...run, reviewRequested }, review: { nearMisses, grants } };
}
