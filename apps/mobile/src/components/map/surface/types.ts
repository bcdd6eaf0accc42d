import type { LatLng } from '@orienteering/core';
import type { Ref } from 'react';
import type { Camera, Frame, Size } from '../scene/camera';
import type { Ground } from '../scene/ground';
import type { Scene, Target } from '../scene/shapes';
import type { CoursePoint } from '../types';

export interface SurfaceHandle {
  moveTo(camera: Camera, animated: boolean): void;
  /** Leaves the zoom, and any pinch under way, alone. */
  panTo(centre: LatLng): void;
}

export interface Dragging {
  onDrag(point: CoursePoint, to: LatLng): void;
  /** With null, the drag was called off. */
  onDrop(point: CoursePoint, to: LatLng | null): void;
}

/** The part of the map that differs between phones and the browser. */
export interface SurfaceProps {
  /** Where it opens, and from then on what it last reported. */
  camera: Camera;
  size: Size;
  frame: Frame;
  ground: Ground;
  scene: Scene;
  still: boolean;
  dragging: Dragging | null;
  onSettle(camera: Camera): void;
  /** The user has taken hold of the map. */
  onGesture(gesture: 'pan' | 'zoom'): void;
  onPressMap(at: LatLng): void;
  onPressTarget(target: Target): void;
  ref: Ref<SurfaceHandle>;
}
