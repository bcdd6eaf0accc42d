import { addIndex, belongsTo, primaryKey, required } from '../columns.ts';
import type { Migration } from '../migrate.ts';

export const createRuns: Migration = async (db, { bytes, countedKey }) => {
  await db.schema
    .createTable('course_snapshots')
    .addColumn('id', 'text', primaryKey)
    .addColumn('type', 'text', required)
    .addColumn('control_count', 'integer', required)
    .addColumn('course', 'text', required)
    .execute();

  await db.schema
    .createTable('participants')
    .addColumn('key', 'integer', countedKey)
    .addColumn('id', 'text', (column) => column.notNull().unique())
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('event_id', 'text', (column) => column.references('events.id').onDelete('set null'))
    .addColumn('event_name', 'text', required)
    .addColumn('snapshot_id', 'text', (column) =>
      required(column).references('course_snapshots.id'),
    )
    .addColumn('revision', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('status', 'text', required)
    .addColumn('recording_id', 'text')
    .addColumn('started_at', 'bigint')
    .addColumn('last_news_at', 'bigint', required)
    .addColumn('outside_window', 'integer', required)
    .addColumn('provisional', 'integer', required)
    .addColumn('review_requested', 'integer', required)
    .addColumn('elapsed_s', 'integer')
    .addColumn('points', 'integer')
    .addColumn('finish_ms', 'integer')
    .addColumn('rank_key', 'bigint')
    .addColumn('punch_count', 'integer', required)
    .addColumn('notes', 'text', required)
    .addColumn('grants', 'text', required)
    .addColumn('splits', 'text', required)
    .addColumn('punches', 'text', required)
    .addColumn('ending', 'text')
    .addUniqueConstraint('participants_one_run', ['user_id', 'event_id'])
    .execute();
  await addIndex(db, 'participants', 'event_id', 'rank_key');
  await addIndex(db, 'participants', 'snapshot_id');

  // Rows lie in order of arrival, which fills each page however many runners take turns.
  await db.schema
    .createTable('track_chunks')
    .addColumn('participant_key', 'integer', belongsTo('participants.key'))
    .addColumn('chunk_index', 'integer', required)
    .addColumn('fixes', bytes, required)
    .addPrimaryKeyConstraint('track_chunks_key', ['participant_key', 'chunk_index'])
    .execute();
};
