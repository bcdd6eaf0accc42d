import { boundsOf, cornersOf, coursePath, offsetBy } from '@orienteering/core';
import type { Bounds, RaceCourse } from '@orienteering/core';
import { listSources, tilesIn, type Tile, type TileSource, type TileSources } from './sources';

export type CourseLayout = Pick<RaceCourse, 'id' | 'start' | 'finish'> & {
  controls: readonly RaceCourse['start'][];
};

export const MOST_TILES_PER_LAYER = 600;
/** Room for a runner who strays off the course. */
const MARGIN_M = 400;
/** About 0.4 m a pixel in mid latitudes: no orienteering map shows finer detail. */
const DEEPEST_ZOOM = 18;
/** From here on, a screen shows some 20 km. */
const WIDEST_ZOOM = 11;

function areaAround(course: CourseLayout): Bounds {
  const [northWest, southEast] = cornersOf(boundsOf(coursePath(course)));
  return boundsOf([
    offsetBy(northWest, -MARGIN_M, MARGIN_M),
    offsetBy(southEast, MARGIN_M, -MARGIN_M),
  ]);
}

/** Whole zoom levels, from wide to close, for as long as they fit. The map enlarges the last. */
function layerTiles(source: TileSource, area: Bounds): Tile[] {
  const { minZoom, maxZoom } = source;
  const tiles: Tile[] = [];
  const widest = Math.max(minZoom, Math.min(maxZoom, WIDEST_ZOOM));
  const deepest = Math.max(minZoom, Math.min(maxZoom, DEEPEST_ZOOM));
  for (let z = widest; z <= deepest; z++) {
    const whole = tiles.length;
    for (const tile of tilesIn(source, area, z)) {
      if (tiles.push(tile) > MOST_TILES_PER_LAYER) return tiles.slice(0, whole);
    }
  }
  return tiles;
}

/** What a race needs, with the organiser's own map first. */
export function courseTiles(course: CourseLayout, sources: TileSources): Tile[] {
  const area = areaAround(course);
  return listSources(sources)
    .reverse()
    .flatMap((source) => layerTiles(source, area));
}
