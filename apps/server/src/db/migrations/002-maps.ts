import { belongsTo, primaryKey } from '../columns.ts';
import type { Migration } from '../migrate.ts';

export const createMaps: Migration = async (db) => {
  await db.schema
    .createTable('maps')
    .addColumn('id', 'text', primaryKey)
    .addColumn('owner_id', 'text', belongsTo('users.id'))
    .execute();
};
