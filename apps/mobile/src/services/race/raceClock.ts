import { distanceM, LIMITS, toStoredPrecision, type RawFix } from '@orienteering/core';
import { advancesInStep, type Delivery } from './freshness';
import type { Clocks, DeviceFix } from './types';

/** What the wall clock and the fixes' clock read at Start. Stored, so that it outlives a kill. */
export interface ClockAnchor {
  wallOrigin: number;
  fixOrigin: number;
}

/** What has been recorded so far, by which a fix is known as new, repeated or out of place. */
export interface Recorded {
  lastFixMs: number;
  holds(fix: RawFix): boolean;
}

type TimedDelivery = Delivery & { wallMs: number };

/** Clocks this close agree. */
const TOLERANCE_MS = 2000;
const DELIVERIES_TO_TRUST = 3;
/** A locked phone may hand over every fix this late, and still in step. */
const LONGEST_LOCKED_DELAY_MS = 10_000;
// A sleep without signal can look just like the date being put forward, unless it is this long
// and the runner is where they were a moment before.
const LONGEST_UNNOTICED_SLEEP_MS = 120_000;
const A_MOMENT = { ms: 3000, metres: 30 };

/**
 * One time line for fixes, scans and taps, from three clocks of which none can be trusted alone:
 * the wall clock can be set, the monotonic clock pauses in sleep, and fixes carry either
 * satellite time or the wall clock's.
 */
export class RaceClock {
  /** Replaced, never changed, so that the store can tell when to save it. */
  anchor: ClockAnchor;
  private readonly clocks: Clocks;
  private monotonicOrigin: number;
  private wallLastAgreedAt: number;
  /** A change of the wall clock that the fixes' clock may or may not share. */
  private unsettledWallChangeMs = 0;
  private lastDelivery: TimedDelivery | null = null;
  private deliveriesInStep = 0;
  /** Fixes that fit nowhere: strays, unless more follow in step. */
  private misfits: DeviceFix[] = [];
  /** After a kill only the wall clock knows the time, and it may have been set meanwhile. */
  private restingOnWall: boolean;

  static start(clocks: Clocks, fresh: Delivery): RaceClock {
    const fixOrigin = fresh.fix.timestamp + (clocks.monotonicMs() - fresh.monotonicMs);
    return new RaceClock(clocks, { wallOrigin: clocks.wallMs(), fixOrigin }, 0, false);
  }

  static resume(clocks: Clocks, anchor: ClockAnchor, lastRecordedMs: number): RaceClock {
    const nowMs = Math.max(clocks.wallMs() - anchor.wallOrigin, lastRecordedMs);
    return new RaceClock(clocks, anchor, nowMs, true);
  }

  private constructor(clocks: Clocks, anchor: ClockAnchor, nowMs: number, resumed: boolean) {
    this.clocks = clocks;
    this.anchor = anchor;
    this.wallLastAgreedAt = clocks.monotonicMs();
    this.monotonicOrigin = this.wallLastAgreedAt - nowMs;
    this.restingOnWall = resumed;
  }

  nowMs(): number {
    this.watchWall(false);
    // A wall clock that still leads has counted a sleep that the monotonic clock missed.
    return Math.round(Math.max(this.byMonotonic(), this.byWall()));
  }

  /** Puts fixes on the race clock, in order, leaving out repeats and strays. */
  place(batch: readonly DeviceFix[], recorded: Recorded): RawFix[] {
    const unseen = batch
      .filter((fix) => Number.isFinite(fix.timestamp) && !recorded.holds(this.timed(fix)))
      .sort((a, b) => a.timestamp - b.timestamp);
    const newest = unseen.at(-1);
    if (!newest) return [];
    this.noteDelivery(newest);
    this.catchUpWith(unseen);

    let placed = this.fit(unseen, recorded);
    this.misfits = placed.length > 0 ? [] : [...this.misfits, ...unseen];
    if (this.deliveriesInStep >= DELIVERIES_TO_TRUST) {
      this.tieTo(newest, recorded);
      if (placed.length === 0) placed = this.fit(this.misfits.splice(0), recorded);
    }

    // A fix that bears out the wall clock's lead shows that the phone slept.
    const sleptMs = Math.min(placed.at(-1)?.atMs ?? 0, this.byWall()) - this.byMonotonic();
    if (sleptMs > 0) this.monotonicOrigin -= sleptMs;
    return placed;
  }

  private byMonotonic(): number {
    return this.clocks.monotonicMs() - this.monotonicOrigin;
  }

  private byWall(): number {
    return this.clocks.wallMs() - this.anchor.wallOrigin;
  }

  private timed({ timestamp, ...position }: DeviceFix, fixOrigin = this.anchor.fixOrigin): RawFix {
    return toStoredPrecision({ ...position, atMs: timestamp - fixOrigin });
  }

  private mayBeDelay(lagMs: number): boolean {
    return lagMs <= (this.clocks.awakeSinceMs() === null ? LONGEST_LOCKED_DELAY_MS : TOLERANCE_MS);
  }

  private watchWall(fixesDenySleep: boolean): void {
    const leadMs = this.byWall() - this.byMonotonic();
    if (Math.abs(leadMs) > TOLERANCE_MS) {
      const stayedAwake = (this.clocks.awakeSinceMs() ?? Infinity) <= this.wallLastAgreedAt;
      if (leadMs > 0 && !stayedAwake && !fixesDenySleep) return;
      this.anchor = { ...this.anchor, wallOrigin: this.anchor.wallOrigin + leadMs };
      this.unsettledWallChangeMs += leadMs;
    }
    this.wallLastAgreedAt = this.clocks.monotonicMs();
  }

  private noteDelivery(fix: DeviceFix): void {
    const delivery = { fix, monotonicMs: this.clocks.monotonicMs(), wallMs: this.clocks.wallMs() };
    const previous = this.lastDelivery ?? delivery;
    this.lastDelivery = delivery;

    const fixStepMs = fix.timestamp - previous.fix.timestamp;
    const monotonicStepMs = delivery.monotonicMs - previous.monotonicMs;
    const inStep =
      advancesInStep(fixStepMs, monotonicStepMs) ||
      advancesInStep(fixStepMs, delivery.wallMs - previous.wallMs);
    this.deliveriesInStep = inStep ? this.deliveriesInStep + 1 : 1;

    const { atMs } = this.timed(fix);
    const sidesWithMonotonic =
      this.deliveriesInStep >= DELIVERIES_TO_TRUST &&
      Math.abs(atMs - this.byMonotonic()) <= TOLERANCE_MS &&
      !this.mayBeDelay(this.byWall() - atMs);
    const carriesStraightOn =
      fixStepMs > LONGEST_UNNOTICED_SLEEP_MS &&
      monotonicStepMs <= A_MOMENT.ms &&
      distanceM(previous.fix, fix) <= A_MOMENT.metres;
    this.watchWall(sidesWithMonotonic || carriesStraightOn);
  }

  private setNow(atMs: number): void {
    this.monotonicOrigin = this.clocks.monotonicMs() - atMs;
    this.anchor = { ...this.anchor, wallOrigin: this.clocks.wallMs() - atMs };
    this.unsettledWallChangeMs = 0;
  }

  /** Fixes that run on unbroken into the future show time that both of the phone's clocks missed. */
  private catchUpWith(fixes: readonly DeviceFix[]): void {
    const latestMs = this.nowMs() + TOLERANCE_MS;
    let reachedMs = -Infinity;
    for (const { timestamp } of fixes) {
      const atMs = timestamp - this.anchor.fixOrigin;
      if (atMs <= Math.max(latestMs, reachedMs + TOLERANCE_MS)) reachedMs = atMs;
    }
    // Fixes that were put forward with the date are not ahead of it.
    if (reachedMs > latestMs + Math.max(0, this.unsettledWallChangeMs)) this.setNow(reachedMs);
  }

  /** Those of the fixes that fall between the last one recorded and now. The newest comes last. */
  private fit(fixes: readonly DeviceFix[], { lastFixMs }: Recorded): RawFix[] {
    const nowMs = this.nowMs();
    const isPast = ({ timestamp }: DeviceFix, origin: number): boolean =>
      timestamp - origin <= nowMs + TOLERANCE_MS;
    const { fixOrigin } = this.anchor;
    // The likelier origin goes first: the one that puts the newest fix nearer to now.
    const origins = [fixOrigin, fixOrigin + this.unsettledWallChangeMs].sort((a, b) => a - b);
    if (!isPast(fixes.at(-1)!, origins[0]!)) origins.reverse();

    const placed = fixes.flatMap((fix) => {
      const origin = origins.find((each) => isPast(fix, each) && fix.timestamp - each > lastFixMs);
      return origin === undefined ? [] : [{ origin, fix: this.timed(fix, origin) }];
    });
    const latest = placed.sort((a, b) => a.fix.atMs - b.fix.atMs).at(-1);
    if (this.unsettledWallChangeMs !== 0 && latest && latest.fix.atMs >= nowMs - TOLERANCE_MS) {
      this.anchor = { ...this.anchor, fixOrigin: latest.origin };
      this.unsettledWallChangeMs = 0;
    }
    return placed.map(({ fix }) => fix);
  }

  /** Called for a fix that is surely live, so that it and the race clock must read the same. */
  private tieTo(fix: DeviceFix, { lastFixMs }: Recorded): void {
    const { atMs } = this.timed(fix);
    const lagMs = this.nowMs() - atMs;
    if (this.restingOnWall && lagMs > TOLERANCE_MS && this.mayBeDelay(lagMs)) return;
    const disagrees = Math.abs(lagMs) > TOLERANCE_MS;
    if (disagrees && this.restingOnWall && atMs > lastFixMs && atMs <= LIMITS.raceMs) {
      this.setNow(atMs);
    } else if (this.misfits.length > 0) {
      this.anchor = { ...this.anchor, fixOrigin: fix.timestamp - this.nowMs() };
      this.unsettledWallChangeMs = 0;
    }
    this.restingOnWall = false;
  }
}
