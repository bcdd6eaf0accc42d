import { metresApart, toEarthPoint, type EarthPoint, type LatLng } from '../geo/distance.ts';

/** A track is searched in stretches of this many points, most of which are ruled out at a glance. */
const STRETCH = 128;
/** Covers rounding, so that a stretch is never ruled out by mistake. */
const SLACK_M = 0.001;

interface Track {
  points: readonly EarthPoint[];
  stretchLength: number;
  /** How far each stretch gets from its first point. */
  reachesM: readonly number[];
}

/** The indices of one point per place, in both orders, with the least total outside the circles. */
export type PassFinder = (places: readonly LatLng[], radiusM: number) => number[];

function search(
  { points, stretchLength, reachesM }: Track,
  centres: readonly EarthPoint[],
  radiusM: number,
  ceilingM: number,
): { indices: number[]; totalM: number } {
  // leastM[i] is the best total for the places so far, using points up to i. It never rises with i.
  const leastM = new Float64Array(points.length);
  // One bit per place and point keeps 500 controls on a 48 h track within 11 MB.
  const improvements = centres.map((centre) => {
    const improved = new Uint8Array(Math.ceil(points.length / 8));
    const outsideM = (index: number, nearerByM: number): number =>
      Math.max(0, metresApart(points[index]!, centre) - nearerByM - radiusM);
    let bestM = ceilingM;
    let filled = 0;
    reachesM.forEach((reachM, stretch) => {
      const from = stretch * stretchLength;
      const to = Math.min(from + stretchLength, points.length);
      const beforeM = leastM[to - 1]!;
      if (beforeM >= bestM || beforeM + outsideM(from, reachM) >= bestM) return;
      leastM.fill(bestM, filled, from);
      for (let index = from; index < to; index++) {
        const totalM = leastM[index]! + outsideM(index, 0);
        if (totalM < bestM) {
          bestM = totalM;
          improved[index >> 3]! |= 1 << (index & 7);
        }
        leastM[index] = bestM;
      }
      filled = to;
    });
    leastM.fill(bestM, filled);
    return improved;
  });

  let index = points.length - 1;
  const indices = improvements.reverse().map((improved) => {
    while (!(improved[index >> 3]! & (1 << (index & 7)))) index--;
    return index;
  });
  return { indices: indices.reverse(), totalM: leastM.at(-1)! };
}

/** For a track of at least one point. */
export function createPassFinder(path: readonly LatLng[]): PassFinder {
  const points = path.map(toEarthPoint);
  const firsts = points.filter((_, index) => index % STRETCH === 0);
  const reachesM = firsts.map(() => 0);
  points.forEach((point, index) => {
    const stretch = Math.floor(index / STRETCH);
    const reachM = metresApart(point, firsts[stretch]!) + SLACK_M;
    if (reachM > reachesM[stretch]!) reachesM[stretch] = reachM;
  });
  const sketch = { points: firsts, stretchLength: 1, reachesM: firsts.map(() => 0) };
  const whole = { points, stretchLength: STRETCH, reachesM };

  return (places, radiusM) => {
    const centres = places.map(toEarthPoint);
    // The whole track does at least as well as a few of its points.
    const ceilingM = search(sketch, centres, radiusM, Infinity).totalM + SLACK_M;
    return search(whole, centres, radiusM, ceilingM).indices;
  };
}
