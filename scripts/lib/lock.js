import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { fromRoot } from './shell.js';

/** @param {string} file */
function isAbandoned(file) {
  try {
    process.kill(Number(readFileSync(file, 'utf8')), 0);
    return false;
  } catch (error) {
    return /** @type {NodeJS.ErrnoException} */ (error).code === 'ESRCH';
  }
}

/**
 * Does `work` unless `isDone()`. Commands started side by side take turns, so it is done once.
 * @param {string} name
 * @param {() => boolean} isDone
 * @param {() => Promise<void>} work
 */
export async function doOnce(name, isDone, work) {
  if (isDone()) return;
  const file = fromRoot('.cache', `${name}.lock`);
  mkdirSync(fromRoot('.cache'), { recursive: true });
  for (let waits = 0; ;) {
    try {
      writeFileSync(file, String(process.pid), { flag: 'wx' });
      break;
    } catch (error) {
      if (/** @type {NodeJS.ErrnoException} */ (error).code !== 'EEXIST') throw error;
      if (isAbandoned(file)) rmSync(file, { force: true });
      else {
        if (waits++ === 0) console.error(`Waiting for the command that holds ${file}…`);
        await sleep(250);
      }
    }
  }
  try {
    if (!isDone()) await work();
  } finally {
    rmSync(file, { force: true });
  }
}
