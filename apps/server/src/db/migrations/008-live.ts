import { belongsTo, required } from '../columns.ts';
import type { Migration } from '../migrate.ts';

export const createLive: Migration = async (db) => {
  await db.schema
    .createTable('live_positions')
    .addColumn('participant_id', 'text', (column) =>
      belongsTo('participants.id')(column).primaryKey(),
    )
    .addColumn('lat', 'double precision', required)
    .addColumn('lon', 'double precision', required)
    .addColumn('at', 'bigint', required)
    .addColumn('last_seq', 'integer', required)
    .execute();
};
