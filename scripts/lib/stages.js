import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from './shell.js';

/**
 * Prints a stage's output in one piece when it ends, so that stages can run side by side.
 * A failure sets the exit code, and leaves the other stages to run.
 * @param {string} command
 */
async function runStage(command) {
  console.log(`Started: ${command}`);
  const began = Date.now();
  const child = spawn(command, { cwd: ROOT, shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  /** @type {Buffer[]} */
  const output = [];
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (bytes) => output.push(bytes));
  const [status] = await once(child, 'close');
  const seconds = Math.round((Date.now() - began) / 1000);
  const verdict = `${status === 0 ? 'Passed' : 'FAILED'} in ${seconds} s: ${command}`;
  console.log(`\n${Buffer.concat(output).toString().trim()}\n${verdict}\n`);
  if (status !== 0) process.exitCode = 1;
  return verdict;
}

/**
 * Runs each list of commands in order, and the lists side by side. Gives a line for each command.
 * @param {string[][]} lanes
 */
export async function runLanes(...lanes) {
  /** @type {string[]} */
  const verdicts = [];
  await Promise.all(
    lanes.map(async (lane) => {
      for (const command of lane) verdicts.push(await runStage(command));
    }),
  );
  return verdicts;
}
