import type { Db } from './tables.ts';

/** Inside `work`, use only `tx`: SQLite has one connection, and the transaction holds it. */
export function transact<Result>(db: Db, work: (tx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().execute(work);
}

interface Waiting {
  work(tx: Db): Promise<void>;
  settle(outcome: Promise<void>): void;
}

/**
 * Gives work that arrives together one commit, and so one wait for the disk. Nobody is answered
 * before that commit. If any of it fails, each piece is done again in a transaction of its own.
 */
export function shareCommits(db: Db): (work: Waiting['work']) => Promise<void> {
  const waiting: Waiting[] = [];

  function commitWaiting(): void {
    const batch = waiting.splice(0);
    const together = transact(db, async (tx) => {
      for (const { work } of batch) await work(tx);
    });
    for (const { work, settle } of batch) {
      settle(batch.length === 1 ? together : together.catch(() => transact(db, work)));
    }
  }

  return (work) =>
    new Promise((settle) => {
      if (waiting.push({ work, settle }) === 1) setImmediate(commitWaiting);
    });
}
