import { addIndex, primaryKey, required } from '../columns.ts';
import type { Migration } from '../migrate.ts';

export const createMagicLinks: Migration = async (db) => {
  await db.schema
    .createTable('magic_links')
    .addColumn('hash', 'text', primaryKey)
    .addColumn('email', 'text', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await addIndex(db, 'magic_links', 'email');
};
