import { BASE_TILE_PATH, MAP_TILE_PATH, tileSpan } from '@orienteering/core';
import type { Bounds, CourseMap, ServerInfo, TileAddress } from '@orienteering/core';

export interface TileSource {
  /** Also its folder in the cache. */
  id: string;
  /** On our server, with `:z`, `:x` and `:y` to fill in. */
  path: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

export interface TileSources {
  base: TileSource | null;
  own: TileSource | null;
}

export interface Tile extends TileAddress {
  source: TileSource;
}

export const BASE_SOURCE_ID = 'base';

export function tileSourcesOf(
  map: CourseMap | null | undefined,
  baseLayer: ServerInfo['baseLayer'] | undefined,
): TileSources {
  return {
    base: baseLayer ? { ...baseLayer, id: BASE_SOURCE_ID, path: BASE_TILE_PATH } : null,
    own: map?.tiles
      ? { ...map.tiles, id: `map-${map.id}`, path: MAP_TILE_PATH.replace(':id', map.id) }
      : null,
  };
}

/** Bottom layer first. */
export function listSources({ base, own }: TileSources): TileSource[] {
  return [base, own].filter((source) => source !== null);
}

/** The layout in which react-native-maps looks for files. */
export function tileKey({ source, z, x, y }: Tile): string {
  return `${source.id}/${z}/${x}/${y}`;
}

export function tilePath({ source, z, x, y }: Tile): string {
  return source.path.replace(':z/:x/:y', `${z}/${x}/${y}`);
}

/** The source's tiles that touch an area, one at a time, since a wide area has millions. */
export function* tilesIn(source: TileSource, area: Bounds, z: number): Generator<Tile> {
  const wanted = tileSpan(area, z);
  const covered = tileSpan(source.bounds, z);
  const columns = 2 ** z;
  covered.right = Math.min(covered.right, covered.left + columns - 1);
  const bottom = Math.min(wanted.bottom, covered.bottom);
  // Either box may reach over the date line.
  for (const turn of [0, -columns, columns]) {
    const right = Math.min(wanted.right, covered.right + turn);
    for (let x = Math.max(wanted.left, covered.left + turn); x <= right; x++) {
      for (let y = Math.max(wanted.top, covered.top); y <= bottom; y++) {
        yield { source, z, x: (x + columns) % columns, y };
      }
    }
  }
}
