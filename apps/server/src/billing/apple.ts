import { isPremiumProduct } from '@orienteering/core';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { openAppleSigned } from './appleSignature.ts';
import { badReceipt, recordPurchase, type Purchase } from './ledger.ts';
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

const renewalSchema = z.object({
  signedDate: z.number().transform(Math.floor),
  gracePeriodExpiresDate: z.number().transform(Math.floor).nullish(),
});

const notificationSchema = z.object({
  data: z
    .object({
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

async function openSigned<Shape extends z.ZodType>(
  { settings }: Context,
  jws: string,
  shape: Shape,
): Promise<z.output<Shape>> {
  const root = requireStore(settings.billing.apple).APPLE_ROOT_CERT_FILE;
  const { data, error } = shape.safeParse(await openAppleSigned(jws, root));
  if (error) throw badReceipt();
  return data;
}

async function readTransaction(context: Context, jws: string): Promise<Purchase> {
  const { apple, ALLOW_SANDBOX_PURCHASES } = context.settings.billing;
  const data = await openSigned(context, jws, transactionSchema);
  if (data.bundleId !== apple?.APPLE_BUNDLE_ID) throw badReceipt();
  if (data.environment === 'Sandbox' && !ALLOW_SANDBOX_PURCHASES) throw badReceipt(SANDBOX_REFUSAL);

  const buyerId = data.appAccountToken;
  return {
    source: 'apple',
    // An Apple ID keeps its original transaction when it buys again from another of our accounts.
    subscriptionId: [data.environment, data.originalTransactionId, buyerId].join(':'),
    periodId: `${data.environment}:${data.transactionId}`,
    buyerId,
    endsAt: data.revocationDate === undefined ? data.expiresDate : 0,
    statedAt: data.signedDate,
  };
}

export async function takeAppleTransaction(
  context: Context,
  jws: string,
  claimantId: string,
): Promise<void> {
  await recordPurchase(context, await readTransaction(context, jws), claimantId);
}

/** Whatever its type, a notification carries the subscription as it now stands. */
type AppleNews = z.output<typeof notificationSchema>['data'];

export async function openAppleNotification(context: Context, jws: string): Promise<AppleNews> {
  return (await openSigned(context, jws, notificationSchema)).data;
}

export async function takeAppleNews(context: Context, news: AppleNews): Promise<void> {
  if (!news?.signedTransactionInfo) return;
  const purchase = await readTransaction(context, news.signedTransactionInfo);
  await recordPurchase(context, purchase);
  if (!news.signedRenewalInfo) return;

  // The grace after a failed renewal is a period of its own, since a phone's receipts leave it out.
  const renewal = await openSigned(context, news.signedRenewalInfo, renewalSchema);
  const isRefunded = purchase.endsAt === 0;
  await recordPurchase(context, {
    ...purchase,
    periodId: `${purchase.subscriptionId}:grace`,
    endsAt: isRefunded ? 0 : (renewal.gracePeriodExpiresDate ?? 0),
    statedAt: renewal.signedDate,
  });
}
