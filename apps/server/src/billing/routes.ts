import { ACKNOWLEDGED, acknowledgementSchema, isApiError } from '@orienteering/core';
import { readLocalReceipt, routes, type RouteTable } from '@orienteering/core';
import { z } from 'zod';
import { loadUser } from '../account/users.ts';
import { countAttempt } from '../auth/attempts.ts';
import type { Context } from '../context.ts';
import { mount, type Area } from '../http/mount.ts';
import { openAppleNotification, takeAppleNews, takeAppleTransaction } from './apple.ts';
import { takeGoogleToken, tokenInNotification } from './google.ts';
import { badReceipt, recordPurchase } from './ledger.ts';
import { requireStore } from './stores.ts';

const RECEIPTS = { name: 'receipt', most: 60, periodMs: 3_600_000 };

/** The stores call these, and the app never does. */
const notificationRoutes = {
  apple: {
    method: 'POST',
    path: '/billing/apple',
    summary: 'App Store Server Notifications, version 2',
    public: true,
    body: z.object({ signedPayload: z.string().max(100_000) }),
    reply: acknowledgementSchema,
  },
  google: {
    method: 'POST',
    path: '/billing/google',
    summary: "Google Play's real-time developer notifications, pushed by Pub/Sub",
    public: true,
    query: z.object({ secret: z.string() }),
    body: z.object({ message: z.object({ data: z.string() }) }),
    reply: acknowledgementSchema,
  },
} as const satisfies RouteTable;

async function takeLocalReceipt(context: Context, text: string, claimantId: string): Promise<void> {
  requireStore(context.settings.demo);
  const receipt = readLocalReceipt(text);
  if (!receipt) throw badReceipt();
  const { userId, expiresAt: endsAt } = receipt;
  const purchase = { subscriptionId: userId, buyerId: userId, endsAt, statedAt: context.now() };
  await recordPurchase(context, { source: 'local', ...purchase }, claimantId);
}

const TAKE = { local: takeLocalReceipt, apple: takeAppleTransaction, google: takeGoogleToken };

/** A store sends a refused notification again, which cannot mend a purchase that is not ours. */
function ignoreBadReceipt(error: unknown): void {
  if (!isApiError(error, 'bad_receipt')) throw error;
}

export const serveBilling: Area = (app, context) => {
  // A true receipt that has run out is accepted and grants nothing, so that the phone can finish it.
  mount(app, routes.submitReceipt, async ({ body, caller }) => {
    await countAttempt(context, RECEIPTS, caller.id);
    await TAKE[body.store](context, body.receipt, caller.id);
    return loadUser(context.db, caller.id, context.now());
  });

  mount(app, notificationRoutes.apple, async ({ body }) => {
    const news = await openAppleNotification(context, body.signedPayload);
    await takeAppleNews(context, news).catch(ignoreBadReceipt);
    return ACKNOWLEDGED;
  });

  mount(app, notificationRoutes.google, async ({ query, body }) => {
    const token = tokenInNotification(context, query.secret, body.message.data);
    if (token) await takeGoogleToken(context, token).catch(ignoreBadReceipt);
    return ACKNOWLEDGED;
  });
};
