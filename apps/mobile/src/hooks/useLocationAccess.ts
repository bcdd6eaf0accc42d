import { useQuery } from '@tanstack/react-query';
import { gps, type LocationAccess } from '../services/location';

// Android's quick settings and a browser's site settings change it without leaving the app.
const LOOK_AGAIN_MS = 2000;

export function useLocationAccess(): LocationAccess | undefined {
  return useQuery({
    queryKey: ['locationAccess'],
    queryFn: gps.access,
    refetchInterval: LOOK_AGAIN_MS,
  }).data;
}
