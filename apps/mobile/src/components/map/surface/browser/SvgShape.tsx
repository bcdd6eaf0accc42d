import { metresPerPxAt, type LatLng } from '@orienteering/core';
import { memo, type ReactElement, type SVGProps } from 'react';
import { font, MAP_COLORS } from '../../../../theme';
import type { Frame } from '../../scene/camera';
import { CASING_OPACITY, CASING_PX, DOT_EDGE_PX, isSame, TEXT_HALO_PX } from '../../scene/shapes';
import type { Shape, ShapeOf } from '../../scene/shapes';

interface SvgShapeProps {
  shape: Shape;
  frame: Frame;
}

const FINEST_DETAIL_PX = 1.5;

function pathData(path: readonly LatLng[], frame: Frame): string {
  const steps: string[] = [];
  let last = { x: Infinity, y: Infinity };
  path.forEach((point, index) => {
    const pixel = frame.toPx(point);
    const stepPx = Math.abs(pixel.x - last.x) + Math.abs(pixel.y - last.y);
    if (stepPx < FINEST_DETAIL_PX && index < path.length - 1) return;
    steps.push(`${pixel.x.toFixed(1)} ${pixel.y.toFixed(1)}`);
    last = pixel;
  });
  return `M${steps.join('L')}`;
}

function casingOf({ widthPx }: ShapeOf<'line' | 'ring'>, opacity = 1): SVGProps<never> {
  const strokeOpacity = CASING_OPACITY * opacity;
  return { stroke: MAP_COLORS.casing, strokeWidth: widthPx + CASING_PX, strokeOpacity };
}

/** `useShapeGestures` finds the shape of an event by this attribute. */
function pressable({ key, target }: Shape): object | undefined {
  return target && { 'data-shape': key, style: { pointerEvents: 'all', cursor: 'pointer' } };
}

function draw({ shape, frame }: SvgShapeProps): ReactElement {
  if (shape.kind === 'line') {
    const d = pathData(shape.path, frame);
    return (
      <>
        {shape.cased && <path d={d} {...casingOf(shape, shape.opacity)} />}
        <path
          d={d}
          stroke={shape.color}
          strokeWidth={shape.widthPx}
          strokeOpacity={shape.opacity}
        />
      </>
    );
  }
  const { x, y } = frame.toPx(shape.at);
  const centre = { cx: x, cy: y };
  switch (shape.kind) {
    case 'ring': {
      const circle = { ...centre, r: shape.radiusM / metresPerPxAt(shape.at.lat, frame.zoom) };
      return (
        <>
          {shape.cased && <circle {...circle} {...casingOf(shape)} />}
          <circle {...circle} stroke={shape.color} strokeWidth={shape.widthPx} fill={shape.fill} />
        </>
      );
    }
    case 'text':
      return (
        <text
          {...{ x, y }}
          aria-hidden
          textAnchor="middle"
          dominantBaseline="central"
          fontFamily={font.bold}
          fontSize={shape.sizePx}
          fill={shape.color}
          stroke={MAP_COLORS.casing}
          strokeWidth={TEXT_HALO_PX}
          paintOrder="stroke"
        >
          {shape.text}
        </text>
      );
    case 'dot':
      return (
        <circle
          {...centre}
          {...pressable(shape)}
          role="img"
          aria-label={shape.label}
          r={shape.radiusPx + DOT_EDGE_PX / 2}
          fill={shape.color}
          stroke={MAP_COLORS.casing}
          strokeWidth={DOT_EDGE_PX}
        />
      );
    case 'handle':
      // Screens list the same points beside the map, so the Tab key skips these.
      return (
        <circle
          {...centre}
          {...pressable(shape)}
          role="button"
          aria-label={shape.label}
          r={shape.radiusPx}
        />
      );
  }
}

export const SvgShape = memo(draw, (a, b) => a.frame === b.frame && isSame(a.shape, b.shape));
