import { useEffect, useRef, useState } from 'react';
import type { Dragging, SurfaceProps } from '../types';

export type ShapeActions = Dragging & Pick<SurfaceProps, 'onPressTarget'>;

/** One object for the map's whole life, so that new callbacks redraw no shape. */
export function useStableActions(
  props: Pick<SurfaceProps, 'dragging' | 'onPressTarget'>,
): ShapeActions {
  const latest = useRef(props);
  useEffect(() => void (latest.current = props));
  const [actions] = useState<ShapeActions>(() => ({
    onPressTarget: (target) => latest.current.onPressTarget(target),
    onDrag: (point, to) => latest.current.dragging?.onDrag(point, to),
    onDrop: (point, to) => latest.current.dragging?.onDrop(point, to),
  }));
  return actions;
}
