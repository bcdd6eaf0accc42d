import { z } from 'zod';
import type { Documents } from '../documents';
import type { TileBytes } from './download';
import { BASE_SOURCE_ID, tileKey, type Tile } from './sources';

export interface TileShelf {
  /** Undefined when the tile is not there. */
  writtenAt(key: string): Promise<number | undefined>;
  write(key: string, bytes: TileBytes): Promise<void>;
  remove(key: string): Promise<void>;
  /** Least recently written first. */
  keys(): Promise<string[]>;
  clear(): Promise<void>;
}

interface SaveOptions {
  onProgress?: (share: number) => void;
  /** A tile that was not on the shelf has arrived. */
  onDownload?: () => void;
  signal?: AbortSignal;
}

export interface TileCache {
  /** Resolves to whether the tile had to be downloaded. */
  obtain(tile: Tile): Promise<boolean>;
  /** Calling it again after a failure fetches the rest. */
  obtainAll(tiles: readonly Tile[], options?: SaveOptions): Promise<void>;
  /** As `obtainAll`, and shields the tiles from eviction while the course is among the latest. */
  saveCourse(courseId: string, tiles: readonly Tile[], options?: SaveOptions): Promise<void>;
  clear(): Promise<void>;
}

interface TileCacheParts {
  shelf: TileShelf;
  download: (tile: Tile) => Promise<TileBytes>;
  documents: Documents;
  capacity: number;
}

export const SHIELDED_COURSES = 4;
const PARALLEL_DOWNLOADS = 4;
/** Listing the shelf is slow, so it may overfill by this share before it is trimmed. */
const SLACK = 0.05;

/** An operator may change the base layer. An organiser's map never changes under its id. */
export const BASE_TILE_LIFE_MS = 30 * 24 * 3_600_000;

const SHIELDED = 'shieldedTiles';
const shieldedSchema = z.array(z.object({ courseId: z.string(), keys: z.array(z.string()) }));

export function createTileCache(parts: TileCacheParts): TileCache {
  const { shelf, download, documents, capacity } = parts;
  const underWay = new Map<string, Promise<boolean>>();
  let writesUntilTrim = 1;
  let clearings = 0;
  const outdated = new Map<string, Tile>();

  const shieldedCourses = (): z.infer<typeof shieldedSchema> =>
    documents.read(SHIELDED, shieldedSchema) ?? [];

  async function trim(): Promise<void> {
    const keys = await shelf.keys();
    const shielded = new Set(shieldedCourses().flatMap((course) => course.keys));
    const excess = Math.max(0, keys.length - capacity);
    for (const key of keys.filter((key) => !shielded.has(key)).slice(0, excess)) {
      await shelf.remove(key);
    }
  }

  async function fetchTile(key: string, tile: Tile, clearingsBefore: number): Promise<void> {
    const bytes = await download(tile);
    if (clearings !== clearingsBefore) throw new Error('The tiles have been cleared.');
    await shelf.write(key, bytes);
    if (--writesUntilTrim <= 0) {
      writesUntilTrim = capacity * SLACK;
      await trim();
    }
  }

  /** One at a time and with nobody waiting, since an old tile serves until the new one is here. */
  async function renewOutdated(): Promise<void> {
    try {
      for (const [key, tile] of outdated) await fetchTile(key, tile, clearings);
    } catch {
      // The rest are asked for again when they are next used.
    }
    outdated.clear();
  }

  async function fetchIfMissing(key: string, tile: Tile): Promise<boolean> {
    const clearingsBefore = clearings;
    const writtenAt = await shelf.writtenAt(key);
    if (writtenAt === undefined) {
      await fetchTile(key, tile, clearingsBefore);
      return true;
    }
    if (tile.source.id === BASE_SOURCE_ID && Date.now() - writtenAt > BASE_TILE_LIFE_MS) {
      const isRenewing = outdated.size > 0;
      outdated.set(key, tile);
      if (!isRenewing) void renewOutdated();
    }
    return false;
  }

  function obtain(tile: Tile): Promise<boolean> {
    const key = tileKey(tile);
    const task = underWay.get(key) ?? fetchIfMissing(key, tile).finally(() => underWay.delete(key));
    underWay.set(key, task);
    return task;
  }

  async function obtainAll(tiles: readonly Tile[], options: SaveOptions = {}): Promise<void> {
    const waiting = [...tiles].reverse();
    let done = 0;
    // A worker stops at its first failure: one bad tile spares the rest, and no network ends all.
    const work = async (): Promise<void> => {
      while (waiting.length > 0 && !options.signal?.aborted) {
        if (await obtain(waiting.pop()!)) options.onDownload?.();
        done++;
        options.onProgress?.(done / tiles.length);
      }
    };
    const workers = Array.from({ length: PARALLEL_DOWNLOADS }, work);
    await Promise.allSettled(workers);
    await Promise.all(workers);
  }

  return {
    obtain,
    obtainAll,
    async saveCourse(courseId, tiles, options) {
      const others = shieldedCourses().filter((course) => course.courseId !== courseId);
      const latest = [{ courseId, keys: tiles.map(tileKey) }, ...others];
      documents.write(SHIELDED, latest.slice(0, SHIELDED_COURSES));
      return obtainAll(tiles, options);
    },
    async clear() {
      clearings++;
      documents.remove(SHIELDED);
      await shelf.clear();
    },
  };
}
