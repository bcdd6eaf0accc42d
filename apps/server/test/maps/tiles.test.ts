import { offsetBy, type LatLng } from '@orienteering/core';
import { mapToKmz } from '@orienteering/core/formats';
import { at } from '@orienteering/core/testing';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { colourProbe, plainImage, squareBox, uploadAndTile } from '../support/maps.ts';
import { startServer } from '../support/server.ts';

const COLOURS: Record<string, string> = { 100: 'red', '010': 'lime', '001': 'blue', 110: 'yellow' };

async function show(kmz: Uint8Array) {
  const server = await startServer();
  const owner = await server.addUser();
  const map = await uploadAndTile(owner, kmz);
  const rgbaAt = colourProbe(server, owner, map);
  const colourAt = async (place: LatLng, z?: number) => {
    const [red, green, blue, alpha] = (await rgbaAt(place, z)).map((level) =>
      Math.round(level / 255),
    );
    return alpha ? COLOURS[`${red}${green}${blue}`] : 'none';
  };
  return { map, rgbaAt, colourAt };
}

/** Red and lime above, blue and yellow below. */
async function quarters() {
  const corners = { northeast: 'lime', southwest: 'blue', southeast: 'yellow' };
  const layers = Object.entries(corners).map(async ([gravity, colour]) => ({
    input: await plainImage(colour, 200).png().toBuffer(),
    gravity,
  }));
  return plainImage('red', 400).composite(await Promise.all(layers));
}

function kmzOf(overlays: string, files: Record<string, Uint8Array>): Uint8Array {
  return zipSync({ 'doc.kml': strToU8(`<kml><Document>${overlays}</Document></kml>`), ...files });
}

function quadOverlay(href: string, corners: LatLng[], drawOrder = 0): string {
  const coordinates = corners.map(({ lat, lon }) => `${lon},${lat},0`).join('\n');
  return `<GroundOverlay><drawOrder>${drawOrder}</drawOrder><Icon><href>${href}</href></Icon>
    <gx:LatLonQuad><coordinates>${coordinates}</coordinates></gx:LatLonQuad></GroundOverlay>`;
}

describe('a tiled map', () => {
  test('turns its box anticlockwise, at every zoom, and goes no deeper than its pixels', async () => {
    const image = await (await quarters()).jpeg().toBuffer();
    const box = { ...squareBox(-200, -200, 400), rotation: 45 };
    const { map, colourAt } = await show(mapToKmz([{ path: 'map.jpg', image, box }]));

    // A pixel of zoom 16 is 1.2 m here, and the picture's is 1 m.
    expect(map).toMatchObject({ progress: 1, tiles: { minZoom: 13, maxZoom: 16 } });
    for (const z of [13, 14, 15, 16]) {
      expect(await colourAt(at(-140, 0), z)).toBe('red');
      expect(await colourAt(at(0, 140), z)).toBe('lime');
      expect(await colourAt(at(0, -140), z)).toBe('blue');
      expect(await colourAt(at(140, 0), z)).toBe('yellow');
      expect(await colourAt(at(190, 190), z)).toBe('none');
    }
    expect(await colourAt(at(0, 280))).toBe('lime');
    expect(await colourAt(at(0, 286))).toBe('none');
    expect(await colourAt(at(0, 140), 17)).toBe('none');
  });

  test('stretches a picture over a quad that is no parallelogram', async () => {
    const image = await (await quarters()).webp({ lossless: true }).toBuffer();
    const corners = [at(0, 0), at(600, 0), at(200, 400), at(0, 400)];
    const { colourAt } = await show(kmzOf(quadOverlay('a.webp', corners), { 'a.webp': image }));

    expect(await colourAt(at(270, 40))).toBe('blue');
    expect(await colourAt(at(290, 40))).toBe('yellow');
    expect(await colourAt(at(110, 360))).toBe('red');
    expect(await colourAt(at(130, 360))).toBe('lime');
    expect(await colourAt(at(260, 360))).toBe('none');
  });

  test('stacks overlays by drawOrder, and shows through what is transparent', async () => {
    const square = (eastM: number) => [
      at(eastM, 0),
      at(eastM + 200, 0),
      at(eastM + 200, 200),
      at(eastM, 200),
    ];
    const overlays =
      quadOverlay('Files\\Top%20Sheet.png', square(100), 2) +
      quadOverlay('./under.png', square(0), 1);
    const { rgbaAt } = await show(
      kmzOf(overlays, {
        'files/top sheet.png': await plainImage('#0000ff80').png().toBuffer(),
        'under.png': await plainImage('white').removeAlpha().toColourspace('b-w').png().toBuffer(),
      }),
    );
    const near = (...levels: number[]) => levels.map((level) => expect.closeTo(level, -1));
    expect(await rgbaAt(at(50, 100))).toEqual(near(255, 255, 255, 255));
    expect(await rgbaAt(at(150, 100))).toEqual(near(127, 127, 255, 255));
    expect(await rgbaAt(at(250, 100))).toEqual(near(0, 0, 255, 128));
  });

  test('crosses the date line', async () => {
    const origin = { lat: -16.8, lon: 180 };
    const image = await (await quarters()).png().toBuffer();
    const box = squareBox(-200, -200, 400, origin);
    const { colourAt } = await show(mapToKmz([{ path: 'map.png', image, box }]));

    expect(await colourAt(offsetBy(origin, -50, 100))).toBe('red');
    expect(await colourAt(offsetBy(origin, 50, 100))).toBe('lime');
  });
});
