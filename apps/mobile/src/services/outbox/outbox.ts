import { isApiError, type Api, type ApiError } from '@orienteering/core';
import { REQUEST_TIMEOUT_MS } from '../api/httpApi';
import type { PhoneDatabase } from '../database/database';
import { clear, countServerFault, nextUpload, send, setAside, takeBack } from './queue';
import type { QueuedUpload } from './queue';

export interface OutboxParts {
  database: PhoneDatabase;
  /** Who may upload just now. Null while nobody is signed in, or their token has been refused. */
  currentUserId(): string | null;
  /** The server as that very user, whoever has signed in by the time a call goes out. */
  apiOf(userId: string): Api;
  nowMs(): number;
  random(): number;
  /** Calls back after a delay, though in the background it may not. Returns its undoing. */
  setAlarm(callback: () => void, delayMs: number): () => void;
  onProgress(): Promise<void>;
}

/** No method rejects. Each resolves when this round of sending is over, however it went. */
export interface Outbox {
  /** Sends if something waits and the backoff is over. Cheap enough to call on every fix. */
  nudge(options?: { queuedMore: boolean }): Promise<void>;
  /** Sends now, whatever the backoff: on launch, foreground, reconnection and sign-in. */
  wake(): Promise<void>;
  /** Offers the server a run's set-aside uploads again. */
  retry(runId: string): Promise<void>;
}

const FIRST_BACKOFF_MS = 2000;
const LONGEST_BACKOFF_MS = 120_000;
// A request's own time-out is a timer, and those stall in the background.
const STUCK_AFTER_MS = REQUEST_TIMEOUT_MS + 5000;

function isRefusedForGood(error: unknown): error is ApiError {
  return isApiError(error) && error.status < 500 && ![401, 429].includes(error.status);
}

export function createOutbox(parts: OutboxParts): Outbox {
  const { database, nowMs } = parts;
  let mayHaveWork = true;
  let failures = 0;
  let backoff = { from: 0, ms: 0 };
  let round: { done: Promise<void>; lastProgressAt: number } | null = null;
  let wokenMidRound = false;
  let cancelAlarm = (): void => {};

  // Distance rather than order, so that a clock set back cannot stretch a wait.
  const since = (instant: number): number => Math.abs(nowMs() - instant);

  async function deliver(api: Api, upload: QueuedUpload): Promise<void> {
    try {
      await send(api, upload);
    } catch (error) {
      if (isApiError(error, 'internal'))
        await database.write((sql) => countServerFault(sql, upload));
      if (!isRefusedForGood(error)) throw error;
      if (error.code !== 'duplicate_punch') {
        return database.write((sql) => setAside(sql, upload, error));
      }
    }
    await database.write((sql) => clear(sql, upload));
  }

  async function sendAll(isCurrent: () => boolean): Promise<void> {
    while (isCurrent()) {
      mayHaveWork = false;
      const userId = parts.currentUserId();
      const upload = userId && (await database.read((sql) => nextUpload(sql, userId)));
      if (!upload && !mayHaveWork) return;
      if (!upload) continue;
      mayHaveWork = true;
      await deliver(parts.apiOf(userId), upload);
      failures = 0;
      if (round) round.lastProgressAt = nowMs();
    }
  }

  function backOff(): void {
    mayHaveWork = true;
    const ceilingMs = Math.min(FIRST_BACKOFF_MS * 2 ** failures++, LONGEST_BACKOFF_MS);
    // Jitter keeps a whole event from coming back at the same instant.
    backoff = { from: nowMs(), ms: ceilingMs * (0.5 + parts.random() / 2) };
    cancelAlarm = parts.setAlarm(() => void retryNow(), backoff.ms);
  }

  async function runRound(isCurrent: () => boolean): Promise<void> {
    const failed = await sendAll(isCurrent).then(
      () => false,
      () => true,
    );
    if (!isCurrent()) return;
    round = null;
    // The failure may be from before the network came back.
    if (failed && !wokenMidRound) backOff();
    wokenMidRound = false;
    await parts.onProgress();
    await nudge({ queuedMore: failed });
  }

  function nudge(options?: { queuedMore: boolean }): Promise<void> {
    if (options?.queuedMore) mayHaveWork = true;
    if (round && since(round.lastProgressAt) < STUCK_AFTER_MS) return round.done;
    if (!mayHaveWork || since(backoff.from) < backoff.ms) return Promise.resolve();

    cancelAlarm();
    // A stuck round is left behind. Should its request get through, the repeat does no harm.
    const begun = { done: Promise.resolve(), lastProgressAt: nowMs() };
    round = begun;
    begun.done = runRound(() => round === begun);
    return begun.done;
  }

  function retryNow(): Promise<void> {
    backoff.ms = 0;
    return nudge({ queuedMore: true });
  }

  function wake(): Promise<void> {
    failures = 0;
    wokenMidRound = round !== null;
    return retryNow();
  }

  return {
    nudge,
    wake,
    async retry(runId) {
      await database.write((sql) => takeBack(sql, runId)).catch(() => {});
      await parts.onProgress();
      await wake();
    },
  };
}
