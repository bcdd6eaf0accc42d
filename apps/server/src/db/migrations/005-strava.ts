import { belongsTo } from '../columns.ts';
import type { Migration } from '../migrate.ts';

export const createStrava: Migration = async (db) => {
  await db.schema
    .createTable('strava_links')
    .addColumn('user_id', 'text', (column) => belongsTo('users.id')(column).primaryKey())
    .execute();

  await db.schema
    .createTable('strava_uploads')
    .addColumn('participant_id', 'text', (column) =>
      belongsTo('participants.id')(column).primaryKey(),
    )
    .addColumn('activity_id', 'text')
    .execute();
};
