import { LIVE_INTERVAL_MS, type Fix } from '@orienteering/core';
import type { Recorder } from '../race/recorder';
import { createLiveLink, type LinkParts, type LiveLink } from './link';

export interface SenderParts extends Omit<LinkParts, 'readToken'> {
  recorder: Pick<Recorder, 'get' | 'subscribe' | 'nowMs'>;
  tokenOf(userId: string): Promise<string | null>;
  serverNow(): number;
}

const TICK_MS = 1000;
/** Fixes come about a second apart, and one that is a shade early must not cost a whole second. */
const EARLY_MS = 250;

/**
 * Shares the position in any race whose runner has agreed to it. Only the latest position is worth
 * sending; the track waits in the outbox. Returns the undoing.
 */
export function shareRaces({ recorder, tokenOf, serverNow, ...parts }: SenderParts): () => void {
  let sharing: { runId: string; link: LiveLink; timer: ReturnType<typeof setInterval> } | null =
    null;
  let sent: { fix: Fix; at: number } | null = null;

  function sendPosition(): void {
    const { race } = recorder.get();
    const fix = race?.state.lastFix;
    if (!sharing || !fix || race.setup.id !== sharing.runId) return;
    const wasSent = sharing.link.send({
      type: 'position',
      participantId: sharing.runId,
      lat: fix.lat,
      lon: fix.lon,
      at: Math.round(serverNow() - Math.max(0, recorder.nowMs() - fix.atMs)),
      lastSeq: race.state.punches.at(-1)?.seq ?? 0,
    });
    if (wasSent) sent = { fix, at: parts.nowMs() };
  }

  function stop(): void {
    clearInterval(sharing?.timer);
    sharing?.link.close();
    [sharing, sent] = [null, null];
  }

  function step(): void {
    const { race } = recorder.get();
    const shared = race?.setup.shareLive && race.setup.eventId && !race.state.end ? race : null;
    if (sharing?.runId !== shared?.setup.id) stop();
    if (!shared) return;

    const { id: runId, userId } = shared.setup;
    sharing ??= {
      runId,
      link: createLiveLink(
        { ...parts, readToken: () => tokenOf(userId) },
        { onReady: sendPosition },
      ),
      // Fixes drive this in the background. The timer is for a browser, which reports only changes.
      timer: setInterval(step, TICK_MS),
    };
    sharing.link.tick();
    const isDue = !sent || parts.nowMs() - sent.at >= LIVE_INTERVAL_MS - EARLY_MS;
    if (isDue && shared.state.lastFix !== sent?.fix) sendPosition();
  }

  const unsubscribe = recorder.subscribe(step);
  step();
  return () => {
    unsubscribe();
    stop();
  };
}
