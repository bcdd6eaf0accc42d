import type { ErrorCode } from '@orienteering/core';
import { createStore, type Observable } from '../../utils/store';
import type { PhoneDatabase } from '../database/database';
import { readRun } from './runReader';
import type { LocalRun, RecordedRun, RunDigest } from './types';

/** Every account's runs on this phone, latest first. Null until they have been looked for. */
export interface LocalRuns extends Observable<readonly LocalRun[] | null> {
  refresh(): Promise<void>;
  /** A run with all its evidence, for `judgeRun` and `findNearMisses`. */
  read(id: string): Promise<RecordedRun | null>;
  /** For account deletion: removes the user's ended runs, sent or not. */
  forgetUser(userId: string): Promise<void>;
}

interface ListRow {
  id: string;
  user_id: string;
  started_at: number;
  summary: string;
  waiting: number;
  refused_kind: string | null;
  refusal_code: ErrorCode;
  refusal_message: string;
}

const LIST_RUNS = `
  SELECT runs.id, user_id, started_at, summary,
    EXISTS (SELECT 1 FROM outbox WHERE run_key = key AND refusal_code IS NULL) AS waiting,
    refused.kind AS refused_kind, refusal_code, refusal_message
  FROM runs LEFT JOIN outbox AS refused ON refused.id =
    (SELECT min(id) FROM outbox WHERE run_key = key AND refusal_code IS NOT NULL)
  ORDER BY key DESC`;

function syncOf({ eventId }: RunDigest, row: ListRow): LocalRun['sync'] {
  if (!eventId) return 'phoneOnly';
  if (row.refused_kind === 'start') return 'refused';
  if (row.waiting) return 'pending';
  return row.refused_kind ? 'partial' : 'synced';
}

function toLocalRun(row: ListRow): LocalRun {
  const digest: RunDigest = JSON.parse(row.summary);
  return {
    ...digest,
    id: row.id,
    userId: row.user_id,
    startedAt: row.started_at,
    sync: syncOf(digest, row),
    refusal: row.refused_kind ? { code: row.refusal_code, message: row.refusal_message } : null,
  };
}

export function createLocalRuns(database: PhoneDatabase): LocalRuns {
  const store = createStore<readonly LocalRun[] | null>(null);

  async function refresh(): Promise<void> {
    try {
      const rows = await database.read((sql) => sql.getAllAsync<ListRow>(LIST_RUNS, []));
      store.set(rows.map(toLocalRun));
    } catch {
      // The recorder reports a database that cannot be opened; lists just do without it.
      store.set(store.get() ?? []);
    }
  }

  return {
    get: store.get,
    subscribe: store.subscribe,
    refresh,
    read: (id) => readRun(database, id),
    async forgetUser(userId) {
      await database.write((sql) =>
        sql.runAsync('DELETE FROM runs WHERE user_id = ? AND end_tap IS NOT NULL', [userId]),
      );
      await refresh();
    },
  };
}
