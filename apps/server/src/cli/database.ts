import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { openDatabase, sqliteFileIn } from '../db/open.ts';
import type { Db } from '../db/tables.ts';
import type { Settings } from '../settings.ts';

/** A failure names the setting to look at, and never its value, which may hold a password. */
export function openConfiguredDatabase(settings: Settings): Promise<Db> {
  return openDatabase(settings).catch(({ message, code }) => {
    const place = settings.databaseUrl ? 'DATABASE_URL' : `DATA_DIR (${resolve(settings.dataDir)})`;
    throw new Error(`Cannot use the database in ${place}: ${message || code}`);
  });
}

/** A command typed in the wrong folder must not quietly work on a new, empty database. */
export function requireExistingDatabase({ databaseUrl, dataDir }: Settings): void {
  if (databaseUrl || existsSync(sqliteFileIn(dataDir))) return;
  throw new Error(`There is no database in ${resolve(dataDir)}. Set DATA_DIR as for the server.`);
}
