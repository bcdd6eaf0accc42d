import type { RaceCourse } from '../course/schema.ts';
import { notesOn, type RunNote } from './notes.ts';
import { outcomeOf, type Outcome } from './outcome.ts';
import { prepareRules } from './rules.ts';
import { runRace } from './step.ts';
import type { EndTap, Fix, Grant, RaceInput, RunnerAction } from './types.ts';

/** Everything that a result rests on. */
export interface Evidence {
  fixes: readonly Fix[];
  actions: readonly RunnerAction[];
  /** How recording stopped. A race that ended itself counts as a Finish at that moment. */
  end: EndTap | null;
  grants?: readonly Grant[];
}

export interface Verdict extends Outcome {
  /** Where the shared track stops. Null for a dnf or a race that is still on. */
  finishMs: number | null;
  notes: RunNote[];
}

/**
 * The one order in which phone and server both read evidence, however it arrived: by time, and
 * within a millisecond the fix, then grants, actions and the end.
 */
function inRaceOrder({ fixes, actions, end, grants = [] }: Evidence): RaceInput[] {
  const inputs: RaceInput[] = [
    ...fixes.map((fix) => ({ kind: 'fix' as const, ...fix })),
    ...[...grants]
      .sort((a, b) => a.seq - b.seq)
      .map(({ seq, atMs }) => ({ kind: 'grant' as const, seq, atMs })),
    ...actions,
    ...(end ? [end] : []),
  ];
  return inputs.sort((a, b) => a.atMs - b.atMs);
}

export function judgeRun(course: RaceCourse, evidence: Evidence): Verdict {
  const { state } = runRace(prepareRules(course), inRaceOrder(evidence));
  const finishMs = state.end?.finishMs ?? null;
  return {
    ...outcomeOf(course, state),
    finishMs,
    notes: notesOn(course, evidence.fixes, state.punches, finishMs),
  };
}
