import { describe, expect, test } from 'vitest';
import { findNearMisses, judgeRun, rankRuns } from '../../src/index.ts';
import type { Fix, Grant, Rankable } from '../../src/index.ts';
import { fixAt, runAlong, squareRun } from '../support/index.ts';
import { square } from './play.ts';

const judge = (fixes: Fix[], grants: Grant[] = []) =>
  judgeRun(square, {
    fixes,
    grants,
    actions: [],
    end: { kind: 'finish', atMs: fixes.at(-1)!.atMs },
  });
const roundVia = (firstCorner: [number, number], metresPerSecond?: number) =>
  runAlong([[0, 0], firstCorner, [200, 200], [0, 200], [0, 0]], metresPerSecond);

describe('ranking', () => {
  const run = (elapsedS: number | null, rest: Partial<Rankable> = {}): Rankable => ({
    status: 'finished',
    elapsedS,
    points: null,
    provisional: false,
    notes: [],
    ...rest,
  });
  const table = (...runs: Rankable[]) =>
    rankRuns(runs).map(({ rank, elapsedS }) => [rank, elapsedS]);

  test('equal times share a rank, and mispunch and dnf follow unranked', () => {
    expect(
      table(
        run(null, { status: 'dnf' }),
        run(50, { status: 'mispunch' }),
        run(200),
        run(100),
        run(100),
      ),
    ).toEqual([
      [1, 100],
      [1, 100],
      [3, 200],
      [null, 50],
      [null, null],
    ]);
  });

  test('points come before time', () => {
    expect(
      table(run(100, { points: 10 }), run(300, { points: 20 }), run(200, { points: 20 })),
    ).toEqual([
      [1, 200],
      [2, 300],
      [3, 100],
    ]);
  });

  test('a provisional run, or one outside the window, displaces nobody', () => {
    expect(
      table(
        run(50, { provisional: true }),
        run(60, { notes: [{ kind: 'outsideWindow' }] }),
        run(100),
      ),
    ).toEqual([
      [1, 100],
      [null, 50],
      [null, 60],
    ]);
  });
});

describe('notes', () => {
  test('an ordinary run has none', () => {
    expect(judge(squareRun())).toMatchObject({ status: 'finished', notes: [] });
  });

  test('say how far from the start and the finish a run began and ended', () => {
    expect(judge([fixAt(0, 100, 0), fixAt(60, 200, 0)]).notes).toEqual([
      { kind: 'startedAway', distanceM: 100 },
      { kind: 'endedAway', distanceM: 200 },
    ]);
  });

  test('say nothing of the finish when a fix on it ended the race, though it looks a stray', () => {
    const lost = [fixAt(148, 500, 0, 45), fixAt(149, 0, 0)];
    const { finishMs, notes } = judge([...squareRun().slice(0, 148), ...lost]);
    expect(finishMs).toBe(149_000);
    expect(notes).toEqual([{ kind: 'fastLeg' }]);
  });

  test('flag mocked locations and legs at over 12 m/s', () => {
    expect(judge(squareRun().map((fix) => ({ ...fix, mocked: true }))).notes).toEqual([
      { kind: 'mocked' },
    ]);
    expect(judge(roundVia([200, 0], 20)).notes).toEqual([{ kind: 'fastLeg' }]);
  });
});

describe('review', () => {
  const missesOf = (fixes: Fix[]) => findNearMisses(square, fixes, judge(fixes).punches);

  test('a complete run has no near misses', () => {
    expect(missesOf(squareRun())).toEqual([]);
  });

  test('granting a near miss lets the later controls punch and the run finish', () => {
    const fixes = roundVia([170, 10]);
    const misses = missesOf(fixes);
    expect(judge(fixes).status).toBe('mispunch');
    expect(misses.map(({ standing }) => standing)).toEqual(['grantable', 'reached', 'reached']);
    expect(judge(fixes, [misses[0]!])).toMatchObject({
      status: 'finished',
      punches: [{ method: 'review' }, { method: 'gps' }, { method: 'gps' }],
    });
  });

  test('a miss over 50 m outside the circle is too far', () => {
    expect(missesOf(roundVia([100, 100]))[0]).toMatchObject({ seq: 1, standing: 'tooFar' });
  });

  test('giving up at a control casts no doubt on its punch', () => {
    const fixes = runAlong([
      [0, 0],
      [200, 100],
      [200, 0],
    ]);
    expect(missesOf(fixes)).toMatchObject([
      { seq: 2, standing: 'tooFar' },
      { seq: 3, standing: 'tooFar' },
    ]);
  });

  test('a grant of a control that is not due changes nothing', () => {
    expect(judge(roundVia([170, 10]), [{ seq: 2, atMs: 1000 }]).punches).toEqual([]);
  });
});
