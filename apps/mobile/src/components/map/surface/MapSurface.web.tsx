import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { ZOOM } from '../scene/camera';
import { fromLeaflet, toLeaflet } from './browser/coordinates';
import { SvgSheet } from './browser/SvgSheet';
import { TileLayer } from './browser/TileLayer';
import { useShapeGestures } from './browser/useShapeGestures';
import type { SurfaceProps } from './types';

export const SURFACE = {
  hasPlatformMap: false,
  hasMouse: window.matchMedia('(any-pointer: fine)').matches,
};

/** Leaflet's own tile pane is at 200. */
const DEPTHS = {
  grid: 150,
  course: 410,
  tracks: 420,
  numbers: 430,
  handles: 440,
  moving: 450,
} as const;

/** Gliding over a runner's few pixels a second would double the cost of each fix. */
const LONGEST_JUMP_PX = 8;

const FILL = { position: 'absolute', inset: 0, zIndex: 0, background: 'none' } as const;

export function MapSurface({ ref, ...props }: SurfaceProps): ReactElement {
  const { size, frame, ground, scene, still } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  const current = useRef<L.Map>(null);

  const open = useEffectEvent((opened: L.Map) =>
    opened.setView(toLeaflet(props.camera.centre), props.camera.zoom),
  );
  const onSettle = useEffectEvent((moved: L.Map) =>
    props.onSettle({ centre: fromLeaflet(moved.getCenter()), zoom: moved.getZoom() }),
  );
  const onGesture = useEffectEvent(props.onGesture);

  useEffect(() => {
    const opened = L.map(container.current!, {
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
      worldCopyJump: true,
      // Two quick taps place two controls.
      doubleClickZoom: false,
      tapHold: false,
      keyboard: !still,
      minZoom: ZOOM.least,
      maxZoom: ZOOM.most,
      zoomSnap: ZOOM.step,
    });
    open(opened);
    opened.on('moveend', () => onSettle(opened));
    opened.on('dragstart', () => onGesture('pan'));
    opened.on('keydown', ({ originalEvent: { key } }) => {
      if (key.startsWith('Arrow')) onGesture('pan');
    });
    L.DomEvent.on(opened.getContainer(), 'wheel touchmove', () => onGesture('zoom'));
    current.current = opened;
    setMap(opened);
    return () => void opened.remove();
  }, [still]);

  useEffect(() => void current.current?.invalidateSize({ animate: false }), [size]);

  useImperativeHandle(ref, () => ({
    moveTo: ({ centre, zoom }, animate) =>
      void current.current?.setView(toLeaflet(centre), zoom, { animate: animate && undefined }),
    panTo(centre) {
      const opened = current.current;
      if (!opened) return;
      const target = toLeaflet(centre);
      const stepPx = opened.project(target).distanceTo(opened.project(opened.getCenter()));
      opened.panTo(target, { animate: stepPx > LONGEST_JUMP_PX && undefined });
    },
  }));

  useShapeGestures(map, props);

  return (
    <div ref={container} style={{ ...FILL, pointerEvents: still ? 'none' : 'auto' }}>
      {map && ground.base && <TileLayer map={map} source={ground.base} depth={1} />}
      {map && ground.own && <TileLayer map={map} source={ground.own} depth={2} />}
      {map &&
        (Object.keys(DEPTHS) as (keyof typeof DEPTHS)[]).map((name) => (
          <SvgSheet
            key={name}
            {...{ map, frame, name }}
            depth={DEPTHS[name]}
            shapes={scene[name]}
          />
        ))}
    </div>
  );
}
