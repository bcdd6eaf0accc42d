import { z } from 'zod';
import type { RaceCourse } from '../course/schema.ts';
import { distanceM, legLengthsM, type LatLng } from '../geo/distance.ts';
import { cleanTrack, trackUntil } from '../track/clean.ts';
import { FASTEST_RUNNER_M_PER_S, isAway, reaches } from './fix.ts';
import type { Fix, Punch } from './types.ts';

export const runNoteSchema = z.union([
  z.object({ kind: z.enum(['startedAway', 'endedAway']), distanceM: z.int() }),
  z.object({ kind: z.enum(['mocked', 'fastLeg', 'outsideWindow']) }),
]);
export type RunNote = z.infer<typeof runNoteSchema>;

function hasFastLeg(
  course: RaceCourse,
  punches: readonly Punch[],
  finishMs: number | null,
): boolean {
  const marks = [
    { ...course.start, atMs: 0 },
    ...punches.map(({ seq, atMs }) => ({ ...course.controls[seq - 1]!, atMs })),
    ...(finishMs === null ? [] : [{ ...course.finish, atMs: finishMs }]),
  ];
  return legLengthsM(marks).some((legM, index) => {
    const legS = (marks[index + 1]!.atMs - marks[index]!.atMs) / 1000;
    // A runner need only cross from the edge of one circle to the edge of the next.
    return legM - 2 * course.punchRadiusM > FASTEST_RUNNER_M_PER_S * legS;
  });
}

export function notesOn(
  course: RaceCourse,
  fixes: readonly Fix[],
  punches: readonly Punch[],
  finishMs: number | null,
): RunNote[] {
  const recorded = trackUntil(fixes, finishMs);
  const track = cleanTrack(recorded);
  const awayNote = (kind: 'startedAway' | 'endedAway', from: LatLng, fix?: Fix): RunNote[] => {
    const metres = fix ? distanceM(fix, from) : 0;
    return fix && isAway(fix, metres, course.punchRadiusM)
      ? [{ kind, distanceM: Math.round(metres) }]
      : [];
  };
  // Cleaning may drop the very fix that the rules took as the arrival.
  const last = recorded.at(-1);
  const arrived =
    last?.atMs === finishMs && reaches(last, distanceM(last, course.finish), course.punchRadiusM);
  const endedAway =
    finishMs === null || arrived ? [] : awayNote('endedAway', course.finish, track.at(-1));
  const notes = [...awayNote('startedAway', course.start, track[0]), ...endedAway];
  if (fixes.some((fix) => fix.mocked)) notes.push({ kind: 'mocked' });
  // Someone who tapped Finish out in the forest never ran the last leg.
  if (hasFastLeg(course, punches, endedAway.length ? null : finishMs)) {
    notes.push({ kind: 'fastLeg' });
  }
  return notes;
}
