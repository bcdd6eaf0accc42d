import { createHash } from 'node:crypto';
import { ApiError, STRAVA_RETURN_CHANNEL, STRAVA_RETURN_LINK } from '@orienteering/core';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { digestOf, randomSecret } from '../random.ts';
import { stravaSettings } from './client.ts';

const SCOPE = 'activity:write';
const STATE_LIFE_MS = 15 * 60_000;

const RELAY = `new BroadcastChannel('${STRAVA_RETURN_CHANNEL}').postMessage(location.search); close();`;
const RELAY_POLICY = `default-src 'none'; frame-ancestors 'none'; script-src 'sha256-${createHash('sha256').update(RELAY).digest('base64')}'`;
const RELAY_PAGE = `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">
<title>GPS Orienteering</title><p>Close this window to go back to GPS Orienteering.</p>
<script>${RELAY}</script></html>`;

export async function beginConsent(
  context: Context,
  userId: string,
  client: 'phone' | 'browser',
): Promise<string> {
  const { STRAVA_OAUTH_URL, STRAVA_CLIENT_ID } = stravaSettings(context);
  const state = randomSecret();
  const row = { hash: digestOf(state), expires_at: context.now() + STATE_LIFE_MS };
  await context.db
    .insertInto('strava_states')
    .values({ user_id: userId, ...row })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(row))
    .execute();
  const query = new URLSearchParams({
    client_id: STRAVA_CLIENT_ID,
    redirect_uri: `${context.settings.publicUrl}/strava/return/${client}`,
    response_type: 'code',
    // Someone who once unticked the scope has to be asked again.
    approval_prompt: 'force',
    scope: SCOPE,
    state,
  });
  return `${STRAVA_OAUTH_URL}${client === 'phone' ? '/mobile' : ''}/authorize?${query}`;
}

export async function acceptConsent(
  context: Context,
  userId: string,
  { state, scope }: { state: string; scope: string },
): Promise<void> {
  await context.db
    .deleteFrom('strava_states')
    .where('user_id', '=', userId)
    .where('hash', '=', digestOf(state))
    .where('expires_at', '>', context.now())
    .returning('user_id')
    .executeTakeFirstOrThrow(() => new ApiError('bad_link', 'That took too long. Connect again.'));
  if (!scope.split(/[ ,]/).includes(SCOPE)) {
    throw new ApiError('forbidden', 'Connect again, and leave the box for uploading ticked.');
  }
}

/**
 * These only hand Strava's answer to the app, which sends it on with its token. Linking here would
 * let someone pass their consent page to a victim, and so get hold of the victim's Strava.
 */
export function serveReturns(app: FastifyInstance): void {
  const options = { config: { public: true }, schema: { hide: true } };
  app.get('/strava/return/phone', options, ({ query }, reply) =>
    reply
      .header('cache-control', 'no-store')
      .redirect(`${STRAVA_RETURN_LINK}?${new URLSearchParams(query as Record<string, string>)}`),
  );
  app.get('/strava/return/browser', options, (_, reply) =>
    reply
      .headers({ 'cache-control': 'no-store', 'content-security-policy': RELAY_POLICY })
      .type('text/html; charset=utf-8')
      .send(RELAY_PAGE),
  );
}
