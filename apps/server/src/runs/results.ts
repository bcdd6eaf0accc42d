import { isPresumedAbandoned, rankRuns, standingOf, type EventSummary } from '@orienteering/core';
import type { Reader } from '../events/queries.ts';
import { RESULT_COLUMNS, toResultRecord } from './store.ts';

const KEPT_TABLES = 20;

/**
 * The finished reply. Splits are most of a large table, and go from the database to the wire as
 * the text that they were stored as.
 */
async function writeTable({ db, now }: Reader, event: EventSummary): Promise<Buffer> {
  const rows = await db
    .selectFrom('participants as p')
    .innerJoin('users', 'users.id', 'p.user_id')
    .select([...RESULT_COLUMNS, 'p.key', 'p.id', 'user_id', 'display_name', 'splits'])
    .where('event_id', '=', event.id)
    .where('status', '!=', 'registered')
    .execute();
  const at = now();
  const runs = rows
    .sort((a, b) => a.key - b.key)
    .map((row) =>
      Object.assign(standingOf(toResultRecord(row), event.closesAt, at), {
        id: row.id,
        userId: row.user_id,
        displayName: row.display_name,
        splits: row.splits,
      }),
    );
  const results = rankRuns(runs).map(
    ({ splits, ...result }) => `{"splits":${splits},${JSON.stringify(result).slice(1)}`,
  );
  return Buffer.from(`{"results":[${results.join(',')}]}`);
}

/** Differs whenever the table would, whichever process made the change. */
async function stampOf({ db, now }: Reader, event: EventSummary): Promise<string> {
  const { oldestNewsAt, ...totals } = await db
    .selectFrom('participants')
    .select(({ fn }) => [
      fn.countAll().as('runs'),
      fn.sum('key').as('keys'),
      fn.sum('revision').as('revisions'),
      fn
        .min<number | null>('last_news_at')
        .filterWhere('status', '=', 'running')
        .as('oldestNewsAt'),
    ])
    .where('event_id', '=', event.id)
    .where('status', '!=', 'registered')
    .executeTakeFirstOrThrow();
  // Silence turns a run into a dnf with no write, so from then on the time is part of the table.
  const silent = oldestNewsAt !== null && isPresumedAbandoned(event, oldestNewsAt, now());
  return JSON.stringify([totals, event.closesAt, silent && [now(), oldestNewsAt]]);
}

/** A whole event asks for its results far more often than they change. */
export function createResultTables(reader: Reader): (event: EventSummary) => Promise<Buffer> {
  const tables = new Map<string, { stamp: string; json: Buffer }>();
  return async (event) => {
    const stamp = await stampOf(reader, event);
    const kept = tables.get(event.id);
    const json = kept?.stamp === stamp ? kept.json : await writeTable(reader, event);
    // A map keeps its order of insertion, so the first table is the one least lately asked for.
    tables.delete(event.id);
    tables.set(event.id, { stamp, json });
    if (tables.size > KEPT_TABLES) tables.delete(tables.keys().next().value!);
    return json;
  };
}
