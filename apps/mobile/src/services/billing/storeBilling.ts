import { isApiError, PREMIUM_PRODUCTS } from '@orienteering/core';
import type { Api, BillingPeriod, User } from '@orienteering/core';
import type { Billing } from './types';

export interface StoreTransaction {
  id: string;
  receipt: string;
}

/** What `optional-modules/store-billing` does, in Swift over StoreKit 2 and in Kotlin over Play Billing. */
export interface NativeStore {
  store: 'apple' | 'google';
  getPrices(productIds: string[]): Promise<Record<string, string>>;
  purchase(
    productId: string,
    accountId: string,
  ): Promise<({ outcome: 'purchased' } & StoreTransaction) | { outcome: 'pending' | 'cancelled' }>;
  /** Paid for, and not yet finished. */
  getUnfinished(): Promise<StoreTransaction[]>;
  /** May ask the user to sign in to the store, so it is only for a tap. */
  restore(): Promise<StoreTransaction[]>;
  finish(id: string): Promise<void>;
  /** A renewal, an approval or a slow payment has come through. */
  addListener(event: 'onTransaction', listener: () => void): { remove(): void };
}

export interface StoreBilling extends Billing {
  /** Sends what was paid for while the app or the server was away. Null when there is nothing. */
  deliverUnfinished(): Promise<User | null>;
}

export function createStoreBilling(
  native: NativeStore,
  userId: string,
  submitReceipt: Api['submitReceipt'],
): StoreBilling {
  // The store keeps offering a transaction until it is finished, so no failure loses one.
  async function deliver({ id, receipt }: StoreTransaction): Promise<User> {
    const user = await submitReceipt({ body: { store: native.store, receipt } });
    await native.finish(id);
    return user;
  }

  /** Another account's receipt does not hold up the rest. */
  async function deliverAll(transactions: StoreTransaction[]): Promise<User | null> {
    let user: User | null = null;
    let refusal: unknown;
    for (const transaction of transactions) {
      try {
        user = await deliver(transaction);
      } catch (error) {
        if (!isApiError(error, 'bad_receipt')) throw error;
        refusal = error;
      }
    }
    if (!user && refusal) throw refusal;
    return user;
  }

  return {
    store: native.store,
    async getOffers() {
      const prices = await native.getPrices(Object.values(PREMIUM_PRODUCTS));
      return (Object.keys(PREMIUM_PRODUCTS) as BillingPeriod[]).flatMap((period) => {
        const price = prices[PREMIUM_PRODUCTS[period]];
        return price ? [{ period, price }] : [];
      });
    },
    async purchase(period) {
      const result = await native.purchase(PREMIUM_PRODUCTS[period], userId);
      return result.outcome === 'purchased'
        ? { outcome: 'delivered', user: await deliver(result) }
        : result;
    },
    restore: async () => deliverAll(await native.restore()),
    deliverUnfinished: async () => deliverAll(await native.getUnfinished()),
  };
}
