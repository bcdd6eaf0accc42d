import { resultSchema } from '@orienteering/core';
import type { RaceEvent, ReplyOf, Result, User } from '@orienteering/core';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useApiQuery } from '../../hooks/useApi';
import { useLocalRuns } from '../../hooks/useLocalRuns';
import { documentsOf } from '../../services/documents';
import type { LocalRun } from '../../services/race';
import { localRunOf } from '../events/localRun';

const REFRESH_MS = 10_000;
/** A whole table can run to megabytes, and would crowd out the events saved for racing offline. */
const ROWS_KEPT_OFFLINE = 100;

export interface Standing extends Result {
  /** Set when the row is this phone's own record, in place of the server's. */
  localSync?: LocalRun['sync'];
}

function fromLocalRun(run: LocalRun, { displayName }: User): Standing {
  const unjudged = { finishedAt: null, rank: null, provisional: false, adjusted: false };
  return { ...run, ...unjudged, displayName, notes: [], splits: [], localSync: run.sync };
}

/** The server's table or, until that comes, the top of the last one seen. */
function useTable(eventId: string, fetched: Result[] | undefined): Result[] | undefined {
  const userId = useAccount().id;
  const name = `results/${eventId}`;

  useEffect(() => {
    const kept = fetched?.filter(
      (row, index) => index < ROWS_KEPT_OFFLINE || row.userId === userId,
    );
    if (kept) documentsOf(userId).write(name, kept);
  }, [fetched, userId, name]);
  return useMemo(
    () => fetched ?? documentsOf(userId).read(name, resultSchema.array()),
    [fetched, userId, name],
  );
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
  const results = useTable(event.id, query.data?.results);

  const standings = useMemo(() => {
    const table = results ?? [];
    if (!localRun) return table;
    const onServer = table.find(({ id }) => id === localRun.id);
    if (localRun.sync !== 'pending' && onServer && onServer.status !== 'running') return table;
    return [fromLocalRun(localRun, user), ...table.filter((row) => row !== onServer)];
  }, [results, localRun, user]);

  return { query, standings, leader: results?.find(({ rank }) => rank === 1) };
}
