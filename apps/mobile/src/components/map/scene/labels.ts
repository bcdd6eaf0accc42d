import type { Pixel } from '@orienteering/core';

/** What a label would rather not cover: a leg, or with both ends alike, a circle. */
export interface Obstacle {
  from: Pixel;
  to: Pixel;
  radiusPx: number;
}

interface Box extends Pixel {
  halfWidth: number;
  halfHeight: number;
}

export interface LabelRequest {
  around: Pixel;
  radiusPx: number;
  text: string;
  sizePx: number;
  /** The direction to try first, in radians clockwise from east. */
  angle: number;
  /** Shown even where it has to overlap another label. */
  essential?: boolean;
}

const GAP_PX = 3;
const TURNS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6].map((step) => (step * Math.PI) / 6);

export function textWidthPx(text: string, sizePx: number): number {
  return text.length * sizePx * 0.62;
}

export function circleAt(at: Pixel, radiusPx: number): Obstacle {
  return { from: at, to: at, radiusPx };
}

export function letteringAt({ x, y }: Pixel, text: string, sizePx: number): Obstacle {
  const reach = Math.max(0, textWidthPx(text, sizePx) - sizePx) / 2;
  return { from: { x: x - reach, y }, to: { x: x + reach, y }, radiusPx: sizePx / 2 };
}

function distanceTo({ x, y }: Pixel, { from, to, radiusPx }: Obstacle): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const along = ((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.max(0, Math.min(1, along));
  return Math.sqrt((from.x + share * dx - x) ** 2 + (from.y + share * dy - y) ** 2) - radiusPx;
}

function covers({ x, y, halfWidth, halfHeight }: Box, obstacle: Obstacle): boolean {
  const reach = Math.max(0, halfWidth - halfHeight);
  return [0, -reach, reach].some((dx) => distanceTo({ x: x + dx, y }, obstacle) < halfHeight + 1);
}

function overlap(a: Box, b: Box): boolean {
  return (
    Math.abs(a.x - b.x) < a.halfWidth + b.halfWidth + GAP_PX &&
    Math.abs(a.y - b.y) < a.halfHeight + b.halfHeight + GAP_PX
  );
}

function boxed({ from, to, radiusPx }: Obstacle): Obstacle & Box {
  return {
    from,
    to,
    radiusPx,
    x: (from.x + to.x) / 2,
    y: (from.y + to.y) / 2,
    halfWidth: Math.abs(to.x - from.x) / 2 + radiusPx,
    halfHeight: Math.abs(to.y - from.y) / 2 + radiusPx,
  };
}

function boxBeside({ around, radiusPx, text, sizePx }: LabelRequest, angle: number): Box {
  const [halfWidth, halfHeight] = [textWidthPx(text, sizePx) / 2, sizePx * 0.42];
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const outPx = radiusPx + GAP_PX + halfHeight;
  const x = around.x + cos * outPx + Math.max(-1, Math.min(1, 2 * cos)) * (halfWidth - halfHeight);
  return { x, y: around.y + sin * outPx, halfWidth, halfHeight };
}

/**
 * Gives the middle of each label in turn: the first spot around its symbol that covers least. A
 * label with no room between the earlier ones gets null, until the map is zoomed in.
 */
export function createLabelPlacer(
  obstacles: readonly Obstacle[],
): (request: LabelRequest) => Pixel | null {
  const placed: Box[] = [];
  const boxes = obstacles.map(boxed);
  return (request) => {
    const { around, radiusPx, text, sizePx, angle, essential } = request;
    const reachPx = radiusPx + textWidthPx(text, sizePx) + sizePx;
    // Boxes rule out most of a large course for far less than its distances would cost.
    const surroundings = boxed(circleAt(around, reachPx));
    const neighbours = placed.filter((other) => overlap(surroundings, other));
    const near = boxes.filter((obstacle) => overlap(surroundings, obstacle));
    let best = essential ? boxBeside(request, angle) : null;
    let fewest = Infinity;
    for (const turn of TURNS) {
      const box = boxBeside(request, angle + turn);
      if (neighbours.some((other) => overlap(box, other))) continue;
      const covered = near.filter(
        (obstacle) => overlap(box, obstacle) && covers(box, obstacle),
      ).length;
      if (covered < fewest) [best, fewest] = [box, covered];
      if (covered === 0) break;
    }
    if (best) placed.push(best);
    return best;
  };
}
