import type { RunNote } from './notes.ts';

export interface Rankable {
  status: 'registered' | 'running' | 'finished' | 'mispunch' | 'dnf';
  elapsedS: number | null;
  points: number | null;
  provisional: boolean;
  notes: readonly RunNote[];
}

const UNRANKED_ORDER = { finished: 1, mispunch: 2, dnf: 3, running: 4, registered: 5 };

/** A provisional result is only the phone's word, so it displaces nobody until it is checked. */
function earnsRank({ status, provisional, notes }: Rankable): boolean {
  return status === 'finished' && !provisional && !notes.some((n) => n.kind === 'outsideWindow');
}

function compareResults(a: Rankable, b: Rankable): number {
  const group = (run: Rankable): number => (earnsRank(run) ? 0 : UNRANKED_ORDER[run.status]);
  return (
    group(a) - group(b) ||
    (b.points ?? 0) - (a.points ?? 0) ||
    (a.elapsedS ?? 0) - (b.elapsedS ?? 0)
  );
}

/** Sorts runs as a results table shows them. Equal results share a rank: 1, 1, 3. */
export function rankRuns<Run extends Rankable>(
  runs: readonly Run[],
): (Run & { rank: number | null })[] {
  let rank = 0;
  return [...runs].sort(compareResults).map((run, index, sorted) => {
    if (index === 0 || compareResults(sorted[index - 1]!, run) !== 0) rank = index + 1;
    return { ...run, rank: earnsRank(run) ? rank : null };
  });
}
