import type { RunSummary } from '@orienteering/core';
import type { LocalRun } from '../../services/race/types';

type Shared =
  'id' | 'status' | 'courseType' | 'controlCount' | 'punchCount' | 'elapsedS' | 'points';

export interface PastRun extends Pick<RunSummary, Shared> {
  title: string;
  startedAt: number;
  rank?: number | null;
  sync?: LocalRun['sync'];
}

/** Latest first. The server's word on a run stands once it has heard how that run ended. */
export function mergeRuns(onServer: readonly RunSummary[], local: readonly LocalRun[]): PastRun[] {
  const runs = new Map<string, PastRun>(
    onServer.map((run) => [
      run.id,
      { ...run, title: run.eventName, startedAt: run.startedAt ?? 0 },
    ]),
  );
  for (const run of local) {
    const theirs = runs.get(run.id);
    const isSettled =
      theirs?.status !== 'running' && (run.sync === 'synced' || run.sync === 'partial');
    runs.set(run.id, theirs && isSettled ? { ...theirs, sync: run.sync } : run);
  }
  return [...runs.values()].sort((a, b) => b.startedAt - a.startedAt);
}
