import {
  boundsOf,
  clamp,
  cornersOf,
  longitudeNear,
  metresPerPxAt,
  project,
  unproject,
  worldPx,
} from '@orienteering/core';
import type { Bounds, LatLng, Pixel } from '@orienteering/core';
import type { MapInsets } from '../types';

export interface Camera {
  centre: LatLng;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Pixels at one zoom, counted from a point near the screen so that they stay small numbers. */
export interface Frame {
  zoom: number;
  origin: Pixel;
  toPx(point: LatLng): Pixel;
  toLatLng(pixel: Pixel): LatLng;
}

export const ZOOM = { least: 2, most: 20, step: 0.25, closeUp: 16, closestFit: 18 } as const;
/** Room for the symbols and numbers of the outermost controls. */
const FIT_MARGIN_PX = 44;
/** A small map has small symbols, and gives up less of itself to the margin. */
const LEAST_FIT_SHARE = 0.68;
const ORIGIN_SPACING_PX = 4096;

/** The same for all nearby cameras, so that panning lays nothing out again. */
export function frameAnchor({ centre, zoom }: Camera): Pixel & { zoom: number } {
  const snap = (value: number, step: number): number => Math.round(value / step) * step;
  const snappedZoom = snap(zoom, ZOOM.step);
  const { x, y } = project(centre, snappedZoom);
  // From far out the whole world lies within one spacing, and the origin must stay inside it.
  const spacing = Math.min(ORIGIN_SPACING_PX, Math.floor(32 * 2 ** snappedZoom));
  return { zoom: snappedZoom, x: snap(x, spacing), y: snap(y, spacing) };
}

export function createFrame(zoom: number, origin: Pixel): Frame {
  const originLon = (origin.x / worldPx(zoom) - 0.5) * 360;
  return {
    zoom,
    origin,
    toPx({ lat, lon }) {
      const { x, y } = project({ lat, lon: longitudeNear(lon, originLon) }, zoom);
      return { x: x - origin.x, y: y - origin.y };
    },
    toLatLng: ({ x, y }) => unproject({ x: x + origin.x, y: y + origin.y }, zoom),
  };
}

function shifted({ centre, zoom }: Camera, dx: number, dy: number): LatLng {
  const { x, y } = project(centre, zoom);
  return unproject({ x: x + dx, y: y + dy }, zoom);
}

export function visibleCentre(camera: Camera, { top, right, bottom, left }: MapInsets): LatLng {
  return shifted(camera, (left - right) / 2, (top - bottom) / 2);
}

/** The camera that puts a point in the middle of what the insets leave visible. */
export function cameraOn(point: LatLng, zoom: number, insets: MapInsets): Camera {
  const { top, right, bottom, left } = insets;
  return { centre: shifted({ centre: point, zoom }, (right - left) / 2, (bottom - top) / 2), zoom };
}

export function cameraFitting(points: readonly LatLng[], size: Size, insets: MapInsets): Camera {
  const [northWest, southEast] = cornersOf(boundsOf(points));
  const [from, to] = [project(northWest, 0), project(southEast, 0)];
  const room = (px: number): number => Math.max(px - 2 * FIT_MARGIN_PX, px * LEAST_FIT_SHARE, 1);
  const scale = Math.min(
    room(size.width - insets.left - insets.right) / (to.x - from.x),
    room(size.height - insets.top - insets.bottom) / (to.y - from.y),
  );
  const fitting = Math.floor(Math.log2(scale) / ZOOM.step) * ZOOM.step;
  const zoom = scale === Infinity ? ZOOM.closeUp : clamp(fitting, ZOOM.least, ZOOM.closestFit);
  return cameraOn(unproject({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }, 0), zoom, insets);
}

export function viewBounds(camera: Camera, { width, height }: Size): Bounds {
  const halfSpan = (width / worldPx(camera.zoom)) * 180;
  return {
    north: shifted(camera, 0, -height / 2).lat,
    south: shifted(camera, 0, height / 2).lat,
    west: camera.centre.lon - halfSpan,
    east: camera.centre.lon + halfSpan,
  };
}

const LONGEST_SCALE_PX = 110;

/** The longest round distance that fits the scale bar. It is also the side of a grid square. */
export function scaleAt({ centre, zoom }: Camera): { metres: number; px: number } {
  // A rounded latitude keeps the grid still while the map is panned.
  const metresPerPx = metresPerPxAt(Math.round(centre.lat * 10) / 10, zoom);
  const mostM = LONGEST_SCALE_PX * metresPerPx;
  const magnitude = 10 ** Math.floor(Math.log10(mostM));
  const metres = magnitude * ([5, 2].find((digit) => digit * magnitude <= mostM) ?? 1);
  return { metres, px: metres / metresPerPx };
}
