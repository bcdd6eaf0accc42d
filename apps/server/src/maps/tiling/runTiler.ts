import { fork } from 'node:child_process';
import { on } from 'node:events';
import { extname } from 'node:path';
import type { CutTile } from './cutTiles.ts';
import type { TilerMessage, TilerOutcome } from './tiler.child.ts';

const EXTENSION = extname(import.meta.url);
const TIME_LIMIT_MS = 10 * 60_000;

/** Tiles a map in a process of its own, whose memory, crashes and CPU time are not the server's. */
export async function runTiler(
  kmz: Buffer,
  signal: AbortSignal,
  saveTiles: (tiles: CutTile[]) => Promise<void>,
): Promise<TilerOutcome> {
  const child = fork(new URL(`./tiler.child${EXTENSION}`, import.meta.url), {
    execArgv: EXTENSION === '.ts' ? ['--import', 'tsx'] : [],
    serialization: 'advanced',
    timeout: TIME_LIMIT_MS,
  });
  try {
    // A failure to send shows as the child's end, below.
    child.send(kmz, () => {});
    for await (const event of on(child, 'message', { signal, close: ['close'] })) {
      const message = event[0] as TilerMessage;
      if (message.kind !== 'tiles') return message;
      await saveTiles(message.tiles);
    }
    throw new Error(`The tiler stopped with ${child.signalCode ?? `exit code ${child.exitCode}`}.`);
  } finally {
    child.kill('SIGKILL');
  }
}
