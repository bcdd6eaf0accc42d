import type { CourseMap } from '@orienteering/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { saveCourseTiles } from '../services/tiles';
import type { CourseLayout } from '../services/tiles/courseTiles';
import { listSources } from '../services/tiles/sources';
import { useIsOnline } from './useIsOnline';
import { useTileSources } from './useTileSources';

export interface CourseTiles {
  /** `none`: neither the course nor the server has a map to save. */
  status: 'none' | 'saving' | 'saved' | 'failed';
  /** From 0 to 1. */
  progress: number;
  retry: () => void;
}

const PROGRESS_STEPS = 50;

/** Saves a course's tiles, and tries again when the network returns. Leaving does not stop it. */
export function useCourseTiles(course: CourseLayout, map: CourseMap | null): CourseTiles {
  const sources = useTileSources(map);
  const isOnline = useIsOnline();
  const [retries, setRetries] = useState(0);
  const [status, setStatus] = useState<CourseTiles['status']>('saving');
  const [progress, setProgress] = useState(0);
  const layerIds = listSources(sources)
    .map(({ id }) => id)
    .join();

  const save = useEffectEvent((onProgress: (share: number) => void) =>
    saveCourseTiles(course, sources, onProgress),
  );
  useEffect(() => {
    if (!layerIds) return;
    let isLatest = true;
    const report = (next: CourseTiles['status']): void => void (isLatest && setStatus(next));
    save((share) => {
      if (isLatest) setProgress(Math.floor(share * PROGRESS_STEPS) / PROGRESS_STEPS);
      report('saving');
    }).then(
      () => report('saved'),
      () => report('failed'),
    );
    return () => void (isLatest = false);
  }, [course.id, layerIds, isOnline, retries]);

  return {
    status: layerIds ? status : 'none',
    progress,
    retry() {
      setStatus('saving');
      setRetries(retries + 1);
    },
  };
}
