import Database from 'better-sqlite3';
import type { Sql } from '../../src/services/database/database';

export interface NodeSql extends Sql {
  native: Database.Database;
}

/** expo-sqlite's async interface over a real SQLite, with its transaction steps. */
export function openNodeSql(path = ':memory:'): NodeSql {
  const native = new Database(path);
  return {
    native,
    execAsync: async (source) => void native.exec(source),
    runAsync: async (source, params) => native.prepare(source).run(...params),
    getAllAsync: async (source, params) => native.prepare(source).all(...params) as never,
    async withTransactionAsync(task) {
      try {
        native.exec('BEGIN');
        await task();
        native.exec('COMMIT');
      } catch (error) {
        native.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
