import type { Fix } from '@orienteering/core';
import { fixAt, squareRun } from '@orienteering/core/testing';
import { expect, test } from 'vitest';
import { followTrail } from '../../src/screens/race/trail';

test.each([
  ['mid-race', 60, squareRun()],
  ['at the start', 0, squareRun()],
  ['after a gap', 150, squareRun().filter(({ atMs }) => atMs < 20_000 || atMs >= 150_000)],
])('a fix that lands 1 km off %s is never drawn, and every other is', (_, strayS, run) => {
  const fixes: Fix[] = [];
  const trail = followTrail(fixes);
  for (const fix of run) {
    fixes.push(fix.atMs === strayS * 1000 ? fixAt(strayS, 1200, 40) : fix);
    trail();
  }
  expect(trail()).toEqual(run.filter(({ atMs }) => atMs !== strayS * 1000));
});

test('a fix in hour 24 reads no more of the track than one in minute 5', () => {
  const readsAfter = (seconds: number): number => {
    let reads = 0;
    const stored = Array.from({ length: seconds }, (_, second) => fixAt(second, second % 2, 0));
    const trail = followTrail(
      new Proxy(stored, { get: (...args) => (reads++, Reflect.get(...args)) }),
    );
    trail();
    stored.push(fixAt(seconds, 0, 0));
    reads = 0;
    expect(trail()).toHaveLength(seconds + 1);
    return reads;
  };
  expect(readsAfter(24 * 3600)).toBe(readsAfter(300));
});
