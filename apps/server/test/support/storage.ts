import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export interface TestStorage {
  /** The settings that point a server at it. */
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

async function administer(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder, and an empty PostgreSQL database when `TEST_DATABASE_URL` is set. */
export async function createStorage(): Promise<TestStorage> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'orienteering-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  const clusterUrl = process.env.TEST_DATABASE_URL;
  if (!clusterUrl) return { env: { DATA_DIR }, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(clusterUrl, `create database ${name}`);
  const url = new URL(clusterUrl);
  url.pathname = name;
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      await administer(clusterUrl, `drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
