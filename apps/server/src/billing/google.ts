import { ApiError, isPremiumProduct } from '@orienteering/core';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { digestOf } from '../random.ts';
import { badReceipt, recordPurchase } from './ledger.ts';
import { signInToPlay } from './playApi.ts';
import { requireStore, SANDBOX_REFUSAL } from './stores.ts';

/** A cancelled subscription will not renew, but is paid up to its expiry. */
const PAID_STATES = /^SUBSCRIPTION_STATE_(ACTIVE|IN_GRACE_PERIOD|CANCELED)$/;

const tokenHolderSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  subscriptionNotification: tokenHolderSchema,
  voidedPurchaseNotification: tokenHolderSchema,
});

export async function takeGoogleToken(
  context: Context,
  token: string,
  claimantId?: string,
): Promise<void> {
  const { google, ALLOW_SANDBOX_PURCHASES } = context.settings.billing;
  const statedAt = context.now();
  const play = await signInToPlay(requireStore(google), statedAt);
  const found = await play.subscription(token);
  const item = found.lineItems.find(({ productId }) => isPremiumProduct(productId));
  if (!item) throw badReceipt();
  if (found.testPurchase && !ALLOW_SANDBOX_PURCHASES) throw badReceipt(SANDBOX_REFUSAL);

  const isPaid = PAID_STATES.test(found.subscriptionState);
  // Play goes on vouching for a token that a change of plan has replaced, so it is ended for good.
  const replacedOwnerId =
    isPaid && found.linkedPurchaseToken
      ? await recordPurchase(context, {
          source: 'google',
          subscriptionId: found.linkedPurchaseToken,
          endsAt: 0,
          statedAt: Number.MAX_SAFE_INTEGER,
        })
      : undefined;
  const purchase = {
    subscriptionId: token,
    buyerId: found.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? replacedOwnerId,
    endsAt: isPaid ? (item.expiryTime ?? 0) : 0,
    statedAt,
  };
  const ownerId = await recordPurchase(context, { source: 'google', ...purchase }, claimantId);

  // Play refunds what is not acknowledged in three days, as it should if nobody got Premium.
  if (ownerId && isPaid && found.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
    await play.acknowledge(item.productId, token);
  }
}

/** A notification is believed only as far as which token to look up again. */
export function tokenInNotification(
  context: Context,
  secret: string,
  base64: string,
): string | undefined {
  const { GOOGLE_PLAY_PUSH_SECRET } = requireStore(context.settings.billing.google);
  if (digestOf(secret) !== digestOf(GOOGLE_PLAY_PUSH_SECRET)) {
    throw new ApiError('forbidden', 'The secret is wrong.');
  }
  try {
    const about = notificationSchema.parse(JSON.parse(Buffer.from(base64, 'base64').toString()));
    return (about.subscriptionNotification ?? about.voidedPurchaseNotification)?.purchaseToken;
  } catch {
    throw new ApiError('invalid', 'This is not a notification from Google Play.');
  }
}
