import { addIndex, belongsTo, primaryKey, required } from '../columns.ts';
import type { Migration } from '../migrate.ts';

export const createBilling: Migration = async (db) => {
  // These outlive an account, or deleting it would revive a refunded receipt.
  await db.schema
    .createTable('subscriptions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', (column) => column.references('users.id').onDelete('set null'))
    .execute();
  await addIndex(db, 'subscriptions', 'user_id');

  await db.schema
    .createTable('paid_periods')
    .addColumn('id', 'text', primaryKey)
    .addColumn('subscription_id', 'text', belongsTo('subscriptions.id'))
    .addColumn('ends_at', 'bigint', required)
    .addColumn('stated_at', 'bigint', required)
    .execute();
  await addIndex(db, 'paid_periods', 'subscription_id');
};
