import { LIMITS, MAP_UPLOAD_TYPE } from '@orienteering/core';
import { mapToKmz } from '@orienteering/core/formats';
import { at, squareDraft } from '@orienteering/core/testing';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { locate, plainImage, redKmz, squareBox, uploadAndTile } from '../support/maps.ts';
import { HOUR_MS, startServer, type TestUser } from '../support/server.ts';

const box = squareBox(0, 0, 200);
const kmzWith = (image: Uint8Array) => mapToKmz([{ path: 'map.png', image, box }]);

describe('an upload', () => {
  test.each<[string, () => Promise<Uint8Array> | Uint8Array, string, RegExp]>([
    ['a bare image', () => plainImage('red').png().toBuffer(), 'bad_file', /not a KMZ/],
    ['half a KMZ', async () => (await redKmz()).subarray(0, 500), 'bad_file', /cut short/],
    ['a KMZ with no overlay', () => mapToKmz([]), 'bad_file', /no map image/],
    [
      'a TIFF',
      async () => kmzWith(await plainImage('red').tiff().toBuffer()),
      'bad_file',
      /not a JPEG, PNG or WebP. Export the map with one/,
    ],
    ['an SVG named as a PNG', () => kmzWith(strToU8('<svg/>')), 'bad_file', /JPEG, PNG/],
    [
      'a KMZ without its image',
      async () => zipSync({ 'doc.kml': unzipSync(await redKmz())['doc.kml']! }),
      'bad_file',
      /“map.png” is not inside/,
    ],
    [
      'corners in grid metres',
      () => mapToKmz([{ path: 'a.png', image: strToU8(''), box: { ...box, north: 212_058 } }]),
      'bad_file',
      /latitude and longitude/,
    ],
    [
      'over 100 megapixels in all',
      async () => {
        const image = await plainImage('red', 1000).png().toBuffer();
        return mapToKmz(Array(101).fill({ path: 'map.png', image, box }));
      },
      'too_large',
      /100 megapixels/,
    ],
    ['over 50 MB', () => new Uint8Array(LIMITS.mapFileBytes + 1), 'too_large', /50 MB/],
  ])('of %s is refused at once, and nothing is kept', async (_, make, code, cause) => {
    const { api } = await (await startServer()).addUser();
    await expect(api.uploadMap({ name: 'Map', bytes: await make() })).rejects.toMatchObject({
      code,
      message: expect.stringMatching(cause),
    });
    expect(await api.listMaps()).toEqual({ maps: [] });
  });

  test('needs the KMZ content type and a body', async () => {
    const server = await startServer();
    const { headers } = await server.addUser();
    const post = (type: string, payload: string) =>
      server.app.inject({
        method: 'POST',
        url: '/maps',
        headers: { ...headers, 'content-type': type },
        payload,
      });
    expect((await post('application/json', '{}')).statusCode).toBe(415);
    expect((await post(MAP_UPLOAD_TYPE, '')).json().error.code).toBe('bad_file');
  });

  test('whose image is cut short fails with the cause', async () => {
    const owner = await (await startServer()).addUser();
    const image = await plainImage('red', 1000).png().toBuffer();
    expect(await uploadAndTile(owner, kmzWith(image.subarray(0, image.length / 2)))).toMatchObject({
      status: 'failed',
      failure: expect.stringContaining('“map.png” is damaged or cut short'),
      tiles: null,
    });
  });

  test('gets a tidy name, and stops at the cap on maps, also when several arrive together', async () => {
    const server = await startServer();
    const owner = await server.addUser();
    const kept = Array.from({ length: LIMITS.mapsPerOwner - 1 }, (_, index) => ({
      ...{ id: `map-${index}`, owner_id: owner.id, name: 'Old', created_at: 0 },
      ...{ status: 'ready' as const, progress: 1 },
    }));
    await server.db.insertInto('maps').values(kept).execute();

    const upload = { name: ` Åsen\0${'x'.repeat(99)}`, bytes: await redKmz() };
    const outcomes = await Promise.all(
      [1, 2, 3].map(() =>
        owner.api.uploadMap(upload).then(
          ({ name }) => name,
          ({ code }) => code,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual(['conflict', 'conflict', `Åsen ${'x'.repeat(54)}`]);
  });
});

test('a map is seen by its owner and by members of an event on it, and is kept while in use', async () => {
  const server = await startServer();
  const [owner, runner] = [await server.addUser(), await server.addUser()];
  const map = await uploadAndTile(owner, await redKmz());
  const params = { id: map.id };
  const url = `/maps/${map.id}/tiles/${locate(at(100, 100), 16).tile}`;
  const tileStatus = async (user?: TestUser) =>
    (await server.app.inject({ url, headers: user?.headers })).statusCode;

  const course = await owner.api.createCourse({ body: squareDraft({ mapId: map.id }) });
  const window = { opensAt: server.clock.now, closesAt: server.clock.now + HOUR_MS };
  const event = await owner.api.publishEvent({
    body: { name: 'Race', courseId: course.id, ...window },
  });
  expect([await tileStatus(owner), await tileStatus(runner), await tileStatus()]).toEqual([
    200, 404, 401,
  ]);
  await expect(runner.api.getMap({ params })).rejects.toMatchObject({ code: 'not_found' });

  await runner.api.register({ params: { id: event.id }, body: { code: event.code } });
  expect(await tileStatus(runner)).toBe(200);
  expect(await runner.api.listMaps()).toEqual({ maps: [] });
  await expect(runner.api.deleteMap({ params })).rejects.toMatchObject({ code: 'not_found' });
  await expect(owner.api.deleteMap({ params })).rejects.toThrow('“Square” uses this map');

  await runner.api.leaveEvent({ params: { id: event.id } });
  expect(await tileStatus(runner)).toBe(404);

  const body = {
    ...squareDraft(),
    version: (await owner.api.getCourse({ params: course })).version,
  };
  await owner.api.updateCourse({ params: course, body });
  await owner.api.deleteMap({ params });
  expect(await server.db.selectFrom('map_tiles').select('z').execute()).toEqual([]);
});
