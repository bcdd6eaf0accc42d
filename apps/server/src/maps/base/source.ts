import type { TileAddress, TileRange } from '@orienteering/core';

export interface TileSource {
  range: TileRange;
  /** Undefined where the layer has nothing. */
  read(tile: TileAddress): Promise<Buffer | undefined>;
}
