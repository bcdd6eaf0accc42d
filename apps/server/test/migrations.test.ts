import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import type { Migration } from '../src/db/migrate.ts';
import { MIGRATIONS } from '../src/db/migrations/index.ts';
import { openDatabase } from '../src/db/open.ts';
import { readSettings } from '../src/settings.ts';
import { startServer } from './support/server.ts';
import { createStorage } from './support/storage.ts';

const addTable: Migration = (db) =>
  db.schema.createTable('later').addColumn('id', 'text').execute();

test('a failed migration changes nothing, nor do those that came with it', async () => {
  const server = await startServer();
  const user = await server.addUser();
  const tablesBefore = await server.db.introspection.getTables();
  const breakHalfway: Migration = async (db) => {
    await db.updateTable('users').set({ display_name: 'Overwritten' }).execute();
    await sql`select missing from nowhere`.execute(db);
  };

  await expect(
    openDatabase(server.settings, [...MIGRATIONS, addTable, breakHalfway]),
  ).rejects.toThrow(/nowhere/);
  expect(await server.db.introspection.getTables()).toEqual(tablesBefore);
  expect((await user.api.getMe()).displayName).toBe(user.displayName);
  await (await openDatabase(server.settings)).destroy();
});

test('a database from a newer release is refused', async () => {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  const settings = readSettings(storage.env, { demo: false });
  await (await openDatabase(settings, [...MIGRATIONS, addTable])).destroy();

  await expect(openDatabase(settings)).rejects.toThrow(/from a newer release.*Upgrade the server/);
});
