import { ApiError, LIVE_HEARTBEAT_MS } from '@orienteering/core';
import type { LiveClientMessage, LiveServerMessage } from '@orienteering/core';
import type { LiveSocket, OpenSocket } from './socket';

export interface LinkParts {
  openSocket: OpenSocket;
  readToken(): Promise<string | null>;
  /** A clock that never jumps. */
  nowMs(): number;
  random(): number;
}

interface LinkListener {
  /** Signed in, for the first time or again. */
  onReady(): void;
  onBatch?(messages: LiveServerMessage[]): void;
  onDown?(refusal: ApiError | null): void;
}

/** A signed-in socket that comes back by itself. It has no timers, which stall in the background. */
export interface LiveLink {
  /** Connects when the backoff is over, and gives up on a silent socket. Call it often. */
  tick(): void;
  /** False while the link is down. */
  send(message: LiveClientMessage): boolean;
  close(): void;
}

interface Attempt {
  socket?: LiveSocket;
  heardAt: number;
  readyAt?: number;
}

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
const HANDSHAKE_LIMIT_MS = 15_000;
const SILENCE_LIMIT_MS = 2.5 * LIVE_HEARTBEAT_MS;

export function createLiveLink(parts: LinkParts, listener: LinkListener): LiveLink {
  const { nowMs } = parts;
  let attempt: Attempt | null = null;
  let failures = 0;
  let retryAt = -Infinity;

  function hangUp(): void {
    const socket = attempt?.socket;
    attempt = null;
    socket?.close();
  }

  function fail(failed: Attempt, refusal: ApiError | null = null): void {
    if (failed !== attempt) return;
    hangUp();
    // Being let in proves little: a refusal may follow the first message.
    if (nowMs() - (failed.readyAt ?? Infinity) > LONGEST_RETRY_MS) failures = 0;
    const longestMs = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    retryAt = nowMs() + (longestMs * (1 + parts.random())) / 2;
    listener.onDown?.(refusal);
  }

  function receive(from: Attempt, messages: LiveServerMessage[]): void {
    if (from !== attempt) return;
    from.heardAt = nowMs();
    for (const message of messages) {
      if (message.type === 'refused') {
        const { code, message: text, ...details } = message.error;
        return fail(from, new ApiError(code, text, details));
      }
      if (message.type === 'ready') {
        from.readyAt = nowMs();
        listener.onReady();
      }
    }
    listener.onBatch?.(messages);
  }

  async function connect(mine: Attempt): Promise<void> {
    const token = await parts.readToken();
    if (mine !== attempt) return;
    if (!token) return fail(mine);
    mine.socket = parts.openSocket({
      onOpen: () => mine.socket!.send({ type: 'authenticate', token }),
      onBatch: (messages) => receive(mine, messages),
      onClose: () => fail(mine),
    });
  }

  return {
    tick() {
      if (attempt) {
        const limitMs = attempt.readyAt === undefined ? HANDSHAKE_LIMIT_MS : SILENCE_LIMIT_MS;
        if (nowMs() - attempt.heardAt > limitMs) fail(attempt);
      } else if (nowMs() >= retryAt) {
        const mine = (attempt = { heardAt: nowMs() });
        connect(mine).catch(() => fail(mine));
      }
    },
    send(message) {
      if (attempt?.readyAt === undefined) return false;
      attempt.socket!.send(message);
      return true;
    },
    close() {
      hangUp();
      retryAt = Infinity;
    },
  };
}
