import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { at, controlsAt, raceCourse } from '@orienteering/core/testing';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import type { Documents } from '../../src/services/documents';
import { courseTiles, MOST_TILES_PER_LAYER } from '../../src/services/tiles/courseTiles';
import { createTileDownloader } from '../../src/services/tiles/download';
import { tileKey, tileSourcesOf, type Tile } from '../../src/services/tiles/sources';
import {
  BASE_TILE_LIFE_MS,
  createTileCache,
  SHIELDED_COURSES,
  type TileShelf,
} from '../../src/services/tiles/tileCache';

const WORLD = { south: -85, west: -180, north: 85, east: 180 };
const sources = tileSourcesOf(null, { bounds: WORLD, minZoom: 0, maxZoom: 19, attribution: '' });
const PNG = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');

/** The usual tile formula, apart from the app's own. */
function keyAt({ lat, lon }: { lat: number; lon: number }, z: number): string {
  const y = 0.5 - Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)) / (2 * Math.PI);
  return `base/${z}/${Math.floor(((lon + 180) / 360) * 2 ** z)}/${Math.floor(y * 2 ** z)}`;
}

describe('the tiles of a course', () => {
  it('cover it and a margin at every zoom that a race uses', () => {
    const keys = courseTiles(raceCourse(), sources).map(tileKey);
    for (const place of [at(0, 0), at(-390, -390), at(590, 590)]) {
      expect(keys).toEqual(expect.arrayContaining([11, 15, 18].map((z) => keyAt(place, z))));
    }
    expect(keys).not.toContain(keyAt(at(800, 0), 18));
  });

  it('give up detail, not ground, on a course of 30 km', () => {
    const tiles = courseTiles(raceCourse({ controls: controlsAt([30_000, 30_000]) }), sources);
    expect(tiles.length).toBeLessThanOrEqual(MOST_TILES_PER_LAYER);
    expect(tiles.at(-1)!.z).toBe(13);
    expect(tiles.map(tileKey)).toContain(keyAt(at(30_000, 30_000), 13));
  });

  it('lie on both sides of the date line, and not round the world', () => {
    const [start, finish] = [
      { lat: -16.8, lon: 179.999 },
      { lat: -16.8, lon: -179.999 },
    ];
    const keys = courseTiles({ id: 'course', start, finish, controls: [] }, sources).map(tileKey);
    expect(keys).toEqual(expect.arrayContaining([keyAt(start, 18), keyAt(finish, 18)]));
    expect(new Set(keys).size).toBe(keys.length);
  });
});

describe('the tile cache', () => {
  let reply: (path: string) => [status: number, body: string | Buffer];
  let requests: { path: string; authorization?: string }[];
  const server = createServer(({ url, headers }, response) => {
    requests.push({ path: url!, authorization: headers.authorization });
    const [status, body] = reply(url!);
    response.writeHead(status, { 'content-type': 'image/png' }).end(body);
  });
  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => void server.close());

  function openCache(capacity = 100) {
    [reply, requests] = [() => [200, PNG], []];
    const stored = new Map<string, Uint8Array>();
    const dates = new Map<string, number>();
    const shelf: TileShelf = {
      writtenAt: async (key) => (stored.has(key) ? dates.get(key) : undefined),
      async write(key, bytes) {
        stored.set(key, bytes);
        dates.set(key, Date.now());
      },
      remove: async (key) => void stored.delete(key),
      keys: async () => [...stored.keys()],
      clear: async () => stored.clear(),
    };
    const values = new Map<string, unknown>();
    const documents: Documents = {
      read: (name, schema) => schema.safeParse(values.get(name)).data,
      write: (name, value) => !!values.set(name, value),
      remove: (name) => void values.delete(name),
      clear: () => values.clear(),
    };
    const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    const download = createTileDownloader(url, async () => 'secret');
    const reopen = () => createTileCache({ shelf, download, documents, capacity });
    return { cache: reopen(), reopen, stored, dates };
  }
  const row = (y: number, count: number): Tile[] =>
    Array.from({ length: count }, (_, x) => ({ source: sources.base!, z: 10, x, y }));

  it('sends the token, and asks once for each tile, an empty one included', async () => {
    const { cache, stored } = openCache();
    reply = (path) => (path.endsWith('/0/0') ? [200, PNG] : [204, '']);
    await Promise.all([cache.obtainAll(row(0, 2)), cache.obtainAll(row(0, 2))]);
    await cache.obtainAll(row(0, 2));

    expect(requests).toHaveLength(2);
    expect(requests).toContainEqual({ path: '/base-tiles/10/1/0', authorization: 'Bearer secret' });
    expect(['base/10/0/0', 'base/10/1/0'].map((key) => stored.get(key)!.length)).toEqual([8, 0]);
  });

  it.each([
    ['a login page', 200, '<html>Sign in to the Wi-Fi</html>'],
    ['an empty page', 200, ''],
    ['an error page', 502, 'Bad gateway'],
    ['a picture of an error', 404, PNG],
  ])('does not store %s', async (_, status, body) => {
    const { cache, stored } = openCache();
    reply = () => [status, body];
    await expect(cache.saveCourse('course', row(0, 50))).rejects.toThrow('is not a tile');
    expect(stored.size).toBe(0);
    expect(requests.length).toBeLessThan(10);
  });

  it('does not store a picture that was cut short, as Android reports a lost connection', async () => {
    const { cache, stored } = openCache();
    const cutShort = new Response(PNG, { headers: { 'content-length': '20000' } });
    const fetched = vi.spyOn(globalThis, 'fetch').mockResolvedValue(cutShort);
    await expect(cache.obtain(row(0, 1)[0]!)).rejects.toThrow('is not a tile');
    fetched.mockRestore();
    expect(stored.size).toBe(0);
  });

  it('renews old base tiles, and keeps them for as long as that fails', async () => {
    const { cache, stored, dates } = openCache();
    await cache.saveCourse('course', row(0, 3));
    for (const x of [0, 1]) dates.set(`base/10/${x}/0`, Date.now() - BASE_TILE_LIFE_MS - 1);
    const sizes = () => [0, 1, 2].map((x) => stored.get(`base/10/${x}/0`)!.length);

    [reply, requests] = [() => [502, ''], []];
    await cache.saveCourse('course', row(0, 3));
    await vi.waitFor(() => expect(requests).toHaveLength(1));
    expect(sizes()).toEqual([8, 8, 8]);

    reply = () => [200, Buffer.concat([PNG, PNG])];
    await vi.waitFor(async () => {
      await cache.saveCourse('course', row(0, 3));
      expect(sizes()).toEqual([16, 16, 8]);
    });
  });

  it('reports progress, and on a second try fetches only what is missing', async () => {
    const { cache } = openCache();
    const shares: number[] = [];
    const onProgress = (share: number) => shares.push(share);
    reply = (path) => (path.endsWith('/3/0') ? [500, ''] : [200, PNG]);
    await expect(cache.saveCourse('course', row(0, 10), { onProgress })).rejects.toThrow();
    expect(shares.at(-1)).toBe(0.9);

    [reply, requests] = [() => [200, PNG], []];
    await cache.saveCourse('course', row(0, 10), { onProgress });
    expect([shares.at(-1), requests.map(({ path }) => path)]).toEqual([1, ['/base-tiles/10/3/0']]);
  });

  it('evicts browsed tiles, oldest first, and keeps a saved course across a restart', async () => {
    const { cache, reopen, stored } = openCache(20);
    await cache.saveCourse('course', row(0, 15));
    const restarted = reopen();
    for (const tile of row(1, 30)) await restarted.obtain(tile);
    expect([...stored.keys()].sort()).toEqual(
      [...row(0, 15), ...row(1, 30).slice(25)].map(tileKey).sort(),
    );
  });

  it('lets go of the course that was saved longest ago', async () => {
    const { cache, stored } = openCache(SHIELDED_COURSES);
    for (let course = 0; course <= SHIELDED_COURSES; course++) {
      await cache.saveCourse(`course ${course}`, row(course, 1));
    }
    expect([...stored.keys()]).toEqual([1, 2, 3, 4].map((y) => `base/10/0/${y}`));
  });

  it('stores nothing that arrives after it is cleared', async () => {
    const { cache, stored } = openCache();
    const saving = cache.saveCourse('course', row(0, 20));
    await cache.clear();
    await expect(saving).rejects.toThrow('cleared');
    expect(stored.size).toBe(0);
  });
});
