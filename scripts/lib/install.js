import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { doOnce } from './lock.js';
import { fromRoot, run } from './shell.js';

/** npm's own record of what it last installed. It is written last. */
const INSTALLED = fromRoot('node_modules/.package-lock.json');

/**
 * @param {string} file
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
const packagesIn = (file) => JSON.parse(readFileSync(file, 'utf8')).packages;

function matchesLockFile() {
  if (!existsSync(INSTALLED)) return false;
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn(fromRoot('package-lock.json'))).every(
    ([path, { version, optional }]) =>
      path === '' || (path in installed ? installed[path]?.version === version : optional),
  );
}

/** @param {string[]} args */
function npm(...args) {
  const cli = process.env.npm_execpath;
  // An outer `npm install -g` of this repository would otherwise hand down its own
  // destination, and an `--allow-scripts` that npm refuses inside a project.
  const env = { ...process.env, npm_config_allow_scripts: undefined };
  const here = [...args, '--global=false', '--location=project', '--prefix', fromRoot()];
  return cli ? run(process.execPath, [cli, ...here], { env }) : run('npm', here, { env });
}

/** Leaves compiling to `ensureSqlite`, so that only commands that need a database wait for it. */
export function ensureInstalled() {
  return doOnce('install', matchesLockFile, () => {
    console.error('Installing dependencies…');
    const command = existsSync(INSTALLED) ? ['install', '--no-save'] : ['ci'];
    return npm(...command, '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund');
  });
}

function sqliteLoads() {
  try {
    const Database = createRequire(import.meta.url)('better-sqlite3');
    new Database(':memory:').close();
    return true;
  } catch {
    return false;
  }
}

/** Also mends a driver that was built for another version of Node. */
export function ensureSqlite() {
  return doOnce('sqlite', sqliteLoads, () => {
    console.error('Building the SQLite driver…');
    return npm('rebuild', 'better-sqlite3', '--ignore-scripts=false');
  });
}
