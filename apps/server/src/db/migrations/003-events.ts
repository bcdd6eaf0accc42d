import { addIndex, belongsTo, primaryKey, required } from '../columns.ts';
import type { Migration } from '../migrate.ts';

export const createEvents: Migration = async (db) => {
  await db.schema
    .createTable('courses')
    .addColumn('id', 'text', primaryKey)
    .addColumn('owner_id', 'text', belongsTo('users.id'))
    .addColumn('map_id', 'text', (column) => column.references('maps.id').onDelete('set null'))
    .addColumn('name', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('updated_at', 'bigint', required)
    .addColumn('control_count', 'integer', required)
    .addColumn('length_m', 'bigint', required)
    .addColumn('sketch', 'text', required)
    .addColumn('layout', 'text', required)
    .execute();
  await addIndex(db, 'courses', 'owner_id');
  await addIndex(db, 'courses', 'map_id');

  await db.schema
    .createTable('events')
    .addColumn('id', 'text', primaryKey)
    .addColumn('course_id', 'text', belongsTo('courses.id'))
    .addColumn('owner_id', 'text', belongsTo('users.id'))
    .addColumn('name', 'text', required)
    .addColumn('code', 'text', (column) => column.notNull().unique())
    .addColumn('opens_at', 'bigint', required)
    .addColumn('closes_at', 'bigint', required)
    .addColumn('live_enabled', 'integer', required)
    .addColumn('created_at', 'bigint', required)
    .execute();
  await addIndex(db, 'events', 'course_id');
  await addIndex(db, 'events', 'owner_id');

  for (const table of ['followers', 'removals']) {
    await db.schema
      .createTable(table)
      .addColumn('event_id', 'text', belongsTo('events.id'))
      .addColumn('user_id', 'text', belongsTo('users.id'))
      .addPrimaryKeyConstraint(`${table}_key`, ['event_id', 'user_id'])
      .execute();
    await addIndex(db, table, 'user_id');
  }
};
