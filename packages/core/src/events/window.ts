export interface StartWindow {
  opensAt: number;
  closesAt: number;
}

const START_GRACE_MS = 2 * 60_000;
const NO_NEWS_MS = 24 * 3_600_000;

export function windowState(
  { opensAt, closesAt }: StartWindow,
  now: number,
): 'upcoming' | 'open' | 'closed' {
  if (now >= closesAt) return 'closed';
  return now < opensAt ? 'upcoming' : 'open';
}

/** Such a run is kept, unranked. */
export function beganOutsideWindow({ opensAt, closesAt }: StartWindow, startedAt: number): boolean {
  return startedAt < opensAt - START_GRACE_MS || startedAt > closesAt + START_GRACE_MS;
}

/** A run this silent shows as dnf until its upload arrives. */
export function isPresumedAbandoned(
  { closesAt }: Pick<StartWindow, 'closesAt'>,
  lastNewsAt: number,
  now: number,
): boolean {
  return now >= Math.max(closesAt, lastNewsAt) + NO_NEWS_MS;
}
