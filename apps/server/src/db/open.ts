import { join } from 'node:path';
import { Kysely } from 'kysely';
import { migrate } from './migrate.ts';
import { MIGRATIONS } from './migrations/index.ts';
import { postgresDialect } from './postgres.ts';
import { sqliteDialect } from './sqlite.ts';
import type { Db, Tables } from './tables.ts';

export function sqliteFileIn(dataDir: string): string {
  return join(dataDir, 'orienteering.sqlite');
}

/** Connects, and brings the schema up to date. */
export async function openDatabase(
  { databaseUrl, dataDir }: { databaseUrl?: string; dataDir: string },
  migrations = MIGRATIONS,
): Promise<Db> {
  const dialect = databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(sqliteFileIn(dataDir));
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db, databaseUrl ? 'postgres' : 'sqlite', migrations);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
