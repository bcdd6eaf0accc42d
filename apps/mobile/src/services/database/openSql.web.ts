import { openDatabaseAsync } from 'expo-sqlite';
import { DatabaseUnavailableError, type Sql } from './database';

// After a reload, the page before takes a moment to let go.
const LOCK_PATIENCE_MS = 1500;

let holdsLock = false;

/** Only one tab can hold the database, and expo-sqlite never recovers from trying second. */
function takeLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('races.db', { signal: AbortSignal.timeout(LOCK_PATIENCE_MS) }, () => {
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(() => reject(new DatabaseUnavailableError('otherTab')));
  });
}

export async function openSql(): Promise<Sql> {
  if (!holdsLock) await takeLock();
  holdsLock = true;
  return openDatabaseAsync('races.db');
}
