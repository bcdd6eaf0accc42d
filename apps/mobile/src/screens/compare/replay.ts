import { longitudeNear, type LatLng } from '@orienteering/core';
import { createStore, type Observable } from '../../utils/store';

export interface TimedPoint extends LatLng {
  atMs: number;
}

export interface ReplayState {
  /** Since each runner's own start. */
  atMs: number;
  playing: boolean;
  speed: number;
}

export interface Replay extends Observable<ReplayState> {
  play(durationMs: number): void;
  pause(): void;
  seek(atMs: number): void;
  setSpeed(speed: number): void;
  /** Moves on by so much real time, and pauses at the end. */
  advance(realMs: number, durationMs: number): void;
}

export const REPLAY_SPEED = { min: 1, max: 60, initial: 20 } as const;
const TAIL_MS = 60_000;

/** Outside React, so that a frame renders only the map and not the whole screen. */
export function createReplay(): Replay {
  const store = createStore<ReplayState>({ atMs: 0, playing: false, speed: REPLAY_SPEED.initial });
  const change = (changes: Partial<ReplayState>): void => store.set({ ...store.get(), ...changes });
  return {
    get: store.get,
    subscribe: store.subscribe,
    play(durationMs) {
      const { atMs } = store.get();
      change({ playing: true, atMs: atMs < durationMs ? atMs : 0 });
    },
    pause: () => change({ playing: false }),
    seek: (atMs) => change({ atMs }),
    setSpeed: (speed) => change({ speed }),
    advance(realMs, durationMs) {
      const { atMs, speed, playing } = store.get();
      if (!playing) return;
      const nextMs = Math.min(durationMs, atMs + realMs * speed);
      change({ atMs: nextMs, playing: nextMs < durationMs });
    },
  };
}

function countUpTo(points: readonly TimedPoint[], atMs: number): number {
  let [low, high] = [0, points.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (points[middle]!.atMs <= atMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The last minute of a track, which ends just where the runner was. Needs at least one point. */
export function tailAt(points: readonly TimedPoint[], atMs: number): LatLng[] {
  const passed = countUpTo(points, atMs);
  const [before, after] = [points[passed - 1], points[passed]];
  const behind: LatLng[] = points.slice(countUpTo(points, atMs - TAIL_MS), passed);
  if (!before || !after) return [...behind, (before ?? after)!];
  const share = (atMs - before.atMs) / (after.atMs - before.atMs);
  const lat = before.lat + share * (after.lat - before.lat);
  const lon = before.lon + share * (longitudeNear(after.lon, before.lon) - before.lon);
  return [...behind, { lat, lon }];
}
