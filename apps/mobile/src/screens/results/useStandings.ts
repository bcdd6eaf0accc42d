import type { RaceEvent, ReplyOf, Result, User } from '@orienteering/core';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useApiQuery } from '../../hooks/useApi';
import { useLocalRuns } from '../../hooks/useLocalRuns';
import type { LocalRun } from '../../services/race';
import { localRunOf } from '../events/localRun';

const REFRESH_MS = 10_000;

export interface Standing extends Result {
  /** Set when the row is this phone's own record, in place of the server's. */
  localSync?: LocalRun['sync'];
}

function fromLocalRun(run: LocalRun, { displayName }: User): Standing {
  const unjudged = { finishedAt: null, rank: null, provisional: false, adjusted: false };
  return { ...run, ...unjudged, displayName, notes: [], splits: [], localSync: run.sync };
}

interface Standings {
  query: UseQueryResult<ReplyOf<'getResults'>>;
  /** The server's table, under the user's own result while the server lacks that. */
  standings: Standing[];
  leader: Result | undefined;
}

export function useStandings(event: RaceEvent): Standings {
  const user = useAccount();
  const localRun = localRunOf(event, useLocalRuns());
  const query = useApiQuery(
    'getResults',
    { params: { id: event.id } },
    { refetchInterval: useIsFocused() && REFRESH_MS },
  );
  const results = query.data?.results;

  const standings = useMemo(() => {
    const table = results ?? [];
    if (!localRun) return table;
    const onServer = table.find(({ id }) => id === localRun.id);
    if (localRun.sync !== 'pending' && onServer && onServer.status !== 'running') return table;
    return [fromLocalRun(localRun, user), ...table.filter((row) => row !== onServer)];
  }, [results, localRun, user]);

  return { query, standings, leader: results?.find(({ rank }) => rank === 1) };
}
