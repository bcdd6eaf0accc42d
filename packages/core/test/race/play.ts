import { outcomeOf, prepareRules, runRace } from '../../src/index.ts';
import type { Cue, Outcome, RaceCourse, RaceInput, RaceStep } from '../../src/index.ts';
import { fixAt, raceCourse } from '../support/index.ts';

export const square = raceCourse();
export const rogaining = raceCourse({ type: 'rogaining', timeLimitMin: 10, penaltyPerMin: 3 });
export const scatter = raceCourse({ type: 'scatter', requiredCount: 2 });

export function fix(...place: Parameters<typeof fixAt>): RaceInput {
  return { kind: 'fix', ...fixAt(...place) };
}

export function tap(kind: 'finish' | 'quit' | 'keepGoing', seconds: number): RaceInput {
  return { kind, atMs: seconds * 1000 };
}

interface Played extends Outcome, RaceStep {
  punched: number[];
  secondsOf: (kind: Cue['kind']) => number[];
}

export function play(course: RaceCourse, ...inputs: RaceInput[]): Played {
  const run = runRace(prepareRules(course), inputs);
  return {
    ...run,
    ...outcomeOf(course, run.state),
    punched: run.state.punches.map(({ seq }) => seq),
    secondsOf: (kind) => run.cues.filter((cue) => cue.kind === kind).map(({ atMs }) => atMs / 1000),
  };
}
