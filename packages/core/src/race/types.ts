import type { LatLng } from '../geo/distance.ts';

/** A position on the race clock. Every `atMs` in a race counts milliseconds since Start. */
export interface Fix extends LatLng {
  atMs: number;
  accuracyM: number;
  mocked?: boolean;
}

/** A fix as a device may report it, before the rules have found it usable. */
export interface RawFix extends Omit<Fix, 'accuracyM'> {
  accuracyM: number | null;
}

/** What a runner does mid-race, besides moving. */
export type RunnerAction =
  { kind: 'scan'; atMs: number; text: string } | { kind: 'keepGoing'; atMs: number };

export interface EndTap {
  kind: 'finish' | 'quit';
  atMs: number;
}

/** A control that the organiser has awarded on review. */
export interface Grant {
  seq: number;
  atMs: number;
}

export type RaceInput =
  (RawFix & { kind: 'fix' }) | RunnerAction | EndTap | (Grant & { kind: 'grant' });

export interface Punch {
  seq: number;
  atMs: number;
  method: 'gps' | 'qr' | 'review';
  distanceM: number | null;
}

export type ScanRefusal =
  'wrongCourse' | 'notNext' | 'alreadyPunched' | 'tooFar' | 'notAControl' | 'gpsOnly';

/** Something to tell the runner. The rules raise every cue; the plan decides which are spoken. */
export type Cue = { atMs: number } & (
  | { kind: 'punch'; seq: number; /** Its number or code, as runners call it. */ label: string }
  | { kind: 'scanRefused'; reason: ScanRefusal }
  | { kind: 'offLine' }
  | { kind: 'halfway' }
  | { kind: 'atFinishEarly' }
  | { kind: 'ended' }
);

/** Plain data of bounded size, so that a fix costs the same however long the race has run. */
export interface RaceState {
  /** In the order they were made. */
  punches: readonly Punch[];
  lastFix: Fix | null;
  lastFixLeapt: boolean;
  finishArmed: boolean;
  stayFromMs: number | null;
  arrivalMs: number | null;
  offLineFromMs: number | null;
  offLineCuedMs: number | null;
  halfwayCued: boolean;
  /** `atMs` is when recording stopped; `finishMs` is the time that counts, and null for a quit. */
  end: { atMs: number; finishMs: number | null } | null;
}

export interface RaceStep {
  state: RaceState;
  cues: Cue[];
}
