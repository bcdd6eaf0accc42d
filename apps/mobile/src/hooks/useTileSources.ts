import type { CourseMap } from '@orienteering/core';
import { useMemo } from 'react';
import { tileSourcesOf, type TileSources } from '../services/tiles/sources';
import { useServerInfo } from './useAccount';

export function useTileSources(map: CourseMap | null | undefined): TileSources {
  const baseLayer = useServerInfo()?.baseLayer;
  return useMemo(() => tileSourcesOf(map, baseLayer), [map, baseLayer]);
}
