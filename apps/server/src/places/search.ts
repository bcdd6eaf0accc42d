import type { Place } from '@orienteering/core';
import { fold, SECTION_BREAK } from './placeIndex.ts';

export type PlaceSearch = (query: string) => Place[];

const MOST_RESULTS = 8;
const MOST_CANDIDATES = 200;
/** A whole name beats the start of a name of a town up to thirty times as large. */
const WHOLE_NAME_BONUS = 15;
const NEWLINE = 10;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const shortCountryNames = new Intl.DisplayNames('en', { type: 'region', style: 'short' });

/** Where the first line at or after `prefix` begins. */
function seek(lines: Buffer, prefix: Buffer): number {
  let [low, high] = [0, lines.length];
  while (low < high) {
    const start = lines.lastIndexOf(NEWLINE, Math.max(0, ((low + high) >> 1) - 1)) + 1;
    const end = lines.indexOf(NEWLINE, start);
    if (prefix.compare(lines, start, end) > 0) low = end + 1;
    else high = start;
  }
  return low;
}

/** Where the best places for a folded name begin, best first. */
function rank(keys: Buffer, name: string): number[] {
  // One letter begins a tenth of all names, so it must be a whole one.
  const prefix = Buffer.from(name.length === 1 ? `${name}\t` : name);
  const pastPrefix = Buffer.concat([prefix, Buffer.of(0xff)]);
  const lines = keys.toString('utf8', seek(keys, prefix), seek(keys, pastPrefix)).split('\n');
  const scores = new Map<number, number>();
  for (const line of lines.slice(0, -1)) {
    const [key, weight, offset] = line.split('\t');
    const score = Number(weight) + (key === name ? WHOLE_NAME_BONUS : 0);
    scores.set(Number(offset), Math.max(score, scores.get(Number(offset)) ?? 0));
  }
  return [...scores].sort(([, a], [, b]) => b - a).map(([offset]) => offset);
}

export function searchIn(index: Buffer): PlaceSearch {
  const keysEnd = index.indexOf(SECTION_BREAK);
  const keys = index.subarray(0, keysEnd + 1);
  const places = index.subarray(keysEnd + SECTION_BREAK.length);

  const readPlace = (offset: number): { place: Place; regions: string[] } => {
    const line = places.toString('utf8', offset, places.indexOf(NEWLINE, offset));
    const [name = '', code = '', state = '', lat, lon] = line.split('\t');
    const countryName = countryNames.of(code)!;
    const country = state ? `${state}, ${countryName}` : countryName;
    const place = { name, country, lat: Number(lat), lon: Number(lon) };
    return { place, regions: [code, state, countryName, shortCountryNames.of(code)!] };
  };

  const findInRegion = (name: string, region = ''): Place[] => {
    if (!name) return [];
    const candidates = rank(keys, name)
      .slice(0, region ? MOST_CANDIDATES : MOST_RESULTS)
      .map(readPlace);
    const inRegion = candidates.filter(({ regions }) =>
      regions.some((text) => fold(text).startsWith(region)),
    );
    return [...new Set([...inRegion, ...candidates])]
      .slice(0, MOST_RESULTS)
      .map(({ place }) => place);
  };

  // “Perth, Australia” puts that country's Perth first, and people leave the comma out.
  return (query) => {
    const [name = '', region] = query.split(',').map(fold);
    let found = findInRegion(name, region);
    const words = name.split(' ');
    for (let cut = words.length - 1; cut > 0 && found.length === 0; cut--) {
      found = findInRegion(words.slice(0, cut).join(' '), words.slice(cut).join(' '));
    }
    return found;
  };
}
