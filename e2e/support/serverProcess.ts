import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '../../apps/server/src/freePort.ts';
import { createStorage } from '../../apps/server/test/support/storage.ts';
import { ensureRunnable } from '../../scripts/lib/build.js';
import { fromRoot } from '../../scripts/lib/shell.js';

const START_LIMIT_MS = 60_000;

/** The rest of this shell's environment might name a real database or mail server. */
export const SHELL_ENV = {
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  WEB_DIR: process.env.WEB_DIR,
};

export interface ServerProcess {
  url: string;
  pid: number;
  /** Pass it on to start another process on the same port and data. */
  env: Record<string, string> & { DATA_DIR: string; PORT: string };
  output(): string;
  /** Gives the exit code. It also removes the data, unless the caller named a `DATA_DIR`. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface LaunchOptions {
  demo?: boolean;
  env?: Record<string, string>;
  /** In place of this checkout's built server. */
  command?: string[];
  cwd?: string;
}

/** Builds the server if it is stale, and gives the command that runs it. */
export async function builtServer(): Promise<string[]> {
  await ensureRunnable();
  return [process.execPath, fromRoot('dist/server.js')];
}

/** A server in a process of its own, on loopback, once /health answers. */
export async function launchServer(options: LaunchOptions = {}): Promise<ServerProcess> {
  const [program, ...args] = options.command ?? (await builtServer());
  const storage = options.env?.DATA_DIR ? null : await createStorage();
  const env = {
    PORT: String(await freePort()),
    ...storage?.env,
    ...options.env,
  } as ServerProcess['env'];
  const url = `http://127.0.0.1:${env.PORT}`;

  const child = spawn(program!, options.demo ? [...args, '--demo'] : args, {
    cwd: options.cwd,
    env: { ...SHELL_ENV, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const killChild = () => child.kill();
  process.once('exit', killChild);
  const closed = once(child, 'close').finally(() => process.off('exit', killChild));

  const stop: ServerProcess['stop'] = async (signal) => {
    child.kill(signal);
    const [code] = await closed;
    await storage?.remove();
    return code;
  };
  const deadline = Date.now() + START_LIMIT_MS;
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop('SIGKILL');
      throw new Error(`The server did not start:\n${output}`);
    }
    await sleep(20);
  }
  return { url, pid: child.pid!, env, output: () => output, stop };
}
