import { planAt, type Plan, type SignIn, type SignInMethod } from '@orienteering/core';
import type { Context } from '../context.ts';
import { precompile } from '../db/precompile.ts';
import type { Db } from '../db/tables.ts';
import { digestOf, randomSecret } from '../random.ts';

const DAY_MS = 24 * 3_600_000;

/** Counted from its last use, to the day. */
const TOKEN_LIFE_MS = 90 * DAY_MS;

/** Whoever holds a live token. */
export interface Caller {
  id: string;
  plan: Plan;
  token: SignIn & { hash: string };
}

export async function issueToken(
  db: Db,
  userId: string,
  method: SignInMethod,
  now: number,
): Promise<string> {
  const token = randomSecret();
  await db
    .insertInto('tokens')
    .values({
      hash: digestOf(token),
      user_id: userId,
      method,
      created_at: now,
      expires_at: now + TOKEN_LIFE_MS,
    })
    .execute();
  return token;
}

const findToken = precompile((db, hash: string) =>
  db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.user_id')
    .select(['user_id', 'premium_until', 'method', 'tokens.created_at', 'expires_at'])
    .where('hash', '=', hash),
);

export async function findCaller(context: Context, token: string): Promise<Caller | null> {
  const { db } = context;
  const now = context.now();
  const hash = digestOf(token);
  const row = await findToken(db, hash);
  if (!row || row.expires_at <= now) return null;

  if (row.expires_at < now + TOKEN_LIFE_MS - DAY_MS) {
    await db
      .updateTable('tokens')
      .set({ expires_at: now + TOKEN_LIFE_MS })
      .where('hash', '=', hash)
      .execute();
  }
  return {
    id: row.user_id,
    plan: planAt(row.premium_until, now),
    token: { hash, method: row.method, createdAt: row.created_at },
  };
}
