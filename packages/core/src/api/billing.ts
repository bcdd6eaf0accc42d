import { z } from 'zod';
import { userSchema } from './account.ts';
import type { RouteTable } from './route.ts';

export const storeSchema = z.enum(['local', 'apple', 'google']);
export type Store = z.infer<typeof storeSchema>;

/** The subscriptions that an operator sets up in each store, under these ids. */
export const PREMIUM_PRODUCTS = { year: 'premium_yearly', month: 'premium_monthly' } as const;
export type BillingPeriod = keyof typeof PREMIUM_PRODUCTS;

export function isPremiumProduct(productId: string): boolean {
  return Object.values<string>(PREMIUM_PRODUCTS).includes(productId);
}

const receiptSchema = z.object({
  store: storeSchema,
  /** Apple's signed transaction, Google's purchase token, or a `localReceipt`. */
  receipt: z.string().min(1).max(20_000),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** Anyone can write one, so only demo mode and tests take it. */
export function localReceipt(userId: string, expiresAt: number): Receipt {
  return { store: 'local', receipt: `${userId}:${expiresAt}` };
}

export function readLocalReceipt(receipt: string): { userId: string; expiresAt: number } | null {
  const [, userId, expiresAt] = /^([\w-]{1,36}):(\d{1,14})$/.exec(receipt) ?? [];
  return userId ? { userId, expiresAt: Number(expiresAt) } : null;
}

export const billingRoutes = {
  submitReceipt: {
    method: 'POST',
    path: '/billing/receipts',
    summary: "Check a store's receipt and set the plan",
    body: receiptSchema,
    reply: userSchema,
  },
} as const satisfies RouteTable;
