/**
 * The index is text that is searched where it lies, since a million names as objects would take
 * hundreds of megabytes. First come the keys, sorted by their bytes, one a line:
 *
 *     folded name ⇥ weight ⇥ where its place begins
 *
 * then an empty line, then the places: name ⇥ country ⇥ state ⇥ lat ⇥ lon.
 */
export const SECTION_BREAK = '\n\n';

const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};

/** Without case, accents or punctuation. */
export function fold(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’ʻʼ]/gu, '')
    .replace(/[łøđðħıßæœþ]/g, (letter) => PLAIN_LETTERS[letter]!)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Weights are tenths of a power of ten in population. */
const OWN_NAME_BONUS = 10;

/** From GeoNames' tab-separated dump, as in cities500.txt. */
export function buildPlaceIndex(geoNames: string): Buffer {
  const keys: string[] = [];
  const places: string[] = [];
  let offset = 0;
  for (const row of geoNames.split('\n').filter(Boolean)) {
    const [, name = '', , otherNames = '', lat, lon, , , country, , admin, , , , population] =
      row.split('\t');
    const weight = Math.round(10 * Math.log10(Number(population) + 100));
    const weights = new Map(otherNames.split(',').map((other) => [fold(other), weight]));
    weights.set(fold(name), weight + OWN_NAME_BONUS).delete('');
    for (const [key, keyWeight] of weights) {
      // One character for each byte, so that sorting the strings sorts the bytes.
      keys.push(Buffer.from(`${key}\t${keyWeight}\t${offset}`).toString('latin1'));
    }
    // Elsewhere GeoNames numbers the regions, which would tell a reader nothing.
    const state = country === 'US' ? admin : '';
    const place = `${[name, country, state, lat, lon].join('\t')}\n`;
    places.push(place);
    offset += Buffer.byteLength(place);
  }
  const keySection = Buffer.from(keys.sort().join('\n') + SECTION_BREAK, 'latin1');
  return Buffer.concat([keySection, Buffer.from(places.join(''))]);
}
