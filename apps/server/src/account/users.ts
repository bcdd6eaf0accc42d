import { randomUUID } from 'node:crypto';
import { emailTaken, planAt, signedOut } from '@orienteering/core';
import type { Plan, Session, SignInMethod, User } from '@orienteering/core';
import type { UserRow } from '../auth/tables.ts';
import { issueToken } from '../auth/tokens.ts';
import type { Db } from '../db/tables.ts';

type NewUser = Pick<UserRow, 'email' | 'display_name'> & Partial<UserRow>;

/** Gives the new user's id. */
export async function createUser(db: Db, user: NewUser, now: number): Promise<string> {
  const created = await db
    .insertInto('users')
    .values({ id: randomUUID(), created_at: now, ...user })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(emailTaken);
  return created.id;
}

export async function loadUser(db: Db, id: string, now: number): Promise<User> {
  const row = await db
    .selectFrom('users')
    .leftJoin('strava_links', 'strava_links.user_id', 'users.id')
    .selectAll('users')
    .select('strava_links.user_id as strava_user_id')
    .where('users.id', '=', id)
    .executeTakeFirstOrThrow(signedOut);
  return {
    id,
    email: row.email,
    displayName: row.display_name,
    plan: planAt(row.premium_until, now),
    premiumUntil: row.premium_until,
    stravaLinked: row.strava_user_id !== null,
    createdAt: row.created_at,
  };
}

export async function openSession(
  db: Db,
  userId: string,
  method: SignInMethod,
  now: number,
): Promise<Session> {
  return {
    token: await issueToken(db, userId, method, now),
    user: await loadUser(db, userId, now),
  };
}

/**
 * Holds the user's row until the transaction ends, so that their requests take turns at a plan's
 * limits, and with the account's deletion. An update that changes nothing is the row lock that both
 * engines understand.
 */
export async function lockUser(tx: Db, id: string, now: number): Promise<Plan> {
  const { premium_until } = await tx
    .updateTable('users')
    .set((eb) => ({ created_at: eb.ref('created_at') }))
    .where('id', '=', id)
    .returning('premium_until')
    .executeTakeFirstOrThrow(signedOut);
  return planAt(premium_until, now);
}
