import { z } from 'zod';
import { userSchema } from './account.ts';
import type { RouteTable } from './route.ts';

export const storeSchema = z.enum(['local', 'apple', 'google']);
export type Store = z.infer<typeof storeSchema>;

export const billingRoutes = {
  submitReceipt: {
    method: 'POST',
    path: '/billing/receipts',
    summary: "Check a store's receipt and set the plan",
    body: z.object({ store: storeSchema, receipt: z.string().min(1).max(20_000) }),
    reply: userSchema,
  },
} as const satisfies RouteTable;
