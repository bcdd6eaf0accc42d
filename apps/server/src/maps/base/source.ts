import type { TileRange } from '@orienteering/core';
import type { TileAddress } from '../tiling/mercator.ts';

export interface TileSource {
  range: TileRange;
  /** Undefined where the layer has nothing. */
  read(tile: TileAddress): Promise<Buffer | undefined>;
}
