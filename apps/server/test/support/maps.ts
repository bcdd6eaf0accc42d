import { setTimeout as sleep } from 'node:timers/promises';
import { offsetBy, type Api, type Bounds, type CourseMap, type LatLng } from '@orienteering/core';
import { mapToKmz } from '@orienteering/core/formats';
import { ORIGIN } from '@orienteering/core/testing';
import sharp, { type Color, type Sharp } from 'sharp';
import type { TestServer, TestUser } from './server.ts';

export function plainImage(background: Color, width = 200, height = width): Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** From so many metres east and north of the origin, so many metres wide and high. */
export function squareBox(
  eastM: number,
  northM: number,
  sideM: number,
  origin: LatLng = ORIGIN,
): Bounds {
  const southWest = offsetBy(origin, eastM, northM);
  const northEast = offsetBy(origin, eastM + sideM, northM + sideM);
  return { south: southWest.lat, west: southWest.lon, north: northEast.lat, east: northEast.lon };
}

/** A red map under the square course, at a metre to the pixel. */
export async function redKmz(): Promise<Uint8Array> {
  const image = await plainImage('red').png().toBuffer();
  return mapToKmz([{ path: 'map.png', image, box: squareBox(0, 0, 200) }]);
}

export async function whenTiled(api: Api, id: string): Promise<CourseMap> {
  for (;;) {
    const map = await api.getMap({ params: { id } });
    if (map.status !== 'processing') return map;
    await sleep(50);
  }
}

export async function uploadAndTile({ api }: TestUser, bytes: Uint8Array): Promise<CourseMap> {
  return whenTiled(api, (await api.uploadMap({ name: 'Map', bytes })).id);
}

/** The usual tile formula, written apart from the server's so that each checks the other. */
export function locate({ lat, lon }: LatLng, z: number): { tile: string; pixel: number } {
  const x = ((lon + 180) / 360) * 2 ** z;
  const y =
    (0.5 - Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)) / (2 * Math.PI)) * 2 ** z;
  const pixel = Math.floor((y % 1) * 256) * 256 + Math.floor((x % 1) * 256);
  return { tile: `${z}/${Math.floor(x)}/${Math.floor(y)}`, pixel };
}

/** Gives the RGBA that the served tiles show at a place. */
export function colourProbe(server: TestServer, { headers }: TestUser, map: CourseMap) {
  const tiles = new Map<string, Buffer>();
  return async (place: LatLng, z = map.tiles!.maxZoom): Promise<number[]> => {
    const { tile, pixel } = locate(place, z);
    if (!tiles.has(tile)) {
      const reply = await server.app.inject({ url: `/maps/${map.id}/tiles/${tile}`, headers });
      const image = reply.statusCode === 204 ? plainImage('#0000', 256) : sharp(reply.rawPayload);
      tiles.set(tile, await image.ensureAlpha().raw().toBuffer());
    }
    return [...tiles.get(tile)!.subarray(pixel * 4, pixel * 4 + 4)];
  };
}
