import { ApiError, type Session } from '@orienteering/core';
import { createUser, openSession } from '../account/users.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/tables.ts';
import { transact } from '../db/transact.ts';
import { digestOf, randomSecret } from '../random.ts';

export const LINK_LIFE_MIN = 15;

/** Never looks at the accounts, so that nothing about it can say who has one. */
export async function createLink({ db, settings, now }: Context, email: string): Promise<string> {
  const token = randomSecret();
  await db
    .insertInto('magic_links')
    .values({ hash: digestOf(token), email, expires_at: now() + LINK_LIFE_MIN * 60_000 })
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
  if (!link)
    throw new ApiError('bad_link', 'This link has expired or been used. Ask for a new one.');
  return link.email;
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
      .select(['id', 'email_verified_at'])
      .where('email', '=', email)
      .executeTakeFirst();

    if (!user) {
      const message = 'Enter a name.';
      if (!displayName)
        throw new ApiError('invalid', message, { fields: { displayName: message } });
      const newUser = { email, display_name: displayName, email_verified_at: now };
      return openSession(tx, await createUser(tx, newUser, now), 'link', now);
    }

    if (user.email_verified_at === null) {
      // Anyone could have signed up with this address before its owner came.
      const distrusted = user.id !== signedInId;
      await tx
        .updateTable('users')
        .set({ email_verified_at: now, ...(distrusted && { password_hash: null }) })
        .where('id', '=', user.id)
        .execute();
      // Their Strava link would send the owner's tracks to them.
      for (const table of distrusted ? (['tokens', 'strava_links'] as const) : []) {
        await tx.deleteFrom(table).where('user_id', '=', user.id).execute();
      }
    }
    return openSession(tx, user.id, 'link', now);
  });
}
