import { addIndex, belongsTo, primaryKey, required } from '../columns.ts';
import type { Migration } from '../migrate.ts';

export const createAccounts: Migration = async (db) => {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('display_name', 'text', required)
    .addColumn('password_hash', 'text')
    .addColumn('email_verified_at', 'bigint')
    .addColumn('premium_until', 'bigint')
    .addColumn('created_at', 'bigint', required)
    .execute();

  await db.schema
    .createTable('tokens')
    .addColumn('hash', 'text', primaryKey)
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('method', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await addIndex(db, 'tokens', 'user_id');

  await db.schema
    .createTable('attempts')
    .addColumn('key', 'text', primaryKey)
    .addColumn('count', 'integer', required)
    .addColumn('resets_at', 'bigint', required)
    .execute();
  await addIndex(db, 'attempts', 'resets_at');
};
