import { cornersOf, TILE_PX } from '@orienteering/core';
import L from 'leaflet';
import { useEffect } from 'react';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { tileCache } from '../../../../services/tiles';
import { browserShelf } from '../../../../services/tiles/browserShelf';
import { tileKey, type Tile, type TileSource } from '../../../../services/tiles/sources';
import { ZOOM } from '../../scene/camera';
import { toLeaflet } from './coordinates';

interface TileLayerProps {
  map: L.Map;
  source: TileSource;
  depth: number;
}

/** A dense screen shows the next zoom level's tiles at half the size. */
const FINER_BY = L.Browser.retina ? 1 : 0;

/** Draws the tile or, with no network, its share of the closest wider one that is saved. */
async function paint(canvas: HTMLCanvasElement, tile: Tile): Promise<void> {
  await tileCache.obtain(tile).catch(() => {});
  for (let up = 0; tile.z - up >= tile.source.minZoom; up++) {
    const wider = { ...tile, z: tile.z - up, x: tile.x >> up, y: tile.y >> up };
    const saved = await browserShelf.read(tileKey(wider));
    if (!saved) continue;
    if (saved.size === 0) return;
    const picture = await createImageBitmap(saved);
    const side = picture.width / 2 ** up;
    const [left, top] = [(tile.x % 2 ** up) * side, (tile.y % 2 ** up) * side];
    canvas.getContext('2d')!.drawImage(picture, left, top, side, side, 0, 0, TILE_PX, TILE_PX);
    return picture.close();
  }
}

class SavedTiles extends L.GridLayer {
  private readonly source: TileSource;

  constructor(source: TileSource, zIndex: number) {
    super({
      zIndex,
      tileSize: TILE_PX / 2 ** FINER_BY,
      bounds: L.latLngBounds(cornersOf(source.bounds).map(toLeaflet)),
      minZoom: source.minZoom - 1,
      maxZoom: ZOOM.most,
      minNativeZoom: source.minZoom - FINER_BY,
      maxNativeZoom: source.maxZoom - FINER_BY,
    });
    this.source = source;
  }

  protected override createTile({ x, y, z }: L.Coords, done: L.DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_PX;
    paint(canvas, { source: this.source, x, y, z: z + FINER_BY }).then(
      () => done(undefined, canvas),
      (error: Error) => done(error, canvas),
    );
    return canvas;
  }
}

export function TileLayer({ map, source, depth }: TileLayerProps): null {
  // Drawn again when the network returns, to fill the gaps.
  const isOnline = useIsOnline();
  useEffect(() => {
    const layer = new SavedTiles(source, depth).addTo(map);
    return () => void layer.remove();
  }, [map, source, depth, isOnline]);
  return null;
}
