import { OUTBOUND_TIMEOUT_MS } from '../../http/outbound.ts';
import type { TileSource } from './source.ts';

const WHOLE_WORLD = { south: -85.05, west: -180, north: 85.05, east: 180 };
const LARGEST_TILE_BYTES = 4 * 2 ** 20;

async function download(url: string, publicUrl: string): Promise<Buffer | undefined> {
  const response = await fetch(url, {
    // Tile providers ask to be told who is calling.
    headers: { 'user-agent': `gps-orienteering (+${publicUrl})` },
    redirect: 'error',
    signal: AbortSignal.timeout(OUTBOUND_TIMEOUT_MS),
  }).catch(({ name, cause }) => {
    // The error's own message can quote the URL, and with it the key.
    throw new Error(`The request failed: ${cause?.code ?? cause?.message ?? name}.`);
  });
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of response.body ?? []) {
    bytes += chunk.length;
    if (bytes > LARGEST_TILE_BYTES) throw new Error('The reply is too large for a tile.');
    chunks.push(chunk);
  }
  if (response.status === 204 || response.status === 404) return undefined;
  if (!response.ok) throw new Error(`The provider answered ${response.status}.`);
  return Buffer.concat(chunks);
}

/** Passing tiles through our server keeps the provider's key, and runners' addresses, private. */
export function urlSource(template: string, maxZoom: number, publicUrl: string): TileSource {
  return {
    range: { bounds: WHOLE_WORLD, minZoom: 0, maxZoom },
    read(tile) {
      const url = template.replace(/\{([zxy])\}/g, (_, part: 'z' | 'x' | 'y') => `${tile[part]}`);
      return download(url, publicUrl);
    },
  };
}
