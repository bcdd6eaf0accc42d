import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver } from 'kysely';
import type { DatabaseConnection, Dialect, SqliteDatabase } from 'kysely';

const CACHED_STATEMENTS = 500;
const WAL_ATTEMPTS = 50;

/** Takes the write lock at once, so that a second process waits its turn instead of failing. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** The first switch to WAL ignores the busy time-out when two processes make it together. */
async function switchToWal(database: Sqlite.Database): Promise<void> {
  for (let attempt = 1; ; attempt++) {
    try {
      database.pragma('journal_mode = WAL');
      return;
    } catch (error) {
      const busy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
      if (!busy || attempt === WAL_ATTEMPTS) throw error;
      await sleep(20);
    }
  }
}

/** Kysely prepares each query anew, which costs more than running most of them. */
function cacheStatements(database: Sqlite.Database): void {
  const statements = new Map<string, Sqlite.Statement>();
  const prepare = database.prepare.bind(database);
  database.prepare = ((sql: string) => {
    if (statements.size >= CACHED_STATEMENTS) statements.clear();
    if (!statements.has(sql)) statements.set(sql, prepare(sql));
    return statements.get(sql);
  }) as typeof prepare;
}

async function openFile(file: string): Promise<SqliteDatabase> {
  mkdirSync(dirname(file), { recursive: true });
  const database = new Sqlite(file);
  await switchToWal(database);
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Deleted tracks and addresses would otherwise linger in free pages.
  database.pragma('secure_delete = ON');
  cacheStatements(database);
  return database;
}

export function sqliteDialect(file: string): Dialect {
  const config = { database: () => openFile(file) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
  });
}
