import type { BillingPeriod, Store, User } from '@orienteering/core';

export interface Offer {
  period: BillingPeriod;
  /** As the store words it, in the user's currency. */
  price: string;
}

/** With `delivered`, the server has taken the receipt and says what the plan now is. */
export type Checkout = { outcome: 'delivered'; user: User } | { outcome: 'pending' | 'cancelled' };

export interface Billing {
  store: Store;
  getOffers(): Promise<Offer[]>;
  purchase(period: BillingPeriod): Promise<Checkout>;
  /** Sends the store's current subscriptions to the server. Null when it has none. */
  restore(): Promise<User | null>;
}
