import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Fix } from '@orienteering/core';
import { onTestFinished } from 'vitest';
import { openDatabase } from '../../../apps/server/src/db/open.ts';
import { freePort } from '../../../apps/server/src/freePort.ts';
import { loadRun } from '../../../apps/server/src/runs/store.ts';
import { loadFixes } from '../../../apps/server/src/runs/track.ts';
import { readSettings } from '../../../apps/server/src/settings.ts';
import { createStorage } from '../../../apps/server/test/support/storage.ts';
import { builtServer, launchServer, SHELL_ENV } from '../../support/serverProcess.ts';

/** An operator's settings and data, which outlive each process. They go when the test ends. */
export async function createInstallation(settings: Record<string, string> = {}) {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  const env = { ...storage.env, PORT: String(await freePort()), ...settings };
  const command = await builtServer();

  return {
    env,
    async launch(overrides: Record<string, string> = {}) {
      const server = await launchServer({ command, env: { ...env, ...overrides } });
      onTestFinished(async () => void (await server.stop()));
      return server;
    },
    /** Runs the command line to its end. */
    async run(args: string[], overrides: Record<string, string> = {}) {
      const options = { env: { ...SHELL_ENV, ...env, ...overrides }, timeout: 50_000 };
      const ended = await promisify(execFile)(command[0]!, [command[1]!, ...args], options).catch(
        (failure) => failure,
      );
      return { code: ended.code ?? 0, stdout: ended.stdout, stderr: ended.stderr };
    },
    async storedFixes(runId: string): Promise<Fix[]> {
      const db = await openDatabase(readSettings(env, { demo: false }));
      return loadFixes(db, await loadRun(db, runId)).finally(() => db.destroy());
    },
  };
}

export type Installation = Awaited<ReturnType<typeof createInstallation>>;
