import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { TileType, zxyToTileId } from 'pmtiles';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openBaseLayer } from '../../src/maps/base/baseLayer.ts';
import { readSettings } from '../../src/settings.ts';
import { plainImage } from '../support/maps.ts';
import { startServer } from '../support/server.ts';

const BASE_ATTRIBUTION = '© Test survey';
const png = await plainImage('red', 8).png().toBuffer();

/** A version 3 archive whose only tile is 1/1/0. */
function writeArchive(tileType: TileType): string {
  const directory = Buffer.of(1, zxyToTileId(1, 1, 0), 1, png.length, 1);
  const header = Buffer.alloc(127);
  header.write('PMTiles\x03');
  const tilesAt = header.length + directory.length;
  [header.length, directory.length, tilesAt, 0, tilesAt, 0, tilesAt, png.length].forEach(
    (value, index) => header.writeUInt32LE(value, 8 + 8 * index),
  );
  header.set([1, 1, 1, tileType, 1, 3], 96);
  [10, 50, 20, 60].forEach((degrees, index) => header.writeInt32LE(degrees * 1e7, 102 + 4 * index));

  const folder = mkdtempSync(join(tmpdir(), 'base-layer-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, 'base.pmtiles');
  writeFileSync(path, Buffer.concat([header, directory, png]));
  return path;
}

async function serveWith(env: Record<string, string>) {
  const warnings: string[] = [];
  const server = await startServer({
    env: { ...env, LOG_LEVEL: 'warn' },
    logStream: { write: (line) => void warnings.push(JSON.parse(line).msg) },
  });
  const { api, headers } = await server.addUser();
  const tile = (address: string) => server.app.inject({ url: `/base-tiles/${address}`, headers });
  return { tile, warnings, baseLayer: (await api.getServerInfo()).baseLayer };
}

describe('the base layer', () => {
  test('is off by default', async () => {
    const { tile, baseLayer } = await serveWith({});
    expect(baseLayer).toBeNull();
    expect((await tile('0/0/0')).json().error.code).toBe('not_configured');
  });

  test('comes from a raster PMTiles file', async () => {
    const { tile, baseLayer } = await serveWith({
      BASE_TILES: writeArchive(TileType.Png),
      BASE_ATTRIBUTION,
    });
    expect(baseLayer).toEqual({
      bounds: { west: 10, south: 50, east: 20, north: 60 },
      minZoom: 1,
      maxZoom: 3,
      attribution: BASE_ATTRIBUTION,
    });
    expect(await tile('1/1/0')).toMatchObject({
      headers: { 'content-type': 'image/png' },
      rawPayload: png,
    });
    expect((await tile('1/0/0')).statusCode).toBe(204);
    expect((await tile('1/2/0')).statusCode).toBe(400);
  });

  test('comes from a tile URL, and a provider’s error is logged and never passes as a tile', async () => {
    const replies: Record<string, [number, Buffer | string]> = {
      '/2/0/1.png?key=secret': [200, png],
      '/2/1/1.png?key=secret': [200, '<html>Over quota</html>'],
      '/2/2/1.png?key=secret': [403, png],
      '/2/0/2.png?key=secret': [302, ''],
    };
    const provider = createServer(({ url }, response) => {
      const [status, body] = replies[url!] ?? [404, 'Not found'];
      response.writeHead(status, { 'content-type': 'image/png' }).end(body);
    }).listen(0, '127.0.0.1');
    await once(provider, 'listening');
    onTestFinished(() => void provider.close());
    const { port } = provider.address() as AddressInfo;
    const BASE_TILES = `http://127.0.0.1:${port}/{z}/{x}/{y}.png?key=secret`;
    const { tile, baseLayer, warnings } = await serveWith({
      BASE_TILES,
      BASE_ATTRIBUTION,
      BASE_MAX_ZOOM: '12',
    });

    expect(baseLayer).toMatchObject({ minZoom: 0, maxZoom: 12 });
    expect((await tile('2/0/1')).rawPayload).toEqual(png);
    expect((await tile('2/3/1')).statusCode).toBe(204);
    for (const address of ['2/1/1', '2/2/1', '2/0/2']) {
      const { statusCode, body } = await tile(address);
      expect(statusCode).toBe(502);
      expect(body).not.toContain('secret');
    }
    expect(warnings.slice(-3)).toEqual([
      'BASE_TILES: The tile is not a PNG, JPEG or WebP.',
      'BASE_TILES: The provider answered 403.',
      'BASE_TILES: The request failed: unexpected redirect.',
    ]);
  });

  test('is refused at start when it cannot work', async () => {
    const open = async (env: Record<string, string>) =>
      openBaseLayer(readSettings(env, { demo: false }));
    const withCredit = (BASE_TILES: string) => open({ BASE_TILES, BASE_ATTRIBUTION });
    await expect(open({ BASE_TILES: 'base.pmtiles' })).rejects.toThrow('BASE_ATTRIBUTION');
    await expect(withCredit('https://{s}.example.test/{z}/{x}/{y}')).rejects.toThrow('BASE_TILES');
    await expect(withCredit('missing.pmtiles')).rejects.toThrow(/BASE_TILES.*cannot be read/);
    await expect(withCredit(writeArchive(TileType.Mvt))).rejects.toThrow(/BASE_TILES.*not vector/);
  });
});
