import { recorder } from '../race';

/** Fixes from before the finish may still be on their way, and the result has yet to upload. */
export const LINGER_MS = 10_000;

/** Where fixes should be coming from. `unknown` lasts until the database has been read. */
export function wantedFeed(): 'gps' | 'simulated' | 'none' | 'unknown' {
  const { phase, race } = recorder.get();
  if (phase === 'loading' || phase === 'unavailable') return 'unknown';
  if (!race) return 'none';
  if (phase === 'racing') return race.setup.simulated ? 'simulated' : 'gps';
  const justEnded = recorder.nowMs() - (race.state.end?.atMs ?? 0) < LINGER_MS;
  return justEnded && !race.setup.simulated ? 'gps' : 'none';
}
