import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { parseCoordinates, routes } from '@orienteering/core';
import { builtFile } from '../builtFiles.ts';
import { mount, type Area } from '../http/mount.ts';
import { searchIn, type PlaceSearch } from './search.ts';

async function loadSearch(): Promise<PlaceSearch> {
  return searchIn(await promisify(gunzip)(await readFile(builtFile('places.bin'))));
}

export const servePlaces: Area = (app) => {
  let search: Promise<PlaceSearch> | undefined;

  mount(app, routes.searchPlaces, async ({ query }) => {
    const pasted = parseCoordinates(query.q);
    if (pasted) {
      const name = `${pasted.lat.toFixed(5)}, ${pasted.lon.toFixed(5)}`;
      return { places: [{ name, country: '', ...pasted }] };
    }
    search ??= loadSearch().catch((error) => {
      search = undefined;
      throw error;
    });
    return { places: (await search)(query.q) };
  });
};
