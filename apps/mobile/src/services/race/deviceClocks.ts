import { AppState } from 'react-native';
import type { Clocks } from './types';

let skippedMs = 0;
const monotonicMs = (): number => performance.now() + skippedMs;

// A phone does not sleep with the app on its screen.
let inForegroundSinceMs = AppState.currentState === 'active' ? monotonicMs() : null;
AppState.addEventListener('change', (state) => {
  inForegroundSinceMs = state === 'active' ? monotonicMs() : null;
});

export const raceClocks: Clocks = {
  wallMs: () => Date.now() + skippedMs,
  monotonicMs,
  awakeSinceMs: () => inForegroundSinceMs,
};

/** Lets the demo's simulated runner cover minutes in seconds. Only races feel it. */
export function skipRaceTime(ms: number): void {
  skippedMs += ms;
}
