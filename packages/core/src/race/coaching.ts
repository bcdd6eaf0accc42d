import { metresFromSegment, type EarthPoint } from '../geo/distance.ts';
import type { RaceRules } from './rules.ts';
import type { RaceStep } from './types.ts';

const OFF_LINE_M = 80;
const OFF_LINE_AFTER_MS = 15_000;
const OFF_LINE_REPEAT_MS = 60_000;

export function watchDrift(
  rules: RaceRules,
  { state, cues }: RaceStep,
  atMs: number,
  point: EarthPoint,
): void {
  const from = rules.controls[state.punches.length - 1]?.point ?? rules.start;
  const to = rules.controls[state.punches.length]?.point ?? rules.finish;
  if (metresFromSegment(point, from, to) <= OFF_LINE_M) {
    state.offLineFromMs = null;
    return;
  }
  state.offLineFromMs ??= atMs;
  const saidLately =
    state.offLineCuedMs !== null && atMs - state.offLineCuedMs < OFF_LINE_REPEAT_MS;
  if (atMs - state.offLineFromMs >= OFF_LINE_AFTER_MS && !saidLately) {
    state.offLineCuedMs = atMs;
    cues.push({ kind: 'offLine', atMs });
  }
}

export function watchHalfTime(
  { course }: RaceRules,
  { state, cues }: RaceStep,
  atMs: number,
): void {
  if (state.halfwayCued || atMs < course.timeLimitMin! * 30_000) return;
  state.halfwayCued = true;
  cues.push({ kind: 'halfway', atMs });
}
