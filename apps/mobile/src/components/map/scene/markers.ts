import type { Pixel } from '@orienteering/core';
import { i18n } from '../../../i18n';
import { MAP_COLORS } from '../../../theme/mapColors';
import type { CourseMapViewProps, DrawnCourse, RunnerMarker } from '../types';
import type { Frame, Size } from './camera';
import { circleAt, createLabelPlacer, letteringAt, type Obstacle } from './labels';
import { circleRadiusPx } from './overprint';
import { DOT_EDGE_PX, type Shape, type ShapeOf } from './shapes';

const ABOVE = -Math.PI / 2;
const LABEL_PX = 12;
const LONGEST_LABEL = 18;
const MOST_LABELS = 30;
/** In a larger field, runners who hide each other share one dot. */
const MOST_DOTS = 300;
const OFF_SCREEN_PX = 100;

function letteringOf(numbers: readonly ShapeOf<'text'>[], frame: Frame): Obstacle[] {
  return numbers.map(({ at, text, sizePx }) => letteringAt(frame.toPx(at), text, sizePx));
}

export function drawPosition({ position }: Pick<CourseMapViewProps, 'position'>): Shape[] {
  if (!position) return [];
  const at = { lat: position.lat, lon: position.lon };
  const { position: color, positionTint: fill } = MAP_COLORS;
  return [
    {
      kind: 'ring',
      key: 'accuracy',
      at,
      radiusM: position.accuracyM ?? 0,
      color,
      fill,
      widthPx: 1,
    },
    { kind: 'dot', key: 'position', at, color, radiusPx: 7, label: i18n.t('map.position') },
  ];
}

export function drawNearMisses(
  { controls }: DrawnCourse,
  nearMisses: NonNullable<CourseMapViewProps['nearMisses']>,
  numbers: readonly ShapeOf<'text'>[],
  frame: Frame,
): Shape[] {
  if (nearMisses.length === 0) return [];
  const placeLabel = createLabelPlacer([
    ...controls.map((at) => circleAt(frame.toPx(at), circleRadiusPx(at.lat, frame.zoom))),
    ...letteringOf(numbers, frame),
  ]);
  const color = MAP_COLORS.missed;
  return nearMisses.flatMap(({ seq, lat, lon, distanceM }): Shape[] => {
    const control = controls[seq - 1];
    if (!control) return [];
    const at = { lat, lon };
    const text = i18n.t('common.metres', { value: Math.round(distanceM) });
    const [around, centre] = [frame.toPx(at), frame.toPx(control)];
    const angle = Math.atan2(around.y - centre.y, around.x - centre.x);
    const spot = placeLabel({ around, radiusPx: 16, text, sizePx: LABEL_PX, angle });
    const label = { text, color, sizePx: LABEL_PX };
    return [
      { kind: 'line', key: `miss line ${seq}`, path: [at, control], color, widthPx: 2 },
      { kind: 'dot', key: `miss ${seq}`, at, color, radiusPx: 4, label: text },
      ...(spot
        ? [{ kind: 'text', key: `miss label ${seq}`, at: frame.toLatLng(spot), ...label } as const]
        : []),
    ];
  });
}

type Spotted = Pixel & { runner: RunnerMarker };

function thinOut(crowd: Spotted[]): Spotted[] {
  let kept = crowd;
  for (let cellPx = 8; kept.length > MOST_DOTS; cellPx *= 1.5) {
    const cells = new Map<string, Spotted>();
    for (const spotted of crowd) {
      const cell = `${Math.floor(spotted.x / cellPx)} ${Math.floor(spotted.y / cellPx)}`;
      if (!cells.has(cell)) cells.set(cell, spotted);
    }
    kept = [...cells.values()];
  }
  return kept;
}

/** What lies beyond the screen, to the left and to the right. */
function sidesOf({ x, y, width, height }: Pixel & Size): Obstacle[] {
  return [x - width, x + width].map((side) => ({
    from: { x: side, y: y - height },
    to: { x: side, y: y + height },
    radiusPx: width / 2,
  }));
}

function shorten(label: string): string {
  const letters = [...label];
  return letters.length > LONGEST_LABEL
    ? `${letters.slice(0, LONGEST_LABEL - 1).join('')}…`
    : label;
}

/** The runners on or near the screen, named where there is room. */
export function drawRunners(
  runners: readonly RunnerMarker[],
  numbers: readonly ShapeOf<'text'>[],
  frame: Frame,
  view: Pixel & Size,
): Shape[] {
  if (runners.length === 0) return [];
  const isNearScreen = ({ x, y }: Pixel): boolean =>
    Math.abs(x - view.x) < view.width / 2 + OFF_SCREEN_PX &&
    Math.abs(y - view.y) < view.height / 2 + OFF_SCREEN_PX;
  const selectedFirst = [...runners].sort((a, b) => Number(!!b.selected) - Number(!!a.selected));
  const spotted = thinOut(
    selectedFirst.map((runner) => ({ ...frame.toPx(runner), runner })).filter(isNearScreen),
  );
  const isCrowd = spotted.length > MOST_LABELS;
  // In a replay, names that dodged every number on the way would flicker.
  const isReplay = runners.some(({ tail }) => tail);
  const placeLabel = createLabelPlacer([
    ...spotted.map((at) => circleAt(at, 6)),
    ...(isReplay ? [] : [...letteringOf(numbers, frame), ...sidesOf(view)]),
  ]);
  const [tails, dots, labels]: [Shape[], Shape[], Shape[]] = [[], [], []];

  for (const { id, tail, color } of runners) {
    if (!tail || tail.length < 2) continue;
    tails.push({ kind: 'line', key: `tail ${id}`, path: tail, color, widthPx: 4, cased: true });
  }
  for (const around of spotted) {
    const { id, lat, lon, note, stale, selected } = around.runner;
    const noted = (name: string): string => (note ? `${name} · ${note}` : name);
    const label = noted(around.runner.label);
    const target = { runnerId: id };
    const color = stale ? MAP_COLORS.stale : around.runner.color;
    const radiusPx = selected ? 9 : isCrowd ? 5 : 7;
    dots.push({
      kind: 'dot',
      key: `runner ${id}`,
      at: { lat, lon },
      color,
      radiusPx,
      label,
      target,
    });
    if (isCrowd && !selected) continue;

    const lettering = { text: noted(shorten(around.runner.label)), sizePx: LABEL_PX };
    const spot = placeLabel({
      around,
      radiusPx: radiusPx + DOT_EDGE_PX,
      angle: ABOVE,
      ...lettering,
    });
    if (!spot) continue;
    const at = frame.toLatLng(spot);
    labels.push({ kind: 'text', key: `name ${id}`, at, color, target, ...lettering });
  }
  return [...tails, ...dots.reverse(), ...labels];
}
