import { randomUUID } from 'node:crypto';
import { notFound, rankRuns, REGISTERED_RUN, standingOf, tableSplits } from '@orienteering/core';
import type { ResultRecord, RunRecord } from '@orienteering/core';
import type { Selectable } from 'kysely';
import { toFlag, type Db, type Tables } from '../db/tables.ts';

type RunRow = Selectable<Tables['participants']>;

export interface StoredRun extends RunRecord {
  key: number;
  id: string;
  userId: string;
  eventId: string | null;
  eventName: string;
  snapshotId: string;
}

/** All that a result needs, without the long columns. */
export const RESULT_COLUMNS = [
  'status',
  'started_at',
  'last_news_at',
  'outside_window',
  'provisional',
  'elapsed_s',
  'points',
  'finish_ms',
  'notes',
  'grants',
] as const;

export function toResultRecord(row: Pick<RunRow, (typeof RESULT_COLUMNS)[number]>): ResultRecord {
  return {
    status: row.status,
    startedAt: row.started_at,
    lastNewsAt: row.last_news_at,
    outsideWindow: row.outside_window === 1,
    provisional: row.provisional === 1,
    elapsedS: row.elapsed_s,
    points: row.points,
    finishMs: row.finish_ms,
    notes: JSON.parse(row.notes),
    grants: JSON.parse(row.grants),
  };
}

function toStoredRun(row: RunRow): StoredRun {
  return {
    ...toResultRecord(row),
    key: row.key,
    id: row.id,
    userId: row.user_id,
    eventId: row.event_id,
    eventName: row.event_name,
    snapshotId: row.snapshot_id,
    recordingId: row.recording_id,
    reviewRequested: row.review_requested === 1,
    punches: JSON.parse(row.punches),
    ending: row.ending && JSON.parse(row.ending),
  };
}

/** One point outweighs the longest race. */
const SECONDS_PER_POINT = 1_000_000;

/** The table's order as one number, so that an index can count the runs that did better. */
function rankKeyOf(run: RunRecord): number | null {
  const [alone] = rankRuns([standingOf(run, null, run.lastNewsAt)]);
  return alone!.rank === null ? null : run.elapsedS! - (run.points ?? 0) * SECONDS_PER_POINT;
}

function toColumns(run: RunRecord) {
  return {
    status: run.status,
    recording_id: run.recordingId,
    started_at: run.startedAt,
    last_news_at: run.lastNewsAt,
    outside_window: toFlag(run.outsideWindow),
    provisional: toFlag(run.provisional),
    review_requested: toFlag(run.reviewRequested),
    elapsed_s: run.elapsedS,
    points: run.points,
    finish_ms: run.finishMs,
    rank_key: rankKeyOf(run),
    punch_count: run.punches.length,
    notes: JSON.stringify(run.notes),
    grants: JSON.stringify(run.grants),
    splits: JSON.stringify(tableSplits(run.punches)),
    punches: JSON.stringify(run.punches),
    ending: run.ending && JSON.stringify(run.ending),
  };
}

export async function insertRun(
  tx: Db,
  userId: string,
  event: { id: string; name: string },
  snapshotId: string,
): Promise<void> {
  await tx
    .insertInto('participants')
    .values({
      ...toColumns(REGISTERED_RUN),
      id: randomUUID(),
      user_id: userId,
      event_id: event.id,
      event_name: event.name,
      snapshot_id: snapshotId,
    })
    .execute();
}

function reviseRuns(tx: Db) {
  return tx.updateTable('participants').set((eb) => ({ revision: eb('revision', '+', 1) }));
}

export async function saveRun(tx: Db, run: RunRecord & { key: number }): Promise<void> {
  await reviseRuns(tx).set(toColumns(run)).where('key', '=', run.key).execute();
}

/** A runner's name is part of each of their results. */
export async function reviseRunsOf(tx: Db, userId: string): Promise<void> {
  await reviseRuns(tx).where('user_id', '=', userId).execute();
}

/** Anyone's run: the caller decides who may see it. */
export async function loadRun(db: Db, id: string): Promise<StoredRun> {
  const row = await db
    .selectFrom('participants')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('run'));
  return toStoredRun(row);
}

export async function loadOwnRun(db: Db, userId: string, id: string): Promise<StoredRun> {
  const run = await loadRun(db, id);
  if (run.userId !== userId) throw notFound('run');
  return run;
}

/** Holds that user's run until the transaction ends, so that changes to it take turns. */
export async function lockRun(tx: Db, userId: string, id: string): Promise<StoredRun> {
  const row = await tx
    .updateTable('participants')
    .set((eb) => ({ last_news_at: eb.ref('last_news_at') }))
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('run'));
  return toStoredRun(row);
}
