import { setAppState } from './support/system';
import { sinceLaunchMs } from '../../src/services/race/appClock';

jest.useFakeTimers();

// A race starts on screen.
beforeEach(async () => {
  await setAppState('active');
  sinceLaunchMs();
});

/** What the clock counts of a second in which the date also jumps, as it does after a sleep. */
function countedOver(dateJumpMs: number): number {
  const before = sinceLaunchMs();
  jest.advanceTimersByTime(1000);
  jest.setSystemTime(Date.now() + dateJumpMs);
  return sinceLaunchMs() - before;
}

test('on screen, the date does not move the clock', () => {
  expect([60_000, -60_000].map(countedOver)).toEqual([1000, 1000]);
});

test('off screen, a sleep counts, and the clock never goes back', async () => {
  await setAppState('background');
  expect([60_000, -60_000].map(countedOver)).toEqual([61_000, 1000]);
});

test('a sleep counts though the clock is not read until the app is back on screen', async () => {
  await setAppState('background');
  const before = sinceLaunchMs();
  jest.setSystemTime(Date.now() + 600_000);
  await setAppState('active');
  expect(sinceLaunchMs() - before).toBe(600_000);
});
