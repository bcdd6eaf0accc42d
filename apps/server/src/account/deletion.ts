import type { Context } from '../context.ts';
import { transact } from '../db/transact.ts';
import { releaseSnapshot } from '../runs/snapshots.ts';
import { revokeLink } from '../strava/links.ts';
import { lockUser } from './users.ts';

/** Foreign keys take the user's rows away, and cut other people's runs loose from their events. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  // Strava being out of reach must not keep anyone from leaving.
  await revokeLink(context, userId).catch(() => {});
  await transact(context.db, async (tx) => {
    await lockUser(tx, userId, context.now());
    const snapshots = await tx
      .selectFrom('participants')
      .select('snapshot_id')
      .distinct()
      .where('user_id', '=', userId)
      .orderBy('snapshot_id')
      .execute();
    const { email } = await tx
      .deleteFrom('users')
      .where('id', '=', userId)
      .returning('email')
      .executeTakeFirstOrThrow();
    await tx.deleteFrom('magic_links').where('email', '=', email).execute();
    for (const { snapshot_id } of snapshots) await releaseSnapshot(tx, snapshot_id);
  });
}
