import type { LatLng } from '@orienteering/core';
import { useMemo } from 'react';
import { createFrame, frameAnchor, type Camera, type Frame, type Size } from './scene/camera';
import { drawGrid } from './scene/ground';
import { drawNearMisses, drawPosition, drawRunners } from './scene/markers';
import { drawHandles, drawOverprint } from './scene/overprint';
import { routeOf } from './scene/places';
import type { Scene, Shape } from './scene/shapes';
import { drawTrack } from './scene/tracks';
import type { CourseMapViewProps, CoursePoint } from './types';

export interface Drag {
  point: CoursePoint;
  to: LatLng;
}

interface SceneView {
  camera: Camera;
  size: Size;
  hasGrid: boolean;
  drag: Drag | null;
}

const NOTHING: readonly Shape[] = [];

/** Everything on the map as shapes, which each platform's surface then draws in its own way. */
export function useScene(
  props: CourseMapViewProps,
  { camera, size, hasGrid, drag }: SceneView,
): { scene: Scene; frame: Frame } {
  const { course, showPunchCircles, punchedSeqs, missedSeqs, next, selected } = props;
  const { zoom, x, y } = frameAnchor(camera);
  const frame = useMemo(() => createFrame(zoom, { x, y }), [zoom, x, y]);
  const route = useMemo(() => routeOf(course), [course]);
  const marks = useMemo(
    () => ({ showPunchCircles, punchedSeqs, missedSeqs, next, selected }),
    [showPunchCircles, punchedSeqs, missedSeqs, next, selected],
  );

  // A dragged place leaves the course for the moving shapes, so that the rest is not redrawn.
  const held = drag ? route.find(({ points }) => points[0] === drag.point) : undefined;
  const overprint = useMemo(() => {
    const all = drawOverprint(course, route, marks, frame);
    const lifted = held ? drawOverprint(course, route, marks, frame, held) : NOTHING;
    const resting = all.filter(({ key }) => !lifted.some((shape) => shape.key === key));
    return {
      course: resting.filter(({ kind }) => kind !== 'text'),
      numbers: resting.filter((shape) => shape.kind === 'text'),
    };
  }, [course, route, marks, frame, held]);
  const drawDragged = (): readonly Shape[] => {
    if (!drag || !held) return NOTHING;
    const moved = { ...held, at: drag.to };
    const movedRoute = route.map((place) => (place === held ? moved : place));
    return drawOverprint(course, movedRoute, { ...marks, selected: drag.point }, frame, moved);
  };

  const isInteractive = !props.still && !!(props.onPressPoint ?? props.onMovePoint);
  const handles = useMemo(
    () => (isInteractive ? drawHandles(course, route, frame) : NOTHING),
    [isInteractive, course, route, frame],
  );
  const grid = useMemo(() => (hasGrid ? drawGrid(camera, size) : NOTHING), [hasGrid, camera, size]);

  const scene = {
    grid,
    tracks: props.tracks?.flatMap(drawTrack) ?? NOTHING,
    ...overprint,
    moving: [
      ...drawDragged(),
      ...drawNearMisses(course, props.nearMisses ?? [], overprint.numbers, frame),
      ...drawRunners(props.runners ?? [], overprint.numbers, frame, {
        ...frame.toPx(camera.centre),
        ...size,
      }),
      ...drawPosition(props),
    ],
    handles,
  };
  return { scene, frame };
}
