import { ApiError } from '../api/errors.ts';
import type { PunchUpload, RunEnd, RunStatus } from '../api/runs.ts';
import type { RaceControl, RaceCourse } from '../course/schema.ts';
import { beganOutsideWindow, type StartWindow } from '../events/window.ts';
import { judgeRun, type Verdict } from '../race/evidence.ts';
import { toStoredPrecision } from '../race/fix.ts';
import type { NearMiss } from '../race/nearMiss.ts';
import type { RunNote } from '../race/notes.ts';
import { outcomeOf } from '../race/outcome.ts';
import { hashQrSecret, parseControlQr } from '../race/qr.ts';
import type { EndTap, Fix, Punch } from '../race/types.ts';

export type RunEnding = Omit<RunEnd, 'recordingId'> & { kind: EndTap['kind'] };

/** What the server knows of a run besides its track. Each upload turns one record into the next. */
export interface RunRecord {
  status: RunStatus;
  recordingId: string | null;
  startedAt: number | null;
  lastNewsAt: number;
  outsideWindow: boolean;
  ending: RunEnding | null;
  /** It has ended, and waits for the rest of its track. */
  provisional: boolean;
  elapsedS: number | null;
  points: number | null;
  finishMs: number | null;
  punches: readonly Punch[];
  notes: RunNote[];
  grants: NearMiss[];
  reviewRequested: boolean;
}

export const REGISTERED_RUN: RunRecord = {
  status: 'registered',
  recordingId: null,
  startedAt: null,
  lastNewsAt: 0,
  outsideWindow: false,
  ending: null,
  provisional: false,
  elapsedS: null,
  points: null,
  finishMs: null,
  punches: [],
  notes: [],
  grants: [],
  reviewRequested: false,
};

/** Only the recording whose start arrived first may add to a run. */
export function requireRecording(acceptedId: string | null, recordingId: string): void {
  if (acceptedId === null) throw new ApiError('not_started', 'The start has not arrived yet.');
  if (acceptedId !== recordingId) {
    throw new ApiError('started_elsewhere', 'This run was already started on another device.');
  }
}

/** A run that has lost its event has no window to miss. */
export function recordStart(
  run: RunRecord,
  start: { recordingId: string; startedAt: number },
  window: StartWindow | null,
  now: number,
): RunRecord {
  if (run.recordingId !== null) {
    requireRecording(run.recordingId, start.recordingId);
    return run;
  }
  // No start is later than the news of it, whatever the phone's clock says.
  const startedAt = Math.min(start.startedAt, now);
  const outsideWindow = window !== null && beganOutsideWindow(window, startedAt);
  return { ...run, status: 'running', recordingId: start.recordingId, startedAt, outsideWindow };
}

function withProvisionalResult(course: RaceCourse, run: RunRecord): RunRecord {
  if (!run.ending) return run;
  const { kind, endedAtMs } = run.ending;
  const finishMs = run.ending.finishMs ?? (kind === 'finish' ? endedAtMs : null);
  const outcome = outcomeOf(course, { punches: run.punches, end: { atMs: endedAtMs, finishMs } });
  return { ...run, ...outcome, finishMs, provisional: true };
}

function isGenuine(course: RaceCourse, control: RaceControl, punch: PunchUpload): boolean {
  if (punch.method === 'gps') return course.punchMethod !== 'qr';
  const qr = parseControlQr(punch.qrText ?? '');
  return (
    course.punchMethod !== 'gps' &&
    qr?.courseId === course.id &&
    hashQrSecret(qr.secret) === control.qrHash
  );
}

export function recordPunch(course: RaceCourse, run: RunRecord, punch: PunchUpload): RunRecord {
  requireRecording(run.recordingId, punch.recordingId);
  const control = course.controls.find(({ id }) => id === punch.controlId);
  if (!control || !isGenuine(course, control, punch)) {
    throw new ApiError('invalid', 'This punch does not belong to the course.');
  }
  if (run.punches.some(({ seq }) => seq === control.seq)) {
    throw new ApiError('duplicate_punch', 'This control is already punched.');
  }
  if (run.ending && !run.provisional) return run;

  const { atMs, method, distanceM } = punch;
  const punches = [...run.punches, { seq: control.seq, atMs, method, distanceM }];
  punches.sort((a, b) => a.atMs - b.atMs || a.seq - b.seq);
  return withProvisionalResult(course, { ...run, punches });
}

/** More chunks reopen a run, for fixes that turned up late. They can never make it last longer. */
export function recordEnd(
  course: RaceCourse,
  run: RunRecord,
  kind: EndTap['kind'],
  { recordingId, ...end }: RunEnd,
): RunRecord {
  requireRecording(run.recordingId, recordingId);
  if (run.ending && end.chunkCount <= run.ending.chunkCount) return run;
  if (run.ending && end.endedAtMs > run.ending.endedAtMs) {
    throw new ApiError('conflict', 'This run has already ended.');
  }
  return withProvisionalResult(course, { ...run, ending: { ...end, kind } });
}

export function toStoredChunk(points: readonly Fix[]): Fix[] {
  return points.map(toStoredPrecision) as Fix[];
}

/** Takes chunks in index order. A late fix may sit in a later chunk than its time suggests. */
export function joinChunks(chunks: readonly (readonly Fix[])[]): Fix[] {
  return chunks
    .flat()
    .sort((a, b) => a.atMs - b.atMs)
    .filter((fix, index, fixes) => fix.atMs !== fixes[index - 1]?.atMs);
}

export function verdictOn(course: RaceCourse, run: RunRecord, fixes: readonly Fix[]): Verdict {
  const { kind, endedAtMs, actions } = run.ending!;
  return judgeRun(course, { fixes, actions, end: { kind, atMs: endedAtMs }, grants: run.grants });
}

/** The final result of an ended run, from its whole track. The phone's word no longer counts. */
export function recordVerdict(
  course: RaceCourse,
  run: RunRecord,
  fixes: readonly Fix[],
): RunRecord {
  return { ...run, ...verdictOn(course, run, fixes), provisional: false };
}
