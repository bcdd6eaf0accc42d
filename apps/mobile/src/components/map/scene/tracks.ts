import type { LatLng } from '@orienteering/core';
import type { DrawnTrack } from '../types';
import type { Shape } from './shapes';

/** A line is painted whole wherever any of it shows, so none may grow with the track. */
const LONGEST_LINE = 1024;
/** What is left is cut at the last multiple of each, so that a new point changes a short line. */
const CUTS = [LONGEST_LINE, 64, 1];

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

export function drawTrack({ id, color, points, faint }: DrawnTrack): Shape[] {
  const look = { color, widthPx: faint ? 2 : 3, opacity: faint ? 0.4 : 1, cased: !faint };
  const lines: Shape[] = [];
  let from = 0;
  for (const cut of CUTS) {
    const end = Math.floor((points.length - 1) / cut) * cut;
    while (from < end) {
      const to = Math.min(from + LONGEST_LINE, end);
      const key = `track ${id} ${cut === LONGEST_LINE ? `from ${from}` : cut}`;
      lines.push({ kind: 'line', key, path: stretchOf(points, from, to, cut), ...look });
      from = to;
    }
  }
  return lines;
}
