import { promisify } from 'node:util';
import { inflateRaw } from 'node:zlib';
import { ApiError, LIMITS } from '@orienteering/core';
import { readMapFile, refuseDamagedZip } from '@orienteering/core/formats';
import type { Corners, ZipEntry } from '@orienteering/core/formats';
import { imageTypeOf } from './imageType.ts';

/** One overlay of a map, unpacked but not yet decoded. */
export interface Picture {
  path: string;
  file: Buffer;
  width: number;
  height: number;
  corners: Corners;
}

function refuseImage(path: string, fault: string): never {
  throw new ApiError('bad_file', `“${path.slice(-60)}” ${fault}`);
}

export function refuseDamagedImage(path: string): never {
  refuseImage(path, 'is damaged or cut short. Export the map again.');
}

/** On the thread pool, so that the server goes on answering. */
async function unpack({ packed, isDeflated, size }: ZipEntry): Promise<Buffer> {
  if (!isDeflated) return Buffer.from(packed.buffer, packed.byteOffset, packed.length);
  return promisify(inflateRaw)(packed, { maxOutputLength: size }).catch(refuseDamagedZip);
}

/** Reads only each image's header. Throws `bad_file` or `too_large` with the cause. */
export async function readPictures(kmz: Uint8Array): Promise<Picture[]> {
  const overlays = readMapFile(kmz);
  // It costs time and memory that a server with no uploads need never pay.
  const { default: sharp } = await import('sharp');
  const files = new Map<ZipEntry, Buffer>();
  const pictures: Picture[] = [];
  let pixels = 0;
  for (const { image, corners } of overlays) {
    const file = files.get(image) ?? (await unpack(image));
    files.set(image, file);
    if (!imageTypeOf(file)) {
      refuseImage(image.path, 'is not a JPEG, PNG or WebP. Export the map with one of those.');
    }
    const { width, height } = await sharp(file, { limitInputPixels: false })
      .metadata()
      .catch(() => refuseDamagedImage(image.path));
    pixels += width * height;
    if (pixels > LIMITS.mapPixels) {
      const limit = `${LIMITS.mapPixels / 1e6} megapixels`;
      throw new ApiError('too_large', `The map is over ${limit}. Export it at a lower resolution.`);
    }
    pictures.push({ path: image.path, file, width, height, corners });
  }
  return pictures;
}
