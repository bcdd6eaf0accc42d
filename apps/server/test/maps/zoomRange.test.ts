import { at } from '@orienteering/core/testing';
import { expect, test } from 'vitest';
import type { Picture } from '../../src/maps/pictures.ts';
import { chooseTileRange } from '../../src/maps/tiling/zoomRange.ts';

function picture(sideM: number, pixels: number): Picture {
  const corners: Picture['corners'] = [at(0, 0), at(sideM, 0), at(sideM, sideM), at(0, sideM)];
  return { path: '', file: Buffer.alloc(0), width: pixels, height: pixels, corners };
}

test('the finest overlay sets the deepest zoom', () => {
  expect(chooseTileRange([picture(1000, 800), picture(300, 1000)]).maxZoom).toBe(18);
});

test('a fine inset on a huge coarse sheet does not ask for millions of tiles', () => {
  // 100 km is 40 tiles of zoom 13 each way, and zoom 14 would take 6,400.
  expect(chooseTileRange([picture(100_000, 100), picture(300, 1000)]).maxZoom).toBe(13);
});
