import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { ensureInstalled, ensureSqlite } from './install.js';
import { doOnce } from './lock.js';
import { fromRoot, runTypeScript, together } from './shell.js';

const PRODUCTS = {
  server: {
    title: 'the server',
    script: 'scripts/buildServer.ts',
    output: 'dist/server.js',
    inputs: ['scripts/serverBundle.ts', 'apps/server/src', 'packages/core/src'],
  },
  places: {
    title: 'the place index',
    script: 'scripts/buildPlaces.ts',
    output: 'dist/places.bin',
    inputs: ['apps/server/src/places'],
  },
  web: {
    title: 'the browser app',
    script: 'scripts/buildWeb.ts',
    output: 'dist/web',
    inputs: ['apps/mobile', 'packages/core/src'],
  },
};

const NOT_SOURCE = /^(node_modules|dist|test|ios|android|\.(?!env).*|.*\.tsbuildinfo)$/;

/**
 * @param {string} path
 * @returns {string[]}
 */
function filesUnder(path) {
  if (!statSync(fromRoot(path)).isDirectory()) return [path];
  const names = readdirSync(fromRoot(path)).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => filesUnder(`${path}/${name}`));
}

/** @param {string[]} paths */
function fingerprintOf(paths) {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(filesUnder)) {
    hash.update(`${file}\0`).update(readFileSync(fromRoot(file)));
  }
  // Expo writes these into the app.
  const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(inlined.sort().join()).digest('hex');
}

/**
 * Builds a product unless it was built from files with just this content.
 * @param {keyof typeof PRODUCTS} name
 */
async function ensureBuilt(name) {
  const { title, script, output, inputs } = PRODUCTS[name];
  const stamp = fromRoot('.cache', `${name}.built`);
  const fingerprint = fingerprintOf([script, ...inputs, 'package-lock.json']);
  const isFresh = () =>
    existsSync(fromRoot(output)) &&
    existsSync(stamp) &&
    readFileSync(stamp, 'utf8') === fingerprint;

  await doOnce(name, isFresh, async () => {
    console.error(`Building ${title}…`);
    rmSync(stamp, { force: true });
    await runTypeScript(script, fromRoot(output));
    writeFileSync(stamp, fingerprint);
  });
}

/** Everything in dist/. */
export async function ensureDist() {
  await ensureInstalled();
  await together([ensureBuilt('server'), ensureBuilt('places'), ensureBuilt('web')]);
}

/** All that the server needs to run. With `WEB_DIR` set, it serves that browser build instead. */
export async function ensureRunnable() {
  await ensureInstalled();
  await together([
    ensureSqlite(),
    ensureBuilt('server'),
    ensureBuilt('places'),
    process.env.WEB_DIR ?? ensureBuilt('web'),
  ]);
}
