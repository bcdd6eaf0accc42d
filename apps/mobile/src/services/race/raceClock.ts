import { LIMITS, toStoredPrecision, type RawFix } from '@orienteering/core';
import { advancesInStep, type Delivery } from './freshness';
import type { Clocks, DeviceFix } from './types';

/** What each clock read at Start. Stored, so that it outlives a kill. */
export interface ClockAnchor {
  monotonicOrigin: number;
  wallOrigin: number;
  fixOrigin: number;
  /** A change of the wall clock that the fixes' clock may or may not share. */
  dateChange?: { byMs: number; seenAtMs: number };
}

/** What has been recorded so far, by which a fix is known as new, repeated or out of place. */
export interface Recorded {
  lastFixMs: number;
  holds(fix: RawFix): boolean;
}

/** Clocks this close agree. */
const TOLERANCE_MS = 2000;
const DELIVERIES_TO_TRUST = 3;
/** A locked phone may hand over every fix this late, and still in step. */
const LONGEST_DELAY_MS = 10_000;

/**
 * One time line for fixes, scans and taps. The monotonic clock keeps it, and the wall clock, which
 * can be set, only bridges a reboot. Fixes carry either satellite time or the wall clock's.
 */
export class RaceClock {
  /** Replaced, never changed, so that the store can tell when to save it. */
  anchor: ClockAnchor;
  private readonly clocks: Clocks;
  private lastDelivery: Delivery | null = null;
  private deliveriesInStep = 0;
  /** Fixes that fit nowhere: strays, unless more follow in step. */
  private misfits: DeviceFix[] = [];
  /** After a reboot only the wall clock knows the time, and it may have been set meanwhile. */
  private restingOnWall = false;

  static start(clocks: Clocks, fresh: Delivery): RaceClock {
    const monotonicOrigin = clocks.monotonicMs();
    const fixOrigin = fresh.fix.timestamp + (monotonicOrigin - fresh.monotonicMs);
    return new RaceClock(clocks, { monotonicOrigin, wallOrigin: clocks.wallMs(), fixOrigin });
  }

  static resume(clocks: Clocks, anchor: ClockAnchor, lastRecordedMs: number): RaceClock {
    const clock = new RaceClock(clocks, anchor);
    const aliveAtMs = lastRecordedMs - TOLERANCE_MS;
    // A restarted monotonic clock may have passed its old reading, so the date must agree too.
    const bootedAtMs = clock.byWall() - clocks.monotonicMs();
    const isSameBoot = clock.byMonotonic() >= aliveAtMs && bootedAtMs < aliveAtMs;
    if (isSameBoot) return clock;

    clock.setNow(Math.max(clock.byWall(), lastRecordedMs));
    clock.restingOnWall = true;
    return clock;
  }

  private constructor(clocks: Clocks, anchor: ClockAnchor) {
    this.clocks = clocks;
    this.anchor = anchor;
  }

  nowMs(): number {
    this.watchWall();
    return Math.round(this.byMonotonic());
  }

  /** Puts fixes on the race clock, in order, leaving out repeats and strays. */
  place(batch: readonly DeviceFix[], recorded: Recorded): RawFix[] {
    const unseen = batch.filter(
      (fix) => Number.isFinite(fix.timestamp) && !recorded.holds(this.timed(fix)),
    );
    if (unseen.length === 0) return [];
    this.watchWall();
    const fixes = this.acrossDateChange(unseen).sort((a, b) => a.timestamp - b.timestamp);
    const newest = fixes.at(-1)!;
    this.noteDelivery(newest);
    if (this.restingOnWall) this.catchUpWith(fixes);

    const placed = this.fit(fixes, recorded);
    this.misfits = placed.length > 0 ? [] : [...this.misfits, ...fixes];
    if (this.deliveriesInStep < DELIVERIES_TO_TRUST) return placed;
    this.tieTo(newest, recorded);
    return placed.length > 0 ? placed : this.fit(this.misfits.splice(0), recorded);
  }

  private byMonotonic(): number {
    return this.clocks.monotonicMs() - this.anchor.monotonicOrigin;
  }

  private byWall(): number {
    return this.clocks.wallMs() - this.anchor.wallOrigin;
  }

  private setNow(atMs: number): void {
    this.anchor = { ...this.anchor, monotonicOrigin: this.clocks.monotonicMs() - atMs };
  }

  private timed({ timestamp, ...position }: DeviceFix): RawFix {
    return toStoredPrecision({ ...position, atMs: timestamp - this.anchor.fixOrigin });
  }

  private watchWall(): void {
    const seenAtMs = this.byMonotonic();
    const leadMs = this.byWall() - seenAtMs;
    if (Math.abs(leadMs) <= TOLERANCE_MS) return;
    const { wallOrigin, dateChange } = this.anchor;
    this.anchor = {
      ...this.anchor,
      wallOrigin: wallOrigin + leadMs,
      dateChange: { byMs: (dateChange?.byMs ?? 0) + leadMs, seenAtMs },
    };
  }

  /** Finds whether the fixes' clock moved with the date; if so, moves those from before as well. */
  private acrossDateChange(fixes: DeviceFix[]): DeviceFix[] {
    const { dateChange, ...settled } = this.anchor;
    if (!dateChange) return fixes;
    const { byMs, seenAtMs } = dateChange;
    const { atMs } = this.timed(fixes.at(-1)!);
    const lagMs = this.byMonotonic() - atMs;
    if (doubtOf(lagMs) <= doubtOf(lagMs + byMs)) {
      // A fix from before the change, or a stray, says nothing of those to come.
      if (atMs > seenAtMs && lagMs >= -TOLERANCE_MS) this.anchor = settled;
      return fixes;
    }
    this.anchor = { ...settled, fixOrigin: settled.fixOrigin + byMs };
    const stepsMs = fixes.slice(1).map((fix, index) => fix.timestamp - fixes[index]!.timestamp);
    const lastBefore = stepsMs.map((ms) => (byMs > 0 ? ms > byMs : ms <= 0)).lastIndexOf(true);
    return fixes.map((fix, index) =>
      index <= lastBefore ? { ...fix, timestamp: fix.timestamp + byMs } : fix,
    );
  }

  private noteDelivery(fix: DeviceFix): void {
    const delivery = { fix, monotonicMs: this.clocks.monotonicMs() };
    const previous = this.lastDelivery ?? delivery;
    this.lastDelivery = delivery;
    const inStep = advancesInStep(
      fix.timestamp - previous.fix.timestamp,
      delivery.monotonicMs - previous.monotonicMs,
    );
    this.deliveriesInStep = inStep ? this.deliveriesInStep + 1 : 1;
  }

  /** Fixes that run on unbroken into the future show time that the wall clock missed. */
  private catchUpWith(fixes: readonly DeviceFix[]): void {
    const latestMs = this.nowMs() + TOLERANCE_MS;
    let reachedMs = -Infinity;
    for (const { timestamp } of fixes) {
      const atMs = timestamp - this.anchor.fixOrigin;
      if (atMs <= Math.max(latestMs, reachedMs + TOLERANCE_MS)) reachedMs = atMs;
    }
    if (reachedMs > latestMs) this.setNow(reachedMs);
  }

  /** Those of the fixes that fall between the last one recorded and now. */
  private fit(fixes: readonly DeviceFix[], { lastFixMs }: Recorded): RawFix[] {
    const latestMs = this.nowMs() + TOLERANCE_MS;
    return fixes
      .map((fix) => this.timed(fix))
      .filter(({ atMs }) => atMs > lastFixMs && atMs <= latestMs);
  }

  /** Called for a fix that is surely live, so that it and the race clock must read the same. */
  private tieTo(fix: DeviceFix, { lastFixMs }: Recorded): void {
    const { atMs } = this.timed(fix);
    const lagMs = this.nowMs() - atMs;
    const disagrees = lagMs < -TOLERANCE_MS || lagMs > LONGEST_DELAY_MS;
    if (disagrees && this.restingOnWall && atMs > lastFixMs && atMs <= LIMITS.raceMs) {
      this.setNow(atMs);
    } else if (this.misfits.length > 0) {
      const fixOrigin = fix.timestamp - this.nowMs();
      this.anchor = { ...this.anchor, fixOrigin, dateChange: undefined };
    }
    this.restingOnWall = false;
  }
}

/** How unlikely a fix is to arrive so long after it was made. None comes from the future. */
function doubtOf(lagMs: number): number {
  return lagMs < -TOLERANCE_MS ? Infinity : Math.abs(lagMs);
}
