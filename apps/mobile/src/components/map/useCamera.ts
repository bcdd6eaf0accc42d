import { clamp, cornersOf, isWithin, type LatLng } from '@orienteering/core';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { RefObject } from 'react';
import type { TileSources } from '../../services/tiles/sources';
import { cameraFitting, cameraOn, visibleCentre, ZOOM } from './scene/camera';
import type { Camera, Size } from './scene/camera';
import type { SurfaceHandle } from './surface/types';
import type { CourseMapViewProps, MapInsets } from './types';

const GREENWICH_PARK = { lat: 51.4769, lon: 0.0005 };
/** A base layer wider than this is no place to open at. */
const WIDEST_OPENING_DEGREES = 20;

/** The first of these that has points is what the map opens on. */
function subjectsOf(props: CourseMapViewProps, { own, base }: TileSources): (readonly LatLng[])[] {
  const { start, controls, finish } = props.course;
  const isLocal = base && base.bounds.east - base.bounds.west < WIDEST_OPENING_DEGREES;
  return [
    [start, ...controls, finish].filter((point) => point !== null),
    own && !props.openAt?.some((point) => isWithin(own.bounds, point)) ? cornersOf(own.bounds) : [],
    props.openAt ?? [],
    props.position ? [props.position] : [],
    isLocal ? cornersOf(base.bounds) : [],
    [GREENWICH_PARK],
  ];
}

interface CameraControl {
  camera: Camera;
  surface: RefObject<SurfaceHandle | null>;
  onSettle(camera: Camera): void;
  /** From now on the map moves only when it is told to. */
  stopFitting(): void;
  zoomBy(levels: number): void;
}

export function useCamera(
  props: CourseMapViewProps,
  sources: TileSources,
  size: Size,
  insets: MapInsets,
  /** Kept free for the map's furniture when it is fitted. */
  clearance: Pick<MapInsets, 'right' | 'bottom'>,
): CameraControl {
  const { course, follow, still, tracks = [] } = props;
  const subjects = subjectsOf(props, sources);
  const subjectRank = subjects.findIndex((points) => points.length > 0);
  const subject = subjects[subjectRank]!;
  const fitting = (points: readonly LatLng[]): Camera =>
    cameraFitting(points, size, {
      ...insets,
      right: insets.right + clearance.right,
      bottom: insets.bottom + clearance.bottom,
    });
  const withTracks = (): LatLng[] => subject.concat(...tracks.map(({ points }) => points));
  const openingCamera = (): Camera => {
    const fitted = fitting(follow ? subject : withTracks());
    // With the runner in the middle, a small course needs twice the room.
    return follow ? cameraOn(follow, Math.max(fitted.zoom - 1, ZOOM.closeUp), insets) : fitted;
  };

  const [camera, onSettle] = useState(openingCamera);
  const surface = useRef<SurfaceHandle>(null);
  const keepsFitting = useRef(true);
  const stopFitting = (): void => void (keepsFitting.current = false);
  const moveTo = (target: Camera): void => {
    stopFitting();
    surface.current?.moveTo(target, true);
  };

  const fitAgain = useEffectEvent(() => {
    if (keepsFitting.current) surface.current?.moveTo(openingCamera(), false);
  });
  const { top, right, bottom, left } = insets;
  const previewed = still ? course : null;
  const trackCount = tracks.filter(({ points }) => points.length > 0).length;
  useEffect(() => fitAgain(), [subjectRank, previewed, trackCount, size, top, right, bottom, left]);

  // A map added to a course with no points is where the course is about to go.
  const showNewMap = useEffectEvent(() => {
    if (sources.own && subjects[0]!.length === 0) surface.current?.moveTo(openingCamera(), false);
  });
  useEffect(() => showNewMap(), [sources.own?.id]);

  const centredOn = useRef<LatLng>(null);
  const keepUp = useEffectEvent(() => {
    // A pan would cut short the zoom that `centreOn` has just begun.
    if (follow && follow !== centredOn.current) {
      surface.current?.panTo(cameraOn(follow, camera.zoom, insets).centre);
    }
  });
  useEffect(() => keepUp(), [follow?.lat, follow?.lon]);

  useImperativeHandle(props.ref, () => ({
    fit(points) {
      moveTo(fitting(points?.length ? points : withTracks()));
    },
    centreOn(point) {
      centredOn.current = point;
      moveTo(cameraOn(point, Math.max(camera.zoom, ZOOM.closeUp), insets));
    },
    centre() {
      stopFitting();
      return visibleCentre(camera, insets);
    },
  }));

  return {
    camera,
    surface,
    onSettle,
    stopFitting,
    zoomBy(levels) {
      const zoom = clamp(camera.zoom + levels, ZOOM.least, ZOOM.most);
      moveTo(cameraOn(visibleCentre(camera, insets), zoom, insets));
    },
  };
}
