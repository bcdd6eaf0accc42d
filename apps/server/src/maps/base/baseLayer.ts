import type { ServerInfo } from '@orienteering/core';
import type { Settings } from '../../settings.ts';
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
