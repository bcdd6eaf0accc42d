import type { ColumnBuilderCallback } from 'kysely';
import type { Db } from './tables.ts';

export const required: ColumnBuilderCallback = (column) => column.notNull();

export const primaryKey: ColumnBuilderCallback = (column) => column.notNull().primaryKey();

/** The row goes when the row that it belongs to does. */
export function belongsTo(parent: `${string}.${string}`): ColumnBuilderCallback {
  return (column) => column.notNull().references(parent).onDelete('cascade');
}

export async function addIndex(db: Db, table: string, ...columns: string[]): Promise<void> {
  const name = [table, 'by', ...columns].join('_');
  await db.schema.createIndex(name).on(table).columns(columns).execute();
}
