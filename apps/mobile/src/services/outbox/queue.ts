import { unpackHexFixes, type Api, type ApiError, type InputOf } from '@orienteering/core';
import type { Sql } from '../database/database';

type BodyOf<Name extends 'startRun' | 'uploadPunch' | 'finishRun'> = Omit<
  InputOf<Name>['body'],
  'recordingId'
>;

/** `position` tells a run's uploads of one kind apart. A chunk's body is the stored chunk. */
export type Upload = { position: number } & (
  | { kind: 'start'; body: BodyOf<'startRun'> }
  | { kind: 'punch'; body: BodyOf<'uploadPunch'> }
  | { kind: 'finish' | 'quit'; body: BodyOf<'finishRun'> }
  | { kind: 'chunk'; body?: undefined }
);

export interface QueuedUpload {
  id: number;
  kind: Upload['kind'];
  position: number;
  body: string | null;
  /** Empty unless it is a chunk. */
  hex: string;
  runId: string;
  recordingId: string;
}

const CALLS = {
  start: 'startRun',
  punch: 'uploadPunch',
  finish: 'finishRun',
  quit: 'quitRun',
  chunk: 'uploadTrack',
} as const;

/** Replaces an unsent upload of the same kind and position. */
export async function enqueue(sql: Sql, runKey: number, upload: Upload): Promise<void> {
  await sql.runAsync(
    'INSERT OR REPLACE INTO outbox (run_key, kind, position, body) VALUES (?, ?, ?, ?)',
    [runKey, upload.kind, upload.position, upload.body ? JSON.stringify(upload.body) : null],
  );
}

// Nothing of a run goes before its start, and track goes last. An upload that the server has
// failed on three times lets the others past, so that it cannot hold them up for ever.
const NEXT_UPLOAD = `
  SELECT next.*, hex(packed) AS hex FROM (
    SELECT outbox.id, run_key, kind, position, body, runs.id AS runId, recording_id AS recordingId
    FROM outbox JOIN runs ON key = run_key
    WHERE user_id = ? AND refusal_code IS NULL AND (kind = 'start' OR NOT EXISTS (
      SELECT 1 FROM outbox AS other WHERE other.run_key = key AND other.kind = 'start'))
    ORDER BY server_faults / 3, kind = 'chunk', outbox.id LIMIT 1
  ) AS next
  LEFT JOIN chunks ON kind = 'chunk' AND chunks.run_key = next.run_key
    AND chunks.position = next.position`;

export async function nextUpload(sql: Sql, userId: string): Promise<QueuedUpload | undefined> {
  return (await sql.getAllAsync<QueuedUpload>(NEXT_UPLOAD, [userId]))[0];
}

export function send(api: Api, upload: QueuedUpload): Promise<unknown> {
  const { kind, position, hex, runId, recordingId } = upload;
  const body = hex ? { index: position, points: unpackHexFixes(hex) } : JSON.parse(upload.body!);
  return api[CALLS[kind]]({ params: { id: runId }, body: { ...body, recordingId } });
}

export function clear(sql: Sql, { id }: QueuedUpload): Promise<unknown> {
  return sql.runAsync('DELETE FROM outbox WHERE id = ?', [id]);
}

export function countServerFault(sql: Sql, { id }: QueuedUpload): Promise<unknown> {
  return sql.runAsync('UPDATE outbox SET server_faults = server_faults + 1 WHERE id = ?', [id]);
}

export function setAside(sql: Sql, { id }: QueuedUpload, refusal: ApiError): Promise<unknown> {
  return sql.runAsync('UPDATE outbox SET refusal_code = ?, refusal_message = ? WHERE id = ?', [
    refusal.code,
    refusal.message,
    id,
  ]);
}

export function takeBack(sql: Sql, runId: string): Promise<unknown> {
  return sql.runAsync(
    `UPDATE outbox SET refusal_code = NULL, refusal_message = NULL
     WHERE run_key = (SELECT key FROM runs WHERE id = ?)`,
    [runId],
  );
}
