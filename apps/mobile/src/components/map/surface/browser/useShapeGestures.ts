import type L from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import type { Shape, ShapeOf } from '../../scene/shapes';
import type { SurfaceProps } from '../types';
import { fromLeaflet, toLeaflet } from './coordinates';

const LONG_PRESS_MS = 400;
const MOUSE_SLOP_PX = 3;
const FINGER_SLOP_PX = 10;

/** Taps on the map and its shapes, and dragging: at once by mouse, after a long press by touch. */
export function useShapeGestures(map: L.Map | null, props: Omit<SurfaceProps, 'ref'>): void {
  const shapeAt = (event: Event): Shape | undefined => {
    const key = (event.target as Element).getAttribute('data-shape');
    return [...props.scene.handles, ...props.scene.moving].find((shape) => shape.key === key);
  };
  const onClick = useEffectEvent(({ latlng, originalEvent }: L.LeafletMouseEvent) => {
    const target = shapeAt(originalEvent)?.target;
    if (target) props.onPressTarget(target);
    else props.onPressMap(fromLeaflet(latlng));
  });
  const draggableAt = useEffectEvent((event: Event) => {
    const shape = props.dragging && shapeAt(event);
    return shape?.kind === 'handle' ? shape : null;
  });
  const dragging = useEffectEvent(() => props.dragging);

  useEffect(() => {
    if (!map) return;
    const container = map.getContainer();
    const unmounting = new AbortController();
    let wasDragged = false;

    function follow(handle: ShapeOf<'handle'>, down: PointerEvent, leaflet: L.Map): void {
      const { point } = handle.target;
      const isMouse = down.pointerType === 'mouse';
      const origin = leaflet.latLngToContainerPoint(toLeaflet(handle.at));
      const shiftOf = (event: PointerEvent): [number, number] => [
        event.clientX - down.clientX,
        event.clientY - down.clientY,
      ];
      const placeOf = (event: PointerEvent): ShapeOf<'handle'>['at'] =>
        fromLeaflet(leaflet.containerPointToLatLng(origin.add(shiftOf(event))));
      const lift = (): void => {
        wasDragged = true;
        leaflet.dragging.disable();
        dragging()?.onDrag(point, handle.at);
      };
      const ending = new AbortController();
      const timer = isMouse ? undefined : setTimeout(lift, LONG_PRESS_MS);
      const end = (event: PointerEvent): void => {
        clearTimeout(timer);
        ending.abort();
        leaflet.dragging.enable();
        const hasMoved = event.type === 'pointerup' && shiftOf(event).some(Boolean);
        if (wasDragged) dragging()?.onDrop(point, hasMoved ? placeOf(event) : null);
      };
      const move = (event: PointerEvent): void => {
        if (wasDragged) return dragging()?.onDrag(point, placeOf(event));
        if (Math.hypot(...shiftOf(event)) < (isMouse ? MOUSE_SLOP_PX : FINGER_SLOP_PX)) return;
        if (!isMouse) return end(event);
        lift();
        move(event);
      };

      if (isMouse) leaflet.dragging.disable();
      const signal = AbortSignal.any([ending.signal, unmounting.signal]);
      const listeners = { pointermove: move, pointerup: end, pointercancel: end };
      for (const [type, listener] of Object.entries(listeners)) {
        const ofThisPointer = (event: Event): void => {
          if ((event as PointerEvent).pointerId === down.pointerId) listener(event as PointerEvent);
        };
        window.addEventListener(type, ofThisPointer, { signal });
      }
    }

    const options = { capture: true, signal: unmounting.signal };
    container.addEventListener(
      'pointerdown',
      (event) => {
        if (!event.isPrimary || event.button !== 0) return;
        wasDragged = false;
        const handle = draggableAt(event);
        if (handle) follow(handle, event, map);
      },
      options,
    );
    container.addEventListener(
      'contextmenu',
      (event) => draggableAt(event) && event.preventDefault(),
      options,
    );
    const click = (event: L.LeafletMouseEvent): void => void (wasDragged || onClick(event));
    map.on('click', click);
    return () => {
      unmounting.abort();
      map.off('click', click);
    };
  }, [map]);
}
