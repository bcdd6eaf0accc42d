import { metresApart, toEarthPoint } from '../geo/distance.ts';
import { LIMITS } from '../limits.ts';
import { watchDrift, watchHalfTime } from './coaching.ts';
import { endRace, watchFinish } from './finishing.ts';
import { isLeap, isUsable } from './fix.ts';
import { punchByFix, punchByGrant, punchByScan } from './punching.ts';
import type { RaceRules } from './rules.ts';
import type { Fix, RaceInput, RaceState, RaceStep } from './types.ts';

export const RACE_AT_START: RaceState = {
  punches: [],
  lastFix: null,
  lastFixLeapt: false,
  finishArmed: false,
  stayFromMs: null,
  arrivalMs: null,
  offLineFromMs: null,
  offLineCuedMs: null,
  halfwayCued: false,
  end: null,
};

function applyFix(rules: RaceRules, step: RaceStep, fix: Fix): void {
  const { state } = step;
  const point = toEarthPoint(fix);
  const previous = state.lastFix;
  const leapt = !!previous && isLeap(previous, fix, metresApart(toEarthPoint(previous), point));
  const spike = leapt && !state.lastFixLeapt;
  state.lastFix = fix;
  state.lastFixLeapt = leapt;

  punchByFix(rules, step, fix, point);
  if (!spike) watchFinish(rules, step, fix, point);
  if (state.end) return;
  if (rules.course.type === 'standard') watchDrift(rules, step, fix.atMs, point);
  if (rules.course.type === 'rogaining') watchHalfTime(rules, step, fix.atMs);
}

/**
 * The whole race, one input at a time. It never changes `state`, and hands the same object back
 * for an input that it ignores. The helpers that it calls all write to this step's own copy.
 */
export function stepRace(rules: RaceRules, state: RaceState, input: RaceInput): RaceStep {
  if (state.end || (input.kind === 'fix' && !isUsable(input, state.lastFix))) {
    return { state, cues: [] };
  }
  const step: RaceStep = { state: { ...state }, cues: [] };
  if (input.atMs > LIMITS.raceMs) {
    endRace(step, { kind: 'finish', atMs: LIMITS.raceMs });
    return step;
  }
  switch (input.kind) {
    case 'fix':
      applyFix(rules, step, input as Fix);
      break;
    case 'scan':
      punchByScan(rules, step, input.text, input.atMs);
      break;
    case 'grant':
      punchByGrant(rules, step, input);
      break;
    case 'keepGoing':
      Object.assign(step.state, { finishArmed: false, stayFromMs: null, arrivalMs: null });
      break;
    case 'finish':
    case 'quit':
      endRace(step, input);
  }
  return step;
}

/** Applies inputs in the order given. */
export function runRace(
  rules: RaceRules,
  inputs: Iterable<RaceInput>,
  from: RaceState = RACE_AT_START,
): RaceStep {
  const run: RaceStep = { state: from, cues: [] };
  for (const input of inputs) {
    const step = stepRace(rules, run.state, input);
    run.state = step.state;
    for (const cue of step.cues) run.cues.push(cue);
  }
  return run;
}
