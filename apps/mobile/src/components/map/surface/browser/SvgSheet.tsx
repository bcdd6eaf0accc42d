import { worldPx } from '@orienteering/core';
import L from 'leaflet';
import { memo, useLayoutEffect, useMemo, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { Frame } from '../../scene/camera';
import type { Shape } from '../../scene/shapes';
import { SvgShape } from './SvgShape';

interface SvgSheetProps {
  map: L.Map;
  frame: Frame;
  name: string;
  depth: number;
  shapes: readonly Shape[];
}

const SIDE_PX = 256;

function createSheet(): SVGSVGElement {
  const svg = document.createElementNS('http://www.w3.org/2000/svg', 'svg');
  svg.setAttribute('viewBox', `0 0 ${SIDE_PX} ${SIDE_PX}`);
  svg.setAttribute('role', 'none');
  // The sheet is a small square at the frame's origin, which Leaflet moves and scales like a
  // picture. Its shapes spill over the edges.
  svg.style.overflow = 'visible';
  return svg;
}

/** One transparent layer of shapes. The browser repaints each sheet apart from the others. */
export const SvgSheet = memo(function SvgSheet(props: SvgSheetProps): ReactElement {
  const { map, frame, name, depth, shapes } = props;
  const svg = useMemo(() => createSheet(), []);

  useLayoutEffect(() => {
    const { origin, zoom } = frame;
    const world = worldPx(zoom);
    // Near the date line, Leaflet may be looking at the next copy of the world.
    const x =
      origin.x + world * Math.round((map.project(map.getCenter(), zoom).x - origin.x) / world);
    const corner = (px: number): L.LatLng => map.unproject([x + px, origin.y + px], zoom);
    (map.getPane(name) ?? map.createPane(name)).style.zIndex = String(depth);
    const overlay = L.svgOverlay(svg, L.latLngBounds(corner(0), corner(SIDE_PX)), { pane: name });
    overlay.addTo(map);
    return () => void overlay.remove();
  }, [map, frame, name, depth, svg]);

  return createPortal(
    <g fill="none" strokeLinejoin="round" strokeLinecap="round">
      {shapes.map((shape) => (
        <SvgShape key={shape.key} shape={shape} frame={frame} />
      ))}
    </g>,
    svg,
  );
});
