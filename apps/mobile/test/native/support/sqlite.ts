import Database from 'better-sqlite3';

export async function openDatabaseAsync() {
  const db = new Database(':memory:');
  return {
    execAsync: async (sql: string) => void db.exec(sql),
    runAsync: async (sql: string, ...params: unknown[]) => db.prepare(sql).run(...params),
    getAllAsync: async (sql: string, ...params: unknown[]) => db.prepare(sql).all(...params),
  };
}
