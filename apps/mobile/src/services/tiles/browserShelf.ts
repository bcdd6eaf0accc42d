import type { TileShelf } from './tileCache';

const CACHE_NAME = 'tiles';
const PREFIX = '/saved-tiles/';

interface BrowserShelf extends TileShelf {
  read(key: string): Promise<Blob | undefined>;
}

function cacheShelf(): BrowserShelf {
  const open = (): Promise<Cache> => caches.open(CACHE_NAME);
  const find = async (key: string): Promise<Response | undefined> =>
    (await open()).match(PREFIX + key);
  return {
    has: async (key) => !!(await find(key)),
    read: async (key) => (await find(key))?.blob(),
    write: async (key, bytes) => (await open()).put(PREFIX + key, new Response(bytes)),
    remove: async (key) => void (await (await open()).delete(PREFIX + key)),
    keys: async () => (await (await open()).keys()).map(({ url }) => url.split(PREFIX)[1]!),
    clear: async () => void (await caches.delete(CACHE_NAME)),
  };
}

function memoryShelf(): BrowserShelf {
  const blobs = new Map<string, Blob>();
  return {
    has: async (key) => blobs.has(key),
    read: async (key) => blobs.get(key),
    write: async (key, bytes) => void blobs.set(key, new Blob([bytes])),
    remove: async (key) => void blobs.delete(key),
    keys: async () => [...blobs.keys()],
    clear: async () => blobs.clear(),
  };
}

/** A page served over plain HTTP to another machine has no Cache API, and still shows its maps. */
export const browserShelf = isSecureContext ? cacheShelf() : memoryShelf();
