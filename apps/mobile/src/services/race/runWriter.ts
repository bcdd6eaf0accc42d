import { hashQrSecret, LIMITS, outcomeOf, packFixes, parseControlQr } from '@orienteering/core';
import type { EndTap, Fix, Punch, RaceState } from '@orienteering/core';
import type { PhoneDatabase, Sql } from '../database/database';
import { enqueue, type Upload } from '../outbox/queue';
import type { ClockAnchor, RaceClock } from './raceClock';
import type { Recording } from './recording';
import type { RunDigest, RunSetup } from './types';

export interface OpenRun {
  key: number;
  setup: RunSetup;
  startedAt: number;
  clock: RaceClock;
  recording: Recording;
  stored: StoredSoFar;
}

/** How much of a recording is on disk. The next write is the difference. */
export interface StoredSoFar {
  fixCount: number;
  chunkedFixCount: number;
  chunkCount: number;
  actionCount: number;
  punches: readonly Punch[];
  end: EndTap | null;
  anchor: ClockAnchor;
}

function digestOf({ eventId, title, course }: RunSetup, state: RaceState): string {
  const { punches, ...outcome } = outcomeOf(course, state);
  return JSON.stringify({
    ...outcome,
    eventId,
    title,
    courseType: course.type,
    controlCount: course.controls.length,
    punchCount: punches.length,
  } satisfies RunDigest);
}

export async function insertRun(
  database: PhoneDatabase,
  run: Omit<OpenRun, 'key' | 'stored'>,
  recordingId: string,
): Promise<OpenRun> {
  const { setup, startedAt, recording } = run;
  const { anchor } = run.clock;
  let key = 0;
  await database.write(async (sql) => {
    const [row] = await sql.getAllAsync<{ key: number }>(
      `INSERT INTO runs (id, user_id, recording_id, started_at, clock_anchor, summary, setup)
       VALUES (?, ?, ?, ?, ?, ?, ?) RETURNING key`,
      [
        setup.id,
        setup.userId,
        recordingId,
        startedAt,
        JSON.stringify(anchor),
        digestOf(setup, recording.state),
        JSON.stringify(setup),
      ],
    );
    key = row!.key;
    if (setup.eventId) await enqueue(sql, key, { kind: 'start', position: 0, body: { startedAt } });
  });
  const counts = { fixCount: 0, chunkedFixCount: 0, chunkCount: 0, actionCount: 0 };
  return {
    ...run,
    key,
    stored: { ...counts, punches: recording.state.punches, end: null, anchor },
  };
}

/** Fifty fixes make a chunk; once the race has ended, so do the last few. */
function cutChunks({ recording, stored }: OpenRun): Fix[][] {
  const { fixes, end } = recording;
  const size = LIMITS.pointsPerChunk;
  const chunks: Fix[][] = [];
  for (let from = stored.chunkedFixCount; fixes.length - from >= (end ? 1 : size); from += size) {
    chunks.push(fixes.slice(from, from + size));
  }
  return chunks;
}

function scanBehind({ actions }: Recording, atMs: number, qrHash: string): string | undefined {
  return actions
    .flatMap((action) => (action.kind === 'scan' && action.atMs === atMs ? [action.text] : []))
    .find((text) => hashQrSecret(parseControlQr(text)!.secret) === qrHash);
}

function punchUploads({ setup, recording, stored }: OpenRun): Upload[] {
  if (recording.state.punches === stored.punches) return [];
  const queued = new Set(stored.punches.map(({ seq }) => seq));
  return recording.state.punches
    .filter(({ seq }) => !queued.has(seq))
    .map(({ seq, atMs, method, distanceM }) => {
      const control = setup.course.controls[seq - 1]!;
      const scan = method === 'qr' ? scanBehind(recording, atMs, control.qrHash) : undefined;
      return {
        kind: 'punch',
        position: seq,
        body: { controlId: control.id, atMs, distanceM, method: scan ? 'qr' : 'gps', qrText: scan },
      };
    });
}

function endUpload({ state, actions }: Recording, end: EndTap, chunkCount: number): Upload {
  const finishMs = state.end?.finishMs ?? null;
  const body = { endedAtMs: end.atMs, finishMs, chunkCount, actions: [...actions] };
  return { kind: end.kind, position: 0, body };
}

async function writeTrack(
  sql: Sql,
  { key, stored }: OpenRun,
  chunks: Fix[][],
  loose: Fix[],
): Promise<void> {
  for (const [index, chunk] of chunks.entries()) {
    const position = stored.chunkCount + index;
    await sql.runAsync('INSERT INTO chunks VALUES (?, ?, ?)', [key, position, packFixes(chunk)]);
  }
  if (chunks.length > 0) await sql.runAsync('DELETE FROM loose_fixes WHERE run_key = ?', [key]);
  for (const { atMs, lat, lon, accuracyM, mocked } of loose) {
    const values = [key, atMs, lat, lon, accuracyM, mocked ? 1 : 0];
    await sql.runAsync('INSERT INTO loose_fixes VALUES (?, ?, ?, ?, ?, ?)', values);
  }
}

/**
 * Writes whatever is new, with its uploads, in one transaction. If that fails, nothing counts as
 * stored, so the next call carries it too. Resolves to whether lists or the outbox have news.
 */
export async function writeNews(database: PhoneDatabase, run: OpenRun): Promise<boolean> {
  // All is read before the first await, since the recording moves on while the write waits.
  const { key, setup, recording, stored } = run;
  const { fixes, state, end } = recording;
  const { anchor } = run.clock;
  const chunks = cutChunks(run);
  const next: StoredSoFar = {
    fixCount: fixes.length,
    chunkedFixCount: chunks.reduce((sum, { length }) => sum + length, stored.chunkedFixCount),
    chunkCount: stored.chunkCount + chunks.length,
    actionCount: recording.actions.length,
    punches: state.punches,
    end,
    anchor,
  };
  const loose = fixes.slice(Math.max(stored.fixCount, next.chunkedFixCount));
  const actions = recording.actions.slice(stored.actionCount);
  const uploads = [
    ...punchUploads(run),
    ...chunks.map((_, index): Upload => ({ kind: 'chunk', position: stored.chunkCount + index })),
  ];
  if (end && (!stored.end || chunks.length > 0))
    uploads.push(endUpload(recording, end, next.chunkCount));
  const rowChanged = uploads.some(({ kind }) => kind !== 'chunk') || anchor !== stored.anchor;
  if (!rowChanged && uploads.length + loose.length + actions.length === 0) return false;

  await database.write(async (sql) => {
    await writeTrack(sql, run, chunks, loose);
    for (const [index, action] of actions.entries()) {
      const values = [key, stored.actionCount + index, JSON.stringify(action)];
      await sql.runAsync('INSERT INTO actions VALUES (?, ?, ?)', values);
    }
    if (setup.eventId) for (const upload of uploads) await enqueue(sql, key, upload);
    if (rowChanged) {
      await sql.runAsync(
        'UPDATE runs SET clock_anchor = ?, end_tap = ?, summary = ? WHERE key = ?',
        [JSON.stringify(anchor), end && JSON.stringify(end), digestOf(setup, state), key],
      );
    }
  });
  run.stored = next;
  return uploads.length > 0;
}
