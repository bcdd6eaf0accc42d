import { cleanTrack, findNearMisses, judgeRun, trackUntil } from '@orienteering/core';
import type { LatLng, NearMiss, Punch, Run } from '@orienteering/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usableData } from '../../components/kit';
import { useApiQuery } from '../../hooks/useApi';
import { useLocalRuns } from '../../hooks/useLocalRuns';
import { useServerTrack } from '../../hooks/useServerTrack';
import { localRuns, type LocalRun, type RecordedRun } from '../../services/race';

type Judged = 'status' | 'elapsedS' | 'points' | 'notes' | 'startedAt';
type Described = 'eventId' | 'eventName' | 'course' | 'map';
type FromServer = 'rank' | 'adjusted' | 'provisional' | 'reviewRequested';

export interface RunReport extends Pick<Run, Judged | Described>, Partial<Pick<Run, FromServer>> {
  punches: readonly Punch[];
  track?: readonly LatLng[];
  nearMisses: readonly NearMiss[];
}

const NO_MISSES: NearMiss[] = [];
const POLL_MS = 5000;

/** One grant closes the request for a review, and others may follow it. */
const mayChange = (run?: Run): boolean =>
  !!run && (run.provisional || run.reviewRequested || run.adjusted);

function reportOn({ setup, startedAt, evidence }: RecordedRun): RunReport {
  const { course, map, eventId, title: eventName } = setup;
  const { finishMs, ...verdict } = judgeRun(course, evidence);
  return {
    ...verdict,
    ...{ course, map, eventId, eventName, startedAt },
    track: cleanTrack(trackUntil(evidence.fixes, finishMs)),
    nearMisses: findNearMisses(course, evidence.fixes, verdict.punches),
  };
}

interface RunReading {
  report?: RunReport;
  local?: LocalRun;
  isOnServer: boolean;
  /** The query to show in place of a report that is not there. */
  source: UseQueryResult<unknown>;
}

/** The phone's own result until the server has the run, and from then on the server's. */
export function useRunReport(runId: string): RunReading {
  const runs = useLocalRuns();
  const local = runs?.find(({ id }) => id === runId);
  const ownQuery = useQuery({
    // Fixes that arrive after the tap on Finish can still change the outcome.
    queryKey: ['localRun', runId, local?.status, local?.punchCount, local?.elapsedS],
    queryFn: () => localRuns.read(runId).then((run) => run && reportOn(run)),
    placeholderData: (previous) => previous,
    structuralSharing: false,
    staleTime: 'static',
    enabled: !!local,
  });
  const own = ownQuery.data ?? undefined;

  const isOnServer = !!runs && (!local || local.sync === 'synced' || local.sync === 'partial');
  const input = { params: { id: runId } };
  const runQuery = useApiQuery('getRun', input, {
    enabled: useIsFocused() && isOnServer,
    refetchInterval: ({ state }) => mayChange(state.data) && POLL_MS,
  });
  const run = isOnServer ? usableData(runQuery) : undefined;
  // A reply from before the upload may still be in the cache.
  const hasEnded = !!run && run.status !== 'registered' && run.status !== 'running';
  const track = useServerTrack(runId, hasEnded);
  const enabled = hasEnded && !run.provisional;
  const { data: review, refetch } = useApiQuery('getReview', input, { enabled });
  // The near misses change with the punches.
  useEffect(() => {
    if (enabled) void refetch({ cancelRefetch: false });
  }, [enabled, run?.punches, refetch]);

  if (!run || (local && !hasEnded)) {
    return { report: own, local, isOnServer, source: local ? ownQuery : runQuery };
  }
  const nearMisses = review?.nearMisses ?? (run.adjusted ? undefined : own?.nearMisses);
  const report = {
    ...run,
    track: run.provisional ? (own?.track ?? track) : (track ?? own?.track),
    nearMisses: nearMisses ?? NO_MISSES,
  };
  return { report, local, isOnServer, source: runQuery };
}
