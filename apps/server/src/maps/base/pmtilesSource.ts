import { open } from 'node:fs/promises';
import { PMTiles, TileType, type Source } from 'pmtiles';
import type { TileSource } from './source.ts';

const RASTER_TYPES = [TileType.Png, TileType.Jpeg, TileType.Webp];

function bytesOfFile(path: string): Source {
  return {
    getKey: () => path,
    async getBytes(position, length) {
      const file = await open(path);
      try {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), { position });
        return { data: buffer.buffer.slice(0, bytesRead) };
      } finally {
        await file.close();
      }
    },
  };
}

export async function pmtilesSource(path: string): Promise<TileSource> {
  const archive = new PMTiles(bytesOfFile(path));
  const header = await archive.getHeader().catch(({ message }: Error) => {
    throw new Error(`BASE_TILES: ${path} cannot be read as PMTiles (${message}).`);
  });
  if (!RASTER_TYPES.includes(header.tileType)) {
    throw new Error(`BASE_TILES: ${path} must hold PNG, JPEG or WebP tiles, not vector tiles.`);
  }
  const { minLat: south, minLon: west, maxLat: north, maxLon: east, minZoom, maxZoom } = header;
  return {
    range: { bounds: { south, west, north, east }, minZoom, maxZoom },
    async read({ z, x, y }) {
      const found = await archive.getZxy(z, x, y);
      return found && Buffer.from(found.data);
    },
  };
}
