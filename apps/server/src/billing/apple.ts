import { isPremiumProduct } from '@orienteering/core';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { openAppleSigned } from './appleSignature.ts';
import { badReceipt, recordPurchase } from './ledger.ts';
import { requireStore, SANDBOX_REFUSAL } from './stores.ts';

const transactionSchema = z.object({
  bundleId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  productId: z.string().refine(isPremiumProduct),
  originalTransactionId: z.string(),
  transactionId: z.string(),
  appAccountToken: z.uuid().toLowerCase().optional(),
  signedDate: z.number().transform(Math.floor),
  expiresDate: z.number().transform(Math.floor),
  revocationDate: z.number().optional(),
});

const notificationSchema = z.object({
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

export async function takeAppleTransaction(
  context: Context,
  jws: string,
  claimantId?: string,
): Promise<void> {
  const { apple, ALLOW_SANDBOX_PURCHASES } = context.settings.billing;
  const { APPLE_ROOT_CERT_FILE: root, APPLE_BUNDLE_ID } = requireStore(apple);
  const { data } = transactionSchema.safeParse(await openAppleSigned(jws, root));
  if (data?.bundleId !== APPLE_BUNDLE_ID) throw badReceipt();
  if (data.environment === 'Sandbox' && !ALLOW_SANDBOX_PURCHASES) throw badReceipt(SANDBOX_REFUSAL);

  const purchase = {
    subscriptionId: `${data.environment}:${data.originalTransactionId}`,
    periodId: `${data.environment}:${data.transactionId}`,
    buyerId: data.appAccountToken,
    endsAt: data.revocationDate === undefined ? data.expiresDate : 0,
    statedAt: data.signedDate,
  };
  await recordPurchase(context, { source: 'apple', ...purchase }, claimantId);
}

/** Whatever its type, a notification carries the transaction as it now stands. */
export async function transactionInNotification(
  context: Context,
  signedPayload: string,
): Promise<string | undefined> {
  const { APPLE_ROOT_CERT_FILE: root } = requireStore(context.settings.billing.apple);
  const notification = notificationSchema.safeParse(await openAppleSigned(signedPayload, root));
  if (!notification.success) throw badReceipt();
  return notification.data.data?.signedTransactionInfo;
}
