import {
  ACKNOWLEDGED,
  notFound,
  recordEnd,
  recordPunch,
  recordStart,
  recordVerdict,
  requireRecording,
  routes,
} from '@orienteering/core';
import type { RunRecord, StartWindow } from '@orienteering/core';
import { precompile } from '../db/precompile.ts';
import type { Db } from '../db/tables.ts';
import { shareCommits, transact } from '../db/transact.ts';
import { mount, type Area } from '../http/mount.ts';
import { saveChunk } from './saveChunk.ts';
import { loadSnapshot } from './snapshots.ts';
import { loadRun, lockRun, saveRun, type StoredRun } from './store.ts';
import { hasWholeTrack, loadFixes } from './track.ts';

const CHUNK_BYTES = 64 * 1024;
/** Room for the most scans that one race may report. */
const END_BYTES = 2 * 1024 * 1024;

type Upload = (tx: Db) => Promise<void>;

/** Takes the run's lock, and reads only what a chunk needs. */
const noteNews = precompile((tx, now: number, id: string, userId: string) =>
  tx
    .updateTable('participants')
    .set({ last_news_at: now })
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .returning(['key', 'recording_id', 'provisional']),
);

async function judgeIfWhole(tx: Db, run: StoredRun): Promise<void> {
  if (!run.provisional || !(await hasWholeTrack(tx, run))) return;
  const course = await loadSnapshot(tx, run.snapshotId);
  await saveRun(tx, { ...run, ...recordVerdict(course, run, await loadFixes(tx, run)) });
}

/** Locked, so that a start cannot slip past an owner who is widening the window. */
async function lockWindowOf(tx: Db, userId: string, runId: string): Promise<StartWindow | null> {
  const eventId = tx
    .selectFrom('participants')
    .select('event_id')
    .where('id', '=', runId)
    .where('user_id', '=', userId);
  const window = await tx
    .updateTable('events')
    .set((eb) => ({ opens_at: eb.ref('opens_at') }))
    .where('id', '=', eventId)
    .returning(['opens_at as opensAt', 'closes_at as closesAt'])
    .executeTakeFirst();
  return window ?? null;
}

/** Each upload holds the run's lock, so whichever piece comes last sees all the others. */
export const serveUploads: Area = (app, { db, now, settings }) => {
  // PostgreSQL shares out its waits for the disk by itself.
  const commit = settings.databaseUrl ? (work: Upload) => transact(db, work) : shareCommits(db);
  const acknowledge = async (work: Upload) => {
    await commit(work);
    return ACKNOWLEDGED;
  };

  const saveNews = async (tx: Db, before: StoredRun, after: RunRecord) => {
    const run = { ...before, ...after, lastNewsAt: now() };
    await saveRun(tx, run);
    return run;
  };

  mount(app, routes.startRun, ({ caller, params, body }) =>
    acknowledge(async (tx) => {
      const window = await lockWindowOf(tx, caller.id, params.id);
      const run = await lockRun(tx, caller.id, params.id);
      await saveNews(tx, run, recordStart(run, body, window, now()));
    }),
  );

  mount(app, routes.uploadPunch, ({ caller, params, body }) =>
    acknowledge(async (tx) => {
      const run = await lockRun(tx, caller.id, params.id);
      await saveNews(tx, run, recordPunch(await loadSnapshot(tx, run.snapshotId), run, body));
    }),
  );

  mount(
    app,
    routes.uploadTrack,
    ({ caller, params, body }) =>
      acknowledge(async (tx) => {
        const run = await noteNews(tx, now(), params.id, caller.id);
        if (!run) throw notFound('run');
        requireRecording(run.recording_id, body.recordingId);
        await saveChunk(tx, run.key, body.index, body.points);
        if (run.provisional) await judgeIfWhole(tx, await loadRun(tx, params.id));
      }),
    { bodyLimit: CHUNK_BYTES },
  );

  for (const kind of ['finish', 'quit'] as const) {
    mount(
      app,
      routes[`${kind}Run`],
      ({ caller, params, body }) =>
        acknowledge(async (tx) => {
          const run = await lockRun(tx, caller.id, params.id);
          const ended = recordEnd(await loadSnapshot(tx, run.snapshotId), run, kind, body);
          await judgeIfWhole(tx, await saveNews(tx, run, ended));
        }),
      { bodyLimit: END_BYTES },
    );
  }
};
