import { rankRuns, shownStatus, standingOf } from '@orienteering/core';
import type { EventSummary, Standing } from '@orienteering/core';
import type { Reader } from '../events/queries.ts';
import { RESULT_COLUMNS, toResultRecord } from './store.ts';

const KEPT_TABLES = 20;

interface Line {
  revision: number;
  standing: Standing;
  /** The result's JSON, left open for its rank. */
  text: string;
}

interface Table {
  lines: Map<number, Line>;
  json: Buffer;
}

/** Splits are most of a line, and go from the database to the wire as the text they are stored as. */
async function readLines(
  { db, now }: Reader,
  event: EventSummary,
  keys: number[],
): Promise<[number, Line][]> {
  if (keys.length === 0) return [];
  const rows = await db
    .selectFrom('participants as p')
    .innerJoin('users', 'users.id', 'p.user_id')
    .select([...RESULT_COLUMNS, 'p.key', 'revision', 'p.id', 'user_id', 'display_name', 'splits'])
    .where('p.key', 'in', keys)
    .execute();
  return rows.map((row) => {
    const standing = standingOf(toResultRecord(row), event.closesAt, now());
    const result = { id: row.id, userId: row.user_id, displayName: row.display_name, ...standing };
    const text = `${JSON.stringify(result).slice(0, -1)},"splits":${row.splits},"rank":`;
    return [row.key, { revision: row.revision, standing, text }];
  });
}

/** Asks the database which runs have changed, so it is right whichever process changed them. */
async function updateTable(reader: Reader, event: EventSummary, kept?: Table): Promise<Table> {
  const runs = await reader.db
    .selectFrom('participants')
    .select(['key', 'revision', 'status', 'last_news_at as lastNewsAt'])
    .where('event_id', '=', event.id)
    .where('status', '!=', 'registered')
    .execute();
  const now = reader.now();
  const lines: Table['lines'] = new Map();
  const staleKeys: number[] = [];
  for (const run of runs) {
    const line = kept?.lines.get(run.key);
    // Silence turns a run into a dnf with no write.
    const isCurrent =
      line?.revision === run.revision &&
      line.standing.status === shownStatus(run, event.closesAt, now);
    if (isCurrent) lines.set(run.key, line);
    else staleKeys.push(run.key);
  }
  if (staleKeys.length === 0 && lines.size === kept?.lines.size) return kept;

  for (const [key, line] of await readLines(reader, event, staleKeys)) lines.set(key, line);
  const inEntryOrder = [...lines].sort(([a], [b]) => a - b);
  const ranked = rankRuns(inEntryOrder.map(([, { standing, text }]) => ({ text, ...standing })));
  const results = ranked.map(({ text, rank }) => `${text}${rank}}`);
  return { lines, json: Buffer.from(`{"results":[${results.join(',')}]}`) };
}

/** During a race each punch changes the table, but only by a line, so the others are kept. */
export function createResultTables(reader: Reader): (event: EventSummary) => Promise<Buffer> {
  const tables = new Map<string, Table>();
  return async (event) => {
    const table = await updateTable(reader, event, tables.get(event.id));
    // A map keeps its order of insertion, so the first table is the one least lately asked for.
    tables.delete(event.id);
    tables.set(event.id, table);
    if (tables.size > KEPT_TABLES) tables.delete(tables.keys().next().value!);
    return table.json;
  };
}
