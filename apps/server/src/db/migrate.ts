import { sql, type ColumnBuilderCallback, type ColumnDataType } from 'kysely';
import type { Db } from './tables.ts';

/** The column kinds that the two engines spell differently. */
interface Spelling {
  bytes: ColumnDataType;
  /** Makes an `integer` column a primary key that counts up by itself. */
  countedKey: ColumnBuilderCallback;
}

export type Migration = (db: Db, spelling: Spelling) => Promise<void>;

const SPELLINGS = {
  sqlite: { bytes: 'blob', countedKey: (column) => column.primaryKey().autoIncrement() },
  postgres: {
    bytes: 'bytea',
    countedKey: (column) => column.primaryKey().generatedByDefaultAsIdentity(),
  },
} satisfies Record<string, Spelling>;

const MIGRATION_LOCK = 7_140_001;

/** All pending migrations or none. Of two processes that start together, the second waits. */
export async function migrate(
  db: Db,
  engine: keyof typeof SPELLINGS,
  migrations: readonly Migration[],
): Promise<void> {
  await db.transaction().execute(async (tx) => {
    if (engine === 'postgres')
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(tx);
    await sql`create table if not exists migrations (number integer primary key)`.execute(tx);
    const { rows } = await sql`select number from migrations`.execute(tx);
    if (rows.length > migrations.length) {
      throw new Error(
        `This database is from a newer release: it has schema ${rows.length}, and this release ` +
          `knows ${migrations.length}. Upgrade the server, or restore a backup.`,
      );
    }
    for (let number = rows.length + 1; number <= migrations.length; number++) {
      await migrations[number - 1]!(tx, SPELLINGS[engine]);
      await sql`insert into migrations (number) values (${number})`.execute(tx);
    }
  });
}
