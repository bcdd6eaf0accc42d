import { isWithin, type CourseMap, type LatLng } from '@orienteering/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { usableData } from '../kit';
import { useApiQuery } from '../../hooks/useApi';

const POLL_MS = 700;

const pollWhileTiling = (maps: readonly (CourseMap | undefined)[] = []): number | false =>
  maps.some((map) => map?.status === 'processing') && POLL_MS;

export function useOwnMaps(): UseQueryResult<{ maps: CourseMap[] }> {
  return useApiQuery(
    'listMaps',
    {},
    { refetchInterval: ({ state }) => pollWhileTiling(state.data?.maps) },
  );
}

export function useOwnMap(mapId: string | null): CourseMap | undefined {
  return usableData(
    useApiQuery(
      'getMap',
      { params: { id: mapId ?? '' } },
      { enabled: !!mapId, refetchInterval: ({ state }) => pollWhileTiling([state.data]) },
    ),
  );
}

/** False for a map that is not ready. */
export function covers({ tiles }: CourseMap, point: LatLng): boolean {
  return !!tiles && isWithin(tiles.bounds, point);
}
