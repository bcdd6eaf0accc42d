import { boundsOf, project, TILE_PX, tileSpan } from '@orienteering/core';
import type { Bounds, TileRange } from '@orienteering/core';
import type { Picture } from '../pictures.ts';

const DEEPEST_ZOOM = 22;
/** Room for the largest map, turned. It stops one fine inset from blowing up a coarse sheet. */
const MOST_DEEPEST_TILES = 6000;
/** At the shallowest zoom the whole map is about this wide. */
const OVERVIEW_PIXELS = 64;

/** The zoom, with its fraction, at which one pixel of the picture is one pixel of a tile. */
export function ownZoom({ corners, width, height }: Picture): number {
  const points = corners.map((corner) => project(corner, 0));
  const side = (from: number, to: number): number =>
    Math.hypot(points[to]!.x - points[from]!.x, points[to]!.y - points[from]!.y);
  return Math.log2((width / side(0, 1)) * (height / side(1, 2))) / 2;
}

/** A tile counts once for each picture that touches it, as the work of drawing it does. */
export function countTiles(areas: readonly Bounds[], z: number): number {
  return areas.reduce((sum, bounds) => {
    const { left, right, top, bottom } = tileSpan(bounds, z);
    return sum + (right - left + 1) * (bottom - top + 1);
  }, 0);
}

export function chooseTileRange(pictures: readonly Picture[]): TileRange {
  const areas = pictures.map(({ corners }) => boundsOf(corners));
  let maxZoom = Math.max(0, Math.min(DEEPEST_ZOOM, Math.round(Math.max(...pictures.map(ownZoom)))));
  while (maxZoom > 0 && countTiles(areas, maxZoom) > MOST_DEEPEST_TILES) maxZoom--;

  const bounds = boundsOf(pictures.flatMap(({ corners }) => corners));
  const worldShare = (bounds.east - bounds.west) / 360;
  const overviewZoom = Math.floor(Math.log2(OVERVIEW_PIXELS / TILE_PX / worldShare));
  return { bounds, minZoom: Math.max(0, Math.min(maxZoom, overviewZoom)), maxZoom };
}
