import { WORST_STARTING_ACCURACY_M } from '@orienteering/core';
import type { Clocks, DeviceFix } from './types';

/** A fix, and what the phone's clocks read when it arrived. */
export interface Delivery {
  fix: DeviceFix;
  monotonicMs: number;
}

const SHORTEST_STEP_MS = 400;
const STEP_SLACK_MS = 750;
const FRESH_FOR_MS = 10_000;

/** Cached fixes come in a burst or far apart; only live ones keep pace with another clock. */
export function advancesInStep(fixStepMs: number, clockStepMs: number): boolean {
  return (
    fixStepMs > 0 &&
    clockStepMs >= SHORTEST_STEP_MS &&
    Math.abs(fixStepMs - clockStepMs) <= STEP_SLACK_MS
  );
}

export interface FreshnessCheck {
  /** `justRequested` is for a browser, which reports only changes but answers a request anew. */
  observe(fix: DeviceFix, options?: { justRequested: boolean }): void;
  /** The latest fresh fix, unless it has grown old. `recorder.start` ties the clocks with it. */
  current(): Delivery | null;
}

export function createFreshnessCheck(clocks: Clocks): FreshnessCheck {
  let previous: Delivery | null = null;
  let fresh: Delivery | null = null;
  return {
    observe(fix, options) {
      const delivery = { fix, monotonicMs: clocks.monotonicMs() };
      const fixStepMs = previous ? fix.timestamp - previous.fix.timestamp : 0;
      const clockStepMs = previous ? delivery.monotonicMs - previous.monotonicMs : 0;
      if (options?.justRequested || advancesInStep(fixStepMs, clockStepMs)) fresh = delivery;
      // A receiver that reports several times a second is judged over a longer stretch.
      else if (fixStepMs > 0 && Math.max(fixStepMs, clockStepMs) < SHORTEST_STEP_MS) return;
      previous = delivery;
    },
    current: () =>
      fresh && clocks.monotonicMs() - fresh.monotonicMs <= FRESH_FOR_MS ? fresh : null,
  };
}

export function isGoodEnoughToStart({ accuracyM }: DeviceFix): boolean {
  return accuracyM !== null && accuracyM >= 0 && accuracyM <= WORST_STARTING_ACCURACY_M;
}
