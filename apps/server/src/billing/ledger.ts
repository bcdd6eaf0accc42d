import { ApiError, type Store } from '@orienteering/core';
import { lockUser } from '../account/users.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/tables.ts';
import { transact } from '../db/transact.ts';
import { digestOf } from '../random.ts';

/** What a store, or the operator, has said about one period of Premium. */
export interface Purchase {
  source: Store | 'operator';
  subscriptionId: string;
  /** Where a store gives each renewal an id of its own. */
  periodId?: string;
  /** The user that the phone named at the checkout. */
  buyerId?: string;
  /** Zero when it grants nothing. */
  endsAt: number;
  /** Only the latest statement counts, so that an old receipt cannot undo a refund. */
  statedAt: number;
}

type Ledger = Pick<Context, 'db' | 'now'>;

export function badReceipt(message = 'The store did not confirm this purchase.'): ApiError {
  return new ApiError('bad_receipt', message);
}

/** The one place that sets `premium_until`. */
async function derivePremium(tx: Db, userId: string, now: number): Promise<void> {
  await lockUser(tx, userId, now);
  const { until } = await tx
    .selectFrom('paid_periods')
    .innerJoin('subscriptions', 'subscriptions.id', 'subscription_id')
    .select((eb) => eb.fn.max('ends_at').as('until'))
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  await tx
    .updateTable('users')
    .set({ premium_until: until || null })
    .where('id', '=', userId)
    .execute();
}

/** Holds the subscription's row until the transaction ends, and settles whose it is. */
async function bind(tx: Db, id: string, buyerId?: string, claimantId?: string) {
  const isNew = await tx
    .insertInto('subscriptions')
    .values({ id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  const { user_id: holderId } = await tx
    .updateTable('subscriptions')
    .set((eb) => ({ user_id: eb.ref('user_id') }))
    .where('id', '=', id)
    .returning('user_id')
    .executeTakeFirstOrThrow();
  const buyer =
    buyerId === undefined
      ? undefined
      : await tx.selectFrom('users').select('id').where('id', '=', buyerId).executeTakeFirst();

  // Someone who deleted their account can restore its subscription into a new one.
  const namesStranger = isNew && buyerId !== undefined && !buyer;
  const ownerId = holderId ?? buyer?.id ?? (namesStranger ? undefined : claimantId);
  if (claimantId && ownerId !== claimantId) {
    throw badReceipt('This subscription belongs to another account. Sign in to that one.');
  }
  if (ownerId && !holderId) {
    await tx.updateTable('subscriptions').set({ user_id: ownerId }).where('id', '=', id).execute();
  }
  return ownerId;
}

/**
 * Stores a verified purchase, updates its owner's plan and gives the owner's id, if it has one.
 * `claimantId` is the user who sent the receipt; a store's own notification has none.
 */
export function recordPurchase(
  { db, now }: Ledger,
  purchase: Purchase,
  claimantId?: string,
): Promise<string | undefined> {
  const { source, subscriptionId, periodId = subscriptionId } = purchase;
  const subscription_id = digestOf(`${source}:${subscriptionId}`);
  const statement = { ends_at: purchase.endsAt, stated_at: purchase.statedAt };
  return transact(db, async (tx) => {
    const ownerId = await bind(tx, subscription_id, purchase.buyerId, claimantId);
    await tx
      .insertInto('paid_periods')
      .values({ id: digestOf(`${source}:${periodId}`), subscription_id, ...statement })
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(statement)
          .where('paid_periods.stated_at', '<=', purchase.statedAt),
      )
      .execute();
    if (ownerId) await derivePremium(tx, ownerId, now());
    return ownerId;
  });
}

/** Replaces the operator's earlier grant to this user, so zero takes it back. Purchases stand. */
export async function grantPremium(ledger: Ledger, userId: string, until: number): Promise<void> {
  const grant = { subscriptionId: userId, buyerId: userId, endsAt: until, statedAt: ledger.now() };
  await recordPurchase(ledger, { source: 'operator', ...grant }, userId);
}
