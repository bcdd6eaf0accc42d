import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS, type Api, type Fix, type RaceEvent } from '@orienteering/core';
import { fixAt, squareRun } from '@orienteering/core/testing';
import { expect, onTestFinished } from 'vitest';
import { createRaceEngine } from '../../../apps/mobile/src/services/race/raceEngine.ts';
import { openNodeSql } from '../../../apps/mobile/test/support/nodeSql.ts';
import { eventually } from '../../../apps/server/test/support/liveClient.ts';
import { enter, signUp, type Account } from '../../support/clients.ts';

const BACKOFF_SPEED_UP = 50;
const MOST_CHUNKS = 3000;
const PAST_LAST_CONTROL = squareRun().slice(0, 150);

/** Punches every control, then circles far from the finish for as long as a test needs. */
function fixOfSecond(second: number): Fix {
  return (
    PAST_LAST_CONTROL[second] ??
    fixAt(second, 30 * Math.sin(second / 10), 200 + 30 * Math.cos(second / 10))
  );
}

export interface BusyPhone extends Account {
  runId: string;
  /** How many of its track uploads the server has acknowledged, and how many have failed. */
  uploads: { acknowledged: number; failed: number };
  /** Taps Finish, waits for the outbox to empty by itself, and gives all that was recorded. */
  finish(): Promise<readonly Fix[]>;
}

/** The app's own recorder and outbox, racing as fast as the server takes its chunks. */
export async function startBusyPhone(url: string, event: RaceEvent): Promise<BusyPhone> {
  const account = await signUp(url);
  const runId = await enter(account, event);
  const uploads = { acknowledged: 0, failed: 0 };
  const api: Api = {
    ...account.api,
    async uploadTrack(input) {
      const reply = account.api.uploadTrack(input);
      await reply.then(
        () => uploads.acknowledged++,
        () => uploads.failed++,
      );
      return reply;
    },
  };
  let second = 0;
  const nowMs = () => second * 1000;
  const { recorder, localRuns } = createRaceEngine({
    openSql: async () => openNodeSql(),
    clocks: { wallMs: nowMs, monotonicMs: nowMs },
    serverNow: Date.now,
    newId: randomUUID,
    random: Math.random,
    currentUserId: () => account.id,
    apiOf: () => api,
    setAlarm(callback, delayMs) {
      const timer = setTimeout(callback, delayMs / BACKOFF_SPEED_UP).unref();
      return () => clearTimeout(timer);
    },
  });
  const nextFix = () => {
    const { atMs, ...place } = fixOfSecond(++second);
    return { ...place, timestamp: atMs };
  };
  const { course, map, name: title } = event;
  const switches = { voice: false, shareLive: false, simulated: false };
  await recorder.start(
    { id: runId, userId: account.id, eventId: event.id, title, course, map, ...switches },
    { fix: { ...course.start, accuracyM: 5, timestamp: 0 }, monotonicMs: 0 },
  );

  let racing = true;
  onTestFinished(() => void (racing = false));
  const isSynced = () => localRuns.get()![0]!.sync === 'synced';
  const race = (async () => {
    while (racing && uploads.acknowledged < MOST_CHUNKS) {
      if (isSynced())
        await recorder.receive(Array.from({ length: LIMITS.pointsPerChunk }, nextFix));
      await sleep(1);
    }
  })();
  const chunksToLastControl = PAST_LAST_CONTROL.length / LIMITS.pointsPerChunk;
  await eventually(() => expect(uploads.acknowledged).toBeGreaterThanOrEqual(chunksToLastControl));

  return {
    ...account,
    runId,
    uploads,
    async finish() {
      racing = false;
      await race;
      await recorder.finish();
      await eventually(() => expect(localRuns.get()).toMatchObject([{ sync: 'synced' }]));
      return recorder.get().race!.fixes;
    },
  };
}
