import { randomUUID } from 'node:crypto';
import { LIMITS, type Api, type Fix } from '@orienteering/core';
import { createHttpApi } from '../../apps/mobile/src/services/api/httpApi.ts';

export interface Account {
  id: string;
  email: string;
  token: string;
  api: Api;
}

export function apiAt(baseUrl: string, token: string | null = null): Api {
  return createHttpApi({ baseUrl, token });
}

export async function signUp(baseUrl: string, displayName = 'Test runner'): Promise<Account> {
  const email = `${randomUUID()}@example.test`;
  const body = { email, displayName, password: 'a long password' };
  const { token, user } = await apiAt(baseUrl).signUp({ body });
  return { id: user.id, email, token, api: apiAt(baseUrl, token) };
}

/** Gives the run's id. */
export async function enter(
  { api }: { api: Api },
  { id, code }: { id: string; code: string },
): Promise<string> {
  return (await api.register({ params: { id }, body: { code } })).myRun!.id;
}

export function chunksOf(fixes: readonly Fix[]): Fix[][] {
  const size = LIMITS.pointsPerChunk;
  return Array.from({ length: Math.ceil(fixes.length / size) }, (_, index) =>
    fixes.slice(index * size, (index + 1) * size),
  );
}

/** A whole run that has just ended: its start, its track and its finish. */
export async function uploadRun(
  { api }: { api: Api },
  id: string,
  fixes: readonly Fix[],
): Promise<void> {
  const params = { id };
  const recordingId = randomUUID();
  const endedAtMs = fixes.at(-1)!.atMs;
  const chunks = chunksOf(fixes);
  await api.startRun({ params, body: { recordingId, startedAt: Date.now() - endedAtMs } });
  for (const [index, points] of chunks.entries()) {
    await api.uploadTrack({ params, body: { recordingId, index, points } });
  }
  const end = { endedAtMs, finishMs: endedAtMs, chunkCount: chunks.length, actions: [] };
  await api.finishRun({ params, body: { recordingId, ...end } });
}
