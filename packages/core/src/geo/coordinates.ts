import type { LatLng } from './distance.ts';

const LONGEST_TEXT = 100;

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const HEMISPHERE = '([NSEW])';

/** Degrees, then perhaps minutes and seconds, each ended by its symbol or a space. */
const ANGLE = `([-+]?${NUMBER}) ?°?(?: ?(?<=[° ])(${NUMBER}) ?'?(?: ?(?<=[' ])(${NUMBER}) ?"?)?)?`;
const LETTER_FIRST = new RegExp(`^${HEMISPHERE} ?${ANGLE}$`);
const LETTER_LAST = new RegExp(`^${ANGLE} ?${HEMISPHERE}?$`);

interface Angle {
  degrees: number;
  hemisphere: string | undefined;
}

function parseAngle(text: string): Angle | null {
  const first = LETTER_FIRST.exec(text);
  const last = LETTER_LAST.exec(text);
  const [whole, minutes, seconds] = first?.slice(2) ?? last?.slice(1) ?? [];
  const hemisphere = first?.[1] ?? last?.[4];
  if (!whole || Number(minutes) >= 60 || Number(seconds) >= 60) return null;
  if ((minutes && whole.includes('.')) || (seconds && minutes!.includes('.'))) return null;
  // Without a symbol or a letter, “59 20” may as well be two angles.
  if (minutes && !hemisphere && !text.includes('°')) return null;
  if (hemisphere && whole.startsWith('-')) return null;

  const size = Math.abs(Number(whole)) + Number(minutes ?? 0) / 60 + Number(seconds ?? 0) / 3600;
  const isNegative = whole.startsWith('-') || hemisphere === 'S' || hemisphere === 'W';
  return { degrees: isNegative ? -size : size, hemisphere };
}

function parsePair(left: string, right: string): LatLng | null {
  const [a, b] = [left, right].map((half) => parseAngle(half.trim().replace(/(\d),(\d)/, '$1.$2')));
  if (!a || !b || !a.hemisphere !== !b.hemisphere) return null;
  const isLongitude = ({ hemisphere }: Angle): boolean => hemisphere === 'E' || hemisphere === 'W';
  if (a.hemisphere && isLongitude(a) === isLongitude(b)) return null;
  const [lat, lon] = isLongitude(a) ? [b.degrees, a.degrees] : [a.degrees, b.degrees];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

/**
 * A pasted position: latitude first, unless hemisphere letters say otherwise. Every way of cutting
 * the text in two is tried, and text that can be read as two different places gives null.
 */
export function parseCoordinates(pasted: string): LatLng | null {
  if (pasted.length > LONGEST_TEXT) return null;
  const text = pasted
    .toUpperCase()
    .replace(/[º˚]/g, '°')
    .replace(/[′’´]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/[\s()[\]]+/g, ' ')
    .trim();
  // “59,33” is half of a position written with a decimal comma.
  if (/^-?\d+,\d+$/.test(text)) return null;

  const places = new Map<string, LatLng>();
  for (let cut = 1; cut < text.length; cut++) {
    const isSeparator = /[ ,;/]/.test(text[cut]!);
    if (!isSeparator && !/[NSEW]/.test(text.slice(cut - 1, cut + 1))) continue;
    const place = parsePair(text.slice(0, cut), text.slice(isSeparator ? cut + 1 : cut));
    if (place) places.set(`${place.lat} ${place.lon}`, place);
  }
  return places.size === 1 ? [...places.values()][0]! : null;
}
