import type { LatLng, ReplyOf } from '@orienteering/core';
import { useQuery } from '@tanstack/react-query';
import { apiQuery } from './useApi';

function toPath({ points }: ReplyOf<'getTrack'>): LatLng[] {
  return points.map(([, lat, lon]) => ({ lat, lon }));
}

/** A run's cleaned track, once the server has given it. */
export function useServerTrack(runId: string, enabled = true): LatLng[] | undefined {
  const query = apiQuery('getTrack', { params: { id: runId } });
  return useQuery({ ...query, enabled, select: toPath }).data;
}
