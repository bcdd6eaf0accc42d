import { hexToBytes } from '@noble/hashes/utils';
import type { Fix } from '../race/types.ts';

/**
 * Version 1: the version byte, then four zigzag varints per fix. They are the change in the
 * interval (ms), the changes in latitude and longitude (millionths of a degree), and twice the
 * change in accuracy (tenths of a metre) plus one if the fix was mocked.
 */
const FORMAT_VERSION = 1;

export function packFixes(fixes: readonly Fix[]): Uint8Array {
  const bytes = [FORMAT_VERSION];
  const write = (signed: number): void => {
    let rest = ((signed << 1) ^ (signed >> 31)) >>> 0;
    for (; rest > 0x7f; rest >>>= 7) bytes.push((rest & 0x7f) | 0x80);
    bytes.push(rest);
  };
  let last = { atMs: 0, intervalMs: 0, lat: 0, lon: 0, accuracy: 0 };
  fixes.forEach((fix, index) => {
    const intervalMs = fix.atMs - last.atMs;
    const lat = Math.round(fix.lat * 1e6);
    const lon = Math.round(fix.lon * 1e6);
    const accuracy = Math.round(fix.accuracyM * 10);
    write(intervalMs - last.intervalMs);
    write(lat - last.lat);
    write(lon - last.lon);
    write(2 * (accuracy - last.accuracy) + (fix.mocked ? 1 : 0));
    // The first time is no interval, so it predicts nothing.
    last = { atMs: fix.atMs, intervalMs: index === 0 ? 0 : intervalMs, lat, lon, accuracy };
  });
  return new Uint8Array(bytes);
}

export function unpackFixes(bytes: Uint8Array): Fix[] {
  if (bytes[0] !== FORMAT_VERSION) throw new Error(`Unknown track format ${bytes[0]}`);
  let offset = 1;
  const read = (): number => {
    let zigzag = 0;
    for (let shift = 0; ; shift += 7) {
      const byte = bytes[offset++];
      if (byte === undefined) throw new Error('The track chunk is cut short');
      zigzag |= (byte & 0x7f) << shift;
      if (byte < 0x80) return (zigzag >>> 1) ^ -(zigzag & 1);
    }
  };
  const fixes: Fix[] = [];
  let [atMs, intervalMs, lat, lon, accuracy] = [0, 0, 0, 0, 0];
  while (offset < bytes.length) {
    intervalMs += read();
    atMs += intervalMs;
    if (fixes.length === 0) intervalMs = 0;
    lat += read();
    lon += read();
    const accuracyAndFlag = read();
    accuracy += accuracyAndFlag >> 1;
    const fix: Fix = { atMs, lat: lat / 1e6, lon: lon / 1e6, accuracyM: accuracy / 10 };
    if (accuracyAndFlag & 1) fix.mocked = true;
    fixes.push(fix);
  }
  return fixes;
}

/**
 * For a chunk selected as `hex(packed)`. In a browser, expo-sqlite gives a BLOB as a view of memory
 * that the next row overwrites, so the app reads none directly.
 */
export function unpackHexFixes(hex: string): Fix[] {
  return unpackFixes(hexToBytes(hex));
}
