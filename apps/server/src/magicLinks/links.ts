import { deadLink, linkExpiry, linkRevokesAccess, requireDisplayName } from '@orienteering/core';
import type { Session } from '@orienteering/core';
import { createUser, openSession } from '../account/users.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/tables.ts';
import { transact } from '../db/transact.ts';
import { digestOf, randomSecret } from '../random.ts';

/** Never looks at the accounts, so that nothing about it can say who has one. */
export async function createLink({ db, settings, now }: Context, email: string): Promise<string> {
  const token = randomSecret();
  await db
    .insertInto('magic_links')
    .values({ hash: digestOf(token), email, expires_at: linkExpiry(now()) })
    .execute();
  return `${settings.publicUrl}/magic?token=${token}`;
}

/** Gives the link's address. Any other link to that address is spent with it. */
async function spend(tx: Db, token: string, now: number): Promise<string> {
  const hash = digestOf(token);
  const address = tx
    .selectFrom('magic_links')
    .select('email')
    .where('hash', '=', hash)
    .where('expires_at', '>', now);
  const spent = await tx
    .deleteFrom('magic_links')
    .where('email', '=', address)
    .returningAll()
    .execute();
  const link = spent.find((row) => row.hash === hash);
  if (!link) throw deadLink();
  return link.email;
}

async function revokeAccess(tx: Db, userId: string): Promise<void> {
  await tx.updateTable('users').set({ password_hash: null }).where('id', '=', userId).execute();
  await tx.deleteFrom('tokens').where('user_id', '=', userId).execute();
  // A stranger's link would send the tracks to them.
  await tx.deleteFrom('strava_links').where('user_id', '=', userId).execute();
}

/** A refusal undoes the transaction, which leaves the link unspent. */
export function redeemLink(
  context: Context,
  { token, displayName }: { token: string; displayName?: string },
  signedInId: string | undefined,
): Promise<Session> {
  const now = context.now();
  return transact(context.db, async (tx) => {
    const email = await spend(tx, token, now);
    const user = await tx
      .selectFrom('users')
      .select(['id', 'email_verified_at as emailVerifiedAt'])
      .where('email', '=', email)
      .executeTakeFirst();

    if (!user) {
      const display_name = requireDisplayName(displayName);
      const id = await createUser(tx, { email, display_name, email_verified_at: now }, now);
      return openSession(tx, id, 'link', now);
    }

    if (linkRevokesAccess(user, signedInId)) await revokeAccess(tx, user.id);
    await tx
      .updateTable('users')
      .set({ email_verified_at: user.emailVerifiedAt ?? now })
      .where('id', '=', user.id)
      .execute();
    return openSession(tx, user.id, 'link', now);
  });
}
