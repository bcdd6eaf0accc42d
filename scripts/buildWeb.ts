// Replaces a folder's content with the browser app, which works offline after one visit.
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { copyFile, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, relative, resolve, sep } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { build } from 'esbuild';
import { fromRoot } from './lib/shell.js';

const APP = fromRoot('apps/mobile');
const fromApp = createRequire(join(APP, 'package.json'));
const COMPRESSIBLE = /\.(js|css|wasm|ttf)$/;

async function exportApp(outDir: string): Promise<void> {
  const command = [fromApp.resolve('expo/bin/cli'), 'export', '-p', 'web', '--output-dir', outDir];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  await promisify(execFile)(process.execPath, command, { cwd: APP, env }).catch(
    ({ stdout, stderr }: Record<string, string>) => {
      throw new Error(`expo export failed:\n${stdout}\n${stderr}`);
    },
  );
  await rm(join(outDir, 'metadata.json'));
}

/** Left to itself, the QR decoder fetches this from a CDN. */
async function addQrDecoder(outDir: string): Promise<void> {
  const fromDetector = createRequire(fromApp.resolve('barcode-detector/ponyfill'));
  const decoder = fromDetector.resolve('zxing-wasm/reader/zxing_reader.wasm');
  await copyFile(decoder, join(outDir, 'zxing_reader.wasm'));
}

async function filesIn(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
}

async function addServiceWorker(outDir: string): Promise<void> {
  const bundle = (name: string, define = {}) =>
    build({
      entryPoints: [join(APP, 'offline', name)],
      outdir: outDir,
      bundle: true,
      minify: true,
      define,
    });

  // Added here rather than in the page's template, which Metro's development server also serves.
  await bundle('register.ts');
  const page = join(outDir, 'index.html');
  const script = '<script src="/register.js" defer></script>';
  await writeFile(page, (await readFile(page, 'utf8')).replace('</body>', `${script}</body>`));

  const files = (await filesIn(outDir)).sort().map(async (file) => ({
    url: `/${relative(outDir, file).replaceAll(sep, '/')}`,
    revision: createHash('sha256')
      .update(await readFile(file))
      .digest('hex')
      .slice(0, 16),
  }));
  await bundle('sw.ts', { APP_FILES: JSON.stringify(await Promise.all(files)) });
}

/** The server sends these in place of the originals. */
async function compress(outDir: string): Promise<void> {
  const files = (await filesIn(outDir)).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(
    files.map(async (file) => writeFile(`${file}.gz`, await promisify(gzip)(await readFile(file)))),
  );
}

const [output] = process.argv.slice(2);
if (!output) throw new Error('Usage: tsx scripts/buildWeb.ts OUT_DIR');

const folder = resolve(output);
await exportApp(folder);
await addQrDecoder(folder);
await addServiceWorker(folder);
await compress(folder);
