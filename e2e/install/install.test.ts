import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { inventTrack } from '../../apps/server/src/demo/tracks.ts';
import { findChromium } from '../../scripts/lib/chromium.js';
import { ROOT } from '../../scripts/lib/shell.js';
import { enter, signUp, uploadRun } from '../support/clients.ts';
import { launchServer } from '../support/serverProcess.ts';

// Installing compiles the SQLite driver, and from git it builds the whole project as well.
const SLOW = { timeout: 20 * 60_000 };
const PATIENCE = { timeout: 120_000 };

async function npm(cwd: string, ...args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)('npm', args, { cwd, maxBuffer: 2 ** 26 });
  return stdout.trim();
}

async function emptyProject(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'orienteering-install-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'package.json'), '{}');
  return folder;
}

async function expectAppToOpen(url: string): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  const missing: string[] = [];
  page.on(
    'response',
    (response) => void (response.status() === 404 && missing.push(response.url())),
  );
  await page.goto(url);
  await page.getByRole('button', { name: 'Sign in' }).first().waitFor(PATIENCE);
  expect(missing).toEqual([]);
}

async function expectWorkingDemo(folder: string, source: string): Promise<void> {
  await npm(folder, 'install', '--prefix', folder, '--no-audit', '--no-fund', source);
  const installed = await readdir(join(folder, 'node_modules'));
  expect(installed.filter((name) => /^(expo|react|typescript|tsx)/.test(name))).toEqual([]);

  const command = [join(folder, 'node_modules/.bin/gps-orienteering')];
  const server = await launchServer({ command, cwd: folder, demo: true, env: { WEB_DIR: '' } });
  onTestFinished(async () => void (await server.stop()));
  await expectAppToOpen(server.url);

  const runner = await signUp(server.url);
  const { api } = runner;
  const code = (await api.getServerInfo()).demo!.eventCode;
  expect(server.output()).toContain(code);
  const { id } = await api.findEventByCode({ params: { code } });
  const runId = await enter(runner, { id, code });
  const getEvent = () => api.getEvent({ params: { id } });
  await uploadRun(
    runner,
    runId,
    inventTrack((await getEvent()).course, { metresPerSecond: 5, bow: 0 }),
  );

  const { results } = await api.getResults({ params: { id } });
  expect(results[0]).toMatchObject({ id: runId, status: 'finished', rank: 1, provisional: false });
  await expect.poll(async () => (await getEvent()).map?.status, PATIENCE).toBe('ready');
  expect((await api.searchPlaces({ query: { q: 'Stockholm' } })).places[0]?.name).toBe('Stockholm');
}

test('the tarball installs elsewhere, serves the app and completes a race', SLOW, async () => {
  const folder = await emptyProject();
  const printed = await npm(ROOT, 'pack', '--silent', '--pack-destination', folder);
  await expectWorkingDemo(folder, join(folder, printed));
});

test('the last commit does so too, from a git address', SLOW, async () => {
  await expectWorkingDemo(await emptyProject(), `git+${pathToFileURL(ROOT).href}`);
});
