import { isApiError, LIMITS, type ReplyOf, type Result, type Run } from '@orienteering/core';
import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { apiQuery, useApiQuery } from '../../hooks/useApi';
import { TRACK_COLORS } from '../../theme';
import type { TimedPoint } from './replay';

export interface Compared {
  result: Result;
  color: string;
  /** Undefined while it loads, and if it fails to. */
  track: { lengthM: number; points: TimedPoint[] } | undefined;
  /** Only after a failure. */
  retry: (() => void) | null;
}

interface Comparison {
  runners: Compared[];
  /** The viewer is still racing, and so may not see these tracks. */
  ownRaceOn: boolean;
  add(result: Result): void;
  remove(id: string): void;
}

function withNamedPoints({ lengthM, points }: ReplyOf<'getTrack'>): Compared['track'] {
  return { lengthM, points: points.map(([atMs, lat, lon]) => ({ atMs, lat, lon })) };
}

/** The viewer's own run of the same event, once it has ended. */
function useOwnResult({ id, eventId }: Run): Result | null {
  const userId = useAccount().id;
  const { data } = useApiQuery(
    'getResults',
    { params: { id: eventId ?? '' } },
    { enabled: !!eventId },
  );
  const own = data?.results.find((result) => result.userId === userId);
  return own && own.id !== id && own.status !== 'running' ? own : null;
}

/** It opens on the run beside the viewer's own, since that is what people come to compare. */
export function useComparison(run: Run): Comparison {
  const own = useOwnResult(run);
  // A runner keeps their slot, and so their colour, when another is removed.
  const [chosen, setOthers] = useState<(Result | null)[]>();
  const others = chosen ?? [own, ...Array<null>(LIMITS.comparedTracks - 2).fill(null)];
  const splits = run.punches.map(({ seq, atMs }): [number, number] => [
    seq,
    Math.floor(atMs / 1000),
  ]);
  const entries = [{ ...run, splits }, ...others].flatMap((result, slot) =>
    result ? [{ result, color: TRACK_COLORS[slot]! }] : [],
  );
  const tracks = useQueries({
    queries: entries.map(({ result }) => {
      const { queryKey, queryFn } = apiQuery('getTrack', { params: { id: result.id } });
      return { queryKey, queryFn, select: withNamedPoints };
    }),
  });

  return {
    runners: entries.map((entry, index) => {
      const { data, isError, refetch } = tracks[index]!;
      return { ...entry, track: data, retry: isError && !data ? () => void refetch() : null };
    }),
    ownRaceOn: tracks.some(({ error }) => isApiError(error, 'own_race_on')),
    add: (result) =>
      setOthers(others.map((other, slot) => (slot === others.indexOf(null) ? result : other))),
    remove: (id) => setOthers(others.map((other) => (other?.id === id ? null : other))),
  };
}
