import { clamp } from '@orienteering/core';
import { useEffect, useState, type ReactElement } from 'react';
import { UrlTile } from 'react-native-maps';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { tileCache } from '../../../../services/tiles';
import { tileFolderPath } from '../../../../services/tiles/shelf';
import { tilesIn, type Tile, type TileSource } from '../../../../services/tiles/sources';
import { BASE_TILE_LIFE_MS } from '../../../../services/tiles/tileCache';
import { viewBounds, type Camera, type Size } from '../../scene/camera';
import type { Ground } from '../../scene/ground';

interface TileLayersProps {
  ground: Ground;
  camera: Camera;
  size: Size;
}

/** A phone's dense screen reads the next zoom level too. */
function tilesOnScreen(source: TileSource | null, camera: Camera, size: Size): Tile[] {
  const zoom = Math.floor(camera.zoom);
  if (!source || zoom + 1 < source.minZoom) return [];
  const levels = new Set([zoom, zoom + 1].map((z) => clamp(z, source.minZoom, source.maxZoom)));
  return [...levels].flatMap((z) => [...tilesIn(source, viewBounds(camera, size), z)]);
}

/**
 * `UrlTile` cannot send our token, and on iOS it would store an error page as a tile. So it is
 * kept offline, and reads the files that the tile cache downloads.
 */
export function TileLayers({ ground, camera, size }: TileLayersProps): ReactElement {
  const { base, own } = ground;
  const isOnline = useIsOnline();
  const [downloads, setDownloads] = useState(0);

  useEffect(() => {
    if (!isOnline) return;
    const movedOn = new AbortController();
    const tiles = [own, base].flatMap((source) => tilesOnScreen(source, camera, size));
    let hasNews = false;
    tileCache
      .obtainAll(tiles, { signal: movedOn.signal, onDownload: () => (hasNews = true) })
      .catch(() => {})
      .finally(() => hasNews && setDownloads((count) => count + 1));
    return () => movedOn.abort();
  }, [base, own, camera, size, isOnline]);

  // Never fetched. Changing it makes both platforms read the files again, and iOS restack its
  // overlays with the tiles at the bottom.
  const edition = [downloads, base?.id, own?.id, ground.platformMap].join('-');
  // Both stay mounted, since iOS would put a late arrival on top of the course.
  return (
    <>
      {[base, own].map((source, depth) => (
        <UrlTile
          key={depth}
          offlineMode
          urlTemplate={`file:///unused/${edition}/{z}/{x}/{y}`}
          tileCachePath={tileFolderPath(source?.id ?? 'none')}
          // Offline it expires nothing, but without one, reading a file resets its date.
          tileCacheMaxAge={BASE_TILE_LIFE_MS / 1000}
          maximumNativeZ={source?.maxZoom ?? 1}
          shouldReplaceMapContent={depth === 0 && !ground.platformMap}
          zIndex={depth - 2}
        />
      ))}
    </>
  );
}
