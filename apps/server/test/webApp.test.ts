import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from './support/server.ts';

const SCRIPT = '/_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js';

/** Each file holds its own path. */
async function serveFiles() {
  const WEB_DIR = await mkdtemp(join(tmpdir(), 'orienteering-web-'));
  onTestFinished(() => rm(WEB_DIR, { recursive: true }));
  for (const path of ['/index.html', '/sw.js', SCRIPT, `${SCRIPT}.br`]) {
    await mkdir(dirname(WEB_DIR + path), { recursive: true });
    await writeFile(WEB_DIR + path, path);
  }
  const { app } = await startServer({ env: { WEB_DIR } });
  return (url: string, headers = {}) => app.inject({ url, headers });
}

test('only a file with a hash in its name is cached for long', async () => {
  const get = await serveFiles();
  const cachingOf = async (url: string) => (await get(url)).headers['cache-control'];
  expect(await cachingOf(SCRIPT)).toBe('public, max-age=31536000, immutable');
  expect(await cachingOf('/')).toBe('public, max-age=0');
  expect(await cachingOf('/sw.js')).toBe('public, max-age=0');
});

test('a browser that takes Brotli gets the compressed file, and caches are told so', async () => {
  const get = await serveFiles();
  const { body, headers } = await get(SCRIPT, { 'accept-encoding': 'gzip, br' });
  expect(body).toBe(`${SCRIPT}.br`);
  expect(headers).toMatchObject({
    'content-encoding': 'br',
    vary: expect.stringMatching(/accept-encoding/i),
  });
  expect((await get(SCRIPT)).body).toBe(SCRIPT);
});

test("the app's own addresses get its page, and a missing file does not", async () => {
  const get = await serveFiles();
  const browser = { accept: 'text/html' };
  expect((await get('/join/ABC234', browser)).body).toBe('/index.html');
  expect((await get('/missing.js', browser)).json().error.code).toBe('not_found');
});
