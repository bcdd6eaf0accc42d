import type { RaceCourse } from '../course/schema.ts';
import { isComplete } from './rules.ts';
import type { Punch, RaceState } from './types.ts';

export interface Outcome {
  status: 'running' | 'finished' | 'mispunch' | 'dnf';
  elapsedS: number | null;
  points: number | null;
  punches: readonly Punch[];
}

export function controlPoints(course: RaceCourse, punches: readonly Punch[]): number {
  return punches.reduce((sum, { seq }) => sum + course.controls[seq - 1]!.points, 0);
}

export function latePenalty(course: RaceCourse, elapsedS: number): number {
  if (course.type !== 'rogaining') return 0;
  return course.penaltyPerMin! * Math.ceil(Math.max(0, elapsedS - course.timeLimitMin! * 60) / 60);
}

export function rogainingPoints(
  course: RaceCourse,
  punches: readonly Punch[],
  elapsedS: number,
): number {
  return Math.max(0, controlPoints(course, punches) - latePenalty(course, elapsedS));
}

export function outcomeOf(
  course: RaceCourse,
  { punches, end }: Pick<RaceState, 'punches' | 'end'>,
): Outcome {
  if (!end || end.finishMs === null) {
    return { status: end ? 'dnf' : 'running', elapsedS: null, points: null, punches };
  }
  const elapsedS = Math.floor(end.finishMs / 1000);
  if (course.type === 'rogaining') {
    const points = rogainingPoints(course, punches, elapsedS);
    return { status: 'finished', elapsedS, points, punches };
  }
  const status = isComplete(course, punches) ? 'finished' : 'mispunch';
  return { status, elapsedS, points: null, punches };
}

export interface Split {
  /** Null for the run-in to the finish. */
  seq: number | null;
  atS: number;
  legS: number;
}

export function splitsOf(
  punches: readonly Pick<Punch, 'seq' | 'atMs'>[],
  elapsedS: number | null,
): Split[] {
  const marks: Omit<Split, 'legS'>[] = punches.map(({ seq, atMs }) => ({
    seq,
    atS: Math.floor(atMs / 1000),
  }));
  if (elapsedS !== null) marks.push({ seq: null, atS: elapsedS });
  return marks.map((mark, index) => ({ ...mark, legS: mark.atS - (marks[index - 1]?.atS ?? 0) }));
}
