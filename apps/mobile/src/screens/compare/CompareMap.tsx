import type { Run } from '@orienteering/core';
import { useMemo, useRef, type ReactElement } from 'react';
import { CourseMapView, FitButton } from '../../components/map';
import type { CourseMapHandle, RunnerMarker } from '../../components/map';
import { useObserved } from '../../hooks/useObserved';
import { tailAt, type Replay } from './replay';
import type { Compared } from './useComparison';

interface CompareMapProps {
  run: Run;
  runners: readonly Compared[];
  replay: Replay;
  durationMs: number;
}

function markersAt(runners: readonly Compared[], atMs: number): RunnerMarker[] {
  return runners.flatMap(({ result, color, track }) => {
    if (!track?.points.length) return [];
    const tail = tailAt(track.points, atMs);
    return [{ ...tail.at(-1)!, id: result.id, label: result.displayName, color, tail }];
  });
}

export function CompareMap({ run, runners, replay, durationMs }: CompareMapProps): ReactElement {
  const map = useRef<CourseMapHandle>(null);
  const { atMs, playing } = useObserved(replay);
  // Paused at either end, the whole tracks are what there is to see.
  const isUnderWay = playing || (atMs > 0 && atMs < durationMs);

  const tracks = useMemo(
    () =>
      runners.map(({ result, color, track }) => ({
        id: result.id,
        color,
        points: track?.points ?? [],
        faint: isUnderWay,
      })),
    [runners, isUnderWay],
  );
  const buttons = useMemo(() => <FitButton onPress={() => map.current?.fit()} />, []);
  return (
    <CourseMapView
      ref={map}
      course={run.course}
      map={run.map}
      tracks={tracks}
      runners={isUnderWay ? markersAt(runners, atMs) : undefined}
      buttons={buttons}
    />
  );
}
