import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const ROOT = resolve(import.meta.dirname, '../../..');

export interface DemoServer {
  url: string;
  /** All that it has printed so far. */
  output(): string;
  stop(): Promise<void>;
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** The real server in demo mode, on a database of its own. It inherits none of this shell's settings. */
export async function startDemoServer(settings: Record<string, string> = {}): Promise<DemoServer> {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const dataDir = await mkdtemp(join(tmpdir(), 'orienteering-browser-'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts', '--demo'], {
    cwd: ROOT,
    env: {
      PATH: process.env.PATH,
      PORT: String(port),
      DATA_DIR: dataDir,
      WEB_DIR: resolve(ROOT, process.env.WEB_DIR ?? 'dist/web'),
      ...settings,
    },
  });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }

  async function stop(): Promise<void> {
    child.kill();
    await exited;
    await rm(dataDir, { recursive: true, force: true });
  }

  try {
    await Promise.race([
      expect(() => fetch(`${url}/health`)).toPass({ timeout: 90_000, intervals: [200] }),
      exited.then(() => Promise.reject(new Error('The server exited.'))),
    ]);
  } catch (cause) {
    await stop();
    throw new Error(`The server did not start:\n${output}`, { cause });
  }
  return { url, output: () => output, stop };
}
