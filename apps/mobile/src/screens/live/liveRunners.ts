import { controlLabel, LIVE_STALE_MS } from '@orienteering/core';
import type { LivePosition, RaceCourse, Result } from '@orienteering/core';

export interface LiveRunner extends Pick<Result, 'status' | 'elapsedS' | 'points'> {
  id: string;
  /** Null until the results name them. */
  name: string | null;
  /** Only for those still out who share it. */
  position: LivePosition | null;
  /** Its number or code, or null before the first. */
  lastControl: string | null;
  stale: boolean;
}

type Entrant = Pick<Result, 'id' | 'status' | 'elapsedS' | 'points' | 'splits'> & {
  displayName: string | null;
};

const JUST_STARTED = {
  displayName: null,
  status: 'running',
  elapsedS: null,
  points: null,
} as const;

/** Those still out come first. Each group goes by name, so that rows stay put under a finger. */
export function inListOrder(results: readonly Result[]): Result[] {
  const isIn = ({ status }: Result): number => Number(status !== 'running');
  const byName = new Intl.Collator().compare;
  return [...results].sort((a, b) => isIn(a) - isIn(b) || byName(a.displayName, b.displayName));
}

export function liveRunnersOf(
  course: RaceCourse,
  results: readonly Result[],
  positions: ReadonlyMap<string, LivePosition>,
  now: number,
): LiveRunner[] {
  const named = new Set(results.map(({ id }) => id));
  const newcomers = [...positions.keys()]
    .filter((id) => !named.has(id))
    .map((id): Entrant => ({ id, splits: [], ...JUST_STARTED }));

  return [...newcomers, ...results].map(({ id, displayName, status, elapsedS, points, splits }) => {
    const position = (status === 'running' && positions.get(id)) || null;
    const control = course.controls[(position?.lastSeq ?? splits.at(-1)?.[0] ?? 0) - 1];
    return {
      id,
      name: displayName,
      status,
      elapsedS,
      points,
      position,
      lastControl: control ? controlLabel(course.type, control) : null,
      stale: !!position && now - position.at > LIVE_STALE_MS,
    };
  });
}
