import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Circle, Marker, Polyline, type MapMarkerProps } from 'react-native-maps';
import Svg, { Text } from 'react-native-svg';
import { font, MAP_COLORS, TOUCH_TARGET } from '../../../../theme';
import { textWidthPx } from '../../scene/labels';
import { CASING_PX, DOT_EDGE_PX, isSame, TEXT_HALO_PX } from '../../scene/shapes';
import type { Shape, ShapeOf } from '../../scene/shapes';
import { fromCoordinate, toCoordinate } from './coordinates';
import type { ShapeActions } from './useStableActions';

interface NativeShapeProps {
  shape: Shape;
  actions: ShapeActions;
  draggable: boolean;
}

/** Android takes one picture of a marker, so a marker that looks different is a new marker. */
export function nativeKey(shape: Shape): string {
  if (shape.kind === 'text') return [shape.key, shape.text, shape.color, shape.sizePx].join();
  if (shape.kind === 'dot') return [shape.key, shape.color, shape.radiusPx].join();
  return shape.kind === 'handle' ? shape.key : [shape.key, !!shape.cased].join();
}

function faded(hexColor: string, opacity = 1): string {
  return opacity === 1 ? hexColor : hexColor + Math.round(opacity * 255).toString(16);
}

/** Android measures a circle's line in the screen's pixels, and every other line in points. */
const CIRCLE_LINE_SCALE = Platform.OS === 'android' ? PixelRatio.get() : 1;

const CENTRED = { x: 0.5, y: 0.5 };

function Pin(props: MapMarkerProps & { width: number; height: number; children?: ReactNode }) {
  const { width, height, children, ...marker } = props;
  const [isDrawn, setIsDrawn] = useState(false);
  return (
    <Marker anchor={CENTRED} tracksViewChanges={!isDrawn} stopPropagation {...marker}>
      <View collapsable={false} style={{ width, height }} onLayout={() => setIsDrawn(true)}>
        {children}
      </View>
    </Marker>
  );
}

function Lettering({
  text,
  color,
  sizePx,
  width,
  height,
}: Omit<ShapeOf<'text'>, 'key'> & Record<'width' | 'height', number>) {
  const type = {
    x: width / 2,
    y: height / 2 + sizePx * 0.36,
    fontSize: sizePx,
    fontFamily: font.bold,
  };
  return (
    <Svg {...{ width, height }}>
      <Text
        {...type}
        textAnchor="middle"
        stroke={MAP_COLORS.casing}
        strokeWidth={TEXT_HALO_PX}
        strokeLinejoin="round"
      >
        {text}
      </Text>
      <Text {...type} textAnchor="middle" fill={color}>
        {text}
      </Text>
    </Svg>
  );
}

function drawMarker(
  shape: ShapeOf<'text' | 'dot' | 'handle'>,
  { actions, draggable }: NativeShapeProps,
): ReactElement {
  const { target } = shape;
  const marker = {
    coordinate: toCoordinate(shape.at),
    accessibilityLabel: shape.kind === 'text' ? undefined : shape.label,
    onPress: target && (() => actions.onPressTarget(target)),
  };
  if (shape.kind === 'text') {
    const { key: _key, ...lettering } = shape;
    const box = {
      width: textWidthPx(shape.text, shape.sizePx) * 1.2 + 10,
      height: shape.sizePx + 10,
    };
    return (
      <Pin {...marker} {...box}>
        <Lettering {...lettering} {...box} />
      </Pin>
    );
  }
  if (shape.kind === 'dot') {
    const side = 2 * (shape.radiusPx + DOT_EDGE_PX);
    const edge = { borderRadius: side, borderWidth: DOT_EDGE_PX, borderColor: MAP_COLORS.casing };
    return (
      <Pin {...marker} width={side} height={side}>
        <View style={[edge, { flex: 1, backgroundColor: shape.color }]} />
      </Pin>
    );
  }
  const { point } = shape.target;
  return (
    <Pin
      {...marker}
      width={TOUCH_TARGET}
      height={TOUCH_TARGET}
      draggable={draggable}
      onDragStart={() => actions.onDrag(point, shape.at)}
      onDrag={({ nativeEvent }) => actions.onDrag(point, fromCoordinate(nativeEvent.coordinate))}
      onDragEnd={({ nativeEvent }) => actions.onDrop(point, fromCoordinate(nativeEvent.coordinate))}
    />
  );
}

function draw(props: NativeShapeProps): ReactElement {
  const { shape } = props;
  if (shape.kind !== 'line' && shape.kind !== 'ring') return drawMarker(shape, props);

  const opacity = shape.kind === 'line' ? shape.opacity : 1;
  const pen = (color: string, widthPx: number) => ({
    strokeColor: faded(color, opacity),
    strokeWidth: widthPx * (shape.kind === 'ring' ? CIRCLE_LINE_SCALE : 1),
  });
  const casing = pen(MAP_COLORS.casing, shape.widthPx + CASING_PX);
  const stroke = pen(shape.color, shape.widthPx);
  if (shape.kind === 'line') {
    const line = { coordinates: shape.path.map(toCoordinate), lineJoin: 'round' } as const;
    return (
      <>
        {shape.cased && <Polyline {...line} {...casing} />}
        <Polyline {...line} {...stroke} />
      </>
    );
  }
  const circle = { center: toCoordinate(shape.at), radius: shape.radiusM };
  return (
    <>
      {shape.cased && <Circle {...circle} {...casing} fillColor={MAP_COLORS.clear} />}
      <Circle {...circle} {...stroke} fillColor={shape.fill ?? MAP_COLORS.clear} />
    </>
  );
}

export const NativeShape = memo(draw, isSame);
