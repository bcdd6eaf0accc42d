import { clamp, metresPerPxAt } from '@orienteering/core';
import { i18n } from '../../../i18n';
import { MAP_COLORS } from '../../../theme/mapColors';
import type { CourseMapViewProps, CoursePoint, DrawnCourse } from '../types';
import type { Frame } from './camera';
import { circleAt, createLabelPlacer } from './labels';
import { controlName, type Place } from './places';
import type { Shape } from './shapes';
import { legBetween, outerRadius, symbolOf, type Sited } from './symbols';

export type CourseMarks = Pick<
  CourseMapViewProps,
  'showPunchCircles' | 'punchedSeqs' | 'missedSeqs' | 'next' | 'selected'
>;

type Standing = 'plain' | 'punched' | 'missed' | 'next' | 'selected';

const LOOKS: Record<Standing, { color: string; fill?: string }> = {
  plain: { color: MAP_COLORS.overprint },
  next: { color: MAP_COLORS.overprint },
  selected: { color: MAP_COLORS.position, fill: MAP_COLORS.positionTint },
  punched: { color: MAP_COLORS.punched, fill: MAP_COLORS.punchedTint },
  missed: { color: MAP_COLORS.missed, fill: MAP_COLORS.missedTint },
};

/** A label this wide, beside a control at the course's edge, would fall off a fitted map. */
const WIDE_LABEL_PX = 60;
const NEXT_EXTRA_PX = 2.5;

/** As on paper, a circle covers a fixed piece of ground, but never grows or shrinks past reading. */
export function circleRadiusPx(lat: number, zoom: number): number {
  return clamp(Math.round(42 / metresPerPxAt(lat, zoom)), 7, 17);
}

function standingOf({ points }: Place, marks: CourseMarks): Standing {
  const among = (seqs?: readonly CoursePoint[]) => (point: CoursePoint) => !!seqs?.includes(point);
  if (points.includes(marks.selected!)) return 'selected';
  if (points.includes(marks.next!)) return 'next';
  if (points.some(among(marks.missedSeqs))) return 'missed';
  return points.every(among(marks.punchedSeqs)) ? 'punched' : 'plain';
}

function labelOf(course: DrawnCourse, place: Place, standing: Standing): string {
  const name = controlName(course, place);
  const { points } = course.controls[(place.points[0] as number) - 1]!;
  const text = course.type === 'rogaining' ? i18n.t('map.scored', { code: name, points }) : name;
  // Colour alone would not do for colour-blind runners.
  return standing === 'punched' ? `${text}✓` : standing === 'missed' ? `${text}✗` : text;
}

/** The side that faces away from the place's own legs; with none, above and to one side. */
function openSide(site: Sited, joined: readonly Sited[], eastEdge: number): number {
  const away = { x: eastEdge - site.x < WIDE_LABEL_PX ? -0.02 : 0.02, y: -0.02 };
  for (const other of joined) {
    const length = Math.hypot(site.x - other.x, site.y - other.y) || 1;
    away.x += (site.x - other.x) / length;
    away.y += (site.y - other.y) / length;
  }
  return Math.atan2(away.y, away.x);
}

/** With `only`, just that place and the legs that touch it: what moves while it is dragged. */
export function drawOverprint(
  course: DrawnCourse,
  route: readonly Place[],
  marks: CourseMarks,
  frame: Frame,
  only?: Place,
): Shape[] {
  if (route.length === 0) return [];
  const radiusPx = circleRadiusPx(route[0]!.at.lat, frame.zoom);
  const widthPx = radiusPx < 11 ? 2 : 3;
  // A fill would hide the feature that the runner is looking for, and yellow reads as open land.
  const widthOf = (isDue: boolean): number => widthPx + (isDue ? NEXT_EXTRA_PX : 0);
  const sites = new Map<Place, Sited>();
  for (const place of route) sites.set(place, { ...frame.toPx(place.at), place, radiusPx });
  const stops = route.map((place) => sites.get(place)!);
  const isOrdered = course.type === 'standard';
  const legs = isOrdered ? stops.slice(1).map((to, i): [Sited, Sited] => [stops[i]!, to]) : [];
  const isDrawn = ({ place }: Sited): boolean => !only || place === only;
  const shapes: Shape[] = [];

  const joined = new Map(stops.map((site): [Sited, Sited[]] => [site, []]));
  const firstSeq = course.start ? 1 : 2;
  legs.forEach(([from, to], index) => {
    joined.get(from)!.push(to);
    joined.get(to)!.push(from);
    const ends = (isDrawn(from) || isDrawn(to)) && legBetween(from, to);
    if (!ends) return;
    const opacity = marks.punchedSeqs?.includes(index + firstSeq) ? 0.4 : 1;
    const path = ends.map(frame.toLatLng);
    const isDue =
      marks.next === (index + firstSeq > course.controls.length ? 'finish' : index + firstSeq);
    const stroke = { color: MAP_COLORS.overprint, widthPx: widthOf(isDue), cased: true };
    shapes.push({ kind: 'line', key: `leg ${index}`, path, opacity, ...stroke });
  });

  const placeLabel = createLabelPlacer([
    ...legs.map(([from, to]) => ({ from, to, radiusPx: widthPx })),
    ...[...sites.values()].map((site) => circleAt(site, outerRadius(site))),
  ]);
  const eastEdge = Math.max(...stops.map(({ x }) => x));
  const labels: Shape[] = [];
  const sizePx = radiusPx < 11 ? 12 : radiusPx < 15 ? 14 : 17;
  for (const site of [...sites.values()].filter(isDrawn)) {
    const { at, points } = site.place;
    const [point] = points;
    const standing = standingOf(site.place, marks);
    const { color, fill } = LOOKS[standing];
    if (marks.showPunchCircles && points.at(-1) !== 'start') {
      const look = { color, widthPx: 1, fill: MAP_COLORS.overprintTint };
      const radiusM = course.punchRadiusM;
      shapes.push({ kind: 'ring', key: `punch ${point}`, at, radiusM, ...look });
    }
    const stroke = { color, fill, widthPx: widthOf(standing === 'next') };
    shapes.push(...symbolOf(site, legs[0]?.[1], frame, stroke));
    if (typeof point !== 'number') continue;

    const text = labelOf(course, site.place, standing);
    const essential = standing === 'next' || standing === 'selected' || standing === 'missed';
    const angle = openSide(site, joined.get(site)!, eastEdge);
    const spot = placeLabel({ around: site, radiusPx, text, sizePx, angle, essential });
    if (!spot) continue;
    const label = { text, color, sizePx, target: { point } };
    labels.push({ kind: 'text', key: `number ${point}`, at: frame.toLatLng(spot), ...label });
  }
  return [...shapes, ...labels];
}

export function drawHandles(course: DrawnCourse, route: readonly Place[], frame: Frame): Shape[] {
  return [...new Set(route)].map((place) => {
    const [point] = place.points;
    const label =
      typeof point === 'number'
        ? i18n.t('map.control', { name: controlName(course, place) })
        : i18n.t(`map.${point}`);
    const radiusPx = circleRadiusPx(place.at.lat, frame.zoom) + 5;
    const { at } = place;
    return { kind: 'handle', key: `handle ${point}`, at, radiusPx, label, target: { point } };
  });
}
