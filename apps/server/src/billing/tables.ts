/** Ids are digests of the stores' own, so a row says nothing about a deleted account. */
export interface BillingTables {
  subscriptions: {
    id: string;
    /** Null until someone claims it, and again once their account is deleted. */
    user_id: string | null;
  };
  paid_periods: {
    id: string;
    subscription_id: string;
    /** Zero once refunded. */
    ends_at: number;
    stated_at: number;
  };
}
