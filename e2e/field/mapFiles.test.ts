import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { distanceM, offsetBy, type LatLng } from '@orienteering/core';
import { readMapFile } from '@orienteering/core/formats';
import { expect, test } from 'vitest';
import { colourProbe, uploadAndTile } from '../../apps/server/test/support/maps.ts';
import { startServer } from '../../apps/server/test/support/server.ts';

async function serve(name: string) {
  const kmz = readFileSync(join(process.env.FIELD_DIR!, 'data/maps', name));
  const server = await startServer();
  const owner = await server.addUser();
  const map = await uploadAndTile(owner, kmz);
  const rgbaAt = colourProbe(server, owner, map);
  const opacityAt = async (place: LatLng, z?: number) => (await rgbaAt(place, z))[3];
  return { overlays: readMapFile(kmz), range: map.tiles!, opacityAt };
}

test('the rotated Ellenbrook map lands within 2 m of its true corners', async () => {
  const { overlays, range, opacityAt } = await serve('ellenbrook-rotated.kmz');
  const trueCorners = [
    { lat: 51.7546186, lon: -0.2710774, inward: [1, 1] },
    { lat: 51.7550081, lon: -0.2490671, inward: [-1, 1] },
    { lat: 51.7750476, lon: -0.2499834, inward: [-1, -1] },
    { lat: 51.774658, lon: -0.2720034, inward: [1, -1] },
  ] as const;

  expect(range.maxZoom).toBe(16);
  for (const [index, corner] of trueCorners.entries()) {
    expect(distanceM(overlays[0]!.corners[index]!, corner)).toBeLessThan(2);
    const [east, north] = corner.inward;
    const inside = (eastM: number, northM: number) =>
      offsetBy(corner, east * eastM, north * northM);
    expect(await opacityAt(inside(2, 2))).toBe(255);
    expect(await opacityAt(inside(-2, 2))).toBe(0);
    expect(await opacityAt(inside(2, -2))).toBe(0);
  }
});

test('the two overlays of Mapper’s export meet without a seam, at any zoom', async () => {
  const { overlays, range, opacityAt } = await serve('mapper-two-tiles.kmz');
  const [seamStart] = overlays[1]!.corners;
  const opacities = new Set<number | undefined>();
  for (let z = range.minZoom; z <= range.maxZoom; z++) {
    for (let eastM = 20; eastM <= 150; eastM += 5) {
      for (let northM = -3; northM <= 3; northM += 0.1) {
        opacities.add(await opacityAt(offsetBy(seamStart, eastM, northM), z));
      }
    }
  }
  expect([...opacities]).toEqual([255]);
});
