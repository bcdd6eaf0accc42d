import type { CourseMap, CourseType, LatLng } from '@orienteering/core';
import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A saved course, a draft or a course still being built. A control's `seq` is its index plus 1. */
export interface DrawnCourse {
  type: CourseType;
  punchRadiusM: number;
  start: LatLng | null;
  finish: LatLng | null;
  controls: readonly (LatLng & { code: string; points: number })[];
}

/** A number is a control's `seq`. Where several share a spot, the first of them stands for all. */
export type CoursePoint = 'start' | 'finish' | number;

export interface DrawnTrack {
  id: string;
  color: string;
  /** It may grow, in place or as a copy. Only its newest stretch is then drawn again. */
  points: readonly LatLng[];
  faint?: boolean;
}

export interface RunnerMarker extends LatLng {
  id: string;
  label: string;
  /** Follows the label, which is shortened to make room for it. */
  note?: string;
  color: string;
  stale?: boolean;
  /** Keeps its label in a crowd. */
  selected?: boolean;
  /** A short stretch of track that ends at the runner. */
  tail?: readonly LatLng[];
}

export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface CourseMapHandle {
  /** Shows all of these points; by default, the course and the tracks. */
  fit(points?: readonly LatLng[]): void;
  /** Zooms in as well, if the map is too far out to place a control. */
  centreOn(point: LatLng): void;
  /** The middle of what the insets leave visible. */
  centre(): LatLng;
}

/** The map fills its parent, and opens on the course and tracks, or else the map or the position. */
export interface CourseMapViewProps {
  /** Keep this and the two `Seqs` props stable between renders, or the course is laid out again. */
  course: DrawnCourse;
  /** The organiser's own map. */
  map?: CourseMap | null;
  /** Where to open while the course has no points, unless the organiser's map is elsewhere. */
  openAt?: readonly LatLng[];
  showPunchCircles?: boolean;
  punchedSeqs?: readonly number[];
  missedSeqs?: readonly number[];
  next?: CoursePoint | null;
  selected?: CoursePoint | null;

  tracks?: readonly DrawnTrack[];
  position?: (LatLng & { accuracyM: number | null }) | null;
  runners?: readonly RunnerMarker[];
  /** Each is joined to its control and labelled with its distance. Core's `NearMiss` fits. */
  nearMisses?: readonly (LatLng & { seq: number; distanceM: number })[];

  /** The map opens close up on this point, and keeps it in the middle. Clear it in `onPan`. */
  follow?: LatLng | null;
  /** How much of each edge lies under the screen's own panels. */
  insets?: Partial<MapInsets>;
  /** A preview that takes no gestures, has no scale bar, and fits again when the course changes. */
  still?: boolean;

  /** The user has begun to drag the map. */
  onPan?: () => void;
  onPressMap?: (at: LatLng) => void;
  onPressPoint?: (point: CoursePoint) => void;
  /** Lets points be dragged. Called once, at the drop. */
  onMovePoint?: (point: CoursePoint, to: LatLng) => void;
  onPressRunner?: (id: string) => void;

  /** Floating buttons, stacked at the bottom right inside the insets. */
  buttons?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<CourseMapHandle>;
}
