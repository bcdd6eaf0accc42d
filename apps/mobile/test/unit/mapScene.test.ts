import { boundsOf, distanceM, type LatLng } from '@orienteering/core';
import { at, controlsAt, ORIGIN, squareDraft } from '@orienteering/core/testing';
import { describe, expect, it } from 'vitest';
import {
  cameraFitting,
  createFrame,
  frameAnchor,
  scaleAt,
  visibleCentre,
} from '../../src/components/map/scene/camera';
import { chooseGround, drawGrid } from '../../src/components/map/scene/ground';
import { drawNearMisses, drawRunners } from '../../src/components/map/scene/markers';
import { drawOverprint, type CourseMarks } from '../../src/components/map/scene/overprint';
import { routeOf } from '../../src/components/map/scene/places';
import type { Shape, ShapeOf } from '../../src/components/map/scene/shapes';
import { drawTrack } from '../../src/components/map/scene/tracks';
import type { DrawnCourse } from '../../src/components/map/types';
import { tileSourcesOf } from '../../src/services/tiles/sources';
import { MAP_COLORS } from '../../src/theme/mapColors';

const PHONE = { width: 390, height: 500 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function frameAt(zoom: number, centre: LatLng = ORIGIN) {
  const anchor = frameAnchor({ centre, zoom });
  return createFrame(anchor.zoom, anchor);
}

function overprint(changes: Partial<DrawnCourse> = {}, marks: CourseMarks = {}, zoom = 17) {
  const course = { ...squareDraft(), ...changes };
  return drawOverprint(course, routeOf(course), marks, frameAt(zoom));
}

const all = <Kind extends Shape['kind']>(shapes: Shape[], kind: Kind, keyStart = '') =>
  shapes.filter(
    (shape): shape is ShapeOf<Kind> => shape.kind === kind && shape.key.startsWith(keyStart),
  );
const textsOf = (shapes: Shape[]) => all(shapes, 'text').map(({ text }) => text);

describe('the overprint', () => {
  it.each([15, 17, 20])('stops each leg just short of its circles at zoom %i', (zoom) => {
    const shapes = overprint({}, {}, zoom);
    const [from, to] = all(shapes, 'line', 'leg 1')[0]!.path;
    const { radiusM } = all(shapes, 'ring', 'ring 1')[0]!;
    for (const gapM of [distanceM(from!, at(200, 0)), distanceM(to!, at(200, 200))]) {
      expect(gapM / radiusM).toBeGreaterThan(1);
      expect(gapM / radiusM).toBeLessThan(1.25);
    }
  });

  it('points the start at the first control, inside the finish when they share a spot', () => {
    const shapes = overprint();
    const tip = all(shapes, 'line', 'triangle')[0]!.path[0]!;
    expect(distanceM(ORIGIN, tip) + distanceM(tip, at(200, 0))).toBeCloseTo(200, 0);
    const rings = all(shapes, 'ring', 'ring start');
    expect(rings.map(({ radiusM }) => radiusM > distanceM(ORIGIN, tip))).toEqual([true, true]);
  });

  it('puts each number on the side away from its legs', () => {
    const [one, two, three] = all(overprint(), 'text').map((label) => label.at);
    expect([one!.lon > at(200, 0).lon, one!.lat < at(200, 0).lat]).toEqual([true, true]);
    expect([two!.lon > at(200, 200).lon, two!.lat > at(200, 200).lat]).toEqual([true, true]);
    expect([three!.lon < at(0, 200).lon, three!.lat > at(0, 200).lat]).toEqual([true, true]);
  });

  it('draws a revisited control once, as punched only after its last visit', () => {
    const [first, ...loop] = squareDraft().controls;
    const controls = [first!, ...loop, first!];
    expect(textsOf(overprint({ controls }, { punchedSeqs: [1, 2] }))).toEqual(['1/4', '2✓', '3']);
    expect(all(overprint({ controls }), 'line', 'leg')).toHaveLength(5);
  });

  it('shows codes and no legs where the order is free, and points on a rogaining', () => {
    const free = overprint({ type: 'freeOrder' }, { missedSeqs: [3] });
    expect([textsOf(free), all(free, 'line', 'leg')]).toEqual([['101', '102', '103✗'], []]);
    expect(textsOf(overprint({ type: 'rogaining' }))[0]).toBe('101 (10)');
  });

  it('draws a course with no start or finish yet, with punch circles to scale', () => {
    const shapes = overprint({ start: null, finish: null }, { showPunchCircles: true });
    expect(all(shapes, 'line').map(({ key }) => key)).toEqual(['leg 0', 'leg 1']);
    expect(all(shapes, 'ring', 'punch').map(({ radiusM }) => radiusM)).toEqual([15, 15, 15]);
  });

  it.each([
    [2, ['leg 1', 'ring 2 0']],
    ['finish', ['leg 3', 'ring start 0', 'ring start 1', 'triangle']],
  ] as const)('draws what is next (%s) and the leg to it bold', (next, keys) => {
    const bold = overprint({}, { next }).filter((shape) => 'widthPx' in shape && shape.widthPx > 3);
    expect(bold.map(({ key }) => key)).toEqual(keys);
  });

  it("turns the labels at a rogaining's east edge inwards, so that a fitted map holds them", () => {
    const [east, , west] = all(overprint({ type: 'rogaining' }), 'text').map((label) => label.at);
    expect(east!.lon).toBeLessThan(at(200, 0).lon);
    expect(west!.lon).toBeGreaterThan(at(0, 200).lon);
  });

  it("keeps a near miss's distance off the control's number", () => {
    const [course, frame] = [squareDraft(), frameAt(16)];
    const numbers = all(overprint({}, { missedSeqs: [1] }, 16), 'text');
    const miss = { ...at(212, -12), seq: 1, distanceM: 17 };
    const [label] = all(drawNearMisses(course, [miss], numbers, frame), 'text');
    const [a, b] = [frame.toPx(label!.at), frame.toPx(numbers[0]!.at)];
    expect(Math.abs(a.x - b.x) > 25 || Math.abs(a.y - b.y) > 13).toBe(true);
  });

  it('drops numbers that would overlap when zoomed out, but never the next one', () => {
    const places = Array.from({ length: 100 }, (_, i): [number, number] => [20 * (i % 10), 2 * i]);
    const dense = { controls: controlsAt(...places) };
    const far = overprint(dense, { next: 100 }, 13);
    expect(textsOf(far).length).toBeLessThan(20);
    expect(textsOf(far)).toContain('100');
    expect(textsOf(overprint(dense, {}, 19))).toHaveLength(100);
  });
});

describe('a growing track', () => {
  it('is joined lines of bounded length, of which a new point changes only a short one', () => {
    const points = Array.from({ length: 86_000 }, (_, second) => at(second / 10, 0));
    const paths = () =>
      all(drawTrack({ id: 'me', color: 'red', points }), 'line').map(({ path }) => path);
    const before = paths();
    points.push(at(0, 5));
    const after = paths();

    expect(after.filter((path, index) => path !== before[index])).toEqual([after.at(-1)]);
    expect(after.at(-1)!.length).toBeLessThanOrEqual(64);
    expect(Math.max(...after.map(({ length }) => length))).toBe(1025);
    expect(after.reduce((count, path) => count + path.length - 1, 1)).toBe(points.length);
  });
});

describe('runners', () => {
  const frame = frameAt(16);
  const view = { ...frame.toPx(ORIGIN), ...PHONE };
  const runner = (id: number, place: LatLng) => ({
    ...place,
    id: `${id}`,
    label: `Runner ${id}`,
    color: 'red',
  });

  it('keep their note when a long name is shortened, and turn grey when stale', () => {
    const marker = {
      ...runner(1, ORIGIN),
      label: 'A very long name indeed',
      note: '7',
      stale: true,
    };
    const shapes = drawRunners([marker], [], frame, view);
    expect(textsOf(shapes)).toEqual(['A very long name … · 7']);
    expect(all(shapes, 'dot')[0]!.color).toBe(MAP_COLORS.stale);
  });

  it('have their name turned in from the side of the screen', () => {
    const atSide = frame.toLatLng({ x: view.x + PHONE.width / 2 - 10, y: view.y });
    const [name] = all(drawRunners([runner(1, atSide)], [], frame, view), 'text');
    expect(frame.toPx(name!.at).x + 30).toBeLessThan(view.x + PHONE.width / 2);
  });

  it('are thinned in a crowd of 2,000, where only the selected one is named', () => {
    const crowd = Array.from({ length: 2000 }, (_, id) => ({
      ...runner(id, at((id % 50) * 5, id / 8)),
      selected: id === 1234,
    }));
    const shapes = drawRunners(crowd, [], frame, view);
    expect(all(shapes, 'dot').length).toBeLessThanOrEqual(300);
    expect(all(shapes, 'dot').length).toBeGreaterThan(100);
    expect(textsOf(shapes)).toEqual(['Runner 1234']);
  });
});

describe('the camera', () => {
  it('fits a course into what a panel leaves visible', () => {
    const insets = { ...NO_INSETS, bottom: 200 };
    const camera = cameraFitting([at(0, 0), at(200, 1000)], PHONE, insets);
    const frame = frameAt(camera.zoom);
    const yOf = (point: LatLng) => frame.toPx(point).y - frame.toPx(camera.centre).y + 250;
    expect(yOf(at(200, 1000))).toBeGreaterThan(40);
    expect(yOf(at(0, 0))).toBeLessThan(260);
    expect(yOf(at(0, 0)) - yOf(at(200, 1000))).toBeGreaterThan(170);
    expect(distanceM(visibleCentre(camera, insets), at(100, 500))).toBeLessThan(1);
  });

  it('takes the short way over the date line', () => {
    const ends = [
      { lat: 0, lon: 179.998 },
      { lat: 0, lon: -179.998 },
    ];
    const { centre, zoom } = cameraFitting(ends, PHONE, NO_INSETS);
    const [west, east] = ends.map(frameAt(zoom, centre).toPx);
    expect(Math.abs(centre.lon)).toBeCloseTo(180);
    expect(east!.x - west!.x).toBeGreaterThan(250);
    expect(east!.x - west!.x).toBeLessThan(PHONE.width);
  });
});

describe('the ground', () => {
  it('has grid squares as long as the scale bar says', () => {
    const camera = { centre: ORIGIN, zoom: 16 };
    const [, parallels] = all(drawGrid(camera, PHONE), 'line');
    const middle = parallels!.path.slice(parallels!.path.length / 2);
    expect(scaleAt(camera).metres).toBe(100);
    expect(distanceM(middle[0]!, middle[1]!)).toBeCloseTo(100, 0);
  });

  it.each([
    ['a phone online', true, true, at(0, 0), { platformMap: true, grid: false }],
    ['a phone offline', true, false, at(0, 0), { platformMap: false, grid: true }],
    ['a browser over the base layer', false, true, at(0, 0), { platformMap: false, grid: false }],
    ['a browser beyond it', false, true, at(9000, 0), { platformMap: false, grid: true }],
  ])('suits %s', (_, hasPlatformMap, isOnline, place, expected) => {
    const bounds = boundsOf([at(-500, -500), at(500, 500)]);
    const sources = tileSourcesOf(null, { bounds, minZoom: 10, maxZoom: 17, attribution: '' });
    const view = boundsOf([place]);
    expect(chooseGround(sources, { hasPlatformMap, isOnline, view, zoom: 16 })).toMatchObject(
      expected,
    );
  });
});
