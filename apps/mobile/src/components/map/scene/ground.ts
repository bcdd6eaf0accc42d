import { project, unproject, type Bounds, type Pixel } from '@orienteering/core';
import { listSources, tilesIn, type TileSources } from '../../../services/tiles/sources';
import { MAP_COLORS } from '../../../theme/mapColors';
import { scaleAt, type Camera, type Size } from './camera';
import type { Shape } from './shapes';

/** What lies under the course, from the bottom up. */
export interface Ground extends TileSources {
  platformMap: boolean;
  grid: boolean;
}

interface Circumstances {
  hasPlatformMap: boolean;
  isOnline: boolean;
  view: Bounds;
  zoom: number;
}

/** Further out, squares of one size on the screen are far from one size on the ground. */
const WIDEST_GRID_ZOOM = 8;

export function chooseGround(sources: TileSources, now: Circumstances): Ground {
  const platformMap = now.hasPlatformMap && now.isOnline;
  const hasTilesInView = listSources(sources).some(
    (source) =>
      now.zoom >= source.minZoom && !tilesIn(source, now.view, source.maxZoom).next().done,
  );
  // Offline, any tile may be missing.
  const mayBeBare = !platformMap && !(hasTilesInView && now.isOnline);
  return { ...sources, platformMap, grid: mayBeBare && now.zoom >= WIDEST_GRID_ZOOM };
}

/** Two lines that snake over the screen and one screen beyond it on each side. */
export function drawGrid(camera: Camera, { width, height }: Size): Shape[] {
  const sidePx = scaleAt(camera).px;
  const centre = project(camera.centre, camera.zoom);
  const linesAround = (middle: number, screenPx: number): number[] => {
    const each = Math.ceil((1.5 * screenPx) / sidePx);
    const first = Math.round(middle / sidePx) - each;
    return Array.from({ length: 2 * each + 1 }, (_, index) => (first + index) * sidePx);
  };
  const [xs, ys] = [linesAround(centre.x, width), linesAround(centre.y, height)];
  const snake = (
    key: string,
    lines: number[],
    across: number[],
    at: (line: number, end: number) => Pixel,
  ): Shape => {
    const ends = [across[0]!, across.at(-1)!];
    const path = lines.flatMap((line, index) =>
      [index, index + 1].map((end) => unproject(at(line, ends[end % 2]!), camera.zoom)),
    );
    return { kind: 'line', key, path, color: MAP_COLORS.grid, widthPx: 1 };
  };
  return [
    snake('meridians', xs, ys, (x, y) => ({ x, y })),
    snake('parallels', ys, xs, (y, x) => ({ x, y })),
  ];
}
