import { createDatabase, type Sql } from '../database/database';
import { createOutbox, type Outbox, type OutboxParts } from '../outbox/outbox';
import { createLocalRuns, type LocalRuns } from './localRuns';
import { createRecorder, type Recorder, type RecorderParts } from './recorder';

export interface RaceEngine {
  recorder: Recorder;
  outbox: Outbox;
  localRuns: LocalRuns;
}

export type Device = { openSql(): Promise<Sql> } & Omit<RecorderParts, 'database' | 'onStored'> &
  Omit<OutboxParts, 'database' | 'onProgress' | 'nowMs'>;

/** Recorder, outbox and run list over one database. Nothing here needs React or a screen. */
export function createRaceEngine(device: Device): RaceEngine {
  const database = createDatabase(device.openSql);
  const localRuns = createLocalRuns(database);
  const outbox = createOutbox({
    ...device,
    database,
    // The wall clock runs on while the phone sleeps.
    nowMs: device.clocks.wallMs,
    onProgress: localRuns.refresh,
  });
  const recorder = createRecorder({
    ...device,
    database,
    async onStored(news) {
      if (news) await localRuns.refresh();
      // Fixes drive the uploads, since timers stall in the background. No punch waits for them.
      void outbox.nudge({ queuedMore: news });
    },
  });
  return { recorder, outbox, localRuns };
}
