import type { RaceEvent } from '@orienteering/core';
import { useEffect, useMemo, useState } from 'react';
import { useApiQuery } from '../../hooks/useApi';
import { useTicking } from '../../hooks/useTicking';
import { serverNow } from '../../services/api/serverClock';
import { NOT_YET_LIVE, watchEvent, type LiveView } from '../../services/live';
import { inListOrder, liveRunnersOf, type LiveRunner } from './liveRunners';

/** Positions carry no names and tell of no finish, so the results are read again at intervals. */
const RESULTS_EVERY_MS = 20_000;
const NAMES_EVERY_MS = 3000;

export function useLiveRunners({
  id,
  course,
}: RaceEvent): Omit<LiveView, 'positions'> & { runners: LiveRunner[] } {
  const [{ connection, refusal, positions }, setView] = useState(NOT_YET_LIVE);
  useEffect(() => watchEvent(id, setView), [id]);

  const now = useTicking(serverNow);
  const { data, refetch } = useApiQuery(
    'getResults',
    { params: { id } },
    { refetchInterval: RESULTS_EVERY_MS },
  );
  const results = useMemo(() => inListOrder(data?.results ?? []), [data]);
  const runners = liveRunnersOf(course, results, positions, now);

  const lacksNames = runners[0]?.name === null;
  useEffect(() => {
    if (!lacksNames) return;
    const ask = (): void => void refetch({ cancelRefetch: false });
    ask();
    const timer = setInterval(ask, NAMES_EVERY_MS);
    return () => clearInterval(timer);
  }, [lacksNames, refetch]);

  return { connection, refusal, runners };
}
