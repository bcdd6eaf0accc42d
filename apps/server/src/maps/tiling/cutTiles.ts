import { boundsOf, TILE_PX, tileSpan } from '@orienteering/core';
import type { Bounds, TileAddress, TileRange } from '@orienteering/core';
import sharp from 'sharp';
import { refuseDamagedImage, type Picture } from '../pictures.ts';
import { blankCanvas, drawQuarter, drawSheet, type Canvas, type Sheet } from './canvas.ts';
import { countTiles, ownZoom } from './zoomRange.ts';

export interface CutTile extends TileAddress {
  image: Buffer;
  /** From 0 to 1. */
  progress: number;
}

type PlacedSheet = Sheet & { bounds: Bounds };

const TILES_ENCODING_AT_ONCE = 4;

async function decode(picture: Picture, z: number): Promise<PlacedSheet> {
  // Sampling four pixels at a time would skip thin lines in a picture much finer than its tiles.
  const shrink = 2 ** Math.max(0, Math.floor(ownZoom(picture) - z));
  const [width, height] = [Math.ceil(picture.width / shrink), Math.ceil(picture.height / shrink)];
  const pixels = await sharp(picture.file, { failOn: 'error' })
    .resize(width, height, { fit: 'fill' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer()
    .catch(() => refuseDamagedImage(picture.path));
  return { pixels, width, height, corners: picture.corners, bounds: boundsOf(picture.corners) };
}

function encode(canvas: Canvas): Promise<Buffer> {
  const raw = { width: TILE_PX, height: TILE_PX, channels: 4, premultiplied: true } as const;
  return sharp(canvas, { raw }).webp({ quality: 88, effort: 1 }).toBuffer();
}

function touches(bounds: Bounds, { z, x, y }: TileAddress): boolean {
  const { left, right, top, bottom } = tileSpan(bounds, z);
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** Works depth first, so that only one tile of each zoom is in memory. Blank tiles are left out. */
export async function cutTiles(
  pictures: readonly Picture[],
  { bounds, minZoom, maxZoom }: TileRange,
  onTile: (tile: CutTile) => void,
): Promise<void> {
  const sheets: PlacedSheet[] = [];
  for (const picture of pictures) sheets.push(await decode(picture, maxZoom));
  const totalWork = countTiles(
    sheets.map((sheet) => sheet.bounds),
    maxZoom,
  );
  const encoding: Promise<void>[] = [];
  let workDone = 0;

  async function emit({ z, x, y }: TileAddress, canvas: Canvas): Promise<void> {
    // Columns run past the edge of the world for a map across the date line.
    const address = { z, x: (x + 2 ** z) % 2 ** z, y };
    const send = (image: Buffer) => onTile({ ...address, image, progress: workDone / totalWork });
    encoding.push(encode(canvas).then(send));
    if (encoding.length > TILES_ENCODING_AT_ONCE) await encoding.shift();
  }

  async function draw(tile: TileAddress, nearby: PlacedSheet[]): Promise<Canvas | null> {
    const under = nearby.filter((sheet) => touches(sheet.bounds, tile));
    if (under.length === 0) return null;
    const canvas = blankCanvas();
    if (tile.z === maxZoom) {
      for (const sheet of under) drawSheet(canvas, tile, sheet);
      workDone += under.length;
    } else {
      for (const quarter of [0, 1, 2, 3]) {
        const child = {
          z: tile.z + 1,
          x: 2 * tile.x + (quarter & 1),
          y: 2 * tile.y + (quarter >> 1),
        };
        const childCanvas = await draw(child, under);
        if (childCanvas) drawQuarter(canvas, childCanvas, child);
      }
    }
    if (!new Uint32Array(canvas.buffer).some(Boolean)) return null;
    await emit(tile, canvas);
    return canvas;
  }

  const { left, right, top, bottom } = tileSpan(bounds, minZoom);
  for (let x = left; x <= right; x++) {
    for (let y = top; y <= bottom; y++) await draw({ z: minZoom, x, y }, sheets);
  }
  await Promise.all(encoding);
}
