import type { Result, RunStatus, Track } from '../api/runs.ts';
import { isPresumedAbandoned } from '../events/window.ts';
import { pathLengthM } from '../geo/distance.ts';
import type { Fix, Punch } from '../race/types.ts';
import { cleanTrack, trackUntil } from '../track/clean.ts';
import type { RunRecord } from './runRecord.ts';

/** A run's result as people see it. */
export type Standing = Omit<Result, 'id' | 'userId' | 'displayName' | 'rank' | 'splits'>;

export type ResultRecord = Omit<
  RunRecord,
  'recordingId' | 'ending' | 'punches' | 'reviewRequested'
>;

/** `closesAt` is null for a run that has lost its event. */
export function shownStatus(
  { status, lastNewsAt }: Pick<RunRecord, 'status' | 'lastNewsAt'>,
  closesAt: number | null,
  now: number,
): RunStatus {
  const silent = isPresumedAbandoned({ closesAt: closesAt ?? 0 }, lastNewsAt, now);
  return status === 'running' && silent ? 'dnf' : status;
}

export function standingOf(run: ResultRecord, closesAt: number | null, now: number): Standing {
  return {
    status: shownStatus(run, closesAt, now),
    startedAt: run.startedAt,
    finishedAt: run.finishMs === null ? null : run.startedAt! + run.finishMs,
    elapsedS: run.elapsedS,
    points: run.points,
    provisional: run.provisional,
    adjusted: run.grants.length > 0,
    notes: run.outsideWindow ? [...run.notes, { kind: 'outsideWindow' }] : run.notes,
  };
}

export function tableSplits(punches: readonly Punch[]): Result['splits'] {
  return punches.map(({ seq, atMs }) => [seq, Math.floor(atMs / 1000)]);
}

/** What others may see of a recording: cleaned, and stopped at the finish. */
export function sharedFixes(run: RunRecord, fixes: readonly Fix[]): Fix[] {
  return cleanTrack(trackUntil(fixes, run.finishMs ?? run.ending?.endedAtMs ?? null));
}

export function toTrack(fixes: readonly Fix[]): Track {
  return {
    lengthM: Math.round(pathLengthM(fixes)),
    points: fixes.map(({ atMs, lat, lon }) => [atMs, lat, lon]),
  };
}
