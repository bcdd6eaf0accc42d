import { useMemo } from 'react';
import { localRuns, type LocalRun } from '../services/race';
import { useAccount } from './useAccount';
import { useObserved } from './useObserved';

/** The user's runs recorded on this phone, latest first. Null until they have been looked for. */
export function useLocalRuns(): readonly LocalRun[] | null {
  const { id } = useAccount();
  const runs = useObserved(localRuns);
  return useMemo(() => runs && runs.filter(({ userId }) => userId === id), [runs, id]);
}

/** Runs with something still to upload. */
export function usePendingRuns(): readonly LocalRun[] {
  return useLocalRuns()?.filter(({ sync }) => sync === 'pending') ?? [];
}
