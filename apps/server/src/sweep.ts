import { LIMITS } from '@orienteering/core';
import type { Context } from './context.ts';
import type { Area } from './http/mount.ts';
import { TRACKED_STATUSES } from './live/positions.ts';
import { repeat } from './repeat.ts';

const SWEEP_INTERVAL_MS = 10 * 60_000;

/** Deletes rows that nothing will read again. Any number of processes may do so at once. */
export async function sweep(context: Context): Promise<void> {
  const { db } = context;
  const now = context.now();
  for (const table of ['tokens', 'magic_links', 'strava_states'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
  await db.deleteFrom('attempts').where('resets_at', '<=', now).execute();

  await db
    .deleteFrom('live_positions')
    .where(({ eb, or, not, exists, selectFrom }) => {
      const stillOut = selectFrom('participants')
        .select('id')
        .whereRef('participants.id', '=', 'participant_id')
        .where('event_id', 'is not', null)
        .where('status', 'in', TRACKED_STATUSES);
      return or([eb('at', '<', now - LIMITS.raceMs), not(exists(stillOut))]);
    })
    .execute();
}

export const sweepRegularly: Area = (app, context) =>
  repeat(app, SWEEP_INTERVAL_MS, () => sweep(context));
