import { OUTBOUND_TIMEOUT_MS, serviceFailed } from '../../http/outbound.ts';
import { imageTypeOf } from '../imageType.ts';
import type { TileSource } from './source.ts';

const WHOLE_WORLD = { south: -85.05, west: -180, north: 85.05, east: 180 };
const LARGEST_TILE_BYTES = 4 * 2 ** 20;

async function download(url: string, publicUrl: string): Promise<Buffer | undefined> {
  const response = await fetch(url, {
    // Tile providers ask to be told who is calling.
    headers: { 'user-agent': `gps-orienteering (+${publicUrl})` },
    redirect: 'error',
    signal: AbortSignal.timeout(OUTBOUND_TIMEOUT_MS),
  });
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of response.body ?? []) {
    bytes += chunk.length;
    if (bytes > LARGEST_TILE_BYTES) throw new Error('Too large for a tile.');
    chunks.push(chunk);
  }
  if (response.status === 204 || response.status === 404) return undefined;
  const image = Buffer.concat(chunks);
  if (!response.ok || !imageTypeOf(image)) throw new Error('Not a tile.');
  return image;
}

/** Passing tiles through our server keeps the provider's key, and runners' addresses, private. */
export function urlSource(template: string, maxZoom: number, publicUrl: string): TileSource {
  return {
    range: { bounds: WHOLE_WORLD, minZoom: 0, maxZoom },
    read(tile) {
      const url = template.replace(/\{([zxy])\}/g, (_, part: 'z' | 'x' | 'y') => `${tile[part]}`);
      return download(url, publicUrl).catch(() => {
        throw serviceFailed('The base map');
      });
    },
  };
}
