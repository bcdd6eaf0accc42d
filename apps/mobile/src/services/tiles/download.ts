import { UnreachableError } from '@orienteering/core';
import { tilePath, type Tile } from './sources';

/** A picture, or no bytes where the layer has nothing to show. */
export type TileBytes = Uint8Array<ArrayBuffer>;

const TIMEOUT_MS = 20_000;
const NO_CONTENT = 204;

const SIGNATURES = [
  { offset: 0, text: '\x89PNG' },
  { offset: 0, text: '\xff\xd8\xff' },
  { offset: 8, text: 'WEBP' },
];

function isPicture(bytes: Uint8Array): boolean {
  return SIGNATURES.some(
    ({ offset, text }) =>
      String.fromCharCode(...bytes.subarray(offset, offset + text.length)) === text,
  );
}

export function createTileDownloader(
  serverUrl: string,
  readToken: () => Promise<string | null>,
): (tile: Tile) => Promise<TileBytes> {
  return async (tile) => {
    const headers = { authorization: `Bearer ${await readToken()}` };
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
    try {
      const reply = await fetch(serverUrl + tilePath(tile), { headers, signal: abort.signal });
      const bytes = new Uint8Array(await reply.arrayBuffer());
      // When the connection breaks, Android's `fetch` hands over what it has as if that were all.
      const isWhole = bytes.length >= Number(reply.headers.get('content-length'));
      // A login page answers 200, under any content type, so only the bytes can be believed.
      if (reply.status === NO_CONTENT || (reply.ok && isWhole && isPicture(bytes))) return bytes;
      throw new UnreachableError(`The reply (${reply.status}) is not a tile.`);
    } finally {
      clearTimeout(timer);
    }
  };
}
