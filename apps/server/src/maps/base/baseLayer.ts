import type { ServerInfo, TileAddress } from '@orienteering/core';
import type { FastifyBaseLogger } from 'fastify';
import { serviceFailed } from '../../http/outbound.ts';
import type { Settings } from '../../settings.ts';
import { imageTypeOf } from '../imageType.ts';
import { isTileUrl } from '../settings.ts';
import { pmtilesSource } from './pmtilesSource.ts';
import type { TileSource } from './source.ts';
import { urlSource } from './urlSource.ts';

/** Null when the operator has set none. Throws, naming the setting, when its file is unusable. */
export async function openBaseLayer({ maps, publicUrl }: Settings): Promise<TileSource | null> {
  if (!maps) return null;
  return isTileUrl(maps.BASE_TILES)
    ? urlSource(maps.BASE_TILES, maps.BASE_MAX_ZOOM, publicUrl)
    : pmtilesSource(maps.BASE_TILES);
}

export async function describeBaseLayer(settings: Settings): Promise<ServerInfo['baseLayer']> {
  const source = await openBaseLayer(settings);
  return source && { ...source.range, attribution: settings.maps!.BASE_ATTRIBUTION };
}

/** Only the operator can mend a failure, so its cause goes to the log. */
export async function readBaseTile(
  source: TileSource,
  tile: TileAddress,
  log: FastifyBaseLogger,
): Promise<Buffer | undefined> {
  if (tile.z > source.range.maxZoom) return undefined;
  try {
    const image = await source.read(tile);
    if (image && !imageTypeOf(image)) throw new Error('The tile is not a PNG, JPEG or WebP.');
    return image;
  } catch (error) {
    log.warn(`BASE_TILES: ${(error as Error).message}`);
    throw serviceFailed('The base map');
  }
}
