import type { Result } from '@orienteering/core';
import { raceCourse } from '@orienteering/core/testing';
import { describe, expect, it } from 'vitest';
import { createReplay, tailAt } from '../../src/screens/compare/replay';
import { splitRowsOf } from '../../src/screens/compare/splitRows';

describe('a replay', () => {
  it('runs at its speed, stops at the end, and then plays from the start', () => {
    const replay = createReplay();
    replay.setSpeed(60);
    replay.play(100_000);
    replay.advance(500, 100_000);
    expect(replay.get()).toMatchObject({ atMs: 30_000, playing: true });
    replay.advance(5000, 100_000);
    expect(replay.get()).toMatchObject({ atMs: 100_000, playing: false });
    replay.play(100_000);
    expect(replay.get()).toMatchObject({ atMs: 0, playing: true });
  });

  it('places a runner between fixes, and holds them at either end of their track', () => {
    const points = [10, 20, 100, 110].map((second) => ({
      atMs: second * 1000,
      lat: second,
      lon: 0,
    }));
    const latsAt = (second: number) => tailAt(points, second * 1000).map(({ lat }) => lat);
    expect([0, 15, 105, 500].map(latsAt)).toEqual([[10], [10, 15], [100, 105], [110]]);
  });
});

describe('splits side by side', () => {
  const run = (elapsedS: number, ...splits: Result['splits']) => ({ elapsedS, splits });

  it('mark the fastest on each leg, but not a run-in that skipped a control', () => {
    const runs = [
      run(200, [1, 50], [2, 90], [3, 150]),
      run(210, [1, 40], [2, 100], [3, 170]),
      run(70, [1, 60]),
    ];
    const rows = splitRowsOf(raceCourse(), runs);
    expect(
      rows.map(({ cells }) =>
        cells.map((cell) => cell && `${cell.legS}${cell.isFastest ? '*' : ''}`),
      ),
    ).toEqual([
      ['50', '40*', '60'],
      ['40*', '60', null],
      ['60*', '70', null],
      ['50', '40*', '10'],
    ]);
  });

  it("list only the controls taken where the order is free, with each runner's order", () => {
    const rows = splitRowsOf(raceCourse({ type: 'freeOrder' }), [
      run(99, [3, 50], [1, 70]),
      run(99, [1, 20]),
    ]);
    expect(rows.map(({ seq, cells }) => [seq, ...cells.map((cell) => cell?.order)])).toEqual([
      [3, 1, undefined],
      [1, 2, 1],
      [null, 3, 2],
    ]);
  });
});
