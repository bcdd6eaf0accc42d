import { unpackHexFixes, type Fix } from '@orienteering/core';
import type { PhoneDatabase, Sql } from '../database/database';
import { RaceClock, type ClockAnchor } from './raceClock';
import { Recording } from './recording';
import type { OpenRun } from './runWriter';
import type { Clocks, RecordedRun } from './types';

interface RunRow {
  key: number;
  started_at: number;
  clock_anchor: string;
  end_tap: string | null;
  setup: string;
}

/** For so long after a tap on Finish, fixes from before it may still be on their way. */
const LATE_FIXES_WITHIN_MS = 5 * 60_000;

async function readEvidence(sql: Sql, row: RunRow) {
  const chunks = await sql.getAllAsync<{ hex: string }>(
    'SELECT hex(packed) AS hex FROM chunks WHERE run_key = ? ORDER BY position',
    [row.key],
  );
  const loose = await sql.getAllAsync<Omit<Fix, 'mocked'> & { mocked: number }>(
    `SELECT at_ms AS atMs, lat, lon, accuracy_m AS accuracyM, mocked
     FROM loose_fixes WHERE run_key = ? ORDER BY at_ms`,
    [row.key],
  );
  const actions = await sql.getAllAsync<{ action: string }>(
    'SELECT action FROM actions WHERE run_key = ? ORDER BY position',
    [row.key],
  );
  const fixes = chunks.flatMap(({ hex }) => unpackHexFixes(hex));
  const chunkedFixCount = fixes.length;
  for (const { mocked, ...fix } of loose) fixes.push(mocked ? { ...fix, mocked: true } : fix);

  const run: RecordedRun = {
    setup: JSON.parse(row.setup),
    startedAt: row.started_at,
    evidence: {
      fixes,
      actions: actions.map(({ action }) => JSON.parse(action)),
      end: row.end_tap === null ? null : JSON.parse(row.end_tap),
    },
  };
  return { run, chunkedFixCount, chunkCount: chunks.length };
}

export function readRun(database: PhoneDatabase, id: string): Promise<RecordedRun | null> {
  return database.read(async (sql) => {
    const [row] = await sql.getAllAsync<RunRow>('SELECT * FROM runs WHERE id = ?', [id]);
    return row ? (await readEvidence(sql, row)).run : null;
  });
}

/** The race that a kill interrupted, if any, rebuilt by running the rules over its evidence. */
export function reopenRun(database: PhoneDatabase, clocks: Clocks): Promise<OpenRun | null> {
  return database.read(async (sql) => {
    const [row] = await sql.getAllAsync<RunRow>('SELECT * FROM runs ORDER BY key DESC LIMIT 1', []);
    if (!row) return null;
    const anchor: ClockAnchor = JSON.parse(row.clock_anchor);
    const endedAt =
      row.end_tap === null ? Infinity : anchor.wallOrigin + JSON.parse(row.end_tap).atMs;
    if (clocks.wallMs() - endedAt > LATE_FIXES_WITHIN_MS) return null;

    const { run, ...chunked } = await readEvidence(sql, row);
    const { setup, startedAt, evidence } = run;
    const recording = new Recording(setup.course, evidence);
    return {
      key: row.key,
      setup,
      startedAt,
      recording,
      clock: RaceClock.resume(clocks, anchor, recording.lastInputMs),
      stored: {
        ...chunked,
        fixCount: recording.fixes.length,
        actionCount: evidence.actions.length,
        punches: recording.state.punches,
        end: evidence.end,
        anchor,
      },
    };
  });
}
