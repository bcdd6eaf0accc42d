import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from '../../apps/server/src/freePort.ts';

const execute = promisify(execFile);
const printed = async (program: string, ...args: string[]) =>
  (await execute(program, args)).stdout.trim();

export interface Cluster {
  url: string;
  start(): Promise<void>;
  /** `immediate` is a crash: the next start has to replay the log. */
  stop(mode: 'fast' | 'immediate'): Promise<void>;
  remove(): Promise<void>;
}

/** PostgreSQL refuses to run as root. */
async function clusterOwner(): Promise<{ uid: number; gid: number } | null> {
  if (process.getuid?.() !== 0) return null;
  const idOf = async (flag: string) => Number(await printed('id', flag, 'postgres'));
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/** A running PostgreSQL of its own, on loopback, from the installation that `pg_config` names. */
export async function createCluster(): Promise<Cluster> {
  const programs = await printed('pg_config', '--bindir');
  const owner = await clusterOwner();
  const folder = await mkdtemp(join(tmpdir(), 'orienteering-postgres-'));
  if (owner) await chown(folder, owner.uid, owner.gid);
  const port = await freePort();
  const control = async (program: string, ...args: string[]): Promise<void> => {
    await execute(join(programs, program), ['-D', 'data', ...args], { cwd: folder, ...owner });
  };
  // Killing a process spares the system's cache, so syncing would only slow the tests.
  const options = `-h 127.0.0.1 -p ${port} -k '' -N 300 -c fsync=off`;

  const cluster: Cluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => control('pg_ctl', 'start', '--log=log', '-o', options),
    stop: (mode) => control('pg_ctl', 'stop', '--mode', mode),
    remove: () => cluster.stop('immediate').finally(() => rm(folder, { recursive: true })),
  };
  await control('initdb', '-U', 'postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await cluster.start();
  return cluster;
}
