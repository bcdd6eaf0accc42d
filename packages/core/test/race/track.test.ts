import fc from 'fast-check';
import geographiclib from 'geographiclib-geodesic';
import { expect, test } from 'vitest';
import { cleanTrack, distanceM, packFixes, pathLengthM, unpackFixes } from '../../src/index.ts';
import { createPassFinder } from '../../src/track/passes.ts';
import { at, fixAt, runAlong, squareRun } from '../support/index.ts';

const between = (min: number, max: number) => fc.integer({ min, max });

test('cleaning keeps every fix of an ordinary run', () => {
  expect(cleanTrack(squareRun())).toEqual(squareRun());
});

test.each([0, 25, 200])('a fix 1 km off at %i s is in neither track nor length', (second) => {
  const run = squareRun();
  const track = cleanTrack(
    run.map((fix, index) => (index === second ? fixAt(second, 0, -1000) : fix)),
  );
  expect(track).toEqual(run.filter((_, index) => index !== second));
  expect(Math.abs(pathLengthM(track) - 800)).toBeLessThan(5);
});

test('the passes found are in order, and no other choice is nearer in total', () => {
  const places = fc.array(fc.tuple(between(0, 400), between(0, 400)), { minLength: 1 });
  fc.assert(
    fc.property(places, places, between(0, 50), (waypoints, stops, radiusM) => {
      const track = runAlong(waypoints, 2);
      const controls = stops.map((stop) => at(...stop));
      const outsideM = (order: number, index: number) =>
        Math.max(0, distanceM(controls[order]!, track[index]!) - radiusM);
      const leastM = controls.reduce(
        (beforeM, _, order) => {
          let bestM = Infinity;
          return beforeM.map((m, index) => (bestM = Math.min(bestM, m + outsideM(order, index))));
        },
        track.map(() => 0),
      );

      const passes = createPassFinder(track)(controls, radiusM);
      expect(passes).toEqual([...passes].sort((a, b) => a - b));
      const totalM = passes.reduce((sum, index, order) => sum + outsideM(order, index), 0);
      expect(totalM).toBeCloseTo(leastM.at(-1)!, 6);
    }),
    { seed: 1 },
  );
});

test('packed fixes unpack to the same numbers', () => {
  const storedFix = fc.record(
    {
      atMs: between(0, 48 * 3_600_000),
      lat: between(-90e6, 90e6).map((millionths) => millionths / 1e6),
      lon: between(-180e6, 180e6).map((millionths) => millionths / 1e6),
      accuracyM: between(0, 500).map((tenths) => tenths / 10),
      mocked: fc.constant(true),
    },
    { requiredKeys: ['atMs', 'lat', 'lon', 'accuracyM'] },
  );
  fc.assert(
    fc.property(fc.array(storedFix), (fixes) => {
      expect(unpackFixes(packFixes(fixes))).toEqual(fixes);
    }),
    { seed: 1 },
  );
});

test('a chunk that is cut short is refused', () => {
  expect(() => unpackFixes(packFixes(squareRun()).slice(0, -1))).toThrow('cut short');
});

test.each([
  { percent: 0.005, upToM: 100 },
  { percent: 0.1, upToM: 20_000 },
])(
  'distances are within $percent% of the geodesic up to $upToM m, across the date line too',
  ({ percent, upToM }) => {
    const longitude = fc.oneof(between(-180, 180), fc.constantFrom(179.99999, -179.99999));
    fc.assert(
      fc.property(
        between(-90, 90),
        longitude,
        between(0, 359),
        between(1, upToM),
        (lat, lon, bearing, metres) => {
          const { lat2, lon2 } = geographiclib.Geodesic.WGS84.Direct(lat, lon, bearing, metres);
          const measuredM = distanceM({ lat, lon }, { lat: lat2!, lon: lon2! });
          expect(Math.abs(measuredM / metres - 1) * 100).toBeLessThan(percent);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  },
);
