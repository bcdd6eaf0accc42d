import { openDatabaseAsync } from 'expo-sqlite';
import { DatabaseUnavailableError, type Sql } from './database';

// After a reload, the page before takes a moment to let go.
const LOCK_PATIENCE_MS = 1500;

const POOL = { folder: 'expo-sqlite', size: 6 };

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

/**
 * expo-sqlite makes its pool of files only while there are none. A reload in the middle of that
 * leaves no file for the journal, and so a browser that can never write. It adopts any empty file.
 */
async function completePool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL.folder, { create: true });
  const names: string[] = [];
  for await (const name of pool.keys()) names.push(name);
  if (names.length === 0) return;
  for (let count = names.length; count < POOL.size; count++) {
    await pool.getFileHandle(`spare-${count}`, { create: true });
  }
}

export async function openSql(): Promise<Sql> {
  if (!holdsLock) await takeLock();
  holdsLock = true;
  await completePool();
  return openDatabaseAsync('races.db');
}
