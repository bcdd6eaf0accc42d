import type {
  CourseMap,
  ErrorCode,
  Evidence,
  Fix,
  LatLng,
  CourseType,
  Outcome,
  RaceCourse,
  RaceState,
} from '@orienteering/core';

/** A position as the device reports it. Its `timestamp` may be on any clock. */
export interface DeviceFix extends LatLng {
  timestamp: number;
  /** Null when unknown. */
  accuracyM: number | null;
  mocked?: boolean;
}

export interface Clocks {
  /** The phone's date, which may be wrong or change. */
  wallMs(): number;
  /** Cannot be set, and counts through sleep. A reboot, or a browser's reload, restarts it. */
  monotonicMs(): number;
}

/** All that a race needs, so that it never asks the network for anything. */
export interface RunSetup {
  /** The participant's id; for a test run, any new id. */
  id: string;
  userId: string;
  /** Null for a test run, which stays on this phone. */
  eventId: string | null;
  title: string;
  course: RaceCourse;
  map: CourseMap | null;
  voice: boolean;
  shareLive: boolean;
  /** Driven by the demo's simulated runner rather than by GPS. */
  simulated: boolean;
}

export interface RecordedRun {
  setup: RunSetup;
  /** On the server's clock. */
  startedAt: number;
  evidence: Evidence;
}

export interface LiveRace {
  setup: RunSetup;
  startedAt: number;
  state: RaceState;
  /** Every usable fix. It is one array that only grows, so watch `state.lastFix` for changes. */
  fixes: readonly Fix[];
  /** The latest report, even one too poor to use. */
  lastSignal: { atMs: number; accuracyM: number | null } | null;
}

export interface RecorderState {
  /** `racing` lasts until the end of the race is safely stored. */
  phase: 'loading' | 'unavailable' | 'idle' | 'racing';
  unavailableBecause: 'otherTab' | 'newerRelease' | 'storage' | null;
  /** The race that is on, or the one that has just ended. */
  race: LiveRace | null;
  /** The last write failed. What it held is kept in memory and tried again with each fix. */
  storageFull: boolean;
}

export interface RunDigest extends Omit<Outcome, 'punches'> {
  eventId: string | null;
  title: string;
  courseType: CourseType;
  controlCount: number;
  punchCount: number;
}

/** A run recorded on this phone, and how much of it the server has. */
export interface LocalRun extends RunDigest {
  id: string;
  userId: string;
  startedAt: number;
  /**
   * `partial`: something was refused for good and set aside, and the rest has gone.
   * `refused`: the server will not take the run at all. `phoneOnly`: a test run.
   */
  sync: 'pending' | 'synced' | 'partial' | 'refused' | 'phoneOnly';
  /** Why something was set aside, in the server's words. */
  refusal: { code: ErrorCode; message: string } | null;
}
