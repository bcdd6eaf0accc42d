import type { Cue, EndTap, RunnerAction } from '@orienteering/core';
import { createStore, type Observable } from '../../utils/store';
import { DatabaseUnavailableError, type PhoneDatabase } from '../database/database';
import type { Delivery } from './freshness';
import { RaceClock } from './raceClock';
import { Recording } from './recording';
import { reopenRun } from './runReader';
import { insertRun, writeNews, type OpenRun } from './runWriter';
import type { Clocks, DeviceFix, LiveRace, RecorderState, RunSetup } from './types';

export interface RecorderParts {
  database: PhoneDatabase;
  clocks: Clocks;
  serverNow(): number;
  newId(): string;
  /** After each input, once it is on disk. `news` is true when there is something to upload. */
  onStored(news: boolean): Promise<void>;
}

/** Each method resolves once its effect is stored and its cues are out. */
export interface Recorder extends Observable<RecorderState> {
  /** Picks up an interrupted race. Every method waits for this; call it again after a failure. */
  restore(): Promise<void>;
  /** Rejects, with nothing started, when the run cannot be stored. */
  start(setup: RunSetup, fresh: Delivery): Promise<void>;
  receive(fixes: readonly DeviceFix[]): Promise<void>;
  scan(text: string): Promise<void>;
  keepGoing(): Promise<void>;
  finish(): Promise<void>;
  quit(): Promise<void>;
  /** Milliseconds since Start, on the race clock. */
  nowMs(): number;
  /** One call for all the cues of an input, oldest first. A late batch's may be long past. */
  onCues(listener: (cues: readonly Cue[]) => void): () => void;
}

/** A camera reports a code again and again while it is in view. */
const SAME_SCAN_WITHIN_MS = 3000;

export function createRecorder(parts: RecorderParts): Recorder {
  const { database, clocks } = parts;
  const store = createStore<RecorderState>({
    phase: 'loading',
    unavailableBecause: null,
    race: null,
    storageFull: false,
  });
  const cueFeed = createStore<readonly Cue[]>([]);
  let run: OpenRun | null = null;
  let lastSignal: LiveRace['lastSignal'] = null;
  /** Fixes wait here for as long as the database will not open. */
  const unplaced: DeviceFix[] = [];
  let lastScan = { text: '', seenAt: -Infinity };
  let restoring: Promise<void> | null = null;
  let lastWrite: Promise<unknown> = Promise.resolve();

  function publish(storageFull: boolean): void {
    store.set({
      phase: run && !run.stored.end ? 'racing' : 'idle',
      unavailableBecause: null,
      storageFull,
      race: run && {
        setup: run.setup,
        startedAt: run.startedAt,
        state: run.recording.state,
        fixes: run.recording.fixes,
        lastSignal,
      },
    });
  }

  function restore(): Promise<void> {
    return (restoring ??= reopenRun(database, clocks).then(
      (reopened) => {
        run = reopened;
        publish(false);
      },
      (error: unknown) => {
        restoring = null;
        const reason = error instanceof DatabaseUnavailableError ? error.reason : 'storage';
        store.set({ ...store.get(), phase: 'unavailable', unavailableBecause: reason });
      },
    ));
  }

  async function record(change: (open: OpenRun) => Cue[]): Promise<void> {
    await restore();
    const open = run;
    if (!open) return;
    const cues = change(open);
    const write = lastWrite.then(() => writeNews(database, open)).catch(() => 'failed' as const);
    lastWrite = write;
    const news = await write;
    publish(news === 'failed');
    if (cues.length > 0) cueFeed.set(cues);
    await parts.onStored(news === true);
  }

  const act = (at: (atMs: number) => RunnerAction | EndTap): Promise<void> =>
    record(({ clock, recording }) =>
      // A fix may be dated a moment ahead, and nothing may be put before it.
      recording.act(at(Math.max(clock.nowMs(), recording.lastInputMs))),
    );

  return {
    get: store.get,
    subscribe: store.subscribe,
    onCues: cueFeed.subscribe,
    restore,
    nowMs: () => run?.clock.nowMs() ?? 0,

    async start(setup, fresh) {
      const clock = RaceClock.start(clocks, fresh);
      const startedAt = Math.round(parts.serverNow());
      await restore();
      const begun = { setup, startedAt, clock, recording: new Recording(setup.course) };
      run = await insertRun(database, begun, parts.newId());
      lastSignal = null;
      publish(false);
      await parts.onStored(true);
    },

    async receive(fixes) {
      for (const fix of fixes) unplaced.push(fix);
      await record(({ clock, recording }) => {
        const placed = clock.place(unplaced.splice(0), recording);
        lastSignal = placed.at(-1) ?? lastSignal;
        return recording.addFixes(placed);
      });
    },

    async scan(text) {
      const previous = lastScan;
      lastScan = { text, seenAt: clocks.monotonicMs() };
      if (text === previous.text && lastScan.seenAt - previous.seenAt < SAME_SCAN_WITHIN_MS) return;
      await act((atMs) => ({ kind: 'scan', atMs, text: text.trim() }));
    },
    keepGoing: () => act((atMs) => ({ kind: 'keepGoing', atMs })),
    finish: () => act((atMs) => ({ kind: 'finish', atMs })),
    quit: () => act((atMs) => ({ kind: 'quit', atMs })),
  };
}
