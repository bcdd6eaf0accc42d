import type { LatLng } from '@orienteering/core';
import type { DrawnTrack } from '../types';
import type { Shape } from './shapes';

/** A track is cut at the last multiple of each, so its long stretches seldom change. */
const CUTS = [4096, 64, 1];

/** By first point and cut, so that a stretch which has grown replaces its shorter self. */
const knownStretches = new Map(CUTS.map((cut) => [cut, new WeakMap<LatLng, readonly LatLng[]>()]));

/** The same array for the same stretch, so that a renderer sees at once that it is unchanged. */
function stretchOf(
  points: readonly LatLng[],
  from: number,
  to: number,
  cut: number,
): readonly LatLng[] {
  const stretches = knownStretches.get(cut)!;
  const known = stretches.get(points[from]!);
  if (known?.length === to - from + 1 && known.at(-1) === points[to]) return known;
  const stretch = points.slice(from, to + 1);
  stretches.set(points[from]!, stretch);
  return stretch;
}

/** At most three lines, however long the track is. */
export function drawTrack({ id, color, points, faint }: DrawnTrack): Shape[] {
  const look = { color, widthPx: faint ? 2 : 3, opacity: faint ? 0.4 : 1, cased: !faint };
  let from = 0;
  return CUTS.flatMap((cut): Shape[] => {
    const to = Math.floor((points.length - 1) / cut) * cut;
    if (to <= from) return [];
    const path = stretchOf(points, from, to, cut);
    from = to;
    return [{ kind: 'line', key: `track ${id} ${cut}`, path, ...look }];
  });
}
