import type { TileShelf } from './tileCache';

const CACHE_NAME = 'tiles';
const PREFIX = '/saved-tiles/';
const WRITTEN_AT = 'x-written-at';

interface BrowserShelf extends TileShelf {
  read(key: string): Promise<Blob | undefined>;
}

function cacheShelf(): BrowserShelf {
  const open = (): Promise<Cache> => caches.open(CACHE_NAME);
  const find = async (key: string): Promise<Response | undefined> =>
    (await open()).match(PREFIX + key);
  return {
    async writtenAt(key) {
      const saved = await find(key);
      return saved && Number(saved.headers.get(WRITTEN_AT));
    },
    read: async (key) => (await find(key))?.blob(),
    async write(key, bytes) {
      const headers = { [WRITTEN_AT]: String(Date.now()) };
      await (await open()).put(PREFIX + key, new Response(bytes, { headers }));
    },
    remove: async (key) => void (await (await open()).delete(PREFIX + key)),
    keys: async () => (await (await open()).keys()).map(({ url }) => url.split(PREFIX)[1]!),
    clear: async () => void (await caches.delete(CACHE_NAME)),
  };
}

function memoryShelf(): BrowserShelf {
  const blobs = new Map<string, File>();
  return {
    writtenAt: async (key) => blobs.get(key)?.lastModified,
    read: async (key) => blobs.get(key),
    write: async (key, bytes) => void blobs.set(key, new File([bytes], key)),
    remove: async (key) => void blobs.delete(key),
    keys: async () => [...blobs.keys()],
    clear: async () => blobs.clear(),
  };
}

/** A page served over plain HTTP to another machine has no Cache API, and still shows its maps. */
export const browserShelf = isSecureContext ? cacheShelf() : memoryShelf();
