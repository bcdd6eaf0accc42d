import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join, resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '../..');

/** @param {string[]} parts */
export const fromRoot = (...parts) => join(ROOT, ...parts);

/**
 * npm runs scripts from the project's root, wherever the user typed the command.
 * @param {string} path
 */
export const asTyped = (path) => resolve(process.env.INIT_CWD ?? '.', path);

/**
 * Runs a command in the project's root and throws if it fails. Its output goes to standard error,
 * so that installing and building never mix with what a script prints.
 * @param {string} command
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 */
export async function run(command, args, options) {
  const child = spawn(command, args, { cwd: ROOT, stdio: ['ignore', 2, 2], ...options });
  const [status] = await once(child, 'close');
  if (status !== 0) throw new Error(`Failed: ${[command, ...args].join(' ')}`);
}

/**
 * @param {string} file
 * @param {string[]} args
 */
export const runTypeScript = (file, ...args) =>
  run(process.execPath, ['--import', 'tsx', file, ...args]);

/**
 * Ends a script with one line in place of a stack trace: the command has already said why.
 * @param {Error} error
 * @returns {never}
 */
export function giveUp(error) {
  console.error(error.message);
  process.exit(1);
}

/**
 * `Promise.all`, except that a failure waits for the rest, so that no command is left running.
 * @template {unknown[] | []} Jobs
 * @param {Jobs} jobs
 */
export async function together(jobs) {
  await Promise.allSettled(jobs);
  return Promise.all(jobs);
}
