import type { CourseMap, LatLng, NearMiss, Punch, RaceCourse } from '@orienteering/core';
import { useImperativeHandle, useMemo, useRef, type ReactElement, type Ref } from 'react';
import { TRACK_COLORS } from '../theme';
import { CourseMapView, FitButton, type CourseMapHandle } from './map';

export interface RunMapHandle {
  show(miss: NearMiss): void;
}

interface RunMapProps {
  course: RaceCourse;
  map: CourseMap | null;
  punches: readonly Punch[];
  track?: readonly LatLng[];
  nearMisses: readonly NearMiss[];
  ref?: Ref<RunMapHandle>;
}

/** A finished run: its track over the course, with the evidence for each missed control. */
export function RunMap({
  course,
  map,
  punches,
  track,
  nearMisses,
  ref,
}: RunMapProps): ReactElement {
  const view = useRef<CourseMapHandle>(null);
  useImperativeHandle(ref, () => ({
    show: (miss) => view.current?.fit([miss, course.controls[miss.seq - 1]!]),
  }));
  const punchedSeqs = useMemo(() => punches.map(({ seq }) => seq), [punches]);
  const missed = useMemo(
    () => nearMisses.filter((miss) => miss.standing !== 'reached'),
    [nearMisses],
  );
  const missedSeqs = useMemo(() => missed.map(({ seq }) => seq), [missed]);

  return (
    <CourseMapView
      ref={view}
      {...{ course, map, punchedSeqs, missedSeqs }}
      showPunchCircles={missed.length > 0}
      // Lines to the controls that the track never came near would cover the map.
      nearMisses={missed.filter(({ standing }) => standing === 'grantable')}
      // A track is taken to grow, so the server's version of it needs another id.
      tracks={track && [{ id: `run-${track.length}`, color: TRACK_COLORS[1], points: track }]}
      buttons={<FitButton onPress={() => view.current?.fit()} />}
    />
  );
}
