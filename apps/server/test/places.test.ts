import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { builtFile } from '../src/builtFiles.ts';
import { buildPlaceIndex } from '../src/places/placeIndex.ts';
import { searchIn } from '../src/places/search.ts';
import { startServer } from './support/server.ts';

vi.mock('../src/builtFiles.ts', { spy: true });

const TOWNS: [name: string, others: string, country: string, state: string, people: number][] = [
  ['Aachen', '', 'DE', '07', 250_000],
  ['Łódź', '', 'PL', '74', 670_000],
  ['Munich', 'München,Мюнхен', 'DE', '02', 1_260_000],
  ['Perth', '', 'GB', 'SCT', 47_000],
  ['Perth', '', 'AU', '08', 1_900_000],
  ['Perth Amboy', '', 'US', 'NJ', 52_000],
  ['St. John’s', '', 'CA', '05', 110_000],
  ['Tromsø', '', 'NO', '18', 38_000],
  ['Å', '', 'NO', '09', 150],
  ['Sapporo', '札幌', 'JP', '12', 1_900_000],
];

const index = buildPlaceIndex(
  TOWNS.map(([name, others, country, state, people], id) =>
    [id, name, '', others, 50 + id, -id, 'P', 'PPL', country, '', state, '', '', '', people].join(
      '\t',
    ),
  ).join('\n'),
);
const found = (query: string) =>
  searchIn(index)(query).map(({ name, country }) => `${name}, ${country}`);

describe('place search', () => {
  test.each([
    ['LODZ', 'Łódź, Poland'],
    ['munchen', 'Munich, Germany'],
    ['мюн', 'Munich, Germany'],
    [' tromso ', 'Tromsø, Norway'],
    ["st john's", 'St. John’s, Canada'],
    ['a', 'Å, Norway'],
    ['aa', 'Aachen, Germany'],
    ['札幌', 'Sapporo, Japan'],
  ])('finds %s as %s', (query, place) => expect(found(query)).toEqual([place]));

  test('puts whole names and large towns first, unless a country follows a comma', () => {
    expect(found('perth')).toEqual([
      'Perth, Australia',
      'Perth, United Kingdom',
      'Perth Amboy, NJ, United States',
    ]);
    expect(found('Perth, united k')[0]).toBe('Perth, United Kingdom');
    expect(found('Perth, UK')[0]).toBe('Perth, United Kingdom');
    expect(found('Perth, NJ')[0]).toBe('Perth Amboy, NJ, United States');
  });

  test('takes the last words as the country when the comma is left out', () => {
    expect(found('Perth United Kingdom')[0]).toBe('Perth, United Kingdom');
    expect(found('Perth Australia')[0]).toBe('Perth, Australia');
    expect(found('Perth Am')).toEqual(['Perth Amboy, NJ, United States']);
  });

  test.each(['0', 'zzz', '龘龘', '?!', ', Norway'])('finds nothing for %s', (query) => {
    expect(found(query)).toEqual([]);
  });

  test('reads its index once, at the first search for a name', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'places-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const { api } = await (await startServer()).addUser();
    const search = async (q: string) => (await api.searchPlaces({ query: { q } })).places;
    vi.mocked(builtFile).mockImplementation((name) => join(folder, name));

    expect(await search('59°30′N 18°E')).toEqual([
      { name: '59.50000, 18.00000', country: '', lat: 59.5, lon: 18 },
    ]);
    writeFileSync(join(folder, 'places.bin'), gzipSync(index));
    expect(await search('łódź')).toEqual([{ name: 'Łódź', country: 'Poland', lat: 51, lon: -1 }]);
    rmSync(join(folder, 'places.bin'));
    expect(await search('aachen')).toHaveLength(1);
  });
});
