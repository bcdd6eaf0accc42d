import {
  LIMITS,
  MOST_RUNNER_ACTIONS,
  prepareRules,
  RACE_AT_START,
  runRace,
  stepRace,
} from '@orienteering/core';
import type {
  Cue,
  EndTap,
  Evidence,
  Fix,
  RaceCourse,
  RaceRules,
  RaceState,
  RawFix,
  RunnerAction,
  ScanRefusal,
} from '@orienteering/core';
import type { Recorded } from './raceClock';

/** A late fix or a grant can make these scans count after all, so they are evidence. */
const REFUSALS_WORTH_KEEPING: ScanRefusal[] = ['notNext', 'alreadyPunched', 'tooFar'];

/**
 * A race's evidence and what the rules make of it. Fixes can arrive after scans and taps that they
 * came before; the state is always the one that the server will get by reading all in time order.
 */
export class Recording implements Evidence, Recorded {
  readonly fixes: Fix[] = [];
  readonly actions: RunnerAction[];
  end: EndTap | null;
  state: RaceState = RACE_AT_START;
  private readonly rules: RaceRules;
  /** The state at the last fix, which no fix can now precede, and the actions that it includes. */
  private settled = { state: RACE_AT_START, actionCount: 0 };

  constructor(course: RaceCourse, stored?: Evidence) {
    this.rules = prepareRules(course);
    this.actions = [...(stored?.actions ?? [])];
    this.end = stored?.end ?? null;
    this.addFixes(stored?.fixes ?? []);
  }

  get lastFixMs(): number {
    return this.fixes.at(-1)?.atMs ?? -1;
  }

  get lastInputMs(): number {
    return Math.max(0, this.lastFixMs, this.actions.at(-1)?.atMs ?? 0, this.end?.atMs ?? 0);
  }

  holds({ atMs, lat, lon }: RawFix): boolean {
    let index = this.fixes.length - 1;
    while (index >= 0 && this.fixes[index]!.atMs > atMs) index--;
    const fix = this.fixes[index];
    return fix?.atMs === atMs && fix.lat === lat && fix.lon === lon;
  }

  /** Takes fixes in time order, and returns the cues that the runner has not had yet. */
  addFixes(fixes: readonly RawFix[]): Cue[] {
    const before = this.state;
    const cues: Cue[] = [];
    for (const fix of fixes) {
      if (!this.end || fix.atMs <= this.end.atMs) this.settleAt(fix, cues);
    }
    const unsettled = [
      ...this.actions.slice(this.settled.actionCount),
      ...(this.end ? [this.end] : []),
    ];
    const rest = runRace(this.rules, unsettled, this.settled.state);
    this.adopt(rest.state);
    return [...cues, ...rest.cues].filter((cue) => isNews(cue, before));
  }

  act(action: RunnerAction | EndTap): Cue[] {
    if (this.end) return [];
    const { state, cues } = stepRace(this.rules, this.state, action);
    if (action.atMs <= LIMITS.raceMs) this.keep(action, cues);
    this.adopt(state);
    return cues;
  }

  private keep(action: RunnerAction | EndTap, [cue]: Cue[]): void {
    if (action.kind !== 'scan' && action.kind !== 'keepGoing') {
      this.end = action;
      return;
    }
    const hasRoomToSpare = this.actions.length < MOST_RUNNER_ACTIONS / 2;
    const mayCount =
      cue?.kind !== 'scanRefused' ||
      (hasRoomToSpare && REFUSALS_WORTH_KEEPING.includes(cue.reason));
    if (mayCount) this.actions.push(action);
  }

  private adopt(state: RaceState): void {
    this.state = state;
    if (state.end) this.end ??= { kind: 'finish', atMs: state.end.atMs };
  }

  private settleAt(fix: RawFix, cues: Cue[]): void {
    let { actionCount } = this.settled;
    while ((this.actions[actionCount]?.atMs ?? Infinity) < fix.atMs) actionCount++;
    const earlier = this.actions.slice(this.settled.actionCount, actionCount);
    const acted = runRace(this.rules, earlier, this.settled.state);
    const step = stepRace(this.rules, acted.state, { kind: 'fix', ...fix });
    if (step.state === acted.state) return;

    this.settled = { state: step.state, actionCount };
    // A fix past the longest race ends it without being taken.
    if (step.state.lastFix !== acted.state.lastFix) this.fixes.push(fix as Fix);
    cues.push(...acted.cues, ...step.cues);
  }
}

function isNews(cue: Cue, before: RaceState): boolean {
  if (cue.kind === 'punch') return !before.punches.some(({ seq }) => seq === cue.seq);
  if (cue.kind === 'halfway' && before.halfwayCued) return false;
  return cue.kind !== 'scanRefused' && !before.end;
}
