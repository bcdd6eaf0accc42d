import { isApiError, type TileRange } from '@orienteering/core';
import sharp from 'sharp';
import { readPictures } from '../pictures.ts';
import { cutTiles, type CutTile } from './cutTiles.ts';
import { chooseTileRange } from './zoomRange.ts';

export type TilerOutcome = { kind: 'ready'; range: TileRange } | { kind: 'failed'; cause: string };
export type TilerMessage = { kind: 'tiles'; tiles: CutTile[] } | TilerOutcome;

const TILES_PER_MESSAGE = 32;

function send(message: TilerMessage): void {
  process.send!(message);
}

async function tile(kmz: Uint8Array): Promise<TilerOutcome> {
  const pictures = await readPictures(kmz);
  const range = chooseTileRange(pictures);
  const batch: CutTile[] = [];
  const flush = (): void => send({ kind: 'tiles', tiles: batch.splice(0) });
  await cutTiles(pictures, range, (cut) => batch.push(cut) === TILES_PER_MESSAGE && flush());
  if (batch.length > 0) flush();
  return { kind: 'ready', range };
}

sharp.cache(false);
sharp.concurrency(1);

// The channel closes when the server dies, however it dies.
process.on('disconnect', () => process.exit());
process.once('message', async (kmz: Uint8Array) => {
  try {
    send(await tile(kmz));
  } catch (error) {
    if (!isApiError(error)) throw error;
    send({ kind: 'failed', cause: error.message });
  }
});
