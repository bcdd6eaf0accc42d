import { requireOptionalNativeModule } from 'expo';
import { sinceLaunchMs } from './appClock';
import type { Clocks } from './types';

/** Written in `modules/boot-clock`. A browser has nothing like it. */
interface BootClock {
  sinceBootMs(): number;
}

const bootClock = requireOptionalNativeModule<BootClock>('BootClock');
let skippedMs = 0;

export const raceClocks: Clocks = {
  wallMs: () => Date.now() + skippedMs,
  monotonicMs: () => (bootClock?.sinceBootMs() ?? sinceLaunchMs()) + skippedMs,
};

/** Lets the demo's simulated runner cover minutes in seconds. Only races feel it. */
export function skipRaceTime(ms: number): void {
  skippedMs += ms;
}
