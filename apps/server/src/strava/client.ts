import { ApiError } from '@orienteering/core';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { callService, serviceFailed, type ServiceReply } from '../http/outbound.ts';
import { withinAllowance } from './allowance.ts';
import type { StravaSettings } from './settings.ts';

/** A refusal of the user's grant, as against one of our own client id or secret. */
const REVOKED = /"field":\s*"(access_token|refresh_token|activity:write_permission)"/;
const DUPLICATE = /duplicate of (?:activity |<a href=['"][^'"]*\/activities\/)(\d+)/;
/** It comes with neither an error nor an activity. */
const DELETED = 'The created activity has been deleted.';

export const tokensSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_at: z.number(),
});
export type Tokens = z.infer<typeof tokensSchema>;

const uploadSchema = z.object({
  id_str: z.string().regex(/^\d+$/),
  error: z.string().nullish(),
  status: z.string().optional(),
});

export interface UploadState {
  uploadId: string;
  activityId: string | null;
  failed: boolean;
}

export function stravaSettings({ settings }: Context): StravaSettings {
  if (settings.strava) return settings.strava;
  throw new ApiError('not_configured', 'Strava is not set up on this server.');
}

export function unlinked(): ApiError {
  return new ApiError('strava_unlinked', 'Connect to Strava first.');
}

async function call(context: Context, url: string, request: RequestInit): Promise<ServiceReply> {
  const reply = await withinAllowance(context, () => callService('Strava', url, request));
  if ([400, 401].includes(reply.status) && REVOKED.test(reply.text)) throw unlinked();
  return reply;
}

function requestTokens(context: Context, grant: Record<string, string>): Promise<ServiceReply> {
  const { STRAVA_OAUTH_URL, STRAVA_CLIENT_ID, STRAVA_CLIENT_SECRET } = stravaSettings(context);
  const client = { client_id: STRAVA_CLIENT_ID, client_secret: STRAVA_CLIENT_SECRET };
  const body = new URLSearchParams({ ...client, ...grant });
  return call(context, `${STRAVA_OAUTH_URL}/token`, { method: 'POST', body });
}

export async function exchangeCode(
  context: Context,
  code: string,
): Promise<{ tokens: Tokens; athleteId: string }> {
  const reply = await requestTokens(context, { grant_type: 'authorization_code', code });
  if (reply.status === 400) throw new ApiError('bad_link', 'Strava refused. Connect again.');
  const { athlete } = reply.read(z.object({ athlete: z.object({ id: z.number() }) }));
  return { tokens: reply.read(tokensSchema), athleteId: String(athlete.id) };
}

export async function refreshTokens(context: Context, { refresh_token }: Tokens): Promise<Tokens> {
  const reply = await requestTokens(context, { grant_type: 'refresh_token', refresh_token });
  return reply.read(tokensSchema);
}

export async function revokeTokens(context: Context, { refresh_token }: Tokens): Promise<void> {
  const { STRAVA_OAUTH_URL, STRAVA_CLIENT_ID, STRAVA_CLIENT_SECRET } = stravaSettings(context);
  const { status } = await callService('Strava', `${STRAVA_OAUTH_URL}/revoke`, {
    method: 'POST',
    headers: { authorization: `Basic ${btoa(`${STRAVA_CLIENT_ID}:${STRAVA_CLIENT_SECRET}`)}` },
    body: new URLSearchParams({ token: refresh_token }),
  });
  // Any other refusal is of a token that already opens nothing.
  if (status === 429 || status >= 500) throw serviceFailed('Strava');
}

function readUpload(reply: ServiceReply): UploadState {
  // A file that fails Strava's first checks, as a duplicate may, is described in a 400.
  const { id_str, error, status } = reply.read(uploadSchema, 400);
  // Read from the text, because `JSON.parse` would round a 64-bit id.
  const [, activityId = null] =
    /"activity_id":\s*(\d+)/.exec(reply.text) ?? DUPLICATE.exec(error ?? '') ?? [];
  return { uploadId: id_str, activityId, failed: !activityId && (!!error || status === DELETED) };
}

export async function beginUpload(
  context: Context,
  accessToken: string,
  run: { id: string; name: string; gpx: string },
): Promise<UploadState> {
  const body = new FormData();
  body.set('file', new Blob([run.gpx], { type: 'application/gpx+xml' }), `${run.id}.gpx`);
  body.set('data_type', 'gpx');
  body.set('sport_type', 'Run');
  body.set('name', run.name);
  body.set('external_id', run.id);
  const headers = { authorization: `Bearer ${accessToken}` };
  const url = `${stravaSettings(context).STRAVA_API_URL}/uploads`;
  return readUpload(await call(context, url, { method: 'POST', headers, body }));
}

/** Null when Strava knows no such upload, as after connecting another athlete. */
export async function checkUpload(
  context: Context,
  accessToken: string,
  uploadId: string,
): Promise<UploadState | null> {
  const url = `${stravaSettings(context).STRAVA_API_URL}/uploads/${uploadId}`;
  const reply = await call(context, url, { headers: { authorization: `Bearer ${accessToken}` } });
  return reply.status === 404 ? null : readUpload(reply);
}
