import { distanceM, type CourseDraft, type LatLng } from '@orienteering/core';
import { controlsAt, ORIGIN, raceCourse } from '@orienteering/core/testing';
import { expect, test } from 'vitest';
import { planRoute, strideTowards } from '../../src/services/simulation/route';

const controls = controlsAt([900, 0], [100, 0], [200, 0]);

test.each<[Partial<CourseDraft>, number[]]>([
  [{ type: 'standard' }, [1, 2, 3]],
  [{ type: 'freeOrder' }, [2, 3, 1]],
  [{ type: 'scatter', requiredCount: 1 }, [2]],
  [{ type: 'rogaining', timeLimitMin: 5, penaltyPerMin: 1 }, [2, 3]],
])('on %o the simulated runner visits %o', (rules, seqs) => {
  const route = planRoute(raceCourse({ ...rules, controls }), [], ORIGIN, 0);
  expect(route.map(({ seq }) => seq)).toEqual(seqs);
});

test("it reaches its target at a runner's pace, across the date line too", () => {
  const target = { lat: -16.8, lon: -179.998 };
  let here: LatLng = { lat: -16.8, lon: 179.998 };
  const legM = distanceM(here, target);
  let seconds = 0;
  while (here !== target && seconds < 1000) here = strideTowards(here, target, seconds++);
  expect(legM / seconds).toBeGreaterThan(2);
  expect(legM / seconds).toBeLessThan(4.5);
});
