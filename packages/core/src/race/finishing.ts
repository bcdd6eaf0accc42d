import { metresApart, type EarthPoint } from '../geo/distance.ts';
import { isAway, reaches } from './fix.ts';
import { isComplete, type RaceRules } from './rules.ts';
import type { EndTap, Fix, RaceStep } from './types.ts';

const STAY_THAT_ENDS_MS = 300_000;

export function endRace({ state, cues }: RaceStep, { kind, atMs }: EndTap): void {
  state.end = { atMs, finishMs: kind === 'quit' ? null : (state.arrivalMs ?? atMs) };
  cues.push({ kind: 'ended', atMs });
}

export function watchFinish(rules: RaceRules, step: RaceStep, fix: Fix, point: EarthPoint): void {
  const { course } = rules;
  const { state } = step;
  const { atMs } = fix;
  const distanceM = metresApart(point, rules.finish);

  if (isAway(fix, distanceM, course.punchRadiusM)) {
    state.finishArmed = true;
    state.stayFromMs = null;
    // A rogainer may come home and walk off to the car without tapping Finish.
    if (course.type !== 'rogaining') state.arrivalMs = null;
    return;
  }
  if (state.stayFromMs !== null && atMs - state.stayFromMs >= STAY_THAT_ENDS_MS) {
    endRace(step, { kind: 'finish', atMs });
    return;
  }
  const complete = isComplete(course, state.punches);
  if (!reaches(fix, distanceM, course.punchRadiusM) || !(state.finishArmed || complete)) return;

  const justArrived = state.stayFromMs === null;
  state.stayFromMs ??= atMs;
  state.arrivalMs ??= atMs;
  const timeIsUp = course.type === 'rogaining' && atMs >= course.timeLimitMin! * 60_000;
  if (complete || timeIsUp) endRace(step, { kind: 'finish', atMs });
  else if (justArrived) step.cues.push({ kind: 'atFinishEarly', atMs });
}
