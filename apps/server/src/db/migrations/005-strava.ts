import { belongsTo, required } from '../columns.ts';
import type { Migration } from '../migrate.ts';

export const createStrava: Migration = async (db) => {
  const oneForEach = (table: string, key: string, parent: `${string}.id`) =>
    db.schema.createTable(table).addColumn(key, 'text', (id) => belongsTo(parent)(id).primaryKey());

  await oneForEach('strava_states', 'user_id', 'users.id')
    .addColumn('hash', 'text', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();

  await oneForEach('strava_links', 'user_id', 'users.id')
    .addColumn('athlete_id', 'text', required)
    .addColumn('tokens', 'text', required)
    .addColumn('held_until', 'bigint', required)
    .execute();

  await oneForEach('strava_uploads', 'participant_id', 'participants.id')
    .addColumn('upload_id', 'text', required)
    .addColumn('activity_id', 'text')
    .execute();
};
