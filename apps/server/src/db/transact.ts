import type { Db } from './tables.ts';

/** Inside `work`, use only `tx`: SQLite has one connection, and the transaction holds it. */
export function transact<Result>(db: Db, work: (tx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().execute(work);
}
