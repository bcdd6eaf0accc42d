import { Inflate, strFromU8 } from 'fflate';
import { refuseFile } from './refusal.ts';

export interface ZipEntry {
  path: string;
  packed: Uint8Array;
  isDeflated: boolean;
  /** Unpacked, as the archive claims. */
  size: number;
}

const END_SIGNATURE = 0x06054b50;
const ENTRY_SIGNATURE = 0x02014b50;
const [STORED, DEFLATED] = [0, 8];
/** Deflate packs at most 1032 to 1, so one slice unpacks to at most 17 MB. */
const SLICE_BYTES = 16_384;

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b;
}

export function refuseDamagedZip(): never {
  refuseFile('The KMZ is damaged, cut short or locked with a password. Export it again.');
}

/** fflate's own unzip trusts the stated sizes, and would grind through a bomb that lies. */
export function listZip(bytes: Uint8Array): ZipEntry[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const fits = (at: number, length: number): number =>
    at >= 0 && at + length <= bytes.length ? at : refuseDamagedZip();
  const short = (at: number): number => view.getUint16(fits(at, 2), true);
  const long = (at: number): number => view.getUint32(fits(at, 4), true);
  const slice = (at: number, length: number) => bytes.subarray(fits(at, length), at + length);

  let end = bytes.length - 22;
  while (long(end) !== END_SIGNATURE) if (bytes.length - --end > 0x10020) refuseDamagedZip();

  let at = long(end + 16);
  return Array.from({ length: short(end + 10) }, () => {
    const [method, isLocked, header] = [short(at + 10), short(at + 8) & 1, long(at + 42)];
    if (long(at) !== ENTRY_SIGNATURE || isLocked || (method !== STORED && method !== DEFLATED)) {
      refuseDamagedZip();
    }
    const packed = slice(header + 30 + short(header + 26) + short(header + 28), long(at + 20));
    const isDeflated = method === DEFLATED;
    const size = isDeflated ? long(at + 24) : packed.length;
    const path = strFromU8(slice(at + 46, short(at + 28)));
    at += 46 + short(at + 28) + short(at + 30) + short(at + 32);
    return { path, packed, isDeflated, size };
  });
}

export function unpackEntry({ packed, isDeflated, size }: ZipEntry): Uint8Array {
  if (!isDeflated) return packed;
  const unpacked = new Uint8Array(size);
  let length = 0;
  const inflate = new Inflate((chunk) => {
    // Throws as soon as the entry outgrows its stated size.
    unpacked.set(chunk, length);
    length += chunk.length;
  });
  try {
    for (let at = 0; at < packed.length && length < size; at += SLICE_BYTES) {
      inflate.push(packed.subarray(at, at + SLICE_BYTES));
    }
  } catch {
    refuseDamagedZip();
  }
  return length === size ? unpacked : refuseDamagedZip();
}
