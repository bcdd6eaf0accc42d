import { addIndex, belongsTo, primaryKey, required } from '../columns.ts';
import type { Migration } from '../migrate.ts';

export const createMaps: Migration = async (db, { bytes }) => {
  await db.schema
    .createTable('maps')
    .addColumn('id', 'text', primaryKey)
    .addColumn('owner_id', 'text', belongsTo('users.id'))
    .addColumn('name', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('progress', 'double precision', required)
    .addColumn('failure', 'text')
    .addColumn('tile_range', 'text')
    .addColumn('created_at', 'bigint', required)
    .execute();
  await addIndex(db, 'maps', 'owner_id');

  await db.schema
    .createTable('map_jobs')
    .addColumn('map_id', 'text', (column) => belongsTo('maps.id')(column).primaryKey())
    .addColumn('attempt', 'integer', required)
    .addColumn('leased_until', 'bigint', required)
    .execute();

  await db.schema
    .createTable('map_uploads')
    .addColumn('map_id', 'text', (column) => belongsTo('map_jobs.map_id')(column).primaryKey())
    .addColumn('kmz', bytes, required)
    .execute();

  await db.schema
    .createTable('map_tiles')
    .addColumn('map_id', 'text', belongsTo('maps.id'))
    .addColumn('z', 'integer', required)
    .addColumn('x', 'integer', required)
    .addColumn('y', 'integer', required)
    .addColumn('image', bytes, required)
    .addPrimaryKeyConstraint('map_tiles_key', ['map_id', 'z', 'x', 'y'])
    .execute();
};
