import { AppState } from 'react-native';

let isOnScreen = AppState.currentState === 'active';
let sleptMs = 0;
let dateAtLaunch = Date.now() - performance.now();

/**
 * `performance.now()` may pause in sleep, so off screen the date makes up what it misses.
 * On screen a device does not sleep, so there a date that jumps has been set.
 */
export function sinceLaunchMs(): number {
  const awakeMs = performance.now();
  if (isOnScreen) dateAtLaunch = Date.now() - awakeMs - sleptMs;
  else sleptMs = Math.max(sleptMs, Date.now() - dateAtLaunch - awakeMs);
  return awakeMs + sleptMs;
}

AppState.addEventListener('change', (state) => {
  // Counts the sleep that has just ended.
  if (!isOnScreen) sinceLaunchMs();
  isOnScreen = state === 'active';
});
