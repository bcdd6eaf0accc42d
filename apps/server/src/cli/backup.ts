import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { promisify } from 'node:util';
import Sqlite from 'better-sqlite3';
import { sqliteFileIn } from '../db/open.ts';
import type { Settings } from '../settings.ts';
import { requireExistingDatabase } from './database.ts';

/** Read-only, so that a new release backs up an old database without migrating it. */
function copySqlite(source: string, file: string): void {
  const database = new Sqlite(source, { readonly: true });
  try {
    database.prepare('vacuum into ?').run(file);
  } finally {
    database.close();
  }
}

async function dumpPostgres(databaseUrl: string, file: string): Promise<void> {
  // Other users of the machine can read a command's arguments.
  const url = new URL(databaseUrl);
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  };
  url.password = '';
  const args = ['--format=custom', '--no-password', `--file=${file}`, url.href];
  await promisify(execFile)('pg_dump', args, { env }).catch(({ code, stderr }) => {
    throw new Error(code === 'ENOENT' ? "Install PostgreSQL's pg_dump to make a backup." : stderr);
  });
}

/** One consistent snapshot. It gets its name only once it is whole and on the disk. */
export async function backUp(settings: Settings, file: string): Promise<void> {
  requireExistingDatabase(settings);
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  const partial = `${file}.partial`;
  const handle = await open(partial, 'w').catch(({ code }) => {
    throw new Error(`Cannot write in the folder ${dirname(resolve(file))} (${code}).`);
  });
  try {
    if (settings.databaseUrl) await dumpPostgres(settings.databaseUrl, partial);
    else copySqlite(sqliteFileIn(settings.dataDir), partial);
    await handle.sync();
    await rename(partial, file);
  } finally {
    await handle.close();
    await rm(partial, { force: true });
  }
  console.log(`Backed up to ${file}.`);
}
