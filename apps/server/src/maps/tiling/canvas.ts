import { project, TILE_PX, unproject, worldPx, type TileAddress } from '@orienteering/core';
import type { Corners } from '@orienteering/core/formats';

/** A tile's pixels as RGBA, with the colours premultiplied so that edges blend without fringes. */
export type Canvas = Uint8ClampedArray;

/** A decoded picture, as plain RGBA. */
export interface Sheet {
  pixels: Uint8Array;
  width: number;
  height: number;
  corners: Corners;
}

/** Each sheet reaches this far past its edge, so that rounded corners leave no crack between two. */
const BLEED_PIXELS = 0.5;

export function blankCanvas(): Canvas {
  return new Uint8ClampedArray(TILE_PX * TILE_PX * 4);
}

/** Blends the four pixels around a point of the sheet over one pixel of the canvas. */
function blend(canvas: Canvas, at: number, { pixels, width, height }: Sheet, x: number, y: number) {
  const clampedX = Math.max(0, Math.min(width - 1, x - 0.5));
  const clampedY = Math.max(0, Math.min(height - 1, y - 0.5));
  const left = Math.floor(clampedX);
  const top = Math.floor(clampedY);
  const rightShare = clampedX - left;
  const lowerShare = clampedY - top;
  const a = (top * width + left) * 4;
  const b = rightShare > 0 ? a + 4 : a;
  const c = lowerShare > 0 ? a + width * 4 : a;
  const d = c + b - a;
  const weightA = ((1 - rightShare) * (1 - lowerShare) * pixels[a + 3]!) / 255;
  const weightB = (rightShare * (1 - lowerShare) * pixels[b + 3]!) / 255;
  const weightC = ((1 - rightShare) * lowerShare * pixels[c + 3]!) / 255;
  const weightD = (rightShare * lowerShare * pixels[d + 3]!) / 255;
  const cover = weightA + weightB + weightC + weightD;
  for (let channel = 0; channel < 3; channel++) {
    canvas[at + channel] =
      weightA * pixels[a + channel]! +
      weightB * pixels[b + channel]! +
      weightC * pixels[c + channel]! +
      weightD * pixels[d + channel]! +
      (1 - cover) * canvas[at + channel]!;
  }
  canvas[at + 3] = cover * 255 + (1 - cover) * canvas[at + 3]!;
}

/**
 * KML puts the point (u, v) of a picture at origin + u·e + v·f + u·v·g, in degrees. Solving that
 * for each pixel of the tile is exact for turned boxes and quads alike, at any size of map.
 */
export function drawSheet(canvas: Canvas, tile: TileAddress, sheet: Sheet): void {
  const [bottomLeft, bottomRight, topRight, origin] = sheet.corners;
  const [ex, ey] = [topRight.lon - origin.lon, topRight.lat - origin.lat];
  const [fx, fy] = [bottomLeft.lon - origin.lon, bottomLeft.lat - origin.lat];
  const [gx, gy] = [bottomRight.lon - topRight.lon - fx, bottomRight.lat - topRight.lat - fy];
  const area = ex * fy - ey * fx;
  const squareTerm = gx * fy - gy * fx;
  const pixelDegrees = 360 / worldPx(tile.z);
  const firstHx = (tile.x * TILE_PX + 0.5 - project(origin, tile.z).x) * pixelDegrees;

  for (let row = 0; row < TILE_PX; row++) {
    const hy = unproject({ x: 0, y: tile.y * TILE_PX + row + 0.5 }, tile.z).lat - origin.lat;
    for (let column = 0; column < TILE_PX; column++) {
      const hx = firstHx + column * pixelDegrees;
      const linearTerm = area + hx * gy - hy * gx;
      const constantTerm = hx * ey - hy * ex;
      const root = Math.sqrt(linearTerm * linearTerm - 4 * squareTerm * constantTerm);
      const v = (-2 * constantTerm) / (area > 0 ? linearTerm + root : linearTerm - root);
      const acrossX = ex + gx * v;
      const acrossY = ey + gy * v;
      const u =
        ((hx - fx * v) * acrossX + (hy - fy * v) * acrossY) /
        (acrossX * acrossX + acrossY * acrossY);
      const isOnSheet =
        Math.abs(u - 0.5) * sheet.width <= sheet.width / 2 + BLEED_PIXELS &&
        Math.abs(v - 0.5) * sheet.height <= sheet.height / 2 + BLEED_PIXELS;
      if (!isOnSheet) continue;
      blend(canvas, (row * TILE_PX + column) * 4, sheet, u * sheet.width, v * sheet.height);
    }
  }
}

/** Draws a tile at half size into its quarter of the tile one zoom level out. */
export function drawQuarter(parent: Canvas, child: Canvas, { x, y }: TileAddress): void {
  const half = TILE_PX / 2;
  const rowBytes = TILE_PX * 4;
  for (let row = 0; row < half; row++) {
    const to = ((y & 1) * half + row) * rowBytes + (x & 1) * half * 4;
    for (let byte = 0; byte < half * 4; byte++) {
      const from = 2 * row * rowBytes + 2 * byte - (byte % 4);
      const below = from + rowBytes;
      parent[to + byte] = (child[from]! + child[from + 4]! + child[below]! + child[below + 4]!) / 4;
    }
  }
}
