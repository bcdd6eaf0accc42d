import { createHash } from 'node:crypto';
import { ApiError, isApiError } from '@orienteering/core';
import { EncryptJWT, jwtDecrypt } from 'jose';
import type { Context } from '../context.ts';
import { OUTBOUND_TIMEOUT_MS } from '../http/outbound.ts';
import { exchangeCode, refreshTokens, revokeTokens, stravaSettings } from './client.ts';
import { tokensSchema, unlinked, type Tokens } from './client.ts';

/** Longer than any holder's calls can take, and all that a killed process can block. */
const HOLD_MS = 5 * OUTBOUND_TIMEOUT_MS;
const REFRESH_MARGIN_MS = 5 * 60_000;

function keyOf(context: Context): Uint8Array {
  return createHash('sha256').update(stravaSettings(context).STRAVA_TOKEN_KEY).digest();
}

function seal(context: Context, userId: string, tokens: Tokens): Promise<string> {
  return new EncryptJWT(tokens)
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setSubject(userId)
    .encrypt(keyOf(context));
}

/** Tokens sealed under an earlier key are as good as revoked. */
async function unseal(context: Context, userId: string, sealed: string): Promise<Tokens> {
  const { payload } = await jwtDecrypt(sealed, keyOf(context), { subject: userId }).catch(() => {
    throw unlinked();
  });
  return tokensSchema.parse(payload);
}

export async function createLink(context: Context, userId: string, code: string): Promise<void> {
  const { tokens, athleteId } = await exchangeCode(context, code);
  const link = {
    athlete_id: athleteId,
    tokens: await seal(context, userId, tokens),
    held_until: 0,
  };
  await context.db
    .insertInto('strava_links')
    .values({ user_id: userId, ...link })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(link))
    .execute();
}

interface HeldLink {
  tokens: Tokens;
  save(tokens: Tokens): Promise<void>;
}

/**
 * A refresh kills the token before it, so one request at a time holds a user's link, whichever
 * process it is in. Gives null when another has it. A link that turns out revoked is forgotten.
 */
async function holdLink<Outcome>(
  context: Context,
  userId: string,
  work: (link: HeldLink) => Promise<Outcome>,
): Promise<Outcome | null> {
  const { db } = context;
  const now = context.now();
  const heldUntil = now + HOLD_MS;
  const update = db.updateTable('strava_links').where('user_id', '=', userId);
  const row = await update
    .set({ held_until: heldUntil })
    .where('held_until', '<=', now)
    .returning('tokens')
    .executeTakeFirst();
  if (!row) {
    await db
      .selectFrom('strava_links')
      .select('user_id')
      .where('user_id', '=', userId)
      .executeTakeFirstOrThrow(unlinked);
    return null;
  }

  // Connecting afresh ends the hold, and the new link must not be touched.
  const updateHeld = update.where('held_until', '=', heldUntil);
  try {
    return await work({
      tokens: await unseal(context, userId, row.tokens),
      async save(tokens) {
        await updateHeld.set({ tokens: await seal(context, userId, tokens) }).execute();
      },
    });
  } catch (error) {
    if (isApiError(error, 'strava_unlinked')) {
      const link = db.deleteFrom('strava_links').where('user_id', '=', userId);
      await link.where('held_until', '=', heldUntil).execute();
    }
    throw error;
  } finally {
    await updateHeld.set({ held_until: 0 }).execute();
  }
}

/** Gives null, without doing the work, while another request is using the link. */
export function withAccessToken<Outcome>(
  context: Context,
  userId: string,
  work: (accessToken: string) => Promise<Outcome>,
): Promise<Outcome | null> {
  return holdLink(context, userId, async ({ tokens, save }) => {
    if (tokens.expires_at * 1000 > context.now() + REFRESH_MARGIN_MS) {
      return work(tokens.access_token);
    }
    const fresh = await refreshTokens(context, tokens);
    await save(fresh);
    return work(fresh.access_token);
  });
}

/** The link stays when Strava cannot be told, so that the user can try again. */
export async function revokeLink(context: Context, userId: string): Promise<void> {
  try {
    const revoked = await holdLink(context, userId, ({ tokens }) => revokeTokens(context, tokens));
    if (revoked === null) {
      throw new ApiError('conflict', 'An upload to Strava is under way. Try again in a moment.');
    }
  } catch (error) {
    if (!isApiError(error, 'strava_unlinked', 'not_configured')) throw error;
  }
  await context.db.deleteFrom('strava_links').where('user_id', '=', userId).execute();
}
