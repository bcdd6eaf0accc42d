import type { LivePosition, RaceState, Result } from '@orienteering/core';
import { fixAt, raceCourse } from '@orienteering/core/testing';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { inListOrder, liveRunnersOf } from '../../src/screens/live/liveRunners';
import { followEvent, NOT_YET_LIVE } from '../../src/services/live/follower';
import { shareRaces } from '../../src/services/live/sender';
import type { LiveRace, RecorderState, RunSetup } from '../../src/services/race/types';
import { createStore } from '../../src/utils/store';
import { createLiveEmitter, type LiveEmitter } from '../support/liveEmitter';

const STARTED_AT = 1_800_000_000_000;

let emitter: LiveEmitter;

beforeEach(() => {
  vi.useFakeTimers({ now: STARTED_AT });
  emitter = createLiveEmitter();
});
afterEach(() => void vi.useRealTimers());

const device = () => ({ openSocket: emitter.openSocket, nowMs: () => Date.now(), random: () => 1 });
const secondsOf = (instant: number) => (instant - STARTED_AT) / 1000;

function positionOf(participantId: string, atS: number, lastSeq = 0): LivePosition {
  return { participantId, lat: 59, lon: 18, at: STARTED_AT + atS * 1000, lastSeq };
}

describe('sharing a race', () => {
  function startRace(overrides: Partial<RunSetup> = {}) {
    const setup = { id: 'run', userId: 'user', eventId: 'event', shareLive: true, ...overrides };
    const store = createStore({ race: null } as RecorderState);
    const report = (changes: Partial<RaceState>) => {
      const state = { punches: [], end: null, ...store.get().race?.state, ...changes };
      store.set({ ...store.get(), race: { setup, state } as LiveRace });
    };
    shareRaces({
      ...device(),
      recorder: { ...store, nowMs: () => Date.now() - STARTED_AT },
      serverNow: () => Date.now(),
      tokenOf: async (userId) => `token of ${userId}`,
    });
    /** A fix a second while no timer fires, as on a locked phone. */
    async function run(seconds: number) {
      for (let second = 0; second < seconds; second++) {
        report({ lastFix: fixAt(secondsOf(Date.now()), second, 0) });
        await vi.advanceTimersByTimeAsync(0);
        vi.setSystemTime(Date.now() + 1000);
      }
    }
    return { report, run };
  }
  const sent = () => emitter.received.filter((message) => message.type === 'position');

  it('signs in, then sends every 5 s with the last control, on fixes alone', async () => {
    const { report, run } = startRace();
    await run(7);
    report({ punches: [{ seq: 2, atMs: 7000, method: 'gps', distanceM: 3 }] });
    await run(9);

    expect(emitter.received[0]).toEqual({ type: 'authenticate', token: 'token of user' });
    expect(sent().map(({ at, lastSeq }) => [secondsOf(at), lastSeq])).toEqual([
      [0, 0],
      [5, 0],
      [10, 2],
      [15, 2],
    ]);
  });

  it.each([{ shareLive: false }, { eventId: null }])('opens no socket for %o', async (setup) => {
    await startRace(setup).run(10);
    expect(emitter.openedAt).toEqual([]);
  });

  it('backs off while the server is away, then sends the current position first', async () => {
    const { run } = startRace();
    await run(1);
    emitter.reachable = false;
    emitter.dropAll();
    await run(20);
    emitter.reachable = true;
    await run(13);

    expect(emitter.openedAt.map(secondsOf)).toEqual([0, 2, 4, 8, 16, 32]);
    expect(sent().map(({ at }) => secondsOf(at))).toEqual([0, 32]);
  });

  it('sends a position held back by the interval when no further fix comes, and only once', async () => {
    await startRace().run(3);
    await vi.advanceTimersByTimeAsync(20_000);
    expect(sent().map(({ at }) => secondsOf(at))).toEqual([0, 2]);
  });

  it('hangs up at the end of the race', async () => {
    const { report, run } = startRace();
    await run(2);
    report({ end: { atMs: 2000, finishMs: 2000 } });
    await run(10);
    expect([emitter.openCount(), sent().length, vi.getTimerCount()]).toEqual([0, 1, 0]);
  });
});

describe('following an event', () => {
  async function follow() {
    const view = createStore(NOT_YET_LIVE);
    const stop = followEvent({ ...device(), readToken: async () => 'token' }, 'event', view.set);
    await vi.advanceTimersByTimeAsync(0);
    return { view: view.get, stop };
  }

  it('keeps the newest position of each runner', async () => {
    const { view } = await follow();
    const arriving = [positionOf('a', 10), positionOf('b', 10), positionOf('a', 5)];
    emitter.emit(...arriving.map((position) => ({ type: 'position' as const, ...position })));

    expect(view().connection).toBe('live');
    expect([...view().positions.values()]).toMatchObject([
      positionOf('a', 10),
      positionOf('b', 10),
    ]);
  });

  it('shows the last positions while it reconnects, and subscribes again', async () => {
    const { view } = await follow();
    emitter.emit({ type: 'position', ...positionOf('a', 0) });
    emitter.dropAll();
    expect([view().connection, view().positions.size]).toEqual(['reconnecting', 1]);

    await vi.advanceTimersByTimeAsync(1000);
    expect([view().connection, view().positions.size]).toEqual(['live', 0]);
  });

  it('replaces a socket that has gone silent, but not one that sends heartbeats', async () => {
    await follow();
    for (let beat = 0; beat < 5; beat++) {
      await vi.advanceTimersByTimeAsync(20_000);
      emitter.emit();
    }
    expect(emitter.openedAt).toHaveLength(1);
    await vi.advanceTimersByTimeAsync(55_000);
    expect([emitter.openedAt.length, emitter.openCount()]).toEqual([2, 1]);
  });

  it('hides everyone after a refusal, and recovers when its cause has passed', async () => {
    const { view } = await follow();
    emitter.emit({ type: 'position', ...positionOf('a', 0) });
    emitter.emit({ type: 'refused', error: { code: 'own_race_on', message: 'Not yet.' } });
    expect([view().refusal?.code, view().positions.size]).toEqual(['own_race_on', 0]);

    await vi.advanceTimersByTimeAsync(1000);
    expect(view()).toMatchObject({ connection: 'live', refusal: null });
  });

  it('stays away once stopped', async () => {
    (await follow()).stop();
    await vi.advanceTimersByTimeAsync(60_000);
    expect([emitter.openedAt.length, emitter.openCount()]).toEqual([1, 0]);
  });
});

describe('the list of runners', () => {
  const result = (id: string, status: Result['status'], splits: Result['splits'] = []) =>
    ({ id, displayName: id, status, splits }) as Result;
  const positions = (...list: LivePosition[]) =>
    new Map(list.map((one) => [one.participantId, one]));

  it('marks a runner stale after 60 s with no update', () => {
    const isStaleAt = (ms: number) =>
      liveRunnersOf(raceCourse(), [], positions(positionOf('a', 0)), STARTED_AT + ms)[0]!.stale;
    expect([isStaleAt(60_000), isStaleAt(60_001)]).toEqual([false, true]);
  });

  it('lists who is out first, names controls by code, and takes finishers off the map', () => {
    const results = [
      result('a', 'finished', [[3, 90]]),
      result('c', 'running'),
      result('b', 'running', [[1, 40]]),
    ];
    const known = positions(positionOf('a', 0, 2), positionOf('c', 0, 2));
    const runners = liveRunnersOf(
      raceCourse({ type: 'freeOrder' }),
      inListOrder(results),
      known,
      STARTED_AT,
    );

    expect(
      runners.map(({ name, lastControl, position }) => [name, lastControl, !!position]),
    ).toEqual([
      ['b', '101', false],
      ['c', '102', true],
      ['a', '103', false],
    ]);
  });
});
